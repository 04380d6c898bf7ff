"""The timer of each location's rules. No location is evaluated unless its check is due."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.locations.models import Location

# An evaluation replaces this with its own timer, so it only applies after a failure.
RETRY_DELAY = timedelta(minutes=1)
BATCH_SIZE = 50


async def request_check(session: AsyncSession, location_id: UUID, now: datetime) -> None:
    """This locks the location, so it precedes the transaction's other writes."""
    await session.execute(
        update(Location).where(Location.id == location_id).values(next_alert_check_at=now)
    )


async def postpone_checks(session: AsyncSession, timestamp: datetime) -> None:
    await session.execute(
        update(Location)
        .where(Location.next_alert_check_at < timestamp)
        .values(next_alert_check_at=timestamp)
    )


async def list_due_checks(session: AsyncSession, now: datetime) -> list[UUID]:
    location_ids = await session.scalars(
        select(Location.id)
        .where(Location.next_alert_check_at <= now)
        .order_by(Location.next_alert_check_at)
        .limit(BATCH_SIZE)
    )
    return list(location_ids)


async def claim_check(session: AsyncSession, location_id: UUID, now: datetime) -> bool:
    """Return False if another worker claimed it first.

    This waits for the row's lock. The sync that requests a check often still holds that lock,
    so SKIP LOCKED would pass over the locations that have just changed.
    """
    claimed_id = await session.scalar(
        update(Location)
        .where(Location.id == location_id, Location.next_alert_check_at <= now)
        .values(next_alert_check_at=now + RETRY_DELAY)
        .returning(Location.id)
    )
    return claimed_id is not None
