from dev.simulator import NetworkRole
from dev.wifi import wait_for_wifi_change
from tests.support.sync import wait_for_sync


async def run_change(home, route, **fields):
    """Start a change, and return it once its status is final."""
    change = await home.send("POST", f"/wifi/{route}", fields)
    change = await wait_for_wifi_change(home, change["id"])
    await wait_for_sync()
    return change


async def change_guest_network(home, **fields):
    """Apply a guest change, and return the guest network as the API then reports it."""
    assert (await run_change(home, "guest-changes", **fields))["status"] == "applied"
    return await get_guest_network(home)


async def get_guest_network(home):
    return (await home.send("GET", "/wifi"))["guest"]


def list_guest_credentials(home, gateway=None):
    """List the clients' networks other than the primary. Older firmware labels none as guest."""
    return [
        (network.ssid, network.passphrase)
        for network in (gateway or home.gateway).get_networks()
        if network.role is not NetworkRole.BACKHAUL and network.ssid != home.ssid
    ]
