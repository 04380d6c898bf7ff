"""The name and password of the primary network."""

from collections.abc import Callable, Collection
from dataclasses import dataclass, field
from typing import TypeVar

from trellis.gateway.access_points import AccessPoint, build_network_update
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.errors import SsidInUseError, UnsupportedOperationError
from trellis.gateway.mesh_ssids import (
    MeshSsid,
    add_mesh_ssid,
    build_network_inputs,
    change_mesh_ssid,
    remove_mesh_ssid,
    withdraw_mesh_ssid,
)
from trellis.gateway.state import Band
from trellis.gateway.wifi_networks import WifiNetworks, read_wifi_networks
from trellis.usp.client import UspClient
from trellis.usp.errors import GatewayRefusedError

_Network = TypeVar("_Network", AccessPoint, MeshSsid)


@dataclass(frozen=True, slots=True)
class WifiCredentials:
    ssid: str
    password: str = field(repr=False)


async def apply_wifi_credentials(
    client: UspClient,
    capabilities: Capabilities,
    credentials: WifiCredentials,
    *,
    guest_ssid: str | None = None,
    obsolete_ssids: Collection[str] = (),
) -> None:
    """Make `credentials` the primary network on every band and node. This drops all its clients.

    `obsolete_ssids` are other names that the primary network may have: its previous name, or the
    name of an interrupted rename. `guest_ssid` is needed because firmware before Device:2.19 does
    not label the guest network.
    """
    networks = await read_wifi_networks(client, capabilities)
    reserved_ssids = _list_reserved_ssids(networks, guest_ssid)
    if credentials.ssid in reserved_ssids:
        raise SsidInUseError("credentials.ssid is the name of a guest or backhaul network")
    known_ssids = {credentials.ssid, *obsolete_ssids}

    if networks.mesh_ssids:
        candidates = [item for item in networks.mesh_ssids if item.ssid not in reserved_ssids]
        known_ssids |= {item.ssid for item in candidates if item.type == "primary"}
        primaries = _select_primaries(candidates, known_ssids, lambda item: item.bands)
        await _replace_mesh_ssids(client, capabilities, credentials, primaries)
        return

    access_points = _select_primaries(
        [
            item
            for item in networks.access_points
            if not item.is_isolated and item.ssid not in reserved_ssids
        ],
        known_ssids,
        lambda item: [item.band],
    )
    if not access_points:
        raise UnsupportedOperationError("The gateway has no access point for a primary network")
    await client.set(build_network_update(access_points, credentials.ssid, credentials.password))


def _list_reserved_ssids(networks: WifiNetworks, guest_ssid: str | None) -> set[str | None]:
    ssids: set[str | None] = {
        *networks.backhaul_ssids,
        *(item.ssid for item in networks.mesh_ssids if item.type == "guest"),
        *(item.ssid for item in networks.access_points if item.is_isolated and item.is_enabled),
    }
    return (ssids | {guest_ssid}) - {None}


def _select_primaries(
    candidates: list[_Network],
    known_ssids: set[str],
    get_bands: Callable[[_Network], Collection[Band | None]],
) -> list[_Network]:
    """Select the networks with a known name, and the first network of each remaining band."""
    selected = [item for item in candidates if item.ssid in known_ssids]
    covered_bands = {band for item in selected for band in get_bands(item)}
    for item in candidates:
        # A second radio of one band has its own row with the same name.
        is_duplicate = item.is_enabled and any(item.ssid == other.ssid for other in selected)
        if item not in selected and (is_duplicate or not covered_bands.issuperset(get_bands(item))):
            selected.append(item)
            covered_bands.update(get_bands(item))
    return selected


async def _replace_mesh_ssids(
    client: UspClient,
    capabilities: Capabilities,
    credentials: WifiCredentials,
    primaries: list[MeshSsid],
) -> None:
    """SetSSID() cannot rename, so add the new name before removing the old ones."""
    inputs = build_network_inputs(credentials.password, primaries[0] if primaries else None)
    inputs["Type"] = "Primary"
    existing = [item for item in primaries if item.ssid == credentials.ssid]
    write_mesh_ssid = change_mesh_ssid if existing else add_mesh_ssid
    await write_mesh_ssid(client, capabilities, credentials.ssid, inputs)

    can_undo = not any(item.is_enabled for item in existing)
    old_networks = {item.ssid: item for item in primaries if item.ssid != credentials.ssid}
    for network in old_networks.values():
        try:
            await remove_mesh_ssid(client, capabilities, network.ssid)
        except GatewayRefusedError:
            if not network.is_enabled:
                continue
            if can_undo:
                await withdraw_mesh_ssid(client, capabilities, credentials.ssid)
            raise
        # A removed network cannot be restored, because its passphrase is unreadable.
        can_undo = can_undo and not network.is_enabled
