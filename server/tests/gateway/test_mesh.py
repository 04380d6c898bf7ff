import pytest

from tests.gateway.results import (
    EXTENDER_MAC,
    GATEWAY_MAC,
    NETWORK,
    SECOND_EXTENDER_MAC,
    build_mesh,
    build_node,
    build_station,
    parse_state,
)
from trellis.gateway.state import Extender, LinkType

STALE_CONTACT = {
    "Device.Time.": {"CurrentLocalTime": "2027-01-11T07:10:00-05:00"},
    f"{NETWORK}Device.2.MultiAPDevice.": {"LastContactTime": "2027-01-11T12:00:00Z"},
}


def test_reads_the_link_of_an_extender():
    state = parse_state(
        build_mesh(BackhaulMediaType="IEEE 802.11ax", SerialNumber="TE1"),
        {f"{NETWORK}Device.2.MultiAPDevice.Backhaul.Stats.": {"SignalStrength": "110"}},
    )

    assert state.extenders == (
        Extender(EXTENDER_MAC, serial="TE1", link_type=LinkType.WIFI, signal_dbm=-55),
    )


def test_reads_the_retired_backhaul_parameters():
    backhaul = {"BackhaulDeviceID": EXTENDER_MAC, "LinkType": "MoCA"}
    state = parse_state(
        build_mesh(),
        build_node(3, SECOND_EXTENDER_MAC),
        {f"{NETWORK}Device.3.MultiAPDevice.Backhaul.": backhaul},
    )

    assert state.extenders[1].parent_mac == EXTENDER_MAC
    assert state.extenders[1].link_type is LinkType.WIRED


def test_node_without_a_parent_is_the_gateway_when_none_is_named():
    state = parse_state(
        build_node(1, EXTENDER_MAC, BackhaulALID=GATEWAY_MAC), build_node(2, GATEWAY_MAC)
    )

    assert [extender.mac for extender in state.extenders] == [EXTENDER_MAC]


@pytest.mark.parametrize("parent_mac", [EXTENDER_MAC, "00:00:5E:00:53:FF"])
def test_invalid_parent_is_replaced_by_the_gateway(parent_mac):
    assert parse_state(build_mesh(BackhaulALID=parent_mac)).extenders[0].parent_mac is None


def test_parent_cycle_is_attached_to_the_gateway():
    state = parse_state(
        build_mesh(BackhaulALID=SECOND_EXTENDER_MAC),
        build_node(3, SECOND_EXTENDER_MAC, BackhaulALID=EXTENDER_MAC),
    )

    assert [extender.parent_mac for extender in state.extenders] == [SECOND_EXTENDER_MAC, None]


def test_extender_without_recent_contact_is_offline():
    assert not parse_state(build_mesh(), STALE_CONTACT).extenders[0].is_online


def test_stations_of_an_offline_extender_are_ignored():
    assert parse_state(build_mesh(), STALE_CONTACT, build_station(2)).hosts == ()


def test_malformed_node_does_not_affect_the_others():
    state = parse_state(build_mesh(), build_node(3, "garbage"))

    assert [extender.mac for extender in state.extenders] == [EXTENDER_MAC]


def test_node_count_is_limited_to_16_with_the_gateway():
    nodes = [build_node(number, f"02:00:00:00:01:{number:02X}") for number in range(3, 30)]

    assert len(parse_state(build_mesh(), *nodes).extenders) == 15
