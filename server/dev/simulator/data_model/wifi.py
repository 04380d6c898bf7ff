"""Device.WiFi: the gateway's own radios, networks and access points."""

from dev.simulator.airtime import Band, list_channels
from dev.simulator.commands.channels import list_neighboring_networks
from dev.simulator.commands.set_ssid import is_valid_passphrase, is_valid_ssid
from dev.simulator.config import CommandOutcome
from dev.simulator.data_model.data_elements import DATA_ELEMENTS
from dev.simulator.data_model.parameters import (
    Boolean,
    Int,
    Reference,
    Secured,
    String,
    UnsignedInt,
    accept_list_of,
    accept_values,
    return_constant,
)
from dev.simulator.data_model.radios import LINK_RATE_KBPS
from dev.simulator.data_model.schema import Command, ObjectType, Table, number_rows
from dev.simulator.device import Device
from dev.simulator.mesh import Radio
from dev.simulator.settings import AccessPoint
from dev.simulator.wireless import NOISE_DBM, Bss, list_stations

SECURITY_MODES = (
    "None",
    "WEP-128",
    "WPA-Personal",
    "WPA-WPA2-Personal",
    "WPA2-Personal",
    "WPA3-Personal",
    "WPA3-Personal-Transition",
)


def _get_gateway_bss(device: Device, access_point: AccessPoint) -> Bss:
    return Bss(device.state.nodes[device.mac].radios[access_point.band], access_point)


def _validate_channel(device: Device, channel: int) -> bool:
    is_refused = device.behavior.channel_selection is CommandOutcome.REFUSE
    return not is_refused and any(channel in list_channels(band) for band in Band)


def _set_channel(device: Device, radio: Radio, channel: int) -> None:
    radio.is_auto_channel = False
    is_applied = device.behavior.channel_selection is CommandOutcome.APPLY
    if is_applied and channel in list_channels(radio.band):
        radio.channel = channel


RADIO = Table(
    {
        "Enable": Boolean(return_constant(True)),
        "OperatingFrequencyBand": String(lambda _, radio: f"{radio.band}GHz"),
        "Channel": UnsignedInt("channel", setter=_set_channel, validator=_validate_channel),
        "PossibleChannels": String(lambda _, radio: ",".join(map(str, list_channels(radio.band)))),
        "AutoChannelSupported": Boolean(return_constant(True)),
        "AutoChannelEnable": Boolean("is_auto_channel", writable=True),
        "ChannelLastSelectionReason": String(
            lambda _, radio: "Auto_Startup" if radio.is_auto_channel else "Manual"
        ),
        "Stats": ObjectType({"Noise": Int(return_constant(NOISE_DBM))}),
    },
    list_rows=lambda device, _: number_rows(device.state.nodes[device.mac].radios.values()),
)

SSID = Table(
    {
        "SSID": String("ssid", writable=True, validator=lambda _, ssid: is_valid_ssid(ssid)),
        "Enable": Boolean("is_ssid_enabled", writable=True),
        "LowerLayers": Reference(
            lambda _, row: f"Device.WiFi.Radio.{list(Band).index(row.band) + 1}",
            "Device.WiFi.Radio.",
        ),
        "BSSID": String(lambda device, row: _get_gateway_bss(device, row).bssid),
    },
    list_rows=lambda _, settings: settings.access_points,
    unique_keys=("BSSID",),
)

SECURITY = ObjectType(
    {
        "ModesSupported": String(return_constant(",".join(SECURITY_MODES))),
        "ModeEnabled": String(
            "security_mode", writable=True, validator=accept_values(*SECURITY_MODES)
        ),
        "EncryptionMode": String(
            "encryption_mode", writable=True, validator=accept_list_of("TKIP", "AES")
        ),
        "KeyPassphrase": Secured(
            "key_passphrase", writable=True, validator=lambda _, text: is_valid_passphrase(text)
        ),
        "SAEPassphrase": Secured("sae_passphrase", writable=True),
    }
)

ACCESS_POINT = Table(
    {
        "Enable": Boolean("is_access_point_enabled", writable=True),
        "SSIDReference": Reference(
            lambda _, row: f"Device.WiFi.SSID.{row.instance_number}", "Device.WiFi.SSID."
        ),
        "IsolationEnable": Boolean("is_isolated", writable=True),
        "Security": SECURITY,
        "WPS": ObjectType(
            {
                "Enable": Boolean("is_wps_enabled", writable=True),
                "ConfigMethodsEnabled": String(
                    "wps_methods",
                    writable=True,
                    validator=accept_list_of("PushButton", "PIN", "Label", "Display"),
                ),
            }
        ),
        "AssociatedDevice": Table(
            {
                "MACAddress": String("mac"),
                "Active": Boolean("is_active"),
                "SignalStrength": Int("signal_dbm"),
                "LastDataDownlinkRate": LINK_RATE_KBPS,
                "LastDataUplinkRate": LINK_RATE_KBPS,
            },
            list_rows=lambda device, row: list_stations(device, _get_gateway_bss(device, row)),
            unique_keys=("MACAddress",),
        ),
    },
    list_rows=lambda _, settings: settings.access_points,
    unique_keys=("SSIDReference",),
)

WIFI = ObjectType(
    {
        "Radio": RADIO,
        "SSID": SSID,
        "AccessPoint": ACCESS_POINT,
        "DataElements": DATA_ELEMENTS,
        "NeighboringWiFiDiagnostic()": Command(
            list_neighboring_networks,
            outputs=(
                "Status",
                "Result.{i}.BSSID",
                "Result.{i}.SSID",
                "Result.{i}.Channel",
                "Result.{i}.OperatingFrequencyBand",
                "Result.{i}.SignalStrength",
            ),
        ),
    }
)
