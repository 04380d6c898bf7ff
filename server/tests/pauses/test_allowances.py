import pytest

from tests.support.homes import for_each_capability_set
from tests.support.profiles import get_time, parse_time


@pytest.fixture
async def allowed_family(family):
    """The profile is paused without an end, and then allowed for 30 minutes."""
    await family.home.send("POST", f"{family.profile_route}/pause", {})
    await family.home.send("POST", f"{family.profile_route}/allowance", {"minutes": 30})
    return family


@for_each_capability_set
async def test_allowance_lifts_the_pause(allowed_family):
    state = await allowed_family.get_pause_state()
    assert (state["isPaused"], parse_time(state["allowedUntil"])) == (False, get_time(minutes=30))
    assert allowed_family.has_access


@pytest.mark.parametrize("route_name", ["device_route", "profile_route"])
async def test_new_manual_pause_cancels_the_allowance(allowed_family, route_name):
    await allowed_family.home.send("POST", f"{getattr(allowed_family, route_name)}/pause", {})
    assert (await allowed_family.get_pause_state())["isPaused"]
    assert not allowed_family.has_access


@pytest.mark.parametrize("route_name", ["device_route", "profile_route"])
async def test_allowance_can_be_ended_early(allowed_family, route_name):
    await allowed_family.home.send("DELETE", f"{getattr(allowed_family, route_name)}/allowance")
    assert not allowed_family.has_access


async def test_device_allowance_leaves_the_rest_of_the_profile_paused(family):
    home, sibling = family.home, family.home.devices[1]
    await home.send("PUT", f"/devices/{sibling['id']}/profile", {"profileId": family.profile["id"]})
    await home.send("POST", f"{family.profile_route}/pause", {})
    await home.send("POST", f"{family.device_route}/allowance", {"minutes": 15})
    assert family.has_access
    assert not home.gateway.has_internet_access(sibling["mac"])


async def test_allowance_does_not_follow_a_device_into_another_profile(allowed_family):
    home = allowed_family.home
    profile = await home.send("POST", "/profiles", {"name": "Grounded"})
    await home.send("POST", f"/profiles/{profile['id']}/pause", {})
    await home.send("PUT", f"{allowed_family.device_route}/profile", {"profileId": profile["id"]})
    assert not allowed_family.has_access


async def test_other_length_is_refused(family):
    path = f"{family.home.path}{family.device_route}/allowance"
    assert (await family.home.client.post(path, json={"minutes": 20})).status_code == 422


async def get_allowance_end(family):
    return parse_time((await family.get_pause_state())["allowedUntil"])


async def test_profile_allowance_does_not_shorten_a_devices_own(family):
    await family.home.send("POST", f"{family.device_route}/allowance", {"minutes": 60})
    await family.home.send("POST", f"{family.profile_route}/allowance", {"minutes": 15})
    assert await get_allowance_end(family) == get_time(minutes=60)


async def test_profile_allowance_replaces_the_profiles_earlier_one(allowed_family):
    body = {"minutes": 15}
    await allowed_family.home.send("POST", f"{allowed_family.profile_route}/allowance", body)
    assert await get_allowance_end(allowed_family) == get_time(minutes=15)


async def test_device_that_joins_a_profile_shares_its_allowance(allowed_family):
    home, sibling = allowed_family.home, allowed_family.home.devices[1]
    body = {"profileId": allowed_family.profile["id"]}
    await home.send("PUT", f"/devices/{sibling['id']}/profile", body)
    assert home.gateway.has_internet_access(sibling["mac"])


async def test_deleting_a_profile_ends_its_allowance(family):
    await family.home.send("POST", f"{family.device_route}/pause", {})
    await family.home.send("POST", f"{family.profile_route}/allowance", {"minutes": 30})
    await family.home.send("DELETE", family.profile_route)
    assert not family.has_access
