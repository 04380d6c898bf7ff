"""A clock that tests and the control API can move."""

from ctypes import c_double
from datetime import UTC, datetime, timedelta
from multiprocessing.sharedctypes import RawValue


class AdjustableClock:
    """The system time plus an offset, so it keeps running after it is set.

    The offset is in shared memory: child processes that receive the clock as an argument all
    read the same time.
    """

    def __init__(self) -> None:
        self._offset_seconds = RawValue(c_double, 0.0)

    def now(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self._offset_seconds.value)

    def set(self, timestamp: datetime) -> None:
        self._offset_seconds.value = (timestamp - datetime.now(UTC)).total_seconds()

    def advance(self, duration: timedelta) -> None:
        self._offset_seconds.value += duration.total_seconds()

    def reset(self) -> None:
        self._offset_seconds.value = 0.0
