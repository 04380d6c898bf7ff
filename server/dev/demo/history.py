from datetime import timedelta
from itertools import cycle, islice
from uuid import UUID

from sqlalchemy import insert, select, update

from dev.homes import Home
from trellis.activity.models import ActivityAction, ActivityEntry
from trellis.locations.models import AdminMembership
from trellis.outages.models import Outage, OutageCause

# The cause and the length in minutes.
OUTAGES = (
    (OutageCause.PROVIDER, 47),
    (OutageCause.RESTART, 2),
    (OutageCause.POWER, 18),
    (OutageCause.PROVIDER, 94),
    (OutageCause.PROVIDER, 6),
)
OUTAGE_INTERVAL = timedelta(days=5, hours=7, minutes=13)

ACTIONS = (
    (ActivityAction.ALLOWANCE_STARTED, "Kids", "30"),
    (ActivityAction.SPEED_TEST_STARTED, None, "wifi"),
    (ActivityAction.PAUSED, "Kids", "one_hour"),
    (ActivityAction.GUEST_NETWORK_DISABLED, None, None),
    (ActivityAction.GUEST_NETWORK_ENABLED, None, None),
    (ActivityAction.PAUSED, "Living Room TV", "until_morning"),
    (ActivityAction.WIFI_PASSWORD_CHANGED, None, None),
)
# The other entries of the demo steps belong to the day of the setup.
RECENT_ACTIONS = (
    ActivityAction.PAUSED,
    ActivityAction.INVITE_SENT,
    ActivityAction.GUEST_NETWORK_ENABLED,
)
ACTIVITY_INTERVAL = timedelta(hours=9, minutes=17)


async def add_outages(home: Home, day_count: int = 30) -> None:
    now = home.runtime.clock.now()
    outage_count = timedelta(days=day_count) // OUTAGE_INTERVAL
    rows = [
        {
            "location_id": UUID(home.location_id),
            "started_at": now - number * OUTAGE_INTERVAL,
            "ended_at": now - number * OUTAGE_INTERVAL + timedelta(minutes=minutes),
            "cause": cause,
        }
        for number, (cause, minutes) in enumerate(islice(cycle(OUTAGES), outage_count), start=1)
    ]
    async with home.runtime.database.transaction() as session:
        await session.execute(insert(Outage), rows)


async def add_activity(home: Home, day_count: int = 30) -> None:
    """Backdate the setup, and store changes since then by each of the admins in turn."""
    location_id, now = UUID(home.location_id), home.runtime.clock.now()
    entry_count = timedelta(days=day_count) // ACTIVITY_INTERVAL
    async with home.runtime.database.transaction() as session:
        await session.execute(
            update(ActivityEntry)
            .filter_by(location_id=location_id)
            .where(ActivityEntry.action.not_in(RECENT_ACTIONS))
            .values(created_at=ActivityEntry.created_at - timedelta(days=day_count))
        )
        query = select(AdminMembership.user_id).filter_by(location_id=location_id)
        actor_ids = cycle(await session.scalars(query))
        session.add_all(
            ActivityEntry(
                location_id=location_id,
                created_at=now - number * ACTIVITY_INTERVAL,
                actor_id=next(actor_ids),
                action=action,
                subject=subject,
                detail=detail,
            )
            for number, (action, subject, detail) in enumerate(
                islice(cycle(ACTIONS), entry_count), start=1
            )
        )
