"""The nightly internet test. Each location has its own start time, so the load is spread."""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, or_, select

from trellis.equipment.models import Equipment
from trellis.gateway.capabilities import Capabilities
from trellis.locations.gateway_writes import IS_GATEWAY_READY
from trellis.locations.models import Location, LocationStatus
from trellis.runtime import Runtime
from trellis.speed_tests import lifecycle
from trellis.speed_tests.models import SpeedTest, SpeedTestKind

NIGHT_START = time(1)
SPREAD_SECONDS = 4 * 3600
# A test that still waits for capacity at this time is skipped.
NIGHT_END = time(6)
BATCH_SIZE = 200


def compute_next_start(location_id: UUID, time_zone: ZoneInfo, now: datetime) -> datetime:
    """Return the location's start time in the first night that begins after `now`."""
    local_time = now.astimezone(time_zone)
    day = local_time.date() + timedelta(days=0 if local_time.time() < NIGHT_START else 1)
    offset = timedelta(seconds=location_id.int % SPREAD_SECONDS)
    return (datetime.combine(day, NIGHT_START, time_zone) + offset).astimezone(UTC)


def is_night(time_zone: ZoneInfo, now: datetime) -> bool:
    return NIGHT_START <= now.astimezone(time_zone).time() < NIGHT_END


async def admit_due_tests(runtime: Runtime) -> list[SpeedTest]:
    """Create the due tests for which there is capacity, and schedule their locations' next."""
    now = runtime.clock.now()
    due_query = (
        select(Location, Equipment.capabilities)
        .outerjoin(Equipment, and_(Equipment.location_id == Location.id, IS_GATEWAY_READY))
        .where(or_(Location.next_nightly_test_at.is_(None), Location.next_nightly_test_at <= now))
        .order_by(Location.next_nightly_test_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=Location, key_share=True, skip_locked=True)
    )
    tests: list[SpeedTest] = []
    async with runtime.database.transaction() as session:
        await lifecycle.lock_admission(session)
        running_tests = await lifecycle.list_running_tests(session)
        busy_location_ids = {test.location_id for test in running_tests}
        free_slot_count = _count_free_slots(runtime, running_tests)
        for location, capabilities in await session.execute(due_query):
            time_zone = ZoneInfo(location.time_zone)
            if _is_testable(location, capabilities) and is_night(time_zone, now):
                if location.id in busy_location_ids or len(tests) >= free_slot_count:
                    continue
                tests.append(
                    lifecycle.build_test(location.id, SpeedTestKind.INTERNET, now, is_nightly=True)
                )
            location.next_nightly_test_at = compute_next_start(location.id, time_zone, now)
        session.add_all(tests)
    return tests


def _is_testable(location: Location, capabilities: object) -> bool:
    """`capabilities` is None unless the location's gateway is connected."""
    return (
        location.is_nightly_test_enabled
        and location.next_nightly_test_at is not None
        and location.status is LocationStatus.ONLINE
        and capabilities is not None
        and Capabilities.model_validate(capabilities).has_internet_speed_test
    )


def _count_free_slots(runtime: Runtime, running_tests: list[SpeedTest]) -> int:
    internet_count = sum(test.kind is SpeedTestKind.INTERNET for test in running_tests)
    nightly_count = sum(test.is_nightly for test in running_tests)
    return min(
        runtime.settings.max_concurrent_speed_tests - internet_count,
        runtime.settings.max_concurrent_nightly_tests - nightly_count,
    )
