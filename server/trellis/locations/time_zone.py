"""Writes a location's time zone, and the access policy that depends on it."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID
from zoneinfo import ZoneInfo

from trellis.activity.models import ActivityAction
from trellis.core.events import Topic
from trellis.gateway.time_zone import apply_time_zone
from trellis.locations.access import Access
from trellis.locations.gateway_writes import hold_lease
from trellis.locations.models import GatewaySetting
from trellis.locations.utc_offsets import get_utc_offset_minutes
from trellis.pauses.changes import set_time_zone
from trellis.pauses.enforcement import commit_access_state, load_leased_state
from trellis.pauses.state import AccessState
from trellis.runtime import Runtime


async def restore_time_zone(runtime: Runtime, location_id: UUID) -> None:
    async with _write_time_zone(runtime, location_id):
        pass


async def change_time_zone(runtime: Runtime, access: Access, time_zone: str) -> None:
    async with _write_time_zone(runtime, access.location.id) as state:
        set_time_zone(state, time_zone)
        access.activity.record(state, ActivityAction.TIME_ZONE_CHANGED, detail=time_zone)


@asynccontextmanager
async def _write_time_zone(runtime: Runtime, location_id: UUID) -> AsyncIterator[AccessState]:
    """Yield the state to change in memory; then apply it to the gateway and commit it."""
    settings = (GatewaySetting.TIME_ZONE, GatewaySetting.ACCESS)
    async with hold_lease(runtime, location_id, *settings) as lease:
        state = await load_leased_state(runtime, lease, ())
        yield state
        zone = ZoneInfo(lease.location.time_zone)
        has_rule = await apply_time_zone(lease.start_write(), lease.capabilities, zone, state.now)
        has_fixed_offset = lease.capabilities.has_time_zone and not has_rule
        lease.gateway.is_time_zone_applied = has_rule
        lease.gateway.fixed_utc_offset_minutes = (
            get_utc_offset_minutes(zone, state.now) if has_fixed_offset else None
        )
        await commit_access_state(lease, state, has_time_zone=True)
    await runtime.events.publish(location_id, Topic.LOCATION, Topic.DEVICES, Topic.PROFILES)
