"""The gateway's own access points, one for each network and band."""

from dataclasses import dataclass

from trellis.gateway.bands import parse_band_name
from trellis.gateway.data_model import DataModel, DataObject
from trellis.gateway.state import Band
from trellis.gateway.values import parse_ssid

ACCESS_POINTS = "Device.WiFi.AccessPoint."
ACCESS_POINT_PATHS = [
    f"{ACCESS_POINTS}*.",
    "Device.WiFi.SSID.*.",
    "Device.WiFi.Radio.*.OperatingFrequencyBand",
]
SECURITY_PATHS = [f"{ACCESS_POINTS}*.Security."]

_STRONG_PASSPHRASE_MODES = {
    "WPA2-Personal",
    "WPA3-Personal",
    "WPA3-Personal-Transition",
    "WPA3-Personal-Compatibility",
}


@dataclass(frozen=True, slots=True)
class AccessPoint:
    row: DataObject
    ssid_row: DataObject
    ssid: str | None
    band: Band | None
    is_enabled: bool
    is_isolated: bool


def parse_access_points(model: DataModel) -> list[AccessPoint]:
    access_points = []
    for row in model.get_rows(ACCESS_POINTS):
        ssid_row = row.follow_reference("SSIDReference")
        if not ssid_row.has_parameter("SSID"):
            continue
        radio = ssid_row.follow_reference("LowerLayers")
        access_points.append(
            AccessPoint(
                row=row,
                ssid_row=ssid_row,
                ssid=parse_ssid(ssid_row.get_raw("SSID")),
                band=parse_band_name(radio.get_raw("OperatingFrequencyBand")),
                is_enabled=all(item.get_boolean("Enable") is not False for item in (row, ssid_row)),
                is_isolated=bool(row.get_boolean("IsolationEnable")),
            )
        )
    return access_points


def build_security_update(access_point: AccessPoint, password: str) -> dict[str, dict[str, str]]:
    """Build the Set that protects `access_point` with `password` and WPA2 or later."""
    row = access_point.row
    parameters = {"KeyPassphrase": password}
    if row.has_parameter("Security.SAEPassphrase"):
        parameters["SAEPassphrase"] = password
    mode = row.get_raw("Security.ModeEnabled")
    if mode and mode not in _STRONG_PASSPHRASE_MODES:
        # Every client of a weaker mode also has WPA2, except on 6 GHz, which requires WPA3.
        is_6_ghz = access_point.band is Band.GHZ_6
        parameters["ModeEnabled"] = "WPA3-Personal" if is_6_ghz else "WPA2-Personal"
    if "TKIP" in row.get_list("Security.EncryptionMode"):
        parameters["EncryptionMode"] = "AES"
    return {f"{row.path}Security.": parameters}


def build_network_update(
    access_points: list[AccessPoint], ssid: str, password: str
) -> dict[str, dict[str, str]]:
    """Build the Set that enables `access_points` as one network."""
    updates: dict[str, dict[str, str]] = {}
    for access_point in access_points:
        updates[access_point.ssid_row.path] = {"SSID": ssid}
        if not access_point.is_enabled:
            updates[access_point.ssid_row.path]["Enable"] = "true"
            updates[access_point.row.path] = {"Enable": "true"}
        updates |= build_security_update(access_point, password)
    return updates
