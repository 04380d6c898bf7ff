import pytest

from tests.gateway.results import HOST_MAC, NETWORK
from trellis.gateway.notifications import Notification, NotificationKind, parse_notification
from trellis.usp.generated.usp_msg_pb2 import Notify

HOST_PATH = "Device.Hosts.Host.3."


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        (
            {"event": {"obj_path": "Device.", "event_name": "Boot!"}},
            Notification(NotificationKind.BOOT),
        ),
        (
            {"event": {"event_name": "Associated!", "params": {"MACAddress": HOST_MAC.lower()}}},
            Notification(NotificationKind.HOST, mac=HOST_MAC),
        ),
        ({"event": {"event_name": "Associated!"}}, Notification(NotificationKind.TOPOLOGY)),
        (
            {"obj_creation": {"obj_path": HOST_PATH, "unique_keys": {"PhysAddress": HOST_MAC}}},
            Notification(NotificationKind.HOST, HOST_PATH, HOST_MAC),
        ),
        (
            {"value_change": {"param_path": f"{HOST_PATH}Active"}},
            Notification(NotificationKind.HOST, HOST_PATH),
        ),
        ({"obj_deletion": {"obj_path": HOST_PATH}}, Notification(NotificationKind.TOPOLOGY)),
        (
            {"obj_creation": {"obj_path": f"{NETWORK}Device.2."}},
            Notification(NotificationKind.TOPOLOGY),
        ),
        (
            {"value_change": {"param_path": "Device.WiFi.SSID.1.SSID"}},
            Notification(NotificationKind.SETTINGS),
        ),
        ({"oper_complete": {"command_key": "key"}}, None),
    ],
)
def test_interprets_each_kind_of_notify(fields, expected):
    assert parse_notification(Notify(**fields)) == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"value_change": {"param_path": "Device.#"}},
        {"obj_creation": {"obj_path": "Device.#", "unique_keys": {"PhysAddress": "#"}}},
        {"event": {"event_name": "Associated!", "params": {"MACAddress": "#"}}},
    ],
)
def test_invalid_utf_8_names_no_host(fields):
    notify = Notify.FromString(Notify(**fields).SerializeToString().replace(b"#", b"\x80"))

    assert parse_notification(notify).kind is not NotificationKind.HOST
