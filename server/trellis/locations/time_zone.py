"""Writes a location's time zone, and the access policy that depends on it."""

from uuid import UUID
from zoneinfo import ZoneInfo

from trellis.core.events import Topic
from trellis.gateway.time_zone import apply_time_zone
from trellis.locations.gateway_writes import hold_lease
from trellis.locations.models import GatewaySetting
from trellis.pauses.enforcement import commit_access_state, load_leased_state
from trellis.runtime import Runtime


async def restore_time_zone(runtime: Runtime, location_id: UUID) -> None:
    await write_time_zone(runtime, location_id, None)


async def write_time_zone(runtime: Runtime, location_id: UUID, new_time_zone: str | None) -> None:
    settings = (GatewaySetting.TIME_ZONE, GatewaySetting.ACCESS)
    async with hold_lease(runtime, location_id, *settings) as lease:
        state = await load_leased_state(runtime, lease, ())
        if new_time_zone:
            lease.location.time_zone = new_time_zone
        lease.gateway.is_time_zone_applied = await apply_time_zone(
            lease.start_write(), lease.capabilities, ZoneInfo(lease.location.time_zone), state.now
        )
        await commit_access_state(lease, state, has_time_zone=True)
    await runtime.events.publish(location_id, Topic.LOCATION, Topic.DEVICES, Topic.PROFILES)
