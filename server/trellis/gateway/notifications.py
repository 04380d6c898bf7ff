"""What a Notify message says has changed."""

import re
from dataclasses import dataclass
from enum import StrEnum

from trellis.gateway.data_model import MESH_NODES
from trellis.gateway.values import parse_mac
from trellis.usp.generated.usp_msg_pb2 import Notify
from trellis.usp.responses import decode_parameters, decode_text

_HOST_ROW = re.compile(r"Device\.Hosts\.Host\.[0-9]{1,10}\.")


class NotificationKind(StrEnum):
    BOOT = "boot"
    HOST = "host"
    TOPOLOGY = "topology"
    SETTINGS = "settings"


@dataclass(frozen=True, slots=True)
class Notification:
    """A HOST notification identifies its host by `mac`, `host_path` or both."""

    kind: NotificationKind
    host_path: str | None = None
    mac: str | None = None


def parse_notification(notify: Notify) -> Notification | None:
    """Return None for a message that requires no read, such as the result of a command."""
    if notify.HasField("event"):
        return _parse_event(notify.event)
    if notify.HasField("obj_creation"):
        mac = parse_mac(decode_parameters(notify.obj_creation.unique_keys).get("PhysAddress", ""))
        return _parse_changed_path(decode_text(notify.obj_creation.obj_path), mac)
    if notify.HasField("obj_deletion"):
        # A deleted row cannot be read, so only a full read shows which host or node is gone.
        return Notification(NotificationKind.TOPOLOGY)
    if notify.HasField("value_change"):
        return _parse_changed_path(decode_text(notify.value_change.param_path))
    return None


def _parse_event(event: Notify.Event) -> Notification | None:
    if event.event_name == "Boot!":
        return Notification(NotificationKind.BOOT)
    if event.event_name in ("Associated!", "Disassociated!"):
        mac = parse_mac(decode_parameters(event.params).get("MACAddress", ""))
        return Notification(NotificationKind.HOST if mac else NotificationKind.TOPOLOGY, mac=mac)
    return None


def _parse_changed_path(path: str, mac: str | None = None) -> Notification:
    if host_row := _HOST_ROW.match(f"{path}."):
        return Notification(NotificationKind.HOST, host_path=host_row[0], mac=mac)
    if path.startswith(MESH_NODES):
        return Notification(NotificationKind.TOPOLOGY)
    return Notification(NotificationKind.SETTINGS)
