"""Finds pairs of devices that seem to be one device under two addresses."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, func, or_, select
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

_host_name = func.lower(Device.host_name)
_successor = aliased(Device, name="successor")
# True if another address with the device's host name joined after the device was last seen.
IS_REPLACED = exists().where(
    _successor.location_id == Device.location_id,
    _successor.id != Device.id,
    func.lower(_successor.host_name) == _host_name,
    Device.last_seen <= _successor.joined_at + MAX_OVERLAP,
)

_named_devices = (
    select(
        Device.id,
        Device.online,
        Device.is_private_address,
        Device.joined_at.label("joined_at"),
        Device.last_seen,
        _host_name.label("host_name"),
        func.count().over(partition_by=_host_name).label("host_name_count"),
    )
    .where(
        Device.location_id == bindparam("location_id"), _host_name.not_in(PLACEHOLDER_HOST_NAMES)
    )
    .subquery()
)
# Only the few devices that share a host name are paired, which keeps the join small.
_newer = select(_named_devices).where(_named_devices.c.host_name_count > 1).cte("candidates")
_previous = _newer.alias("previous")
# A dismissal holds whichever of the two addresses joined last.
_pair_ids = (_newer.c.id, _previous.c.id)

SELECT_SUGGESTIONS = (
    select(_newer.c.id.label("device_id"), _previous.c.id.label("previous_device_id"))
    .join_from(_newer, _previous, _previous.c.host_name == _newer.c.host_name)
    .where(
        _newer.c.last_seen >= bindparam("seen_since"),
        # Turning the private address off changes the address as much as turning it on.
        or_(_newer.c.is_private_address, _previous.c.is_private_address),
        ~_previous.c.online,
        _previous.c.joined_at < _newer.c.joined_at,
        _previous.c.last_seen <= _newer.c.joined_at + MAX_OVERLAP,
        ~exists().where(
            MergeDismissal.device_id.in_(_pair_ids),
            MergeDismissal.previous_device_id.in_(_pair_ids),
        ),
    )
    .order_by(_newer.c.joined_at.desc(), _newer.c.id, _previous.c.last_seen.desc())
    .limit(MAX_SUGGESTION_COUNT)
)


async def find_merge_suggestions(
    session: AsyncSession, location_id: UUID, now: datetime
) -> list[MergeSuggestion]:
    parameters = {"location_id": location_id, "seen_since": now - SUGGESTION_LIFETIME}
    rows = await session.execute(SELECT_SUGGESTIONS, parameters)
    return [MergeSuggestion.model_validate(row) for row in rows]
