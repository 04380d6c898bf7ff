from datetime import datetime
from itertools import count
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.devices.models import Device
from trellis.equipment.models import Node, NodeRole
from trellis.equipment.schemas import NodeResponse
from trellis.equipment.signal_quality import WEAK_LINK_SIGNAL_DBM, classify_signal
from trellis.gateway.state import Extender, LinkType, NetworkState
from trellis.locations.models import Location, LocationStatus

MAX_NODES_PER_LOCATION = 16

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


async def list_nodes(session: AsyncSession, location: Location) -> list[NodeResponse]:
    """Return the gateway, then the extenders in the order in which they joined."""
    rows = await session.execute(NODE_LIST_QUERY, {"location_id": location.id})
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


async def store_nodes(
    session: AsyncSession, location_id: UUID, state: NetworkState, now: datetime
) -> tuple[dict[str | None, UUID], bool]:
    """Return node ids by reported MAC (None for the gateway), and whether any node changed."""
    nodes = list(await session.scalars(select(Node).where(Node.location_id == location_id)))
    gateway = next((node for node in nodes if node.role is NodeRole.GATEWAY), None)
    if gateway is None:
        return {}, False

    nodes_by_mac: dict[str | None, Node] = {None: gateway}
    for extender in state.extenders:
        node = _find_node(nodes, extender)
        if node is None and extender.is_online and len(nodes) < MAX_NODES_PER_LOCATION:
            node = _create_node(location_id, extender, nodes, now)
            nodes.append(node)
            session.add(node)
        if node is not None and node is not gateway:
            nodes_by_mac[extender.mac] = node
    has_new_nodes = bool(session.new)
    # A new node has to exist before another one names it as its parent.
    await session.flush()

    online_nodes = [gateway]
    gateway.led_state = state.led_state
    for extender in state.extenders:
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
