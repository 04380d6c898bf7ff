from datetime import timedelta

from sqlalchemy import delete

from trellis.diagnostics.models import DiagnosticReport
from trellis.jobs import define_job
from trellis.runtime import Runtime

REPORT_RETENTION = timedelta(days=30)


@define_job(interval=timedelta(hours=1))
async def delete_old_reports(runtime: Runtime) -> None:
    cutoff = (runtime.clock.now() - REPORT_RETENTION).date()
    async with runtime.database.transaction() as session:
        await session.execute(
            delete(DiagnosticReport).where(DiagnosticReport.received_on <= cutoff)
        )
