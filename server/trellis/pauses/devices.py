"""The operations on one device's internet access."""

from uuid import UUID

from trellis.activity.models import ActivityAction
from trellis.devices.schemas import DeviceResponse
from trellis.devices.service import build_device_response
from trellis.locations.access import Access
from trellis.pauses import changes
from trellis.pauses.enforcement import change_access
from trellis.pauses.schemas import PauseDuration
from trellis.pauses.state import AccessState
from trellis.runtime import Runtime


async def pause_device(
    runtime: Runtime, access: Access, device_id: UUID, duration: PauseDuration
) -> DeviceResponse:
    async with change_access(runtime, access.location.id, [device_id]) as state:
        device = state.get_device(device_id)
        changes.start_pause(state, device, duration)
        access.activity.record(state, ActivityAction.PAUSED, device.name, duration)
    return _build_response(state, device_id)


async def resume_device(runtime: Runtime, access: Access, device_id: UUID) -> DeviceResponse:
    async with change_access(runtime, access.location.id, [device_id]) as state:
        device = state.get_device(device_id)
        changes.end_pause(device)
        access.activity.record(state, ActivityAction.RESUMED, device.name)
    return _build_response(state, device_id)


async def start_device_allowance(
    runtime: Runtime, access: Access, device_id: UUID, minutes: int
) -> DeviceResponse:
    async with change_access(runtime, access.location.id, [device_id]) as state:
        device = state.get_device(device_id)
        changes.start_allowance(state, device, minutes)
        access.activity.record(state, ActivityAction.ALLOWANCE_STARTED, device.name, minutes)
    return _build_response(state, device_id)


async def end_device_allowance(runtime: Runtime, access: Access, device_id: UUID) -> DeviceResponse:
    async with change_access(runtime, access.location.id, [device_id]) as state:
        device = state.get_device(device_id)
        changes.end_allowance(state, device)
        access.activity.record(state, ActivityAction.ALLOWANCE_ENDED, device.name)
    return _build_response(state, device_id)


async def approve_device(runtime: Runtime, access: Access, device_id: UUID) -> DeviceResponse:
    async with change_access(runtime, access.location.id, [device_id]) as state:
        device = state.get_device(device_id)
        device.is_awaiting_approval = False
        access.activity.record(state, ActivityAction.DEVICE_APPROVED, device.name)
    return _build_response(state, device_id)


async def set_device_profile(
    runtime: Runtime, access: Access, device_id: UUID, profile_id: UUID | None
) -> DeviceResponse:
    async with change_access(runtime, access.location.id, [device_id]) as state:
        device = state.get_device(device_id)
        changes.assign_profile(state, device, profile_id)
        profile_name = state.get_profile(profile_id).name if profile_id else None
        access.activity.record(state, ActivityAction.DEVICE_ASSIGNED, device.name, profile_name)
    return _build_response(state, device_id)


def _build_response(state: AccessState, device_id: UUID) -> DeviceResponse:
    device = state.get_device(device_id)
    return build_device_response(device, state.location, state.create_evaluator())
