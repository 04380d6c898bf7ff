from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from pydantic import IPvAnyAddress

from trellis.core.client_address import ClientAddress
from trellis.devices import editing, history, merges, phone, service
from trellis.devices.schemas import (
    DeviceHistory,
    DeviceResponse,
    DeviceUpdate,
    MergeSuggestion,
    ThisPhone,
)
from trellis.locations.access import LocationAccess
from trellis.runtime import RuntimeDependency

DeviceId = Annotated[UUID, Path(alias="deviceId")]

router = APIRouter(prefix="/locations/{locationId}/devices", tags=["devices"])


@router.get("")
async def list_devices(access: LocationAccess, runtime: RuntimeDependency) -> list[DeviceResponse]:
    """Return the online devices and then the offline ones, each by name."""
    return await service.list_devices(runtime, access.location)


@router.get("/this-phone")
async def find_this_phone(
    lan_address: Annotated[IPvAnyAddress, Query(alias="lanAddress")],
    request_address: ClientAddress,
    access: LocationAccess,
    runtime: RuntimeDependency,
) -> ThisPhone:
    """Identify the calling phone by the address that it has on its Wi-Fi."""
    device_id = await phone.find_phone_device_id(
        runtime, access.location.id, str(lan_address), request_address
    )
    return ThisPhone(device_id=device_id)


@router.get("/merge-suggestions")
async def list_merge_suggestions(
    access: LocationAccess, runtime: RuntimeDependency
) -> list[MergeSuggestion]:
    return await merges.list_merge_suggestions(runtime, access.location.id)


@router.post("/merge-suggestions/accept")
async def merge_devices(
    body: MergeSuggestion, access: LocationAccess, runtime: RuntimeDependency
) -> DeviceResponse:
    """Move the previous device's name, profile, pause and history to the device, and delete it."""
    return await merges.merge_devices(runtime, access, body)


@router.post("/merge-suggestions/dismiss", status_code=204)
async def dismiss_merge_suggestion(
    body: MergeSuggestion, access: LocationAccess, runtime: RuntimeDependency
) -> None:
    await merges.dismiss_merge_suggestion(runtime, access, body)


@router.get("/{deviceId}")
async def get_device(
    device_id: DeviceId, access: LocationAccess, runtime: RuntimeDependency
) -> DeviceResponse:
    return await service.get_device(runtime, access.location, device_id)


@router.patch("/{deviceId}")
async def update_device(
    device_id: DeviceId, body: DeviceUpdate, access: LocationAccess, runtime: RuntimeDependency
) -> DeviceResponse:
    return await editing.update_device(runtime, access, device_id, body)


@router.delete("/{deviceId}", status_code=204)
async def remove_device(
    device_id: DeviceId, access: LocationAccess, runtime: RuntimeDependency
) -> None:
    """Remove a device that has been offline for 30 days."""
    await editing.remove_device(runtime, access, device_id)


@router.get("/{deviceId}/history")
async def get_device_history(
    device_id: DeviceId, access: LocationAccess, runtime: RuntimeDependency
) -> DeviceHistory:
    return await history.get_device_history(runtime, access.location, device_id)
