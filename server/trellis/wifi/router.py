from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from trellis.locations.access import LocationAccess
from trellis.runtime import RuntimeDependency
from trellis.wifi import changes, networks, service
from trellis.wifi.schemas import (
    GuestChangeCreate,
    WifiChangeCreate,
    WifiChangeResponse,
    WifiResponse,
)

router = APIRouter(prefix="/locations/{locationId}/wifi", tags=["wifi"])


@router.get("")
async def get_wifi(access: LocationAccess, runtime: RuntimeDependency) -> WifiResponse:
    """Return the primary and the guest network, with their passwords."""
    return await networks.get_wifi(runtime, access.location.id)


@router.post("/changes", status_code=status.HTTP_202_ACCEPTED)
async def start_wifi_change(
    body: WifiChangeCreate, access: LocationAccess, runtime: RuntimeDependency
) -> WifiChangeResponse:
    """Start to change the primary network, which disconnects all its clients."""
    return await service.request_primary_change(runtime, access, body)


@router.post("/guest-changes", status_code=status.HTTP_202_ACCEPTED)
async def start_guest_change(
    body: GuestChangeCreate, access: LocationAccess, runtime: RuntimeDependency
) -> WifiChangeResponse:
    """Start to change the guest network. Its status is read like that of any Wi-Fi change."""
    return await service.request_guest_change(runtime, access, body)


@router.get("/changes/{changeId}")
async def get_wifi_change(
    change_id: Annotated[UUID, Path(alias="changeId")],
    access: LocationAccess,
    runtime: RuntimeDependency,
) -> WifiChangeResponse:
    return await changes.get_change(runtime, access.location.id, change_id)
