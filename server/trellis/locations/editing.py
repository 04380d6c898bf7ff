"""The settings of a location that has finished setup."""

from trellis.core.events import Topic
from trellis.locations.access import Access
from trellis.locations.schemas import LocationUpdate
from trellis.locations.service import lock_location, require_not_offline
from trellis.runtime import Runtime


async def update_location(runtime: Runtime, access: Access, changes: LocationUpdate) -> None:
    async with runtime.database.transaction() as session:
        location = await lock_location(session, access.location.id)
        require_not_offline(location)
        if changes.name is not None:
            location.name = changes.name
        if changes.layout is not None:
            location.layout = changes.layout.model_dump(mode="json")
    # The extender advice follows from the layout.
    await runtime.events.publish(location.id, Topic.LOCATION, Topic.NODES)
