import pytest

from dev.simulator import CapabilitySet, NetworkRole
from tests.gateway.results import HOST_MAC
from tests.support.homes import for_each_capability_set
from trellis.gateway.access_control import apply_access_policy
from trellis.gateway.access_policy import DENIED
from trellis.gateway.errors import SsidInUseError
from trellis.gateway.guest_network import disable_guest_network, enable_guest_network
from trellis.gateway.release import clear_settings
from trellis.gateway.wifi import WifiCredentials, apply_wifi_credentials
from trellis.usp.errors import GatewayRefusedError

MAPLE = WifiCredentials("Maple; 家 ", "maple2048")
OAK = WifiCredentials("Oak", "acorn2048")
GUEST = WifiCredentials("Visitors", "welcome2048")


def get_passphrases(gateway):
    networks = gateway.get_networks()
    return {item.ssid: item.passphrase for item in networks if item.role != NetworkRole.BACKHAUL}


@pytest.fixture
async def maple_network(usp_client, capabilities):
    await apply_wifi_credentials(usp_client, capabilities, MAPLE)


@pytest.fixture
async def guest_network(maple_network, usp_client, capabilities):
    await enable_guest_network(usp_client, capabilities, GUEST, primary_ssid=MAPLE.ssid)


@for_each_capability_set
async def test_replaces_the_factory_network(maple_network, gateway):
    assert get_passphrases(gateway) == {MAPLE.ssid: MAPLE.password}


@for_each_capability_set
async def test_changes_only_the_password(maple_network, usp_client, capabilities, gateway):
    await apply_wifi_credentials(usp_client, capabilities, WifiCredentials(MAPLE.ssid, "syrup2048"))

    assert get_passphrases(gateway) == {MAPLE.ssid: "syrup2048"}


@for_each_capability_set
async def test_rename_keeps_the_other_networks(guest_network, usp_client, capabilities, gateway):
    other_networks = [item for item in gateway.get_networks() if item.ssid != MAPLE.ssid]

    await apply_wifi_credentials(usp_client, capabilities, OAK, guest_ssid=GUEST.ssid)

    assert [item for item in gateway.get_networks() if item.ssid != OAK.ssid] == other_networks


@pytest.mark.parametrize("failing_step", ["Add", "Remove"])
async def test_failed_rename_leaves_the_old_network(
    maple_network, usp_client, capabilities, gateway, failing_step
):
    gateway.behavior.failing_ssid_step = failing_step

    with pytest.raises(GatewayRefusedError):
        await apply_wifi_credentials(usp_client, capabilities, OAK)

    assert get_passphrases(gateway) == {MAPLE.ssid: MAPLE.password}


async def test_rename_can_be_repeated_after_a_failure(
    maple_network, usp_client, capabilities, gateway
):
    gateway.behavior.failing_ssid_step = "Remove"
    with pytest.raises(GatewayRefusedError):
        await apply_wifi_credentials(usp_client, capabilities, OAK)
    gateway.behavior.failing_ssid_step = None

    await apply_wifi_credentials(usp_client, capabilities, OAK)

    assert get_passphrases(gateway) == {OAK.ssid: OAK.password}


@pytest.mark.parametrize("capability_set", [CapabilitySet.RETIRED_NAMES])
async def test_removes_the_network_of_an_interrupted_rename(
    maple_network, usp_client, capabilities, gateway
):
    inputs = {"SSID": OAK.ssid, "PassPhrase": OAK.password, "AddRemove": "true"}
    await usp_client.operate("Device.WiFi.DataElements.Network.SetSSID()", inputs)

    await apply_wifi_credentials(usp_client, capabilities, MAPLE, obsolete_ssids=[OAK.ssid])

    assert get_passphrases(gateway) == {MAPLE.ssid: MAPLE.password}


@for_each_capability_set
async def test_guest_network_runs_beside_the_primary(guest_network, gateway):
    assert get_passphrases(gateway) == {MAPLE.ssid: MAPLE.password, GUEST.ssid: GUEST.password}


@for_each_capability_set
@pytest.mark.parametrize("isolates_guests", [True, False])
async def test_reports_the_actual_guest_isolation(
    maple_network, usp_client, capabilities, gateway, isolates_guests
):
    gateway.behavior.isolates_guests = isolates_guests

    is_isolated = await enable_guest_network(
        usp_client, capabilities, GUEST, primary_ssid=MAPLE.ssid
    )

    [network] = [item for item in gateway.get_networks() if item.ssid == GUEST.ssid]
    assert is_isolated == network.is_isolated


@for_each_capability_set
async def test_renames_the_guest_network(guest_network, usp_client, capabilities, gateway):
    await enable_guest_network(
        usp_client, capabilities, OAK, primary_ssid=MAPLE.ssid, obsolete_ssids=[GUEST.ssid]
    )

    assert get_passphrases(gateway) == {MAPLE.ssid: MAPLE.password, OAK.ssid: OAK.password}


async def test_guest_network_cannot_have_the_primary_name(maple_network, usp_client, capabilities):
    with pytest.raises(SsidInUseError):
        await enable_guest_network(usp_client, capabilities, MAPLE, primary_ssid=MAPLE.ssid)


@for_each_capability_set
async def test_disables_the_guest_network(guest_network, usp_client, capabilities, gateway):
    await disable_guest_network(usp_client, capabilities, [GUEST.ssid])

    assert get_passphrases(gateway) == {MAPLE.ssid: MAPLE.password}


@for_each_capability_set
async def test_release_removes_pauses_and_the_guest_network(
    guest_network, usp_client, capabilities, gateway
):
    await apply_access_policy(usp_client, capabilities, {HOST_MAC: DENIED})

    await clear_settings(usp_client, capabilities, GUEST.ssid)

    assert gateway.has_internet_access(HOST_MAC)
    assert GUEST.ssid not in get_passphrases(gateway)
