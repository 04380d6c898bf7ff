"""A user's changes to a device's name and type, and its removal."""

from uuid import UUID

from trellis.activity.models import ActivityAction
from trellis.alerts.checks import request_check
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.devices.errors import DeviceNotFoundError
from trellis.devices.models import Device
from trellis.devices.schemas import DeviceResponse, DeviceUpdate
from trellis.devices.service import REMOVAL_PERIOD, get_device, is_removable
from trellis.locations.access import Access
from trellis.locations.service import require_not_offline
from trellis.pauses.enforcement import change_access
from trellis.runtime import Runtime


async def update_device(
    runtime: Runtime, access: Access, device_id: UUID, changes: DeviceUpdate
) -> DeviceResponse:
    location = access.location
    require_not_offline(location)
    async with runtime.database.transaction() as session:
        await request_check(session, location.id, runtime.clock.now())
        stored = await session.get(Device, device_id)
        if stored is None or stored.location_id != location.id:
            raise DeviceNotFoundError(device_id)
        activity = access.activity
        if changes.name is not None:
            activity.record_rename(
                session, ActivityAction.DEVICE_RENAMED, stored.name, changes.name
            )
            stored.name, stored.is_name_edited = changes.name, True
        if changes.type is not None:
            activity.record(session, ActivityAction.DEVICE_TYPE_CHANGED, stored.name, changes.type)
            stored.type, stored.is_type_edited = changes.type, True
    device = await get_device(runtime, location, device_id)
    await runtime.events.publish(location.id, Topic.DEVICES, Topic.PROFILES)
    return device


async def remove_device(runtime: Runtime, access: Access, device_id: UUID) -> None:
    """Delete the device, its history and its access rule on the gateway."""
    async with change_access(runtime, access.location.id, [device_id]) as state:
        device = state.get_device(device_id)
        if not is_removable(device, state.now):
            raise ApiError(
                ErrorCode.DEVICE_RECENTLY_ONLINE,
                f"Device {device_id} was online within the last {REMOVAL_PERIOD.days} days",
            )
        state.delete_device(device_id)
        access.activity.record(state, ActivityAction.DEVICE_REMOVED, device.name)
    await runtime.events.publish(access.location.id, Topic.LOCATION)
