import pytest

from tests.gateway.results import NETWORK, RecordingClient, build_access_point
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.errors import SsidInUseError
from trellis.gateway.guest_network import disable_guest_network, enable_guest_network
from trellis.gateway.wifi import WifiCredentials, apply_wifi_credentials

CREDENTIALS = WifiCredentials("Maple", "maple2048")
DEVICE_2_16 = Capabilities(has_mesh=True, set_ssid_inputs=("SSID", "PassPhrase", "Band"))


def build_mesh_ssids(*networks):
    return {
        f"{NETWORK}SSID.{number}.": {"SSID": ssid, "Band": band}
        for number, (ssid, band) in enumerate(networks, start=1)
    }


def build_mesh_ssid(ssid, **parameters):
    return {f"{NETWORK}SSID.1.": {"SSID": ssid, **parameters}}


def list_removed_ssids(client):
    return [inputs["SSID"] for inputs in client.command_inputs if inputs["AddRemove"] == "false"]


async def test_replaces_factory_networks_that_have_one_name_per_band():
    client = RecordingClient(build_mesh_ssids(("Box-2G", "2.4"), ("Box-5G", "5"), ("Spot", "5")))

    await apply_wifi_credentials(client, DEVICE_2_16, CREDENTIALS)

    assert list_removed_ssids(client) == ["Box-2G", "Box-5G"]


async def test_keeps_an_unknown_network_that_precedes_the_known_one():
    client = RecordingClient(build_mesh_ssids(("Sensors", "2.4"), ("Oak", "All")))

    await apply_wifi_credentials(client, DEVICE_2_16, CREDENTIALS, obsolete_ssids=["Oak"])

    assert list_removed_ssids(client) == ["Oak"]


async def test_keeps_a_backhaul_network_that_only_its_bss_identifies():
    bss = {"SSID": "Link", "BackhaulUse": "1", "FronthaulUse": "0"}
    client = RecordingClient(
        build_mesh_ssids(("Link", "All"), ("Box", "All")),
        {f"{NETWORK}Device.1.Radio.1.BSS.1.": bss},
    )

    await apply_wifi_credentials(client, DEVICE_2_16, CREDENTIALS)

    assert list_removed_ssids(client) == ["Box"]


async def test_writes_both_radios_of_a_band_but_not_its_other_networks():
    client = RecordingClient(
        build_access_point(1, "Guests", IsolationEnable="1"),
        build_access_point(2, "Box"),
        build_access_point(3, "Hotspot"),
        build_access_point(4, "Box"),
    )

    await apply_wifi_credentials(client, Capabilities(), CREDENTIALS)

    renamed_paths = [path for path, parameters in client.updates.items() if "SSID" in parameters]
    assert renamed_paths == ["Device.WiFi.SSID.2.", "Device.WiFi.SSID.4."]


async def test_open_network_is_switched_to_a_mode_that_uses_the_password():
    security = {"ModeEnabled": "None", "SAEPassphrase": ""}
    client = RecordingClient(build_access_point(1, "Box", security=security))

    await apply_wifi_credentials(client, Capabilities(), CREDENTIALS)

    assert client.updates["Device.WiFi.AccessPoint.1.Security."] == {
        "ModeEnabled": "WPA2-Personal",
        "KeyPassphrase": "maple2048",
        "SAEPassphrase": "maple2048",
    }


async def test_refuses_the_name_of_the_guest_network():
    client = RecordingClient(build_mesh_ssids(("Box", "All"), ("Maple", "All")))

    with pytest.raises(SsidInUseError):
        await apply_wifi_credentials(client, DEVICE_2_16, CREDENTIALS, guest_ssid="Maple")

    assert client.command_inputs == []


def test_password_is_absent_from_the_representation():
    assert CREDENTIALS.password not in repr(CREDENTIALS)


async def test_open_6_ghz_network_is_switched_to_wpa3():
    client = RecordingClient(build_access_point(1, "Box", "6GHz", {"ModeEnabled": "OWE"}))

    await apply_wifi_credentials(client, Capabilities(), CREDENTIALS)

    assert client.updates["Device.WiFi.AccessPoint.1.Security."]["ModeEnabled"] == "WPA3-Personal"


async def test_renamed_network_keeps_carrying_the_backhaul():
    capabilities = Capabilities(has_mesh=True, set_ssid_inputs=("SSID", "HaulType"))
    client = RecordingClient(build_mesh_ssid("Box", HaulType="Fronthaul,Backhaul"))

    await apply_wifi_credentials(client, capabilities, CREDENTIALS)

    assert client.command_inputs[0]["HaulType"] == "Fronthaul,Backhaul"


async def test_guest_network_cannot_have_the_backhaul_name():
    client = RecordingClient(build_mesh_ssid(CREDENTIALS.ssid, HaulType="Backhaul"))

    with pytest.raises(SsidInUseError):
        await enable_guest_network(client, DEVICE_2_16, CREDENTIALS, primary_ssid="Box")


async def test_primary_network_with_a_former_guest_name_is_not_disabled():
    client = RecordingClient(build_mesh_ssid("Oak", Type="Primary"))

    await disable_guest_network(client, DEVICE_2_16, ["Oak"])

    assert client.command_inputs == []
