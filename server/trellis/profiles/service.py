"""Profiles. Every change holds the location's lease, which also keeps the limits exact."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, func, select

from trellis.activity.models import ActivityAction
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.devices.models import Device
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.errors import UnsupportedOperationError
from trellis.locations.access import Access
from trellis.locations.gateway_writes import get_connected_gateway
from trellis.locations.models import Location, NewDevicePolicy
from trellis.pauses import changes
from trellis.pauses.enforcement import change_access
from trellis.pauses.schemas import PauseDuration
from trellis.pauses.state import PROFILES_QUERY, AccessState
from trellis.profiles.models import PauseSchedule, Profile
from trellis.profiles.responses import build_profile_response
from trellis.profiles.schemas import (
    NewDeviceSettings,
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
        raise ApiError(ErrorCode.PROFILE_NOT_FOUND, f"The location has no profile {profile_id}")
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
    return build_response(state, profile_id)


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
    return build_response(state, profile_id)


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


async def pause_profile(
    runtime: Runtime, access: Access, profile_id: UUID, duration: PauseDuration
) -> ProfileResponse:
    async with change_access(runtime, access.location.id) as state:
        profile = state.get_profile(profile_id)
        changes.start_pause(state, profile, duration)
        access.activity.record(state, ActivityAction.PAUSED, profile.name, duration)
    return build_response(state, profile_id)


async def resume_profile(runtime: Runtime, access: Access, profile_id: UUID) -> ProfileResponse:
    async with change_access(runtime, access.location.id) as state:
        profile = state.get_profile(profile_id)
        changes.end_pause(profile)
        access.activity.record(state, ActivityAction.RESUMED, profile.name)
    return build_response(state, profile_id)


async def start_profile_allowance(
    runtime: Runtime, access: Access, profile_id: UUID, minutes: int
) -> ProfileResponse:
    async with change_access(runtime, access.location.id) as state:
        profile = state.get_profile(profile_id)
        changes.start_allowance(state, profile, minutes)
        access.activity.record(state, ActivityAction.ALLOWANCE_STARTED, profile.name, minutes)
    return build_response(state, profile_id)


async def end_profile_allowance(
    runtime: Runtime, access: Access, profile_id: UUID
) -> ProfileResponse:
    async with change_access(runtime, access.location.id) as state:
        profile = state.get_profile(profile_id)
        changes.end_allowance(state, profile)
        access.activity.record(state, ActivityAction.ALLOWANCE_ENDED, profile.name)
    return build_response(state, profile_id)


async def set_new_device_policy(
    runtime: Runtime, access: Access, settings: NewDeviceSettings
) -> None:
    # No rule is written until a device joins, so the write below cannot reveal missing support.
    if settings.policy is not NewDevicePolicy.ALLOW:
        async with runtime.database.read() as session:
            gateway = await get_connected_gateway(session, access.location.id)
        if not Capabilities.model_validate(gateway.capabilities).has_access_control:
            raise UnsupportedOperationError(f"policy {settings.policy} needs access control")

    async with change_access(runtime, access.location.id) as state:
        profile = state.get_profile(settings.profile_id) if settings.profile_id else None
        state.location.new_device_policy = settings.policy
        state.location.new_device_profile_id = profile.id if profile else None
        profile_name = profile.name if profile else None
        access.activity.record(
            state, ActivityAction.NEW_DEVICE_POLICY_CHANGED, profile_name, settings.policy
        )
    await runtime.events.publish(access.location.id, Topic.NEW_DEVICE_POLICY)


async def require_unused_id(
    runtime: Runtime, model: type[Profile | PauseSchedule], client_id: UUID | None
) -> None:
    if client_id is None:
        return
    async with runtime.database.read() as session:
        if await session.get(model, client_id):
            raise ApiError(ErrorCode.ID_CONFLICT, f"id {client_id} is already in use")


def build_response(state: AccessState, profile_id: UUID) -> ProfileResponse:
    device_ids = [device.id for device in state.get_profile_devices(profile_id)]
    profile = state.get_profile(profile_id)
    return build_profile_response(profile, device_ids, state.location, state.now)


def _replace_devices(state: AccessState, profile_id: UUID, device_ids: set[UUID]) -> None:
    for device in state.get_profile_devices(profile_id):
        if device.id not in device_ids:
            changes.assign_profile(state, device, None)
    for device_id in device_ids:
        changes.assign_profile(state, state.get_device(device_id), profile_id)
