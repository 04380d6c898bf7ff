"""Loads what gateways have reported, and passes it to the rules."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.alerts.findings import Finding
from trellis.alerts.models import Alert, AlertCondition, AlertRule
from trellis.alerts.rules import devices as device_rules
from trellis.alerts.rules import signals
from trellis.alerts.rules.speed import MEDIAN_PERIOD, DownloadResult
from trellis.devices.merge_suggestions import find_merge_suggestions
from trellis.devices.models import Device
from trellis.equipment.models import Node, NodeRole
from trellis.equipment.signal_quality import WEAK_DEVICE_SIGNAL_DBM
from trellis.locations.models import Location
from trellis.speed_tests.models import SpeedTest, SpeedTestKind, SpeedTestStatus

WEAK_DEVICES_QUERY = select(Device).where(
    Device.location_id == bindparam("location_id"),
    Device.type.in_(signals.STATIONARY_TYPES),
    or_(Device.signal_dbm < WEAK_DEVICE_SIGNAL_DBM, Device.id.in_(bindparam("alerted_ids"))),
)


def get_gateway_node_id(nodes: Sequence[Node]) -> UUID | None:
    return next((node.id for node in nodes if node.role is NodeRole.GATEWAY), None)


async def detect_signal_problems(
    session: AsyncSession,
    location_id: UUID,
    nodes: Sequence[Node],
    conditions: Collection[AlertCondition],
    now: datetime,
) -> list[Finding]:
    alerts = [condition.alert for condition in conditions if condition.alert]
    alerted_subjects = {alert.subject for alert in alerts}
    alerted_ids = [
        alert.device_id for alert in alerts if alert.rule is AlertRule.DEVICE_WEAK_SIGNAL
    ]
    parameters = {"location_id": location_id, "alerted_ids": alerted_ids}
    devices = await session.scalars(WEAK_DEVICES_QUERY, parameters)
    return [
        *signals.find_extender_problems(nodes, alerted_subjects, now),
        *signals.find_weak_devices(devices.all(), alerted_subjects, now),
    ]


async def load_arrivals(
    session: AsyncSession, location_id: UUID, now: datetime
) -> list[tuple[Device, bool]]:
    """Return the devices that joined or rejoined recently, each with whether its alert is over."""
    has_finished_alert = exists().where(
        Alert.device_id == Device.id,
        Alert.rule.in_(device_rules.DEVICE_RULES),
        ~exists().where(AlertCondition.alert_id == Alert.id),
    )
    rows = await session.execute(
        select(Device, has_finished_alert).where(
            Device.location_id == location_id,
            or_(Device.joined_at > now - device_rules.REVIEW_PERIOD, Device.is_awaiting_approval),
        )
    )
    return [(device, is_finished) for device, is_finished in rows]


async def detect_device_problems(
    session: AsyncSession,
    location: Location,
    arrivals: Sequence[tuple[Device, bool]],
    now: datetime,
) -> list[Finding]:
    if not arrivals:
        return []
    previous_devices: dict[UUID, Device] = {}
    for suggestion in await find_merge_suggestions(session, location.id, now):
        previous = await session.get_one(Device, suggestion.previous_device_id)
        # Of several earlier addresses, the one with a pause or a profile is the one that matters.
        if suggestion.device_id not in previous_devices or previous.paused or previous.profile_id:
            previous_devices[suggestion.device_id] = previous

    devices = [device for device, _ in arrivals]
    address_changes = device_rules.find_address_changes(devices, previous_devices, now)
    changed_ids = {finding.device_id for finding in address_changes}
    # A device is new only once, even if the pause that resolved its alert is lifted.
    unannounced_devices = [
        device
        for device, is_finished in arrivals
        if not is_finished and device.id not in changed_ids
    ]
    return [*address_changes, *device_rules.find_new_devices(location, unannounced_devices, now)]


async def load_download_results(
    session: AsyncSession, location_id: UUID, end: datetime
) -> list[DownloadResult]:
    """Return the results of the `MEDIAN_PERIOD` up to `end`, oldest first."""
    rows = await session.execute(
        select(SpeedTest.started_at, SpeedTest.down_mbps)
        .filter_by(
            location_id=location_id, kind=SpeedTestKind.INTERNET, status=SpeedTestStatus.DONE
        )
        .where(SpeedTest.started_at.between(end - MEDIAN_PERIOD, end))
        .order_by(SpeedTest.started_at)
    )
    return [DownloadResult._make(row) for row in rows]
