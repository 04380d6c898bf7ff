"""Insecure gateway settings, and the fix for each."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field

from trellis.gateway.access_points import (
    ACCESS_POINT_PATHS,
    ACCESS_POINTS,
    SECURITY_PATHS,
    AccessPoint,
    build_security_update,
    parse_access_points,
)
from trellis.gateway.broadcast import Broadcast, SecurityProtocol, list_protocols, parse_broadcast
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.data_model import DataModel, DataObject, read_data_model
from trellis.gateway.mesh_ssids import build_network_inputs, change_mesh_ssid
from trellis.gateway.wifi import WifiCredentials
from trellis.gateway.wifi_networks import read_wifi_networks
from trellis.usp.client import UspClient

_WEAKNESSES_BY_PROTOCOL = {
    SecurityProtocol.OPEN: "open",
    SecurityProtocol.WEP: "wep",
    SecurityProtocol.WPA: "wpa1",
}
_WPS_PIN_METHODS = {"PIN", "Label", "Display"}
_MAX_REPORTED_PORT_COUNT = 50

_WPS_PATHS = [f"{ACCESS_POINTS}*.Enable", f"{ACCESS_POINTS}*.WPS."]
_HTTP_ACCESS = "Device.UserInterface.HTTPAccess."
_RETIRED_REMOTE_ACCESS = "Device.UserInterface.RemoteAccess."
_REMOTE_ACCESS_PATHS = [f"{_HTTP_ACCESS}*.", f"{_RETIRED_REMOTE_ACCESS}Enable"]
_PORT_MAPPINGS = "Device.NAT.PortMapping."
_PORT_MAPPING_PATHS = [f"{_PORT_MAPPINGS}*."]


@dataclass(frozen=True, slots=True)
class WeakNetwork:
    ssid: str
    # "open", "wep", "wpa1" or "tkip".
    weakness: str


@dataclass(frozen=True, slots=True)
class OpenPort:
    external_port: int | None
    host_address: str | None


@dataclass(frozen=True, slots=True)
class SecurityState:
    """A setting that the gateway lacks is reported as secure."""

    weak_networks: tuple[WeakNetwork, ...] = ()
    is_wps_pin_enabled: bool = False
    is_remote_administration_enabled: bool = False
    upnp_ports: tuple[OpenPort, ...] = ()
    # By SSID.
    broadcasts: Mapping[str, Broadcast] = field(default_factory=dict)


async def read_security_state(client: UspClient, ssids: Collection[str]) -> SecurityState:
    """Check encryption only for `ssids`, since an operator's hotspot is open by design."""
    paths = [
        *ACCESS_POINT_PATHS,
        *SECURITY_PATHS,
        *_WPS_PATHS,
        *_REMOTE_ACCESS_PATHS,
        *_PORT_MAPPING_PATHS,
    ]
    return parse_security_state(await read_data_model(client, paths), ssids)


def parse_security_state(model: DataModel, ssids: Collection[str]) -> SecurityState:
    access_points = parse_access_points(model)
    weaknesses = {
        item.ssid: weakness
        for item in access_points
        if item.ssid and item.ssid in ssids and (weakness := _find_weakness(item))
    }
    return SecurityState(
        weak_networks=tuple(WeakNetwork(ssid, weakness) for ssid, weakness in weaknesses.items()),
        is_wps_pin_enabled=bool(_find_wps_pin_settings(model)),
        is_remote_administration_enabled=bool(_find_remote_access_settings(model)),
        upnp_ports=tuple(
            OpenPort(row.get_unsigned("ExternalPort"), row.get_ip_address("InternalClient"))
            for row in _find_upnp_mappings(model)[:_MAX_REPORTED_PORT_COUNT]
        ),
        broadcasts={ssid: parse_broadcast(access_points, ssid) for ssid in ssids},
    )


async def fix_weak_encryption(
    client: UspClient, capabilities: Capabilities, credentials: Sequence[WifiCredentials]
) -> None:
    """Move those of the networks in `credentials` that are weak to WPA2 or later."""
    networks = await read_wifi_networks(client, capabilities)
    for network in credentials:
        if not _select_weak_access_points(networks.access_points, network.ssid):
            continue
        if mesh_ssid := next(
            (row for row in networks.mesh_ssids if row.ssid == network.ssid), None
        ):
            inputs = build_network_inputs(network.password, mesh_ssid)
            await change_mesh_ssid(client, capabilities, network.ssid, inputs)
            # SetSSID() has no cipher input, so the gateway's own rows may still be weak.
            networks = await read_wifi_networks(client, capabilities)
        updates: dict[str, dict[str, str]] = {}
        for access_point in _select_weak_access_points(networks.access_points, network.ssid):
            updates |= build_security_update(access_point, network.password)
        await client.set(updates)


async def disable_wps_pin(client: UspClient) -> None:
    """Push-button pairing stays available where it was."""
    model = await read_data_model(client, _WPS_PATHS)
    await client.set(
        {
            wps.path: (
                {"ConfigMethodsEnabled": "PushButton"}
                if "PushButton" in wps.get_list("ConfigMethodsEnabled")
                else {"Enable": "false"}
            )
            for wps in _find_wps_pin_settings(model)
        }
    )


async def disable_remote_administration(client: UspClient) -> None:
    model = await read_data_model(client, _REMOTE_ACCESS_PATHS)
    await client.set({row.path: {"Enable": "false"} for row in _find_remote_access_settings(model)})


async def disable_upnp(client: UspClient, capabilities: Capabilities) -> None:
    """Close the ports that UPnP opened, and stop hosts from opening them again."""
    if capabilities.has_upnp:
        await client.set({"Device.UPnP.Device.": {"UPnPIGD": "false"}})
    # Some gateways delete the mappings themselves when UPnP stops, so read them afterwards.
    model = await read_data_model(client, _PORT_MAPPING_PATHS)
    await client.set({row.path: {"Enable": "false"} for row in _find_upnp_mappings(model)})


def _select_weak_access_points(access_points: list[AccessPoint], ssid: str) -> list[AccessPoint]:
    return [item for item in access_points if item.ssid == ssid and _find_weakness(item)]


def _find_weakness(access_point: AccessPoint) -> str | None:
    if not access_point.is_enabled:
        return None
    for protocol in list_protocols(access_point):
        if protocol in _WEAKNESSES_BY_PROTOCOL:
            return _WEAKNESSES_BY_PROTOCOL[protocol]
    return "tkip" if "TKIP" in access_point.row.get_list("Security.EncryptionMode") else None


def _find_wps_pin_settings(model: DataModel) -> list[DataObject]:
    return [
        model.get_object(f"{row.path}WPS.")
        for row in model.get_rows(ACCESS_POINTS)
        if row.get_boolean("Enable") is not False
        and row.get_boolean("WPS.Enable")
        and _WPS_PIN_METHODS.intersection(row.get_list("WPS.ConfigMethodsEnabled"))
    ]


def _find_remote_access_settings(model: DataModel) -> list[DataObject]:
    settings = [
        *(
            row
            for row in model.get_rows(_HTTP_ACCESS)
            if row.get_raw("AccessType") == "RemoteAccess"
        ),
        model.get_object(_RETIRED_REMOTE_ACCESS),
    ]
    return [setting for setting in settings if setting.get_boolean("Enable")]


def _find_upnp_mappings(model: DataModel) -> list[DataObject]:
    rows = model.get_rows(_PORT_MAPPINGS)
    return [row for row in rows if row.get_boolean("Enable") and row.get_raw("Origin") == "UPnP"]
