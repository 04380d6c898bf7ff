"""Profiles. Every change holds the location's lease, which also keeps the limits exact."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, func, select

from trellis.activity.models import ActivityAction
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.devices.models import Device
from trellis.locations.access import Access
from trellis.locations.models import Location, NewDevicePolicy
from trellis.pauses import changes
from trellis.pauses.enforcement import change_access
from trellis.pauses.state import PROFILES_QUERY, AccessState
from trellis.profiles.errors import ProfileNotFoundError
from trellis.profiles.models import PauseSchedule, Profile
from trellis.profiles.responses import build_changed_profile_response, build_profile_response
from trellis.profiles.schemas import (
    ProfileCreate,
    ProfileResponse,
    ProfileUpdate,
)
from trellis.runtime import Runtime

MAX_PROFILES_PER_LOCATION = 20

MEMBER_IDS_QUERY = (
    select(Device.profile_id, func.array_agg(Device.id))
    .where(Device.location_id == bindparam("location_id"), Device.profile_id.is_not(None))
    .group_by(Device.profile_id)
)


async def list_profiles(
    runtime: Runtime, location: Location, *conditions: ColumnElement[bool]
) -> list[ProfileResponse]:
    async with runtime.database.read() as session:
        parameters = {"location_id": location.id}
        profiles = (await session.scalars(PROFILES_QUERY.where(*conditions), parameters)).unique()
        rows = await session.execute(MEMBER_IDS_QUERY, parameters)
    device_ids = dict(rows.all())
    now = runtime.clock.now()
    return [
        build_profile_response(profile, device_ids.get(profile.id, ()), location, now)
        for profile in profiles
    ]


async def get_profile(runtime: Runtime, location: Location, profile_id: UUID) -> ProfileResponse:
    profiles = await list_profiles(runtime, location, Profile.id == profile_id)
    if not profiles:
        raise ProfileNotFoundError(profile_id)
    return profiles[0]


async def create_profile(
    runtime: Runtime, access: Access, request: ProfileCreate
) -> ProfileResponse:
    profile_id = request.id or uuid4()
    async with change_access(runtime, access.location.id, request.device_ids) as state:
        if profile_id not in state.profiles:
            if len(state.profiles) >= MAX_PROFILES_PER_LOCATION:
                raise ApiError(
                    ErrorCode.PROFILE_LIMIT_REACHED,
                    f"A location can have at most {MAX_PROFILES_PER_LOCATION} profiles",
                )
            await require_unused_id(runtime, Profile, request.id)
            state.profiles[profile_id] = Profile(
                id=profile_id, location_id=state.location.id, created_at=state.now, schedules=[]
            )
            access.activity.record(state, ActivityAction.PROFILE_CREATED, request.name)
        state.get_profile(profile_id).name = request.name
        _replace_devices(state, profile_id, request.device_ids)
    return build_changed_profile_response(state, profile_id)


async def update_profile(
    runtime: Runtime, access: Access, profile_id: UUID, request: ProfileUpdate
) -> ProfileResponse:
    async with change_access(runtime, access.location.id, request.device_ids or ()) as state:
        profile = state.get_profile(profile_id)
        if request.name is not None:
            access.activity.record_rename(
                state, ActivityAction.PROFILE_RENAMED, profile.name, request.name
            )
            profile.name = request.name
        device_ids = {device.id for device in state.get_profile_devices(profile_id)}
        if request.device_ids is not None and request.device_ids != device_ids:
            access.activity.record(state, ActivityAction.PROFILE_DEVICES_CHANGED, profile.name)
            _replace_devices(state, profile_id, request.device_ids)
    return build_changed_profile_response(state, profile_id)


async def delete_profile(runtime: Runtime, access: Access, profile_id: UUID) -> None:
    async with change_access(runtime, access.location.id) as state:
        access.activity.record(
            state, ActivityAction.PROFILE_DELETED, state.get_profile(profile_id).name
        )
        _replace_devices(state, profile_id, set())
        state.delete_profile(profile_id)
        if state.location.new_device_profile_id == profile_id:
            state.location.new_device_policy = NewDevicePolicy.ALLOW
            state.location.new_device_profile_id = None
    await runtime.events.publish(access.location.id, Topic.NEW_DEVICE_POLICY)


async def require_unused_id(
    runtime: Runtime, model: type[Profile | PauseSchedule], client_id: UUID | None
) -> None:
    if client_id is None:
        return
    async with runtime.database.read() as session:
        if await session.get(model, client_id):
            raise ApiError(ErrorCode.ID_CONFLICT, f"id {client_id} is already in use")


def _replace_devices(state: AccessState, profile_id: UUID, device_ids: set[UUID]) -> None:
    for device in state.get_profile_devices(profile_id):
        if device.id not in device_ids:
            changes.assign_profile(state, device, None)
    for device_id in device_ids:
        changes.assign_profile(state, state.get_device(device_id), profile_id)
