from dev.homes import Home
from dev.wifi import wait_for_wifi_change


async def enable_guest_network(home: Home) -> None:
    body = {"isEnabled": True, "ssid": "Maple Street Guest"}
    change = await home.send("POST", "/wifi/guest-changes", body)
    await wait_for_wifi_change(home, change["id"])
