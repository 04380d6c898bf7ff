from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from trellis.core.events import Topic
from trellis.equipment.models import Equipment, NodeRole
from trellis.jobs import define_job
from trellis.locations.gateway_writes import mark_unconfirmed
from trellis.locations.models import GatewaySetting, Location, LocationStatus
from trellis.locations.setup import reset_setup
from trellis.locations.utc_offsets import get_utc_offset_minutes
from trellis.runtime import Runtime

SETUP_CLAIM_LIFETIME = timedelta(days=7)


@define_job(interval=timedelta(minutes=1))
async def expire_setup_claims(runtime: Runtime) -> None:
    async with runtime.database.transaction() as session:
        result = await session.scalars(
            select(Location)
            .join(Equipment, Equipment.location_id == Location.id)
            .where(
                Location.status == LocationStatus.SETUP,
                Equipment.role == NodeRole.GATEWAY,
                Equipment.claimed_at <= runtime.clock.now() - SETUP_CLAIM_LIFETIME,
            )
            .with_for_update(key_share=True, skip_locked=True)
        )
        locations = result.all()
        for location in locations:
            await reset_setup(session, location)
    for location in locations:
        await runtime.events.publish(location.id, Topic.LOCATION, Topic.SETUP)


@define_job(interval=timedelta(minutes=1))
async def update_fixed_utc_offsets(runtime: Runtime) -> None:
    """After a daylight-saving transition, have `sync` correct the gateways with a fixed offset."""
    query = (
        select(Location.id, Location.time_zone, Equipment.fixed_utc_offset_minutes)
        .join(Equipment, Equipment.location_id == Location.id)
        .where(
            Equipment.fixed_utc_offset_minutes.is_not(None),
            ~Location.unconfirmed_settings.contains([GatewaySetting.TIME_ZONE]),
        )
    )
    now = runtime.clock.now()
    async with runtime.database.read() as session:
        for location_id, time_zone, offset_minutes in await session.execute(query):
            if offset_minutes != get_utc_offset_minutes(ZoneInfo(time_zone), now):
                await mark_unconfirmed(session, location_id, GatewaySetting.TIME_ZONE)
