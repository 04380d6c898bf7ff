"""Alert mails. They are queued with their alert, and retried until SMTP accepts them."""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, insert, literal, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.accounts.models import User
from trellis.alerts.catalog import RULES
from trellis.alerts.models import Alert, AlertMail, AlertStatus
from trellis.alerts.rules.devices import DEVICE_RULES
from trellis.core.errors import ApiError
from trellis.locations.models import AdminMembership, Location
from trellis.runtime import Runtime

BATCH_SIZE = 10
# Multiplied by the attempt's number, so the last attempt is about three hours after the first.
RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 20
# A party, or a device that keeps changing its address, must not flood the admins' inboxes.
MAX_DEVICE_MAILS_PER_HOUR = 10


async def queue_mails(session: AsyncSession, alert: Alert) -> None:
    """Queue one mail for each admin of the alert's location."""
    if alert.rule in DEVICE_RULES:
        recent_count = await session.scalar(
            select(func.count()).where(
                Alert.location_id == alert.location_id,
                Alert.rule.in_(DEVICE_RULES),
                Alert.created_at > alert.created_at - timedelta(hours=1),
            )
        )
        if (recent_count or 0) > MAX_DEVICE_MAILS_PER_HOUR:
            return
    rows = select(literal(alert.id), AdminMembership.user_id, literal(alert.created_at)).where(
        AdminMembership.location_id == alert.location_id
    )
    await session.execute(insert(AlertMail).from_select(["alert_id", "user_id", "due_at"], rows))


async def send_due_mails(runtime: Runtime) -> None:
    while mails := await _claim_due_mails(runtime):
        await asyncio.gather(*(_deliver_mail(runtime, mail) for mail in mails))


def build_alert_url(runtime: Runtime, location_id: UUID, alert_id: UUID) -> str:
    return f"{str(runtime.settings.public_url).rstrip('/')}/alert/{location_id}/{alert_id}"


async def _claim_due_mails(runtime: Runtime) -> list[AlertMail]:
    now = runtime.clock.now()
    key = (AlertMail.alert_id, AlertMail.user_id)
    due_keys = (
        select(*key)
        .where(AlertMail.due_at <= now)
        .order_by(AlertMail.due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with runtime.database.transaction() as session:
        mails = list(
            await session.scalars(
                update(AlertMail)
                .where(tuple_(*key).in_(due_keys))
                .values(attempt_count=AlertMail.attempt_count + 1)
                .returning(AlertMail)
            )
        )
        for mail in mails:
            mail.due_at = now + RETRY_DELAY * mail.attempt_count
    return mails


async def _deliver_mail(runtime: Runtime, mail: AlertMail) -> None:
    async with runtime.database.read() as session:
        # No row remains if the alert was resolved, or the admin removed, while the mail waited.
        result = await session.execute(
            select(Alert, Location.name, User)
            .join(Location, Location.id == Alert.location_id)
            .join(AdminMembership, AdminMembership.location_id == Location.id)
            .join(User, User.id == AdminMembership.user_id)
            .where(
                Alert.id == mail.alert_id,
                Alert.status == AlertStatus.OPEN,
                AdminMembership.user_id == mail.user_id,
            )
        )
        row = result.one_or_none()
    try:
        if row:
            await _send_mail(runtime, *row)
    except ApiError:
        if mail.attempt_count < MAX_ATTEMPT_COUNT:
            return
    async with runtime.database.transaction() as session:
        await session.execute(
            delete(AlertMail).filter_by(alert_id=mail.alert_id, user_id=mail.user_id)
        )


async def _send_mail(runtime: Runtime, alert: Alert, location_name: str, user: User) -> None:
    await runtime.mailer.send_mail(
        user.email,
        f"{location_name}: {alert.title}",
        "alert",
        alert=alert,
        definition=RULES[alert.rule],
        location_name=location_name,
        link=build_alert_url(runtime, alert.location_id, alert.id),
    )
