"""The routes that change one device's internet access."""

from fastapi import APIRouter

from trellis.devices.router import DeviceId
from trellis.devices.schemas import DeviceResponse
from trellis.locations.access import LocationAccess
from trellis.pauses import devices
from trellis.pauses.schemas import AllowanceRequest, DeviceProfileUpdate, PauseRequest
from trellis.runtime import RuntimeDependency

router = APIRouter(prefix="/locations/{locationId}/devices/{deviceId}", tags=["devices"])


@router.post("/pause")
async def pause_device(
    device_id: DeviceId, body: PauseRequest, access: LocationAccess, runtime: RuntimeDependency
) -> DeviceResponse:
    """Pause the device, and cancel its allowance."""
    return await devices.pause_device(runtime, access, device_id, body.duration)


@router.post("/resume")
async def resume_device(
    device_id: DeviceId, access: LocationAccess, runtime: RuntimeDependency
) -> DeviceResponse:
    """Clear the device's own pause. Other causes still apply."""
    return await devices.resume_device(runtime, access, device_id)


@router.post("/allowance")
async def start_device_allowance(
    device_id: DeviceId, body: AllowanceRequest, access: LocationAccess, runtime: RuntimeDependency
) -> DeviceResponse:
    """Lift every pause of the device for some minutes."""
    return await devices.start_device_allowance(runtime, access, device_id, body.minutes)


@router.delete("/allowance")
async def end_device_allowance(
    device_id: DeviceId, access: LocationAccess, runtime: RuntimeDependency
) -> DeviceResponse:
    return await devices.end_device_allowance(runtime, access, device_id)


@router.post("/approve")
async def approve_device(
    device_id: DeviceId, access: LocationAccess, runtime: RuntimeDependency
) -> DeviceResponse:
    return await devices.approve_device(runtime, access, device_id)


@router.put("/profile")
async def set_device_profile(
    device_id: DeviceId,
    body: DeviceProfileUpdate,
    access: LocationAccess,
    runtime: RuntimeDependency,
) -> DeviceResponse:
    return await devices.set_device_profile(runtime, access, device_id, body.profile_id)
