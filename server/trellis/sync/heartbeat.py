"""Heartbeats of API processes, which tell the server's downtime from a gateway's."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.alerts.checks import postpone_checks
from trellis.alerts.disconnections import discard_disconnections
from trellis.outages.recording import mark_unobserved
from trellis.runtime import Runtime
from trellis.sync.models import ApiProcess
from trellis.sync.presence import (
    DOWNTIME_GRACE,
    extend_offline_deadlines,
    release_process_connections,
)

HEARTBEAT_TIMEOUT = timedelta(seconds=15)

_IS_STALE = ApiProcess.heartbeat_at < func.now() - HEARTBEAT_TIMEOUT


async def store_heartbeat(runtime: Runtime, process_id: UUID) -> bool:
    """Return whether the process is new to the table, as it is after being taken for dead."""
    # No gateway can connect without Redis, so its outage counts as the server's downtime.
    await runtime.redis.ping()
    async with runtime.database.transaction() as session:
        if await session.scalar(select(func.bool_and(_IS_STALE))):
            await _excuse_downtime(session, runtime.clock.now())
            # Other processes may have survived the gap too. They get one timeout to show it.
            await session.execute(update(ApiProcess).values(heartbeat_at=func.now()))
        updated_id = await session.scalar(
            update(ApiProcess)
            .where(ApiProcess.id == process_id)
            .values(heartbeat_at=func.now())
            .returning(ApiProcess.id)
        )
        if updated_id is None:
            await session.execute(insert(ApiProcess).values(id=process_id, heartbeat_at=func.now()))
    return updated_id is None


async def remove_dead_processes(runtime: Runtime) -> None:
    async with runtime.database.transaction() as session:
        dead_ids = await session.scalars(
            delete(ApiProcess).where(_IS_STALE).returning(ApiProcess.id)
        )
        for process_id in dead_ids.all():
            await release_process_connections(session, process_id, runtime.clock.now())


async def has_live_process(runtime: Runtime) -> bool:
    async with runtime.database.read() as session:
        return bool(await session.scalar(select(exists().where(~_IS_STALE))))


async def _excuse_downtime(session: AsyncSession, now: datetime) -> None:
    """Keep the gap in the heartbeats from counting against any gateway."""
    downtime: timedelta | None = await session.scalar(
        select(func.now() - func.max(ApiProcess.heartbeat_at))
    )
    await postpone_checks(session, now + DOWNTIME_GRACE)
    down_since = now - (downtime or timedelta(0))
    await discard_disconnections(session, down_since)
    await mark_unobserved(session, down_since, now + DOWNTIME_GRACE)
    await extend_offline_deadlines(session, now)
