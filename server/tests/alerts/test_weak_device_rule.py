from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from trellis.alerts.rules.signals import find_weak_devices
from trellis.devices.models import Device, DeviceType

NOW = datetime(2027, 3, 1, tzinfo=UTC)


def build_weak_device(device_type):
    return Device(id=uuid4(), name="Den", type=device_type, online=True, signal_dbm=-80)


def test_only_stationary_types_count():
    types = {
        device_type
        for device_type in DeviceType
        if find_weak_devices([build_weak_device(device_type)], [], NOW)
    }
    assert types == {"tv", "console", "desktop", "iot"}


@pytest.mark.parametrize(("offline_hours", "is_found"), [(71, True), (72, False)])
def test_device_that_is_off_keeps_its_alert_for_three_days(offline_hours, is_found):
    device = build_weak_device(DeviceType.TV)
    [finding] = find_weak_devices([device], [], NOW)
    device.online, device.last_seen = False, NOW - timedelta(hours=offline_hours)
    assert bool(find_weak_devices([device], [finding.subject], NOW)) is is_found
