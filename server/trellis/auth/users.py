"""The fastapi-users adapter for accounts.

The library's SQLAlchemy adapter requires SQLAlchemy below 2.1, so Trellis has its own.
"""

from typing import Any
from uuid import UUID

from fastapi_users import BaseUserManager, UUIDIDMixin
from fastapi_users.db import BaseUserDatabase
from fastapi_users.models import UserProtocol
from fastapi_users.password import PasswordHelper
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from trellis.accounts.models import User
from trellis.runtime import Runtime

# The type argument for the library's classes. User conforms to it, but mypy checks a type argument
# before it resolves the Mapped descriptors.
AuthUser = UserProtocol[UUID]

# Never used, but without a shared instance the manager builds one for each request.
password_helper = PasswordHelper()


class UserDatabase(BaseUserDatabase[AuthUser, UUID]):
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime

    async def get_by_email(self, email: str) -> User | None:
        async with self._runtime.database.read() as session:
            return await session.scalar(select(User).where(User.email == email))

    async def create(self, create_dict: dict[str, Any]) -> User:
        statement = insert(User).values(**create_dict, created_at=self._runtime.clock.now())
        async with self._runtime.database.transaction() as session:
            return (await session.scalars(statement.returning(User))).one()


class UserManager(UUIDIDMixin, BaseUserManager[AuthUser, UUID]):
    def __init__(self, runtime: Runtime) -> None:
        super().__init__(UserDatabase(runtime), password_helper)

    async def get_or_create_user(self, email: str) -> AuthUser:
        user = await self.user_db.get_by_email(email)
        return user or await self.user_db.create({"email": email})
