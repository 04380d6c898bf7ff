"""The labels that the app's stand-in scanner offers.

The dev entry also mounts this router on the API, because a phone cannot reach the control API.
"""

from fastapi import APIRouter

from dev.equipment import Label, list_unclaimed_labels
from trellis.runtime import RuntimeDependency

router = APIRouter()


@router.get("/equipment/unclaimed")
async def list_unclaimed_equipment(runtime: RuntimeDependency) -> list[Label]:
    return await list_unclaimed_labels(runtime)
