"""Identity, time, the WAN side and the LED."""

from dev.simulator.config import LedState
from dev.simulator.data_model.diagnostics import DIAGNOSTICS
from dev.simulator.data_model.parameters import (
    Boolean,
    Counter,
    HexBinary,
    Int,
    Reference,
    String,
    UnsignedInt,
    return_constant,
)
from dev.simulator.data_model.schema import ObjectType, Table, list_single_row, number_rows
from dev.simulator.device import Device
from dev.simulator.local_time import get_local_time, is_posix_time_zone
from dev.simulator.mesh import derive_mac

MANUFACTURER = "Trellis"
PRODUCT_CLASS = "Gateway"
GATEWAY_MODEL = "TG-24"
# From a range that RFC 5737 reserves for documentation.
WAN_ADDRESS = "203.0.113.24"
LED_CYCLE_COLORS = {
    LedState.WHITE: ["FFFFFF"],
    LedState.AMBER: ["FFBF00", "000000"],
    LedState.RED: ["FF0000"],
    LedState.OFF: ["000000"],
}


def get_manufacturer_oui(device: Device) -> str:
    return device.mac.replace(":", "")[:6].upper()


def _get_time_status(device: Device, _: object) -> str:
    return "Synchronized" if device.behavior.is_clock_synchronized else "Unsynchronized"


def _sum_traffic(device: Device, attribute: str) -> int:
    return sum(getattr(client, attribute) for client in device.state.clients.values())


UPTIME = UnsignedInt(lambda device, _: device.count_seconds_since(device.booted_at))
# A Controller needs a new version to repeat its capability discovery.
SOFTWARE_VERSION = String(lambda device, _: f"3.2.0-{device.config.capability_set}")
# The Agent is reachable only over a working WAN, so no Controller can read another state.
LINK_STATUS = String(return_constant("Up"))

DEVICE_INFO = ObjectType(
    {
        "SerialNumber": String(lambda device, _: device.config.serial),
        "ManufacturerOUI": String(lambda device, _: get_manufacturer_oui(device)),
        "ProductClass": String(return_constant(PRODUCT_CLASS)),
        "Manufacturer": String(return_constant(MANUFACTURER)),
        "ModelName": String(return_constant(GATEWAY_MODEL)),
        "HardwareVersion": String(return_constant("1.0")),
        "SoftwareVersion": SOFTWARE_VERSION,
        "UpTime": UPTIME,
    }
)

TIME = ObjectType(
    {
        "LocalTimeZone": String(
            "time_zone", writable=True, validator=lambda _, text: is_posix_time_zone(text)
        ),
        "CurrentLocalTime": String(
            lambda device, _: get_local_time(device).isoformat(timespec="seconds")
        ),
        "Status": String(_get_time_status),
    }
)

ETHERNET = ObjectType(
    {
        "Interface": Table(
            {
                "MACAddress": String(
                    lambda device, is_upstream: (
                        device.mac if is_upstream else derive_mac(device.mac, "lan")
                    )
                ),
                "Upstream": Boolean(lambda _, is_upstream: is_upstream),
            },
            list_rows=lambda _device, _settings: {1: False, 2: True},
        ),
    }
)

IP = ObjectType(
    {
        "Interface": Table(
            {
                "Status": LINK_STATUS,
                "LastChange": UPTIME,
                "IPv4Address": Table(
                    {"IPAddress": String(lambda _, address: address)}, list_rows=list_single_row
                ),
                "Stats": ObjectType(
                    {
                        "BytesSent": Counter(
                            lambda device, _: _sum_traffic(device, "upload_bytes")
                        ),
                        "BytesReceived": Counter(
                            lambda device, _: _sum_traffic(device, "download_bytes")
                        ),
                    }
                ),
            },
            list_rows=lambda _device, _settings: {1: "192.168.1.1", 2: WAN_ADDRESS},
        ),
        "Diagnostics": DIAGNOSTICS,
    }
)

DEFAULT_ROUTE = Table(
    {
        "DestIPAddress": String(return_constant("")),
        "DestSubnetMask": String(return_constant("")),
        "Interface": Reference(return_constant("Device.IP.Interface.2"), "Device.IP.Interface."),
    },
    list_rows=list_single_row,
)
ROUTING = ObjectType(
    {"Router": Table({"IPv4Forwarding": DEFAULT_ROUTE}, list_rows=list_single_row)}
)

DOCSIS = ObjectType(
    {
        "Interface": Table(
            {
                "Status": LINK_STATUS,
                "MACAddress": String(lambda device, _: device.mac),
                "ConnectivityStatus": ObjectType({"Value": String(return_constant("Operational"))}),
            },
            list_rows=list_single_row,
        ),
    }
)

LED_COLOR = HexBinary(lambda _, color: color)
LEDS = ObjectType(
    {
        "LED": Table(
            {
                "Name": String(return_constant("Status")),
                "Status": String(return_constant("InUse")),
                "CycleElementNumberOfEntries": UnsignedInt(lambda _, colors: len(colors)),
                "CyclePeriodRepetitions": Int(return_constant(-1)),
                "CurrentCycleElement": ObjectType(
                    {"Color": LED_COLOR}, select_source=lambda _, colors: colors[0]
                ),
                "CycleElement": Table(
                    {"Color": LED_COLOR, "Duration": UnsignedInt(return_constant(500))},
                    list_rows=lambda _, colors: number_rows(colors),
                ),
            },
            list_rows=lambda device, _: {1: LED_CYCLE_COLORS[device.led_state]},
            unique_keys=("Name",),
        ),
    }
)
