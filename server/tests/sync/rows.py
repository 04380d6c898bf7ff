"""Reads the rows that sync maintains. Each wait also covers the steps that are still running."""

from uuid import UUID

from sqlalchemy import select

from dev.polling import wait_until
from tests.support.sync import wait_for_sync
from trellis.equipment.models import Equipment
from trellis.locations.models import Location


async def load_equipment(runtime, gateway):
    async with runtime.database.read() as session:
        return await session.scalar(select(Equipment).where(Equipment.mac == gateway.config.mac))


async def load_location(runtime, home):
    async with runtime.database.read() as session:
        return await session.get_one(Location, UUID(home.location_id))


async def wait_for_equipment(runtime, gateway, predicate):
    async def is_matching():
        return predicate(await load_equipment(runtime, gateway))

    await wait_until(is_matching)
    await wait_for_sync()


async def wait_for_location(runtime, home, predicate):
    async def is_matching():
        return predicate(await load_location(runtime, home))

    await wait_until(is_matching)
    await wait_for_sync()


async def reconnect_gateway(runtime, gateway, disconnect):
    """Call `disconnect`, and wait until the server has recorded the next connection."""
    old_id = (await load_equipment(runtime, gateway)).connection_id
    disconnect()
    await wait_for_equipment(runtime, gateway, lambda row: row.connection_id not in (None, old_id))
