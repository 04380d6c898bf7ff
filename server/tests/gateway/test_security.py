import pytest

from dev.simulator import InsecureSetting
from tests.gateway.results import RecordingClient
from tests.support.homes import for_each_capability_set
from trellis.gateway import security
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.wifi import WifiCredentials


@for_each_capability_set
async def test_factory_settings_have_no_findings(usp_client, gateway):
    state = await security.read_security_state(usp_client, [gateway.ssid])

    assert state == security.SecurityState(broadcasts=state.broadcasts)


WEAKNESSES = {
    InsecureSetting.OPEN_NETWORK: "open",
    InsecureSetting.WEP: "wep",
    InsecureSetting.WPA1: "wpa1",
    InsecureSetting.TKIP: "tkip",
}


@for_each_capability_set
@pytest.mark.parametrize("setting", WEAKNESSES)
async def test_finds_weak_encryption(usp_client, gateway, setting):
    gateway.enable_insecure_setting(setting)

    state = await security.read_security_state(usp_client, [gateway.ssid])

    assert state.weak_networks == (security.WeakNetwork(gateway.ssid, WEAKNESSES[setting]),)


@for_each_capability_set
@pytest.mark.parametrize("setting", WEAKNESSES)
async def test_fixes_weak_encryption(usp_client, capabilities, gateway, setting):
    gateway.enable_insecure_setting(setting)

    credentials = [WifiCredentials(gateway.ssid, "maple2048")]
    await security.fix_weak_encryption(usp_client, capabilities, credentials)

    assert not gateway.has_insecure_setting(setting)
    assert gateway.passphrase == "maple2048"


async def test_open_network_of_the_operator_is_no_finding(usp_client, gateway):
    gateway.enable_insecure_setting(InsecureSetting.OPEN_NETWORK)

    assert (await security.read_security_state(usp_client, ["Another"])).weak_networks == ()


@for_each_capability_set
async def test_finds_remote_administration(usp_client, gateway):
    gateway.enable_insecure_setting(InsecureSetting.REMOTE_ADMINISTRATION)

    assert (await security.read_security_state(usp_client, [])).is_remote_administration_enabled


@for_each_capability_set
async def test_disables_remote_administration(usp_client, gateway):
    gateway.enable_insecure_setting(InsecureSetting.REMOTE_ADMINISTRATION)

    await security.disable_remote_administration(usp_client)

    assert not gateway.has_insecure_setting(InsecureSetting.REMOTE_ADMINISTRATION)


async def test_disabling_upnp_keeps_a_static_port_mapping():
    client = RecordingClient({"Device.NAT.PortMapping.1.": {"Enable": "1", "Origin": "Static"}})

    await security.disable_upnp(client, Capabilities())

    assert client.updates == {}


async def read_access_point_state(**values):
    """Read a gateway whose only access point, of the network Home, has `values`."""
    path = "Device.WiFi.AccessPoint.1."
    objects = {
        "Device.WiFi.SSID.1.": {"SSID": "Home", "Enable": "true"},
        path: {"SSIDReference": "Device.WiFi.SSID.1", "Enable": values.pop("Enable", "true")},
        **{f"{path}{name}.": parameters for name, parameters in values.items()},
    }
    return await security.read_security_state(RecordingClient(objects), ["Home"])


@pytest.mark.parametrize(
    ("mode", "weakness"), [("WEP-64", "wep"), ("WEP-128", "wep"), ("WPA-WPA2-Personal", "wpa1")]
)
async def test_each_variant_of_an_old_mode_is_weak(mode, weakness):
    state = await read_access_point_state(Security={"ModeEnabled": mode})

    assert state.weak_networks == (security.WeakNetwork("Home", weakness),)


async def test_disabled_access_point_is_no_finding():
    state = await read_access_point_state(Enable="false", Security={"ModeEnabled": "None"})

    assert state.weak_networks == ()


@pytest.mark.parametrize(
    ("method", "expected"), [("Label", True), ("Display", True), ("PushButton", False)]
)
async def test_wps_method_counts_if_it_uses_a_pin(method, expected):
    state = await read_access_point_state(WPS={"Enable": "true", "ConfigMethodsEnabled": method})

    assert state.is_wps_pin_enabled is expected
