"""Requests and waits that the tests of a location's equipment share."""

from datetime import timedelta

from dev.polling import wait_until


def build_label(unit):
    return {"mac": unit.mac, "serial": unit.serial}


async def wait_for_node(home, mac, **expected):
    async def find_node():
        nodes = await home.send("GET", "/link-readings")
        return next((n for n in nodes if n["mac"] == mac and n.items() >= expected.items()), None)

    return await wait_until(find_node)


async def take_home_offline(home, server, clock):
    async def is_offline():
        await server.app.state.sync.run_sweep()
        clock.advance(timedelta(seconds=5))
        return (await home.send("GET", ""))["status"] == "offline"

    home.gateway.power_off()
    await wait_until(is_offline)
