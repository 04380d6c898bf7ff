import asyncio

import pytest

from dev.simulator import Fault, FaultKind
from tests.support.homes import for_each_capability_set
from tests.support.responses import count_statuses, get_error
from tests.support.sync import wait_for_sync
from tests.support.timeouts import time_out_writes


async def request_pause(home, device, **body):
    return await home.client.post(f"{home.path}/devices/{device['id']}/pause", json=body)


async def is_shown_paused(home, device):
    return (await home.get_device(device["mac"]))["pauseState"]["isPaused"]


@for_each_capability_set
async def test_confirmed_pause_blocks_only_that_device(home):
    device, other_device = home.devices[:2]
    state = (await request_pause(home, device)).json()["pauseState"]
    assert (state["isPaused"], state["reason"], state["resumesAt"]) == (True, "device", None)
    assert not home.gateway.has_internet_access(device["mac"])
    assert home.gateway.has_internet_access(other_device["mac"])


@for_each_capability_set
async def test_resume_restores_access(home):
    device = home.devices[0]
    await request_pause(home, device)
    await home.send("POST", f"/devices/{device['id']}/resume")
    assert home.gateway.has_internet_access(device["mac"])
    assert not await is_shown_paused(home, device)


async def test_another_admin_is_told_of_a_pause(home, add_admin, listen_to_events):
    events = await listen_to_events(await add_admin(home))
    await request_pause(home, home.devices[0])
    assert (await events.wait_for_topic("devices"))["locationId"] == home.location_id


async def test_concurrent_pauses_are_all_enforced(home):
    responses = await asyncio.gather(*(request_pause(home, device) for device in home.devices))
    assert count_statuses(responses, 200) == len(home.devices)
    assert not any(home.gateway.has_internet_access(device["mac"]) for device in home.devices)


async def test_concurrent_pauses_and_resumes_end_in_the_stored_state(home):
    device = home.devices[0]
    routes = [f"/devices/{device['id']}/{action}" for action in ("pause", "resume") * 4]
    await asyncio.gather(*(home.send("POST", route, {}) for route in routes))
    assert await is_shown_paused(home, device) != home.gateway.has_internet_access(device["mac"])


async def test_unknown_field_does_not_pause_without_an_end(home):
    assert (await request_pause(home, home.devices[0], minutes=30)).status_code == 422


async def test_device_of_another_location_cannot_be_paused(home, create_home):
    other_home = await create_home(home.client)
    response = await request_pause(home, other_home.devices[0])
    assert get_error(response) == (404, "device_not_found")
    assert home.gateway.writes == other_home.gateway.writes == []


async def test_pause_fails_while_the_gateway_is_disconnected(home):
    home.gateway.power_off()
    await wait_for_sync()
    assert get_error(await request_pause(home, home.devices[0])) == (409, "gateway_offline")
    assert not await is_shown_paused(home, home.devices[0])


async def test_refused_pause_changes_nothing(home):
    device = home.devices[0]
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True, count=1))
    assert get_error(await request_pause(home, device)) == (502, "gateway_refused")
    assert not await is_shown_paused(home, device)
    assert home.gateway.has_internet_access(device["mac"])


@pytest.mark.parametrize(
    "fault_kind",
    [FaultKind.DELAY, FaultKind.DELAY_RESPONSE, FaultKind.DROP_RESPONSE, FaultKind.IGNORE],
)
async def test_unanswered_pause_is_undone(home, settings, fault_kind):
    device = home.devices[0]
    home.gateway.inject_fault(Fault(fault_kind, writes_only=True, count=1))
    with time_out_writes(settings):
        assert get_error(await request_pause(home, device)) == (504, "gateway_timeout")

    home.gateway.clear_faults()
    await home.wait_until_synchronized()
    assert home.gateway.has_internet_access(device["mac"])
    assert not await is_shown_paused(home, device)


async def test_unanswered_resume_is_undone(home, settings):
    device = home.devices[0]
    await request_pause(home, device)
    home.gateway.inject_fault(Fault(FaultKind.DROP_RESPONSE, writes_only=True, count=1))
    with time_out_writes(settings):
        response = await home.client.post(f"{home.path}/devices/{device['id']}/resume")
    assert get_error(response) == (504, "gateway_timeout")

    await home.wait_until_synchronized()
    assert not home.gateway.has_internet_access(device["mac"])
