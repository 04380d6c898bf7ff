from collections.abc import Iterable
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from trellis.locations.models import Location
from trellis.pauses.rules import compute_pause_state
from trellis.pauses.state import AccessState
from trellis.pauses.subjects import build_profile_rules
from trellis.profiles.models import PauseSchedule, Profile
from trellis.profiles.schedule import merge_windows, split_at_midnight
from trellis.profiles.schemas import ProfileResponse, ScheduleResponse, WeekSegment


def build_profile_response(
    profile: Profile, device_ids: Iterable[UUID], location: Location, now: datetime
) -> ProfileResponse:
    rules = build_profile_rules(profile, profile.schedules)
    is_paused_now = rules.profile_until > now
    return ProfileResponse(
        id=profile.id,
        location_id=profile.location_id,
        name=profile.name,
        paused_now=is_paused_now,
        paused_until=profile.paused_until if is_paused_now else None,
        pause_state=compute_pause_state(rules, ZoneInfo(location.time_zone), now),
        device_ids=sorted(device_ids),
        schedules=[_build_schedule_response(schedule) for schedule in profile.schedules],
        week=[
            WeekSegment(day=day, start_minute=start, end_minute=end)
            for day, start, end in split_at_midnight(merge_windows(rules.windows))
        ],
    )


def build_changed_profile_response(state: AccessState, profile_id: UUID) -> ProfileResponse:
    device_ids = [device.id for device in state.get_profile_devices(profile_id)]
    profile = state.get_profile(profile_id)
    return build_profile_response(profile, device_ids, state.location, state.now)


def _build_schedule_response(schedule: PauseSchedule) -> ScheduleResponse:
    return ScheduleResponse(
        id=schedule.id,
        profile_id=schedule.profile_id,
        name=schedule.name,
        days=schedule.days,
        start=schedule.start.isoformat("minutes"),
        end=schedule.end.isoformat("minutes"),
        enabled=schedule.enabled,
    )
