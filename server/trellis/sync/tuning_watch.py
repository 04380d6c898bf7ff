"""Requests tuning reviews: from complete readings, and from a small, frequent airtime reading."""

import asyncio
import random
from uuid import UUID

from trellis.gateway.radios import read_foreign_airtimes
from trellis.gateway.state import NetworkState
from trellis.locations.models import GatewaySetting, LocationStatus
from trellis.runtime import Runtime
from trellis.sync.context import ConnectedGateway, SyncContext
from trellis.sync.failures import log_failure
from trellis.tuning.monitor import AirtimeMonitor
from trellis.tuning.scheduling import request_review
from trellis.tuning.watch import TuningWatch


async def update_tuning_watch(context: SyncContext, location_id: UUID, state: NetworkState) -> None:
    if context.location_status is LocationStatus.SETUP:
        return
    gateway, capabilities = context.gateway, context.capabilities
    if gateway.tuning_watch is None or gateway.tuning_watch.location_id != location_id:
        monitor = AirtimeMonitor() if capabilities.has_channel_tuning else None
        gateway.tuning_watch = TuningWatch(location_id, monitor)
    now = context.runtime.clock.now()
    if capabilities.has_steering and gateway.tuning_watch.record_state(state, now):
        await _store_review_request(context.runtime, location_id)


async def detect_unrestored_extenders(
    context: SyncContext, _location_id: UUID, state: NetworkState
) -> None:
    """An extender that was offline when tuning was turned off still has its fixed channels."""
    online_macs = {extender.mac for extender in state.extenders if extender.is_online}
    if not online_macs.isdisjoint(context.unrestored_extender_macs or ()):
        await context.mark_for_restore(GatewaySetting.CHANNELS)


async def watch_airtime(runtime: Runtime, gateway: ConnectedGateway) -> None:
    """Run until cancelled. Unlike a step, a reading needs no SQL and waits for no other step."""
    # The offset spreads out the gateways that connected together, and follows their first sync.
    delay_seconds = runtime.settings.airtime_interval_seconds * random.uniform(1, 2)
    while True:
        await asyncio.sleep(delay_seconds)
        delay_seconds = runtime.settings.airtime_interval_seconds
        watch = gateway.tuning_watch
        if watch is None or watch.monitor is None:
            continue
        endpoint_id = gateway.connection.endpoint_id
        client = runtime.usp.create_client(endpoint_id, runtime.settings.gateway_timeout_seconds)
        try:
            if watch.monitor.record_reading(await read_foreign_airtimes(client)):
                await _store_review_request(runtime, watch.location_id)
        except Exception as error:
            log_failure("Airtime reading failed", error, endpoint_id=endpoint_id)
            # A rise is reported once, so a new monitor repeats a report that was not stored.
            watch.monitor = AirtimeMonitor()
        delay_seconds = watch.monitor.get_delay_seconds(delay_seconds)


async def _store_review_request(runtime: Runtime, location_id: UUID) -> None:
    async with runtime.database.autocommit() as session:
        await request_review(session, location_id, runtime.clock.now())
