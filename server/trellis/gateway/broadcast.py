"""The security protocols and the bands with which a network is on the air."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from trellis.gateway.access_points import AccessPoint
from trellis.gateway.state import Band


class SecurityProtocol(StrEnum):
    OPEN = "open"
    WEP = "wep"
    WPA = "wpa"
    WPA2 = "wpa2"
    WPA3 = "wpa3"


_PROTOCOLS_BY_MODE = {
    "None": [SecurityProtocol.OPEN],
    "OWE": [SecurityProtocol.OPEN],
    "WEP-64": [SecurityProtocol.WEP],
    "WEP-128": [SecurityProtocol.WEP],
    "WPA-Personal": [SecurityProtocol.WPA],
    "WPA-Enterprise": [SecurityProtocol.WPA],
    "WPA-WPA2-Personal": [SecurityProtocol.WPA, SecurityProtocol.WPA2],
    "WPA-WPA2-Enterprise": [SecurityProtocol.WPA, SecurityProtocol.WPA2],
    "WPA2-Personal": [SecurityProtocol.WPA2],
    "WPA2-Enterprise": [SecurityProtocol.WPA2],
    "WPA3-Personal-Transition": [SecurityProtocol.WPA2, SecurityProtocol.WPA3],
    "WPA3-Personal-Compatibility": [SecurityProtocol.WPA2, SecurityProtocol.WPA3],
    "WPA3-Personal": [SecurityProtocol.WPA3],
    "WPA3-Enterprise": [SecurityProtocol.WPA3],
}


@dataclass(frozen=True, slots=True)
class Broadcast:
    """Both fields are in ascending order, and empty where the gateway does not report them."""

    protocols: tuple[SecurityProtocol, ...]
    bands: tuple[Band, ...]


def parse_broadcast(access_points: Sequence[AccessPoint], ssid: str) -> Broadcast:
    enabled = [item for item in access_points if item.ssid == ssid and item.is_enabled]
    protocols = {protocol for item in enabled for protocol in list_protocols(item)}
    bands = {item.band for item in enabled}
    return Broadcast(
        protocols=tuple(protocol for protocol in SecurityProtocol if protocol in protocols),
        bands=tuple(band for band in Band if band in bands),
    )


def list_protocols(access_point: AccessPoint) -> list[SecurityProtocol]:
    """Return the protocols that `access_point` accepts, weakest first."""
    return _PROTOCOLS_BY_MODE.get(access_point.row.get_raw("Security.ModeEnabled"), [])
