from datetime import timedelta

import pytest

from dev.demo.alerts import add_resolved_alerts
from dev.simulator import InsecureSetting
from trellis.alerts.queries import PAGE_SIZE
from trellis.alerts.tasks import delete_expired_alerts


@pytest.fixture
async def alert(driver):
    await driver.enable_setting(InsecureSetting.WPS_PIN)
    return await driver.get_detail()


async def get_overview(home, client=None):
    return (await (client or home.client).get(f"{home.path}/dashboard")).json()["alerts"]


async def test_read_state_is_per_user(home, alert, add_admin):
    admin = await add_admin(home)
    await home.send("POST", f"/alerts/{alert['id']}/read")
    assert (await get_overview(home))["unreadCount"] == 0
    assert (await get_overview(home, admin))["unreadCount"] == 1


async def test_mark_all_read_leaves_a_newer_alert_unread(home, driver, alert):
    await driver.enable_setting(InsecureSetting.UPNP_PORT)
    await home.send("POST", "/alerts/read", {"createdUntil": alert["createdAt"]})
    assert [item["isRead"] for item in await driver.list_alerts()] == [False, True]


async def test_dashboard_shows_the_most_severe_alert(home, driver):
    await driver.enable_setting(InsecureSetting.WEP)
    await driver.enable_setting(InsecureSetting.WPS_PIN)
    overview = await get_overview(home)
    assert (overview["openCount"], overview["topAlert"]["rule"]) == (2, "weak_encryption")


async def test_phones_learn_of_a_new_alert(home, driver, listen_to_events):
    events = await listen_to_events(home.client)
    await driver.enable_setting(InsecureSetting.WPS_PIN)
    assert await events.wait_for_topic("alerts")


async def test_marking_resolved_twice_keeps_the_first_time(home, driver, alert):
    first_response = await driver.mark_resolved()
    second_response = await home.send("POST", f"/alerts/{alert['id']}/resolve")
    assert first_response == second_response


async def test_pages_hold_each_alert_once_even_with_equal_times(home):
    await add_resolved_alerts(home, [timedelta(days=1)] * (PAGE_SIZE + 5))
    first_page = await home.send("GET", "/alerts?status=resolved")
    last_page = await home.send("GET", f"/alerts?status=resolved&cursor={first_page['nextCursor']}")
    assert len({item["id"] for item in first_page["items"] + last_page["items"]}) == PAGE_SIZE + 5
    assert last_page["nextCursor"] is None


async def test_retention_deletes_alerts_resolved_over_a_year_ago(runtime, home, driver):
    await add_resolved_alerts(home, [timedelta(days=360), timedelta(days=370)])
    await delete_expired_alerts.run(runtime)
    assert len(await driver.list_alerts("resolved")) == 1


async def test_retention_does_not_bring_a_marked_alert_back(runtime, home, driver, alert):
    await driver.mark_resolved()
    for _ in range(5):
        await driver.advance(days=80)
        await home.send("POST", "/alerts/security-check")
        await delete_expired_alerts.run(runtime)
    await home.send("POST", "/alerts/security-check")
    assert await driver.list_alerts() == []
