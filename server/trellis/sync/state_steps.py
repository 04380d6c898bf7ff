"""Steps that store what a gateway reports."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import select, update

from trellis.devices.network_state import store_host, store_network_state
from trellis.equipment.models import Equipment
from trellis.gateway.network import read_network_state, read_notified_host
from trellis.gateway.notifications import Notification
from trellis.gateway.state import NetworkState
from trellis.locations.gateway_writes import mark_unconfirmed
from trellis.locations.models import GatewaySetting, Location, LocationStatus
from trellis.sync.alert_steps import review_signals
from trellis.sync.context import READ_BURST, ConnectedGateway, SyncContext
from trellis.sync.tuning_watch import detect_unrestored_extenders, update_tuning_watch
from trellis.wifi.models import WifiConfig

# A complete reading counts as this many readings of one host.
COMPLETE_READ_COST = 10
# Parsing takes time in proportion to size, so each of these counts as one more.
BYTES_PER_READ_COST = 16 * 1024

StateHandler = Callable[[SyncContext, UUID, NetworkState], Awaitable[None]]


async def store_clock_status(context: SyncContext, location_id: UUID, state: NetworkState) -> None:
    """Only a gateway with a synchronized clock is given schedules, so a change rewrites access."""
    if state.is_clock_synchronized == context.is_clock_synchronized:
        return
    async with context.runtime.database.transaction() as session:
        await mark_unconfirmed(session, location_id, GatewaySetting.ACCESS)
        await session.execute(
            update(Equipment)
            .where(Equipment.id == context.gateway.equipment_id)
            .values(is_clock_synchronized=state.is_clock_synchronized)
        )


async def detect_ssid_mismatch(
    context: SyncContext, location_id: UUID, state: NetworkState
) -> None:
    gateway = context.gateway
    if context.ssid is None or context.ssid in state.ssids:
        gateway.mismatched_ssids = None
        return
    # Firmware that never reports the restored name must not drop its clients at every poll.
    if not state.ssids or state.ssids == gateway.mismatched_ssids:
        return
    # The names also differ while a user's rename is in progress, or if one finished just now.
    async with context.runtime.database.read() as session:
        current_ssid = await session.scalar(
            select(WifiConfig.ssid)
            .join(Location)
            .where(Location.id == location_id, Location.lease_id.is_(None))
        )
    if current_ssid == context.ssid:
        await context.mark_for_restore(GatewaySetting.WIFI)
        gateway.mismatched_ssids = state.ssids


async def store_nodes_and_devices(
    context: SyncContext, location_id: UUID, state: NetworkState
) -> None:
    await store_network_state(context.runtime, location_id, state)


# Each receives every complete reading of a claimed gateway, in this order.
STATE_HANDLERS: tuple[StateHandler, ...] = (
    store_clock_status,
    detect_ssid_mismatch,
    store_nodes_and_devices,
    review_signals,
    detect_unrestored_extenders,
    update_tuning_watch,
)


async def refresh_state(context: SyncContext) -> None:
    if context.location_id is None:
        context.gateway.tuning_watch = None
        return
    async with _throttle_reading(context.gateway, COMPLETE_READ_COST):
        state = await read_network_state(context.create_client(), context.capabilities)
    for handler in STATE_HANDLERS:
        await handler(context, context.location_id, state)
    context.gateway.was_last_read_in_setup = context.location_status is LocationStatus.SETUP


async def refresh_state_after_setup(context: SyncContext) -> None:
    """The restore has also cleared the marks of a setup that ended after the last reading."""
    is_in_setup = context.location_status is LocationStatus.SETUP
    if context.gateway.was_last_read_in_setup and not is_in_setup:
        await refresh_state(context)


async def refresh_notified_hosts(context: SyncContext) -> None:
    """Read only the hosts that notifications named, which is far quicker than `refresh_state`."""
    notifications = context.gateway.host_notifications
    if context.location_id is None:
        notifications.clear()
        return
    for notification in list(notifications):
        # Removed first, so that a notification that arrives during the reading causes another.
        notifications.remove(notification)
        try:
            await _refresh_host(context, context.location_id, notification)
        except Exception:
            notifications.add(notification)
            raise


@asynccontextmanager
async def _throttle_reading(gateway: ConnectedGateway, base_cost: int) -> AsyncIterator[None]:
    await gateway.read_throttle.consume(base_cost)
    initial_byte_count = gateway.connection.received_byte_count
    try:
        yield
    finally:
        byte_count = gateway.connection.received_byte_count - initial_byte_count
        # The cap keeps a burst of other messages from suspending the readings for long.
        gateway.read_throttle.charge(min(byte_count / BYTES_PER_READ_COST, READ_BURST))


async def _refresh_host(
    context: SyncContext, location_id: UUID, notification: Notification
) -> None:
    async with _throttle_reading(context.gateway, 1):
        host = await read_notified_host(context.create_client(), context.capabilities, notification)
    if host is None:
        # Only a complete reading records that a host has left.
        await refresh_state(context)
    else:
        await store_host(context.runtime, location_id, host)
