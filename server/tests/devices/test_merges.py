from datetime import timedelta
from uuid import UUID

import pytest

from dev.simulator import Fault, FaultKind
from tests.support.devices import reconnect_device, take_device_offline
from tests.support.responses import get_error
from trellis.devices.history_models import DailyUsage
from trellis.devices.models import Device

OLD_MAC = "DA:00:00:00:00:01"
NEW_MAC = "E6:00:00:00:00:02"
ROKU_MAC = "B0:A7:37:00:00:01"
ROUTE = "/devices/merge-suggestions"
POLICY_ROUTE = "/new-device-policy"


@pytest.fixture
async def old_device(home):
    device = await home.add_client(OLD_MAC, host_name="Pixel-9")
    await home.send("PATCH", f"/devices/{device['id']}", {"name": "Teen’s phone"})
    return device


@pytest.fixture
def change_address(home, clock, old_device):
    async def change(host_name="Pixel-9"):
        await take_device_offline(home, clock, old_device)
        new_device = await home.add_client(NEW_MAC, host_name=host_name)
        return {"deviceId": new_device["id"], "previousDeviceId": old_device["id"]}

    return change


@pytest.fixture
def return_to_old_address(home, clock, old_device):
    async def change():
        new_device = await home.get_device(NEW_MAC)
        await take_device_offline(home, clock, new_device)
        await reconnect_device(home, old_device)
        return {"deviceId": old_device["id"], "previousDeviceId": new_device["id"]}

    return change


async def test_private_address_with_a_known_host_name_is_suggested_but_not_merged(
    home, change_address
):
    pair = await change_address()
    assert await home.send("GET", ROUTE) == [pair]
    assert {OLD_MAC, NEW_MAC} <= {device["mac"] for device in await home.get_devices()}


async def test_other_host_name_is_not_suggested(home, change_address):
    await change_address("Pixel-8")
    assert await home.send("GET", ROUTE) == []


async def test_device_that_is_still_online_is_not_suggested(home, old_device):
    await home.add_client(NEW_MAC, host_name="Pixel-9")
    assert await home.send("GET", ROUTE) == []


async def test_suggestion_ends_a_week_after_the_new_address_left(home, clock, change_address):
    await change_address()
    await take_device_offline(home, clock, await home.get_device(NEW_MAC), timedelta(days=8))
    assert await home.send("GET", ROUTE) == []


async def test_devices_that_were_online_together_are_not_suggested(home, clock, old_device):
    await home.add_client(NEW_MAC, host_name="Pixel-9")
    clock.advance(timedelta(hours=1))
    home.gateway.home.disconnect_client(OLD_MAC)
    home.gateway.home.reconnect_client(OLD_MAC)
    await take_device_offline(home, clock, home.devices[0])
    await take_device_offline(home, clock, old_device)
    assert await home.send("GET", ROUTE) == []


@pytest.mark.parametrize(
    ("macs", "host_name"),
    [(("00:00:5E:00:53:01", "00:00:5E:00:53:02"), "Pixel-9"), ((OLD_MAC, NEW_MAC), "")],
    ids=["factory addresses", "no host name"],
)
async def test_unrelated_devices_are_not_suggested(home, clock, macs, host_name):
    await take_device_offline(home, clock, await home.add_client(macs[0], host_name=host_name))
    await home.add_client(macs[1], host_name=host_name)
    assert await home.send("GET", ROUTE) == []


async def test_merge_leaves_one_device_with_the_name_and_profile(home, old_device, change_address):
    profile = await home.send(
        "POST", "/profiles", {"name": "Kids", "deviceIds": [old_device["id"]]}
    )
    device = await home.send("POST", f"{ROUTE}/accept", await change_address())
    assert (device["mac"], device["name"], device["profileId"]) == (
        NEW_MAC,
        "Teen’s phone",
        profile["id"],
    )
    assert OLD_MAC not in [item["mac"] for item in await home.get_devices()]


async def test_merge_moves_the_pause_to_the_new_address(home, old_device, change_address):
    await home.send("POST", f"/devices/{old_device['id']}/pause", {})
    await home.send("POST", f"{ROUTE}/accept", await change_address())
    assert not home.gateway.has_internet_access(NEW_MAC)


