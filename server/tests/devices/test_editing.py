from datetime import timedelta

import pytest

from dev.polling import wait_until
from tests.support.devices import take_device_offline
from tests.support.responses import get_error
from tests.support.sync import run_poll


def get_path(home, device):
    return f"{home.path}/devices/{device['id']}"


async def test_name_and_type_change_separately(home):
    route = f"/devices/{home.devices[0]['id']}"
    await home.send("PATCH", route, {"name": "  Child’s <b>tablet</b> "})
    device = await home.send("PATCH", route, {"type": "console"})
    assert (device["name"], device["type"]) == ("Child’s <b>tablet</b>", "console")


async def test_new_host_name_changes_only_what_the_user_did_not_set(home):
    device = await home.add_client(host_name="iPad")
    await home.send("PATCH", f"/devices/{device['id']}", {"name": "Kitchen"})
    home.gateway.home.disconnect_client(device["mac"])
    home.gateway.home.rename_client(device["mac"], "MacBook")
    home.gateway.home.reconnect_client(device["mac"])

    async def is_laptop():
        return (await home.get_device(device["mac"]))["type"] == "laptop"

    await wait_until(is_laptop)
    assert (await home.get_device(device["mac"]))["name"] == "Kitchen"


@pytest.mark.parametrize(
    "body", [{"name": " "}, {"name": "x" * 41}, {"name": "a\nb"}, {"type": "fridge"}, {"nmae": "x"}]
)
async def test_invalid_edit_is_refused(home, body):
    response = await home.client.patch(get_path(home, home.devices[0]), json=body)
    assert get_error(response) == (422, "validation_failed")


async def test_edit_reaches_other_phones(home, listen_to_events):
    events = await listen_to_events(home.client)
    await home.send("PATCH", f"/devices/{home.devices[0]['id']}", {"name": "Kitchen"})
    assert (await events.wait_for_topic("devices"))["locationId"] == home.location_id


async def test_device_of_another_location_is_not_edited(home, create_home):
    other_home = await create_home(home.client)
    device = other_home.devices[0]
    response = await home.client.patch(get_path(home, device), json={"name": "Kitchen"})
    assert get_error(response) == (404, "device_not_found")
    assert (await other_home.get_device(device["mac"]))["name"] == device["name"]


async def test_online_device_cannot_be_removed(home):
    response = await home.client.delete(get_path(home, home.devices[0]))
    assert get_error(response) == (409, "device_recently_online")


async def test_device_offline_for_29_days_cannot_be_removed(home, clock):
    await take_device_offline(home, clock, home.devices[0], timedelta(days=29))
    response = await home.client.delete(get_path(home, home.devices[0]))
    assert get_error(response) == (409, "device_recently_online")


async def test_device_offline_for_30_days_is_removable(home, clock):
    await take_device_offline(home, clock, home.devices[0], timedelta(days=30))
    assert (await home.get_device(home.devices[0]["mac"]))["isRemovable"]


async def test_removal_deletes_the_device_and_its_pause_on_the_gateway(home, clock):
    device = home.devices[0]
    await home.send("POST", f"/devices/{device['id']}/pause", {})
    await take_device_offline(home, clock, device, timedelta(days=30))
    await home.send("DELETE", f"/devices/{device['id']}")
    assert device["id"] not in [item["id"] for item in await home.get_devices()]
    assert home.gateway.has_internet_access(device["mac"])


async def test_chosen_type_survives_a_new_host_name(home):
    device = await home.add_client(host_name="iPad")
    await home.send("PATCH", f"/devices/{device['id']}", {"type": "console"})

    home.gateway.home.rename_client(device["mac"], "MacBook")
    await run_poll(home.gateway)

    device = await home.get_device(device["mac"])
    assert (device["name"], device["type"]) == ("MacBook", "console")


async def test_online_device_with_an_old_reading_is_not_removable(home, clock):
    clock.advance(timedelta(days=30))

    assert not any(device["isRemovable"] for device in await home.get_devices())
