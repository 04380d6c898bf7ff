import asyncio

import pytest

from dev.homes import LAYOUT
from dev.simulator import CapabilitySet
from tests.support.equipment import build_label, take_home_offline, wait_for_node
from tests.support.responses import count_statuses, get_error
from trellis.equipment.models import NodeRole


@pytest.fixture
async def extender(register_equipment):
    return await register_equipment(NodeRole.EXTENDER)


@pytest.fixture
async def node(home, extender):
    await claim_extender(home, extender)
    home.gateway.home.add_extender(extender.mac, extender.serial)
    return await wait_for_node(home, extender.mac, online=True)


async def claim_extender(home, unit):
    return await home.client.post(f"{home.path}/nodes", json=build_label(unit))


async def remove_node(home, node):
    return await home.client.delete(f"{home.path}/nodes/{node['id']}")


async def test_claimed_extender_is_listed_before_it_joins(home, extender):
    node = (await claim_extender(home, extender)).json()

    assert (node["name"], node["online"], node["offlineSince"]) == ("Extender 1", False, None)


async def test_repeated_claim_adds_one_node(home, extender):
    responses = await asyncio.gather(*(claim_extender(home, extender) for _ in range(3)))

    assert len({response.json()["id"] for response in responses}) == 1


@pytest.mark.parametrize("mesh_mac", [None, "02:00:5E:00:53:01"])
async def test_claim_adopts_the_node_of_a_reported_extender(home, extender, mesh_mac):
    mac = mesh_mac or extender.mac
    home.gateway.home.add_extender(mac, extender.serial)
    reported_node = await wait_for_node(home, mac)

    assert (await claim_extender(home, extender)).json()["id"] == reported_node["id"]


async def test_extender_of_another_location_is_refused(node, extender, create_home):
    response = await claim_extender(await create_home(), extender)

    assert get_error(response) == (409, "equipment_claimed")


async def test_gateway_label_is_refused(home, register_equipment):
    response = await claim_extender(home, await register_equipment())

    assert get_error(response) == (409, "equipment_role_mismatch")


async def test_gateway_without_a_mesh_refuses_extenders(create_home, extender):
    home = await create_home(capability_set=CapabilitySet.GATEWAY_ONLY)

    assert get_error(await claim_extender(home, extender)) == (409, "extenders_unsupported")


async def test_node_limit_holds_under_concurrent_claims(
    home, register_equipment, override_settings
):
    override_settings(claim_rate_limit="100/minute")
    units = [await register_equipment(NodeRole.EXTENDER) for _ in range(17)]

    responses = await asyncio.gather(*(claim_extender(home, unit) for unit in units))

    assert count_statuses(responses, 201) == 15
    assert list(map(get_error, responses)).count((409, "node_limit_reached")) == 2


async def test_link_reading_is_measured_for_the_request(home, node):
    home.gateway.home.set_link_signal(node["mac"], -80)

    _, reading = await home.send("GET", "/link-readings")

    assert (reading["signalDbm"], reading["linkQuality"]) == (-80, "weak")


async def test_link_readings_are_rate_limited(home, override_settings):
    override_settings(link_reading_rate_limit="1/minute")
    await home.send("GET", "/link-readings")

    assert get_error(await home.client.get(f"{home.path}/link-readings")) == (429, "rate_limited")


async def test_name_survives_a_new_reading(home, node):
    await home.send("PATCH", f"/nodes/{node['id']}", {"name": " Upstairs "})

    assert (await wait_for_node(home, node["mac"]))["name"] == "Upstairs"


async def test_node_of_another_location_is_not_found(node, create_home):
    other_home = await create_home()

    response = await other_home.client.patch(
        f"{other_home.path}/nodes/{node['id']}", json={"name": "Den"}
    )

    assert get_error(response) == (404, "node_not_found")


async def test_online_extender_cannot_be_removed(home, node):
    assert get_error(await remove_node(home, node)) == (409, "node_not_removable")


async def test_gateway_cannot_be_removed(home):
    [gateway] = await home.send("GET", "/nodes")

    assert get_error(await remove_node(home, gateway)) == (409, "node_not_removable")


async def test_removed_extender_can_be_claimed_elsewhere(home, node, extender, create_home):
    home.gateway.home.unplug_extender(node["mac"])
    await wait_for_node(home, node["mac"], online=False)

    await remove_node(home, node)

    assert len(await home.send("GET", "/link-readings")) == 1
    assert (await claim_extender(await create_home(), extender)).status_code == 201


async def test_advice_remains_until_the_claimed_extender_joins(home, extender):
    await claim_extender(home, extender)

    assert (await home.send("GET", "/nodes/advice"))["missingCount"] == 1


async def test_installed_extender_satisfies_the_advice(home, node):
    assert (await home.send("GET", "/nodes/advice"))["missingCount"] == 0


async def test_advice_follows_the_layout(home, node):
    await home.send("PATCH", "", {"layout": LAYOUT | {"size": 4000}})

    assert (await home.send("GET", "/nodes/advice"))["missingCount"] == 1


async def test_gateway_without_a_mesh_gets_no_advice(create_home):
    home = await create_home(capability_set=CapabilitySet.GATEWAY_ONLY)

    advice = await home.send("GET", "/nodes/advice")

    assert (advice["isSupported"], advice["missingCount"]) == (False, 0)


async def test_dismissal_applies_to_every_admin(home, add_admin):
    admin = await add_admin(home)

    await home.send("POST", "/nodes/advice/dismiss")

    assert (await admin.get(f"{home.path}/nodes/advice")).json()["isDismissed"]


async def test_claims_are_rate_limited(home, extender, override_settings):
    override_settings(claim_rate_limit="1/hour")
    await claim_extender(home, extender)

    assert get_error(await claim_extender(home, extender)) == (429, "rate_limited")


async def test_extender_of_an_offline_location_is_shown_offline(home, node, server, clock):
    await take_home_offline(home, server, clock)

    assert [item["online"] for item in await home.send("GET", "/nodes")] == [False, False]
