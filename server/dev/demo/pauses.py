from dev.demo.devices import find_device
from dev.homes import Home


async def pause_devices(home: Home) -> None:
    await home.send("POST", f"/devices/{find_device(home, 'PlayStation-5')['id']}/pause", {})
