"""The queue of reviews. A claim gives one job a location, and expires if that job dies."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import DateTime, func, literal, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.locations.models import Location
from trellis.runtime import Runtime
from trellis.tuning.models import TuningReview

CLAIM_DURATION = timedelta(minutes=3)


async def request_review(session: AsyncSession, location_id: UUID, now: datetime) -> None:
    """Make a review due, unless the location is gone or has tuning turned off."""
    location = select(Location.id, literal(now, DateTime(timezone=True))).where(
        Location.id == location_id, Location.is_tuning_enabled
    )
    await session.execute(
        insert(TuningReview)
        .from_select(["location_id", "due_at"], location)
        .on_conflict_do_update(
            index_elements=[TuningReview.location_id],
            set_={"due_at": func.least(TuningReview.due_at, now)},
        )
    )


async def claim_due_reviews(runtime: Runtime) -> list[TuningReview]:
    now = runtime.clock.now()
    async with runtime.database.transaction() as session:
        running_count = await session.scalar(
            select(func.count()).where(TuningReview.claim_expires_at > now)
        )
        capacity = runtime.settings.max_concurrent_tuning_reviews - (running_count or 0)
        is_due = (TuningReview.due_at <= now) & TuningReview.claim_id.is_(None)
        reviews = list(
            await session.scalars(
                select(TuningReview)
                .where(or_(is_due, TuningReview.claim_expires_at <= now))
                .order_by(TuningReview.due_at.nulls_first())
                .limit(max(capacity, 0))
                .with_for_update(skip_locked=True)
            )
        )
        for review in reviews:
            # A request that arrives during the review sets `due_at` again, and causes another.
            review.due_at = None
            review.claim_id = uuid4()
            review.claim_expires_at = now + CLAIM_DURATION
    return reviews


async def release_claim(
    runtime: Runtime, location_id: UUID, claim_id: UUID, next_review_at: datetime | None
) -> None:
    async with runtime.database.transaction() as session:
        await session.execute(
            update(TuningReview)
            .where(TuningReview.location_id == location_id, TuningReview.claim_id == claim_id)
            .values(
                # PostgreSQL's LEAST ignores nulls.
                due_at=func.least(TuningReview.due_at, next_review_at),
                claim_id=None,
                claim_expires_at=None,
            )
        )
