from uuid import UUID

from fastapi import APIRouter

from trellis.core.csv_export import CSV_ROUTE_OPTIONS, CsvResponse
from trellis.locations.access import LocationAccess
from trellis.outages import service, summary
from trellis.outages.schemas import OutagePage, OutageSummary
from trellis.runtime import RuntimeDependency

router = APIRouter(prefix="/locations/{locationId}/outages", tags=["outages"])


@router.get("")
async def list_outages(
    access: LocationAccess, runtime: RuntimeDependency, cursor: UUID | None = None
) -> OutagePage:
    """List the outages, newest first. `cursor` is the previous page's `nextCursor`."""
    return await service.list_outages(runtime, access.location, cursor)


@router.get("/summary")
async def get_outage_summary(access: LocationAccess, runtime: RuntimeDependency) -> OutageSummary:
    return await summary.get_summary(runtime, access.location)


@router.get("/export", **CSV_ROUTE_OPTIONS)
async def export_outages(access: LocationAccess, runtime: RuntimeDependency) -> CsvResponse:
    """Return every stored outage as CSV, with times in the location's time zone."""
    return await service.export_outages(runtime, access.location)
