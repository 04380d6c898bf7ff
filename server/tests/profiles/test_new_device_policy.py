from uuid import uuid4

import pytest
from sqlalchemy import update

from tests.support.homes import for_each_capability_set
from tests.support.responses import get_error
from tests.support.wifi import change_guest_network
from trellis.equipment.models import Equipment

POLICY_ROUTE = "/new-device-policy"


@pytest.fixture
async def assigning_family(family):
    body = {"policy": "assign", "profileId": family.profile["id"]}
    await family.home.send("PUT", POLICY_ROUTE, body)
    return family


async def test_new_device_is_allowed_by_default(home):
    assert (await home.send("GET", POLICY_ROUTE))["policy"] == "allow"
    assert not (await home.add_client())["pauseState"]["isPaused"]


@for_each_capability_set
async def test_new_device_is_paused_while_it_awaits_approval(home):
    await home.send("PUT", POLICY_ROUTE, {"policy": "approve"})

    device = await home.add_client()

    assert device["pauseState"]["reason"] == "approval"
    assert not home.gateway.has_internet_access(device["mac"])


async def test_approval_restores_access(home):
    await home.send("PUT", POLICY_ROUTE, {"policy": "approve"})
    device = await home.add_client()

    await home.send("POST", f"/devices/{device['id']}/approve")

    assert home.gateway.has_internet_access(device["mac"])


async def test_guest_client_follows_the_policy(home):
    await change_guest_network(home, isEnabled=True)
    await home.send("PUT", POLICY_ROUTE, {"policy": "approve"})

    device = await home.add_client(is_guest=True)

    assert not home.gateway.has_internet_access(device["mac"])


async def test_resuming_a_device_does_not_approve_it(home):
    await home.send("PUT", POLICY_ROUTE, {"policy": "approve"})
    device = await home.add_client()
    await home.send("POST", f"/devices/{device['id']}/resume")
    assert not home.gateway.has_internet_access(device["mac"])


async def test_policy_leaves_known_devices_alone(home):
    await home.send("PUT", POLICY_ROUTE, {"policy": "approve"})
    await home.add_client()
    assert sum(device["pauseState"]["isPaused"] for device in await home.get_devices()) == 1


async def test_paused_device_cannot_escape_with_a_new_private_address(home):
    device = await home.add_client("DA:00:00:00:00:01", host_name="Kids-iPad")
    await home.send("POST", f"/devices/{device['id']}/pause", {})
    await home.send("PUT", POLICY_ROUTE, {"policy": "approve"})
    home.gateway.home.disconnect_client(device["mac"])
    returned_device = await home.add_client("E6:00:00:00:00:02", host_name="Kids-iPad")
    assert not home.gateway.has_internet_access(returned_device["mac"])
    assert returned_device["pauseState"]["reason"] == "approval"


async def test_new_device_joins_the_chosen_profile_and_its_pause(assigning_family):
    home = assigning_family.home
    await home.send("POST", f"{assigning_family.profile_route}/pause", {})
    device = await home.add_client()
    assert not home.gateway.has_internet_access(device["mac"])
    assert device["profileName"] == "Kids"


async def test_new_device_shares_the_chosen_profiles_allowance(assigning_family):
    home, route = assigning_family.home, assigning_family.profile_route
    await home.send("POST", f"{route}/pause", {})
    await home.send("POST", f"{route}/allowance", {"minutes": 30})
    assert not (await home.add_client())["pauseState"]["isPaused"]


async def test_deleting_the_chosen_profile_resets_the_policy(assigning_family):
    home = assigning_family.home
    await home.send("DELETE", assigning_family.profile_route)
    assert await home.send("GET", POLICY_ROUTE) == {"policy": "allow", "profileId": None}


@pytest.mark.parametrize(
    ("profile_id", "expected_error"),
    [(None, (422, "validation_failed")), (str(uuid4()), (404, "profile_not_found"))],
    ids=["missing", "unknown"],
)
async def test_assigning_needs_one_of_the_locations_profiles(home, profile_id, expected_error):
    body = {"policy": "assign", "profileId": profile_id}
    assert get_error(await home.client.put(home.path + POLICY_ROUTE, json=body)) == expected_error


async def test_gateway_that_cannot_block_devices_refuses_the_policy(runtime, home):
    async with runtime.database.transaction() as session:
        await session.execute(update(Equipment).values(capabilities={}))
    response = await home.client.put(home.path + POLICY_ROUTE, json={"policy": "approve"})
    assert get_error(response) == (502, "gateway_refused")
