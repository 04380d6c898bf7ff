"""For seeded random schedules, actions and instants, the API reports what the gateway enforces."""

import random
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.homes import for_each_capability_set
from trellis.pauses.schemas import PauseDuration

STEP_COUNT = 40
BOUNDARY_FIELDS = ("resumesAt", "nextPauseAt")

# Each run starts shortly before the zone's transition, if it has one.
SCENARIOS = [
    ("America/Chicago", datetime(2027, 3, 13, tzinfo=UTC)),
    ("America/Chicago", datetime(2027, 11, 6, tzinfo=UTC)),
    ("America/Santiago", datetime(2027, 4, 3, tzinfo=UTC)),
    ("Australia/Lord_Howe", datetime(2027, 10, 1, tzinfo=UTC)),
    ("Asia/Kathmandu", datetime(2027, 6, 4, tzinfo=UTC)),
]


async def add_random_schedules(family, generator):
    for _ in range(generator.randint(2, 4)):
        start, end = (
            f"{minute // 60:02}:{minute % 60:02}" for minute in generator.sample(range(1440), 2)
        )
        days = generator.sample(range(7), generator.randint(1, 5))
        await family.add_schedule(days=days, start=start, end=end)


async def send_random_action(family, generator):
    route = generator.choice([family.device_route, family.profile_route])
    action, body = generator.choice(
        [
            ("pause", {"duration": generator.choice(list(PauseDuration))}),
            ("allowance", {"minutes": generator.choice([15, 30, 60])}),
            ("resume", None),
        ]
    )
    await family.home.send("POST", f"{route}/{action}", body)


def choose_next_instant(now, state, generator):
    """Return a random later minute, or one on either side of the announced boundary."""
    instants = [now + timedelta(minutes=generator.randint(1, 360))]
    for boundary in (datetime.fromisoformat(state[key]) for key in BOUNDARY_FIELDS if state[key]):
        instants += [boundary, boundary - timedelta(minutes=1)]
    return max(now, generator.choice(instants))


@for_each_capability_set
@pytest.mark.parametrize(("time_zone", "now"), SCENARIOS, ids=str)
async def test_reported_state_equals_enforced_access(create_family, capability_set, time_zone, now):
    generator = random.Random(f"{capability_set} {time_zone} {now}")
    family = await create_family(now, time_zone)
    await add_random_schedules(family, generator)

    for _ in range(STEP_COUNT):
        await family.run_beat_at(now)
        if generator.random() < 0.25:
            await send_random_action(family, generator)
        state = await family.get_pause_state()
        assert state["isPaused"] is not family.has_access, f"at {now}: {state}"
        now = choose_next_instant(now, state, generator)


async def test_gateway_alone_agrees_with_the_api_for_a_week(create_family, clock):
    generator = random.Random(1)
    start = datetime(2027, 6, 4, tzinfo=UTC)
    family = await create_family(start, "Europe/Berlin")
    await add_random_schedules(family, generator)
    await family.home.send("POST", f"{family.device_route}/pause", {"duration": "until_morning"})

    for minutes in sorted(generator.sample(range(6 * 24 * 60), 100)):
        clock.set(start + timedelta(minutes=minutes))
        assert (await family.get_pause_state())["isPaused"] is not family.has_access, minutes
