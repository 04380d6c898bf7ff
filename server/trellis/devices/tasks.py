from datetime import timedelta

from sqlalchemy import select, update

from trellis.core.events import Topic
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
