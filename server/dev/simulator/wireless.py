"""What follows from the state on the air: each radio's networks, clients and free airtime."""

from dataclasses import dataclass, replace

from dev.simulator.airtime import INAUDIBLE_DBM, NeighborNetwork, calculate_busy_fraction
from dev.simulator.device import Device
from dev.simulator.mesh import MeshNode, Radio, SimulatedClient, derive_mac
from dev.simulator.settings import AccessPoint, NetworkRole

NOISE_DBM = -94
# The signal between two nodes that have no wireless link whose signal could be used.
DISTANT_NODE_DBM = -80


@dataclass(frozen=True)
class Bss:
    radio: Radio
    access_point: AccessPoint

    @property
    def bssid(self) -> str:
        return derive_mac(self.radio.node_mac, f"bss {self.access_point.instance_number}")


def list_bsses(device: Device, radio: Radio) -> list[Bss]:
    access_points = device.settings.access_points.values()
    return [Bss(radio, row) for row in access_points if row.band is radio.band]


def get_client_radio(device: Device, client: SimulatedClient) -> Radio:
    return device.state.nodes[client.node_mac].radios[client.band]


def find_client_bss(device: Device, client: SimulatedClient) -> Bss | None:
    role = NetworkRole.GUEST if client.is_guest else NetworkRole.PRIMARY
    access_point = device.settings.find_access_point(client.band, role)
    if client.is_wired or access_point is None:
        return None
    return Bss(get_client_radio(device, client), access_point)


def list_stations(device: Device, bss: Bss) -> dict[int, SimulatedClient]:
    """Return the clients that are associated with `bss`, by instance number."""
    radio, role = bss.radio, bss.access_point.role
    # During a rename two networks have the same role, and the clients stay on the older one.
    is_serving = device.settings.find_access_point(radio.band, role) is bss.access_point
    if role is NetworkRole.BACKHAUL or not is_serving:
        return {}
    is_guest = role is NetworkRole.GUEST
    return {
        client.instance_number: client
        for client in device.state.clients.values()
        if client.node_mac == radio.node_mac
        and client.band is radio.band
        and client.is_guest == is_guest
        and client.is_active
        and not client.is_wired
    }


def list_audible_networks(device: Device, radio: Radio) -> list[NeighborNetwork]:
    """Return the neighbors and the mesh's other nodes, with the signal that `radio` receives."""
    networks = [
        replace(
            network, signal_dbm=network.signal_dbm_by_node.get(radio.node_mac, network.signal_dbm)
        )
        for network in device.state.neighbors.values()
        if network.band is radio.band
    ]
    access_point = device.settings.find_access_point(radio.band, NetworkRole.PRIMARY)
    own_node = device.state.nodes[radio.node_mac]
    for node in device.state.nodes.values():
        if access_point and node.is_online and node is not own_node:
            other_radio = node.radios[radio.band]
            networks.append(
                NeighborNetwork(
                    bssid=Bss(other_radio, access_point).bssid,
                    ssid=access_point.ssid,
                    band=radio.band,
                    channel=other_radio.channel,
                    load=other_radio.load,
                    signal_dbm=_get_signal_between(own_node, node),
                )
            )
    return [network for network in networks if network.signal_dbm > INAUDIBLE_DBM]


def measure_foreign_airtime(device: Device, radio: Radio) -> float:
    """Return the fraction of time for which other radios hold the channel of `radio`."""
    return calculate_busy_fraction(radio.band, radio.channel, list_audible_networks(device, radio))


def measure_own_airtime(device: Device, radio: Radio) -> float:
    return radio.load * (1 - measure_foreign_airtime(device, radio))


def _get_signal_between(first: MeshNode, second: MeshNode) -> int:
    for child, parent in ((first, second), (second, first)):
        if child.parent_mac == parent.mac and not child.is_wired:
            return child.signal_dbm
    return DISTANT_NODE_DBM
