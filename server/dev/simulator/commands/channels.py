"""Scans and channel selection."""

import asyncio
import re

from dev.simulator.airtime import (
    CHANNELS_BY_OPERATING_CLASS,
    calculate_busy_fraction,
    list_channels,
)
from dev.simulator.commands.arguments import INVALID_INPUT, OTHER_ERROR, SUCCESS, read_unsigned
from dev.simulator.config import CommandOutcome
from dev.simulator.data_model.schema import Arguments
from dev.simulator.device import Device
from dev.simulator.mesh import ChannelScan, Radio
from dev.simulator.settings import split_list
from dev.simulator.wireless import list_audible_networks

CHANNEL_INPUT = re.compile(r"((Class\.\d+\.)Channel\.\d+\.)Channel")


async def scan_channels(device: Device, radio: Radio, inputs: Arguments) -> Arguments:
    channels = list_channels(radio.band)
    if "OpClass" in inputs:
        channels = _list_class_channels(radio, read_unsigned(inputs, "OpClass"))
    if requested := split_list(inputs.get("ChannelList", "")):
        channels = [channel for channel in channels if str(channel) in requested]
    if not channels:
        return INVALID_INPUT
    await asyncio.sleep(device.behavior.scan_seconds)
    networks = list_audible_networks(device, radio)
    radio.scans = [
        ChannelScan(
            channel=channel,
            scanned_at=device.clock.now(),
            busy_fraction=calculate_busy_fraction(radio.band, channel, networks),
            networks=[network for network in networks if network.channel == channel],
        )
        for channel in channels
    ]
    return SUCCESS


async def select_channel(device: Device, radio: Radio, inputs: Arguments) -> Arguments:
    """Move to the most preferred channel. No preference restores automatic selection."""
    preferences: dict[int, int] = {}
    for match in filter(None, map(CHANNEL_INPUT.fullmatch, inputs)):
        channel = read_unsigned(inputs, match[0])
        preference = read_unsigned(inputs, f"{match[1]}Preference")
        if preference:
            if channel not in _list_class_channels(
                radio, read_unsigned(inputs, f"{match[2]}OpClass")
            ):
                return INVALID_INPUT
            preferences[channel] = preference
    if device.behavior.channel_selection is CommandOutcome.REFUSE:
        return OTHER_ERROR
    if device.behavior.channel_selection is CommandOutcome.APPLY:
        highest = max(preferences.values(), default=0)
        candidates = [channel for channel, value in preferences.items() if value == highest]
        radio.is_auto_channel = len(candidates) != 1
        if candidates and radio.channel not in candidates:
            radio.channel = min(candidates)
    return SUCCESS


async def list_neighboring_networks(device: Device, _: object, _inputs: Arguments) -> Arguments:
    await asyncio.sleep(device.behavior.scan_seconds)
    radios = device.state.nodes[device.mac].radios.values()
    networks = [network for radio in radios for network in list_audible_networks(device, radio)]
    outputs = {"Status": "Complete"}
    for number, network in enumerate(networks, start=1):
        outputs |= {
            f"Result.{number}.BSSID": network.bssid.lower(),
            f"Result.{number}.SSID": network.ssid,
            f"Result.{number}.Channel": str(network.channel),
            f"Result.{number}.OperatingFrequencyBand": f"{network.band}GHz",
            f"Result.{number}.SignalStrength": str(network.signal_dbm),
        }
    return outputs


def _list_class_channels(radio: Radio, operating_class: int) -> list[int]:
    return list(CHANNELS_BY_OPERATING_CLASS[radio.band].get(operating_class, ()))
