"""Locations whose setup is unfinished."""

from dev.api_client import check_response
from dev.homes import LAST_SETUP_STEPS, LAYOUT


async def start_setup(user, name="Studio"):
    """Create a location, and return the path of its setup."""
    response = check_response(await user.post("/locations", json={"name": name}))
    return f"/locations/{response.json()['id']}/setup"


async def send_claim(user, setup_path, label):
    return await user.put(f"{setup_path}/claim", json={"mac": label.mac, "serial": label.serial})


async def reach_wifi_step(user, label):
    setup_path = await start_setup(user)
    check_response(await send_claim(user, setup_path, label))
    check_response(await user.put(f"{setup_path}/layout", json=LAYOUT))
    for step in LAST_SETUP_STEPS:
        check_response(await user.put(f"{setup_path}/step", json={"step": step}))
    return setup_path


async def get_setup(user, setup_path):
    return check_response(await user.get(setup_path)).json()
