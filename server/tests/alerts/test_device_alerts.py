from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from tests.support.clock import START_TIME
from tests.support.devices import reconnect_device, take_device_offline
from trellis.alerts.evaluation import evaluate_location
from trellis.alerts.mail import MAX_DEVICE_MAILS_PER_HOUR
from trellis.alerts.rules.devices import find_address_changes
from trellis.devices.models import Device

OLD_MAC = "DA:00:00:00:00:01"
NEW_MAC = "E6:00:00:00:00:02"


@pytest.fixture
async def second_day(driver):
    await driver.advance(days=1)


@pytest.fixture
async def approval_policy(home):
    await home.send("PUT", "/new-device-policy", {"policy": "approve"})


@pytest.fixture
def join(home, driver):
    async def join_and_evaluate(mac=None, host_name="Pixel-9"):
        device = await home.add_client(mac, host_name=host_name)
        await driver.advance()
        return device

    return join_and_evaluate


@pytest.fixture
async def paused_phone(home, driver, join):
    device = await join(OLD_MAC)
    await home.send("POST", f"/devices/{device['id']}/pause", {})
    await driver.advance(days=2)
    return device


@pytest.fixture
async def address_change(home, clock, paused_phone, join):
    await take_device_offline(home, clock, paused_phone)
    device = await join(NEW_MAC)
    return {"deviceId": device["id"], "previousDeviceId": paused_phone["id"]}


async def test_no_new_device_alert_on_the_first_day(driver, join):
    await driver.advance(hours=23)
    await join()
    await driver.advance(hours=2)
    assert await driver.list_alerts() == []


async def test_new_device_opens_an_alert_without_mail(second_day, driver, join, mailbox):
    device = await join()
    [alert] = await driver.list_alerts()
    assert (alert["rule"], alert["deviceId"]) == ("new_device", device["id"])
    assert mailbox.messages == []


async def test_device_that_awaits_approval_is_mailed(second_day, approval_policy, join, mailbox):
    await join()
    assert [mail.subject for mail in mailbox.messages] == ["Maple Street: Pixel 9 needs approval"]


async def test_many_arrivals_send_a_bounded_number_of_mails(
    second_day, approval_policy, home, driver, mailbox
):
    for index in range(MAX_DEVICE_MAILS_PER_HOUR + 2):
        home.gateway.home.add_client(f"00:00:5E:00:53:{index:02X}")
    await driver.advance()

    assert len(mailbox.messages) == MAX_DEVICE_MAILS_PER_HOUR


async def test_approval_resolves_the_alert(second_day, approval_policy, home, driver, join):
    device = await join()
    await home.send("POST", f"/devices/{device['id']}/approve")
    await driver.advance()
    assert await driver.list_rules("resolved") == ["new_device"]


async def test_assigning_a_profile_resolves_the_alert(second_day, home, driver, join):
    device = await join()
    profile = await home.send("POST", "/profiles", {"name": "Kids", "deviceIds": []})
    await home.send("PUT", f"/devices/{device['id']}/profile", {"profileId": profile["id"]})
    await driver.advance()
    assert await driver.list_rules("resolved") == ["new_device"]


async def test_resuming_a_paused_new_device_opens_no_second_alert(second_day, home, driver, join):
    device = await join()
    for action in ("pause", "resume"):
        await home.send("POST", f"/devices/{device['id']}/{action}", {})
        await driver.advance()
    assert (await driver.list_rules(), await driver.list_rules("resolved")) == ([], ["new_device"])


async def test_new_device_alert_resolves_after_a_week(second_day, driver, join):
    await join()
    await driver.advance(days=7)
    assert await driver.list_rules("resolved") == ["new_device"]


async def test_device_absent_for_twenty_seconds_opens_no_alert(second_day, home, driver):
    mac = home.devices[0]["mac"]
    home.gateway.home.disconnect_client(mac)
    await driver.poll()
    await driver.advance(seconds=20)
    home.gateway.home.reconnect_client(mac)
    await driver.poll()
    assert await driver.list_alerts() == []


