"""PostgreSQL access. Sessions are short: none stays open while a gateway or a socket is awaited."""

from collections.abc import Iterable
from contextlib import AbstractAsyncContextManager
from datetime import datetime
from enum import StrEnum

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, event, make_url
from sqlalchemy.engine import AdaptedConnection, ExceptionContext
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

from trellis.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 2
POOL_TIMEOUT_SECONDS = 5
# Frees the row locks of a process that has lost its route to the database.
IDLE_TRANSACTION_TIMEOUT_SECONDS = 20

Executor = AsyncSession | AsyncConnection
"""Runs a statement that selects columns, and so needs no session."""


def list_enum_values(members: Iterable[StrEnum]) -> list[str]:
    return [member.value for member in members]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so a new member needs no migration.
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=list_enum_values),
    }


def build_driver_url(database_url: str) -> URL:
    url = make_url(database_url)
    # PostgreSQL's own tools and hosting providers say `sslmode` for what asyncpg calls `ssl`.
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def _reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool replace a connection that closed while idle. Unlike a ping, this is free."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError("The pooled connection is closed")


def _invalidate_pool_after_timeout(context: ExceptionContext) -> None:
    """When one connection hangs, the others would each cost a call the same timeout."""
    if isinstance(context.original_exception, TimeoutError):
        context.invalidate_pool_on_disconnect = True


def _terminate_connection(connection: AdaptedConnection, *_: object) -> None:
    """A graceful close waits for the server, which would delay the failure of a hanging call."""
    connection.driver_connection.terminate()


class Database:
    def __init__(self, settings: Settings) -> None:
        self.engine = create_async_engine(
            build_driver_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            hide_parameters=True,
            connect_args={
                "timeout": CONNECT_TIMEOUT_SECONDS,
                "command_timeout": settings.database_timeout_seconds,
                "server_settings": {
                    "statement_timeout": f"{settings.database_timeout_seconds}s",
                    "idle_in_transaction_session_timeout": f"{IDLE_TRANSACTION_TIMEOUT_SECONDS}s",
                },
            },
        )
        event.listen(self.engine.sync_engine, "checkout", _reject_closed_connection)
        event.listen(self.engine.sync_engine, "handle_error", _invalidate_pool_after_timeout)
        event.listen(self.engine.sync_engine, "close", _terminate_connection)
        self._sessions = async_sessionmaker(self.engine, expire_on_commit=False)
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self._autocommit_sessions = async_sessionmaker(
            self._autocommit_engine, expire_on_commit=False
        )

    def read(self) -> AsyncSession:
        """Return an autocommit session, which saves the BEGIN and ROLLBACK round trips."""
        return self._autocommit_sessions()

    def read_columns(self) -> AsyncConnection:
        """Like `read`, without the cost of a session, for frequent reads that need no entities."""
        return self._autocommit_engine.connect()

    def autocommit(self) -> AsyncSession:
        """Return a session that commits each statement, for writes that need no transaction."""
        return self._autocommit_sessions()

    def transaction(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Return a session that commits on exit and rolls back on an exception."""
        return self._sessions.begin()

    def create_session(self) -> AsyncSession:
        """Return a session that the caller commits. It holds no connection after a commit."""
        return self._sessions()

    async def close(self) -> None:
        await self.engine.dispose()
