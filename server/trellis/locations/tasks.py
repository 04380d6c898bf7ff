from datetime import timedelta

from sqlalchemy import select

from trellis.core.events import Topic
from trellis.equipment.models import Equipment, NodeRole
from trellis.jobs import define_job
from trellis.locations.models import Location, LocationStatus
from trellis.locations.setup import reset_setup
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
