from fastapi import APIRouter

from trellis.dashboard import service
from trellis.dashboard.schemas import DashboardResponse
from trellis.locations.access import LocationAccess
from trellis.runtime import RuntimeDependency

router = APIRouter(prefix="/locations/{locationId}/dashboard", tags=["dashboard"])


@router.get("")
async def get_dashboard(access: LocationAccess, runtime: RuntimeDependency) -> DashboardResponse:
    return await service.get_dashboard(runtime, access)
