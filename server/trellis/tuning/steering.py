"""The part of a review that steers weak clients and checks the result."""

from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import or_, select

from trellis.devices.models import Device
from trellis.equipment.signal_quality import WEAK_DEVICE_SIGNAL_DBM
from trellis.gateway.network import read_network_state
from trellis.gateway.radios import Radio
from trellis.gateway.state import Host
from trellis.gateway.steering import SignalReport, read_signal_reports, steer_host
from trellis.tuning.context import ReviewContext, store_outcome
from trellis.tuning.models import TuningChange, TuningKind, TuningOutcome
from trellis.tuning.outcomes import is_check_due
from trellis.tuning.steering_policy import (
    choose_steering_target,
    evaluate_steering,
    list_weak_hosts,
)

# The next review, which checks these, continues with the rest.
MAX_STEERED_HOSTS_PER_REVIEW = 3


async def check_steering_changes(context: ReviewContext) -> None:
    now = context.runtime.clock.now()
    changes = [
        change
        for change in context.history
        if change.kind is TuningKind.STEERING and is_check_due(change, now)
    ]
    if not changes:
        return
    state = await read_network_state(context.create_client(), context.capabilities)
    device_ids = await _load_device_ids(context)
    hosts = {device_ids[host.mac]: host for host in state.hosts if host.mac in device_ids}
    for change in changes:
        host = hosts.get(change.device_id) if change.device_id else None
        is_on_target = host and context.node_ids.get(host.extender_mac) == change.node_id
        result = evaluate_steering(change, host, is_on_target=bool(is_on_target))
        await store_outcome(context.runtime, change, *result)


async def steer_weak_hosts(context: ReviewContext, radios: Sequence[Radio]) -> None:
    device_ids = await _load_device_ids(context)
    if not device_ids:
        return
    client = context.create_client()
    reports = await read_signal_reports(client, list(radios))
    if not any(report.mac in device_ids for report in reports):
        return
    state = await read_network_state(client, context.capabilities)
    now = context.runtime.clock.now()
    targets = []
    for host in list_weak_hosts(state):
        if device_id := device_ids.get(host.mac):
            changes = [change for change in context.history if change.device_id == device_id]
            if report := choose_steering_target(host, reports, state, changes, now):
                targets.append((device_id, host, report))
    for target in targets[:MAX_STEERED_HOSTS_PER_REVIEW]:
        await _steer_device(context, *target)


async def _steer_device(
    context: ReviewContext, device_id: UUID, host: Host, report: SignalReport
) -> None:
    change = TuningChange(
        kind=TuningKind.STEERING,
        outcome=TuningOutcome.CHECKING,
        radio_id=report.radio.id,
        band=report.radio.band,
        node_id=context.node_ids.get(report.radio.extender_mac),
        value_before=host.signal_dbm,
        device_id=device_id,
        previous_node_id=context.node_ids.get(host.extender_mac),
    )
    send_request = partial(
        steer_host,
        capabilities=context.capabilities,
        mac=host.mac,
        radio=report.radio,
        confirmation_seconds=0,
    )
    await context.apply_change(change, send_request)


async def _load_device_ids(context: ReviewContext) -> dict[str, UUID]:
    """Return, by MAC, the devices that were weak at the last poll or were steered recently."""
    steered_ids = {change.device_id for change in context.history if change.device_id}
    is_weak = Device.online & (Device.signal_dbm < WEAK_DEVICE_SIGNAL_DBM)
    query = select(Device.mac, Device.id).where(
        Device.location_id == context.location_id, or_(is_weak, Device.id.in_(steered_ids))
    )
    async with context.runtime.database.read() as session:
        return {device.mac: device.id for device in await session.execute(query)}
