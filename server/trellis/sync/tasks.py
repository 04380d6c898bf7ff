from datetime import timedelta

from trellis.alerts.evaluation import evaluate_due_locations
from trellis.jobs import define_job
from trellis.runtime import Runtime
from trellis.sync.heartbeat import has_live_process


@define_job(interval=timedelta(seconds=2))
async def evaluate_alert_rules(runtime: Runtime) -> None:
    # While no API process runs, a gateway that has recovered has no way to say so.
    if await has_live_process(runtime):
        await evaluate_due_locations(runtime)
