from uuid import UUID

from trellis.core.errors import ApiError, ErrorCode


class DeviceNotFoundError(ApiError):
    def __init__(self, device_id: UUID) -> None:
        super().__init__(ErrorCode.DEVICE_NOT_FOUND, f"The location has no device {device_id}")
