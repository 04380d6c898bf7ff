from typing import Annotated

from fastapi import APIRouter, Query, status

from trellis.auth.dependencies import CurrentUser
from trellis.locations import service
from trellis.locations.access import LocationAccess
from trellis.locations.layout import Layout, LayoutAdvice, compute_layout_advice
from trellis.locations.schemas import LocationCreate, LocationResponse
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


@router.get("/layout-advice")
async def get_layout_advice(layout: Annotated[Layout, Query()], _: CurrentUser) -> LayoutAdvice:
    """Estimate the extenders for a layout, without storing it."""
    return compute_layout_advice(layout)
