"""The nodes of a mesh, from the DataElements objects."""

from dataclasses import dataclass
from datetime import timedelta

from trellis.gateway.data_model import DATA_ELEMENTS_NETWORK, MESH_NODES, DataModel, DataObject
from trellis.gateway.state import Extender, LinkType

MAX_NODE_COUNT = 16

# IEEE 1905.1 nodes announce themselves every 60 s, so this allows for one lost announcement.
_CONTACT_TIMEOUT = timedelta(seconds=130)

MESH_NODE_PATHS = [
    DATA_ELEMENTS_NETWORK,
    f"{MESH_NODES}*.",
    f"{MESH_NODES}*.MultiAPDevice.LastContactTime",
    f"{MESH_NODES}*.MultiAPDevice.Backhaul.",
    "Device.Time.",
]
BACKHAUL_PATHS = [f"{MESH_NODES}*.MultiAPDevice.Backhaul.Stats."]


@dataclass(frozen=True, slots=True)
class MeshNode:
    row: DataObject
    mac: str
    is_gateway: bool
    is_online: bool

    @property
    def extender_mac(self) -> str | None:
        return None if self.is_gateway else self.mac


def parse_mesh_nodes(model: DataModel) -> list[MeshNode]:
    """Return at most MAX_NODE_COUNT nodes: the gateway, then online and offline extenders."""
    rows = {mac: row for row in model.get_rows(MESH_NODES) if (mac := row.get_mac("ID"))}
    gateway_mac = _find_gateway_mac(model, rows)
    nodes = [
        MeshNode(row, mac, mac == gateway_mac, mac == gateway_mac or _has_recent_contact(row))
        for mac, row in rows.items()
    ]
    nodes.sort(key=lambda node: (not node.is_gateway, not node.is_online))
    return nodes[:MAX_NODE_COUNT]


def parse_extenders(nodes: list[MeshNode]) -> tuple[Extender, ...]:
    rows = {node.mac: node.row for node in nodes if not node.is_gateway}
    parent_macs: dict[str, str | None] = {}
    for mac, row in rows.items():
        parent_mac = _get_parent_mac(row)
        # An unknown parent, or one that would close a cycle, is replaced by the gateway.
        is_valid = parent_mac in rows and not _is_in_subtree(parent_mac, mac, parent_macs)
        parent_macs[mac] = parent_mac if is_valid else None
    return tuple(
        _parse_extender(node, parent_macs[node.mac]) for node in nodes if not node.is_gateway
    )


def _parse_extender(node: MeshNode, parent_mac: str | None) -> Extender:
    row = node.row
    link_type = _parse_link_type(row)
    signal_dbm = row.get_signal_dbm("MultiAPDevice.Backhaul.Stats.SignalStrength")
    return Extender(
        mac=node.mac,
        is_online=node.is_online,
        serial=row.get_text("SerialNumber"),
        parent_mac=parent_mac,
        link_type=link_type,
        signal_dbm=signal_dbm if node.is_online and link_type is not LinkType.WIRED else None,
    )


def _find_gateway_mac(model: DataModel, rows: dict[str, DataObject]) -> str | None:
    network = model.get_object(DATA_ELEMENTS_NETWORK)
    candidates = [
        network.get_mac("ColocatedAgentID"),
        network.get_mac("ControllerID"),
        *(mac for mac, row in rows.items() if _get_parent_mac(row) is None),
    ]
    return next((mac for mac in candidates if mac in rows), None)


def _get_parent_mac(row: DataObject) -> str | None:
    return row.get_mac("BackhaulALID") or row.get_mac("MultiAPDevice.Backhaul.BackhaulDeviceID")


def _is_in_subtree(mac: str | None, root_mac: str, parent_macs: dict[str, str | None]) -> bool:
    while mac is not None and mac != root_mac:
        mac = parent_macs.get(mac)
    return mac == root_mac


def _has_recent_contact(row: DataObject) -> bool:
    """Compare with the gateway's own clock. Without both times, a listed node is online."""
    now = row.model.get_object("Device.Time.").get_timestamp("CurrentLocalTime")
    last_contact = row.get_timestamp("MultiAPDevice.LastContactTime")
    return now is None or last_contact is None or now - last_contact <= _CONTACT_TIMEOUT


def _parse_link_type(row: DataObject) -> LinkType | None:
    medium = row.get_text("BackhaulMediaType") or row.get_text("MultiAPDevice.Backhaul.LinkType")
    if medium is None or medium == "None":
        return None
    is_wifi = medium == "Wi-Fi" or medium.startswith("IEEE 802.11")
    return LinkType.WIFI if is_wifi else LinkType.WIRED
