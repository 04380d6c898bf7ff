"""Finds pairs of devices that seem to be one device under two addresses."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from trellis.devices.identification import PLACEHOLDER_HOST_NAMES
from trellis.devices.models import Device, MergeDismissal
from trellis.devices.schemas import MergeSuggestion

# A gateway lists a host for a while after it has left. Two addresses that were seen together for
# longer than this belong to two devices.
MAX_OVERLAP = timedelta(minutes=10)
# How long a suggestion outlasts the newer address's own presence.
SUGGESTION_LIFETIME = timedelta(days=7)
MAX_SUGGESTION_COUNT = 100

PreviousDevice = aliased(Device)

SELECT_SUGGESTIONS = (
    select(Device.id.label("device_id"), PreviousDevice.id.label("previous_device_id"))
    .join(
        PreviousDevice,
        and_(
            PreviousDevice.location_id == Device.location_id,
            func.lower(PreviousDevice.host_name) == func.lower(Device.host_name),
        ),
    )
    .where(
        Device.location_id == bindparam("location_id"),
        Device.last_seen >= bindparam("seen_since"),
        func.lower(Device.host_name).not_in(PLACEHOLDER_HOST_NAMES),
        # Turning the private address off changes the address as much as turning it on.
        or_(Device.is_private_address, PreviousDevice.is_private_address),
        ~PreviousDevice.online,
        PreviousDevice.first_seen < Device.first_seen,
        PreviousDevice.last_seen <= Device.first_seen + MAX_OVERLAP,
        ~exists().where(
            MergeDismissal.device_id == Device.id,
            MergeDismissal.previous_device_id == PreviousDevice.id,
        ),
    )
    .order_by(Device.first_seen.desc(), Device.id, PreviousDevice.last_seen.desc())
    .limit(MAX_SUGGESTION_COUNT)
)


async def find_merge_suggestions(
    session: AsyncSession, location_id: UUID, now: datetime
) -> list[MergeSuggestion]:
    parameters = {"location_id": location_id, "seen_since": now - SUGGESTION_LIFETIME}
    rows = await session.execute(SELECT_SUGGESTIONS, parameters)
    return [MergeSuggestion.model_validate(row) for row in rows]
