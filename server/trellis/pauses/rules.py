"""Whether something is paused, why, and until when. Everything here is pure."""

from datetime import UTC, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from trellis.pauses.schemas import PauseDuration, PauseReason, PauseState
from trellis.profiles.schedule import PauseWindow, find_next_schedule_change, is_schedule_active

# These two stand for "no pause" and "no end", so that every cause is one comparable instant.
NEVER = datetime.min.replace(tzinfo=UTC)
FOREVER = datetime.max.replace(tzinfo=UTC)

MORNING = time(6)


class NamedWindow(NamedTuple):
    name: str | None
    window: PauseWindow


class PauseRules(NamedTuple):
    """Everything that decides the internet access of one device or profile."""

    approval_until: datetime = NEVER
    device_until: datetime = NEVER
    profile_until: datetime = NEVER
    schedules: tuple[NamedWindow, ...] = ()
    allowed_until: datetime = NEVER

    @property
    def windows(self) -> tuple[PauseWindow, ...]:
        return tuple(schedule.window for schedule in self.schedules)

    @property
    def manual_until(self) -> datetime:
        return max(self.approval_until, self.device_until, self.profile_until)


def compute_pause_state(rules: PauseRules, time_zone: ZoneInfo, now: datetime) -> PauseState:
    is_allowed = rules.allowed_until > now
    reason = None if is_allowed else _find_reason(rules, time_zone, now)
    allowed_until = rules.allowed_until if is_allowed else None
    resumes_at = _find_resume_time(rules, time_zone, now) if reason else None
    next_pause_at = None if reason else _find_next_pause(rules, time_zone, now)
    return PauseState(
        is_paused=reason is not None,
        reason=reason,
        schedule_name=(
            _find_schedule_name(rules, time_zone, now) if reason is PauseReason.SCHEDULE else None
        ),
        resumes_at=resumes_at,
        allowed_until=allowed_until,
        next_pause_at=next_pause_at,
    )


def compute_pause_end(
    duration: PauseDuration, time_zone: ZoneInfo, now: datetime
) -> datetime | None:
    match duration:
        case PauseDuration.UNTIL_RESUMED:
            return None
        case PauseDuration.THIRTY_MINUTES:
            return add_whole_minutes(now, 30)
        case PauseDuration.ONE_HOUR:
            return add_whole_minutes(now, 60)
        case PauseDuration.UNTIL_MORNING:
            local = now.astimezone(time_zone)
            day = local.date() + timedelta(days=0 if local.time() < MORNING else 1)
            return datetime.combine(day, MORNING, time_zone).astimezone(UTC)


def add_whole_minutes(now: datetime, minutes: int) -> datetime:
    """Round to the nearest minute, which is the resolution of a gateway's schedules."""
    return (now + timedelta(minutes=minutes, seconds=30)).replace(second=0, microsecond=0)


def _find_reason(rules: PauseRules, time_zone: ZoneInfo, instant: datetime) -> PauseReason | None:
    if rules.approval_until > instant:
        return PauseReason.APPROVAL
    if rules.device_until > instant:
        return PauseReason.DEVICE
    if rules.profile_until > instant:
        return PauseReason.PROFILE
    if is_schedule_active(rules.windows, time_zone, instant):
        return PauseReason.SCHEDULE
    return None


def _find_schedule_name(rules: PauseRules, time_zone: ZoneInfo, now: datetime) -> str | None:
    names = (
        schedule.name
        for schedule in rules.schedules
        if schedule.name and is_schedule_active([schedule.window], time_zone, now)
    )
    return next(names, None)


def _find_resume_time(rules: PauseRules, time_zone: ZoneInfo, now: datetime) -> datetime | None:
    if rules.manual_until == FOREVER:
        return None
    instant = max(now, rules.manual_until)
    if is_schedule_active(rules.windows, time_zone, instant):
        return find_next_schedule_change(rules.windows, time_zone, instant)
    return instant


def _find_next_pause(rules: PauseRules, time_zone: ZoneInfo, now: datetime) -> datetime | None:
    instant = max(now, rules.allowed_until)
    if _find_reason(rules, time_zone, instant):
        return instant
    return find_next_schedule_change(rules.windows, time_zone, instant)
