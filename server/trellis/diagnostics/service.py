import re
from collections.abc import AsyncIterator

from sqlalchemy import RowMapping, select

from trellis.core.rate_limits import Quota
from trellis.diagnostics.models import DiagnosticReport
from trellis.diagnostics.schemas import DiagnosticUpload
from trellis.runtime import Runtime

FRAME_PATTERN = re.compile(r"[\w$.]{1,100}:\d{1,9}:\d{1,9}", re.ASCII)
MAX_FRAME_COUNT = 100


async def store_report(runtime: Runtime, upload: DiagnosticUpload, client_network: str) -> None:
    settings = runtime.settings
    await runtime.rate_limiter.count_attempt(
        Quota(settings.diagnostics_rate_limit_per_ip, f"diagnostics:{client_network}"),
        Quota(settings.diagnostics_rate_limit_total, "diagnostics"),
    )
    stack = (await upload.stack.read()).decode(errors="replace") if upload.stack else ""
    frames = [line for line in stack.splitlines() if FRAME_PATTERN.fullmatch(line)]
    async with runtime.database.transaction() as session:
        session.add(
            DiagnosticReport(
                **upload.model_dump(exclude={"stack"}, by_alias=False),
                stack_frames=frames[:MAX_FRAME_COUNT],
                received_on=runtime.clock.now().date(),
            )
        )


async def iterate_reports(runtime: Runtime) -> AsyncIterator[RowMapping]:
    query = select(DiagnosticReport.__table__).order_by(DiagnosticReport.received_on)
    async with runtime.database.transaction() as session:
        async for row in (await session.stream(query)).mappings():
            yield row
