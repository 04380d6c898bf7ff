"""Restarting and replacing a location's gateway."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.activity.models import ActivityAction
from trellis.core.events import Topic
from trellis.equipment.claims import (
    claim_equipment,
    count_claim_attempt,
    lock_claimable_equipment,
    release_equipment,
)
from trellis.equipment.models import Equipment, Node, NodeRole
from trellis.equipment.schemas import ClaimRequest, GatewayStatus
from trellis.gateway.reboot import reboot_gateway
from trellis.locations.access import Access
from trellis.locations.gateway_writes import IS_GATEWAY_READY, hold_lease, mark_unconfirmed
from trellis.locations.models import GatewaySetting, Location, LocationStatus
from trellis.locations.service import lock_owned_location, require_setup_complete
from trellis.runtime import Runtime


async def get_gateway_status(runtime: Runtime, location_id: UUID) -> GatewayStatus:
    async with runtime.database.read() as session:
        unconfirmed_settings = await session.scalar(
            select(Location.unconfirmed_settings)
            .join(Equipment, Equipment.location_id == Location.id)
            .where(Location.id == location_id, IS_GATEWAY_READY)
        )
    return GatewayStatus(
        is_connected=unconfirmed_settings is not None, has_settings=unconfirmed_settings == []
    )


async def restart_gateway(runtime: Runtime, access: Access) -> None:
    # The lease keeps the restart from interrupting another write.
    async with hold_lease(runtime, access.location.id) as lease:
        await reboot_gateway(lease.start_write())
        async with lease.commit() as session:
            lease.gateway.restarted_at = runtime.clock.now()
            access.activity.record(session, ActivityAction.GATEWAY_RESTARTED)


async def replace_gateway(runtime: Runtime, access: Access, label: ClaimRequest) -> None:
    """Move the claim to another gateway. `sync` writes every setting once it is connected."""
    access.require_owner()
    await count_claim_attempt(runtime, access.user_id)
    now = runtime.clock.now()
    async with runtime.database.transaction() as session:
        location = await lock_owned_location(session, access)
        require_setup_complete(location)
        gateway = await lock_claimable_equipment(session, location.id, label, NodeRole.GATEWAY)
        if gateway.location_id == location.id:
            return
        is_connected = gateway.connection_id is not None
        await release_gateway(session, location, None if is_connected else now)
        claim_equipment(gateway, location.id, now)
        await _update_gateway_node(session, location.id, mac=gateway.mac, serial=gateway.serial)
        await mark_unconfirmed(session, location.id, *GatewaySetting)
        access.activity.record(session, ActivityAction.GATEWAY_REPLACED)
    await runtime.events.publish(location.id, *Topic)


async def release_gateway(
    session: AsyncSession, location: Location, offline_since: datetime | None
) -> None:
    """End the gateway's claim, and keep the locked `location` with its settings.

    `offline_since` is None if a connected gateway takes over at once.
    """
    await release_equipment(session, location.id, Equipment.role == NodeRole.GATEWAY)
    # A write to the released gateway that is still in progress must not count as confirmed.
    location.lease_id = None
    location.lease_expires_at = None
    if offline_since is not None and location.status is LocationStatus.ONLINE:
        location.status = LocationStatus.OFFLINE
        location.offline_since = offline_since
        await _update_gateway_node(
            session, location.id, online=False, offline_since=offline_since, led_state=None
        )


async def _update_gateway_node(session: AsyncSession, location_id: UUID, **values: object) -> None:
    await session.execute(
        update(Node)
        .where(Node.location_id == location_id, Node.role == NodeRole.GATEWAY)
        .values(**values)
    )
