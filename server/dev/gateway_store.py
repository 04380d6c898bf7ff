"""Keeps the simulated hardware in the development database, so that it survives a restart.

A gateway's own settings are not kept: it returns in its factory state, and the server restores
them as it does after any factory reset.
"""

from sqlalchemy import JSON, Column, MetaData, Table, Text, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.schema import CreateSchema

from dev.equipment import RegisteredUnit
from dev.households import ClientSpec, ExtenderSpec
from dev.simulator import CapabilitySet
from trellis.core.database import Database
from trellis.core.schemas import ApiModel

# A schema of its own keeps the table out of Alembic's comparison with the models.
SCHEMA_NAME = "simulator"

gateway_table = Table(
    "gateways",
    MetaData(schema=SCHEMA_NAME),
    Column("mac", Text, primary_key=True),
    # JSONB cannot hold U+0000, which a simulated host name may contain.
    Column("record", JSON, nullable=False),
)


class GatewayRecord(ApiModel):
    unit: RegisteredUnit
    capability_set: CapabilitySet
    powers_on_automatically: bool
    is_powered: bool = False
    extenders: list[ExtenderSpec] = []  # noqa: RUF012
    clients: list[ClientSpec] = []  # noqa: RUF012
    disconnected_client_macs: list[str] = []  # noqa: RUF012


async def create_gateway_table(database: Database) -> None:
    async with database.engine.begin() as connection:
        await connection.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
        await connection.run_sync(gateway_table.create, checkfirst=True)


async def load_records(database: Database) -> list[GatewayRecord]:
    async with database.read() as session:
        values = await session.scalars(select(gateway_table.c.record))
    return [GatewayRecord.model_validate(value) for value in values]


async def save_record(database: Database, record: GatewayRecord) -> None:
    values = {"record": record.model_dump(mode="json")}
    async with database.transaction() as session:
        await session.execute(
            insert(gateway_table)
            .values(mac=record.unit.mac, **values)
            .on_conflict_do_update(index_elements=[gateway_table.c.mac], set_=values)
        )


async def delete_records(database: Database) -> None:
    async with database.transaction() as session:
        await session.execute(gateway_table.delete())
