"""Telling a gateway's networks apart. TR-181 has no object for the primary or guest network."""

from dataclasses import dataclass

from trellis.gateway.access_points import (
    ACCESS_POINT_PATHS,
    SECURITY_PATHS,
    AccessPoint,
    parse_access_points,
)
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.data_model import MESH_BSSES, DataModel, read_data_model
from trellis.gateway.mesh_ssids import MESH_SSIDS, MeshSsid, parse_mesh_ssids
from trellis.usp.client import UspClient


@dataclass(frozen=True, slots=True)
class WifiNetworks:
    access_points: list[AccessPoint]
    # Empty when the networks can only be edited through the gateway's own access points.
    mesh_ssids: list[MeshSsid]
    # Networks that only carry traffic between nodes.
    backhaul_ssids: set[str]


async def read_wifi_networks(client: UspClient, capabilities: Capabilities) -> WifiNetworks:
    paths = [*ACCESS_POINT_PATHS, *SECURITY_PATHS]
    if capabilities.has_mesh:
        paths += [f"{MESH_SSIDS}*.", f"{MESH_BSSES}*."]
    model = await read_data_model(client, paths)
    mesh_ssids = parse_mesh_ssids(model)
    return WifiNetworks(
        access_points=parse_access_points(model),
        mesh_ssids=mesh_ssids if capabilities.set_ssid_inputs else [],
        backhaul_ssids=_find_backhaul_ssids(model, mesh_ssids),
    )


def _find_backhaul_ssids(model: DataModel, mesh_ssids: list[MeshSsid]) -> set[str]:
    bsses = model.get_rows(MESH_BSSES)
    backhaul = {bss.get_raw("SSID") for bss in bsses if bss.get_boolean("BackhaulUse")}
    fronthaul = {bss.get_raw("SSID") for bss in bsses if bss.get_boolean("FronthaulUse")}
    for network in mesh_ssids:
        if "Backhaul" in network.haul_types or network.type == "backhaul":
            backhaul.add(network.ssid)
        if "Fronthaul" in network.haul_types:
            fronthaul.add(network.ssid)
    return backhaul - fronthaul
