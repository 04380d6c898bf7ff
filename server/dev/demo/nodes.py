from dev.homes import Home
from dev.households import describe_extenders

GATEWAY_NAME = "Living room"
EXTENDER_NAMES = ("Upstairs", "Garage")


async def claim_and_name_nodes(home: Home) -> None:
    gateway, *_ = await home.send("GET", "/nodes")
    await home.send("PATCH", f"/nodes/{gateway['id']}", {"name": GATEWAY_NAME})
    for extender, name in zip(describe_extenders(home.gateway), EXTENDER_NAMES, strict=True):
        label = {"mac": extender.mac.upper(), "serial": extender.serial}
        node = await home.send("POST", "/nodes", label)
        await home.send("PATCH", f"/nodes/{node['id']}", {"name": name})
