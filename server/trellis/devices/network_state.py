"""Stores the nodes and hosts that a gateway reports."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.events import Topic
from trellis.devices.history_recording import record_history
from trellis.devices.hosts import store_hosts
from trellis.devices.models import Device
from trellis.equipment.models import Node, NodeRole
from trellis.equipment.nodes import store_nodes
from trellis.gateway.state import Host, NetworkState
from trellis.locations.models import Location, LocationStatus
from trellis.runtime import Runtime


async def store_network_state(runtime: Runtime, location_id: UUID, state: NetworkState) -> None:
    now = runtime.clock.now()
    topics: set[Topic] = set()
    async with runtime.database.transaction() as session:
        location = await session.get(Location, location_id, with_for_update={"key_share": True})
        if location is None:
            return
        node_ids, have_nodes_changed = await store_nodes(session, location_id, state, now)
        if have_nodes_changed:
            topics.add(Topic.SETUP if location.status is LocationStatus.SETUP else Topic.NODES)

        # A gateway can have hosts from before the setup, which belong to its previous owner.
        if location.status is not LocationStatus.SETUP:
            hosts = [host for host in state.hosts if host.mac not in node_ids]
            topics |= await store_hosts(session, location, node_ids, hosts, now)
            await _mark_absent_devices(session, location_id, hosts, now)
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


async def _mark_absent_devices(
    session: AsyncSession, location_id: UUID, hosts: list[Host], now: datetime
) -> None:
    await session.execute(
        update(Device)
        .where(
            Device.location_id == location_id,
            Device.online,
            Device.absent_since.is_(None),
            Device.mac.not_in([host.mac for host in hosts]),
        )
        .values(absent_since=now)
        .execution_options(synchronize_session=False)
    )
