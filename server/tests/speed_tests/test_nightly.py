import random
from collections import Counter
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from dev.speed_tests import start_speed_test
from tests.support.sync import wait_for_sync
from trellis.speed_tests.lifecycle import TEST_TIMEOUT, create_transfer_store
from trellis.speed_tests.models import SpeedTest
from trellis.speed_tests.nightly import admit_due_tests, compute_next_start, is_night
from trellis.speed_tests.tasks import expire_speed_tests, start_nightly_tests
from trellis.speed_tests.transfers import Grant, TransferDirection

ZONE = ZoneInfo("America/New_York")
LOCATION_IDS = [UUID(int=random.Random(seed).getrandbits(128)) for seed in range(400)]


@pytest.fixture
def enter_night(jobs, clock, override_settings):
    """Schedule the locations, then move the clock past the last start time of that night."""

    async def move_clock(hour=5):
        override_settings(max_concurrent_nightly_tests=5)
        noon = clock.now().astimezone(ZONE).replace(hour=12, minute=0) + timedelta(days=1)
        clock.set(noon)
        await jobs.run(start_nightly_tests)
        clock.set((noon + timedelta(days=1)).replace(hour=hour))

    return move_clock


@pytest.fixture
def list_nightly_statuses(runtime):
    async def list_statuses():
        query = select(SpeedTest.status).where(SpeedTest.is_nightly).order_by(SpeedTest.started_at)
        async with runtime.database.read() as session:
            return list(await session.scalars(query))

    return list_statuses


def test_start_times_are_spread_over_the_night():
    now = datetime(2027, 1, 10, 12, tzinfo=ZONE)
    starts = [compute_next_start(location_id, ZONE, now) for location_id in LOCATION_IDS]
    counts_by_hour = Counter(start.astimezone(ZONE).hour for start in starts)
    assert sorted(counts_by_hour) == [1, 2, 3, 4]
    assert max(counts_by_hour.values()) < len(starts) / 3


@pytest.mark.parametrize("day", ["2027-03-13", "2027-11-06"])
def test_start_is_in_the_night_of_a_daylight_saving_change(day):
    now = datetime.fromisoformat(f"{day}T12:00").replace(tzinfo=ZONE)
    assert all(
        is_night(ZONE, compute_next_start(location_id, ZONE, now)) for location_id in LOCATION_IDS
    )


async def test_runs_once_a_night(home, jobs, enter_night, list_nightly_statuses):
    await enter_night()
    for _ in range(2):
        await jobs.run(start_nightly_tests)
        await jobs.wait_until_idle()
    assert await list_nightly_statuses() == ["done"]


async def test_switch_turns_it_off(home, jobs, enter_night, list_nightly_statuses):
    await home.send("PATCH", "/speed-tests/settings", {"isNightlyTestEnabled": False})
    await enter_night()
    await jobs.run(start_nightly_tests)
    assert await list_nightly_statuses() == []


async def test_missed_night_is_not_made_up_by_day(home, jobs, enter_night, list_nightly_statuses):
    await enter_night(hour=9)
    await jobs.run(start_nightly_tests)
    assert await list_nightly_statuses() == []


@pytest.mark.parametrize("limit", ["max_concurrent_speed_tests", "max_concurrent_nightly_tests"])
async def test_waits_for_capacity(
    home, create_home, jobs, clock, enter_night, override_settings, list_nightly_statuses, limit
):
    await create_home()
    await enter_night()
    override_settings(**{limit: 1})
    jobs.is_paused = True
    await jobs.run(start_nightly_tests)
    assert await list_nightly_statuses() == ["running"]

    clock.advance(TEST_TIMEOUT)
    await jobs.run(expire_speed_tests)
    await jobs.run(start_nightly_tests)
    assert await list_nightly_statuses() == ["failed", "running"]


async def test_waits_for_a_users_test(home, jobs, enter_night, list_nightly_statuses):
    await enter_night()
    jobs.is_paused = True
    await start_speed_test(home)
    await jobs.run(start_nightly_tests)
    assert await list_nightly_statuses() == []


async def test_yields_to_a_users_test_and_runs_afterwards(
    home, jobs, enter_night, list_nightly_statuses
):
    await enter_night()
    jobs.is_paused = True
    await jobs.run(start_nightly_tests)
    jobs.is_paused = False
    await start_speed_test(home)
    assert await list_nightly_statuses() == []

    await jobs.wait_until_idle()
    await jobs.run(start_nightly_tests)
    await jobs.wait_until_idle()
    assert await list_nightly_statuses() == ["done"]


async def test_yields_its_capacity_to_a_user_of_another_location(
    home, create_home, jobs, enter_night, override_settings, list_nightly_statuses
):
    other_home = await create_home()
    await other_home.send("PATCH", "/speed-tests/settings", {"isNightlyTestEnabled": False})
    await enter_night()
    override_settings(max_concurrent_speed_tests=1)
    jobs.is_paused = True
    await jobs.run(start_nightly_tests)
    await start_speed_test(other_home)
    assert await list_nightly_statuses() == []


async def test_running_nightly_test_is_not_listed(home, jobs, enter_night, list_nightly_statuses):
    await enter_night()
    jobs.is_paused = True
    await jobs.run(start_nightly_tests)
    assert await list_nightly_statuses() == ["running"]
    assert (await home.send("GET", "/speed-tests?kind=internet"))["items"] == []


async def test_preemption_revokes_its_urls(home, jobs, runtime, enter_night):
    await enter_night()
    jobs.is_paused = True
    [test] = await admit_due_tests(runtime)
    store = create_transfer_store(runtime)
    grant = Grant(test_id=test.id, direction=TransferDirection.DOWNLOAD, max_bytes=1)
    token = await store.issue_token(grant, TEST_TIMEOUT)
    await start_speed_test(home)
    assert await store.redeem_token(token, grant.direction) is None


async def test_disconnected_gateway_is_skipped(home, jobs, enter_night, list_nightly_statuses):
    await enter_night()
    home.gateway.power_off()
    await wait_for_sync()

    await jobs.run(start_nightly_tests)

    assert await list_nightly_statuses() == []
