"""The radios of a DataElements node, with their scans, BSSes and stations."""

from base64 import b64encode

from dev.simulator.airtime import CHANNELS_BY_OPERATING_CLASS, Band, get_operating_class
from dev.simulator.commands.channels import scan_channels, select_channel
from dev.simulator.commands.stations import (
    estimate_throughput_mbps,
    run_latency_test,
    run_throughput_test,
    steer_client,
)
from dev.simulator.data_model.parameters import (
    Base64,
    Boolean,
    Counter,
    DateTime,
    String,
    UnsignedInt,
    return_constant,
)
from dev.simulator.data_model.schema import Command, ObjectType, Table, list_single_row, number_rows
from dev.simulator.device import Device
from dev.simulator.mesh import (
    ChannelScan,
    LinkTestResult,
    MeshNode,
    Radio,
    convert_to_rcpi,
    derive_mac,
    estimate_link_rate_mbps,
)
from dev.simulator.settings import NetworkRole
from dev.simulator.wireless import (
    NOISE_DBM,
    Bss,
    list_bsses,
    list_stations,
    measure_foreign_airtime,
    measure_own_airtime,
)

NO_TEST_RESULT = LinkTestResult(client_mac="", tested_at=None)
# The share of a radio's own airtime in which it transmits; it receives in the rest.
TRANSMIT_SHARE = 0.75


class Airtime(UnsignedInt):
    """A fraction of time, reported on a scale where 255 is 100%."""

    def format(self, value: float) -> str:
        return str(round(value * 255))


def _list_radios(_: Device, node: MeshNode) -> dict[int, object]:
    return number_rows(node.radios.values()) if node.is_online else {}


def _list_bsses(device: Device, radio: Radio) -> dict[int, Bss]:
    return {bss.access_point.instance_number: bss for bss in list_bsses(device, radio)}


def _get_radio_id(_: Device, radio: Radio) -> str:
    mac = derive_mac(radio.node_mac, f"radio {radio.band}")
    return b64encode(bytes.fromhex(mac.replace(":", ""))).decode()


def _get_backhaul_station_mac(device: Device, radio: Radio) -> str:
    node = device.state.nodes[radio.node_mac]
    is_uplink = node.parent_mac and not node.is_wired and radio.band is Band.GHZ_5
    return derive_mac(node.mac, "backhaul") if is_uplink else ""


def _list_unassociated_stations(device: Device, radio: Radio) -> dict[int, tuple[str, int]]:
    """Return the MAC and signal of the other nodes' clients that `radio` hears."""
    return {
        client.instance_number: (client.mac, client.signal_dbm_by_node[radio.node_mac])
        for client in device.state.clients.values()
        if radio.node_mac in client.signal_dbm_by_node
        and client.node_mac != radio.node_mac
        and client.band is radio.band
        and client.is_active
        and not client.is_wired
    }


def _group_scans(_: Device, radio: Radio) -> dict[int, object]:
    scans_by_class: dict[int, list[ChannelScan]] = {}
    for scan in radio.scans:
        scans_by_class.setdefault(get_operating_class(radio.band, scan.channel), []).append(scan)
    return number_rows(scans_by_class.items())


NOISE = UnsignedInt(return_constant(convert_to_rcpi(NOISE_DBM)))
SIGNAL_RCPI = UnsignedInt(lambda _, source: convert_to_rcpi(source.signal_dbm))
LINK_RATE_KBPS = UnsignedInt(
    lambda _, client: estimate_link_rate_mbps(client.band, client.signal_dbm) * 1000
)

STATION = Table(
    {
        "MACAddress": String("mac"),
        "SignalStrength": SIGNAL_RCPI,
        "LastConnectTime": UnsignedInt(
            lambda device, client: device.count_seconds_since(client.associated_at)
        ),
        "Hostname": String("host_name"),
        "IPV4Address": String("ip_address"),
        "BytesSent": Counter("download_bytes"),
        "BytesReceived": Counter("upload_bytes"),
        "EstMACDataRateDownlink": UnsignedInt(lambda _, client: estimate_throughput_mbps(client)),
        "EstMACDataRateUplink": UnsignedInt(lambda _, client: estimate_throughput_mbps(client)),
        "LastDataDownlinkRate": LINK_RATE_KBPS,
        "LastDataUplinkRate": LINK_RATE_KBPS,
        "ClientSteer()": Command(
            steer_client,
            required_inputs=("TargetBSSID", "RequestMode"),
            optional_inputs=("TargetBSSOperatingClass", "TargetBSSChannel"),
        ),
    },
    list_rows=list_stations,
    unique_keys=("MACAddress",),
)

