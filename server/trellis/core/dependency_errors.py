"""The exceptions that mean PostgreSQL or Redis cannot be reached."""

import asyncpg
import kombu.exceptions
import redis
import sqlalchemy.exc

DEPENDENCY_ERRORS: tuple[type[Exception], ...] = (
    # asyncpg raises the socket's own errors, and TimeoutError, which is an OSError.
    OSError,
    asyncpg.PostgresConnectionError,
    asyncpg.CannotConnectNowError,
    asyncpg.TooManyConnectionsError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    redis.RedisError,
    kombu.exceptions.OperationalError,
)

# Adds a database that answers but cannot be used, such as one that does not exist.
STORAGE_ERRORS: tuple[type[Exception], ...] = (*DEPENDENCY_ERRORS, sqlalchemy.exc.DBAPIError)
