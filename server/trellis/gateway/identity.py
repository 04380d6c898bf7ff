from dataclasses import dataclass

from trellis.gateway.data_model import read_data_model
from trellis.usp.client import UspClient

_DEVICE_INFO = "Device.DeviceInfo."


@dataclass(frozen=True, slots=True)
class Identity:
    serial: str | None
    manufacturer: str | None
    model: str | None
    software_version: str | None
    uptime_seconds: int | None


async def read_identity(client: UspClient) -> Identity:
    device_info = (await read_data_model(client, [_DEVICE_INFO])).get_object(_DEVICE_INFO)
    return Identity(
        serial=device_info.get_text("SerialNumber"),
        manufacturer=device_info.get_text("Manufacturer"),
        model=device_info.get_text("ModelName"),
        software_version=device_info.get_text("SoftwareVersion"),
        uptime_seconds=device_info.get_unsigned("UpTime"),
    )
