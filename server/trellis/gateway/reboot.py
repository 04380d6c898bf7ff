from trellis.usp.client import UspClient


async def reboot_gateway(client: UspClient) -> None:
    """Return once the gateway has accepted. It can also restart without its response arriving."""
    await client.operate("Device.Reboot()")
