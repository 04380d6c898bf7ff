"""Past signal and data use, and a private address to merge. No route can create either."""

import math
import random
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dev.homes import Home
from trellis.devices.history_models import (
    SIGNAL_RETENTION,
    SIGNAL_SAMPLE_INTERVAL,
    USAGE_DAY_COUNT,
    get_sample_time,
)
from trellis.devices.history_recording import ADD_USAGE, INSERT_SAMPLE
from trellis.devices.models import Device, DeviceType
from trellis.locations.models import Location

TYPICAL_MEGABYTES_PER_DAY = {
    DeviceType.PHONE: 1400,
    DeviceType.TABLET: 2100,
    DeviceType.LAPTOP: 3800,
    DeviceType.DESKTOP: 4500,
    DeviceType.TV: 9000,
    DeviceType.CONSOLE: 6500,
    DeviceType.IOT: 90,
    DeviceType.OTHER: 20,
}
# These leave the home for part of the day.
MOBILE_TYPES = {DeviceType.PHONE, DeviceType.LAPTOP}


async def add_device_history(home: Home) -> None:
    now = home.runtime.clock.now()
    generator = random.Random(1)
    location_id = UUID(home.location_id)
    async with home.runtime.database.transaction() as session:
        time_zone = ZoneInfo((await session.get_one(Location, location_id)).time_zone)
        devices = await session.scalars(
            select(Device).filter_by(location_id=location_id).order_by(Device.mac)
        )
        for device in devices.all():
            if samples := _generate_samples(device, now, generator):
                await session.execute(INSERT_SAMPLE, samples)
            if usage := _generate_usage(device, now.astimezone(time_zone), generator):
                await session.execute(ADD_USAGE, usage)


def _generate_samples(
    device: Device, now: datetime, generator: random.Random
) -> list[dict[str, Any]]:
    if device.signal_dbm is None:
        return []
    is_mobile = device.type in MOBILE_TYPES
    absence_start = generator.randint(30, 60)
    absent_ages = range(absence_start, absence_start + 14) if is_mobile else range(0)
    drift_dbm = 7 if is_mobile else 4
    return [
        {
            "device_id": device.id,
            "sampled_at": get_sample_time(now) - age * SIGNAL_SAMPLE_INTERVAL,
            "signal_dbm": round(
                device.signal_dbm - drift_dbm * math.sin(age / 7) + generator.gauss()
            ),
        }
        for age in range(SIGNAL_RETENTION // SIGNAL_SAMPLE_INTERVAL + 1)
        if age not in absent_ages
    ]


def _generate_usage(
    device: Device, now: datetime, generator: random.Random
) -> list[dict[str, Any]]:
    rows = []
    for age in range((now - device.last_seen).days, USAGE_DAY_COUNT):
        day = now.date() - timedelta(days=age)
        weekend_factor = 1.6 if day.isoweekday() > 5 else 1
        megabytes = TYPICAL_MEGABYTES_PER_DAY[device.type] * generator.uniform(0.3, 1.4)
        downloaded_bytes = round(megabytes * weekend_factor * 1e6)
        rows.append(
            {
                "device_id": device.id,
                "day": day,
                "downloaded_bytes": downloaded_bytes,
                "uploaded_bytes": downloaded_bytes // 12,
            }
        )
    return rows


async def add_previous_address(home: Home) -> None:
    """Make the demo's phone with a private address a new device, with an offline predecessor."""
    now = home.runtime.clock.now()
    async with home.runtime.database.transaction() as session:
        devices = await session.scalars(
            select(Device).filter_by(location_id=UUID(home.location_id), is_private_address=True)
        )
        device = devices.one()
        session.add(
            Device(
                location_id=device.location_id,
                mac="E6:3B:52:C7:90:1F",
                host_name=device.host_name,
                is_private_address=True,
                name="Teen’s phone",
                is_name_edited=True,
                type=device.type,
                online=False,
                first_seen=device.first_seen,
                last_seen=now - timedelta(hours=3),
            )
        )
        device.first_seen = now - timedelta(hours=2)
