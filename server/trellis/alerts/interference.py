"""The tuner's entry to the alerts."""

from collections.abc import Sequence
from uuid import UUID

from trellis.alerts.lifecycle import edit_alerts
from trellis.alerts.models import AlertRule
from trellis.alerts.rules.interference import CongestedRadio, find_interference
from trellis.runtime import Runtime

__all__ = ["CongestedRadio", "report_interference"]


async def report_interference(
    runtime: Runtime, location_id: UUID, radios: Sequence[CongestedRadio]
) -> None:
    """`radios` lists every radio of the location that tuning could not relieve."""
    async with edit_alerts(runtime, location_id) as editor:
        if editor:
            await editor.store_findings({AlertRule.INTERFERENCE}, find_interference(radios))
