from datetime import timedelta

from trellis.core.retention import delete_in_batches
from trellis.diagnostics.models import DiagnosticReport
from trellis.jobs import define_job
from trellis.runtime import Runtime

REPORT_RETENTION = timedelta(days=30)


@define_job(queue="slow", interval=timedelta(hours=1))
async def delete_old_reports(runtime: Runtime) -> None:
    cutoff = (runtime.clock.now() - REPORT_RETENTION).date()
    is_expired = DiagnosticReport.received_on <= cutoff
    await delete_in_batches(runtime.database, DiagnosticReport, is_expired)
