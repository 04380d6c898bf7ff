import asyncio

import pytest

from dev.equipment import connect_gateway
from dev.polling import wait_until
from dev.simulator import CapabilitySet, Fault, FaultKind
from tests.support.equipment import build_label, take_home_offline
from tests.support.homes import for_each_capability_set
from tests.support.responses import get_error
from tests.support.setup import send_claim, start_setup


@pytest.fixture
async def new_gateway(create_gateway, capability_set):
    return await create_gateway(capability_set)


async def replace_gateway(home, gateway, client=None):
    return await (client or home.client).put(
        f"{home.path}/gateway", json=build_label(gateway.config)
    )


async def wait_for_settings(home):
    async def has_settings():
        return (await home.send("GET", "/gateway"))["hasSettings"]

    await wait_until(has_settings)


async def pause_first_device(home):
    await home.send("POST", f"/devices/{home.devices[0]['id']}/pause", {})
    return home.devices[0]["mac"]


@for_each_capability_set
async def test_restart_reboots_the_gateway(home):
    connection_count = home.gateway.connection_count

    await home.send("POST", "/gateway/restart")

    assert await wait_until(lambda: home.gateway.connection_count > connection_count)


async def test_refused_restart_is_reported(home):
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, match="Reboot"))

    response = await home.client.post(f"{home.path}/gateway/restart")

    assert get_error(response) == (502, "gateway_refused")


@for_each_capability_set
async def test_replacement_of_a_dead_gateway_receives_every_setting(
    home, new_gateway, server, clock
):
    paused_mac = await pause_first_device(home)
    await take_home_offline(home, server, clock)

    await replace_gateway(home, new_gateway)
    new_gateway.power_on()
    await wait_for_settings(home)

    assert (new_gateway.ssid, new_gateway.passphrase) == (home.ssid, home.password)
    assert new_gateway.time_zone == home.gateway.time_zone
    assert not new_gateway.has_internet_access(paused_mac)
    assert (await home.send("GET", ""))["status"] == "online"


async def test_connected_replacement_of_another_model_receives_the_settings(
    home, create_gateway, runtime
):
    new_gateway = await create_gateway(CapabilitySet.GATEWAY_ONLY)
    await connect_gateway(runtime, new_gateway)

    await replace_gateway(home, new_gateway)
    await wait_for_settings(home)

    assert (new_gateway.ssid, new_gateway.passphrase) == (home.ssid, home.password)


async def test_location_is_offline_until_the_replacement_connects(home, new_gateway):
    await replace_gateway(home, new_gateway)

    assert (await home.send("GET", ""))["status"] == "offline"


async def test_replacement_keeps_the_node_and_its_name(home, new_gateway):
    [node] = await home.send("GET", "/nodes")
    await home.send("PATCH", f"/nodes/{node['id']}", {"name": "Hall"})

    await replace_gateway(home, new_gateway)

    [new_node] = await home.send("GET", "/nodes")
    assert (new_node["id"], new_node["name"]) == (node["id"], "Hall")
    assert new_node["serial"] == new_gateway.config.serial


async def test_replaced_gateway_loses_its_pauses(home, new_gateway):
    paused_mac = await pause_first_device(home)

    await replace_gateway(home, new_gateway)

    assert await wait_until(lambda: home.gateway.has_internet_access(paused_mac))


async def test_replaced_gateway_can_be_claimed(home, new_gateway, user):
    await replace_gateway(home, new_gateway)

    assert (await send_claim(user, await start_setup(user), home.gateway.config)).status_code == 200


async def test_repeated_replacement_succeeds(home, new_gateway):
    responses = await asyncio.gather(*(replace_gateway(home, new_gateway) for _ in range(3)))

    assert [response.status_code for response in responses] == [200] * 3


async def test_pause_that_only_the_replaced_gateway_confirms_fails(home, new_gateway):
    home.gateway.inject_fault(Fault(FaultKind.DELAY, writes_only=True, match="AccessControl"))
    pause_path = f"{home.path}/devices/{home.devices[0]['id']}/pause"
    pause = asyncio.create_task(home.client.post(pause_path, json={}))
    await wait_until(lambda: home.gateway.writes)

    await replace_gateway(home, new_gateway)
    home.gateway.clear_faults()

    assert get_error(await pause) == (504, "gateway_timeout")


async def test_only_the_owner_replaces_the_gateway(home, new_gateway, add_admin):
    response = await replace_gateway(home, new_gateway, await add_admin(home))

    assert get_error(response) == (403, "owner_only")


async def test_refused_replacement_keeps_the_current_gateway(home, create_home):
    response = await replace_gateway(home, (await create_home()).gateway)

    assert get_error(response) == (409, "equipment_claimed")
    assert (await home.send("GET", "/gateway"))["isConnected"]


async def test_replacements_are_rate_limited(home, new_gateway, override_settings):
    override_settings(claim_rate_limit="1/hour")
    await replace_gateway(home, new_gateway)

    assert get_error(await replace_gateway(home, new_gateway)) == (429, "rate_limited")
