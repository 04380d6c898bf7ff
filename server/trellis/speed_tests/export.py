from sqlalchemy import select

from trellis.core.csv_export import Cell, CsvResponse, build_csv_response, format_local_time
from trellis.locations.models import Location
from trellis.runtime import Runtime
from trellis.speed_tests.models import SpeedTest, SpeedTestKind, SpeedTestStatus

CSV_HEADER = (
    "Location",
    "Time",
    "Time zone",
    "Test",
    "Download (Mbps)",
    "Upload (Mbps)",
    "Latency (ms)",
)


async def export_results(runtime: Runtime, location: Location, kind: SpeedTestKind) -> CsvResponse:
    # A failed test holds partial values, which would read as a slow line.
    query = (
        select(SpeedTest)
        .filter_by(location_id=location.id, kind=kind, status=SpeedTestStatus.DONE)
        .order_by(SpeedTest.started_at.desc())
    )
    async with runtime.database.read() as session:
        tests = await session.scalars(query)
    return build_csv_response(CSV_HEADER, (_build_row(location, test) for test in tests))


def _build_row(location: Location, test: SpeedTest) -> list[Cell]:
    measurements = (test.down_mbps, test.up_mbps, test.latency_ms)
    return [
        location.name,
        format_local_time(test.started_at, location.time_zone),
        location.time_zone,
        _describe_test(test),
        *(value and round(value, 1) for value in measurements),
    ]


def _describe_test(test: SpeedTest) -> str:
    if test.kind is SpeedTestKind.INTERNET:
        return "Internet (nightly)" if test.is_nightly else "Internet"
    return "In-home Wi-Fi (estimate)" if test.is_estimate else "In-home Wi-Fi"
