"""Session tokens, as a fastapi-users strategy that stores only their hashes."""

from datetime import datetime, timedelta
from uuid import UUID

from fastapi_users import BaseUserManager
from fastapi_users.authentication import Strategy
from sqlalchemy import and_, bindparam, delete, select, update

from trellis.accounts.models import User
from trellis.auth.models import UserSession
from trellis.auth.users import AuthUser
from trellis.core.encryption import generate_token, hash_token
from trellis.runtime import Runtime

SESSION_IDLE_TIMEOUT = timedelta(days=90)
# Recording every use would add a write to every request.
USE_RECORDING_INTERVAL = timedelta(hours=1)

IS_CURRENT_SESSION = and_(
    UserSession.token_hash == bindparam("token_hash"),
    UserSession.last_used_at > bindparam("idle_cutoff"),
)
SELECT_SESSION_USER = (
    select(User, UserSession.last_used_at).join(UserSession).where(IS_CURRENT_SESSION)
)


def hash_session_token(token: str) -> str:
    """Hash twice: the first hash revokes the session, so the database must not hold it."""
    return hash_token(hash_token(token))


def build_session_parameters(token: str, now: datetime) -> dict[str, object]:
    """Return the parameters of a statement that uses IS_CURRENT_SESSION."""
    return {"token_hash": hash_session_token(token), "idle_cutoff": now - SESSION_IDLE_TIMEOUT}


async def record_session_use(runtime: Runtime, token: str, last_used_at: datetime) -> None:
    now = runtime.clock.now()
    if now - last_used_at < USE_RECORDING_INTERVAL:
        return
    async with runtime.database.transaction() as session:
        await session.execute(
            update(UserSession)
            .where(UserSession.token_hash == hash_session_token(token))
            .values(last_used_at=now)
        )


async def find_session_user(runtime: Runtime, token: str) -> User | None:
    parameters = build_session_parameters(token, runtime.clock.now())
    async with runtime.database.read() as session:
        row = (await session.execute(SELECT_SESSION_USER, parameters)).one_or_none()
    if row is None:
        return None
    user, last_used_at = row
    await record_session_use(runtime, token, last_used_at)
    return user


async def delete_session(runtime: Runtime, stored_hash: str) -> None:
    """Delete the session, if it exists, and close its sockets."""
    async with runtime.database.transaction() as session:
        user_id = await session.scalar(
            delete(UserSession)
            .where(UserSession.token_hash == stored_hash)
            .returning(UserSession.user_id)
        )
    if user_id is not None:
        await runtime.events.publish_access_change(user_id)


class SessionStrategy(Strategy[AuthUser, UUID]):
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime

    async def read_token(
        self, token: str | None, user_manager: BaseUserManager[AuthUser, UUID]
    ) -> User | None:
        return await find_session_user(self._runtime, token) if token else None

    async def write_token(self, user: AuthUser) -> str:
        token = generate_token()
        async with self._runtime.database.transaction() as session:
            session.add(
                UserSession(
                    token_hash=hash_session_token(token),
                    user_id=user.id,
                    last_used_at=self._runtime.clock.now(),
                )
            )
        return token

    async def destroy_token(self, token: str, user: AuthUser) -> None:
        await delete_session(self._runtime, hash_session_token(token))
