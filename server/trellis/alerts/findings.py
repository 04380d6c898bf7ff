from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from trellis.alerts.models import AlertRule


@dataclass(frozen=True, kw_only=True)
class Finding:
    """A cause that a rule sees now, in the words of its alert."""

    rule: AlertRule
    # Unique in a location. Rules that describe one incident share a subject, and so one alert.
    subject: str
    title: str
    summary: str
    steps: tuple[str, ...]
    node_id: UUID | None = None
    device_id: UUID | None = None
    threshold: float | None = None
    is_mailed: bool = False

    # None if the cause began when it was first found.
    started_at: datetime | None = None
    # How long the cause must last before the alert opens.
    delay: timedelta = timedelta(0)
    # When the passing of time alone changes this finding.
    expires_at: datetime | None = None
    # A cause that recurs this soon after clearing continues its alert, without another mail.
    recurrence_window: timedelta | None = None
    # Whether such a recurrence makes the alert new and unread again.
    is_recurrence_announced: bool = True
