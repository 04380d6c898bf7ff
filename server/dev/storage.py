"""Creates and removes the PostgreSQL databases and Redis keys of development and test runs."""

import asyncio
import secrets
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.exc import ArgumentError, DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from trellis.core.database import build_driver_url
from trellis.core.settings import Settings
from trellis.runtime import create_redis
from trellis.schema_migrations import upgrade_database

CONNECT_TIMEOUT_SECONDS = 10
MAINTENANCE_DATABASE = "postgres"


class StorageError(Exception):
    """PostgreSQL or Redis cannot be used. The message is one line that names the setting."""


def prepare_storage(settings: Settings) -> None:
    """Check Redis, create the database if it is missing, and migrate it."""
    asyncio.run(_check_redis(settings))
    asyncio.run(_create_database(settings.database_url))
    upgrade_database(settings.database_url)


@contextmanager
def open_temporary_storage(settings: Settings, revision: str = "head") -> Iterator[Settings]:
    """Yield a copy of `settings` with a new migrated database and Redis prefix, removed on exit."""
    name = f"trellis_temporary_{secrets.token_hex(6)}"
    asyncio.run(_check_redis(settings))
    asyncio.run(_execute(settings.database_url, f"CREATE DATABASE {name}"))
    database_url = make_url(settings.database_url).set(database=name)
    temporary_settings = settings.model_copy(
        update={
            "database_url": database_url.render_as_string(hide_password=False),
            "redis_prefix": name,
        }
    )
    try:
        upgrade_database(temporary_settings.database_url, revision)
        yield temporary_settings
    finally:
        asyncio.run(_execute(settings.database_url, f"DROP DATABASE {name} WITH (FORCE)"))
        asyncio.run(_remove_redis_keys(temporary_settings))


def disable_synchronous_commit(settings: Settings) -> None:
    """Stop commits from waiting for the disk, for a database whose durability does not matter."""
    name = make_url(settings.database_url).database
    statement = f"ALTER DATABASE {name} SET synchronous_commit = off"
    asyncio.run(_execute(settings.database_url, statement))


async def delete_prefixed_keys(redis: Redis, prefix: str) -> None:
    if keys := [key async for key in redis.scan_iter(f"{prefix}:*", count=10_000)]:
        await redis.delete(*keys)


async def _remove_redis_keys(settings: Settings) -> None:
    async with create_redis(settings) as redis:
        await delete_prefixed_keys(redis, settings.redis_prefix)


async def _check_redis(settings: Settings) -> None:
    try:
        async with create_redis(settings) as redis:
            await redis.ping()
    except (RedisError, ValueError) as error:
        raise StorageError(f"Cannot use Redis at REDIS_URL: {error}") from error


async def _create_database(database_url: str) -> None:
    async with _connect_to_cluster(database_url) as connection:
        name = make_url(database_url).database or MAINTENANCE_DATABASE
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            await connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


async def _execute(database_url: str, statement: str) -> None:
    async with _connect_to_cluster(database_url) as connection:
        await connection.exec_driver_sql(statement)


@asynccontextmanager
async def _connect_to_cluster(database_url: str) -> AsyncIterator[AsyncConnection]:
    try:
        url = build_driver_url(database_url)
    except (ArgumentError, ValueError) as error:
        raise StorageError("DATABASE_URL is not like postgresql://user@host/database") from error
    engine = create_async_engine(
        url.set(database=MAINTENANCE_DATABASE),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS},
    )
    try:
        async with engine.connect() as connection:
            yield connection
    except (OSError, DBAPIError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        raise StorageError(
            # Formatting a URL masks its password.
            f"Cannot use PostgreSQL at DATABASE_URL ({make_url(database_url)}): "
            f"{str(cause) or type(cause).__name__}"
        ) from error
