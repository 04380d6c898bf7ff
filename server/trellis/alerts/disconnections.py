"""The record of gateway disconnections, from which the flap rule counts."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import DateTime, case, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.alerts.checks import request_check
from trellis.alerts.models import Disconnection
from trellis.equipment.models import Equipment, NodeRole

DISCONNECTION_RETENTION = timedelta(days=1)
MAX_LOADED_COUNT = 500


async def store_disconnection(
    session: AsyncSession, location_id: UUID, started_at: datetime
) -> None:
    await request_check(session, location_id, started_at)
    start = literal(started_at, DateTime(timezone=True))
    # Disconnections are stored with a delay, so the gateway may be back already.
    end = case((Equipment.connection_id.is_not(None), func.greatest(Equipment.connected_at, start)))
    row = select(Equipment.location_id, start, end).filter_by(
        location_id=location_id, role=NodeRole.GATEWAY
    )
    await session.execute(
        insert(Disconnection)
        .from_select(["location_id", "started_at", "ended_at"], row)
        .on_conflict_do_nothing()
    )


async def end_disconnection(session: AsyncSession, location_id: UUID, now: datetime) -> None:
    await session.execute(
        update(Disconnection).filter_by(location_id=location_id, ended_at=None).values(ended_at=now)
    )


async def discard_disconnections(session: AsyncSession, since: datetime) -> None:
    """Forget the disconnections that the server's own downtime may have caused."""
    await session.execute(delete(Disconnection).where(Disconnection.started_at >= since))


async def load_disconnections(session: AsyncSession, location_id: UUID) -> list[Disconnection]:
    """Return the latest disconnections, oldest first."""
    disconnections = await session.scalars(
        select(Disconnection)
        .filter_by(location_id=location_id)
        .order_by(Disconnection.started_at.desc())
        .limit(MAX_LOADED_COUNT)
    )
    return list(disconnections)[::-1]
