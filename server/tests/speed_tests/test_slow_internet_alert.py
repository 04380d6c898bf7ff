from datetime import timedelta
from unittest.mock import patch

import pytest

from dev.speed_tests import run_speed_test
from tests.support.alerts import AlertDriver
from trellis.gateway import diagnostics


@pytest.fixture
async def driver(home, server, clock):
    await home.send("PATCH", "/speed-tests/settings", {"planSpeedMbps": 10})
    return AlertDriver(home, server, clock)


async def measure_line(driver, *rates_mbps):
    for rate_mbps in rates_mbps:
        # The rate of a real transfer depends on the load of the machine.
        transfer = diagnostics.Transfer(rate_mbps * 125_000, timedelta(seconds=1))
        with patch.object(diagnostics, "measure_download", return_value=transfer):
            await run_speed_test(driver.home)
        await driver.advance()


async def test_second_slow_test_opens_an_alert(driver):
    await measure_line(driver, 1, 1)
    assert await driver.list_rules() == ["slow_internet"]


async def test_fast_test_resolves_the_alert(driver):
    await measure_line(driver, 1, 1, 200)
    assert await driver.list_rules("resolved") == ["slow_internet"]
