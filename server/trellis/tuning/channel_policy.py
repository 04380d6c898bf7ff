"""When radios are scanned and moved, as pure functions. A history is ordered oldest first."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from trellis.gateway.channel_scan import ChannelScan
from trellis.gateway.radios import Radio
from trellis.gateway.state import Band
from trellis.tuning.channel_choice import choose_channels
from trellis.tuning.models import TuningChange, TuningKind, TuningOutcome
from trellis.tuning.monitor import CONGESTED_AIRTIME, RECOVERED_AIRTIME, SEVERE_AIRTIME
from trellis.tuning.outcomes import (
    MIN_CHANGE_INTERVAL,
    SETTLING_TIME,
    classify_gain,
    get_hold_end,
)

# While a radio stays congested, another channel may become free.
RESCAN_INTERVAL = timedelta(minutes=15)
# A channel whose scan proved misleading is not chosen again for this long.
CHANNEL_EXCLUSION = timedelta(hours=6)

History = Sequence[TuningChange]


@dataclass(frozen=True)
class ChannelMove:
    radio: Radio
    channel: int
    kind: TuningKind


def select_radios_to_scan(radios: Sequence[Radio], history: History, now: datetime) -> list[Radio]:
    """Return the radios that may move, in each band where one of them is congested."""
    movable_radios = [radio for radio in radios if _is_movable(radio, history, now)]
    bands = {radio.band for radio in movable_radios if is_congested(radio)}
    return [radio for radio in movable_radios if radio.band in bands]


def plan_moves(
    radios: Sequence[Radio],
    scans: Mapping[str, Sequence[ChannelScan]],
    history: History,
    now: datetime,
) -> list[ChannelMove]:
    """`scans` holds the results for the radios of `select_radios_to_scan`, by radio ID."""
    moves = [
        ChannelMove(radio, change.previous_channel, TuningKind.UNDO)
        for radio in radios
        if (change := _find_change_to_undo(radio, history))
        and change.previous_channel
        and change.created_at + MIN_CHANGE_INTERVAL <= now
    ]
    allowed_scans = {
        radio_id: [scan for scan in results if not _is_excluded(radio_id, scan, history, now)]
        for radio_id, results in scans.items()
    }
    for band in sorted({radio.band for radio in radios}):
        band_radios = {radio.id: radio for radio in radios if radio.band is band}
        channels = choose_channels(list(band_radios.values()), allowed_scans)
        moves += [
            ChannelMove(band_radios[radio_id], channel, TuningKind.CHANNEL)
            for radio_id, channel in channels.items()
        ]
    return moves


def build_channel_change(move: ChannelMove, now: datetime) -> TuningChange:
    return TuningChange(
        created_at=now,
        kind=move.kind,
        outcome=TuningOutcome.CHECKING,
        radio_id=move.radio.id,
        band=move.radio.band,
        value_before=get_interference_percent(move.radio),
        previous_channel=move.radio.channel,
        channel=move.channel,
    )


def evaluate_channel_change(
    change: TuningChange, radios: Sequence[Radio]
) -> tuple[TuningOutcome, int | None]:
    """Return the outcome and the value after the change."""
    radio = next((radio for radio in radios if radio.id == change.radio_id), None)
    if radio is None or radio.foreign_airtime is None:
        return TuningOutcome.UNKNOWN, None
    if radio.channel != change.channel:
        return TuningOutcome.NOT_APPLIED, None
    value_after = get_interference_percent(radio)
    return classify_gain(change.value_before - value_after), value_after


def get_next_review_time(
    radios: Sequence[Radio], history: History, now: datetime
) -> datetime | None:
    """Return None if only a new rise in interference needs a review."""
    times = [
        change.created_at + SETTLING_TIME
        for change in history
        if change.outcome is TuningOutcome.CHECKING
    ]
    for radio in radios:
        if change := _find_change_to_undo(radio, history):
            times.append(change.created_at + MIN_CHANGE_INTERVAL)
        elif is_congested(radio):
            times.append(now + RESCAN_INTERVAL)
            hold_end = get_hold_end(list_radio_changes(radio, history), MIN_CHANGE_INTERVAL)
            if hold_end and hold_end > now:
                times.append(hold_end)
    return min(times, default=None)


def list_unfixed_radios(
    radios: Sequence[Radio], reported_bands: Collection[Band], history: History, now: datetime
) -> list[Radio]:
    """Return the severely congested radios, except those that only wait for their next move.

    A radio in `reported_bands` stays listed until it has recovered, so its alert does not flap.
    """

    def is_waiting(radio: Radio) -> bool:
        return any(
            change.kind is TuningKind.CHANNEL
            and change.outcome is TuningOutcome.IMPROVED
            and now < change.created_at + MIN_CHANGE_INTERVAL
            for change in list_radio_changes(radio, history)
        )

    def is_unfixed(radio: Radio) -> bool:
        airtime = radio.foreign_airtime or 0
        if radio.band in reported_bands:
            return airtime >= RECOVERED_AIRTIME
        return airtime >= SEVERE_AIRTIME and not is_waiting(radio)

    return [radio for radio in radios if is_unfixed(radio)]


def is_congested(radio: Radio) -> bool:
    return (radio.foreign_airtime or 0) >= CONGESTED_AIRTIME


def get_interference_percent(radio: Radio) -> int:
    return round((radio.foreign_airtime or 0) * 100)


def list_radio_changes(radio: Radio, history: History) -> list[TuningChange]:
    return [
        change
        for change in history
        if change.radio_id == radio.id and change.kind is not TuningKind.STEERING
    ]


def _is_movable(radio: Radio, history: History, now: datetime) -> bool:
    hold_end = get_hold_end(list_radio_changes(radio, history), MIN_CHANGE_INTERVAL)
    is_held = hold_end is not None and now < hold_end
    return radio.can_change_channel and not is_held and not _find_change_to_undo(radio, history)


def _find_change_to_undo(radio: Radio, history: History) -> TuningChange | None:
    """Return the radio's latest change if it made things worse and they still are."""
    changes = list_radio_changes(radio, history)
    if not changes:
        return None
    change = changes[-1]
    is_undoable = (
        change.kind is TuningKind.CHANNEL
        and change.outcome is TuningOutcome.WORSE
        and change.previous_channel in radio.usable_channels
    )
    outcome, _ = evaluate_channel_change(change, [radio])
    return change if is_undoable and outcome is TuningOutcome.WORSE else None


def _is_excluded(radio_id: str, scan: ChannelScan, history: History, now: datetime) -> bool:
    return any(
        (change.radio_id, change.channel) == (radio_id, scan.channel)
        and change.outcome in (TuningOutcome.UNCHANGED, TuningOutcome.WORSE)
        and now < change.created_at + CHANNEL_EXCLUSION
        for change in history
    )