async def test_merge_keeps_a_pause_of_the_new_address(home, change_address):
    pair = await change_address()
    await home.send("POST", f"/devices/{pair['deviceId']}/pause", {})
    await home.send("POST", f"{ROUTE}/accept", pair)
    assert not home.gateway.has_internet_access(NEW_MAC)


@pytest.mark.parametrize(
    ("previous_duration", "duration"),
    [
        ("thirty_minutes", "until_resumed"),
        ("until_resumed", "thirty_minutes"),
        ("thirty_minutes", "one_hour"),
        ("one_hour", "thirty_minutes"),
    ],
)
async def test_merge_keeps_the_longer_pause(
    home, clock, change_address, previous_duration, duration
):
    pair = await change_address()
    for key, value in (("previousDeviceId", previous_duration), ("deviceId", duration)):
        await home.send("POST", f"/devices/{pair[key]}/pause", {"duration": value})
    await home.send("POST", f"{ROUTE}/accept", pair)
    clock.advance(timedelta(minutes=45))
    assert not home.gateway.has_internet_access(NEW_MAC)


async def test_merge_undoes_the_profile_of_the_new_device_policy(home, change_address):
    profile = await home.send("POST", "/profiles", {"name": "Guests"})
    await home.send("PUT", POLICY_ROUTE, {"policy": "assign", "profileId": profile["id"]})
    device = await home.send("POST", f"{ROUTE}/accept", await change_address())
    assert device["profileId"] is None


async def test_merge_does_not_approve_a_device_that_was_never_approved(home, clock):
    await home.send("PUT", POLICY_ROUTE, {"policy": "approve"})
    await take_device_offline(home, clock, await home.add_client(OLD_MAC, host_name="Pixel-9"))
    await home.add_client(NEW_MAC, host_name="Pixel-9")
    [pair] = await home.send("GET", ROUTE)
    await home.send("POST", f"{ROUTE}/accept", pair)
    assert not home.gateway.has_internet_access(NEW_MAC)


async def test_merge_ends_the_wait_for_approval(home, change_address):
    await home.send("PUT", POLICY_ROUTE, {"policy": "approve"})
    pair = await change_address()
    assert (await home.get_device(NEW_MAC))["pauseState"]["reason"] == "approval"
    await home.send("POST", f"{ROUTE}/accept", pair)
    assert home.gateway.has_internet_access(NEW_MAC)


async def test_merge_adds_up_the_data_use(home, runtime, clock, change_address):
    pair = await change_address()
    day = clock.now().date() - timedelta(days=3)
    async with runtime.database.transaction() as session:
        session.add_all(
            DailyUsage(device_id=UUID(device_id), day=day, downloaded_bytes=400, uploaded_bytes=0)
            for device_id in pair.values()
        )
    await home.send("POST", f"{ROUTE}/accept", pair)
    history = await home.send("GET", f"/devices/{pair['deviceId']}/history")
    assert sum(item["downloadedBytes"] for item in history["usage"]) == 800


async def test_merge_that_the_gateway_refuses_changes_nothing(home, old_device, change_address):
    await home.send("POST", f"/devices/{old_device['id']}/pause", {})
    pair = await change_address()
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True))
    response = await home.client.post(f"{home.path}{ROUTE}/accept", json=pair)
    assert get_error(response) == (502, "gateway_refused")
    assert await home.send("GET", ROUTE) == [pair]


@pytest.mark.parametrize("previous_index", [0, 1], ids=["itself", "an online device"])
async def test_pair_that_is_not_suggested_is_refused(home, previous_index):
    pair = {
        "deviceId": home.devices[0]["id"],
        "previousDeviceId": home.devices[previous_index]["id"],
    }
    response = await home.client.post(f"{home.path}{ROUTE}/accept", json=pair)
    assert get_error(response) == (409, "merge_not_suggested")


@pytest.mark.parametrize("action", ["accept", "dismiss"])
async def test_device_of_another_location_is_not_found(home, create_home, action):
    other_home = await create_home(home.client)
    pair = {"deviceId": home.devices[0]["id"], "previousDeviceId": other_home.devices[0]["id"]}
    response = await home.client.post(f"{home.path}{ROUTE}/{action}", json=pair)
    assert get_error(response) == (404, "device_not_found")


