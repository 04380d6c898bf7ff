import pytest

from dev.households import ExtenderSpec
from tests.support.devices import take_device_offline
from tests.sync.rows import load_location

EXTENDER_MAC = "A4:11:62:00:00:E1"


@pytest.fixture
async def home(create_home):
    return await create_home(extenders=[ExtenderSpec(mac=EXTENDER_MAC, serial="TE0001")])


@pytest.fixture
def set_link_signal(home, driver):
    async def set_and_poll(signal_dbm):
        home.gateway.home.set_link_signal(EXTENDER_MAC, signal_dbm)
        await driver.poll()

    return set_and_poll


@pytest.fixture
async def weak_link(driver, set_link_signal):
    await set_link_signal(-73)
    await driver.advance(minutes=10)


@pytest.fixture
async def offline_extender(home, driver):
    home.gateway.home.unplug_extender(EXTENDER_MAC)
    await driver.poll()
    await driver.advance(minutes=2)


@pytest.fixture
async def weak_tv(home, driver):
    device = await home.add_client(host_name="Bedroom-TV", signal_dbm=-76)
    await driver.poll()
    await driver.advance(minutes=30)
    return device


async def test_reading_of_a_healthy_home_requests_no_check(runtime, home, driver):
    await driver.advance(hours=1)
    await driver.poll()
    assert (await load_location(runtime, home)).next_alert_check_at is None


async def test_extender_offline_for_two_minutes_opens_an_alert_and_mails(
    offline_extender, driver, mailbox
):
    [alert] = await driver.list_alerts()
    assert (alert["rule"], alert["screen"]) == ("extender_offline", "placement")
    assert len(mailbox.messages) == 1


async def test_extender_that_restarts_opens_no_alert(home, driver):
    home.gateway.home.unplug_extender(EXTENDER_MAC)
    await driver.poll()
    await driver.advance(seconds=119)
    assert await driver.list_alerts() == []


async def test_extender_alert_resolves_when_it_returns(offline_extender, home, driver):
    home.gateway.home.plug_in_extender(EXTENDER_MAC)
    await driver.poll()
    assert await driver.list_rules("resolved") == ["extender_offline"]


async def test_extender_alert_resolves_when_it_is_removed(offline_extender, home, driver):
    [alert] = await driver.list_alerts()
    await home.send("DELETE", f"/nodes/{alert['nodeId']}")
    await driver.advance()
    assert await driver.list_alerts() == []


async def test_weak_link_opens_an_alert_without_mail(weak_link, driver, mailbox):
    assert await driver.list_rules() == ["extender_weak_link"]
    assert mailbox.messages == []


async def test_link_at_the_threshold_opens_no_alert(driver, set_link_signal):
    await set_link_signal(-72)
    await driver.advance(hours=1)
    assert await driver.list_alerts() == []


async def test_weak_link_opens_no_alert_before_ten_minutes(driver, set_link_signal):
    await set_link_signal(-73)
    await driver.advance(seconds=599)

    assert await driver.list_alerts() == []


async def test_good_reading_restarts_the_ten_minutes(driver, set_link_signal):
    await set_link_signal(-80)
    await driver.advance(minutes=8)
    await set_link_signal(-60)
    await set_link_signal(-80)
    await driver.advance(minutes=8)
    assert await driver.list_alerts() == []


async def test_weak_link_alert_resolves_when_the_link_improves(weak_link, driver, set_link_signal):
    await set_link_signal(-60)
    [alert] = await driver.list_alerts("resolved")
    assert alert["resolution"] == "cleared"


async def test_weak_link_alert_stays_while_the_extender_is_moved(weak_link, home, driver):
    home.gateway.home.unplug_extender(EXTENDER_MAC)
    await driver.poll()
    assert await driver.list_rules() == ["extender_weak_link"]


async def test_weak_link_alert_charts_the_signal(weak_link, driver):
    await driver.advance(minutes=15)
    await driver.poll()
    evidence = (await driver.get_detail())["evidence"]
    assert (evidence["threshold"], evidence["points"][-1]["value"]) == (-72, -73)


async def test_stale_reading_of_an_offline_location_opens_no_alert(driver, set_link_signal):
    await set_link_signal(-80)
    await driver.power_off()
    await driver.advance(minutes=15)
    assert await driver.list_rules() == ["gateway_offline"]


