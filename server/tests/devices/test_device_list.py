from datetime import timedelta
from uuid import UUID

import pytest

from dev.polling import wait_until
from tests.support.homes import for_each_capability_set
from tests.support.responses import get_error
from tests.support.setup import reach_wifi_step
from tests.support.sync import wait_for_sync
from trellis.devices.network_state import store_network_state
from trellis.gateway.state import Host, NetworkState


@for_each_capability_set
async def test_wireless_client_is_listed_with_its_link(home):
    device = await home.add_client(host_name="Kids-iPad", signal_dbm=-60)
    assert (device["name"], device["type"], device["online"]) == ("Kids iPad", "tablet", True)
    assert (device["band"], device["signalDbm"], device["signalQuality"]) == ("5", -60, "good")


@for_each_capability_set
async def test_wired_client_has_no_band(home):
    device = await home.add_client(is_wired=True)
    assert (device["isWired"], device["band"], device["signalDbm"]) == (True, None, None)


async def test_nameless_client_is_named_after_its_vendor(home):
    device = await home.add_client("24:0A:C4:12:4F:2A")
    assert (device["name"], device["type"]) == ("Espressif 4F2A", "iot")


@pytest.mark.parametrize("host_name", ["cam\0", "a\n<b>x</b>", ""])
async def test_client_with_an_unusual_host_name_can_be_paused(home, host_name):
    device = await home.add_client(host_name=host_name)
    await home.send("POST", f"/devices/{device['id']}/pause", {})
    assert device["name"]
    assert device["name"].isprintable()
    assert not home.gateway.has_internet_access(device["mac"])


async def test_detail_equals_the_list_entry(home):
    device = await home.send("GET", f"/devices/{home.devices[0]['id']}")
    assert device | {"lastSeen": None} == home.devices[0] | {"lastSeen": None}


async def test_device_of_another_location_is_not_found(home, create_home):
    other_home = await create_home(home.client)
    response = await home.client.get(f"{home.path}/devices/{other_home.devices[0]['id']}")
    assert get_error(response) == (404, "device_not_found")


async def test_only_devices_that_join_after_the_first_day_are_new(home, clock):
    clock.advance(timedelta(hours=25))
    new_device = await home.add_client()
    assert [item["id"] for item in await home.get_devices() if item["isNew"]] == [new_device["id"]]


async def test_device_that_joins_on_the_first_day_is_not_new(home, clock):
    clock.advance(timedelta(hours=23, minutes=59))

    assert not (await home.add_client())["isNew"]


async def test_list_takes_at_most_four_statements(home, count_statements):
    with count_statements() as statements:
        await home.get_devices()
    assert len(statements) <= 4


async def test_no_host_is_stored_during_setup(runtime, user, register_equipment):
    setup_path = await reach_wifi_step(user, await register_equipment())
    [location] = (await user.get("/locations")).json()
    state = NetworkState(hosts=(Host("00:00:5E:00:53:01"),))
    await store_network_state(runtime, UUID(location["id"]), state)
    assert (await user.get(setup_path.replace("/setup", "/devices"))).json() == []


async def test_roaming_client_stays_one_online_device(home):
    node_macs = ["00:00:5E:00:53:0A", "00:00:5E:00:53:0B"]
    for index, mac in enumerate(node_macs):
        home.gateway.home.add_extender(mac, f"EX{index}")
    device = await home.add_client(node_mac=node_macs[0])
    home.gateway.home.roam_client(device["mac"], node_macs[1])

    async def has_roamed():
        node_ids = {node["mac"]: node["id"] for node in await home.send("GET", "/nodes")}
        return (await home.get_device(device["mac"]))["nodeId"] == node_ids.get(node_macs[1])

    await wait_until(has_roamed)
    devices = await home.get_devices()
    assert [item["online"] for item in devices if item["mac"] == device["mac"]] == [True]


async def test_device_is_new_for_one_day(home, clock):
    clock.advance(timedelta(days=1))
    device = await home.add_client()
    clock.advance(timedelta(days=1))

    assert not (await home.get_device(device["mac"]))["isNew"]


async def test_client_that_joins_during_setup_is_not_stored(user, gateway):
    setup_path = await reach_wifi_step(user, gateway.config)
    await wait_for_sync()

    gateway.home.add_client("00:00:5E:00:53:01")
    await wait_for_sync()

    assert (await user.get(setup_path.replace("/setup", "/devices"))).json() == []
