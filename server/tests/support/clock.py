"""Product time in tests, which depends on neither the date nor the speed of the machine."""

from datetime import UTC, datetime, timedelta

import pytest

# A Tuesday, at noon in New York, weeks from a daylight-saving transition.
START_TIME = datetime(2027, 1, 12, 17, tzinfo=UTC)
# Each reading is later than the last, so that rows keep their order of creation.
STEP = timedelta(microseconds=1)


class SteppingClock:
    def __init__(self):
        self.reset()

    def now(self):
        self._timestamp += STEP
        return self._timestamp

    def set(self, timestamp):
        self._timestamp = timestamp.astimezone(UTC)

    def advance(self, duration):
        self._timestamp += duration

    def reset(self):
        self._timestamp = START_TIME


@pytest.fixture(scope="session")
def session_clock():
    return SteppingClock()


@pytest.fixture
def clock(session_clock):
    yield session_clock
    session_clock.reset()
