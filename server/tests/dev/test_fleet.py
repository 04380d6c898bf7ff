import pytest

from dev.api_client import check_response
from dev.demo import DEMO_EMAIL, load_demo_data
from dev.equipment import list_unclaimed_labels
from dev.fleet import open_fleet
from dev.homes import LAYOUT, set_up_home
from dev.installation import install_claimed_equipment, replenish_unclaimed_equipment
from dev.polling import wait_until


async def test_a_pause_is_enforced_again_after_a_restart(server, fleet, user):
    gateway = await fleet.create_gateway()
    home = await set_up_home(server.runtime, user, gateway)
    device = home.devices[0]
    await home.send("POST", f"/devices/{device['id']}/pause", {})
    await fleet.save_gateway(gateway)
    await fleet.stop_gateways()

    async with open_fleet(server.runtime, server.url) as restarted_fleet:
        restarted = restarted_fleet.members[gateway.config.mac].gateway
        await wait_until(lambda: not restarted.has_internet_access(device["mac"]))

        assert restarted.is_powered
        assert restarted.home.clients.keys() == gateway.home.clients.keys()


@pytest.mark.parametrize(("step", "is_powered"), [(None, False), (6, True)])
async def test_a_claimed_gateway_powers_on_at_the_power_step(fleet, user, step, is_powered):
    gateway = await fleet.create_gateway(powers_on_automatically=True)
    location = (await user.post("/locations", json={"name": "Home"})).json()
    path = f"/locations/{location['id']}/setup"
    label = {"mac": gateway.config.mac, "serial": gateway.config.serial}
    check_response(await user.put(f"{path}/claim", json=label))
    check_response(await user.put(f"{path}/layout", json=LAYOUT))
    if step:
        check_response(await user.put(f"{path}/step", json={"step": step}))

    await install_claimed_equipment(fleet)

    assert gateway.is_powered == is_powered


async def test_one_label_of_each_role_stays_available(runtime, fleet):
    await replenish_unclaimed_equipment(fleet)
    await replenish_unclaimed_equipment(fleet)

    assert [label.role for label in await list_unclaimed_labels(runtime)] == ["gateway", "extender"]


async def test_demo_data_is_loaded_once(fleet, sign_in):
    await load_demo_data(fleet)
    await load_demo_data(fleet)

    locations = (await (await sign_in(DEMO_EMAIL)).get("/locations")).json()
    assert sorted(location["role"] for location in locations) == ["admin", "owner"]
