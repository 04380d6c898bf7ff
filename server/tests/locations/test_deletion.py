from dev.homes import set_up_home
from dev.polling import wait_until
from dev.simulator import NetworkRole
from tests.support.equipment import take_home_offline
from tests.support.homes import for_each_capability_set
from tests.support.responses import get_error
from tests.support.wifi import change_guest_network
from trellis.live_events.connection import CLOSE_MEMBERSHIP_ENDED


async def test_only_the_owner_deletes_a_location(home, add_admin):
    admin = await add_admin(home)

    assert get_error(await admin.delete(home.path)) == (403, "owner_only")


async def test_deleted_location_leaves_every_members_list(home, add_admin):
    admin = await add_admin(home)

    await home.send("DELETE", "")

    assert [(await client.get("/locations")).json() for client in (home.client, admin)] == [[], []]


async def test_deletion_closes_the_members_sockets(home, add_admin, listen_to_events):
    events = await listen_to_events(await add_admin(home))

    await home.send("DELETE", "")

    assert await events.wait_for_close() == CLOSE_MEMBERSHIP_ENDED


async def test_location_whose_policy_names_a_profile_is_deleted(family):
    home = family.home
    await home.send(
        "PUT", "/new-device-policy", {"policy": "assign", "profileId": family.profile["id"]}
    )

    assert (await home.client.delete(home.path)).status_code == 204


async def test_offline_gateway_is_cleared_on_its_next_connection(home, server, clock):
    device = home.devices[0]
    await home.send("POST", f"/devices/{device['id']}/pause", {})
    await take_home_offline(home, server, clock)

    await home.send("DELETE", "")
    home.gateway.power_on()

    assert await wait_until(lambda: home.gateway.has_internet_access(device["mac"]))


@for_each_capability_set
async def test_next_owner_finds_the_gateway_clean(family, runtime, user):
    home, gateway = family.home, family.home.gateway
    await family.add_schedule(start="19:00")
    await change_guest_network(home, isEnabled=True)
    await home.send("DELETE", "")
    for device in home.devices:
        gateway.home.disconnect_client(device["mac"])
    gateway.power_off()

    new_home = await set_up_home(
        runtime, user, gateway, ssid="Birch", password="birch-lane-7", clients=()
    )

    assert new_home.devices == []
    assert await new_home.send("GET", "/profiles") == []
    assert family.has_access
    networks = [item for item in gateway.get_networks() if item.role is not NetworkRole.BACKHAUL]
    assert [(item.ssid, item.passphrase) for item in networks] == [("Birch", "birch-lane-7")]
