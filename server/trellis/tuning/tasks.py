from datetime import timedelta
from uuid import UUID

from sqlalchemy import DateTime, update

from trellis.core.retention import delete_in_batches
from trellis.jobs import define_job
from trellis.locations.models import Location
from trellis.runtime import Runtime
from trellis.tuning.models import TuningChange
from trellis.tuning.review import review_location
from trellis.tuning.scheduling import claim_due_reviews, release_claim

SWEEP_INTERVAL = timedelta(seconds=2)
RETENTION = timedelta(days=90)


@define_job(queue="slow")
async def run_tuning_review(runtime: Runtime, location_id: str, claim_id: str) -> None:
    next_review_at = await review_location(runtime, UUID(location_id), UUID(claim_id))
    await release_claim(runtime, UUID(location_id), UUID(claim_id), next_review_at)


@define_job(interval=SWEEP_INTERVAL)
async def start_tuning_reviews(runtime: Runtime) -> None:
    for review in await claim_due_reviews(runtime):
        await runtime.jobs.enqueue(
            run_tuning_review.name,
            location_id=str(review.location_id),
            claim_id=str(review.claim_id),
        )


@define_job(queue="slow", interval=timedelta(hours=1))
async def delete_expired_tuning_changes(runtime: Runtime) -> None:
    expired_before = runtime.clock.now() - RETENTION
    is_expired = TuningChange.created_at < expired_before
    await delete_in_batches(runtime.database, TuningChange, is_expired)

    latest_at = Location.latest_tuning_change["createdAt"].astext.cast(DateTime(timezone=True))
    async with runtime.database.transaction() as session:
        await session.execute(
            update(Location).where(latest_at < expired_before).values(latest_tuning_change=None)
        )
