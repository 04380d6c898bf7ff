"""What a gateway's firmware supports, from GetSupportedDM."""

from collections.abc import Mapping
from enum import StrEnum

from pydantic import BaseModel, ConfigDict

from trellis.gateway.data_model import DATA_ELEMENTS_NETWORK, MESH_NODES
from trellis.usp.client import UspClient
from trellis.usp.responses import SupportedObject

_NODE = MESH_NODES + "{i}."
_RADIO = _NODE + "Radio.{i}."
_BSS = _RADIO + "BSS.{i}."
_ACCESS_POINT = "Device.WiFi.AccessPoint.{i}."
_ACCESS_CONTROL = "Device.Hosts.AccessControl.{i}."
_DIAGNOSTICS = "Device.IP.Diagnostics."

_DISCOVERY_PATHS = [
    "Device.Hosts.",
    "Device.Schedules.",
    "Device.Time.",
    "Device.WiFi.",
    "Device.LEDs.",
    "Device.UPnP.Device.",
    "Device.NAT.",
    "Device.UserInterface.",
    _DIAGNOSTICS,
]

_SET_SSID_INPUTS = (
    "SSID",
    "AddRemoveChange",
    "PassPhrase",
    "Band",
    "Enable",
    "HaulType",
    "AKMsAllowed",
    "Type",
)

# A capability is present when the gateway supports any one of its paths.
_PATHS_BY_CAPABILITY = {
    "has_access_control": [_ACCESS_CONTROL + "AccessPolicy"],
    "has_time_zone": ["Device.Time.LocalTimeZone"],
    "has_leds": ["Device.LEDs.LED.{i}.Status"],
    "has_mesh": [_NODE + "ID"],
    "has_backhaul_parent_id": [_NODE + "BackhaulALID"],
    "has_multi_link": [_NODE + "APMLD.{i}.STAMLD.{i}.MLDMACAddress"],
    "has_association_events": ["Device.WiFi.DataElements.AssociationEvent.Associated!"],
    "has_guest_network": [DATA_ELEMENTS_NETWORK + "SetSSID()", _ACCESS_POINT + "IsolationEnable"],
    "has_ping": [_DIAGNOSTICS + "IPPing()"],
    "has_download_test": [_DIAGNOSTICS + "DownloadDiagnostics()"],
    "has_upload_test": [_DIAGNOSTICS + "UploadDiagnostics()"],
    "has_throughput_test": [_BSS + "ThroughputTest()"],
    "has_latency_test": [_BSS + "LatencyTest()"],
    "has_security_modes": [_ACCESS_POINT + "Security.ModeEnabled"],
    "has_wps": [_ACCESS_POINT + "WPS.Enable"],
    "has_upnp": ["Device.UPnP.Device.UPnPIGD"],
    "has_port_mapping_origin": ["Device.NAT.PortMapping.{i}.Origin"],
    "has_remote_administration": [
        "Device.UserInterface.HTTPAccess.{i}.AccessType",
        "Device.UserInterface.RemoteAccess.Enable",
    ],
    "has_airtime": [_RADIO + "ReceiveOther"],
    "has_channel_scan": [_RADIO + "ChannelScanRequest()"],
    "has_mesh_channel_selection": [_RADIO + "ChannelSelectionRequest()"],
    "has_steering": [_BSS + "STA.{i}.ClientSteer()"],
}


class ScheduleForm(StrEnum):
    # Rows of Device.Schedules that access control rows reference, from Device:2.18.
    SHARED = "shared"
    # Child rows of each access control row, in Device:2.14 to 2.17.
    CHILD = "child"


class Capabilities(BaseModel):
    """Every field has a default, so that a value stored by an earlier version still loads."""

    model_config = ConfigDict(frozen=True)

    has_access_control: bool = False
    schedule_form: ScheduleForm | None = None
    has_time_zone: bool = False
    has_leds: bool = False

    has_mesh: bool = False
    has_backhaul_parent_id: bool = False
    has_multi_link: bool = False
    has_association_events: bool = False

    # The inputs of SetSSID() that this package uses. Empty without that command.
    set_ssid_inputs: tuple[str, ...] = ()
    has_guest_network: bool = False

    has_ping: bool = False
    has_download_test: bool = False
    has_upload_test: bool = False
    has_throughput_test: bool = False
    has_latency_test: bool = False

    has_security_modes: bool = False
    has_wps: bool = False
    has_upnp: bool = False
    has_port_mapping_origin: bool = False
    has_remote_administration: bool = False

    has_airtime: bool = False
    has_channel_scan: bool = False
    has_mesh_channel_selection: bool = False
    has_steering: bool = False

    @property
    def has_schedules(self) -> bool:
        return self.schedule_form is not None

    @property
    def has_internet_speed_test(self) -> bool:
        return self.has_ping and self.has_download_test and self.has_upload_test

    @property
    def has_channel_tuning(self) -> bool:
        return self.has_airtime and self.has_channel_scan


async def discover_capabilities(client: UspClient) -> Capabilities:
    return parse_capabilities(await client.get_supported_dm(_DISCOVERY_PATHS))


def parse_capabilities(schema: Mapping[str, SupportedObject]) -> Capabilities:
    supported_paths = {
        path + name
        for path, supported in schema.items()
        for name in (*supported.parameters, *supported.commands, *supported.events)
    }
    flags = {
        name: not supported_paths.isdisjoint(paths) for name, paths in _PATHS_BY_CAPABILITY.items()
    }
    network = schema.get(DATA_ELEMENTS_NETWORK)
    set_ssid_inputs = network.commands.get("SetSSID()", ()) if network else ()
    return Capabilities.model_validate(
        {
            **flags,
            "schedule_form": _find_schedule_form(supported_paths),
            "set_ssid_inputs": [name for name in _SET_SSID_INPUTS if name in set_ssid_inputs],
        }
    )


def _find_schedule_form(supported_paths: set[str]) -> ScheduleForm | None:
    # A schedule is in local time, so it is of no use unless the time zone can be set.
    if "Device.Time.LocalTimeZone" not in supported_paths:
        return None
    if supported_paths >= {_ACCESS_CONTROL + "ScheduleRef", "Device.Schedules.Schedule.{i}.Day"}:
        return ScheduleForm.SHARED
    return ScheduleForm.CHILD if _ACCESS_CONTROL + "Schedule.{i}.Day" in supported_paths else None
