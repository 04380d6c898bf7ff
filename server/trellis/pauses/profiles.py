"""The operations on the internet access of a profile's devices."""

from uuid import UUID

from trellis.activity.models import ActivityAction
from trellis.locations.access import Access
from trellis.pauses import changes
from trellis.pauses.enforcement import change_access
from trellis.pauses.schemas import PauseDuration
from trellis.profiles.responses import build_changed_profile_response
from trellis.profiles.schemas import ProfileResponse
from trellis.runtime import Runtime


async def pause_profile(
    runtime: Runtime, access: Access, profile_id: UUID, duration: PauseDuration
) -> ProfileResponse:
    async with change_access(runtime, access.location.id) as state:
        profile = state.get_profile(profile_id)
        changes.start_pause(state, profile, duration)
        access.activity.record(state, ActivityAction.PAUSED, profile.name, duration)
    return build_changed_profile_response(state, profile_id)


async def resume_profile(runtime: Runtime, access: Access, profile_id: UUID) -> ProfileResponse:
    async with change_access(runtime, access.location.id) as state:
        profile = state.get_profile(profile_id)
        changes.end_pause(profile)
        access.activity.record(state, ActivityAction.RESUMED, profile.name)
    return build_changed_profile_response(state, profile_id)


async def start_profile_allowance(
    runtime: Runtime, access: Access, profile_id: UUID, minutes: int
) -> ProfileResponse:
    async with change_access(runtime, access.location.id) as state:
        profile = state.get_profile(profile_id)
        changes.start_allowance(state, profile, minutes)
        access.activity.record(state, ActivityAction.ALLOWANCE_STARTED, profile.name, minutes)
    return build_changed_profile_response(state, profile_id)


async def end_profile_allowance(
    runtime: Runtime, access: Access, profile_id: UUID
) -> ProfileResponse:
    async with change_access(runtime, access.location.id) as state:
        profile = state.get_profile(profile_id)
        changes.end_allowance(state, profile)
        access.activity.record(state, ActivityAction.ALLOWANCE_ENDED, profile.name)
    return build_changed_profile_response(state, profile_id)
