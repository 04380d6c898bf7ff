"""Every change to who has internet access passes through `change_access`."""

from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager
from functools import cache
from uuid import UUID

from trellis.core.events import Topic
from trellis.gateway.access_control import apply_access_policy
from trellis.gateway.access_policy import AccessPolicy, AccessRule
from trellis.locations.gateway_writes import Lease, hold_lease
from trellis.locations.models import GatewaySetting
from trellis.pauses.policy import build_scheduled_rule, build_switched_rule, is_daylight_saving_day
from trellis.pauses.rules import PauseRules
from trellis.pauses.state import AccessState, load_access_state
from trellis.runtime import Runtime


@asynccontextmanager
async def change_access(
    runtime: Runtime, location_id: UUID, device_ids: Collection[UUID] = ()
) -> AsyncIterator[AccessState]:
    """Yield the state to change in memory; then apply it to the gateway and commit it.

    `device_ids` names the devices to load besides those that already have a pause rule.
    An exception from the block or from the gateway leaves the database unchanged.
    """
    async with hold_lease(runtime, location_id, GatewaySetting.ACCESS) as lease:
        state = await load_leased_state(runtime, lease, device_ids)
        yield state
        if device_ids:
            state.location.next_alert_check_at = state.now
        has_time_zone = GatewaySetting.TIME_ZONE not in lease.earlier_marks
        await commit_access_state(lease, state, has_time_zone)
    await runtime.events.publish(location_id, Topic.DEVICES, Topic.PROFILES)


async def restore_access(runtime: Runtime, location_id: UUID) -> None:
    async with change_access(runtime, location_id):
        pass


def build_access_policy(state: AccessState, can_run_schedules: bool) -> AccessPolicy:
    evaluator = state.create_evaluator()
    is_scheduled = can_run_schedules and not is_daylight_saving_day(evaluator.time_zone, state.now)
    build_rule = build_scheduled_rule if is_scheduled else build_switched_rule

    @cache
    def get_rule(rules: PauseRules) -> AccessRule | None:
        return build_rule(rules, evaluator.time_zone, state.now)

    return {
        device.mac: rule
        for device in state.devices.values()
        if (rule := get_rule(evaluator.get_rules(device))) is not None
    }


async def load_leased_state(
    runtime: Runtime, lease: Lease, device_ids: Collection[UUID]
) -> AccessState:
    async with runtime.database.read() as session:
        state = await load_access_state(session, lease.location, runtime.clock.now(), device_ids)
    state.clear_ended_pauses()
    return state


async def commit_access_state(lease: Lease, state: AccessState, has_time_zone: bool) -> None:
    """Apply `state` to the gateway, and commit it once the gateway has confirmed."""
    can_run_schedules = (
        has_time_zone
        and lease.capabilities.has_schedules
        and lease.gateway.is_clock_synchronized
        and lease.gateway.is_time_zone_applied
    )
    policy = build_access_policy(state, can_run_schedules)
    await apply_access_policy(lease.start_write(), lease.capabilities, policy)
    async with lease.commit() as session:
        state.location.next_access_boundary_at = state.find_next_boundary()
        await state.store(session)
