from datetime import time
from uuid import UUID, uuid4

from trellis.activity.models import ActivityAction
from trellis.core.errors import ApiError, ErrorCode
from trellis.locations.access import Access
from trellis.pauses.enforcement import change_access
from trellis.profiles.models import PauseSchedule, Profile
from trellis.profiles.responses import build_changed_profile_response
from trellis.profiles.schemas import ProfileResponse, ScheduleCreate, ScheduleUpdate
from trellis.profiles.service import require_unused_id
from trellis.runtime import Runtime

MAX_SCHEDULES_PER_PROFILE = 10


async def create_schedule(
    runtime: Runtime, access: Access, profile_id: UUID, request: ScheduleCreate
) -> ProfileResponse:
    schedule_id = request.id or uuid4()
    async with change_access(runtime, access.location.id) as state:
        profile = state.get_profile(profile_id)
        if all(schedule.id != schedule_id for schedule in profile.schedules):
            if len(profile.schedules) >= MAX_SCHEDULES_PER_PROFILE:
                raise ApiError(
                    ErrorCode.SCHEDULE_LIMIT_REACHED,
                    f"A profile can have at most {MAX_SCHEDULES_PER_PROFILE} schedules",
                )
            await require_unused_id(runtime, PauseSchedule, request.id)
            profile.schedules.append(PauseSchedule(id=schedule_id, created_at=state.now))
            access.activity.record(
                state, ActivityAction.SCHEDULE_CREATED, profile.name, request.name
            )
        _copy_fields(request, _get_schedule(profile, schedule_id))
    return build_changed_profile_response(state, profile_id)


async def update_schedule(
    runtime: Runtime, access: Access, profile_id: UUID, schedule_id: UUID, request: ScheduleUpdate
) -> ProfileResponse:
    async with change_access(runtime, access.location.id) as state:
        profile = state.get_profile(profile_id)
        schedule = _get_schedule(profile, schedule_id)
        access.activity.record(
            state, _classify_update(schedule, request), profile.name, request.name
        )
        _copy_fields(request, schedule)
    return build_changed_profile_response(state, profile_id)


async def delete_schedule(
    runtime: Runtime, access: Access, profile_id: UUID, schedule_id: UUID
) -> ProfileResponse:
    async with change_access(runtime, access.location.id) as state:
        profile = state.get_profile(profile_id)
        schedule = _get_schedule(profile, schedule_id)
        profile.schedules.remove(schedule)
        access.activity.record(state, ActivityAction.SCHEDULE_DELETED, profile.name, schedule.name)
    return build_changed_profile_response(state, profile_id)


def _get_schedule(profile: Profile, schedule_id: UUID) -> PauseSchedule:
    for schedule in profile.schedules:
        if schedule.id == schedule_id:
            return schedule
    raise ApiError(ErrorCode.SCHEDULE_NOT_FOUND, f"The profile has no schedule {schedule_id}")


def _classify_update(schedule: PauseSchedule, request: ScheduleUpdate) -> ActivityAction:
    if request.enabled == schedule.enabled:
        return ActivityAction.SCHEDULE_CHANGED
    return ActivityAction.SCHEDULE_ENABLED if request.enabled else ActivityAction.SCHEDULE_DISABLED


def _copy_fields(request: ScheduleUpdate, schedule: PauseSchedule) -> None:
    schedule.name = request.name
    schedule.days = request.days
    schedule.start = time.fromisoformat(request.start)
    schedule.end = time.fromisoformat(request.end)
    schedule.enabled = request.enabled
