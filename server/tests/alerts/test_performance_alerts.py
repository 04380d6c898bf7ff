from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from dev.demo.speed_tests import add_speed_history
from trellis.alerts.interference import report_interference
from trellis.alerts.rules.interference import CongestedRadio
from trellis.alerts.rules.speed import DownloadResult, find_slow_internet
from trellis.gateway.state import Band

NOW = datetime(2027, 3, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    ("rates", "plan_speed_mbps", "is_slow"),
    [
        ([49, 49], 100, True),
        ([49], 100, False),
        ([49, 50], 100, False),
        ([10, 90, 10], 100, False),
        ([300, 300, 300, 140, 140], None, True),
        ([300, 300, 300, 140, 140], 200, False),
        ([20, 20], None, False),
        ([300] * 40 + [20] * 20, None, False),
    ],
)
def test_two_tests_in_a_row_under_half_the_expected_speed_are_slow(rates, plan_speed_mbps, is_slow):
    results = [
        DownloadResult(NOW - timedelta(days=len(rates) - index), rate)
        for index, rate in enumerate(rates)
    ]
    assert bool(find_slow_internet(results, plan_speed_mbps, NOW)) is is_slow


@pytest.fixture
async def slow_line(home, driver):
    await add_speed_history(home)
    await home.send("PATCH", "/speed-tests/settings", {"planSpeedMbps": 1000})
    await driver.advance()


async def test_slow_line_opens_an_alert_that_charts_the_tests(slow_line, driver):
    alert = await driver.get_detail()
    assert (alert["rule"], alert["evidence"]["threshold"]) == ("slow_internet", 500)


@pytest.fixture
async def interference(runtime, home):
    radios = [CongestedRadio(Band.GHZ_5, "Garage", 0.8), CongestedRadio(Band.GHZ_5, "Attic", 0.6)]
    await report_interference(runtime, UUID(home.location_id), radios)


async def test_interference_opens_one_alert_for_a_bands_worst_radio(interference, driver):
    [alert] = await driver.list_alerts()
    assert "Garage busy 80%" in alert["summary"]


async def test_interference_alert_resolves_when_no_radio_is_congested(
    interference, runtime, home, driver
):
    await report_interference(runtime, UUID(home.location_id), [])
    assert await driver.list_rules("resolved") == ["interference"]


@pytest.mark.parametrize(("age_days", "is_slow"), [(29, True), (30, False)])
def test_median_covers_30_days(age_days, is_slow):
    earlier_results = [DownloadResult(NOW - timedelta(days=age_days), 300)] * 3
    results = [*earlier_results, DownloadResult(NOW, 20), DownloadResult(NOW, 20)]

    assert bool(find_slow_internet(results, None, NOW)) is is_slow
