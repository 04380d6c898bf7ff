from contextlib import suppress

from trellis.gateway.access_control import apply_access_policy
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.channels import restore_automatic_channels
from trellis.gateway.guest_network import disable_guest_network
from trellis.usp.client import UspClient
from trellis.usp.errors import GatewayRefusedError


async def clear_settings(
    client: UspClient, capabilities: Capabilities, guest_ssid: str | None = None
) -> None:
    """Remove a location's pauses, guest network and channel choices from a released gateway."""
    await apply_access_policy(client, capabilities, {})
    await disable_guest_network(client, capabilities, [guest_ssid] if guest_ssid else [])
    # A fixed channel is harmless, so a refusal must not keep the next owner from setting up.
    with suppress(GatewayRefusedError):
        await restore_automatic_channels(client, capabilities)
