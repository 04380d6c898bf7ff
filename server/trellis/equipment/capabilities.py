from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.equipment.models import Equipment, NodeRole
from trellis.gateway.capabilities import Capabilities


async def load_capabilities(session: AsyncSession, location_id: UUID) -> Capabilities | None:
    """Return None until the location's gateway, which may be a replacement, first connects."""
    values = await session.scalar(
        select(Equipment.capabilities).filter_by(location_id=location_id, role=NodeRole.GATEWAY)
    )
    return None if values is None else Capabilities.model_validate(values)
