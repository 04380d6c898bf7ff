"""A time zone's UTC offsets. The app needs them because Hermes resolves only some zone names."""

from bisect import bisect_left
from datetime import UTC, datetime, timedelta
from functools import cache
from zoneinfo import ZoneInfo

from trellis.locations.schemas import UtcOffsetPeriod

MINUTE = timedelta(minutes=1)
DAY = timedelta(days=1)


def get_utc_offset_minutes(zone: ZoneInfo, timestamp: datetime) -> int:
    return (timestamp.astimezone(zone).utcoffset() or timedelta()) // MINUTE


@cache
def list_utc_offset_periods(zone: ZoneInfo, year: int) -> list[UtcOffsetPeriod]:
    """Cover `year` and the years before and after it, oldest first."""
    start, end = datetime(year - 1, 1, 1, tzinfo=UTC), datetime(year + 2, 1, 1, tzinfo=UTC)
    days = (start + index * DAY for index in range((end - start).days))
    changes = [change for day in days if (change := _find_offset_change(zone, day))]
    return [
        UtcOffsetPeriod(starts_at=instant, utc_offset_minutes=get_utc_offset_minutes(zone, instant))
        for instant in (start, *changes)
    ]


def _find_offset_change(zone: ZoneInfo, start: datetime) -> datetime | None:
    """Return the first minute with another offset than `start`, if it is within a day."""
    initial_offset = get_utc_offset_minutes(zone, start)

    def has_changed(minute_count: int) -> bool:
        return get_utc_offset_minutes(zone, start + minute_count * MINUTE) != initial_offset

    if not has_changed(DAY // MINUTE):
        return None
    return start + bisect_left(range(DAY // MINUTE), True, key=has_changed) * MINUTE
