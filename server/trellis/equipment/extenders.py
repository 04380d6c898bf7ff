"""Adding, placing and removing extenders."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from trellis.activity.models import ActivityAction
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.core.rate_limits import Quota
from trellis.equipment.capabilities import load_capabilities
from trellis.equipment.claims import (
    claim_equipment,
    count_claim_attempt,
    lock_claimable_equipment,
    release_equipment,
)
from trellis.equipment.models import Equipment, Node, NodeRole
from trellis.equipment.nodes import (
    MAX_NODES_PER_LOCATION,
    build_extender_name,
    get_node,
    load_nodes,
    store_extenders,
)
from trellis.equipment.schemas import ClaimRequest, ExtenderAdvice
from trellis.gateway.extenders import read_extenders
from trellis.locations.access import Access
from trellis.locations.gateway_writes import get_connected_gateway
from trellis.locations.layout import compute_layout_advice
from trellis.locations.models import Location
from trellis.locations.service import (
    lock_location,
    parse_layout,
    require_not_offline,
    require_setup_complete,
)
from trellis.runtime import Runtime


async def claim_extender(runtime: Runtime, access: Access, label: ClaimRequest) -> UUID:
    """Return the node's id. An extender that the gateway already reports keeps its node."""
    await count_claim_attempt(runtime, access.user_id)
    now = runtime.clock.now()
    async with runtime.database.transaction() as session:
        location = await lock_location(session, access.location.id)
        require_setup_complete(location)
        require_not_offline(location)
        await _require_mesh(session, location.id)
        extender = await lock_claimable_equipment(session, location.id, label, NodeRole.EXTENDER)
        nodes = await load_nodes(session, location.id)
        node = next((n for n in nodes if n.mac == label.mac or n.serial == label.serial), None)
        if node is None:
            _require_node_capacity(nodes)
            node = Node(
                location_id=location.id,
                mac=label.mac,
                role=NodeRole.EXTENDER,
                name=build_extender_name(nodes),
                created_at=now,
            )
            session.add(node)
        node.serial = label.serial
        if extender.location_id is None:
            access.activity.record(session, ActivityAction.EXTENDER_ADDED, node.name)
        claim_equipment(extender, location.id, now)
    await runtime.events.publish(location.id, Topic.NODES)
    return node.id


async def remove_extender(runtime: Runtime, access: Access, node_id: UUID) -> None:
    async with runtime.database.transaction() as session:
        location = await lock_location(session, access.location.id)
        require_not_offline(location)
        node = await get_node(session, location.id, node_id)
        # The next reading would bring an online extender back.
        if node.role is NodeRole.GATEWAY or node.online:
            raise ApiError(
                ErrorCode.NODE_NOT_REMOVABLE, f"Node {node_id} is not an offline extender"
            )
        is_same_unit = (Equipment.mac == node.mac) | (Equipment.serial == node.serial)
        await release_equipment(session, location.id, is_same_unit)
        await session.delete(node)
        access.activity.record(session, ActivityAction.EXTENDER_REMOVED, node.name)
        location.next_alert_check_at = runtime.clock.now()
    await runtime.events.publish(location.id, Topic.NODES, Topic.DEVICES)


async def refresh_extenders(runtime: Runtime, location_id: UUID) -> None:
    """Store a new reading of the extenders' links, without waiting for the periodic one."""
    settings = runtime.settings
    quota = Quota(settings.link_reading_rate_limit, f"link-reading:{location_id}")
    await runtime.rate_limiter.count_attempt(quota)
    async with runtime.database.read() as session:
        gateway = await get_connected_gateway(session, location_id)
        await _require_mesh(session, location_id)
    client = runtime.usp.create_client(str(gateway.endpoint_id), settings.gateway_timeout_seconds)
    extenders = await read_extenders(client)

    async with runtime.database.transaction() as session:
        await lock_location(session, location_id)
        nodes = await load_nodes(session, location_id)
        _, has_changed = await store_extenders(session, nodes, extenders, runtime.clock.now())
    if has_changed:
        await runtime.events.publish(location_id, Topic.NODES)


async def get_extender_advice(session: AsyncSession, location: Location) -> ExtenderAdvice:
    layout = parse_layout(location)
    advice = compute_layout_advice(layout) if layout else None
    # An extender that was claimed but has never joined is not installed yet.
    installed_count = sum(
        node.role is NodeRole.EXTENDER and (node.online or node.offline_since is not None)
        for node in await load_nodes(session, location.id)
    )
    is_supported = await _has_mesh(session, location.id)
    advised_count = advice.extender_count if advice and is_supported else 0
    return ExtenderAdvice(
        is_supported=is_supported,
        missing_count=max(advised_count - installed_count, 0),
        is_dismissed=location.is_extender_advice_dismissed,
        layout_advice=advice,
    )


async def dismiss_extender_advice(runtime: Runtime, location_id: UUID) -> None:
    async with runtime.database.transaction() as session:
        location = await lock_location(session, location_id)
        require_not_offline(location)
        location.is_extender_advice_dismissed = True
    await runtime.events.publish(location_id, Topic.NODES)


async def _has_mesh(session: AsyncSession, location_id: UUID) -> bool:
    capabilities = await load_capabilities(session, location_id)
    # A gateway that has not connected yet is not known to lack the mesh.
    return capabilities is None or capabilities.has_mesh


async def _require_mesh(session: AsyncSession, location_id: UUID) -> None:
    if not await _has_mesh(session, location_id):
        raise ApiError(
            ErrorCode.EXTENDERS_UNSUPPORTED, f"The gateway of location {location_id} has no mesh"
        )


def _require_node_capacity(nodes: list[Node]) -> None:
    if len(nodes) >= MAX_NODES_PER_LOCATION:
        raise ApiError(
            ErrorCode.NODE_LIMIT_REACHED,
            f"A location can have at most {MAX_NODES_PER_LOCATION} nodes",
        )
