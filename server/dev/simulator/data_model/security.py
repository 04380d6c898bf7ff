"""UPnP, port mappings, remote administration and the firewall."""

from dev.simulator.data_model.parameters import (
    ALIAS,
    ENABLE,
    Boolean,
    String,
    UnsignedInt,
    accept_range,
    accept_values,
)
from dev.simulator.data_model.schema import ObjectType, Table
from dev.simulator.device import Device
from dev.simulator.settings import PortMapping

REMOTE_ACCESS = "RemoteAccess"


def _is_http_access_enabled(device: Device, access_type: str) -> bool:
    if access_type == REMOTE_ACCESS:
        return device.settings.is_remote_access_enabled
    return device.settings.is_local_access_enabled


def _set_http_access_enabled(device: Device, access_type: str, is_enabled: bool) -> None:
    if access_type == REMOTE_ACCESS:
        device.settings.is_remote_access_enabled = is_enabled
    else:
        device.settings.is_local_access_enabled = is_enabled


UPNP = ObjectType(
    {
        "Device": ObjectType(
            {
                "Enable": Boolean("is_upnp_enabled", writable=True),
                "UPnPIGD": Boolean("is_upnp_igd_enabled", writable=True),
            }
        ),
    }
)

NAT = ObjectType(
    {
        "PortMapping": Table(
            {
                "Alias": ALIAS,
                "Enable": ENABLE,
                "ExternalPort": UnsignedInt(
                    "external_port", writable=True, validator=accept_range(0, 65535)
                ),
                "InternalClient": String("internal_client", writable=True),
                "Origin": String(
                    "origin",
                    writable=True,
                    validator=accept_values("System", "User", "UPnP", "Controller"),
                ),
            },
            list_rows=lambda _, settings: settings.port_mappings,
            unique_keys=("Alias",),
            create_row=lambda alias: PortMapping(alias=alias),
        ),
    }
)

USER_INTERFACE = ObjectType(
    {
        "HTTPAccess": Table(
            {
                "Enable": Boolean(_is_http_access_enabled, setter=_set_http_access_enabled),
                "AccessType": String(lambda _, access_type: access_type),
                "Port": UnsignedInt(
                    lambda _, access_type: 8443 if access_type == REMOTE_ACCESS else 80
                ),
            },
            list_rows=lambda _device, _settings: {1: "LocalAccess", 2: REMOTE_ACCESS},
        ),
    }
)
RETIRED_USER_INTERFACE = ObjectType(
    {"RemoteAccess": ObjectType({"Enable": Boolean("is_remote_access_enabled", writable=True)})}
)

FIREWALL = ObjectType({"Enable": Boolean("is_firewall_enabled", writable=True)})
