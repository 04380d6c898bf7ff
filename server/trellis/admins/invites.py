"""Sending and revoking invites.

An invite is reserved, mailed and then confirmed. The reservation keeps the admin limit exact under
concurrent requests, while no database connection waits for the SMTP server.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.accounts.models import User
from trellis.activity.models import ActivityAction
from trellis.admins.codes import generate_code, hash_code
from trellis.admins.models import OPEN_STATUSES, Invite, InviteStatus
from trellis.admins.schemas import PendingInvite
from trellis.admins.service import MAX_ADMIN_COUNT, lock_member_location
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.core.mail import SEND_TIMEOUT_SECONDS
from trellis.core.rate_limits import Quota
from trellis.locations.access import Access
from trellis.locations.models import AdminMembership
from trellis.locations.service import require_not_offline, require_setup_complete
from trellis.runtime import Runtime

INVITE_LIFETIME = timedelta(days=7)
# Frees the slot of a request whose process ended during the delivery.
RESERVATION_LIFETIME = timedelta(seconds=3 * SEND_TIMEOUT_SECONDS)
# Mail clients decode some character sequences in a subject, so it holds no user's text.
SUBJECT = "You’re invited to manage a Wi-Fi network with Trellis"


async def send_invite(runtime: Runtime, access: Access, email: str) -> PendingInvite:
    code = generate_code()
    quota = Quota(runtime.settings.invite_rate_limit, f"invite:{access.user_id}")
    async with runtime.rate_limiter.count_success(quota):
        invite, inviter = await _reserve_invite(runtime, access, email, code)
        try:
            await runtime.mailer.send_mail(
                email,
                SUBJECT,
                "invite",
                code=code,
                link=f"{str(runtime.settings.public_url).rstrip('/')}/invite/{code}",
                email=email,
                inviter_name=inviter.display_name,
                inviter_email=inviter.email,
                location_name=access.location.name,
                lifetime_days=INVITE_LIFETIME.days,
            )
        except ApiError:
            async with runtime.database.transaction() as session:
                await session.execute(delete(Invite).where(Invite.id == invite.id))
            raise
    invite = await _confirm_invite(runtime, access, invite.id)
    await runtime.events.publish(access.location.id, Topic.ADMINS)
    return PendingInvite.model_validate(invite)


async def revoke_invite(runtime: Runtime, access: Access, invite_id: UUID) -> None:
    async with runtime.database.transaction() as session:
        invite = await _lock_invite(session, access, invite_id)
        if invite.status is InviteStatus.ACCEPTED:
            raise ApiError(ErrorCode.INVITE_ACCEPTED, f"inviteId {invite_id} has been accepted")
        if invite.status is not InviteStatus.REVOKED:
            access.activity.record(session, ActivityAction.INVITE_REVOKED, invite_id=invite.id)
        invite.status = InviteStatus.REVOKED
    await runtime.events.publish(access.location.id, Topic.ADMINS)


async def _reserve_invite(
    runtime: Runtime, access: Access, email: str, code: str
) -> tuple[Invite, User]:
    """Return the reserved invite and its sender."""
    async with runtime.database.transaction() as session:
        location = await lock_member_location(session, access)
        require_setup_complete(location)
        require_not_offline(location)
        now = runtime.clock.now()
        await _require_free_slot(session, location.id, email, now)
        invite = Invite(
            location_id=location.id,
            inviter_id=access.user_id,
            email=email,
            code_hash=hash_code(code),
            status=InviteStatus.SENDING,
            created_at=now,
            expires_at=now + RESERVATION_LIFETIME,
        )
        session.add(invite)
        return invite, await session.get_one(User, access.user_id)


async def _require_free_slot(
    session: AsyncSession, location_id: UUID, email: str, now: datetime
) -> None:
    admin_query = select(User.email).join(AdminMembership).filter_by(location_id=location_id)
    invitee_query = select(Invite.email).where(
        Invite.location_id == location_id, Invite.status.in_(OPEN_STATUSES), Invite.expires_at > now
    )
    admin_emails = set(await session.scalars(admin_query))
    invitee_emails = set(await session.scalars(invitee_query))
    if email in admin_emails:
        raise ApiError(ErrorCode.ALREADY_ADMIN, "email belongs to an admin of the location")
    if email in invitee_emails:
        raise ApiError(ErrorCode.ALREADY_INVITED, "email has a pending invite to the location")
    if len(admin_emails) + len(invitee_emails) >= MAX_ADMIN_COUNT:
        raise ApiError(
            ErrorCode.ADMIN_LIMIT_REACHED,
            f"A location can have at most {MAX_ADMIN_COUNT} admins and pending invites",
        )


async def _confirm_invite(runtime: Runtime, access: Access, invite_id: UUID) -> Invite:
    async with runtime.database.transaction() as session:
        invite = await _lock_invite(session, access, invite_id)
        if invite.expires_at <= runtime.clock.now():
            raise ApiError(ErrorCode.MAIL_FAILED, "The reservation expired during the delivery")
        # A fast invitee has accepted it already.
        if invite.status is InviteStatus.SENDING:
            invite.status = InviteStatus.PENDING
            invite.expires_at = invite.created_at + INVITE_LIFETIME
        access.activity.record(session, ActivityAction.INVITE_SENT, invite_id=invite.id)
    return invite


async def _lock_invite(session: AsyncSession, access: Access, invite_id: UUID) -> Invite:
    location = await lock_member_location(session, access)
    invite = await session.get(Invite, invite_id, with_for_update=True)
    if invite is None or invite.location_id != location.id:
        raise ApiError(ErrorCode.INVITE_NOT_FOUND, f"The location has no invite {invite_id}")
    return invite
