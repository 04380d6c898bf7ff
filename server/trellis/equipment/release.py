"""Clears a former location's settings from a gateway."""

from uuid import UUID

from sqlalchemy import select, update

from trellis.equipment.models import Equipment
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.release import clear_settings
from trellis.locations.gateway_writes import mark_unconfirmed
from trellis.locations.models import GatewaySetting
from trellis.runtime import Runtime


async def complete_release(runtime: Runtime, equipment_id: UUID) -> None:
    async with runtime.database.read() as session:
        gateway = await session.scalar(
            select(Equipment).where(Equipment.id == equipment_id, Equipment.is_release_pending)
        )
    if gateway is None:
        return

    client = runtime.usp.create_client(
        str(gateway.endpoint_id), runtime.settings.gateway_timeout_seconds
    )
    await clear_settings(
        client, Capabilities.model_validate(gateway.capabilities), gateway.released_guest_ssid
    )

    async with runtime.database.autocommit() as session:
        location_id = await session.scalar(
            update(Equipment)
            .where(Equipment.id == equipment_id)
            .values(is_release_pending=False, released_guest_ssid=None)
            .returning(Equipment.location_id)
        )
        # A concurrent release may have removed rules that the new location had just written.
        if location_id:
            await mark_unconfirmed(session, location_id, GatewaySetting.ACCESS)
