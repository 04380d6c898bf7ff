import random
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from dev.homes import Home
from trellis.locations.service import lock_location
from trellis.speed_tests.lifecycle import build_test, store_latest_speed
from trellis.speed_tests.models import SpeedTestKind, SpeedTestPhase, SpeedTestStatus
from trellis.speed_tests.nightly import compute_next_start

HISTORY_DAY_COUNT = 30
# One congested night, counted back from the latest.
SLOW_NIGHT_INDEX = 11
SLOW_NIGHT_FACTOR = 0.45


async def add_speed_history(home: Home, day_count: int = HISTORY_DAY_COUNT) -> None:
    """Store a plan at the simulated line's rate, and a nightly result near it for each day."""
    line = home.gateway.behavior
    generator = random.Random(1)
    async with home.runtime.database.transaction() as session:
        location = await lock_location(session, UUID(home.location_id))
        time_zone, now = ZoneInfo(location.time_zone), home.runtime.clock.now()
        latest_start = compute_next_start(location.id, time_zone, now - timedelta(days=1))
        if latest_start > now:
            latest_start -= timedelta(days=1)

        tests = []
        for index in range(day_count):
            started_at = latest_start - timedelta(days=index)
            test = build_test(location.id, SpeedTestKind.INTERNET, started_at, is_nightly=True)
            factor = SLOW_NIGHT_FACTOR if index == SLOW_NIGHT_INDEX else generator.uniform(0.9, 1)
            test.status, test.phase = SpeedTestStatus.DONE, SpeedTestPhase.UPLOAD
            test.down_mbps = line.download_mbps * factor
            test.up_mbps = line.upload_mbps * generator.uniform(0.92, 1)
            test.latency_ms = line.latency_ms / factor
            tests.append(test)
        session.add_all(tests)
        location.plan_speed_mbps = round(line.download_mbps)
        store_latest_speed(location, tests[0])
