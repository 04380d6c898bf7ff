from datetime import timedelta

from sqlalchemy import select, update

from trellis.core.events import Topic
from trellis.core.retention import delete_in_batches
from trellis.devices.history_models import (
    SIGNAL_RETENTION,
    USAGE_DAY_COUNT,
    DailyUsage,
    SignalSample,
    get_sample_time,
)
from trellis.devices.models import Device
from trellis.jobs import define_job
from trellis.runtime import Runtime

# Longer than a roam or a sleeping phone's reassociation.
ABSENCE_TIMEOUT = timedelta(seconds=60)


@define_job(interval=timedelta(seconds=5))
async def mark_absent_devices_offline(runtime: Runtime) -> None:
    absent_ids = (
        select(Device.id)
        .where(Device.absent_since <= runtime.clock.now() - ABSENCE_TIMEOUT)
        .with_for_update(key_share=True, skip_locked=True)
    )
    async with runtime.database.transaction() as session:
        result = await session.scalars(
            update(Device)
            .where(Device.id.in_(absent_ids))
            .values(online=False, absent_since=None, signal_dbm=None)
            .returning(Device.location_id)
        )
        location_ids = set(result)
    for location_id in location_ids:
        await runtime.events.publish(location_id, Topic.DEVICES, Topic.NODES, Topic.LOCATION)


@define_job(queue="slow", interval=timedelta(hours=1))
async def delete_expired_device_history(runtime: Runtime) -> None:
    now = runtime.clock.now()
    oldest_sample_time = get_sample_time(now) - SIGNAL_RETENTION
    await delete_in_batches(
        runtime.database, SignalSample, SignalSample.sampled_at < oldest_sample_time
    )
    # One day more than is shown, because a location's date can be behind the UTC date.
    oldest_day = now.date() - timedelta(days=USAGE_DAY_COUNT)
    await delete_in_batches(runtime.database, DailyUsage, DailyUsage.day < oldest_day)
