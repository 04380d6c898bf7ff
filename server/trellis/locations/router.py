from typing import Annotated

from fastapi import APIRouter, Query, status

from trellis.auth.dependencies import CurrentUser
from trellis.locations import deletion, editing, service, time_zone_catalog
from trellis.locations.access import LocationAccess
from trellis.locations.layout import Layout, LayoutAdvice, compute_layout_advice
from trellis.locations.schemas import (
    LocationCreate,
    LocationResponse,
    LocationUpdate,
    TimeZoneResponse,
    TimeZoneUpdate,
)
from trellis.locations.time_zone import change_time_zone
from trellis.runtime import RuntimeDependency

router = APIRouter(tags=["locations"])


@router.get("/locations")
async def list_locations(user: CurrentUser, runtime: RuntimeDependency) -> list[LocationResponse]:
    return await service.list_locations(runtime, user.id)


@router.post("/locations", status_code=status.HTTP_201_CREATED)
async def create_location(
    body: LocationCreate, user: CurrentUser, runtime: RuntimeDependency
) -> LocationResponse:
    return await service.create_location(runtime, user.id, body)


@router.get("/locations/{locationId}")
async def get_location(access: LocationAccess, runtime: RuntimeDependency) -> LocationResponse:
    return await service.get_location(runtime, access.user_id, access.location.id)


@router.patch("/locations/{locationId}")
async def update_location(
    body: LocationUpdate, access: LocationAccess, runtime: RuntimeDependency
) -> LocationResponse:
    await editing.update_location(runtime, access, body)
    return await service.get_location(runtime, access.user_id, access.location.id)


@router.put("/locations/{locationId}/time-zone")
async def set_time_zone(
    body: TimeZoneUpdate, access: LocationAccess, runtime: RuntimeDependency
) -> LocationResponse:
    """Change the time zone, and the gateway's schedules with it."""
    await change_time_zone(runtime, access, body.time_zone)
    return await service.get_location(runtime, access.user_id, access.location.id)


@router.delete("/locations/{locationId}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_location(access: LocationAccess, runtime: RuntimeDependency) -> None:
    """Delete the location and release its equipment. Owner only; works while offline."""
    await deletion.delete_owned_location(runtime, access)


@router.get("/time-zones")
async def list_time_zones(_: CurrentUser, runtime: RuntimeDependency) -> list[TimeZoneResponse]:
    return time_zone_catalog.list_time_zones(runtime.clock.now())


@router.get("/layout-advice")
async def get_layout_advice(layout: Annotated[Layout, Query()], _: CurrentUser) -> LayoutAdvice:
    """Estimate the extenders for a layout, without storing it."""
    return compute_layout_advice(layout)
