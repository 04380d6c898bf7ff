"""Deletes an account, the locations that only it administers, and every copy of its address."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.accounts.models import User
from trellis.accounts.schemas import AffectedLocation, DeletionOutcome
from trellis.activity.models import ActivityAction
from trellis.activity.recording import ActivityRecorder
from trellis.admins.models import Invite
from trellis.admins.service import end_membership
from trellis.auth.models import SignInCode
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.locations.deletion import delete_location
from trellis.locations.models import AdminMembership, Location
from trellis.runtime import Runtime


async def preview_deletion(runtime: Runtime, user_id: UUID) -> list[AffectedLocation]:
    async with runtime.database.read() as session:
        return await _list_affected_locations(session, user_id)


async def delete_account(runtime: Runtime, user: User) -> None:
    async with runtime.database.transaction() as session:
        # Locations are locked before users everywhere. The user's lock stops further joins, and
        # the second call covers a location that was joined in between.
        await _lock_locations(session, user.id)
        await session.execute(select(User.id).where(User.id == user.id).with_for_update())
        locations = {location.id: location for location in await _lock_locations(session, user.id)}

        affected_locations = await _list_affected_locations(session, user.id)
        if any(entry.outcome is DeletionOutcome.BLOCKING for entry in affected_locations):
            raise ApiError(
                ErrorCode.ACCOUNT_DELETION_BLOCKED, "The user owns a location with other admins"
            )
        for entry in affected_locations:
            if entry.outcome is DeletionOutcome.DELETED:
                await delete_location(session, locations[entry.id])
            else:
                membership = await session.get_one(AdminMembership, (entry.id, user.id))
                await end_membership(session, membership)
                activity = ActivityRecorder(entry.id, None, runtime.clock)
                activity.record(session, ActivityAction.ADMIN_LEFT)

        inviting_location_ids = await session.scalars(
            delete(Invite).where(Invite.email == user.email).returning(Invite.location_id)
        )
        await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
        await session.execute(delete(User).where(User.id == user.id))
    await runtime.events.publish_access_change(user.id)
    for location_id in {*locations, *inviting_location_ids}:
        await runtime.events.publish(location_id, Topic.ADMINS)


async def _lock_locations(session: AsyncSession, user_id: UUID) -> Sequence[Location]:
    locations = await session.scalars(
        select(Location)
        .join(AdminMembership)
        .where(AdminMembership.user_id == user_id)
        # One order for all transactions prevents a deadlock between two deletions.
        .order_by(Location.id)
        .with_for_update(of=Location, key_share=True)
    )
    return locations.all()


async def _list_affected_locations(session: AsyncSession, user_id: UUID) -> list[AffectedLocation]:
    own_location_ids = select(AdminMembership.location_id).filter_by(user_id=user_id)
    rows = await session.execute(
        select(Location.id, Location.name, Location.owner_id, func.count())
        .join(AdminMembership)
        .where(Location.id.in_(own_location_ids))
        .group_by(Location.id)
        .order_by(Location.created_at)
    )
    return [
        AffectedLocation(
            id=location_id,
            name=name,
            other_admin_count=admin_count - 1,
            outcome=_get_outcome(is_owner=owner_id == user_id, admin_count=admin_count),
        )
        for location_id, name, owner_id, admin_count in rows
    ]


def _get_outcome(*, is_owner: bool, admin_count: int) -> DeletionOutcome:
    if not is_owner:
        return DeletionOutcome.LEFT
    return DeletionOutcome.DELETED if admin_count == 1 else DeletionOutcome.BLOCKING
