"""One review of a location: check earlier changes, then tune channels and steer clients."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from trellis.alerts.interference import load_reported_bands
from trellis.gateway.radios import read_radios
from trellis.locations.models import Location
from trellis.runtime import Runtime
from trellis.tuning.channel_policy import RESCAN_INTERVAL, get_next_review_time
from trellis.tuning.channels import check_channel_changes, report_unfixed_radios, tune_channels
from trellis.tuning.context import (
    ReviewContext,
    ReviewInterruptedError,
    load_context,
    store_outcome,
)
from trellis.tuning.models import TuningChange, TuningOutcome
from trellis.tuning.outcomes import CHECK_TIMEOUT, HISTORY_WINDOW, SETTLING_TIME
from trellis.tuning.steering import check_steering_changes, steer_weak_hosts
from trellis.usp.errors import GatewayError, GatewayOfflineError

INTERRUPTION_DELAY = timedelta(seconds=5)
# Short enough for a change that got no answer to be checked within CHECK_TIMEOUT.
RETRY_DELAY = 2 * SETTLING_TIME

logger = structlog.get_logger()


async def review_location(runtime: Runtime, location_id: UUID, claim_id: UUID) -> datetime | None:
    """Return when the next review is due."""
    history = await _load_history(runtime, location_id)
    await _expire_checks(runtime, history)
    try:
        return await _run_review(await load_context(runtime, location_id, claim_id, history))
    except ReviewInterruptedError:
        return runtime.clock.now() + INTERRUPTION_DELAY
    except GatewayError as error:
        logger.warning("Tuning review failed", location_id=str(location_id), error=repr(error))
        if any(change.outcome is TuningOutcome.CHECKING for change in history):
            return runtime.clock.now() + RETRY_DELAY
        # A new connection's monitor reports any congestion again, but not that it has ended.
        is_offline = isinstance(error, GatewayOfflineError)
        if is_offline and not await load_reported_bands(runtime, location_id):
            return None
        return runtime.clock.now() + RESCAN_INTERVAL


async def _run_review(context: ReviewContext) -> datetime | None:
    runtime, capabilities = context.runtime, context.capabilities
    started_at = runtime.clock.now()
    radios = await read_radios(context.create_client(), capabilities)
    await check_channel_changes(context, radios)
    await check_steering_changes(context)

    async with runtime.database.read() as session:
        is_enabled = await session.scalar(
            select(Location.is_tuning_enabled).where(Location.id == context.location_id)
        )
    tuned_radios = radios if is_enabled and capabilities.has_channel_tuning else []
    if tuned_radios:
        await tune_channels(context, tuned_radios)
    await report_unfixed_radios(context, tuned_radios)
    if is_enabled and capabilities.has_steering:
        await steer_weak_hosts(context, radios)
    return get_next_review_time(tuned_radios, context.history, started_at)


async def _load_history(runtime: Runtime, location_id: UUID) -> list[TuningChange]:
    query = (
        select(TuningChange)
        .where(TuningChange.location_id == location_id)
        .where(TuningChange.created_at > runtime.clock.now() - HISTORY_WINDOW)
        .order_by(TuningChange.created_at)
    )
    async with runtime.database.read() as session:
        return list(await session.scalars(query))


async def _expire_checks(runtime: Runtime, history: list[TuningChange]) -> None:
    expired_before = runtime.clock.now() - CHECK_TIMEOUT
    for change in history:
        if change.outcome is TuningOutcome.CHECKING and change.created_at <= expired_before:
            await store_outcome(runtime, change, TuningOutcome.UNKNOWN)
