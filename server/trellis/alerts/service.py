"""What an admin does with alerts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, literal, select
from sqlalchemy.dialects.postgresql import insert

from trellis.activity.models import ActivityAction
from trellis.alerts.lifecycle import close_alert
from trellis.alerts.models import Alert, AlertRead, AlertResolution, AlertStatus
from trellis.alerts.queries import get_alert
from trellis.core.events import Topic
from trellis.locations.access import Access
from trellis.locations.service import lock_location, require_not_offline
from trellis.runtime import Runtime


async def resolve_alert(runtime: Runtime, access: Access, alert_id: UUID) -> None:
    """The alert's condition remains, so it returns only after its cause clears and recurs."""
    async with runtime.database.transaction() as session:
        location = await lock_location(session, access.location.id)
        require_not_offline(location)
        alert = await get_alert(session, location.id, alert_id)
        if alert.status is AlertStatus.OPEN:
            access.activity.record(session, ActivityAction.ALERT_RESOLVED, alert.title)
        close_alert(alert, AlertResolution.MARKED, runtime.clock.now())
    await runtime.events.publish(location.id, Topic.ALERTS)


async def mark_read(runtime: Runtime, access: Access, alert_id: UUID) -> None:
    async with runtime.database.read() as session:
        await get_alert(session, access.location.id, alert_id)
    await _store_reads(runtime, access, Alert.id == alert_id)


async def mark_all_read(runtime: Runtime, access: Access, created_until: datetime) -> None:
    is_listed = (Alert.status == AlertStatus.OPEN) & (Alert.created_at <= created_until)
    await _store_reads(runtime, access, is_listed)


async def _store_reads(runtime: Runtime, access: Access, condition: ColumnElement[bool]) -> None:
    rows = select(Alert.id, literal(access.user_id)).where(
        Alert.location_id == access.location.id, condition
    )
    async with runtime.database.transaction() as session:
        await session.execute(
            insert(AlertRead).from_select(["alert_id", "user_id"], rows).on_conflict_do_nothing()
        )
    # For the user's other phones.
    await runtime.events.publish(access.location.id, Topic.ALERTS)
