from datetime import timedelta

from trellis.activity.models import ActivityEntry
from trellis.core.retention import delete_in_batches
from trellis.jobs import define_job
from trellis.runtime import Runtime

RETENTION = timedelta(days=90)


@define_job(queue="slow", interval=timedelta(hours=1))
async def delete_expired_activity(runtime: Runtime) -> None:
    is_expired = ActivityEntry.created_at < runtime.clock.now() - RETENTION
    await delete_in_batches(runtime.database, ActivityEntry, is_expired)
