"""Opens, updates and resolves alerts so that they match what the rules find."""

from collections.abc import AsyncIterator, Collection, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.alerts.catalog import RULES
from trellis.alerts.findings import Finding
from trellis.alerts.mail import queue_mails
from trellis.alerts.models import (
    Alert,
    AlertCondition,
    AlertRead,
    AlertResolution,
    AlertRule,
    AlertStatus,
)
from trellis.core.events import Topic
from trellis.locations.models import Location, LocationStatus
from trellis.locations.service import lock_location_if_present
from trellis.runtime import Runtime


def close_alert(alert: Alert, resolution: AlertResolution, now: datetime) -> None:
    if alert.status is AlertStatus.OPEN:
        alert.status, alert.resolution, alert.resolved_at = AlertStatus.RESOLVED, resolution, now


@dataclass
class AlertEditor:
    """A location's alerts, under the lock of its row."""

    session: AsyncSession
    location: Location
    now: datetime
    conditions: dict[str, AlertCondition]
    has_changes: bool = False

    def schedule_check(self, timestamp: datetime) -> None:
        """Have the rules evaluated again at `timestamp`, unless they will be sooner."""
        self.location.next_alert_check_at = min(
            timestamp, self.location.next_alert_check_at or timestamp
        )

    async def store_findings(
        self, rules: Collection[AlertRule], findings: Sequence[Finding]
    ) -> None:
        """`findings` is complete for `rules`: any other cause of those rules has cleared."""
        subjects = {finding.subject for finding in findings}
        for condition in list(self.conditions.values()):
            if condition.rule in rules and condition.subject not in subjects:
                await self._clear_condition(condition)
        for finding in findings:
            await self._store_finding(finding)

    async def _clear_condition(self, condition: AlertCondition) -> None:
        if condition.alert:
            close_alert(condition.alert, AlertResolution.CLEARED, self.now)
            self.has_changes = True
        del self.conditions[condition.subject]
        await self.session.delete(condition)

    async def _store_finding(self, finding: Finding) -> None:
        condition = self.conditions.get(finding.subject) or self._add_condition(finding)
        condition.rule = finding.rule
        if finding.expires_at:
            self.schedule_check(finding.expires_at)
        if condition.alert and not _is_new_problem(condition.alert, finding):
            await self._update_alert(condition.alert, finding)
            return
        condition.started_at = finding.started_at or condition.started_at
        opens_at = condition.started_at + finding.delay
        if opens_at > self.now:
            self.schedule_check(opens_at)
        else:
            condition.alert = await self._open_alert(finding, condition.started_at)
            self.has_changes = True

    def _add_condition(self, finding: Finding) -> AlertCondition:
        condition = AlertCondition(
            location_id=self.location.id, subject=finding.subject, started_at=self.now, alert=None
        )
        self.session.add(condition)
        self.conditions[finding.subject] = condition
        return condition

    async def _open_alert(self, finding: Finding, started_at: datetime) -> Alert:
        if alert := await self._find_recently_cleared_alert(finding):
            _copy_finding(alert, finding)
            _reopen_alert(alert)
            if finding.is_recurrence_announced:
                await self._announce_again(alert)
            return alert
        alert = Alert(
            id=uuid4(),
            location_id=self.location.id,
            subject=finding.subject,
            started_at=started_at,
            created_at=self.now,
        )
        _copy_finding(alert, finding)
        self.session.add(alert)
        await self.session.flush()
        if finding.is_mailed:
            await queue_mails(self.session, alert)
        return alert

    async def _update_alert(self, alert: Alert, finding: Finding) -> None:
        is_escalated = RULES[finding.rule].severity_rank > RULES[alert.rule].severity_rank
        _copy_finding(alert, finding)
        self.has_changes |= self.session.is_modified(alert)
        if is_escalated:
            _reopen_alert(alert)
            await self._announce_again(alert)

    async def _announce_again(self, alert: Alert) -> None:
        alert.created_at = self.now
        await self.session.execute(delete(AlertRead).where(AlertRead.alert_id == alert.id))

    async def _find_recently_cleared_alert(self, finding: Finding) -> Alert | None:
        if finding.recurrence_window is None:
            return None
        return await self.session.scalar(
            select(Alert)
            .where(
                Alert.location_id == self.location.id,
                Alert.subject == finding.subject,
                Alert.resolution == AlertResolution.CLEARED,
                Alert.resolved_at > self.now - finding.recurrence_window,
            )
            .order_by(Alert.resolved_at.desc())
            .limit(1)
        )


@asynccontextmanager
async def edit_alerts(runtime: Runtime, location_id: UUID) -> AsyncIterator[AlertEditor | None]:
    """Yield None for a location that is in setup or was deleted."""
    async with runtime.database.transaction() as session:
        location = await lock_location_if_present(session, location_id)
        if location is None or location.status is LocationStatus.SETUP:
            yield None
            return
        conditions = await session.scalars(
            select(AlertCondition).filter_by(location_id=location_id)
        )
        editor = AlertEditor(
            session, location, runtime.clock.now(), {item.subject: item for item in conditions}
        )
        yield editor
    if editor.has_changes:
        await runtime.events.publish(location_id, Topic.ALERTS)


def _is_new_problem(alert: Alert, finding: Finding) -> bool:
    """Marking repeated drops resolved must not silence the outage that follows them."""
    return (
        alert.resolution is AlertResolution.MARKED
        and finding.rule is not alert.rule
        and RULES[finding.rule].severity is RULES[alert.rule].severity
    )


def _reopen_alert(alert: Alert) -> None:
    alert.status, alert.resolution, alert.resolved_at = AlertStatus.OPEN, None, None


def _copy_finding(alert: Alert, finding: Finding) -> None:
    alert.rule = finding.rule
    alert.title, alert.summary, alert.steps = finding.title, finding.summary, list(finding.steps)
    alert.node_id, alert.device_id = finding.node_id, finding.device_id
    alert.threshold = finding.threshold
