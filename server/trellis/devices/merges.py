"""A user's answer to a merge suggestion. Nothing is ever merged without one."""

from uuid import UUID

from sqlalchemy import Executable, Uuid, literal, select
from sqlalchemy.dialects.postgresql import insert

from trellis.activity.models import ActivityAction
from trellis.alerts.checks import request_check
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.devices.errors import DeviceNotFoundError
from trellis.devices.history_models import DailyUsage, SignalSample
from trellis.devices.history_recording import ADD_USAGE, INSERT_SAMPLE
from trellis.devices.merge_suggestions import find_merge_suggestions
from trellis.devices.models import Device, MergeDismissal
from trellis.devices.schemas import DeviceResponse, MergeSuggestion
from trellis.devices.service import build_device_response
from trellis.locations.access import Access
from trellis.locations.service import require_not_offline
from trellis.pauses.enforcement import change_access
from trellis.pauses.state import AccessState
from trellis.runtime import Runtime


async def list_merge_suggestions(runtime: Runtime, location_id: UUID) -> list[MergeSuggestion]:
    async with runtime.database.read() as session:
        return await find_merge_suggestions(session, location_id, runtime.clock.now())


async def merge_devices(runtime: Runtime, access: Access, pair: MergeSuggestion) -> DeviceResponse:
    """Give the device the previous device's settings and history, and delete the previous one."""
    location_id = access.location.id
    device_ids = [pair.device_id, pair.previous_device_id]
    async with change_access(runtime, location_id, device_ids) as state:
        device, previous = (state.get_device(device_id) for device_id in device_ids)
        if pair not in await list_merge_suggestions(runtime, location_id):
            raise ApiError(
                ErrorCode.MERGE_NOT_SUGGESTED,
                f"Device {previous.id} is not an offline previous address of device {device.id}",
            )
        _copy_access(state, device, previous)
        _copy_identity(device, previous)
        state.statements += _build_history_copies(device.id, previous.id)
        state.delete_device(previous.id)
        access.activity.record(state, ActivityAction.DEVICES_MERGED, previous.name)
    await runtime.events.publish(location_id, Topic.LOCATION)
    return build_device_response(device, state.location, state.create_evaluator())


async def dismiss_merge_suggestion(runtime: Runtime, access: Access, pair: MergeSuggestion) -> None:
    require_not_offline(access.location)
    device_ids = {pair.device_id, pair.previous_device_id}
    async with runtime.database.transaction() as session:
        await request_check(session, access.location.id, runtime.clock.now())
        rows = await session.execute(
            select(Device.id, Device.name)
            .where(Device.location_id == access.location.id, Device.id.in_(device_ids))
            .with_for_update(read=True, key_share=True)
        )
        names = dict(rows.all())
        if missing_ids := device_ids - names.keys():
            raise DeviceNotFoundError(missing_ids.pop())
        await session.execute(
            insert(MergeDismissal)
            .values(device_id=pair.device_id, previous_device_id=pair.previous_device_id)
            .on_conflict_do_nothing()
        )
        name, previous_name = names[pair.device_id], names[pair.previous_device_id]
        access.activity.record(session, ActivityAction.MERGE_DISMISSED, name, previous_name)
    await runtime.events.publish(access.location.id, Topic.DEVICES)


def _copy_identity(device: Device, previous: Device) -> None:
    # Suggestions for its other addresses compare `joined_at`, which must not follow `first_seen`.
    device.rejoined_at = device.joined_at
    device.first_seen = min(device.first_seen, previous.first_seen)
    if previous.is_name_edited:
        device.name, device.is_name_edited = previous.name, True
    # A guess from a private address lacks the MAC vendor, so the previous guess is no worse.
    if previous.is_type_edited or (device.is_private_address and not device.is_type_edited):
        device.type, device.is_type_edited = previous.type, previous.is_type_edited


def _copy_access(state: AccessState, device: Device, previous: Device) -> None:
    """Undo the new-device policy, but keep a profile or a longer pause that a user has given."""
    # `device` is the original when it has returned to its earlier address.
    original = min(previous, device, key=lambda item: item.first_seen)

    def has_chosen_profile(item: Device) -> bool:
        is_from_policy = item.profile_id == state.location.new_device_profile_id
        return item.profile_id is not None and (item is original or not is_from_policy)

    keeps_profile = has_chosen_profile(device) and not has_chosen_profile(previous)
    profile_source = device if keeps_profile else previous
    pause_source = device if _is_paused_longer(device, previous) else previous

    device.is_awaiting_approval = original.is_awaiting_approval
    device.profile_id = profile_source.profile_id
    device.paused, device.paused_until = pause_source.paused, pause_source.paused_until
    # One address's allowance must not lift a pause that comes from the other.
    device.allowed_until = pause_source.allowed_until if pause_source is profile_source else None


def _is_paused_longer(device: Device, other: Device) -> bool:
    if not (device.paused and other.paused):
        return device.paused
    if other.paused_until is None:
        return False
    return device.paused_until is None or device.paused_until > other.paused_until


def _build_history_copies(device_id: UUID, previous_id: UUID) -> list[Executable]:
    target_id = literal(device_id, Uuid).label("device_id")
    samples = select(target_id, SignalSample.sampled_at, SignalSample.signal_dbm).where(
        SignalSample.device_id == previous_id
    )
    usage = select(
        target_id, DailyUsage.day, DailyUsage.downloaded_bytes, DailyUsage.uploaded_bytes
    ).where(DailyUsage.device_id == previous_id)
    return [
        INSERT_SAMPLE.from_select(samples.selected_columns.keys(), samples),
        ADD_USAGE.from_select(usage.selected_columns.keys(), usage),
    ]
