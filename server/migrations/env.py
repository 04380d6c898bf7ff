import asyncio
import os

from alembic import context
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from trellis.core.database import build_driver_url
from trellis.models import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    # Trellis passes the address in; the `alembic` command takes it from the environment.
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    engine = create_async_engine(build_driver_url(database_url), poolclass=NullPool)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
