from datetime import datetime
from enum import StrEnum
from uuid import UUID

from trellis.alerts.catalog import AlertCategory, AlertScreen, AlertSeverity
from trellis.alerts.models import AlertResolution, AlertRule, AlertStatus
from trellis.core.schemas import ApiModel, Timestamp


class AlertResponse(ApiModel):
    id: UUID
    location_id: UUID
    rule: AlertRule
    category: AlertCategory
    severity: AlertSeverity
    title: str
    summary: str
    steps: list[str]
    screen: AlertScreen
    # Null after the node or the device was removed.
    node_id: UUID | None
    device_id: UUID | None
    status: AlertStatus
    resolution: AlertResolution | None
    is_read: bool
    started_at: datetime
    created_at: datetime
    resolved_at: datetime | None


class EvidenceKind(StrEnum):
    SIGNAL_DBM = "signal_dbm"
    DOWNLOAD_MBPS = "download_mbps"
    DISCONNECTION_COUNT = "disconnection_count"


class EvidencePoint(ApiModel):
    at: datetime
    # Null where nothing was measured.
    value: float | None


class AlertEvidence(ApiModel):
    kind: EvidenceKind
    threshold: float | None
    points: list[EvidencePoint]


class AlertDetail(AlertResponse):
    evidence: AlertEvidence | None


class AlertPage(ApiModel):
    items: list[AlertResponse]
    next_cursor: UUID | None


class AlertOverview(ApiModel):
    open_count: int
    # Of the open alerts.
    unread_count: int
    # The newest of the most severe open alerts.
    top_alert: AlertResponse | None


class ReadAllRequest(ApiModel):
    # The `createdAt` of the newest alert on the user's screen. Newer ones stay unread.
    created_until: Timestamp


class AlertCoverage(ApiModel):
    # The rules for which the gateway lacks a capability.
    unsupported_rules: list[AlertRule]
    security_checked_at: datetime | None


class SecurityCheckResult(ApiModel):
    # Includes the problems whose alerts were marked resolved.
    problem_count: int


class PushMessage(ApiModel):
    alert_id: UUID
    location_id: UUID
    location_name: str
    title: str
    summary: str
    created_at: datetime
