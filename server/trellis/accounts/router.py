from fastapi import APIRouter

from trellis.accounts.schemas import Account
from trellis.auth.dependencies import CurrentUser

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)
