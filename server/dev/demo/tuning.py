from datetime import timedelta
from uuid import UUID

from dev.demo.devices import find_device
from dev.homes import Home
from trellis.gateway.state import Band
from trellis.locations.service import lock_location
from trellis.tuning.context import load_node_ids, store_latest_change
from trellis.tuning.models import TuningChange, TuningKind, TuningOutcome

# Age in hours, kind, outcome, band, previous and new channel, and interference before and after.
CHANGES = (
    (3, TuningKind.CHANNEL, TuningOutcome.IMPROVED, Band.GHZ_2_4, 11, 6, 71, 18),
    (98.8, TuningKind.UNDO, TuningOutcome.IMPROVED, Band.GHZ_5, 149, 36, 47, 33),
    (99, TuningKind.CHANNEL, TuningOutcome.WORSE, Band.GHZ_5, 36, 149, 34, 48),
    (223.4, TuningKind.CHANNEL, TuningOutcome.IMPROVED, Band.GHZ_2_4, 1, 11, 56, 21),
    (410.7, TuningKind.CHANNEL, TuningOutcome.IMPROVED, Band.GHZ_2_4, 6, 1, 43, 12),
)
STEERING_AGE = timedelta(hours=26, minutes=20)


async def add_tuning_history(home: Home) -> None:
    now = home.runtime.clock.now()
    device = find_device(home, "Kids-iPad")
    async with home.runtime.database.transaction() as session:
        location = await lock_location(session, UUID(home.location_id))
        gateway_id = (await load_node_ids(session, location.id))[None]
        changes = [
            TuningChange(
                location_id=location.id,
                created_at=now - timedelta(hours=age),
                kind=kind,
                outcome=outcome,
                radio_id=f"demo {band}",
                band=band,
                node_id=gateway_id,
                previous_channel=previous_channel,
                channel=channel,
                value_before=before,
                value_after=after,
            )
            for age, kind, outcome, band, previous_channel, channel, before, after in CHANGES
        ]
        steering = TuningChange(
            location_id=location.id,
            created_at=now - STEERING_AGE,
            kind=TuningKind.STEERING,
            outcome=TuningOutcome.IMPROVED,
            radio_id="demo extender",
            band=Band.GHZ_5,
            node_id=UUID(device["nodeId"]),
            previous_node_id=gateway_id,
            device_id=UUID(device["id"]),
            value_before=-81,
            value_after=-56,
        )
        session.add_all([*changes, steering])
        await session.flush()
        store_latest_change(location, changes[0])
