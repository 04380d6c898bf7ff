from uuid import UUID

from fastapi import APIRouter

from trellis.activity import service
from trellis.activity.schemas import ActivityPage
from trellis.locations.access import LocationAccess
from trellis.runtime import RuntimeDependency

router = APIRouter(prefix="/locations/{locationId}/activity", tags=["activity"])


@router.get("")
async def list_activity(
    access: LocationAccess, runtime: RuntimeDependency, cursor: UUID | None = None
) -> ActivityPage:
    """List the admins' changes, newest first. `cursor` is the previous page's `nextCursor`."""
    return await service.list_entries(runtime, access, cursor)
