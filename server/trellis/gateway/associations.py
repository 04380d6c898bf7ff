"""Which node, network and band each wireless host is associated with."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

from trellis.gateway.access_points import ACCESS_POINT_PATHS, ACCESS_POINTS, parse_access_points
from trellis.gateway.bands import parse_mesh_radio_band
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.data_model import (
    MESH_BSSES,
    MESH_NODES,
    MESH_RADIOS,
    DataModel,
    DataObject,
    read_data_model,
)
from trellis.gateway.errors import HostNotAssociatedError
from trellis.gateway.mesh import MESH_NODE_PATHS, MeshNode, parse_mesh_nodes
from trellis.gateway.state import Band
from trellis.gateway.values import parse_ssid
from trellis.usp.client import UspClient


@dataclass(frozen=True, slots=True)
class Association:
    mac: str
    # The STA, AffiliatedSTA or AssociatedDevice row.
    station: DataObject
    # None without DataElements.
    bss: DataObject | None
    extender_mac: str | None
    ssid: str | None
    band: Band | None


def select_rows_by_mac(table_path: str, parameter: str, mac: str | None) -> list[str]:
    """Return paths for the rows of `mac`, or for all rows. Searches are case-sensitive."""
    if mac is None:
        return [f"{table_path}*."]
    return [f'{table_path}[{parameter}=="{value}"].' for value in (mac, mac.lower())]


async def read_with_associations(
    client: UspClient, capabilities: Capabilities, paths: list[str], mac: str | None = None
) -> DataModel:
    """Get `paths` and what parse_associations needs, for all hosts or only for `mac`."""
    if capabilities.has_mesh:
        model = await read_data_model(client, [*paths, *_list_mesh_paths(capabilities, mac)])
        # A gateway with DataElements lists no nodes while its mesh function is switched off.
        if model.get_rows(MESH_NODES):
            return model
    stations = select_rows_by_mac(f"{ACCESS_POINTS}*.AssociatedDevice.", "MACAddress", mac)
    return await read_data_model(client, [*paths, *ACCESS_POINT_PATHS, *stations])


def _list_mesh_paths(capabilities: Capabilities, mac: str | None) -> list[str]:
    paths = [
        *MESH_NODE_PATHS,
        f"{MESH_RADIOS}*.CurrentOperatingClassProfile.*.Class",
        f"{MESH_RADIOS}*.BackhaulSta.MACAddress",
        f"{MESH_BSSES}*.",
        *select_rows_by_mac(f"{MESH_BSSES}*.STA.", "MACAddress", mac),
    ]
    if capabilities.has_multi_link:
        for row in select_rows_by_mac(f"{MESH_NODES}*.APMLD.*.STAMLD.", "MLDMACAddress", mac):
            paths += [f"{row}MLDMACAddress", f"{row}AffiliatedSTA.*."]
    return paths


async def read_association(client: UspClient, capabilities: Capabilities, mac: str) -> Association:
    model = await read_with_associations(client, capabilities, [], mac)
    association = parse_associations(model, parse_mesh_nodes(model)).get(mac)
    if association is None:
        raise HostNotAssociatedError("No node reports an association with the host")
    return association


def parse_associations(model: DataModel, nodes: list[MeshNode]) -> dict[str, Association]:
    """Return one association for each host, keyed by its MAC address."""
    online_nodes = [node for node in nodes if node.is_online]
    stations = [station for node in online_nodes for station in _parse_stations(node)]
    # After a roam the previous node may still list the host. The newest association is current.
    stations.sort(key=lambda item: item.station.get_unsigned("LastConnectTime") or 0, reverse=True)
    associations = {item.mac: item for item in (*_parse_associated_devices(model), *stations)}

    for node in online_nodes:
        for device in node.row.get_rows("APMLD.*.STAMLD."):
            _merge_multi_link_device(associations, node, device)
    return associations


def _parse_associated_devices(model: DataModel) -> Iterator[Association]:
    for access_point in parse_access_points(model):
        for station in access_point.row.get_rows("AssociatedDevice."):
            mac = station.get_mac("MACAddress")
            if mac and station.get_boolean("Active") is not False:
                yield Association(mac, station, None, None, access_point.ssid, access_point.band)


def _parse_stations(node: MeshNode) -> Iterator[Association]:
    for radio in node.row.get_rows("Radio."):
        band = parse_mesh_radio_band(radio)
        for bss in radio.get_rows("BSS."):
            ssid = parse_ssid(bss.get_raw("SSID"))
            for station in bss.get_rows("STA."):
                if mac := station.get_mac("MACAddress"):
                    yield Association(mac, station, bss, node.extender_mac, ssid, band)


def _merge_multi_link_device(
    associations: dict[str, Association], node: MeshNode, device: DataObject
) -> None:
    """List a Wi-Fi 7 host once, under its MLD address, with its strongest link."""
    mac = device.get_mac("MLDMACAddress")
    if mac is None:
        return
    links = []
    for station in device.get_rows("AffiliatedSTA."):
        link = associations.pop(station.get_mac("MACAddress") or "", None)
        if link := link or _parse_affiliated_station(mac, node, station):
            links.append(replace(link, mac=mac))
    if links:
        associations[mac] = max(
            links, key=lambda link: link.station.get_signal_dbm("SignalStrength") or float("-inf")
        )


def _parse_affiliated_station(mac: str, node: MeshNode, station: DataObject) -> Association | None:
    for radio in node.row.get_rows("Radio."):
        for bss in radio.get_rows("BSS."):
            if bss.get_mac("BSSID") == station.get_mac("BSSID"):
                ssid = parse_ssid(bss.get_raw("SSID"))
                band = parse_mesh_radio_band(radio)
                return Association(mac, station, bss, node.extender_mac, ssid, band)
    return None
