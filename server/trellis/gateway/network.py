"""Reading the state of a home network."""

from trellis.gateway.access_points import ACCESS_POINT_PATHS, parse_access_points
from trellis.gateway.associations import read_with_associations
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.data_model import DataModel, read_data_model
from trellis.gateway.hosts import list_host_paths, parse_hosts
from trellis.gateway.led import LED_PATHS, parse_led_state
from trellis.gateway.mesh import BACKHAUL_PATHS, parse_extenders, parse_mesh_nodes
from trellis.gateway.mesh_ssids import MESH_SSIDS, parse_mesh_ssids
from trellis.gateway.notifications import Notification
from trellis.gateway.state import Host, NetworkState
from trellis.usp.client import UspClient


async def read_network_state(client: UspClient, capabilities: Capabilities) -> NetworkState:
    paths = ["Device.Time.", *list_host_paths()]
    if capabilities.has_mesh:
        paths += BACKHAUL_PATHS
    paths += [f"{MESH_SSIDS}*."] if capabilities.set_ssid_inputs else ACCESS_POINT_PATHS
    if capabilities.has_leds:
        paths += LED_PATHS
    return parse_network_state(await read_with_associations(client, capabilities, paths))


async def read_notified_host(
    client: UspClient, capabilities: Capabilities, notification: Notification
) -> Host | None:
    """Read only the host that `notification` names. Return None if it is not connected."""
    mac = notification.mac
    if mac is None and notification.host_path:
        model = await read_data_model(client, [f"{notification.host_path}PhysAddress"])
        mac = model.get_object(notification.host_path).get_mac("PhysAddress")
    if mac is None:
        return None
    model = await read_with_associations(client, capabilities, list_host_paths(mac), mac)
    hosts = parse_hosts(model, parse_mesh_nodes(model))
    return next((host for host in hosts if host.mac == mac), None)


def parse_network_state(model: DataModel) -> NetworkState:
    nodes = parse_mesh_nodes(model)
    return NetworkState(
        extenders=parse_extenders(nodes),
        hosts=parse_hosts(model, nodes),
        ssids=_parse_enabled_ssids(model),
        led_state=parse_led_state(model),
        is_clock_synchronized=model.get_object("Device.Time.").get_raw("Status") == "Synchronized",
    )


def _parse_enabled_ssids(model: DataModel) -> frozenset[str]:
    networks = parse_mesh_ssids(model) or parse_access_points(model)
    return frozenset(network.ssid for network in networks if network.ssid and network.is_enabled)
