"""Moving radios between channels."""

import asyncio
from collections import defaultdict

from trellis.gateway.capabilities import Capabilities
from trellis.gateway.commands import poll_until, run_mesh_command
from trellis.gateway.data_model import read_data_model
from trellis.gateway.errors import UnsupportedOperationError
from trellis.gateway.radios import GATEWAY_RADIOS, Radio, parse_primary_channel, read_radios
from trellis.usp.client import UspClient

_HIGHEST_PREFERENCE = 15
# Zero would forbid a channel, and leave a radio without one after it detects radar.
_LOWEST_PREFERENCE = 1


async def change_channel(
    client: UspClient,
    capabilities: Capabilities,
    radio: Radio,
    channel: int,
    *,
    confirmation_seconds: int = 5,
) -> bool:
    """Request `channel`, and return whether `radio` is on it within `confirmation_seconds`."""
    if channel not in radio.usable_channels:
        raise UnsupportedOperationError(f"channel {channel} is not in radio.usable_channels")
    if capabilities.has_mesh_channel_selection:
        await _request_channels(client, radio, {channel})
    elif radio.handle.gateway_radio_path:
        await client.set({radio.handle.gateway_radio_path: {"Channel": str(channel)}})
    else:
        raise UnsupportedOperationError("The gateway cannot select an extender's channel")

    async def is_on_channel() -> bool:
        path = radio.handle.path
        model = await read_data_model(client, [f"{path}CurrentOperatingClassProfile.*."])
        return parse_primary_channel(model.get_object(path)) == (radio.band, channel)

    return await poll_until(is_on_channel, confirmation_seconds)


async def restore_automatic_channels(client: UspClient, capabilities: Capabilities) -> None:
    """Leave the choice of channel to the gateway again, on every online node."""
    if capabilities.has_mesh_channel_selection:
        # Concurrently, because each command waits for its node and all share one deadline.
        await asyncio.gather(
            *(
                _request_channels(client, radio, set(radio.usable_channels))
                for radio in await read_radios(client, capabilities)
                if radio.usable_channels
            )
        )
    model = await read_data_model(client, [f"{GATEWAY_RADIOS}*."])
    await client.set(
        {
            row.path: {"AutoChannelEnable": "true"}
            for row in model.get_rows(GATEWAY_RADIOS)
            if row.get_boolean("AutoChannelEnable") is False
            and row.get_boolean("AutoChannelSupported") is not False
        }
    )


async def _request_channels(client: UspClient, radio: Radio, preferred_channels: set[int]) -> None:
    """Rank every usable channel, since the standard gives no preference for an omitted one."""
    channels_by_class: defaultdict[int, list[int]] = defaultdict(list)
    for channel, operating_class in radio.handle.operating_classes.items():
        channels_by_class[operating_class].append(channel)

    inputs = {}
    for class_number, (operating_class, channels) in enumerate(channels_by_class.items(), start=1):
        inputs[f"Class.{class_number}.OpClass"] = str(operating_class)
        for channel_number, channel in enumerate(channels, start=1):
            row = f"Class.{class_number}.Channel.{channel_number}."
            preference = (
                _HIGHEST_PREFERENCE if channel in preferred_channels else _LOWEST_PREFERENCE
            )
            inputs |= {f"{row}Channel": str(channel), f"{row}Preference": str(preference)}
    await run_mesh_command(client, f"{radio.handle.path}ChannelSelectionRequest()", inputs)
