"""The invitee's side of an invite. Only `accept_invite` consumes a code."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.accounts.models import User
from trellis.activity.models import ActivityAction
from trellis.activity.recording import ActivityRecorder
from trellis.admins.codes import hash_code
from trellis.admins.models import Invite, InviteStatus
from trellis.admins.schemas import InvitePreview
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.core.rate_limits import Quota
from trellis.locations.models import AdminMembership, AdminRole, Location
from trellis.locations.schemas import LocationResponse
from trellis.locations.service import get_location, lock_location, require_location_capacity
from trellis.runtime import Runtime


async def preview_invite(runtime: Runtime, user: User, code: str) -> InvitePreview:
    return await build_preview(runtime, await _find_own_invite(runtime, user, code))


async def accept_invite(runtime: Runtime, user: User, code: str) -> LocationResponse:
    location_id = (await _find_own_invite(runtime, user, code)).location_id
    async with runtime.database.transaction() as session:
        await lock_location(session, location_id)
        await require_location_capacity(session, user.id, location_id)
        # Read again under the locks: a concurrent request may have revoked or accepted it.
        now = runtime.clock.now()
        invite = await _get_open_invite(session, code, now)
        invite.status = InviteStatus.ACCEPTED
        session.add(
            AdminMembership(
                location_id=location_id, user_id=user.id, role=AdminRole.ADMIN, added_at=now
            )
        )
        activity = ActivityRecorder(location_id, user.id, runtime.clock)
        activity.record(session, ActivityAction.INVITE_ACCEPTED)
    await runtime.events.publish_access_change(user.id)
    await runtime.events.publish(location_id, Topic.ADMINS)
    return await get_location(runtime, user.id, location_id)


async def find_open_invite(runtime: Runtime, code: str, requester: str) -> Invite:
    """Look `code` up, as one of the limited attempts of `requester`, a user id or an IP address."""
    quota = Quota(runtime.settings.invite_lookup_rate_limit, f"invite-lookup:{requester}")
    await runtime.rate_limiter.count_attempt(quota)
    async with runtime.database.read() as session:
        return await _get_open_invite(session, code, runtime.clock.now())


async def build_preview(runtime: Runtime, invite: Invite) -> InvitePreview:
    query = (
        select(
            Location.name.label("location_name"),
            User.email.label("inviter_email"),
            User.display_name.label("inviter_name"),
            Invite.expires_at,
        )
        .join_from(Invite, Location)
        .join(User, User.id == Invite.inviter_id)
        .where(Invite.id == invite.id)
    )
    async with runtime.database.read() as session:
        row = (await session.execute(query)).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.INVITE_REVOKED, "The invite's sender or location was deleted")
    return InvitePreview.model_validate(row)


async def _find_own_invite(runtime: Runtime, user: User, code: str) -> Invite:
    invite = await find_open_invite(runtime, code, str(user.id))
    if invite.email != user.email:
        raise ApiError(ErrorCode.INVITE_WRONG_ACCOUNT, "The invite is for another e-mail address")
    return invite


async def _get_open_invite(session: AsyncSession, code: str, now: datetime) -> Invite:
    invite = await session.scalar(select(Invite).where(Invite.code_hash == hash_code(code)))
    if invite is None:
        raise ApiError(ErrorCode.INVITE_NOT_FOUND, "No invite has this code")
    if invite.status is InviteStatus.ACCEPTED:
        raise ApiError(ErrorCode.INVITE_ACCEPTED, "The invite has been accepted")
    if invite.status is InviteStatus.REVOKED:
        raise ApiError(ErrorCode.INVITE_REVOKED, "The invite has been revoked")
    if invite.expires_at <= now:
        raise ApiError(ErrorCode.INVITE_EXPIRED, "The invite has expired")
    return invite