async def test_dismissed_suggestion_does_not_return(home, change_address):
    await home.send("POST", f"{ROUTE}/dismiss", await change_address())
    assert await home.send("GET", ROUTE) == []


async def test_merged_allowance_does_not_lift_another_profiles_pause(home, change_address):
    pair = await change_address()
    await home.send("POST", f"/devices/{pair['previousDeviceId']}/allowance", {"minutes": 60})
    body = {"name": "Grounded", "deviceIds": [pair["deviceId"]]}
    profile = await home.send("POST", "/profiles", body)
    await home.send("POST", f"/profiles/{profile['id']}/pause", {})
    await home.send("POST", f"{ROUTE}/accept", pair)
    assert not home.gateway.has_internet_access(NEW_MAC)


async def test_return_to_an_unmerged_address_is_suggested(
    home, change_address, return_to_old_address
):
    await change_address()
    pair = await return_to_old_address()
    assert await home.send("GET", ROUTE) == [pair]


async def test_return_of_a_device_that_was_online_with_the_other_is_not_suggested(
    home, clock, old_device, return_to_old_address
):
    await home.add_client(NEW_MAC, host_name="Pixel-9")
    await take_device_offline(home, clock, old_device)
    async with home.runtime.database.transaction() as session:
        (await session.get_one(Device, UUID(old_device["id"]))).last_seen = clock.now()
    await return_to_old_address()
    assert await home.send("GET", ROUTE) == []


async def test_dismissal_holds_after_a_return(home, change_address, return_to_old_address):
    await home.send("POST", f"{ROUTE}/dismiss", await change_address())
    await return_to_old_address()
    assert await home.send("GET", ROUTE) == []


async def test_merge_after_a_return_pauses_the_old_address(
    home, change_address, return_to_old_address
):
    await home.send("POST", f"/devices/{(await change_address())['deviceId']}/pause", {})
    await home.send("POST", f"{ROUTE}/accept", await return_to_old_address())
    assert not home.gateway.has_internet_access(OLD_MAC)


async def test_merge_after_a_return_keeps_the_approval(home, change_address, return_to_old_address):
    await home.send("PUT", POLICY_ROUTE, {"policy": "approve"})
    await change_address()
    await home.send("POST", f"{ROUTE}/accept", await return_to_old_address())
    assert home.gateway.has_internet_access(OLD_MAC)


async def test_merge_after_a_return_prefers_the_chosen_profile_to_the_policy(
    home, old_device, change_address, return_to_old_address
):
    await home.send("POST", "/profiles", {"name": "Kids", "deviceIds": [old_device["id"]]})
    guests = await home.send("POST", "/profiles", {"name": "Guests"})
    await home.send("PUT", POLICY_ROUTE, {"policy": "assign", "profileId": guests["id"]})
    await change_address()
    device = await home.send("POST", f"{ROUTE}/accept", await return_to_old_address())
    assert device["profileName"] == "Kids"


async def test_merge_keeps_the_chosen_type(home, old_device, change_address):
    await home.send("PATCH", f"/devices/{old_device['id']}", {"type": "console"})

    device = await home.send("POST", f"{ROUTE}/accept", await change_address())

    assert device["type"] == "console"


async def test_merge_keeps_the_suggestion_for_another_previous_address(home, clock, change_address):
    pair = await change_address()
    await take_device_offline(home, clock, await home.get_device(NEW_MAC))
    device = await home.add_client("F2:00:00:00:00:03", host_name="Pixel-9")

    await home.send("POST", f"{ROUTE}/accept", pair | {"deviceId": device["id"]})

    assert await home.send("GET", ROUTE) == [
        {"deviceId": device["id"], "previousDeviceId": pair["deviceId"]}
    ]


async def test_merge_keeps_the_type_guessed_from_a_factory_address(home, clock):
    await take_device_offline(home, clock, await home.add_client(OLD_MAC, host_name="Bedroom"))
    await home.add_client(ROKU_MAC, host_name="Bedroom")
    [pair] = await home.send("GET", ROUTE)

    device = await home.send("POST", f"{ROUTE}/accept", pair)

    assert device["type"] == "tv"
