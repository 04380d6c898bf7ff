"""A user's changes to a device's name and type, and its removal."""

from uuid import UUID

from sqlalchemy import update

from trellis.alerts.checks import request_check
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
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
    values: dict[str, object] = {}
    if changes.name is not None:
        values |= {"name": changes.name, "is_name_edited": True}
    if changes.type is not None:
        values |= {"type": changes.type, "is_type_edited": True}

    if values:
        async with runtime.database.transaction() as session:
            await request_check(session, location.id, runtime.clock.now())
            await session.execute(
                update(Device).filter_by(id=device_id, location_id=location.id).values(values)
            )
    device = await get_device(runtime, location, device_id)
    await runtime.events.publish(location.id, Topic.DEVICES, Topic.PROFILES)
    return device


async def remove_device(runtime: Runtime, access: Access, device_id: UUID) -> None:
    """Delete the device, its history and its access rule on the gateway."""
    async with change_access(runtime, access.location.id, [device_id]) as state:
        if not is_removable(state.get_device(device_id), state.now):
            raise ApiError(
                ErrorCode.DEVICE_RECENTLY_ONLINE,
                f"Device {device_id} was online within the last {REMOVAL_PERIOD.days} days",
            )
        state.delete_device(device_id)
    await runtime.events.publish(access.location.id, Topic.LOCATION)
