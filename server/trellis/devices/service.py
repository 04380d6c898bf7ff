from datetime import datetime, timedelta
from uuid import UUID

from trellis.devices.errors import DeviceNotFoundError
from trellis.devices.models import Device
from trellis.devices.rows import DEVICE_LIST_QUERY, DEVICE_QUERY, DeviceRow
from trellis.devices.schemas import DeviceResponse
from trellis.equipment.signal_quality import WEAK_DEVICE_SIGNAL_DBM, classify_signal
from trellis.locations.models import Location
from trellis.pauses.subjects import PauseEvaluator, load_profile_summaries
from trellis.runtime import Runtime

NEW_DEVICE_PERIOD = timedelta(days=1)
REMOVAL_PERIOD = timedelta(days=30)


async def list_devices(runtime: Runtime, location: Location) -> list[DeviceResponse]:
    async with runtime.database.read_columns() as connection:
        profiles = await load_profile_summaries(connection, location.id)
        result = await connection.execute(DEVICE_LIST_QUERY, {"location_id": location.id})
    evaluator = PauseEvaluator(profiles, location.time_zone, runtime.clock.now())
    rows = map(DeviceRow._make, result.all())
    return [build_device_response(row, location, evaluator) for row in rows]


async def get_device(runtime: Runtime, location: Location, device_id: UUID) -> DeviceResponse:
    parameters = {"location_id": location.id, "device_id": device_id}
    async with runtime.database.read() as session:
        row = (await session.execute(DEVICE_QUERY, parameters)).one_or_none()
        if row is None:
            raise DeviceNotFoundError(device_id)
        profiles = await load_profile_summaries(session, location.id)
    evaluator = PauseEvaluator(profiles, location.time_zone, runtime.clock.now())
    return build_device_response(DeviceRow._make(row), location, evaluator)


def build_device_response(
    device: Device | DeviceRow, location: Location, evaluator: PauseEvaluator
) -> DeviceResponse:
    rules = evaluator.get_rules(device)
    profile = evaluator.profiles.get(device.profile_id) if device.profile_id else None
    return DeviceResponse(
        id=device.id,
        location_id=location.id,
        mac=device.mac,
        is_private_address=device.is_private_address,
        name=device.name,
        type=device.type,
        online=device.online,
        first_seen=device.first_seen,
        last_seen=device.last_seen,
        is_new=is_new_device(device.first_seen, location, evaluator.now),
        is_removable=is_removable(device, evaluator.now),
        node_id=device.node_id,
        is_wired=device.is_wired,
        band=device.band,
        signal_dbm=device.signal_dbm,
        signal_quality=classify_signal(device.signal_dbm, WEAK_DEVICE_SIGNAL_DBM),
        ip=device.ip,
        profile_id=device.profile_id,
        profile_name=profile.name if profile else None,
        paused=rules.device_until > evaluator.now,
        pause_state=evaluator.get_state(rules),
    )


def is_new_device(first_seen: datetime, location: Location, now: datetime) -> bool:
    """The devices that join on the first day are the household's own, so none of them is new."""
    return (
        now - first_seen < NEW_DEVICE_PERIOD
        and location.activated_at is not None
        and first_seen - location.activated_at >= NEW_DEVICE_PERIOD
    )


def is_removable(device: Device | DeviceRow, now: datetime) -> bool:
    return not device.online and now - device.last_seen >= REMOVAL_PERIOD
