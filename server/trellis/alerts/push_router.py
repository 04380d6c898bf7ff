from fastapi import APIRouter, status

from trellis.alerts import push
from trellis.alerts.schemas import PushMessage
from trellis.auth.dependencies import CurrentUserAndToken
from trellis.runtime import RuntimeDependency

router = APIRouter(prefix="/push", tags=["push"])


@router.put("/registration", status_code=status.HTTP_204_NO_CONTENT)
async def register_push(caller: CurrentUserAndToken, runtime: RuntimeDependency) -> None:
    """Register the session's phone. Ending the session also ends the registration."""
    _, token = caller
    await push.store_registration(runtime, token)


@router.delete("/registration", status_code=status.HTTP_204_NO_CONTENT)
async def unregister_push(caller: CurrentUserAndToken, runtime: RuntimeDependency) -> None:
    _, token = caller
    await push.delete_registration(runtime, token)


@router.get("/messages")
async def list_push_messages(
    caller: CurrentUserAndToken, runtime: RuntimeDependency
) -> list[PushMessage]:
    """List the unread open alerts since the registration, of every location, newest first."""
    user, token = caller
    return await push.list_messages(runtime, user.id, token)
