import asyncio
from uuid import uuid4

import pytest

from dev.simulator import Fault, FaultKind
from tests.support.homes import for_each_capability_set
from tests.support.responses import count_statuses, get_error


def request_profile(home, **fields):
    return home.client.post(f"{home.path}/profiles", json={"name": "Teens", **fields})


async def test_device_shows_its_profile(family):
    device = await family.home.send("GET", family.device_route)
    assert (device["profileId"], device["profileName"]) == (family.profile["id"], "Kids")


async def test_list_and_detail_equal_the_created_profile(family):
    assert await family.home.send("GET", "/profiles") == [family.profile]
    assert await family.home.send("GET", family.profile_route) == family.profile


async def test_rename_keeps_the_devices(family):
    await family.home.send("PATCH", family.profile_route, {"name": "Family"})
    profile = await family.home.send("GET", family.profile_route)
    assert (profile["name"], profile["deviceIds"]) == ("Family", [family.device["id"]])


async def test_device_belongs_to_one_profile(family):
    await request_profile(family.home, deviceIds=[family.device["id"]])
    profiles = await family.home.send("GET", "/profiles")
    device_ids = {profile["name"]: profile["deviceIds"] for profile in profiles}
    assert device_ids == {"Kids": [], "Teens": [family.device["id"]]}


@for_each_capability_set
async def test_pause_now_blocks_the_profiles_devices(family):
    profile = await family.home.send("POST", f"{family.profile_route}/pause", {})
    assert profile["pausedNow"]
    assert (await family.get_pause_state())["reason"] == "profile"
    assert not family.has_access


async def test_resuming_a_profile_restores_access(family):
    await family.home.send("POST", f"{family.profile_route}/pause", {})

    await family.home.send("POST", f"{family.profile_route}/resume")

    assert family.has_access


async def test_resuming_a_profile_leaves_a_devices_own_pause(family):
    await family.home.send("POST", f"{family.device_route}/pause", {})

    await family.home.send("POST", f"{family.profile_route}/resume")

    assert not family.has_access


async def test_replacing_the_devices_moves_the_pause(family):
    home, other_device = family.home, family.home.devices[1]
    await home.send("POST", f"{family.profile_route}/pause", {})
    await home.send("PATCH", family.profile_route, {"deviceIds": [other_device["id"]]})
    assert family.has_access
    assert not home.gateway.has_internet_access(other_device["mac"])


async def test_unassigned_device_leaves_the_pause(family):
    await family.home.send("POST", f"{family.profile_route}/pause", {})
    await family.home.send("PUT", f"{family.device_route}/profile", {"profileId": None})
    assert family.has_access


async def test_resuming_a_device_leaves_its_profiles_pause(family):
    await family.home.send("POST", f"{family.profile_route}/pause", {})
    device = await family.home.send("POST", f"{family.device_route}/resume")
    assert device["pauseState"]["reason"] == "profile"
    assert not family.has_access


async def test_deleting_a_profile_unassigns_and_unpauses_its_devices(family):
    await family.add_schedule()
    await family.home.send("POST", f"{family.profile_route}/pause", {})
    await family.home.send("DELETE", family.profile_route)
    assert await family.home.send("GET", "/profiles") == []
    assert (await family.home.send("GET", family.device_route))["profileId"] is None
    assert family.has_access


async def test_refused_deletion_keeps_the_profile(family):
    home = family.home
    profile = await home.send("POST", f"{family.profile_route}/pause", {})
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True, count=1))
    response = await home.client.delete(home.path + family.profile_route)
    assert get_error(response) == (502, "gateway_refused")
    assert await home.send("GET", "/profiles") == [profile]


async def test_profile_limit_holds_under_concurrent_requests(home):
    for _ in range(18):
        await request_profile(home)
    responses = await asyncio.gather(*(request_profile(home) for _ in range(4)))
    assert list(map(get_error, responses)).count((409, "profile_limit_reached")) == 2
    assert len(await home.send("GET", "/profiles")) == 20


async def test_repeated_client_id_creates_one_profile(home):
    profile_id = str(uuid4())
    responses = await asyncio.gather(*(request_profile(home, id=profile_id) for _ in range(2)))
    assert count_statuses(responses, 201) == 2
    assert len(await home.send("GET", "/profiles")) == 1


class TestAnotherLocation:
    @pytest.fixture
    async def other_home(self, family, create_home):
        return await create_home(family.home.client)

    async def test_device_cannot_be_added(self, family, other_home):
        device_ids = [other_home.devices[0]["id"], family.device["id"]]
        response = await request_profile(other_home, deviceIds=device_ids)
        assert get_error(response) == (404, "device_not_found")
        assert await other_home.send("GET", "/profiles") == []

    async def test_profile_cannot_be_assigned(self, family, other_home):
        path = f"{other_home.path}/devices/{other_home.devices[0]['id']}/profile"
        response = await other_home.client.put(path, json={"profileId": family.profile["id"]})
        assert get_error(response) == (404, "profile_not_found")

    async def test_profile_cannot_be_read(self, family, other_home):
        response = await other_home.client.get(other_home.path + family.profile_route)
        assert get_error(response) == (404, "profile_not_found")

    async def test_profile_id_cannot_be_reused(self, family, other_home):
        response = await request_profile(other_home, id=family.profile["id"])
        assert get_error(response) == (409, "id_conflict")
