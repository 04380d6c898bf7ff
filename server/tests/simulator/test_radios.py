import pytest

from dev.simulator import Band, CommandOutcome, NeighborNetwork
from dev.simulator.airtime import Transmitter, calculate_busy_fraction
from tests.simulator.controller import CLIENT_MAC, EXTENDER_MAC, GATEWAY_MAC, NETWORK

RADIO = f"{NETWORK}Device.1.Radio.1."
NEIGHBOR = NeighborNetwork(
    bssid="02:00:00:00:00:01", ssid="Next door", band=Band.GHZ_2_4, channel=6, load=0.8
)
PREFER_CHANNEL_11 = {
    "Class.1.OpClass": "81",
    "Class.1.Channel.1.Channel": "6",
    "Class.1.Channel.1.Preference": "1",
    "Class.1.Channel.2.Channel": "11",
    "Class.1.Channel.2.Preference": "15",
}


@pytest.mark.parametrize(
    ("channel", "signal_dbm", "expected_fraction"),
    [(6, -60, 0.5), (8, -60, 0.3), (11, -60, 0), (6, -87, 0.25), (6, -95, 0)],
)
def test_lost_airtime_follows_overlap_and_signal(channel, signal_dbm, expected_fraction):
    transmitter = Transmitter(band=Band.GHZ_2_4, channel=6, load=0.5, signal_dbm=signal_dbm)
    assert calculate_busy_fraction(Band.GHZ_2_4, channel, [transmitter]) == pytest.approx(
        expected_fraction
    )


async def test_airtime_follows_the_channel(controller, gateway):
    gateway.home.neighbors["next door"] = NEIGHBOR
    assert await controller.get_values(f"{RADIO}ReceiveOther") == ["204"]
    await controller.set_values("Device.WiFi.Radio.1.", Channel="11")
    assert await controller.get_values(f"{RADIO}ReceiveOther") == ["0"]


async def test_own_nodes_on_one_channel_contend(controller, gateway):
    gateway.home.add_extender(EXTENDER_MAC, "TX1").radios[Band.GHZ_2_4].load = 0.2
    assert await controller.get_values(f"{RADIO}ReceiveOther") == ["51"]


async def test_a_scan_finds_a_neighbor_on_its_channel(controller, gateway):
    gateway.home.neighbors["next door"] = NEIGHBOR
    await controller.run_command(f"{RADIO}ChannelScanRequest()")
    path = f"{RADIO}ScanResult.*.OpClassScan.*.ChannelScan.[Channel==6].NeighborBSS.*.SSID"
    assert await controller.get_values(path) == ["Next door"]


@pytest.mark.parametrize(
    ("outcome", "expected_status", "expected_channel"),
    [
        (CommandOutcome.APPLY, "Success", 11),
        (CommandOutcome.IGNORE, "Success", 6),
        (CommandOutcome.REFUSE, "Error_Other", 6),
    ],
)
async def test_channel_selection_has_the_configured_outcome(
    controller, gateway, outcome, expected_status, expected_channel
):
    gateway.behavior.channel_selection = outcome
    outputs = await controller.run_command(f"{RADIO}ChannelSelectionRequest()", **PREFER_CHANNEL_11)
    channel = gateway.home.get_node().radios[Band.GHZ_2_4].channel
    assert (outputs["Status"], channel) == (expected_status, expected_channel)


async def test_another_node_reports_the_signal_of_a_client_that_it_hears(controller, gateway):
    gateway.home.add_extender(EXTENDER_MAC, "TX1")
    gateway.home.add_client(CLIENT_MAC).signal_dbm_by_node[EXTENDER_MAC] = -50
    path = f"{NETWORK}Device.2.Radio.*.UnassociatedSTA.*.SignalStrength"
    assert await controller.get_values(path) == ["120"]


async def test_a_steered_client_has_the_signal_of_its_new_node(controller, gateway):
    gateway.home.add_extender(EXTENDER_MAC, "TX1")
    client = gateway.home.add_client(CLIENT_MAC, node_mac=EXTENDER_MAC, signal_dbm=-80)
    client.signal_dbm_by_node[GATEWAY_MAC] = -50
    [bssid] = await controller.get_values("Device.WiFi.SSID.2.BSSID")
    command = f"{NETWORK}Device.2.Radio.2.BSS.2.STA.1.ClientSteer()"
    await controller.run_command(command, TargetBSSID=bssid, RequestMode="Steering_Mandate")
    assert (client.node_mac, client.signal_dbm) == (GATEWAY_MAC, -50)


async def test_interference_lowers_the_measured_throughput(controller, gateway):
    async def measure_downlink_kbps():
        await controller.run_command(f"{RADIO}BSS.1.ThroughputTest()", STAMACAddress=CLIENT_MAC)
        [speed] = await controller.get_values(f"{RADIO}BSS.1.ThroughputTestResult.DownlinkSpeed")
        return int(speed)

    gateway.home.add_client(CLIENT_MAC, band=Band.GHZ_2_4)
    free_kbps = await measure_downlink_kbps()
    gateway.home.neighbors["next door"] = NEIGHBOR
    assert 0 < await measure_downlink_kbps() < free_kbps


async def test_a_link_test_on_another_bss_is_invalid(controller, gateway):
    gateway.home.add_client(CLIENT_MAC, band=Band.GHZ_5)
    outputs = await controller.run_command(f"{RADIO}BSS.1.LatencyTest()", STAMACAddress=CLIENT_MAC)
    assert outputs["Status"] == "Error_Invalid_Input"
