import pytest

from dev.speed_tests import wait_for_result
from tests.support.alerts import AlertDriver


@pytest.fixture
async def driver(home, server, clock):
    await home.send("PATCH", "/speed-tests/settings", {"planSpeedMbps": 10})
    return AlertDriver(home, server, clock)


async def measure_line(driver, *rates_mbps):
    home = driver.home
    for rate_mbps in rates_mbps:
        home.gateway.behavior.download_mbps = rate_mbps
        await wait_for_result(home, await home.send("POST", "/speed-tests", {"kind": "internet"}))
        await driver.advance()


async def test_second_slow_test_opens_an_alert(driver):
    await measure_line(driver, 1, 1)
    assert await driver.list_rules() == ["slow_internet"]


async def test_fast_test_resolves_the_alert(driver):
    await measure_line(driver, 1, 1, 200)
    assert await driver.list_rules("resolved") == ["slow_internet"]
