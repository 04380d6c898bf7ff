"""Opens and closes outages, in the transactions that change a location's status."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import case, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.equipment.models import Equipment, NodeRole
from trellis.outages.causes import classify_end, classify_start
from trellis.outages.models import Outage


async def start_outage(session: AsyncSession, location_id: UUID, started_at: datetime) -> None:
    restarted_at = await session.scalar(
        select(Equipment.restarted_at).filter_by(location_id=location_id, role=NodeRole.GATEWAY)
    )
    cause = classify_start(started_at, restarted_at)
    await session.execute(
        insert(Outage)
        .values(location_id=location_id, started_at=started_at, cause=cause)
        .on_conflict_do_nothing()
    )


async def end_outage(
    session: AsyncSession, location_id: UUID, now: datetime, booted_at: datetime | None
) -> None:
    outage = await session.scalar(select(Outage).filter_by(location_id=location_id, ended_at=None))
    if outage is None:
        return
    outage.ended_at = now
    # The gateway may have recovered at any time while the server was down.
    if outage.unobserved_since and outage.unobserved_until and now <= outage.unobserved_until:
        outage.ended_at = outage.unobserved_since

    claimed_at = await session.scalar(
        select(Equipment.claimed_at).filter_by(location_id=location_id, role=NodeRole.GATEWAY)
    )
    # The uptime of a replacement says nothing about the gateway that failed.
    if claimed_at and claimed_at > outage.started_at:
        booted_at = None
    outage.cause = classify_end(outage.cause, outage.started_at, outage.ended_at, booted_at)


async def mark_unobserved(session: AsyncSession, since: datetime, until: datetime) -> None:
    """Keep the server's own downtime from lengthening the ongoing outages."""
    await session.execute(
        update(Outage)
        .filter_by(ended_at=None)
        .values(
            unobserved_since=case(
                (Outage.unobserved_until >= since, Outage.unobserved_since),
                else_=func.greatest(Outage.started_at, since),
            ),
            unobserved_until=until,
        )
    )
