"""The fastapi-users backend, and the dependencies that identify the signed-in user."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi_users import FastAPIUsers
from fastapi_users.authentication import AuthenticationBackend, BearerTransport

from trellis.accounts.models import User
from trellis.auth.sessions import SessionStrategy
from trellis.auth.users import AuthUser, UserManager
from trellis.runtime import RuntimeDependency


async def get_user_manager(runtime: RuntimeDependency) -> UserManager:
    return UserManager(runtime)


async def get_session_strategy(runtime: RuntimeDependency) -> SessionStrategy:
    return SessionStrategy(runtime)


transport = BearerTransport(tokenUrl="auth/verify")
backend = AuthenticationBackend("session", transport, get_session_strategy)
users = FastAPIUsers[AuthUser, UUID](get_user_manager, [backend])

BearerToken = Annotated[str | None, Depends(transport.scheme)]
CurrentUser = Annotated[User, Depends(users.current_user())]
CurrentUserAndToken = Annotated[tuple[User, str], Depends(users.authenticator.current_user_token())]
