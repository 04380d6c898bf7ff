"""Which weak clients are moved to another node, as pure functions."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from trellis.equipment.signal_quality import WEAK_DEVICE_SIGNAL_DBM, WEAK_LINK_SIGNAL_DBM
from trellis.gateway.state import Host, NetworkState
from trellis.gateway.steering import SignalReport
from trellis.tuning.models import TuningChange, TuningOutcome
from trellis.tuning.outcomes import classify_gain, get_hold_end

# The hysteresis. A steered client is well above the weak threshold, so it is not steered back.
MIN_SIGNAL_GAIN_DB = 10
MIN_TARGET_SIGNAL_DBM = -70
MAX_TARGET_FOREIGN_AIRTIME = 0.6
MIN_STEERING_INTERVAL = timedelta(minutes=30)


def list_weak_hosts(state: NetworkState) -> list[Host]:
    """Return the wireless hosts with a weak signal, weakest first."""
    hosts = [host for host in state.hosts if (host.signal_dbm or 0) < WEAK_DEVICE_SIGNAL_DBM]
    return sorted(hosts, key=lambda host: host.signal_dbm or 0)


def choose_steering_target(
    host: Host,
    reports: Sequence[SignalReport],
    state: NetworkState,
    device_changes: Sequence[TuningChange],
    now: datetime,
) -> SignalReport | None:
    """Return the report of the best radio that can take `host`, if it may be moved now."""
    hold_end = get_hold_end(device_changes, MIN_STEERING_INTERVAL)
    if host.signal_dbm is None or (hold_end and now < hold_end):
        return None
    min_signal_dbm = max(MIN_TARGET_SIGNAL_DBM, host.signal_dbm + MIN_SIGNAL_GAIN_DB)
    weak_extender_macs = {
        extender.mac
        for extender in state.extenders
        if (extender.signal_dbm or 0) < WEAK_LINK_SIGNAL_DBM
    }
    candidates = [
        report
        for report in reports
        if report.mac == host.mac
        and report.signal_dbm >= min_signal_dbm
        and report.radio.extender_mac not in {host.extender_mac, *weak_extender_macs}
        and (report.radio.foreign_airtime or 0) < MAX_TARGET_FOREIGN_AIRTIME
    ]
    return max(candidates, key=lambda report: report.signal_dbm, default=None)


def evaluate_steering(
    change: TuningChange, host: Host | None, *, is_on_target: bool
) -> tuple[TuningOutcome, int | None]:
    """Return the outcome and the value after the change. `host` is None once it has left."""
    if host is None or host.signal_dbm is None:
        return TuningOutcome.UNKNOWN, None
    if not is_on_target:
        return TuningOutcome.NOT_APPLIED, None
    return classify_gain(host.signal_dbm - change.value_before), host.signal_dbm
