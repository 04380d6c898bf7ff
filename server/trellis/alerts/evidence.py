"""The series that an alert's chart draws."""

from collections import Counter
from collections.abc import Mapping
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.alerts.disconnections import load_disconnections
from trellis.alerts.models import Alert, AlertRule, LinkSample
from trellis.alerts.observations import load_download_results
from trellis.alerts.schemas import AlertEvidence, EvidenceKind, EvidencePoint
from trellis.devices.history_models import SIGNAL_SAMPLE_INTERVAL, SignalSample

MAX_SPEED_POINT_COUNT = 14
DISCONNECTION_INTERVAL_COUNT = 12
MIN_DISCONNECTION_INTERVAL = timedelta(minutes=1)


async def load_evidence(session: AsyncSession, alert: Alert, now: datetime) -> AlertEvidence | None:
    """Return None if the rule has no series, or if too little of it is left to draw."""
    end = alert.resolved_at or now
    match alert.rule:
        case AlertRule.EXTENDER_WEAK_LINK | AlertRule.EXTENDER_OFFLINE:
            kind = EvidenceKind.SIGNAL_DBM
            points = await _load_signal(session, LinkSample, {"node_id": alert.node_id}, end)
        case AlertRule.DEVICE_WEAK_SIGNAL:
            kind = EvidenceKind.SIGNAL_DBM
            points = await _load_signal(session, SignalSample, {"device_id": alert.device_id}, end)
        case AlertRule.SLOW_INTERNET:
            kind = EvidenceKind.DOWNLOAD_MBPS
            results = await load_download_results(session, alert.location_id, end)
            points = [EvidencePoint(at=at, value=mbps) for at, mbps in results]
            points = points[-MAX_SPEED_POINT_COUNT:]
        case AlertRule.GATEWAY_UNSTABLE:
            kind = EvidenceKind.DISCONNECTION_COUNT
            points = await _count_disconnections(session, alert, end)
        case _:
            return None
    if len(points) < 2:
        return None
    return AlertEvidence(kind=kind, threshold=alert.threshold, points=points)


async def _load_signal(
    session: AsyncSession,
    model: type[LinkSample] | type[SignalSample],
    key: Mapping[str, object],
    end: datetime,
) -> list[EvidencePoint]:
    rows = await session.execute(
        select(model.sampled_at, model.signal_dbm)
        .filter_by(**key)
        .where(model.sampled_at <= end)
        .order_by(model.sampled_at)
    )
    points: list[EvidencePoint] = []
    for sampled_at, signal_dbm in rows:
        if points and sampled_at - points[-1].at > SIGNAL_SAMPLE_INTERVAL:
            points.append(EvidencePoint(at=points[-1].at + SIGNAL_SAMPLE_INTERVAL, value=None))
        points.append(EvidencePoint(at=sampled_at, value=signal_dbm))
    return points


async def _count_disconnections(
    session: AsyncSession, alert: Alert, end: datetime
) -> list[EvidencePoint]:
    span = end - alert.started_at
    interval = MIN_DISCONNECTION_INTERVAL * (
        span // (MIN_DISCONNECTION_INTERVAL * DISCONNECTION_INTERVAL_COUNT) + 1
    )
    counts = Counter(
        (end - disconnection.started_at) // interval
        for disconnection in await load_disconnections(session, alert.location_id)
        if alert.started_at <= disconnection.started_at <= end
    )
    return [
        EvidencePoint(at=end - interval * (age + 1), value=counts[age])
        for age in reversed(range(DISCONNECTION_INTERVAL_COUNT if counts else 0))
    ]
