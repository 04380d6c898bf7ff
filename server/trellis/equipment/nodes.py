from collections.abc import Sequence
from datetime import datetime
from itertools import count
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.activity.models import ActivityAction
from trellis.core.database import Executor
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.devices.models import Device
from trellis.equipment.models import Node, NodeRole
from trellis.equipment.schemas import NodeResponse
from trellis.equipment.signal_quality import WEAK_LINK_SIGNAL_DBM, classify_signal
from trellis.gateway.state import Extender, LinkType, NetworkState
from trellis.locations.access import Access
from trellis.locations.models import Location, LocationStatus
from trellis.locations.service import lock_location, require_not_offline
from trellis.runtime import Runtime

MAX_NODES_PER_LOCATION = 16

NODES_QUERY = select(Node).where(Node.location_id == bindparam("location_id"))
NODE_LIST_QUERY = (
    select(
        *Node.__table__.columns,
        select(func.count())
        .where(Device.node_id == Node.id, Device.online)
        .scalar_subquery()
        .label("device_count"),
    )
    .where(Node.location_id == bindparam("location_id"))
    .order_by(Node.role != NodeRole.GATEWAY, Node.created_at, Node.name)
)


async def list_nodes(executor: Executor, location: Location) -> list[NodeResponse]:
    """Return the gateway, then the extenders in the order in which they joined."""
    rows = await executor.execute(NODE_LIST_QUERY, {"location_id": location.id})
    # Nothing is known about the mesh behind an unreachable gateway.
    is_reachable = location.status is not LocationStatus.OFFLINE
    return [
        NodeResponse.model_validate(
            {
                **row,
                "online": row["online"] and is_reachable,
                "offline_since": row["offline_since"] or location.offline_since,
                "link_quality": classify_signal(row["signal_dbm"], WEAK_LINK_SIGNAL_DBM),
            }
        )
        for row in rows.mappings()
    ]


async def get_node_response(runtime: Runtime, location: Location, node_id: UUID) -> NodeResponse:
    async with runtime.database.read() as session:
        for node in await list_nodes(session, location):
            if node.id == node_id:
                return node
    raise _create_not_found_error(node_id)


async def get_node(session: AsyncSession, location_id: UUID, node_id: UUID) -> Node:
    node = await session.get(Node, node_id)
    if node is None or node.location_id != location_id:
        raise _create_not_found_error(node_id)
    return node


async def load_nodes(session: AsyncSession, location_id: UUID) -> list[Node]:
    return list(await session.scalars(NODES_QUERY, {"location_id": location_id}))


async def rename_node(runtime: Runtime, access: Access, node_id: UUID, name: str) -> None:
    async with runtime.database.transaction() as session:
        location = await lock_location(session, access.location.id)
        require_not_offline(location)
        node = await get_node(session, location.id, node_id)
        access.activity.record_rename(session, ActivityAction.NODE_RENAMED, node.name, name)
        node.name = name
        # Open alerts hold the name in their text.
        location.next_alert_check_at = runtime.clock.now()
    await runtime.events.publish(location.id, Topic.NODES)


async def store_nodes(
    session: AsyncSession, location_id: UUID, state: NetworkState, now: datetime
) -> tuple[dict[str | None, UUID], bool]:
    """Return node ids by reported MAC (None for the gateway), and whether any node changed."""
    nodes = await load_nodes(session, location_id)
    has_led_changed = False
    for node in nodes:
        if node.role is NodeRole.GATEWAY and node.led_state != state.led_state:
            node.led_state = state.led_state
            has_led_changed = True
    node_ids, has_mesh_changed = await store_extenders(session, nodes, state.extenders, now)
    return node_ids, has_led_changed or has_mesh_changed


async def store_extenders(
    session: AsyncSession, nodes: list[Node], extenders: Sequence[Extender], now: datetime
) -> tuple[dict[str | None, UUID], bool]:
    """Update a location's `nodes` from a reading of its mesh. The result is as in `store_nodes`."""
    gateway = next((node for node in nodes if node.role is NodeRole.GATEWAY), None)
    if gateway is None:
        return {}, False

    nodes_by_mac: dict[str | None, Node] = {None: gateway}
    for extender in extenders:
        node = _find_node(nodes, extender)
        if node is None and extender.is_online and len(nodes) < MAX_NODES_PER_LOCATION:
            node = _create_node(gateway.location_id, extender, nodes, now)
            nodes.append(node)
            session.add(node)
        if node is not None and node is not gateway:
            nodes_by_mac[extender.mac] = node
    has_new_nodes = bool(session.new)
    # A new node has to exist before another one names it as its parent.
    await session.flush()

    online_nodes = [gateway]
    for extender in extenders:
        if extender.is_online and (node := nodes_by_mac.get(extender.mac)):
            node.parent_id = nodes_by_mac.get(extender.parent_mac, gateway).id
            node.is_wired = extender.link_type is LinkType.WIRED
            node.signal_dbm = None if node.is_wired else extender.signal_dbm
            online_nodes.append(node)
    for node in nodes:
        _set_online(node, node in online_nodes, now)

    has_changed = has_new_nodes or any(session.is_modified(node) for node in nodes)
    return {mac: node.id for mac, node in nodes_by_mac.items()}, has_changed


def _find_node(nodes: list[Node], extender: Extender) -> Node | None:
    # The address of an extender's mesh interface can differ from the one on its label.
    serial = extender.serial.upper() if extender.serial else None
    by_mac = (node for node in nodes if node.mac == extender.mac)
    by_serial = (node for node in nodes if serial and node.serial == serial)
    return next(by_mac, None) or next(by_serial, None)


def _create_node(location_id: UUID, extender: Extender, nodes: list[Node], now: datetime) -> Node:
    return Node(
        id=uuid4(),
        location_id=location_id,
        mac=extender.mac,
        serial=extender.serial.upper() if extender.serial else None,
        role=NodeRole.EXTENDER,
        name=build_extender_name(nodes),
        created_at=now,
    )


def build_extender_name(nodes: list[Node]) -> str:
    used_names = {node.name for node in nodes}
    names = (f"Extender {number}" for number in count(1))
    return next(name for name in names if name not in used_names)


def _set_online(node: Node, is_online: bool, now: datetime) -> None:
    if is_online:
        node.offline_since = None
    elif node.online:
        node.offline_since = now
        node.signal_dbm = None
    node.online = is_online


def _create_not_found_error(node_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NODE_NOT_FOUND, f"No node has nodeId {node_id}")
