"""Connected hosts, joined from the host table, DHCP leases and Wi-Fi associations."""

from dataclasses import replace

from trellis.gateway.associations import Association, parse_associations, select_rows_by_mac
from trellis.gateway.data_model import DataModel, DataObject
from trellis.gateway.mesh import MeshNode
from trellis.gateway.state import Host
from trellis.gateway.values import parse_hex_text

MAX_HOST_COUNT = 1000

_HOSTS = "Device.Hosts.Host."
_DHCP_CLIENTS = "Device.DHCPv4.Server.Pool.*.Client."
_VENDOR_CLASS_OPTION = 60
_WIRED_INTERFACE_TYPES = {"Ethernet", "MoCA", "G.hn", "HPNA", "HomePlug", "UPA"}


def list_host_paths(mac: str | None = None) -> list[str]:
    """Return the paths that parse_hosts needs besides associations, for all hosts or for `mac`."""
    paths = []
    for row in select_rows_by_mac(_HOSTS, "PhysAddress", mac):
        paths += [row, f"{row}WANStats."]
    for row in select_rows_by_mac(_DHCP_CLIENTS, "Chaddr", mac):
        paths += [f"{row}Chaddr", f"{row}Option.[Tag=={_VENDOR_CLASS_OPTION}].Value"]
    return paths


def parse_hosts(model: DataModel, nodes: list[MeshNode]) -> tuple[Host, ...]:
    """Return at most MAX_HOST_COUNT hosts that are active or associated, without mesh nodes."""
    associations = parse_associations(model, nodes)
    vendor_classes = _parse_vendor_classes(model)
    hosts: dict[str, Host] = {}
    for row in model.get_rows(_HOSTS):
        mac = row.get_mac("PhysAddress")
        if mac and (row.get_boolean("Active") or (mac in associations and mac not in hosts)):
            hosts[mac] = _parse_host(mac, row, vendor_classes.get(mac))
    for mac, association in associations.items():
        hosts[mac] = _add_association(hosts.get(mac) or Host(mac), association)

    node_macs = _list_node_macs(nodes)
    return tuple(host for host in hosts.values() if host.mac not in node_macs)[:MAX_HOST_COUNT]


def _parse_host(mac: str, row: DataObject, vendor_class: str | None) -> Host:
    return Host(
        mac=mac,
        host_name=row.get_text("HostName"),
        vendor_class=vendor_class or row.get_text("VendorClassID"),
        ip_address=row.get_ip_address("IPAddress"),
        is_wired=_is_wired(row),
        downloaded_bytes=row.get_counter("WANStats.BytesReceived"),
        uploaded_bytes=row.get_counter("WANStats.BytesSent"),
    )


def _is_wired(row: DataObject) -> bool:
    if row.has_parameter("InterfaceType"):
        return row.get_raw("InterfaceType") in _WIRED_INTERFACE_TYPES
    return row.get_raw("Layer1Interface").startswith(("Device.Ethernet.", "Device.MoCA."))


def _add_association(host: Host, association: Association) -> Host:
    station = association.station
    # WANStats count from the host's side and STA counters from the access point's side.
    has_wan_counters = host.downloaded_bytes is not None or host.uploaded_bytes is not None
    return replace(
        host,
        host_name=host.host_name or station.get_text("Hostname"),
        ip_address=host.ip_address or station.get_ip_address("IPV4Address"),
        is_wired=False,
        extender_mac=association.extender_mac,
        band=association.band,
        signal_dbm=station.get_signal_dbm("SignalStrength"),
        downloaded_bytes=(
            host.downloaded_bytes if has_wan_counters else station.get_counter("BytesSent")
        ),
        uploaded_bytes=(
            host.uploaded_bytes if has_wan_counters else station.get_counter("BytesReceived")
        ),
    )


def _parse_vendor_classes(model: DataModel) -> dict[str, str | None]:
    return {
        mac: parse_hex_text(option.get_raw("Value"))
        for lease in model.get_rows(_DHCP_CLIENTS)
        if (mac := lease.get_mac("Chaddr"))
        for option in lease.get_rows("Option.")
    }


def _list_node_macs(nodes: list[MeshNode]) -> set[str | None]:
    """An extender appears as a host under its ID and under the address of its uplink."""
    return {node.mac for node in nodes} | {
        radio.get_mac("BackhaulSta.MACAddress")
        for node in nodes
        for radio in node.row.get_rows("Radio.")
    }
