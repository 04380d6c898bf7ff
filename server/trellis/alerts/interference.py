"""The tuner's entry to the alerts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from trellis.alerts.lifecycle import edit_alerts
from trellis.alerts.models import AlertCondition, AlertRule
from trellis.alerts.rules.interference import CongestedRadio, build_subject, find_interference
from trellis.gateway.state import Band
from trellis.runtime import Runtime


async def load_reported_bands(runtime: Runtime, location_id: UUID) -> set[Band]:
    """Return the bands in the latest report, whether or not an admin marked the alert resolved."""
    query = select(AlertCondition.subject).filter_by(location_id=location_id)
    async with runtime.database.read() as session:
        subjects = set(await session.scalars(query))
    return {band for band in Band if build_subject(band) in subjects}


async def report_interference(
    runtime: Runtime, location_id: UUID, radios: Sequence[CongestedRadio]
) -> None:
    """`radios` lists every radio of the location that tuning could not relieve."""
    async with edit_alerts(runtime, location_id) as editor:
        if editor:
            await editor.store_findings({AlertRule.INTERFERENCE}, find_interference(radios))
