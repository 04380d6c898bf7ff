from fastapi import APIRouter

from trellis.equipment import nodes
from trellis.equipment.schemas import NodeResponse
from trellis.locations.access import LocationAccess
from trellis.runtime import RuntimeDependency

router = APIRouter(prefix="/locations/{locationId}/nodes", tags=["nodes"])


@router.get("")
async def list_nodes(access: LocationAccess, runtime: RuntimeDependency) -> list[NodeResponse]:
    async with runtime.database.read() as session:
        return await nodes.list_nodes(session, access.location)
