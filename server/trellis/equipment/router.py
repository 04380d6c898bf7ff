from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from trellis.equipment import extenders, gateways, nodes
from trellis.equipment.schemas import (
    ClaimRequest,
    ExtenderAdvice,
    GatewayStatus,
    NodeResponse,
    NodeUpdate,
)
from trellis.locations.access import LocationAccess
from trellis.runtime import RuntimeDependency

router = APIRouter(prefix="/locations/{locationId}", tags=["nodes"])

NodeId = Annotated[UUID, Path(alias="nodeId")]


@router.get("/nodes")
async def list_nodes(access: LocationAccess, runtime: RuntimeDependency) -> list[NodeResponse]:
    async with runtime.database.read() as session:
        return await nodes.list_nodes(session, access.location)


@router.post("/nodes", status_code=status.HTTP_201_CREATED)
async def claim_extender(
    body: ClaimRequest, access: LocationAccess, runtime: RuntimeDependency
) -> NodeResponse:
    """Claim an extender, which joins the mesh by itself. Repeating the claim changes nothing."""
    node_id = await extenders.claim_extender(runtime, access, body)
    return await nodes.get_node_response(runtime, access.location, node_id)


@router.get("/nodes/advice")
async def get_extender_advice(access: LocationAccess, runtime: RuntimeDependency) -> ExtenderAdvice:
    async with runtime.database.read() as session:
        return await extenders.get_extender_advice(session, access.location)


@router.post("/nodes/advice/dismiss", status_code=status.HTTP_204_NO_CONTENT)
async def dismiss_extender_advice(access: LocationAccess, runtime: RuntimeDependency) -> None:
    await extenders.dismiss_extender_advice(runtime, access.location.id)


@router.patch("/nodes/{nodeId}")
async def rename_node(
    node_id: NodeId, body: NodeUpdate, access: LocationAccess, runtime: RuntimeDependency
) -> NodeResponse:
    await nodes.rename_node(runtime, access, node_id, body.name)
    return await nodes.get_node_response(runtime, access.location, node_id)


@router.delete("/nodes/{nodeId}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_extender(
    node_id: NodeId, access: LocationAccess, runtime: RuntimeDependency
) -> None:
    """Remove an offline extender and release its claim."""
    await extenders.remove_extender(runtime, access, node_id)


# Outside /nodes, so that the event that a reading causes does not cause another reading.
@router.get("/link-readings")
async def read_node_links(access: LocationAccess, runtime: RuntimeDependency) -> list[NodeResponse]:
    """List the nodes with links that the gateway measures for this request."""
    await extenders.refresh_extenders(runtime, access.location.id)
    return await list_nodes(access, runtime)


@router.get("/gateway")
async def get_gateway_status(access: LocationAccess, runtime: RuntimeDependency) -> GatewayStatus:
    return await gateways.get_gateway_status(runtime, access.location.id)


@router.put("/gateway")
async def replace_gateway(
    body: ClaimRequest, access: LocationAccess, runtime: RuntimeDependency
) -> GatewayStatus:
    """Claim another gateway and release the current one. Owner only; works while offline."""
    await gateways.replace_gateway(runtime, access, body)
    return await gateways.get_gateway_status(runtime, access.location.id)


@router.post("/gateway/restart", status_code=status.HTTP_204_NO_CONTENT)
async def restart_gateway(access: LocationAccess, runtime: RuntimeDependency) -> None:
    await gateways.restart_gateway(runtime, access)