async def test_marked_alert_stays_resolved_while_its_cause_lasts(weak_link, driver):
    await driver.mark_resolved()
    await driver.advance(days=30)
    await driver.poll()
    assert await driver.list_alerts() == []


async def test_marked_alert_returns_after_its_cause_clears_and_recurs(
    weak_link, driver, set_link_signal
):
    await driver.mark_resolved()
    await set_link_signal(-60)
    await set_link_signal(-80)
    await driver.advance(minutes=10)
    assert (
        await driver.list_rules() == await driver.list_rules("resolved") == ["extender_weak_link"]
    )


async def test_weak_tv_opens_an_info_alert(weak_tv, driver):
    [alert] = await driver.list_alerts()
    assert (alert["rule"], alert["severity"]) == ("device_weak_signal", "info")
    assert alert["deviceId"] == weak_tv["id"]


async def test_weak_tv_opens_no_alert_before_thirty_minutes(home, driver):
    await home.add_client(host_name="Bedroom-TV", signal_dbm=-80)
    await driver.poll()
    await driver.advance(minutes=29)
    assert await driver.list_alerts() == []


async def test_weak_phone_opens_no_alert(home, driver):
    await home.add_client(host_name="iPhone", signal_dbm=-85)
    await driver.poll()
    await driver.advance(hours=1)
    assert await driver.list_alerts() == []


async def test_weak_tv_alert_resolves_when_its_signal_improves(weak_tv, home, driver):
    home.gateway.home.set_client_signal(weak_tv["mac"], -75)
    await driver.poll()
    assert await driver.list_rules("resolved") == ["device_weak_signal"]


async def test_weak_tv_keeps_its_alert_overnight(weak_tv, home, clock, driver):
    await take_device_offline(home, clock, weak_tv)
    await driver.poll()
    assert await driver.list_rules() == ["device_weak_signal"]


async def test_renaming_a_device_updates_its_open_alert(weak_tv, home, driver):
    await home.send("PATCH", f"/devices/{weak_tv['id']}", {"name": "Den TV"})
    await driver.advance()
    assert (await driver.get_detail())["title"] == "Den TV has a weak signal"


async def test_extender_that_returned_since_the_last_poll_opens_no_alert(home, driver, mailbox):
    home.gateway.home.unplug_extender(EXTENDER_MAC)
    await driver.poll()
    # Without subscriptions the return is unreported, as on firmware that keeps the node's row.
    for path in home.gateway.get_values("Device.LocalAgent.Subscription.*.Enable"):
        home.gateway.set_value(path, "false")
    home.gateway.home.plug_in_extender(EXTENDER_MAC)
    await driver.advance(minutes=2)
    assert (await driver.list_alerts(), mailbox.messages) == ([], [])


async def test_link_that_hovers_at_the_threshold_is_announced_once(
    weak_link, home, driver, set_link_signal
):
    [alert] = await driver.list_alerts()
    await home.send("POST", f"/alerts/{alert['id']}/read")
    await set_link_signal(-72)
    await set_link_signal(-73)
    await driver.advance(minutes=10)
    [reopened] = await driver.list_alerts()
    assert reopened == alert | {"isRead": True}


async def test_tv_that_hovers_at_the_threshold_keeps_one_alert(weak_tv, home, driver):
    for signal_dbm in (-75, -76):
        home.gateway.home.set_client_signal(weak_tv["mac"], signal_dbm)
        await driver.poll()
    await driver.advance(minutes=30)
    assert await driver.list_rules() == ["device_weak_signal"]
    assert await driver.list_rules("resolved") == []


async def test_extender_that_fails_again_at_once_sends_no_second_mail(
    offline_extender, home, driver, mailbox
):
    home.gateway.home.plug_in_extender(EXTENDER_MAC)
    await driver.poll()
    home.gateway.home.unplug_extender(EXTENDER_MAC)
    await driver.poll()
    await driver.advance(minutes=2)
    assert (await driver.list_rules(), len(mailbox.messages)) == (["extender_offline"], 1)


async def test_renaming_an_extender_updates_its_open_alert(weak_link, home, driver):
    [alert] = await driver.list_alerts()
    await home.send("PATCH", f"/nodes/{alert['nodeId']}", {"name": "Attic"})
    await driver.advance()
    assert (await driver.get_detail())["title"] == "Attic has a weak link"
