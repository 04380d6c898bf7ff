from uuid import UUID

from fastapi import APIRouter

from trellis.locations.access import LocationAccess
from trellis.runtime import RuntimeDependency
from trellis.tuning import service, switch
from trellis.tuning.schemas import TuningChangePage, TuningStatus, TuningUpdate

router = APIRouter(prefix="/locations/{locationId}/tuning", tags=["tuning"])


@router.get("")
async def get_tuning(access: LocationAccess, runtime: RuntimeDependency) -> TuningStatus:
    return await service.get_status(runtime, access.location)


@router.put("")
async def update_tuning(
    body: TuningUpdate, access: LocationAccess, runtime: RuntimeDependency
) -> TuningStatus:
    """Turning tuning off restores the gateway's automatic channels."""
    location = await switch.set_tuning_enabled(runtime, access, is_enabled=body.is_enabled)
    return await service.get_status(runtime, location)


@router.get("/changes")
async def list_tuning_changes(
    access: LocationAccess, runtime: RuntimeDependency, cursor: UUID | None = None
) -> TuningChangePage:
    """List the changes, newest first. `cursor` is the previous page's `nextCursor`."""
    return await service.list_changes(runtime, access.location.id, cursor)
