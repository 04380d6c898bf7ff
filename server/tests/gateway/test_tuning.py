import pytest

from dev.simulator import Band as SimulatedBand
from dev.simulator import CapabilitySet, CommandOutcome, NeighborNetwork
from tests.gateway.results import EXTENDER_MAC, HOST_MAC
from trellis.gateway.channel_scan import scan_channels
from trellis.gateway.channels import change_channel, restore_automatic_channels
from trellis.gateway.errors import UnsupportedOperationError
from trellis.gateway.radios import read_radios
from trellis.gateway.state import Band
from trellis.gateway.steering import read_signal_reports, steer_host

BAND = SimulatedBand.GHZ_2_4

for_each_radio_kind = pytest.mark.parametrize(
    ("capability_set", "extender_mac"),
    [
        (CapabilitySet.ALL_CAPABILITIES, None),
        (CapabilitySet.ALL_CAPABILITIES, EXTENDER_MAC),
        (CapabilitySet.RETIRED_NAMES, None),
    ],
)


@pytest.fixture
async def read_radio(usp_client, capabilities, gateway):
    gateway.home.add_extender(EXTENDER_MAC, "TE1")

    async def read_radio(extender_mac=None):
        radios = await read_radios(usp_client, capabilities)
        return next(
            item
            for item in radios
            if (item.extender_mac, item.band) == (extender_mac, Band.GHZ_2_4)
        )

    return read_radio


def add_neighbor(gateway, channel):
    gateway.home.neighbors["flat"] = NeighborNetwork(
        bssid="02:00:00:00:00:01", ssid="Flat", band=BAND, channel=channel, load=0.7, signal_dbm=-60
    )


def select_other_channel(radio):
    return next(channel for channel in radio.usable_channels if channel != radio.channel)


@pytest.mark.parametrize("capability_set", [CapabilitySet.GATEWAY_ONLY])
async def test_gateway_without_data_elements_has_no_radios_to_tune(usp_client, capabilities):
    assert await read_radios(usp_client, capabilities) == []


@pytest.mark.parametrize("capability_set", [CapabilitySet.RETIRED_NAMES])
async def test_older_firmware_cannot_change_an_extender_channel(read_radio):
    assert not (await read_radio(EXTENDER_MAC)).can_change_channel


async def test_neighbor_on_the_channel_takes_airtime(read_radio, gateway):
    add_neighbor(gateway, (await read_radio()).channel)

    assert (await read_radio()).foreign_airtime > 0.5


async def test_scan_finds_a_neighbors_channel_busiest(read_radio, usp_client, gateway):
    add_neighbor(gateway, 6)

    scans = await scan_channels(usp_client, await read_radio())

    assert max(scans, key=lambda scan: scan.busy_airtime).channel == 6


@for_each_radio_kind
async def test_changes_the_channel(read_radio, usp_client, capabilities, gateway, extender_mac):
    radio = await read_radio(extender_mac)
    channel = select_other_channel(radio)

    assert await change_channel(usp_client, capabilities, radio, channel)
    assert gateway.home.get_node(extender_mac).radios[BAND].channel == channel


async def test_reports_an_ignored_channel_request(read_radio, usp_client, capabilities, gateway):
    gateway.behavior.channel_selection = CommandOutcome.IGNORE
    radio = await read_radio()

    assert not await change_channel(
        usp_client, capabilities, radio, select_other_channel(radio), confirmation_seconds=0
    )


@for_each_radio_kind
async def test_restores_automatic_channels(
    read_radio, usp_client, capabilities, gateway, extender_mac
):
    radio = await read_radio(extender_mac)
    await change_channel(usp_client, capabilities, radio, select_other_channel(radio))

    await restore_automatic_channels(usp_client, capabilities)

    assert gateway.home.get_node(extender_mac).radios[BAND].is_auto_channel


async def test_reads_the_signal_of_a_host_at_another_node(read_radio, usp_client, gateway):
    host = gateway.home.add_client(HOST_MAC, band=BAND, signal_dbm=-80)
    host.signal_dbm_by_node = {EXTENDER_MAC.lower(): -50}

    reports = await read_signal_reports(usp_client, [await read_radio(EXTENDER_MAC)])

    assert [(report.mac, report.signal_dbm) for report in reports] == [(HOST_MAC, -50)]


@pytest.mark.parametrize(
    ("outcome", "expected"), [(CommandOutcome.APPLY, True), (CommandOutcome.IGNORE, False)]
)
async def test_steering_reports_whether_the_host_moved(
    read_radio, usp_client, capabilities, gateway, outcome, expected
):
    gateway.behavior.steering = outcome
    gateway.home.add_client(HOST_MAC, band=BAND)
    radio = await read_radio(EXTENDER_MAC)

    has_moved = await steer_host(usp_client, capabilities, HOST_MAC, radio, confirmation_seconds=0)

    assert has_moved is expected


async def test_unusable_channel_is_refused(read_radio, usp_client, capabilities):
    with pytest.raises(UnsupportedOperationError):
        await change_channel(usp_client, capabilities, await read_radio(), 36)
