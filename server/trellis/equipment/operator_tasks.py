"""What the provider's operator does to a single registered unit."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.encryption import hash_token
from trellis.core.events import Topic
from trellis.equipment.claims import release_equipment
from trellis.equipment.gateways import release_gateway
from trellis.equipment.models import Equipment, Node, NodeRole
from trellis.equipment.registry import generate_gateway_token
from trellis.locations.models import LocationStatus
from trellis.locations.service import lock_location
from trellis.locations.setup import reset_setup
from trellis.runtime import Runtime


class OperatorTaskError(Exception):
    pass


async def release_claim(runtime: Runtime, serial: str) -> UUID | None:
    """Return the id of the location that lost the unit, or None if the unit was unclaimed.

    The location keeps its settings, so that its owner can continue with another gateway.
    """
    async with runtime.database.transaction() as session:
        unit = await _get_unit(session, serial)
        if unit.location_id is None:
            return None
        location = await lock_location(session, unit.location_id)
        await session.refresh(unit, with_for_update={"key_share": True})
        if unit.location_id != location.id:
            raise OperatorTaskError(f"The claim of {unit.serial} changed meanwhile; try again")

        if unit.role is NodeRole.EXTENDER:
            await release_equipment(session, location.id, Equipment.id == unit.id)
            await session.execute(
                delete(Node).where(Node.location_id == location.id, Node.serial == unit.serial)
            )
        elif location.status is LocationStatus.SETUP:
            await reset_setup(session, location)
        else:
            await release_gateway(session, location, runtime.clock.now())
    await runtime.events.publish(location.id, Topic.LOCATION, Topic.SETUP, Topic.NODES)
    return location.id


async def reissue_gateway_token(session: AsyncSession, serial: str) -> tuple[str, str]:
    """Void the gateway's token, and return its endpoint ID and its new token."""
    unit = await _get_unit(session, serial)
    if unit.endpoint_id is None:
        raise OperatorTaskError(f"{unit.serial} has role {unit.role}; only a gateway has a token")
    token = generate_gateway_token()
    unit.token_hash = hash_token(token)
    return unit.endpoint_id, token


async def _get_unit(session: AsyncSession, serial: str) -> Equipment:
    unit = await session.scalar(select(Equipment).where(Equipment.serial == serial.strip().upper()))
    if unit is None:
        raise OperatorTaskError(f"No registered unit has serial {serial!r}")
    return unit
