"""Whether a gateway is connected, and whether its location counts as online."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.alerts.disconnections import end_disconnection, store_disconnection
from trellis.core.events import Topic
from trellis.equipment.models import Equipment, Node, NodeRole
from trellis.locations.models import Location, LocationStatus
from trellis.outages.recording import end_outage, start_outage
from trellis.runtime import Runtime
from trellis.sync.context import SyncContext

OFFLINE_DELAY = timedelta(seconds=30)
# After the server's own downtime, gateways are partway through their reconnect back-off.
DOWNTIME_GRACE = timedelta(seconds=120)
# Keeps a sweep far shorter than the heartbeat timeout when a whole region disconnects.
MAX_GATEWAYS_PER_SWEEP = 500


async def record_connection(context: SyncContext) -> None:
    runtime, gateway = context.runtime, context.gateway
    if gateway.connection.is_closed:
        return
    async with runtime.database.autocommit() as session:
        location_id = await session.scalar(
            update(Equipment)
            .where(Equipment.id == gateway.equipment_id)
            .values(
                connection_id=gateway.connection_id,
                process_id=gateway.process_id,
                connected_at=runtime.clock.now(),
                offline_due_at=None,
                public_ip=gateway.public_ip,
            )
            .returning(Equipment.location_id)
        )
    if location_id is not None:
        await _mark_location_online(runtime, location_id, gateway.booted_at)


async def record_disconnection(
    runtime: Runtime, equipment_id: UUID, connection_id: UUID, timestamp: datetime
) -> None:
    """The gateway stays connected if a newer connection has replaced `connection_id`."""
    is_current = (Equipment.id == equipment_id) & (Equipment.connection_id == connection_id)
    async with runtime.database.transaction() as session:
        await _clear_connections(session, is_current, timestamp, OFFLINE_DELAY)
        location_id = await session.scalar(
            select(Equipment.location_id).where(Equipment.id == equipment_id)
        )
    if location_id is not None:
        # A transaction of its own, because a location is always locked before its equipment.
        async with runtime.database.transaction() as session:
            await store_disconnection(session, location_id, timestamp)
        await runtime.events.publish(location_id, Topic.SETUP)


async def release_process_connections(
    session: AsyncSession, process_id: UUID, now: datetime
) -> None:
    """Record that the gateways of a stopped API process lost their connections."""
    await _clear_connections(session, Equipment.process_id == process_id, now, DOWNTIME_GRACE)


async def extend_offline_deadlines(session: AsyncSession, now: datetime) -> None:
    """Give the grace period to gateways that had no server to return to."""
    await session.execute(
        update(Equipment)
        .where(Equipment.offline_due_at.is_not(None))
        .values(disconnected_at=now, offline_due_at=now + DOWNTIME_GRACE)
    )


async def mark_overdue_locations_offline(runtime: Runtime) -> None:
    is_overdue = Equipment.offline_due_at <= runtime.clock.now()
    batch = select(Equipment.id).where(is_overdue).limit(MAX_GATEWAYS_PER_SWEEP).correlate(None)
    overdue = (
        update(Equipment)
        .where(is_overdue, Equipment.id.in_(batch))
        .values(offline_due_at=None)
        .returning(Equipment.location_id, Equipment.disconnected_at)
        .cte("overdue")
    )
    async with runtime.database.transaction() as session:
        result = await session.execute(
            update(Location)
            .where(Location.id == overdue.c.location_id, Location.status == LocationStatus.ONLINE)
            .values(
                status=LocationStatus.OFFLINE,
                offline_since=overdue.c.disconnected_at,
                next_alert_check_at=runtime.clock.now(),
            )
            .returning(Location.id, overdue.c.disconnected_at)
            .execution_options(synchronize_session=False)
        )
        locations = result.all()
        for location_id, offline_since in locations:
            await start_outage(session, location_id, offline_since)
            await session.execute(
                update(Node)
                .where(Node.location_id == location_id, Node.role == NodeRole.GATEWAY)
                .values(online=False, offline_since=offline_since, led_state=None)
            )
    for location_id, _ in locations:
        await runtime.events.publish(location_id, Topic.LOCATION, Topic.NODES, Topic.OUTAGES)


async def _mark_location_online(
    runtime: Runtime, location_id: UUID, booted_at: datetime | None
) -> None:
    now = runtime.clock.now()
    async with runtime.database.transaction() as session:
        recovered_id = await session.scalar(
            update(Location)
            .where(Location.id == location_id, Location.status == LocationStatus.OFFLINE)
            .values(status=LocationStatus.ONLINE, offline_since=None, next_alert_check_at=now)
            .returning(Location.id)
        )
        if recovered_id:
            await end_outage(session, location_id, now, booted_at)
        await end_disconnection(session, location_id, now)
    await runtime.events.publish(location_id, Topic.LOCATION, Topic.SETUP, Topic.OUTAGES)


async def _clear_connections(
    session: AsyncSession,
    condition: ColumnElement[bool],
    timestamp: datetime,
    offline_delay: timedelta,
) -> None:
    await session.execute(
        update(Equipment)
        .where(condition)
        .values(
            connection_id=None,
            process_id=None,
            disconnected_at=timestamp,
            offline_due_at=timestamp + offline_delay,
        )
    )
