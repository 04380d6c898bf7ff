"""Builds the pause rules of devices and profiles, from entities or from selected columns."""

from collections.abc import Iterable, Mapping
from datetime import datetime, time
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, bindparam, or_, select

from trellis.core.database import Executor
from trellis.devices.models import Device
from trellis.devices.rows import DeviceRow
from trellis.pauses.rules import FOREVER, NEVER, NamedWindow, PauseRules, compute_pause_state
from trellis.pauses.schemas import PauseState
from trellis.profiles.models import PauseSchedule, Profile
from trellis.profiles.schedule import PauseWindow

DEVICE_PAUSE_COLUMNS = (
    Device.profile_id,
    Device.paused,
    Device.paused_until,
    Device.allowed_until,
    Device.is_awaiting_approval,
)

HAS_PAUSE_RULES = or_(
    Device.profile_id.is_not(None),
    Device.paused,
    Device.allowed_until.is_not(None),
    Device.is_awaiting_approval,
)

# Table columns skip the ORM's result processing, which every device list would pay for.
_profiles, _schedules = Profile.__table__, PauseSchedule.__table__
PROFILE_SUMMARY_QUERY = (
    select(
        *_profiles.c["id", "name", "paused", "paused_until", "allowed_until"],
        *_schedules.c["name", "days", "start", "end", "enabled"],
    )
    .outerjoin_from(_profiles, _schedules)
    .where(_profiles.c.location_id == bindparam("location_id"))
    .order_by(_schedules.c.created_at, _schedules.c.id)
)

AnyRow = Row[*tuple[Any, ...]]


class ScheduleRow(NamedTuple):
    """A row of PROFILE_SUMMARY_QUERY, which is read faster than a `Row`, as `DeviceRow` is.

    A profile without schedules has one row, with None from `name` on.
    """

    profile_id: UUID
    profile_name: str
    paused: bool
    paused_until: datetime | None
    allowed_until: datetime | None
    name: str | None
    days: list[int]
    start: time
    end: time
    enabled: bool | None


class ProfileSummary(NamedTuple):
    name: str
    rules: PauseRules


class PauseEvaluator:
    """Computes pause states at one instant, once for all devices that share their rules."""

    def __init__(
        self, profiles: Mapping[UUID, ProfileSummary], time_zone: str, now: datetime
    ) -> None:
        self.profiles = profiles
        self.time_zone = ZoneInfo(time_zone)
        self.now = now
        self._states: dict[PauseRules, PauseState] = {}

    def get_rules(self, device: Device | DeviceRow | AnyRow) -> PauseRules:
        profile = self.profiles.get(device.profile_id) if device.profile_id else None
        # A profile's allowance is copied to its devices, where a device's pause can cancel it.
        return PauseRules(
            approval_until=FOREVER if device.is_awaiting_approval else NEVER,
            device_until=_get_pause_end(device),
            profile_until=profile.rules.profile_until if profile else NEVER,
            schedules=profile.rules.schedules if profile else (),
            allowed_until=device.allowed_until or NEVER,
        )

    def get_state(self, rules: PauseRules) -> PauseState:
        state = self._states.get(rules)
        if state is None:
            state = self._states[rules] = compute_pause_state(rules, self.time_zone, self.now)
        return state


def build_profile_rules(
    profile: Profile | ScheduleRow, schedules: Iterable[PauseSchedule | ScheduleRow]
) -> PauseRules:
    return PauseRules(
        profile_until=_get_pause_end(profile),
        allowed_until=profile.allowed_until or NEVER,
        schedules=tuple(
            NamedWindow(item.name, PauseWindow(frozenset(item.days), item.start, item.end))
            for item in schedules
            if item.enabled
        ),
    )


async def load_profile_summaries(
    executor: Executor, location_id: UUID
) -> dict[UUID, ProfileSummary]:
    result = await executor.execute(PROFILE_SUMMARY_QUERY, {"location_id": location_id})
    rows_by_profile: dict[UUID, list[ScheduleRow]] = {}
    for row in map(ScheduleRow._make, result.all()):
        rows_by_profile.setdefault(row.profile_id, []).append(row)
    return {
        profile_id: ProfileSummary(rows[0].profile_name, build_profile_rules(rows[0], rows))
        for profile_id, rows in rows_by_profile.items()
    }


def _get_pause_end(subject: Device | DeviceRow | Profile | ScheduleRow | AnyRow) -> datetime:
    return (subject.paused_until or FOREVER) if subject.paused else NEVER
