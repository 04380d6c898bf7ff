"""The root object, and how each capability set differs from the full data model."""

from functools import cache

from dev.simulator.config import CapabilitySet
from dev.simulator.data_model import data_elements, diagnostics, hosts, security, system
from dev.simulator.data_model.local_agent import LOCAL_AGENT
from dev.simulator.data_model.parameters import String, return_constant
from dev.simulator.data_model.schema import (
    Event,
    Member,
    ObjectType,
    SynchronousCommand,
    replace_member,
)
from dev.simulator.data_model.wifi import WIFI
from dev.simulator.device import Device

NETWORK = "WiFi.DataElements.Network"
NODE = f"{NETWORK}.Device"
BSS = f"{NODE}.Radio.BSS"


def _request_restart(device: Device, *, is_factory_reset: bool) -> None:
    if device.listener:
        device.listener.request_restart(is_factory_reset=is_factory_reset)


FULL_ROOT = ObjectType(
    {
        "RootDataModelVersion": String(return_constant("2.22")),
        "Reboot()": SynchronousCommand(
            lambda device: _request_restart(device, is_factory_reset=False)
        ),
        "FactoryReset()": SynchronousCommand(
            lambda device: _request_restart(device, is_factory_reset=True)
        ),
        "Boot!": Event(("CommandKey", "Cause", "FirmwareUpdated", "ParameterMap")),
        "LocalAgent": LOCAL_AGENT,
        "DeviceInfo": system.DEVICE_INFO,
        "Time": system.TIME,
        "Ethernet": system.ETHERNET,
        "IP": system.IP,
        "Routing": system.ROUTING,
        "DOCSIS": system.DOCSIS,
        "LEDs": system.LEDS,
        "Hosts": hosts.HOSTS,
        "DHCPv4": hosts.DHCP,
        "Schedules": hosts.SCHEDULES,
        "WiFi": WIFI,
        "UPnP": security.UPNP,
        "NAT": security.NAT,
        "UserInterface": security.USER_INTERFACE,
        "Firewall": security.FIREWALL,
    }
)

# Members to replace, by their path without instance numbers. None removes the member.
DIFFERENCES: dict[CapabilitySet, dict[str, Member | None]] = {
    CapabilitySet.ALL_CAPABILITIES: {},
    CapabilitySet.GATEWAY_ONLY: {
        "WiFi.DataElements": None,
        "DOCSIS": None,
        "LEDs": None,
        "Schedules": None,
        "Hosts.AccessControl.ScheduleRef": None,
    },
    CapabilitySet.RETIRED_NAMES: {
        "RootDataModelVersion": String(return_constant("2.16")),
        "Schedules": None,
        "Hosts.AccessControl.ScheduleRef": None,
        "Hosts.AccessControl.Schedule": hosts.RETIRED_SCHEDULE,
        "Hosts.Host.DHCPClient": None,
        "Hosts.Host.VendorClassID": String("vendor_class"),
        "DHCPv4": None,
        "NAT.PortMapping.Origin": None,
        "UserInterface": security.RETIRED_USER_INTERFACE,
        "IP.Diagnostics.DownloadDiagnosticsMaxConnections": None,
        "IP.Diagnostics.DownloadDiagnosticMaxConnections": diagnostics.MAX_CONNECTIONS,
        f"{NETWORK}.ColocatedAgentID": None,
        f"{NETWORK}.SetSSID()": data_elements.RETIRED_SET_SSID,
        f"{NETWORK}.SSID.Enable": None,
        f"{NETWORK}.SSID.HaulType": None,
        f"{NETWORK}.SSID.AKMsAllowed": None,
        f"{NETWORK}.SSID.Type": None,
        f"{NODE}.BackhaulALID": None,
        f"{NODE}.BackhaulMediaType": None,
        f"{NODE}.BackhaulPHYRate": None,
        f"{NODE}.MultiAPDevice.Backhaul.BackhaulDeviceID": data_elements.PARENT_ID,
        f"{NODE}.MultiAPDevice.Backhaul.LinkType": data_elements.RETIRED_LINK_TYPE,
        f"{NODE}.Radio.ChannelSelectionRequest()": None,
        f"{BSS}.ThroughputTest()": None,
        f"{BSS}.ThroughputTestResult": None,
        f"{BSS}.LatencyTest()": None,
        f"{BSS}.LatencyTestResult": None,
        f"{BSS}.STA.ClientSteer()": None,
    },
}


@cache
def build_root(capability_set: CapabilitySet) -> ObjectType:
    root = FULL_ROOT
    for path, member in DIFFERENCES[capability_set].items():
        root = replace_member(root, path, member)
    return root
