import asyncio
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select, update

from trellis.core.events import Topic
from trellis.jobs import define_job
from trellis.locations.gateway_writes import mark_unconfirmed
from trellis.locations.models import GatewaySetting, Location
from trellis.locations.service import lock_location_if_present
from trellis.pauses.enforcement import restore_access
from trellis.pauses.state import load_access_state
from trellis.runtime import Runtime
from trellis.usp.errors import GatewayError

BATCH_SIZE = 100
# A claimed boundary becomes due again after this long, in case its worker dies.
CLAIM_DURATION = timedelta(seconds=20)

logger = structlog.get_logger()


@define_job(interval=timedelta(seconds=1))
async def enforce_pause_boundaries(runtime: Runtime) -> None:
    """Rewrite the access policy wherever a pause or an allowance has started or ended."""
    while location_ids := await _claim_due_locations(runtime):
        await asyncio.gather(*(_enforce_boundary(runtime, item) for item in location_ids))


async def _claim_due_locations(runtime: Runtime) -> list[UUID]:
    now = runtime.clock.now()
    due_ids = (
        select(Location.id)
        .where(Location.next_access_boundary_at <= now)
        .order_by(Location.next_access_boundary_at)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    async with runtime.database.transaction() as session:
        claimed_ids = await session.scalars(
            update(Location)
            .where(Location.id.in_(due_ids))
            .values(next_access_boundary_at=now + CLAIM_DURATION)
            .returning(Location.id)
        )
        return list(claimed_ids)


async def _enforce_boundary(runtime: Runtime, location_id: UUID) -> None:
    try:
        await restore_access(runtime, location_id)
    except GatewayError as error:
        logger.info("Pause boundary was deferred", location_id=str(location_id), error=str(error))
        await _defer_boundary(runtime, location_id)


async def _defer_boundary(runtime: Runtime, location_id: UUID) -> None:
    """Leave the write to `sync`, and keep the app's pause states current meanwhile."""
    async with runtime.database.transaction() as session:
        location = await lock_location_if_present(session, location_id)
        if location is None:
            return
        state = await load_access_state(session, location, runtime.clock.now())
        location.next_access_boundary_at = state.find_next_boundary()
        if GatewaySetting.ACCESS not in location.unconfirmed_settings or location.lease_id:
            await mark_unconfirmed(session, location_id, GatewaySetting.ACCESS)
    await runtime.events.publish(location_id, Topic.DEVICES, Topic.PROFILES)
