"""Deletes a location with all of its data. It needs no gateway."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.events import Topic
from trellis.equipment.claims import release_equipment
from trellis.locations.access import Access
from trellis.locations.models import AdminMembership, Location
from trellis.locations.service import lock_owned_location
from trellis.runtime import Runtime


async def delete_owned_location(runtime: Runtime, access: Access) -> None:
    async with runtime.database.transaction() as session:
        location = await lock_owned_location(session, access)
        member_ids = await delete_location(session, location)
    await publish_deletion(runtime, location.id, member_ids)


async def delete_location(session: AsyncSession, location: Location) -> Sequence[UUID]:
    """Delete the locked `location`, and return its members' user ids for `publish_deletion`."""
    await release_equipment(session, location.id)
    member_ids = await session.scalars(
        delete(AdminMembership)
        .where(AdminMembership.location_id == location.id)
        .returning(AdminMembership.user_id)
    )
    await session.execute(delete(Location).where(Location.id == location.id))
    return member_ids.all()


async def publish_deletion(runtime: Runtime, location_id: UUID, member_ids: Sequence[UUID]) -> None:
    """Call after the commit. It closes the members' sockets, and their apps then refetch."""
    await runtime.events.publish(location_id, Topic.LOCATION)
    for user_id in member_ids:
        await runtime.events.publish_access_change(user_id)
