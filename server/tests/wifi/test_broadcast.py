from dev.simulator import InsecureSetting
from tests.support.wifi import run_change

SECURITY_MODES = "Device.WiFi.AccessPoint.*.Security.ModeEnabled"


async def read_wifi_after_check(home):
    await home.send("POST", "/alerts/security-check")
    return await home.send("GET", "/wifi")


async def test_lists_the_bands_in_ascending_order(home):
    assert (await read_wifi_after_check(home))["bands"] == ["2.4", "5"]


async def test_transition_mode_lists_both_protocols(home):
    for path in home.gateway.get_values(SECURITY_MODES):
        home.gateway.set_value(path, "WPA3-Personal-Transition")
    assert (await read_wifi_after_check(home))["securityProtocols"] == ["wpa2", "wpa3"]


async def test_open_network_is_listed_first(home):
    home.gateway.enable_insecure_setting(InsecureSetting.OPEN_NETWORK)
    assert (await read_wifi_after_check(home))["securityProtocols"][0] == "open"


async def test_rename_keeps_the_stored_bands(home):
    await read_wifi_after_check(home)
    await run_change(home, "changes", ssid="Oak Lane", password="acorn-2048")
    assert (await home.send("GET", "/wifi"))["bands"] == ["2.4", "5"]
