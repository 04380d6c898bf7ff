from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import or_, select

from trellis.locations.models import Location
from trellis.outages.models import Outage, OutageCause
from trellis.outages.schemas import OutageDay, OutageSummary
from trellis.runtime import Runtime

DAY_COUNT = 30
ONE_DAY = timedelta(days=1)

Interval = tuple[datetime, datetime]


async def get_summary(runtime: Runtime, location: Location) -> OutageSummary:
    now, time_zone = runtime.clock.now(), ZoneInfo(location.time_zone)
    today = now.astimezone(time_zone).date()
    days = [today - offset * ONE_DAY for offset in reversed(range(DAY_COUNT))]
    period_start, _ = _get_day_interval(days[0], time_zone)
    query = select(Outage.started_at, Outage.ended_at).where(
        Outage.location_id == location.id,
        Outage.cause != OutageCause.RESTART,
        or_(Outage.ended_at.is_(None), Outage.ended_at > period_start),
    )
    async with runtime.database.read() as session:
        rows = await session.execute(query)
    outages = [(started_at, ended_at or now) for started_at, ended_at in rows]

    period = (period_start, now)
    return OutageSummary(
        outage_count=len(outages),
        offline_seconds=_sum_overlap(outages, period),
        longest_seconds=max((_sum_overlap([outage], period) for outage in outages), default=0),
        days=[
            OutageDay(
                day=day, offline_seconds=_sum_overlap(outages, _get_day_interval(day, time_zone))
            )
            for day in days
        ],
    )


def _get_day_interval(day: date, time_zone: ZoneInfo) -> Interval:
    # In UTC, because subtracting two times of one zone ignores a daylight-saving change.
    start = datetime.combine(day, time.min, time_zone)
    return start.astimezone(UTC), (start + ONE_DAY).astimezone(UTC)


def _sum_overlap(outages: Sequence[Interval], period: Interval) -> int:
    """Return the seconds of `outages` that lie in `period`."""
    period_start, period_end = period
    overlaps = (min(end, period_end) - max(start, period_start) for start, end in outages)
    return round(sum(max(overlap.total_seconds(), 0) for overlap in overlaps))
