import pytest

from tests.gateway.results import (
    EXTENDER_MAC,
    HOST_MAC,
    NETWORK,
    RecordingClient,
    build_access_point,
    build_host,
    build_mesh,
    build_station,
    parse_state,
)
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.network import read_network_state
from trellis.gateway.state import Band, Host


def test_joins_host_lease_and_association():
    state = parse_state(
        build_mesh(),
        build_host(HostName="tv", IPAddress="192.168.0.9", InterfaceType="Wi-Fi"),
        build_station(2, SignalStrength="100"),
        {
            "Device.Hosts.Host.1.WANStats.": {"BytesSent": "10", "BytesReceived": "900"},
            "Device.DHCPv4.Server.Pool.1.Client.4.": {"Chaddr": HOST_MAC},
            "Device.DHCPv4.Server.Pool.1.Client.4.Option.2.": {"Value": b"Roku".hex()},
        },
    )

    assert state.hosts == (
        Host(
            mac=HOST_MAC,
            host_name="tv",
            vendor_class="Roku",
            ip_address="192.168.0.9",
            extender_mac=EXTENDER_MAC,
            band=Band.GHZ_5,
            signal_dbm=-60,
            downloaded_bytes=900,
            uploaded_bytes=10,
        ),
    )


def test_inactive_host_is_omitted():
    assert parse_state(build_host(Active="false")).hosts == ()


def test_ethernet_host_is_wired():
    assert parse_state(build_host(InterfaceType="Ethernet")).hosts[0].is_wired


def test_associated_host_is_wireless_even_behind_a_wired_extender():
    state = parse_state(build_mesh(), build_host(InterfaceType="Ethernet"), build_station(2))

    assert not state.hosts[0].is_wired


@pytest.mark.parametrize(
    ("gateway_seconds", "extender_seconds", "expected"),
    [("900", "2", EXTENDER_MAC), ("2", "900", None)],
)
def test_host_listed_by_two_nodes_has_its_newest_association(
    gateway_seconds, extender_seconds, expected
):
    state = parse_state(
        build_mesh(),
        build_station(1, LastConnectTime=gateway_seconds),
        build_station(2, LastConnectTime=extender_seconds),
    )

    assert [host.extender_mac for host in state.hosts] == [expected]


def test_station_counters_are_read_from_the_side_of_the_access_point():
    state = parse_state(build_mesh(), build_station(1, BytesSent="900", BytesReceived="10"))

    assert (state.hosts[0].downloaded_bytes, state.hosts[0].uploaded_bytes) == (900, 10)


def test_retired_vendor_class_parameter_is_read():
    assert parse_state(build_host(VendorClassID="MSFT 5.0")).hosts[0].vendor_class == "MSFT 5.0"


def test_gateway_without_data_elements_reports_band_and_signal():
    station = {"MACAddress": HOST_MAC, "Active": "true", "SignalStrength": "-71"}
    state = parse_state(
        build_access_point(1, "Home", band="2.4GHz"),
        {"Device.WiFi.AccessPoint.1.AssociatedDevice.7.": station},
    )

    assert (state.hosts[0].band, state.hosts[0].signal_dbm) == (Band.GHZ_2_4, -71)


def test_extender_and_its_uplink_are_not_hosts():
    uplink_mac = "00:00:5E:00:53:CC"
    state = parse_state(
        build_mesh(),
        {f"{NETWORK}Device.2.Radio.1.BackhaulSta.": {"MACAddress": uplink_mac}},
        build_host(mac=EXTENDER_MAC),
        build_station(1, mac=uplink_mac),
    )

    assert state.hosts == ()


def test_multi_link_host_is_listed_once_with_its_strongest_link():
    link_mac = "02:00:5E:00:53:AB"
    device = f"{NETWORK}Device.2.APMLD.1.STAMLD.1."
    state = parse_state(
        build_mesh(),
        build_station(2, mac=link_mac, SignalStrength="60"),
        {
            device: {"MLDMACAddress": HOST_MAC},
            f"{device}AffiliatedSTA.1.": {"MACAddress": link_mac},
            f"{device}AffiliatedSTA.2.": {"BSSID": "02:00:00:00:00:02", "SignalStrength": "120"},
        },
    )

    assert [(host.mac, host.signal_dbm) for host in state.hosts] == [(HOST_MAC, -50)]


def test_row_without_a_valid_mac_does_not_affect_the_others():
    state = parse_state(build_host(1, mac="garbage"), build_host(2, IPAddress="999.1"))

    assert state.hosts == (Host(HOST_MAC),)


def test_host_count_is_limited_to_1000():
    rows = [
        build_host(number, mac=f"02:00:00:00:{number // 256:02X}:{number % 256:02X}")
        for number in range(1, 1101)
    ]

    assert len(parse_state(*rows).hosts) == 1000


async def test_reads_the_access_points_while_the_mesh_lists_no_nodes():
    client = RecordingClient()

    await read_network_state(client, Capabilities(has_mesh=True))

    assert "Device.WiFi.AccessPoint.*.AssociatedDevice.*." in client.requested_paths
