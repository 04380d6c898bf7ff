"""A home in Chicago with a profile, on a Tuesday evening."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from trellis.pauses.tasks import enforce_pause_boundaries

CHICAGO = ZoneInfo("America/Chicago")
BEDTIME = {"name": "Bedtime", "days": [1, 2, 3, 4, 5], "start": "21:00", "end": "07:00"}
TUESDAY_EVENING = datetime(2027, 11, 2, 20, 0, tzinfo=CHICAGO)


def get_time(*, hours=0, minutes=0):
    """Return a time relative to 20:00 on the Tuesday."""
    return TUESDAY_EVENING + timedelta(hours=hours, minutes=minutes)


def parse_time(value):
    return datetime.fromisoformat(value)


class Family:
    """`device` is the only member of the profile at `profile_route`."""

    def __init__(self, home, profile, clock, jobs):
        self.home = home
        self.profile = profile
        self.device = home.devices[0]
        self.profile_route = f"/profiles/{profile['id']}"
        self.device_route = f"/devices/{self.device['id']}"
        self._clock = clock
        self._jobs = jobs

    @property
    def has_access(self):
        return self.home.gateway.has_internet_access(self.device["mac"])

    async def get_pause_state(self):
        return (await self.home.send("GET", self.device_route))["pauseState"]

    async def add_schedule(self, **fields):
        return await self.home.send("POST", f"{self.profile_route}/schedules", BEDTIME | fields)

    async def run_beat_at(self, timestamp):
        self._clock.set(timestamp)
        await self._jobs.run(enforce_pause_boundaries)


@pytest.fixture
def create_family(create_home, clock, jobs):
    async def create_home_with_profile(now=TUESDAY_EVENING, time_zone=CHICAGO.key, **options):
        clock.set(now)
        home = await create_home(time_zone=time_zone, **options)
        body = {"name": "Kids", "deviceIds": [home.devices[0]["id"]]}
        profile = await home.send("POST", "/profiles", body)
        clock.set(now)
        return Family(home, profile, clock, jobs)

    return create_home_with_profile


@pytest.fixture
async def family(create_family):
    return await create_family()