BSS = Table(
    {
        "BSSID": String("bssid"),
        "SSID": String(lambda _, bss: bss.access_point.ssid),
        "Enabled": Boolean(lambda _, bss: bss.access_point.is_enabled),
        "FronthaulUse": Boolean(lambda _, bss: bss.access_point.role is not NetworkRole.BACKHAUL),
        "BackhaulUse": Boolean(lambda _, bss: bss.access_point.role is NetworkRole.BACKHAUL),
        "STA": STATION,
        "ThroughputTest()": Command(
            run_throughput_test,
            required_inputs=("STAMACAddress",),
            optional_inputs=("TestDuration", "TestDirection"),
        ),
        "ThroughputTestResult": ObjectType(
            {
                "ClientMAC": String("client_mac"),
                "TimeStamp": DateTime("tested_at"),
                "DownlinkSpeed": UnsignedInt("downlink_kbps"),
                "UplinkSpeed": UnsignedInt("uplink_kbps"),
            },
            select_source=lambda _, bss: bss.radio.throughput_results.get(
                bss.bssid, NO_TEST_RESULT
            ),
        ),
        "LatencyTest()": Command(
            run_latency_test,
            required_inputs=("STAMACAddress",),
            optional_inputs=("NumberOfRepetitions", "Timeout", "DataBlockSize"),
        ),
        "LatencyTestResult": ObjectType(
            {
                "ClientMAC": String("client_mac"),
                "TimeStamp": DateTime("tested_at"),
                "AverageResponseTime": UnsignedInt("latency_ms"),
                "SuccessCount": UnsignedInt("reply_count"),
                "LostCount": UnsignedInt(return_constant(0)),
            },
            select_source=lambda _, bss: bss.radio.latency_results.get(bss.bssid, NO_TEST_RESULT),
        ),
    },
    list_rows=_list_bsses,
    unique_keys=("BSSID",),
)

CHANNEL_SCAN = Table(
    {
        "Channel": UnsignedInt("channel"),
        "TimeStamp": DateTime("scanned_at"),
        "Utilization": Airtime("busy_fraction"),
        "Noise": NOISE,
        "NeighborBSS": Table(
            {
                "BSSID": String(lambda _, network: network.bssid.lower()),
                "SSID": String("ssid"),
                "SignalStrength": SIGNAL_RCPI,
                "ChannelUtilization": Airtime("load"),
            },
            list_rows=lambda _, scan: number_rows(scan.networks),
        ),
    },
    list_rows=lambda _, group: number_rows(group[1]),
)

SCAN_RESULT = Table(
    {
        "OpClassScan": Table(
            {"OperatingClass": UnsignedInt(lambda _, group: group[0]), "ChannelScan": CHANNEL_SCAN},
            list_rows=_group_scans,
        ),
    },
    list_rows=lambda _, radio: {1: radio} if radio.scans else {},
)

CAPABLE_CLASS = Table(
    {
        "Class": UnsignedInt(lambda _, operating_class: operating_class),
        "NonOperable": String(
            lambda _, operating_class: {81: "12,13", 125: "169,173,177"}.get(operating_class, "")
        ),
    },
    list_rows=lambda _, radio: number_rows(CHANNELS_BY_OPERATING_CLASS[radio.band]),
)

RADIO = Table(
    {
        "ID": Base64(_get_radio_id),
        "Enabled": Boolean(return_constant(True)),
        "Noise": NOISE,
        "Utilization": Airtime(
            lambda device, radio: (
                measure_own_airtime(device, radio) + measure_foreign_airtime(device, radio)
            )
        ),
        "Transmit": Airtime(
            lambda device, radio: measure_own_airtime(device, radio) * TRANSMIT_SHARE
        ),
        "ReceiveSelf": Airtime(
            lambda device, radio: measure_own_airtime(device, radio) * (1 - TRANSMIT_SHARE)
        ),
        "ReceiveOther": Airtime(measure_foreign_airtime),
        "CurrentOperatingClassProfile": Table(
            {
                "Class": UnsignedInt(
                    lambda _, radio: get_operating_class(radio.band, radio.channel)
                ),
                "Channel": UnsignedInt("channel"),
            },
            list_rows=list_single_row,
        ),
        "Capabilities": ObjectType({"CapableOperatingClassProfile": CAPABLE_CLASS}),
        "BackhaulSta": ObjectType({"MACAddress": String(_get_backhaul_station_mac)}),
        "BSS": BSS,
        "UnassociatedSTA": Table(
            {
                "MACAddress": String(lambda _, station: station[0]),
                "SignalStrength": UnsignedInt(lambda _, station: convert_to_rcpi(station[1])),
            },
            list_rows=_list_unassociated_stations,
            unique_keys=("MACAddress",),
        ),
        "ScanResult": SCAN_RESULT,
        "ChannelScanRequest()": Command(scan_channels, optional_inputs=("OpClass", "ChannelList")),
        "ChannelSelectionRequest()": Command(
            select_channel,
            optional_inputs=(
                "Class.{i}.OpClass",
                "Class.{i}.Channel.{i}.Channel",
                "Class.{i}.Channel.{i}.Preference",
            ),
        ),
    },
    list_rows=_list_radios,
    unique_keys=("ID",),
)
