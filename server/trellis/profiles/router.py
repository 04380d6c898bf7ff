from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from trellis.locations.access import LocationAccess
from trellis.pauses import profiles as profile_pauses
from trellis.pauses.schemas import AllowanceRequest, PauseRequest
from trellis.profiles import new_device_policy, schedule_service, service
from trellis.profiles.schemas import (
    NewDeviceSettings,
    ProfileCreate,
    ProfileResponse,
    ProfileUpdate,
    ScheduleCreate,
    ScheduleUpdate,
)
from trellis.runtime import RuntimeDependency

ProfileId = Annotated[UUID, Path(alias="profileId")]
ScheduleId = Annotated[UUID, Path(alias="scheduleId")]

router = APIRouter(prefix="/locations/{locationId}", tags=["profiles"])


@router.get("/profiles")
async def list_profiles(
    access: LocationAccess, runtime: RuntimeDependency
) -> list[ProfileResponse]:
    return await service.list_profiles(runtime, access.location)


@router.post("/profiles", status_code=status.HTTP_201_CREATED)
async def create_profile(
    body: ProfileCreate, access: LocationAccess, runtime: RuntimeDependency
) -> ProfileResponse:
    """Create a profile. A listed device leaves the profile that it was in."""
    return await service.create_profile(runtime, access, body)


@router.get("/profiles/{profileId}")
async def get_profile(
    profile_id: ProfileId, access: LocationAccess, runtime: RuntimeDependency
) -> ProfileResponse:
    return await service.get_profile(runtime, access.location, profile_id)


@router.patch("/profiles/{profileId}")
async def update_profile(
    profile_id: ProfileId, body: ProfileUpdate, access: LocationAccess, runtime: RuntimeDependency
) -> ProfileResponse:
    return await service.update_profile(runtime, access, profile_id, body)


@router.delete("/profiles/{profileId}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_profile(
    profile_id: ProfileId, access: LocationAccess, runtime: RuntimeDependency
) -> None:
    """Unassign the profile's devices. A new-device policy that names it returns to `allow`."""
    await service.delete_profile(runtime, access, profile_id)


@router.post("/profiles/{profileId}/pause")
async def pause_profile(
    profile_id: ProfileId, body: PauseRequest, access: LocationAccess, runtime: RuntimeDependency
) -> ProfileResponse:
    """Pause the profile, and cancel its own and its devices' allowances."""
    return await profile_pauses.pause_profile(runtime, access, profile_id, body.duration)


@router.post("/profiles/{profileId}/resume")
async def resume_profile(
    profile_id: ProfileId, access: LocationAccess, runtime: RuntimeDependency
) -> ProfileResponse:
    """Clear the profile's manual pause. Its schedules still apply."""
    return await profile_pauses.resume_profile(runtime, access, profile_id)


@router.post("/profiles/{profileId}/allowance")
async def start_profile_allowance(
    profile_id: ProfileId,
    body: AllowanceRequest,
    access: LocationAccess,
    runtime: RuntimeDependency,
) -> ProfileResponse:
    """Lift every pause of the profile's devices for some minutes."""
    return await profile_pauses.start_profile_allowance(runtime, access, profile_id, body.minutes)


@router.delete("/profiles/{profileId}/allowance")
async def end_profile_allowance(
    profile_id: ProfileId, access: LocationAccess, runtime: RuntimeDependency
) -> ProfileResponse:
    return await profile_pauses.end_profile_allowance(runtime, access, profile_id)


@router.post("/profiles/{profileId}/schedules", status_code=status.HTTP_201_CREATED)
async def create_schedule(
    profile_id: ProfileId, body: ScheduleCreate, access: LocationAccess, runtime: RuntimeDependency
) -> ProfileResponse:
    return await schedule_service.create_schedule(runtime, access, profile_id, body)


@router.put("/profiles/{profileId}/schedules/{scheduleId}")
async def update_schedule(
    profile_id: ProfileId,
    schedule_id: ScheduleId,
    body: ScheduleUpdate,
    access: LocationAccess,
    runtime: RuntimeDependency,
) -> ProfileResponse:
    return await schedule_service.update_schedule(runtime, access, profile_id, schedule_id, body)


@router.delete("/profiles/{profileId}/schedules/{scheduleId}")
async def delete_schedule(
    profile_id: ProfileId,
    schedule_id: ScheduleId,
    access: LocationAccess,
    runtime: RuntimeDependency,
) -> ProfileResponse:
    return await schedule_service.delete_schedule(runtime, access, profile_id, schedule_id)


@router.get("/new-device-policy")
async def get_new_device_policy(access: LocationAccess) -> NewDeviceSettings:
    location = access.location
    return NewDeviceSettings(
        policy=location.new_device_policy, profile_id=location.new_device_profile_id
    )


@router.put("/new-device-policy")
async def set_new_device_policy(
    body: NewDeviceSettings, access: LocationAccess, runtime: RuntimeDependency
) -> NewDeviceSettings:
    """Set what happens to devices that join from now on."""
    await new_device_policy.set_new_device_policy(runtime, access, body)
    return body
