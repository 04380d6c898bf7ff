from fastapi import APIRouter, status

from trellis.accounts import deletion, service
from trellis.accounts.schemas import Account, AccountUpdate, AffectedLocation
from trellis.auth.dependencies import CurrentUser
from trellis.runtime import RuntimeDependency

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.patch("")
async def update_account(
    body: AccountUpdate, user: CurrentUser, runtime: RuntimeDependency
) -> Account:
    return await service.update_account(runtime, user.id, body)


@router.get("/deletion-preview")
async def preview_account_deletion(
    user: CurrentUser, runtime: RuntimeDependency
) -> list[AffectedLocation]:
    """List what deleting the account would do to each of its locations."""
    return await deletion.preview_deletion(runtime, user.id)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(user: CurrentUser, runtime: RuntimeDependency) -> None:
    await deletion.delete_account(runtime, user)
