import pytest

from dev.simulator import CapabilitySet
from tests.gateway.results import EXTENDER_MAC, HOST_MAC, SECOND_EXTENDER_MAC
from tests.support.homes import for_each_capability_set
from trellis.gateway.capabilities import Capabilities, ScheduleForm
from trellis.gateway.identity import read_identity
from trellis.gateway.network import read_network_state, read_notified_host
from trellis.gateway.notifications import Notification, NotificationKind
from trellis.gateway.state import Band, LedState


@pytest.mark.parametrize(
    ("capability_set", "expected"),
    [
        (CapabilitySet.ALL_CAPABILITIES, ScheduleForm.SHARED),
        (CapabilitySet.RETIRED_NAMES, ScheduleForm.CHILD),
        (CapabilitySet.GATEWAY_ONLY, None),
    ],
)
async def test_discovers_the_schedule_form(capabilities, expected):
    assert capabilities.schedule_form is expected


async def test_capabilities_survive_storage_as_json(capabilities):
    assert Capabilities.model_validate(capabilities.model_dump(mode="json")) == capabilities


async def test_reads_the_software_version(usp_client, gateway):
    [version] = gateway.get_values("Device.DeviceInfo.SoftwareVersion").values()

    assert (await read_identity(usp_client)).software_version == version


async def test_reads_the_status_of_the_gateway(usp_client, capabilities, gateway):
    state = await read_network_state(usp_client, capabilities)

    assert state.led_state is LedState.WHITE
    assert state.is_clock_synchronized
    assert gateway.ssid in state.ssids


@for_each_capability_set
async def test_reads_a_wireless_host(usp_client, capabilities, gateway):
    gateway.home.add_client(HOST_MAC, "tv", signal_dbm=-61, vendor_class="Roku")

    [host] = (await read_network_state(usp_client, capabilities)).hosts

    assert (host.mac, host.host_name, host.vendor_class) == (HOST_MAC, "tv", "Roku")
    assert (host.band, host.signal_dbm) == (Band.GHZ_5, -61)


@for_each_capability_set
async def test_counters_follow_the_direction_of_traffic(usp_client, capabilities, gateway):
    gateway.home.add_client(HOST_MAC)
    gateway.home.add_traffic(HOST_MAC, download_bytes=900, upload_bytes=10)

    [host] = (await read_network_state(usp_client, capabilities)).hosts

    assert (host.downloaded_bytes, host.uploaded_bytes) == (900, 10)


@pytest.mark.parametrize(
    "capability_set", [CapabilitySet.ALL_CAPABILITIES, CapabilitySet.RETIRED_NAMES]
)
async def test_reads_a_chain_of_extenders(usp_client, capabilities, gateway):
    gateway.home.add_extender(EXTENDER_MAC, "TE1")
    gateway.home.add_extender(SECOND_EXTENDER_MAC, "TE2", parent_mac=EXTENDER_MAC, signal_dbm=-70)
    gateway.home.add_client(HOST_MAC, node_mac=SECOND_EXTENDER_MAC)

    state = await read_network_state(usp_client, capabilities)

    links = [(extender.parent_mac, extender.signal_dbm) for extender in state.extenders]
    assert links == [(None, -55), (EXTENDER_MAC, -70)]
    assert [host.extender_mac for host in state.hosts] == [SECOND_EXTENDER_MAC]


@for_each_capability_set
@pytest.mark.parametrize("is_named_by_path", [True, False])
async def test_reading_one_host_agrees_with_a_full_read(
    usp_client, capabilities, gateway, is_named_by_path
):
    gateway.home.add_client(HOST_MAC, "tv", vendor_class="Roku")
    [parameter_path] = gateway.get_values("Device.Hosts.Host.*.Active")
    key = (
        {"host_path": parameter_path.removesuffix("Active")}
        if is_named_by_path
        else {"mac": HOST_MAC}
    )

    host = await read_notified_host(
        usp_client, capabilities, Notification(NotificationKind.HOST, **key)
    )

    assert (host,) == (await read_network_state(usp_client, capabilities)).hosts
