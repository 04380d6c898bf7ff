"""A location's admins. No change here needs the gateway, so each works while it is offline."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.accounts.models import User
from trellis.activity.models import ActivityAction
from trellis.admins.models import OPEN_STATUSES, Invite, InviteStatus
from trellis.admins.schemas import Admin, AdminList, PendingInvite
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.locations.access import Access
from trellis.locations.models import AdminMembership, AdminRole, Location
from trellis.locations.service import create_not_found_error, lock_location, lock_owned_location
from trellis.runtime import Runtime

MAX_ADMIN_COUNT = 5

SELECT_ADMINS = (
    select(
        AdminMembership.user_id,
        AdminMembership.role,
        AdminMembership.added_at,
        User.email,
        User.display_name,
        User.phone_number,
    )
    .join(User)
    .order_by(AdminMembership.role != AdminRole.OWNER, AdminMembership.added_at)
)


async def list_admins(runtime: Runtime, access: Access) -> AdminList:
    location_id = access.location.id
    async with runtime.database.read() as session:
        rows = await session.execute(
            SELECT_ADMINS.where(AdminMembership.location_id == location_id)
        )
        invites = await session.scalars(
            select(Invite)
            .where(
                Invite.location_id == location_id,
                Invite.status == InviteStatus.PENDING,
                Invite.expires_at > runtime.clock.now(),
            )
            .order_by(Invite.created_at)
        )
    return AdminList(
        admins=[
            Admin(**row._asdict(), is_current_user=row.user_id == access.user_id) for row in rows
        ],
        invites=[PendingInvite.model_validate(invite) for invite in invites],
        max_admin_count=MAX_ADMIN_COUNT,
    )


async def remove_admin(runtime: Runtime, access: Access, user_id: UUID) -> None:
    async with runtime.database.transaction() as session:
        location = await lock_member_location(session, access)
        if user_id == location.owner_id == access.user_id:
            raise ApiError(ErrorCode.OWNER_CANNOT_LEAVE, "Transfer the ownership before leaving")
        if user_id == location.owner_id:
            raise ApiError(ErrorCode.OWNER_NOT_REMOVABLE, f"userId {user_id} is the owner")
        await end_membership(session, await _get_membership(session, location.id, user_id))
        action = (
            ActivityAction.ADMIN_LEFT if user_id == access.user_id else ActivityAction.ADMIN_REMOVED
        )
        access.activity.record(session, action, user_id=user_id)
    await runtime.events.publish_access_change(user_id)
    await runtime.events.publish(location.id, Topic.ADMINS)


async def end_membership(session: AsyncSession, membership: AdminMembership) -> None:
    """Delete `membership` and revoke its user's invites. The location must be locked."""
    await session.delete(membership)
    await session.execute(
        update(Invite)
        .where(
            Invite.location_id == membership.location_id,
            Invite.inviter_id == membership.user_id,
            Invite.status.in_(OPEN_STATUSES),
        )
        .values(status=InviteStatus.REVOKED)
    )


async def transfer_ownership(runtime: Runtime, access: Access, user_id: UUID) -> None:
    async with runtime.database.transaction() as session:
        location = await lock_owned_location(session, access)
        previous_owner = await _get_membership(session, location.id, access.user_id)
        new_owner = await _get_membership(session, location.id, user_id)
        previous_owner.role = AdminRole.ADMIN
        new_owner.role = AdminRole.OWNER
        location.owner_id = user_id
        access.activity.record(session, ActivityAction.OWNERSHIP_TRANSFERRED, user_id=user_id)
    await runtime.events.publish(location.id, Topic.ADMINS, Topic.LOCATION)


async def lock_member_location(session: AsyncSession, access: Access) -> Location:
    """Check the membership under the lock, since a removal may have completed after `access`."""
    location = await lock_location(session, access.location.id)
    if await session.get(AdminMembership, (location.id, access.user_id)) is None:
        raise create_not_found_error(location.id)
    return location


async def _get_membership(
    session: AsyncSession, location_id: UUID, user_id: UUID
) -> AdminMembership:
    membership = await session.get(AdminMembership, (location_id, user_id))
    if membership is None:
        raise ApiError(ErrorCode.ADMIN_NOT_FOUND, f"The location has no admin {user_id}")
    return membership
