from dataclasses import dataclass

from trellis.gateway.data_model import read_data_model
from trellis.usp.client import UspClient

_DEVICE_INFO = "Device.DeviceInfo."


@dataclass(frozen=True, slots=True)
class Identity:
    software_version: str | None
    uptime_seconds: int | None


async def read_identity(client: UspClient) -> Identity:
    device_info = (await read_data_model(client, [_DEVICE_INFO])).get_object(_DEVICE_INFO)
    return Identity(
        software_version=device_info.get_text("SoftwareVersion"),
        uptime_seconds=device_info.get_unsigned("UpTime"),
    )
