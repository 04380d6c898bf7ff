"""Running TR-181 commands, which report most failures in their `Status` output."""

import asyncio
from collections.abc import Awaitable, Callable, Mapping

from trellis.gateway.errors import CommandFailedError
from trellis.gateway.values import sanitize_text
from trellis.usp.client import UspClient


async def run_mesh_command(client: UspClient, command: str, inputs: Mapping[str, str]) -> None:
    _check_status(command, await client.operate(command, inputs), "Success")


async def run_diagnostic(
    client: UspClient, command: str, inputs: Mapping[str, str]
) -> Mapping[str, str]:
    outputs = await client.operate(command, inputs)
    _check_status(command, outputs, "Complete")
    return outputs


async def poll_until(condition: Callable[[], Awaitable[bool]], timeout_seconds: int) -> bool:
    """Check `condition` once a second. A node accepts a request before it has acted on it."""
    for _ in range(timeout_seconds):
        if await condition():
            return True
        await asyncio.sleep(1)
    return await condition()


def _check_status(command: str, outputs: Mapping[str, str], expected_status: str) -> None:
    status = sanitize_text(outputs.get("Status", ""))
    # OB-USP-A omits the status of a successful command.
    if status not in (None, expected_status):
        raise CommandFailedError(f"{command} finished with Status={status}")
