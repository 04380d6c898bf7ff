"""Translates pause rules into what a gateway enforces. Everything here is pure."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from trellis.gateway.access_policy import DENIED, AccessRule, AllowedWindow
from trellis.pauses.rules import FOREVER, PauseRules, compute_pause_state
from trellis.profiles.schedule import (
    MINUTES_PER_WEEK,
    WeekInterval,
    find_next_schedule_change,
    get_minute_of_week,
    invert_intervals,
    merge_intervals,
    merge_windows,
    split_at_midnight,
    wrap_interval,
)

WHOLE_WEEK = ((0, MINUTES_PER_WEEK),)
# A timed pause or an allowance is backdated, so that it starts at once on a slow gateway clock.
CLOCK_SKEW_MARGIN = timedelta(minutes=5)


def build_scheduled_rule(
    rules: PauseRules, time_zone: ZoneInfo, now: datetime
) -> AccessRule | None:
    """Return the week's allowed time, which holds without the server. None is unrestricted."""
    if rules.manual_until == FOREVER:
        paused: Iterable[WeekInterval] = WHOLE_WEEK
    else:
        timed_pause = _get_intervals_until(rules.manual_until, time_zone, now)
        paused = [*merge_windows(rules.windows), *timed_pause]

    allowance = _get_intervals_until(rules.allowed_until, time_zone, now)
    allowed = merge_intervals([*invert_intervals(paused), *allowance])
    if allowed == WHOLE_WEEK:
        return None
    return AccessRule(frozenset(AllowedWindow(*window) for window in split_at_midnight(allowed)))


def build_switched_rule(rules: PauseRules, time_zone: ZoneInfo, now: datetime) -> AccessRule | None:
    """Return the access at `now`, which the server has to replace at the next boundary."""
    return DENIED if compute_pause_state(rules, time_zone, now).is_paused else None


def is_daylight_saving_day(time_zone: ZoneInfo, now: datetime) -> bool:
    return _has_offset_change(time_zone, now.astimezone(time_zone).date())


def find_next_boundary(
    all_rules: Iterable[PauseRules], time_zone: ZoneInfo, now: datetime
) -> datetime | None:
    """Return when a pause state or the access policy next changes without a request."""
    instants: list[datetime | None] = []
    for rules in all_rules:
        instants += [rules.device_until, rules.profile_until, rules.allowed_until]
        instants.append(find_next_schedule_change(rules.windows, time_zone, now))

    boundary = min((item for item in instants if item and now < item < FOREVER), default=None)
    if boundary is None:
        return None

    # Enforcement moves between the gateway and the server at both ends of a daylight-saving day.
    day = now.astimezone(time_zone).date()
    while (midnight := _get_midnight(time_zone, day + timedelta(days=1))) < boundary:
        next_day = day + timedelta(days=1)
        is_handover = _has_offset_change(time_zone, day) or _has_offset_change(time_zone, next_day)
        if is_handover and midnight > now:
            return midnight
        day = next_day
    return boundary


def _get_intervals_until(end: datetime, time_zone: ZoneInfo, now: datetime) -> list[WeekInterval]:
    if end <= now:
        return []
    start_minute = get_minute_of_week(now - CLOCK_SKEW_MARGIN, time_zone)
    duration_minutes = (get_minute_of_week(end, time_zone) - start_minute) % MINUTES_PER_WEEK
    return wrap_interval(start_minute, duration_minutes)


def _has_offset_change(time_zone: ZoneInfo, day: date) -> bool:
    day_length = _get_midnight(time_zone, day + timedelta(days=1)) - _get_midnight(time_zone, day)
    return day_length != timedelta(days=1)


def _get_midnight(time_zone: ZoneInfo, day: date) -> datetime:
    return datetime.combine(day, time(), time_zone).astimezone(UTC)
