from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from trellis.devices import service
from trellis.devices.schemas import DeviceResponse
from trellis.locations.access import LocationAccess
from trellis.runtime import RuntimeDependency

DeviceId = Annotated[UUID, Path(alias="deviceId")]

router = APIRouter(prefix="/locations/{locationId}/devices", tags=["devices"])


@router.get("")
async def list_devices(access: LocationAccess, runtime: RuntimeDependency) -> list[DeviceResponse]:
    """Return the online devices and then the offline ones, each by name."""
    return await service.list_devices(runtime, access.location)


@router.get("/{deviceId}")
async def get_device(
    device_id: DeviceId, access: LocationAccess, runtime: RuntimeDependency
) -> DeviceResponse:
    return await service.get_device(runtime, access.location, device_id)
