"""A claim ties registered equipment to one location."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.errors import ApiError, ErrorCode
from trellis.core.rate_limits import Quota
from trellis.equipment.models import Equipment, NodeRole
from trellis.equipment.schemas import ClaimRequest
from trellis.runtime import Runtime
from trellis.wifi.models import GuestNetwork


async def count_claim_attempt(runtime: Runtime, user_id: UUID) -> None:
    quota = Quota(runtime.settings.claim_rate_limit, f"claim:{user_id}")
    await runtime.rate_limiter.count_attempt(quota)


async def lock_claimable_equipment(
    session: AsyncSession, location_id: UUID, label: ClaimRequest, role: NodeRole
) -> Equipment:
    """Return the unit with this label, if it is unclaimed or already the location's own."""
    equipment = await session.scalar(
        select(Equipment)
        .where(Equipment.mac == label.mac, Equipment.serial == label.serial)
        .with_for_update(key_share=True)
    )
    # Anyone nearby can learn a MAC, so the answer must not reveal that only the serial is wrong.
    if equipment is None:
        raise ApiError(ErrorCode.EQUIPMENT_NOT_FOUND, "No equipment has this mac and serial")
    if equipment.role is not role:
        raise ApiError(
            ErrorCode.EQUIPMENT_ROLE_MISMATCH, f"role is {equipment.role}; {role} is required"
        )
    if equipment.location_id not in (None, location_id):
        raise ApiError(ErrorCode.EQUIPMENT_CLAIMED, "Another location has claimed this equipment")
    return equipment


def claim_equipment(equipment: Equipment, location_id: UUID, now: datetime) -> None:
    equipment.location_id = location_id
    equipment.claimed_at = now
    equipment.is_time_zone_applied = False


async def release_equipment(
    session: AsyncSession, location_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    """End the location's claims that meet `conditions`. `sync` then clears a released gateway."""
    is_gateway = Equipment.role == NodeRole.GATEWAY
    guest_ssid = (
        select(GuestNetwork.ssid).where(GuestNetwork.location_id == location_id).scalar_subquery()
    )
    await session.execute(
        update(Equipment)
        .where(Equipment.location_id == location_id, *conditions)
        .values(
            location_id=None,
            claimed_at=None,
            is_release_pending=is_gateway,
            # The name of an earlier release stays until that release has reached the gateway.
            released_guest_ssid=case(
                (is_gateway, func.coalesce(guest_ssid, Equipment.released_guest_ssid))
            ),
        )
    )
