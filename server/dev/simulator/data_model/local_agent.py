"""Device.LocalAgent: the Controller's row, subscriptions and running commands."""

from dev.simulator.data_model.parameters import (
    ALIAS,
    ENABLE,
    Boolean,
    String,
    UnsignedInt,
    accept_pattern,
    accept_range,
    accept_values,
    return_constant,
)
from dev.simulator.data_model.schema import ObjectType, Table, list_single_row
from dev.simulator.device import Device
from dev.simulator.settings import Settings, Subscription, split_list

# Not 1, because a Controller has to find its row by EndpointID.
CONTROLLER_NUMBER = 2
MAX_REFERENCE_LENGTH = 256


def _set_websocket_path(_: Device, settings: Settings, path: str) -> None:
    settings.websocket_path = path


def _validate_references(_: Device, references: str) -> bool:
    return all(len(item) <= MAX_REFERENCE_LENGTH for item in split_list(references))


WEBSOCKET = ObjectType(
    {
        "Host": String(lambda device, _: device.controller_url.hostname),
        "Port": UnsignedInt(lambda device, _: device.controller_url.port or 443),
        "Path": String(
            lambda device, _: device.controller_url.path,
            setter=_set_websocket_path,
            validator=accept_pattern("/[!-~]*"),
        ),
        "EnableEncryption": Boolean(lambda device, _: device.controller_url.scheme == "wss"),
        "KeepAliveInterval": UnsignedInt(
            "keep_alive_seconds", writable=True, validator=accept_range(1, 65535)
        ),
        "SessionRetryMinimumWaitInterval": UnsignedInt(
            "retry_minimum_seconds", writable=True, validator=accept_range(1, 65535)
        ),
        "SessionRetryIntervalMultiplier": UnsignedInt(
            "retry_multiplier", writable=True, validator=accept_range(1000, 65535)
        ),
    }
)

CONTROLLER = Table(
    {
        "Enable": Boolean(return_constant(True)),
        "EndpointID": String(lambda device, _: device.config.controller_endpoint_id),
        "AssignedRole": String(return_constant("Device.LocalAgent.ControllerTrust.Role.1")),
        "MTP": Table(
            {
                "Enable": Boolean(return_constant(True)),
                "Protocol": String(return_constant("WebSocket")),
                "WebSocket": WEBSOCKET,
            },
            list_rows=list_single_row,
            unique_keys=("Protocol",),
        ),
    },
    list_rows=lambda _, settings: {CONTROLLER_NUMBER: settings},
    unique_keys=("EndpointID",),
)

SUBSCRIPTION = Table(
    {
        "Alias": ALIAS,
        "Enable": ENABLE,
        "ID": String("subscription_id", writable=True, validator=accept_pattern(".{1,64}")),
        "NotifType": String(
            "notification_type",
            writable=True,
            is_immutable=True,
            validator=accept_values(
                "ValueChange", "ObjectCreation", "ObjectDeletion", "OperationComplete", "Event"
            ),
        ),
        "ReferenceList": String(
            "references", writable=True, is_immutable=True, validator=_validate_references
        ),
        "Persistent": Boolean("is_persistent", writable=True),
        "NotifRetry": Boolean("is_retried", writable=True),
        "NotifExpiration": UnsignedInt("expiration_seconds", writable=True),
        "Recipient": String(return_constant(f"Device.LocalAgent.Controller.{CONTROLLER_NUMBER}")),
    },
    list_rows=lambda _, settings: settings.subscriptions,
    unique_keys=("Alias", "ID"),
    create_row=lambda alias: Subscription(alias=alias, subscription_id=alias),
)

LOCAL_AGENT = ObjectType(
    {
        "EndpointID": String(lambda device, _: device.config.endpoint_id),
        "Controller": CONTROLLER,
        "Subscription": SUBSCRIPTION,
        "Request": Table(
            {
                "Command": String("path"),
                "CommandKey": String("command_key"),
                "Status": String(return_constant("Active")),
            },
            list_rows=lambda device, _: device.running_commands,
        ),
    }
)
