from datetime import UTC, datetime, timedelta

import pytest

from trellis.outages.causes import classify_end, classify_start
from trellis.outages.models import OutageCause

START = datetime(2027, 3, 4, 15, tzinfo=UTC)


def get_time(minutes):
    return START + timedelta(minutes=minutes)


@pytest.mark.parametrize(
    ("initial_cause", "boot_minute", "end_minute", "expected_cause"),
    [
        pytest.param("unknown", -600, 45, "provider", id="kept running"),
        pytest.param("unknown", -3, 2, "provider", id="kept running, shortly after a boot"),
        pytest.param("unknown", 43, 45, "power", id="booted shortly before it returned"),
        pytest.param("unknown", -0.5, 2, "power", id="booted before it was missed"),
        pytest.param("unknown", 5, 120, "provider", id="unplugged during a line fault"),
        pytest.param("unknown", 280, 300, "power", id="line returned after the power"),
        pytest.param("restart", 1, 2, "restart", id="restart"),
        pytest.param("restart", 1, 90, "provider", id="no line after a restart"),
        pytest.param("restart", 88, 90, "unknown", id="restart that hung"),
    ],
)
def test_cause_follows_from_the_boot_time(initial_cause, boot_minute, end_minute, expected_cause):
    cause = classify_end(
        OutageCause(initial_cause), START, get_time(end_minute), get_time(boot_minute)
    )
    assert cause == expected_cause


def test_cause_is_unknown_without_an_uptime():
    assert classify_end(OutageCause.UNKNOWN, START, get_time(45), None) == "unknown"


def test_earlier_restart_does_not_explain_an_outage():
    assert classify_start(START, restarted_at=get_time(-30)) == "unknown"
