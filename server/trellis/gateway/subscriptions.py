"""The settings that make a gateway report changes and reconnect promptly."""

import zlib
from dataclasses import dataclass

from trellis.gateway.capabilities import Capabilities
from trellis.gateway.data_model import MESH_NODES, DataObject, read_data_model
from trellis.usp.client import UspClient

_SUBSCRIPTIONS = "Device.LocalAgent.Subscription."
_CONTROLLERS = "Device.LocalAgent.Controller."
_ID_PREFIX = "trellis-"
_RETRY_EXPIRATION_SECONDS = 60

# The longest wait is 5 s * 1.3^10 = 69 s. With the standard's defaults it is 85 minutes.
_RECONNECT_BACKOFF = {
    "SessionRetryMinimumWaitInterval": "5",
    "SessionRetryIntervalMultiplier": "1300",
}


@dataclass(frozen=True, slots=True)
class _Subscription:
    name: str
    notification_type: str
    paths: list[str]
    is_retried: bool = False

    @property
    def id(self) -> str:
        """ReferenceList is immutable, so a subscription with other paths gets another ID."""
        return f"{_ID_PREFIX}{self.name}-{zlib.crc32(','.join(self.paths).encode()):08x}"

    def build_parameters(self) -> dict[str, str]:
        parameters = {
            "Enable": "true",
            "ID": self.id,
            "NotifType": self.notification_type,
            "ReferenceList": ",".join(self.paths),
            "Persistent": "true",
        }
        if self.is_retried:
            parameters |= {"NotifRetry": "true", "NotifExpiration": str(_RETRY_EXPIRATION_SECONDS)}
        return parameters


# Without these no command reports its result, and every reconnect looks like a factory reset.
# Polling makes up for the others.
_ESSENTIAL_SUBSCRIPTIONS = [
    _Subscription("boot", "Event", ["Device.Boot!"], is_retried=True),
    _Subscription(
        "operations",
        "OperationComplete",
        ["Device.IP.Diagnostics.", "Device.WiFi."],
        is_retried=True,
    ),
]


async def has_subscriptions(client: UspClient) -> bool:
    """Return False for a gateway that is new to this Controller or was reset to its defaults."""
    return bool(await _read_own_rows(client))


async def ensure_subscriptions(client: UspClient, capabilities: Capabilities) -> None:
    rows = await _read_own_rows(client)
    change_subscriptions = _list_change_subscriptions(capabilities)
    # An Add is atomic, so a refused path among the changes must not cost the essential ones.
    for group in (_ESSENTIAL_SUBSCRIPTIONS, change_subscriptions):
        missing = [item for item in group if item.id not in rows]
        await client.add([(_SUBSCRIPTIONS, item.build_parameters()) for item in missing])
    disabled = [row for row in rows.values() if not row.get_boolean("Enable")]
    await client.set({row.path: {"Enable": "true"} for row in disabled})
    expected_ids = {item.id for item in (*_ESSENTIAL_SUBSCRIPTIONS, *change_subscriptions)}
    await client.delete([row.path for key, row in rows.items() if key not in expected_ids])


async def configure_reconnect_backoff(client: UspClient, controller_endpoint_id: str) -> None:
    model = await read_data_model(
        client,
        [
            f"{_CONTROLLERS}*.EndpointID",
            *(f"{_CONTROLLERS}*.MTP.*.WebSocket.{name}" for name in _RECONNECT_BACKOFF),
        ],
    )
    updates = {
        f"{transport.path}WebSocket.": _RECONNECT_BACKOFF
        for controller in model.get_rows(_CONTROLLERS)
        if controller.get_raw("EndpointID") == controller_endpoint_id
        for transport in controller.get_rows("MTP.")
        if any(
            transport.get_raw(f"WebSocket.{name}") != value
            for name, value in _RECONNECT_BACKOFF.items()
        )
    }
    await client.set(updates)


async def _read_own_rows(client: UspClient) -> dict[str, DataObject]:
    model = await read_data_model(client, [f"{_SUBSCRIPTIONS}*.ID", f"{_SUBSCRIPTIONS}*.Enable"])
    rows = model.get_rows(_SUBSCRIPTIONS)
    return {row.get_raw("ID"): row for row in rows if row.get_raw("ID").startswith(_ID_PREFIX)}


def _list_change_subscriptions(capabilities: Capabilities) -> list[_Subscription]:
    host_parameters = ("Active", "IPAddress", "HostName")
    subscriptions = [
        _Subscription("host-added", "ObjectCreation", ["Device.Hosts.Host."]),
        _Subscription("host-removed", "ObjectDeletion", ["Device.Hosts.Host.*."]),
        _Subscription(
            "host-changed",
            "ValueChange",
            [f"Device.Hosts.Host.*.{name}" for name in host_parameters],
        ),
        _Subscription("settings", "ValueChange", _list_setting_paths(capabilities)),
    ]
    if capabilities.has_mesh:
        subscriptions += [
            _Subscription("node-added", "ObjectCreation", [MESH_NODES]),
            _Subscription("node-removed", "ObjectDeletion", [f"{MESH_NODES}*."]),
        ]
    if capabilities.has_association_events:
        events = ("AssociationEvent.Associated!", "DisassociationEvent.Disassociated!")
        paths = [f"Device.WiFi.DataElements.{event}" for event in events]
        subscriptions.append(_Subscription("association", "Event", paths))
    return subscriptions


def _list_setting_paths(capabilities: Capabilities) -> list[str]:
    is_supported_by_path = {
        "Device.WiFi.SSID.*.SSID": True,
        "Device.WiFi.Radio.*.Channel": True,
        "Device.WiFi.AccessPoint.*.Security.ModeEnabled": capabilities.has_security_modes,
        "Device.WiFi.AccessPoint.*.WPS.Enable": capabilities.has_wps,
        "Device.UPnP.Device.UPnPIGD": capabilities.has_upnp,
        f"{MESH_NODES}*.BackhaulALID": capabilities.has_backhaul_parent_id,
    }
    return [path for path, is_supported in is_supported_by_path.items() if is_supported]
