from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from trellis.locations.access import LocationAccess
from trellis.runtime import RuntimeDependency
from trellis.wifi import changes
from trellis.wifi.schemas import WifiChangeResponse

router = APIRouter(prefix="/locations/{locationId}/wifi", tags=["wifi"])


@router.get("/changes/{changeId}")
async def get_wifi_change(
    change_id: Annotated[UUID, Path(alias="changeId")],
    access: LocationAccess,
    runtime: RuntimeDependency,
) -> WifiChangeResponse:
    return await changes.get_change(runtime, access.location.id, change_id)
