"""The insecure configurations that the security alerts detect."""

from enum import StrEnum, auto

from dev.simulator.settings import AccessPoint, NetworkRole, PortMapping, Settings, split_list


class InsecureSetting(StrEnum):
    OPEN_NETWORK = auto()
    WEP = auto()
    WPA1 = auto()
    TKIP = auto()
    WPS_PIN = auto()
    REMOTE_ADMINISTRATION = auto()
    UPNP_PORT = auto()


SECURITY_MODES = {
    InsecureSetting.OPEN_NETWORK: "None",
    InsecureSetting.WEP: "WEP-128",
    InsecureSetting.WPA1: "WPA-Personal",
}


def enable_insecure_setting(settings: Settings, setting: InsecureSetting) -> None:
    if setting == InsecureSetting.REMOTE_ADMINISTRATION:
        settings.is_remote_access_enabled = True
    elif setting == InsecureSetting.UPNP_PORT:
        settings.is_upnp_enabled = settings.is_upnp_igd_enabled = True
        number = settings.allocate_instance_number()
        settings.port_mappings[number] = PortMapping(
            alias=f"cpe-{number}",
            is_enabled=True,
            external_port=3074,
            internal_client="192.168.1.10",
            origin="UPnP",
        )
    else:
        for row in _list_primary_access_points(settings):
            if setting == InsecureSetting.TKIP:
                row.encryption_mode = "TKIP,AES"
            elif setting == InsecureSetting.WPS_PIN:
                row.is_wps_enabled, row.wps_methods = True, "PushButton,PIN"
            else:
                row.security_mode = SECURITY_MODES[setting]


def has_insecure_setting(settings: Settings, setting: InsecureSetting) -> bool:
    rows = _list_primary_access_points(settings)
    match setting:
        case InsecureSetting.REMOTE_ADMINISTRATION:
            return settings.is_remote_access_enabled
        case InsecureSetting.UPNP_PORT:
            return any(
                row.is_enabled and row.origin == "UPnP" for row in settings.port_mappings.values()
            )
        case InsecureSetting.TKIP:
            return any("TKIP" in split_list(row.encryption_mode) for row in rows)
        case InsecureSetting.WPS_PIN:
            return any(row.is_wps_enabled and "PIN" in split_list(row.wps_methods) for row in rows)
        case _:
            return any(row.security_mode == SECURITY_MODES[setting] for row in rows)


def _list_primary_access_points(settings: Settings) -> list[AccessPoint]:
    return [row for row in settings.access_points.values() if row.role is NetworkRole.PRIMARY]