async def test_paused_device_under_a_new_address_gives_one_alert(address_change, driver):
    assert await driver.list_rules() == ["address_change"]
    assert await driver.list_rules("resolved") == []


async def test_paused_device_that_returns_to_an_unmerged_address_gives_an_alert(
    home, clock, driver, join
):
    old_device = await join(OLD_MAC)
    await take_device_offline(home, clock, old_device)
    new_device = await join(NEW_MAC)
    await home.send("POST", f"/devices/{new_device['id']}/pause", {})
    await driver.advance(days=10)
    await take_device_offline(home, clock, new_device)
    await reconnect_device(home, old_device)
    await driver.advance()
    [alert] = await driver.list_alerts()
    assert (alert["rule"], alert["deviceId"]) == ("address_change", old_device["id"])


async def test_new_address_that_joins_before_the_old_one_is_offline_gives_one_alert(
    home, clock, driver, paused_phone, join
):
    await join(NEW_MAC)
    [first_alert] = await driver.list_alerts()
    await take_device_offline(home, clock, paused_phone, timedelta(minutes=1))
    await driver.advance()
    [alert] = await driver.list_alerts()
    assert (alert["id"], alert["rule"]) == (first_alert["id"], "address_change")


async def test_new_address_of_an_unrestricted_device_is_only_a_new_device(
    home, clock, driver, join
):
    device = await join(OLD_MAC)
    await take_device_offline(home, clock, device, timedelta(days=2))
    await join(NEW_MAC)
    assert await driver.list_rules() == ["new_device"]


async def test_merge_resolves_the_alert_and_pauses_the_new_address(address_change, home, driver):
    await home.send("POST", "/devices/merge-suggestions/accept", address_change)
    await driver.advance()
    assert (await driver.list_rules(), await driver.list_rules("resolved")) == (
        [],
        ["address_change"],
    )
    assert not home.gateway.has_internet_access(NEW_MAC)


async def test_profile_member_under_a_new_address_opens_the_address_alert(
    home, clock, driver, join
):
    device = await join(OLD_MAC)
    await home.send("POST", "/profiles", {"name": "Kids", "deviceIds": [device["id"]]})
    await take_device_offline(home, clock, device, timedelta(days=2))
    await join(NEW_MAC)
    assert await driver.list_rules() == ["address_change"]


async def test_read_alert_is_unread_again_once_it_shows_an_address_change(
    home, clock, driver, paused_phone, join
):
    await join(NEW_MAC)
    await home.send("POST", f"/alerts/{(await driver.get_detail())['id']}/read")
    await take_device_offline(home, clock, paused_phone, timedelta(minutes=1))
    await driver.advance()
    assert not (await driver.get_detail())["isRead"]


async def test_renaming_a_new_device_resolves_its_alert(second_day, home, driver, join):
    device = await join()
    await home.send("PATCH", f"/devices/{device['id']}", {"name": "Work phone"})
    await driver.advance()
    assert await driver.list_rules("resolved") == ["new_device"]


async def test_alert_outlasts_a_week_while_the_device_awaits_approval(
    second_day, approval_policy, runtime, home, driver, join
):
    await join()
    await driver.advance(days=8)
    await evaluate_location(runtime, UUID(home.location_id))
    assert await driver.list_rules() == ["new_device"]


@pytest.mark.parametrize(("remaining_minutes", "is_found"), [(1, True), (0, False)])
def test_address_change_counts_until_a_timed_pause_has_ended(remaining_minutes, is_found):
    device = Device(id=uuid4())
    paused_until = START_TIME + timedelta(minutes=remaining_minutes)
    previous = Device(name="Pixel 9", paused=True, paused_until=paused_until)

    assert bool(find_address_changes([device], {device.id: previous}, START_TIME)) is is_found
