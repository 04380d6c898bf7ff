from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from trellis.core.client_address import ClientAddress
from trellis.core.csv_export import CSV_ROUTE_OPTIONS, CsvResponse
from trellis.locations.access import LocationAccess
from trellis.runtime import RuntimeDependency
from trellis.speed_tests import admission, export, service
from trellis.speed_tests.models import SpeedTestKind
from trellis.speed_tests.schemas import (
    SpeedSettings,
    SpeedSettingsUpdate,
    SpeedTestCreate,
    SpeedTestPage,
    SpeedTestResponse,
)

router = APIRouter(prefix="/locations/{locationId}/speed-tests", tags=["speed-tests"])


@router.post("", status_code=status.HTTP_202_ACCEPTED)
async def start_speed_test(
    body: SpeedTestCreate,
    access: LocationAccess,
    request_address: ClientAddress,
    runtime: RuntimeDependency,
) -> SpeedTestResponse:
    test = await admission.start_test(runtime, access, body, request_address)
    return service.build_test_response(test, runtime.clock.now())


@router.get("")
async def list_speed_tests(
    kind: SpeedTestKind,
    access: LocationAccess,
    runtime: RuntimeDependency,
    cursor: UUID | None = None,
) -> SpeedTestPage:
    """List the tests of one kind, newest first. `cursor` is the previous page's `nextCursor`."""
    return await service.list_tests(runtime, access.location.id, kind, cursor)


@router.get("/export", **CSV_ROUTE_OPTIONS)
async def export_speed_tests(
    kind: SpeedTestKind, access: LocationAccess, runtime: RuntimeDependency
) -> CsvResponse:
    """Return the finished tests of one kind as CSV, with times in the location's time zone."""
    return await export.export_results(runtime, access.location, kind)


@router.get("/settings")
async def get_speed_settings(access: LocationAccess) -> SpeedSettings:
    return SpeedSettings.model_validate(access.location)


@router.patch("/settings")
async def update_speed_settings(
    body: SpeedSettingsUpdate, access: LocationAccess, runtime: RuntimeDependency
) -> SpeedSettings:
    return await service.update_settings(runtime, access, body)


@router.get("/{testId}")
async def get_speed_test(
    test_id: Annotated[UUID, Path(alias="testId")],
    access: LocationAccess,
    runtime: RuntimeDependency,
) -> SpeedTestResponse:
    """Poll this route for a running test's progress."""
    return await service.get_test(runtime, access.location.id, test_id)
