"""Hosts, their DHCP leases, access control and schedules."""

from dev.simulator.access_control import (
    DAY_NAMES,
    SCHEDULE_TABLE_PATH,
    find_schedule,
    is_schedule_in_effect,
    list_referenced_schedules,
)
from dev.simulator.data_model.parameters import (
    ALIAS,
    ENABLE,
    Boolean,
    Counter,
    DateTime,
    HexBinary,
    Parameter,
    Reference,
    String,
    UnsignedInt,
    accept_list_of,
    accept_pattern,
    accept_range,
    accept_values,
)
from dev.simulator.data_model.schema import ObjectType, Table, list_single_row, number_rows
from dev.simulator.device import Device
from dev.simulator.mesh import MAC_PATTERN, SimulatedClient
from dev.simulator.settings import AccessRule, Schedule, split_list

DHCP_CLIENT_TABLE_PATH = "Device.DHCPv4.Server.Pool.1.Client."
HOST_NAME_OPTION = 12
VENDOR_CLASS_OPTION = 60


def _list_clients(device: Device, _: object) -> dict[int, SimulatedClient]:
    return {client.instance_number: client for client in device.state.clients.values()}


def _list_dhcp_options(_: Device, client: SimulatedClient) -> dict[int, object]:
    options = {HOST_NAME_OPTION: client.host_name, VENDOR_CLASS_OPTION: client.vendor_class}
    return number_rows([(tag, text) for tag, text in options.items() if text])


def _set_schedule_references(_: Device, rule: AccessRule, references: str) -> None:
    rule.schedule_references = references


def _validate_schedule_references(device: Device, references: str) -> bool:
    return all(find_schedule(device.settings, item) for item in split_list(references))


def _get_schedule_status(device: Device, schedule: Schedule) -> str:
    if not device.settings.is_scheduling_enabled:
        return "StackDisabled"
    return "Active" if is_schedule_in_effect(device, schedule) else "Inactive"


HOST = Table(
    {
        "PhysAddress": String("mac"),
        "HostName": String("host_name"),
        "IPAddress": String("ip_address"),
        "Active": Boolean("is_active"),
        "ActiveLastChange": DateTime("active_changed_at"),
        "InterfaceType": String(lambda _, client: "Ethernet" if client.is_wired else "Wi-Fi"),
        "DHCPClient": Reference(
            lambda _, client: f"{DHCP_CLIENT_TABLE_PATH}{client.instance_number}",
            DHCP_CLIENT_TABLE_PATH,
        ),
        "WANStats": ObjectType(
            {"BytesSent": Counter("upload_bytes"), "BytesReceived": Counter("download_bytes")}
        ),
    },
    list_rows=_list_clients,
    unique_keys=("PhysAddress",),
)

SCHEDULE_PARAMETERS: dict[str, Parameter] = {
    "Alias": ALIAS,
    "Enable": ENABLE,
    "Day": String("days", writable=True, validator=accept_list_of(*DAY_NAMES)),
    "StartTime": String(
        "start_time", writable=True, validator=accept_pattern("([01][0-9]|2[0-3]):[0-5][0-9]")
    ),
    "Duration": UnsignedInt(
        "duration_seconds", writable=True, validator=accept_range(1, 2**32 - 1)
    ),
}

RETIRED_SCHEDULE = Table(
    SCHEDULE_PARAMETERS,
    list_rows=lambda _, rule: rule.schedules,
    unique_keys=("Alias",),
    create_row=lambda alias: Schedule(alias=alias),
)

ACCESS_CONTROL = Table(
    {
        "Alias": ALIAS,
        "Enable": ENABLE,
        "PhysAddress": String(
            "mac", writable=True, validator=lambda _, mac: bool(MAC_PATTERN.fullmatch(mac))
        ),
        "AccessPolicy": String("policy", writable=True, validator=accept_values("Allow", "Deny")),
        "ScheduleRef": Reference(
            lambda device, rule: ",".join(list_referenced_schedules(device.settings, rule)),
            SCHEDULE_TABLE_PATH,
            setter=_set_schedule_references,
            validator=_validate_schedule_references,
        ),
    },
    list_rows=lambda _, settings: settings.access_rules,
    unique_keys=("Alias", "PhysAddress"),
    create_row=lambda alias: AccessRule(alias=alias),
)

HOSTS = ObjectType(
    {
        "HostNumberOfEntries": UnsignedInt(lambda device, _: len(device.state.clients)),
        "Host": HOST,
        "AccessControl": ACCESS_CONTROL,
    }
)

SCHEDULES = ObjectType(
    {
        "Enable": Boolean("is_scheduling_enabled", writable=True),
        "Schedule": Table(
            {
                **SCHEDULE_PARAMETERS,
                "InverseMode": Boolean("is_inverse", writable=True),
                "Status": String(_get_schedule_status),
            },
            list_rows=lambda _, settings: settings.schedules,
            unique_keys=("Alias",),
            create_row=lambda alias: Schedule(alias=alias),
        ),
    }
)

DHCP_CLIENT = Table(
    {
        "Chaddr": String("mac"),
        "Option": Table(
            {
                "Tag": UnsignedInt(lambda _, option: option[0]),
                "Value": HexBinary(lambda _, option: option[1].encode().hex().upper()),
            },
            list_rows=_list_dhcp_options,
        ),
    },
    list_rows=_list_clients,
    unique_keys=("Chaddr",),
)
DHCP = ObjectType(
    {"Server": ObjectType({"Pool": Table({"Client": DHCP_CLIENT}, list_rows=list_single_row)})}
)
