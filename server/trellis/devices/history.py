"""Reads a device's signal and data use as evenly spaced series."""

from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.devices.errors import DeviceNotFoundError
from trellis.devices.history_models import (
    SIGNAL_RETENTION,
    SIGNAL_SAMPLE_INTERVAL,
    USAGE_DAY_COUNT,
    DailyUsage,
    SignalSample,
    get_sample_time,
)
from trellis.devices.models import Device
from trellis.devices.schemas import DeviceHistory, SignalPoint, UsageDay
from trellis.locations.models import Location
from trellis.runtime import Runtime


async def get_device_history(
    runtime: Runtime, location: Location, device_id: UUID
) -> DeviceHistory:
    now = runtime.clock.now()
    today = now.astimezone(ZoneInfo(location.time_zone)).date()
    async with runtime.database.read() as session:
        device_query = select(Device.id).filter_by(id=device_id, location_id=location.id)
        if await session.scalar(device_query) is None:
            raise DeviceNotFoundError(device_id)
        return DeviceHistory(
            signal=await _load_signal(session, device_id, now),
            usage=await _load_usage(session, device_id, today),
        )


async def _load_signal(session: AsyncSession, device_id: UUID, now: datetime) -> list[SignalPoint]:
    start = get_sample_time(now) - SIGNAL_RETENTION
    result = await session.execute(
        select(SignalSample.sampled_at, SignalSample.signal_dbm).where(
            SignalSample.device_id == device_id, SignalSample.sampled_at.between(start, now)
        )
    )
    levels = {row.sampled_at: row.signal_dbm for row in result}
    if not levels:
        return []
    sample_count = SIGNAL_RETENTION // SIGNAL_SAMPLE_INTERVAL + 1
    times = (start + index * SIGNAL_SAMPLE_INTERVAL for index in range(sample_count))
    return [SignalPoint(at=time, signal_dbm=levels.get(time)) for time in times]


async def _load_usage(session: AsyncSession, device_id: UUID, today: date) -> list[UsageDay]:
    days = [today - timedelta(days=age) for age in reversed(range(USAGE_DAY_COUNT))]
    result = await session.execute(
        select(DailyUsage.day, DailyUsage.downloaded_bytes, DailyUsage.uploaded_bytes).where(
            DailyUsage.device_id == device_id, DailyUsage.day.between(days[0], today)
        )
    )
    usage = {row.day: UsageDay.model_validate(row) for row in result}
    if not usage:
        return []
    return [
        usage.get(day) or UsageDay(day=day, downloaded_bytes=0, uploaded_bytes=0) for day in days
    ]
