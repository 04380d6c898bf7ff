from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from trellis.admins import acceptance, invites, service
from trellis.admins.schemas import (
    AdminList,
    InviteCreate,
    InvitePreview,
    OwnerUpdate,
    PendingInvite,
)
from trellis.auth.dependencies import CurrentUser
from trellis.locations.access import LocationAccess
from trellis.locations.schemas import LocationResponse
from trellis.runtime import RuntimeDependency

router = APIRouter(tags=["admins"])

InviteCode = Annotated[str, Path(description="Letter case and separators are ignored.")]


@router.get("/locations/{locationId}/admins")
async def list_admins(access: LocationAccess, runtime: RuntimeDependency) -> AdminList:
    return await service.list_admins(runtime, access)


@router.delete("/locations/{locationId}/admins/{userId}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_admin(
    user_id: Annotated[UUID, Path(alias="userId")],
    access: LocationAccess,
    runtime: RuntimeDependency,
) -> None:
    """Remove an admin and revoke the invites that they sent. One's own id leaves the location."""
    await service.remove_admin(runtime, access, user_id)


@router.put("/locations/{locationId}/owner", status_code=status.HTTP_204_NO_CONTENT)
async def transfer_ownership(
    body: OwnerUpdate, access: LocationAccess, runtime: RuntimeDependency
) -> None:
    """Make another admin the owner. The previous owner stays an admin."""
    await service.transfer_ownership(runtime, access, body.user_id)


@router.post("/locations/{locationId}/invites", status_code=status.HTTP_201_CREATED)
async def send_invite(
    body: InviteCreate, access: LocationAccess, runtime: RuntimeDependency
) -> PendingInvite:
    return await invites.send_invite(runtime, access, body.email)


@router.delete("/locations/{locationId}/invites/{inviteId}", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_invite(
    invite_id: Annotated[UUID, Path(alias="inviteId")],
    access: LocationAccess,
    runtime: RuntimeDependency,
) -> None:
    await invites.revoke_invite(runtime, access, invite_id)


@router.get("/invites/{code}")
async def preview_invite(
    code: InviteCode, user: CurrentUser, runtime: RuntimeDependency
) -> InvitePreview:
    return await acceptance.preview_invite(runtime, user, code)


@router.post("/invites/{code}/accept")
async def accept_invite(
    code: InviteCode, user: CurrentUser, runtime: RuntimeDependency
) -> LocationResponse:
    return await acceptance.accept_invite(runtime, user, code)
