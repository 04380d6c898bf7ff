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
from trellis.gateway.extenders import read_extenders
from trellis.locations.access import Access
from trellis.locations.gateway_writes import Lease, hold_lease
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
        restored_macs = set() if is_enabled else await _restore_online_nodes(lease)
        async with lease.commit() as session:
            extender_macs = set() if is_enabled else await _list_extender_macs(session, location_id)
            lease.location.unrestored_extender_macs = sorted(extender_macs - restored_macs)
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
        restored_macs = set() if location.is_tuning_enabled else await _restore_online_nodes(lease)
        async with lease.commit():
            location.unrestored_extender_macs = [
                mac for mac in location.unrestored_extender_macs if mac not in restored_macs
            ]


async def _restore_online_nodes(lease: Lease) -> set[str]:
    """Return the MACs of the extenders that were online, which the stored nodes may lag behind."""
    client = lease.start_write()
    extenders = await read_extenders(client)
    if lease.capabilities.has_channel_tuning:
        await restore_automatic_channels(client, lease.capabilities)
    return {extender.mac for extender in extenders if extender.is_online}


async def _list_extender_macs(session: AsyncSession, location_id: UUID) -> set[str]:
    query = select(Node.mac).where(Node.location_id == location_id, Node.role == NodeRole.EXTENDER)
    return set(await session.scalars(query))
