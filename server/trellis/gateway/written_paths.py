"""The setting that a written parameter, table or command belongs to."""


def is_access_path(path: str) -> bool:
    return path.startswith(("Device.Hosts.AccessControl.", "Device.Schedules."))


def is_time_zone_path(path: str) -> bool:
    return path.startswith("Device.Time.")


def is_wifi_credentials_path(path: str) -> bool:
    return path.endswith((".SetSSID()", ".SSID", "Passphrase"))


def is_guest_network_path(path: str) -> bool:
    is_switch = path.startswith("Device.WiFi.SSID.") and path.endswith(".Enable")
    return is_switch or is_wifi_credentials_path(path)


def is_channel_path(path: str) -> bool:
    return path.startswith("Device.WiFi.Radio.") or path.endswith(".ChannelSelectionRequest()")
