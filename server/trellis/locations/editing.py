"""A location's name and layout."""

from sqlalchemy.ext.asyncio import AsyncSession

from trellis.activity.models import ActivityAction
from trellis.core.events import Topic
from trellis.locations.access import Access
from trellis.locations.layout import Layout
from trellis.locations.models import Location
from trellis.locations.schemas import LocationUpdate
from trellis.locations.service import lock_location, require_not_offline
from trellis.runtime import Runtime


async def update_location(runtime: Runtime, access: Access, changes: LocationUpdate) -> None:
    async with runtime.database.transaction() as session:
        location = await lock_location(session, access.location.id)
        require_not_offline(location)
        if changes.name is not None:
            rename_location(session, access, location, changes.name)
        if changes.layout is not None:
            set_layout(session, access, location, changes.layout)
    # The extender advice follows from the layout.
    await runtime.events.publish(location.id, Topic.LOCATION, Topic.NODES)


def rename_location(session: AsyncSession, access: Access, location: Location, name: str) -> None:
    access.activity.record_rename(session, ActivityAction.LOCATION_RENAMED, location.name, name)
    location.name = name


def set_layout(session: AsyncSession, access: Access, location: Location, layout: Layout) -> None:
    values = layout.model_dump(mode="json")
    if values != location.layout:
        access.activity.record(session, ActivityAction.LAYOUT_CHANGED)
        location.layout = values
