import asyncio
from uuid import uuid4

import pytest

from dev.simulator import Fault, FaultKind
from tests.support.homes import for_each_capability_set
from tests.support.profiles import BEDTIME, get_time, parse_time
from tests.support.responses import get_error


def request_schedule(family, **fields):
    path = f"{family.home.path}{family.profile_route}/schedules"
    return family.home.client.post(path, json=BEDTIME | fields)


async def list_schedules(family):
    return (await family.home.send("GET", family.profile_route))["schedules"]


@pytest.fixture
async def active_schedule_route(family, clock):
    clock.set(get_time(hours=2))
    [schedule] = (await family.add_schedule())["schedules"]
    return f"{family.profile_route}/schedules/{schedule['id']}"


@for_each_capability_set
@pytest.mark.usefixtures("active_schedule_route")
async def test_schedule_added_inside_its_window_pauses_at_once(family):
    state = await family.get_pause_state()
    assert (state["reason"], state["scheduleName"]) == ("schedule", "Bedtime")
    assert parse_time(state["resumesAt"]) == get_time(hours=11)
    assert not family.has_access


async def test_disabled_schedule_is_kept_but_pauses_nothing(family, active_schedule_route):
    await family.home.send("PUT", active_schedule_route, BEDTIME | {"enabled": False})
    assert [schedule["enabled"] for schedule in await list_schedules(family)] == [False]
    assert not (await family.get_pause_state())["isPaused"]
    assert family.has_access


async def test_deleting_a_schedule_ends_its_pause(family, active_schedule_route):
    await family.home.send("DELETE", active_schedule_route)
    assert await list_schedules(family) == []
    assert family.has_access


async def test_week_merges_overlapping_schedules(family):
    await family.add_schedule(days=[1], start="20:00", end="22:00")
    profile = await family.add_schedule(days=[1])
    assert profile["week"] == [
        {"day": 1, "startMinute": 1200, "endMinute": 1440},
        {"day": 2, "startMinute": 0, "endMinute": 420},
    ]


async def test_profile_reports_its_next_pause(family):
    state = (await family.add_schedule())["pauseState"]
    assert parse_time(state["nextPauseAt"]) == get_time(hours=1)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"end": "21:00"}, "end"),
        ({"days": []}, "days"),
        ({"days": [7]}, "days.0"),
        ({"start": "24:00"}, "start"),
        ({"start": "21:00\n"}, "start"),
    ],
)
async def test_invalid_schedule_names_the_field(family, fields, expected_field):
    response = await request_schedule(family, **fields)
    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])


async def test_schedule_limit_holds_under_concurrent_requests(family):
    responses = await asyncio.gather(*(request_schedule(family) for _ in range(12)))
    assert list(map(get_error, responses)).count((409, "schedule_limit_reached")) == 2
    assert len(await list_schedules(family)) == 10


async def test_repeated_client_id_creates_one_schedule(family):
    schedule_id = str(uuid4())
    for _ in range(2):
        await family.add_schedule(id=schedule_id)
    assert [schedule["id"] for schedule in await list_schedules(family)] == [schedule_id]


async def test_refused_schedule_is_not_stored(family):
    family.home.gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True, count=1))
    assert get_error(await request_schedule(family)) == (502, "gateway_refused")
    assert await list_schedules(family) == []


async def test_unknown_schedule_is_not_found(family):
    path = f"{family.home.path}{family.profile_route}/schedules/{uuid4()}"
    assert get_error(await family.home.client.delete(path)) == (404, "schedule_not_found")
