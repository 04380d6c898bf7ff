"""Extenders that are offline or badly placed, and stationary devices with a weak signal."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta

from trellis.alerts.findings import Finding
from trellis.alerts.models import AlertRule
from trellis.devices.models import Device, DeviceType
from trellis.equipment.models import Node, NodeRole
from trellis.equipment.signal_quality import WEAK_DEVICE_SIGNAL_DBM, WEAK_LINK_SIGNAL_DBM

SIGNAL_RULES = frozenset(
    {AlertRule.EXTENDER_OFFLINE, AlertRule.EXTENDER_WEAK_LINK, AlertRule.DEVICE_WEAK_SIGNAL}
)

OFFLINE_DELAY = timedelta(minutes=2)
WEAK_LINK_DELAY = timedelta(minutes=10)
WEAK_DEVICE_DELAY = timedelta(minutes=30)
# A TV that is switched off has not moved. Without this, it would get a new alert every evening.
STANDBY_PERIOD = timedelta(days=3)
# A signal near its threshold crosses it many times a day, which must not give an alert each time.
WEAK_SIGNAL_RECURRENCE_WINDOW = timedelta(days=1)
EXTENDER_RECURRENCE_WINDOW = timedelta(minutes=10)
STATIONARY_TYPES = (DeviceType.TV, DeviceType.CONSOLE, DeviceType.DESKTOP, DeviceType.IOT)


def find_extender_problems(
    nodes: Sequence[Node], alerted_subjects: Collection[str], now: datetime
) -> list[Finding]:
    """`alerted_subjects` names the causes that have already opened an alert."""
    names = {node.id: node.name for node in nodes}
    findings = []
    for node in nodes:
        if node.role is not NodeRole.EXTENDER:
            continue
        parent_name = names[node.parent_id] if node.parent_id else "your gateway"
        weak_link = _describe_weak_link(node, parent_name)
        if node.online and node.signal_dbm is not None and node.signal_dbm < WEAK_LINK_SIGNAL_DBM:
            findings.append(weak_link)
        # An extender that has never joined has no `offline_since`.
        elif not node.online and node.offline_since:
            findings.append(_describe_offline_extender(node, parent_name))
            # Unplugging is the first step of moving it, not yet the fix.
            if weak_link.subject in alerted_subjects and now - node.offline_since < OFFLINE_DELAY:
                findings.append(weak_link)
    return findings


def find_weak_devices(
    devices: Sequence[Device], alerted_subjects: Collection[str], now: datetime
) -> list[Finding]:
    findings = []
    for device in devices:
        if device.type not in STATIONARY_TYPES or device.is_wired:
            continue
        finding = _describe_weak_device(device)
        if device.online and device.signal_dbm is not None:
            is_weak = device.signal_dbm < WEAK_DEVICE_SIGNAL_DBM
        else:
            is_weak = (
                finding.subject in alerted_subjects and now - device.last_seen < STANDBY_PERIOD
            )
        if is_weak:
            findings.append(finding)
    return findings


def _describe_offline_extender(node: Node, parent_name: str) -> Finding:
    return Finding(
        rule=AlertRule.EXTENDER_OFFLINE,
        subject=f"extender:{node.id}",
        title=f"{node.name} is offline",
        summary="This extender has left your network, so Wi-Fi near it may be slow or missing.",
        steps=(
            f"Check that {node.name} is plugged in and its outlet has power.",
            "Unplug it for 10 seconds, then plug it back in.",
            f"If its light doesn’t turn solid white, move it closer to {parent_name}.",
        ),
        node_id=node.id,
        threshold=WEAK_LINK_SIGNAL_DBM,
        is_mailed=True,
        started_at=node.offline_since,
        delay=OFFLINE_DELAY,
        recurrence_window=EXTENDER_RECURRENCE_WINDOW,
    )


def _describe_weak_link(node: Node, parent_name: str) -> Finding:
    return Finding(
        rule=AlertRule.EXTENDER_WEAK_LINK,
        subject=f"link:{node.id}",
        title=f"{node.name} has a weak link",
        summary=f"Its signal to {parent_name} is weak, so devices near it may feel slow.",
        steps=(
            f"Unplug {node.name}.",
            f"Plug it in halfway to {parent_name}, away from metal and thick walls.",
            "Wait for a solid white light. We’ll check the link for you.",
        ),
        node_id=node.id,
        threshold=WEAK_LINK_SIGNAL_DBM,
        delay=WEAK_LINK_DELAY,
        recurrence_window=WEAK_SIGNAL_RECURRENCE_WINDOW,
        is_recurrence_announced=False,
    )


def _describe_weak_device(device: Device) -> Finding:
    return Finding(
        rule=AlertRule.DEVICE_WEAK_SIGNAL,
        subject=f"signal:{device.id}",
        title=f"{device.name} has a weak signal",
        summary="Wi-Fi barely reaches this device, so it may buffer, lag or drop off.",
        steps=(
            "Move it out of any cabinet, and away from metal and thick walls.",
            "Move the nearest extender closer to it, or add one halfway.",
            "If it has a network port, a cable to the gateway or an extender works best.",
        ),
        device_id=device.id,
        threshold=WEAK_DEVICE_SIGNAL_DBM,
        delay=WEAK_DEVICE_DELAY,
        recurrence_window=WEAK_SIGNAL_RECURRENCE_WINDOW,
        is_recurrence_announced=False,
    )
