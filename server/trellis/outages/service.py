"""Lists and exports a location's outages."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from trellis.core.csv_export import Cell, CsvResponse, build_csv_response, format_local_time
from trellis.core.pagination import select_page, split_page
from trellis.locations.models import Location
from trellis.outages.models import Outage, OutageCause
from trellis.outages.schemas import OutagePage, OutageResponse
from trellis.runtime import Runtime

PAGE_SIZE = 30

CSV_HEADER = ("Location", "Start", "End", "Time zone", "Length (minutes)", "Cause")
CAUSE_LABELS = {
    OutageCause.POWER: "Gateway lost power",
    OutageCause.PROVIDER: "Internet provider",
    OutageCause.RESTART: "Restart from the app",
    OutageCause.UNKNOWN: "Unknown",
}


async def list_outages(runtime: Runtime, location: Location, cursor: UUID | None) -> OutagePage:
    query = select_page(select(Outage), Outage.started_at, location.id, cursor, PAGE_SIZE)
    async with runtime.database.read() as session:
        outages = await session.scalars(query)
    responses = [
        OutageResponse(
            id=outage.id,
            started_at=outage.started_at,
            ended_at=outage.ended_at,
            cause=outage.cause,
        )
        for outage in outages
    ]
    items, next_cursor = split_page(responses, PAGE_SIZE)
    return OutagePage(items=items, next_cursor=next_cursor)


async def export_outages(runtime: Runtime, location: Location) -> CsvResponse:
    query = select(Outage).filter_by(location_id=location.id).order_by(Outage.started_at.desc())
    async with runtime.database.read() as session:
        outages = await session.scalars(query)
    now = runtime.clock.now()

    def build_row(outage: Outage) -> list[Cell]:
        duration = (outage.ended_at or now) - outage.started_at
        return [
            location.name,
            format_local_time(outage.started_at, location.time_zone),
            format_local_time(outage.ended_at, location.time_zone) if outage.ended_at else None,
            location.time_zone,
            round(duration / timedelta(minutes=1), 1),
            CAUSE_LABELS[outage.cause] if outage.ended_at else "Still offline",
        ]

    return build_csv_response(CSV_HEADER, map(build_row, outages))
