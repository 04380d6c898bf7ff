"""Stores the nodes and hosts that a gateway reports."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.events import Topic
from trellis.devices.history_recording import record_history
from trellis.devices.hosts import mark_absent_devices, store_hosts
from trellis.devices.models import Device
from trellis.equipment.models import Node, NodeRole
from trellis.equipment.nodes import store_nodes
from trellis.gateway.state import Host, NetworkState
from trellis.locations.gateway_writes import mark_unconfirmed
from trellis.locations.models import GatewaySetting, Location, LocationStatus
from trellis.locations.service import lock_location_if_present
from trellis.runtime import Runtime


async def store_network_state(runtime: Runtime, location_id: UUID, state: NetworkState) -> None:
    now = runtime.clock.now()
    topics: set[Topic] = set()
    async with runtime.database.transaction() as session:
        location = await lock_location_if_present(session, location_id)
        if location is None:
            return
        node_ids, have_nodes_changed = await store_nodes(session, location_id, state, now)
        if have_nodes_changed:
            topics.add(Topic.SETUP if location.status is LocationStatus.SETUP else Topic.NODES)
            topics |= await _delete_node_devices(session, location_id)

        # A gateway can have hosts from before the setup, which belong to its previous owner.
        if location.status is not LocationStatus.SETUP:
            hosts = [host for host in state.hosts if host.mac not in node_ids]
            topics |= await store_hosts(session, location, node_ids, hosts, now)
            await mark_absent_devices(session, location_id, hosts, now)
            await record_history(session, location, hosts, now)
    if topics:
        await runtime.events.publish(location_id, *topics)


async def store_host(runtime: Runtime, location_id: UUID, host: Host) -> None:
    """Store one connected host, without concluding anything about the others."""
    async with runtime.database.transaction() as session:
        result = await session.execute(
            select(Location, Node.id, Node.mac, Node.role)
            .join(Node, Node.location_id == Location.id)
            .where(Location.id == location_id, Location.status != LocationStatus.SETUP)
            .with_for_update(of=Location, key_share=True)
        )
        rows = result.all()
        node_ids = {None if row.role is NodeRole.GATEWAY else row.mac: row.id for row in rows}
        if not rows or host.mac in node_ids:
            return
        topics = await store_hosts(session, rows[0].Location, node_ids, [host], runtime.clock.now())
    if topics:
        await runtime.events.publish(location_id, *topics)


async def _delete_node_devices(session: AsyncSession, location_id: UUID) -> set[Topic]:
    """Delete the devices that were stored for extenders before they joined the mesh."""
    node_macs = select(Node.mac).filter_by(location_id=location_id)
    deleted_ids = await session.scalars(
        delete(Device)
        .where(Device.location_id == location_id, Device.mac.in_(node_macs))
        .returning(Device.id)
    )
    if not deleted_ids.all():
        return set()
    # The new-device policy may have paused them.
    await mark_unconfirmed(session, location_id, GatewaySetting.ACCESS)
    return {Topic.DEVICES, Topic.PROFILES, Topic.LOCATION}
