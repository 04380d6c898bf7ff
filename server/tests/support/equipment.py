"""Requests and waits that the tests of a location's equipment share."""

from dev.polling import wait_until
from tests.support.sync import wait_for_sync
from trellis.sync.presence import OFFLINE_DELAY


def build_label(unit):
    return {"mac": unit.mac, "serial": unit.serial}


async def wait_for_node(home, mac, **expected):
    async def find_node():
        nodes = await home.send("GET", "/link-readings")
        return next((n for n in nodes if n["mac"] == mac and n.items() >= expected.items()), None)

    await wait_for_sync()
    return await wait_until(find_node)


async def take_home_offline(home, server, clock):
    home.gateway.power_off()
    await wait_for_sync()
    clock.advance(OFFLINE_DELAY)
    await server.app.state.sync.run_sweep()
