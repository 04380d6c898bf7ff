"""The guest network: a second mesh SSID, or access points that the operator marked as isolated."""

from collections.abc import Collection
from contextlib import suppress

from trellis.gateway.access_points import AccessPoint, build_network_update
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.errors import SsidInUseError, UnsupportedOperationError
from trellis.gateway.mesh_ssids import (
    add_mesh_ssid,
    build_network_inputs,
    change_mesh_ssid,
    remove_mesh_ssid,
)
from trellis.gateway.state import Band
from trellis.gateway.wifi import WifiCredentials
from trellis.gateway.wifi_networks import WifiNetworks, read_wifi_networks
from trellis.usp.client import UspClient
from trellis.usp.errors import GatewayRefusedError


async def enable_guest_network(
    client: UspClient,
    capabilities: Capabilities,
    credentials: WifiCredentials,
    *,
    primary_ssid: str,
    obsolete_ssids: Collection[str] = (),
) -> bool:
    """Broadcast `credentials` in place of the guest networks named `obsolete_ssids`.

    Return whether the gateway confirms that the network is isolated.
    """
    networks = await read_wifi_networks(client, capabilities)
    if credentials.ssid in {primary_ssid, *networks.backhaul_ssids}:
        raise SsidInUseError("credentials.ssid is the name of the primary or backhaul network")

    if not networks.mesh_ssids:
        access_points = _select_guest_access_points(networks, {credentials.ssid, *obsolete_ssids})
        if not access_points:
            raise UnsupportedOperationError("The gateway has no isolated access point for guests")
        await client.set(
            build_network_update(access_points, credentials.ssid, credentials.password)
        )
        return True

    inputs = build_network_inputs(credentials.password, None) | {"Type": "Guest"}
    is_new = all(item.ssid != credentials.ssid for item in networks.mesh_ssids)
    write_mesh_ssid = add_mesh_ssid if is_new else change_mesh_ssid
    await write_mesh_ssid(client, capabilities, credentials.ssid, inputs)
    for ssid in _list_mesh_guest_ssids(networks, obsolete_ssids):
        if ssid not in (credentials.ssid, primary_ssid):
            await remove_mesh_ssid(client, capabilities, ssid)
    return await _isolate_network(client, capabilities, credentials.ssid)


async def disable_guest_network(
    client: UspClient, capabilities: Capabilities, ssids: Collection[str]
) -> None:
    """Stop the guest networks named `ssids`, and any that the gateway labels as a guest network."""
    networks = await read_wifi_networks(client, capabilities)
    if networks.mesh_ssids:
        for ssid in _list_mesh_guest_ssids(networks, ssids):
            await remove_mesh_ssid(client, capabilities, ssid)
        return
    updates = {
        path: {"Enable": "false"}
        for item in networks.access_points
        if item.is_isolated and item.is_enabled and item.ssid in ssids
        for path in (item.ssid_row.path, item.row.path)
    }
    await client.set(updates)


def _list_mesh_guest_ssids(networks: WifiNetworks, known_ssids: Collection[str]) -> set[str]:
    return {
        item.ssid
        for item in networks.mesh_ssids
        if item.type == "guest" or (item.ssid in known_ssids and item.type != "primary")
    }


def _select_guest_access_points(networks: WifiNetworks, known_ssids: set[str]) -> list[AccessPoint]:
    """Prefer a known name, then a disabled row: an enabled one may be the operator's hotspot."""
    candidates = [item for item in networks.access_points if item.is_isolated]
    candidates.sort(key=lambda item: (item.ssid not in known_ssids, item.is_enabled))
    selected: dict[Band | None, AccessPoint] = {}
    for item in candidates:
        selected.setdefault(item.band, item)
    return list(selected.values())


async def _isolate_network(client: UspClient, capabilities: Capabilities, ssid: str) -> bool:
    """SetSSID() has no isolation input, so request it on the access points that it created."""
    networks = await read_wifi_networks(client, capabilities)
    access_points = [item for item in networks.access_points if item.ssid == ssid]
    updates = {
        item.row.path: {"IsolationEnable": "true"} for item in access_points if not item.is_isolated
    }
    with suppress(GatewayRefusedError):
        await client.set(updates)
        return bool(access_points)
    return False
