from fastapi import APIRouter, status

from trellis.equipment.schemas import ClaimRequest
from trellis.locations import setup
from trellis.locations.access import LocationAccess
from trellis.locations.layout import Layout
from trellis.locations.schemas import SetupNameUpdate, SetupResponse, SetupStepUpdate
from trellis.runtime import RuntimeDependency
from trellis.wifi.schemas import WifiChangeCreate, WifiChangeResponse

router = APIRouter(prefix="/locations/{locationId}/setup", tags=["setup"])


@router.get("")
async def get_setup(access: LocationAccess, runtime: RuntimeDependency) -> SetupResponse:
    """Return the saved progress, the gateway's connection and LED, and the Wi-Fi step's status."""
    return await setup.get_setup(runtime, access.location.id)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def discard_setup(access: LocationAccess, runtime: RuntimeDependency) -> None:
    """Delete a location whose setup is unfinished, and release its gateway."""
    await setup.discard_setup(runtime, access)


@router.put("/name")
async def save_setup_name(
    body: SetupNameUpdate, access: LocationAccess, runtime: RuntimeDependency
) -> SetupResponse:
    await setup.save_name(runtime, access, body.name)
    return await setup.get_setup(runtime, access.location.id)


@router.put("/claim")
async def claim_gateway(
    body: ClaimRequest, access: LocationAccess, runtime: RuntimeDependency
) -> SetupResponse:
    """Claim a gateway, in place of one that this setup claimed before."""
    await setup.claim_gateway(runtime, access, body)
    return await setup.get_setup(runtime, access.location.id)


@router.put("/layout")
async def save_setup_layout(
    body: Layout, access: LocationAccess, runtime: RuntimeDependency
) -> SetupResponse:
    await setup.save_layout(runtime, access, body)
    return await setup.get_setup(runtime, access.location.id)


@router.put("/step")
async def save_setup_step(
    body: SetupStepUpdate, access: LocationAccess, runtime: RuntimeDependency
) -> SetupResponse:
    await setup.save_step(runtime, access.location.id, body.step)
    return await setup.get_setup(runtime, access.location.id)


@router.post("/wifi", status_code=status.HTTP_202_ACCEPTED)
async def start_setup_wifi(
    body: WifiChangeCreate, access: LocationAccess, runtime: RuntimeDependency
) -> WifiChangeResponse:
    """Start the last step. The location becomes active when the change is applied."""
    return await setup.start_wifi_step(runtime, access, body)
