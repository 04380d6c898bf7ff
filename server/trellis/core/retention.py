"""Deletion of expired rows from tables that grow."""

from sqlalchemy import ColumnElement, delete, inspect, select, tuple_

from trellis.core.database import Base, Database

# Keeps each statement far below the statement timeout.
BATCH_SIZE = 20_000


async def delete_in_batches(
    database: Database, model: type[Base], is_expired: ColumnElement[bool]
) -> None:
    key = inspect(model).primary_key
    batch = select(*key).where(is_expired).limit(BATCH_SIZE)
    statement = delete(model).where(tuple_(*key).in_(batch))
    deleted_count = BATCH_SIZE
    while deleted_count == BATCH_SIZE:
        async with database.engine.begin() as connection:
            deleted_count = (await connection.execute(statement)).rowcount
