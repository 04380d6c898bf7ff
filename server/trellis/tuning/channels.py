"""The part of a review that scans, moves and checks radios."""

import asyncio
from collections.abc import Sequence
from functools import partial

import structlog
from sqlalchemy import select

from trellis.alerts.interference import load_reported_bands, report_interference
from trellis.alerts.rules.interference import CongestedRadio
from trellis.equipment.models import Node
from trellis.gateway.channel_scan import ChannelScan, scan_channels
from trellis.gateway.channels import change_channel
from trellis.gateway.radios import Radio
from trellis.tuning import channel_policy
from trellis.tuning.context import ReviewContext, store_outcome
from trellis.tuning.models import TuningKind, TuningOutcome
from trellis.tuning.outcomes import is_check_due
from trellis.usp.errors import GatewayError

SCAN_TIMEOUT_SECONDS = 20

logger = structlog.get_logger()


async def check_channel_changes(context: ReviewContext, radios: Sequence[Radio]) -> None:
    now = context.runtime.clock.now()
    for change in context.history:
        if change.kind is not TuningKind.STEERING and is_check_due(change, now):
            result = channel_policy.evaluate_channel_change(change, radios)
            await store_outcome(context.runtime, change, *result)


async def tune_channels(context: ReviewContext, radios: Sequence[Radio]) -> None:
    now = context.runtime.clock.now()
    scanned_radios = channel_policy.select_radios_to_scan(radios, context.history, now)
    await context.raise_if_interrupted()
    results = await asyncio.gather(*(_scan_radio(context, radio) for radio in scanned_radios))
    scans = {radio.id: result for radio, result in zip(scanned_radios, results, strict=True)}

    for move in channel_policy.plan_moves(radios, scans, context.history, now):
        change = channel_policy.build_channel_change(move, now)
        change.node_id = context.node_ids.get(move.radio.extender_mac)
        # The check reads the channel back, so the lease need not be held until the radio moves.
        send_request = partial(
            change_channel,
            capabilities=context.capabilities,
            radio=move.radio,
            channel=move.channel,
            confirmation_seconds=0,
        )
        await context.apply_change(change, send_request)


async def report_unfixed_radios(context: ReviewContext, radios: Sequence[Radio]) -> None:
    # An open alert must not close and reopen while a further attempt is being checked.
    if any(change.outcome is TuningOutcome.CHECKING for change in context.history):
        return
    runtime = context.runtime
    async with runtime.database.read() as session:
        query = select(Node.id, Node.name).where(Node.location_id == context.location_id)
        names = {node.id: node.name for node in await session.execute(query)}
    reported_bands = await load_reported_bands(runtime, context.location_id)
    congested_radios = [
        CongestedRadio(radio.band, name, radio.foreign_airtime or 0)
        for radio in channel_policy.list_unfixed_radios(
            radios, reported_bands, context.history, runtime.clock.now()
        )
        if (name := names.get(context.node_ids.get(radio.extender_mac)))
    ]
    await report_interference(runtime, context.location_id, congested_radios)


async def _scan_radio(context: ReviewContext, radio: Radio) -> list[ChannelScan]:
    """A radio whose scan fails stays on its channel, while the others are still tuned."""
    try:
        return await scan_channels(context.create_client(SCAN_TIMEOUT_SECONDS), radio)
    except GatewayError as error:
        logger.warning("Channel scan failed", endpoint_id=context.endpoint_id, error=repr(error))
        return []
