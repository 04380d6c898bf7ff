from datetime import timedelta

from trellis.core.retention import delete_in_batches
from trellis.jobs import define_job
from trellis.outages.models import Outage
from trellis.runtime import Runtime

RETENTION = timedelta(days=366)


@define_job(queue="slow", interval=timedelta(hours=1))
async def delete_expired_outages(runtime: Runtime) -> None:
    is_expired = Outage.ended_at < runtime.clock.now() - RETENTION
    await delete_in_batches(runtime.database, Outage, is_expired)
