"""Turning tuning on and off."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.activity.models import ActivityAction
from trellis.alerts.interference import report_interference
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.equipment.models import Node, NodeRole
from trellis.gateway.channels import restore_automatic_channels
from trellis.locations.access import Access
from trellis.locations.gateway_writes import hold_lease
from trellis.locations.models import GatewaySetting, Location
from trellis.locations.service import require_setup_complete
from trellis.runtime import Runtime
from trellis.tuning.scheduling import request_review


async def set_tuning_enabled(runtime: Runtime, access: Access, *, is_enabled: bool) -> Location:
    require_setup_complete(access.location)
    location_id = access.location.id
    # The lease orders the switch with a channel change that is in progress.
    async with hold_lease(runtime, location_id, GatewaySetting.CHANNELS) as lease:
        capabilities = lease.capabilities
        if not (capabilities.has_channel_tuning or capabilities.has_steering):
            raise ApiError(ErrorCode.TUNING_UNSUPPORTED, "The gateway can neither scan nor steer")
        if not is_enabled and capabilities.has_channel_tuning:
            await restore_automatic_channels(lease.start_write(), capabilities)
        async with lease.commit() as session:
            offline_macs = await _list_offline_extender_macs(session, location_id)
            lease.location.unrestored_extender_macs = [] if is_enabled else offline_macs
            lease.location.is_tuning_enabled = is_enabled
            action = ActivityAction.TUNING_ENABLED if is_enabled else ActivityAction.TUNING_DISABLED
            access.activity.record(session, action)
            await session.flush()
            await request_review(session, location_id, runtime.clock.now())
    await runtime.events.publish(location_id, Topic.TUNING)
    if not is_enabled:
        await report_interference(runtime, location_id, [])
    return lease.location


async def restore_channels(runtime: Runtime, location_id: UUID) -> None:
    """Restore automatic channels if tuning is off. If it is on, the reviews choose them."""
    async with hold_lease(runtime, location_id, GatewaySetting.CHANNELS) as lease:
        location = lease.location
        if not location.is_tuning_enabled and lease.capabilities.has_channel_tuning:
            await restore_automatic_channels(lease.start_write(), lease.capabilities)
        async with lease.commit() as session:
            offline_macs = await _list_offline_extender_macs(session, location_id)
            location.unrestored_extender_macs = [
                mac for mac in location.unrestored_extender_macs if mac in offline_macs
            ]


async def _list_offline_extender_macs(session: AsyncSession, location_id: UUID) -> list[str]:
    query = select(Node.mac).where(
        Node.location_id == location_id, Node.role == NodeRole.EXTENDER, ~Node.online
    )
    return list(await session.scalars(query))
