"""Applying a pending change to the gateway, and storing its outcome."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.events import Topic
from trellis.equipment.models import Equipment
from trellis.equipment.release import complete_release
from trellis.locations.gateway_writes import (
    Lease,
    get_connected_gateway,
    hold_lease,
    mark_unconfirmed,
)
from trellis.locations.models import GatewaySetting, Location, LocationStatus
from trellis.runtime import Runtime
from trellis.usp.errors import GatewayError, GatewayOfflineError, GatewayTimeoutError
from trellis.wifi.activity import record_change
from trellis.wifi.changes import IS_PENDING, fail_changes
from trellis.wifi.guest import write_guest_change
from trellis.wifi.models import (
    GuestNetwork,
    NetworkKind,
    WifiChange,
    WifiChangeFailure,
    WifiChangeStatus,
    WifiConfig,
)
from trellis.wifi.networks import decrypt_credentials
from trellis.wifi.restore import write_credentials


async def execute_change(runtime: Runtime, change_id: UUID) -> None:
    change = await _find_pending_change(runtime, change_id)
    if change is None:
        return
    try:
        await _apply_change(runtime, change)
    except GatewayError as error:
        async with runtime.database.transaction() as session:
            await fail_changes(session, _classify_failure(error), WifiChange.id == change.id)
    await runtime.events.publish(change.location_id, Topic.WIFI, Topic.SETUP, Topic.LOCATION)


async def _find_pending_change(runtime: Runtime, change_id: UUID) -> WifiChange | None:
    async with runtime.database.read() as session:
        return await session.scalar(
            select(WifiChange).where(
                WifiChange.id == change_id, IS_PENDING, WifiChange.deadline_at > runtime.clock.now()
            )
        )


async def _apply_change(runtime: Runtime, change: WifiChange) -> None:
    async with runtime.database.read() as session:
        gateway = await get_connected_gateway(session, change.location_id)
    await complete_release(runtime, gateway.id)

    is_guest = change.network is NetworkKind.GUEST
    async with hold_lease(
        runtime,
        change.location_id,
        GatewaySetting.GUEST_NETWORK if is_guest else GatewaySetting.WIFI,
        timeout_seconds=(change.deadline_at - runtime.clock.now()).total_seconds(),
    ) as lease:
        # A second delivery of this job may have finished while this one waited for the lease.
        if await _find_pending_change(runtime, change.id) is None:
            return
        settings = await _write_change(runtime, lease, change)
        async with lease.commit() as session:
            now = runtime.clock.now()
            await _mark_applied(session, change, now)
            await record_change(runtime, session, change)
            settings.updated_at = now
            await session.merge(settings)
            if lease.location.status is LocationStatus.SETUP:
                await _activate_location(session, lease.location, lease.gateway, now)


async def _write_change(
    runtime: Runtime, lease: Lease, change: WifiChange
) -> WifiConfig | GuestNetwork:
    """Write `change` to the gateway, and return the settings to store."""
    values = {
        "location_id": change.location_id,
        "ssid": change.ssid,
        # The change may have been read before a key rotation reached its row.
        "encrypted_password": runtime.cipher.rotate(str(change.encrypted_password)),
    }
    if change.network is NetworkKind.PRIMARY:
        await write_credentials(runtime, lease, decrypt_credentials(runtime.cipher, change))
        return WifiConfig(**values)
    is_isolated = await write_guest_change(runtime, lease, change)
    return GuestNetwork(
        **values, is_enabled=change.is_enabled, is_isolated=is_isolated, ends_at=change.ends_at
    )


async def _mark_applied(session: AsyncSession, change: WifiChange, now: datetime) -> None:
    applied_id = await session.scalar(
        update(WifiChange)
        .where(WifiChange.id == change.id, IS_PENDING, WifiChange.deadline_at > now)
        .values(status=WifiChangeStatus.APPLIED, encrypted_password=None)
        .returning(WifiChange.id)
    )
    # The app has been told of the failure, so the previous credentials must be restored.
    if applied_id is None:
        raise GatewayTimeoutError(f"Wi-Fi change {change.id} was answered after its deadline")


async def _activate_location(
    session: AsyncSession, location: Location, gateway: Equipment, now: datetime
) -> None:
    await session.refresh(gateway)
    if gateway.location_id != location.id:
        raise GatewayOfflineError(f"Location {location.id} released its gateway during the change")
    location.status = LocationStatus.ONLINE
    location.activated_at = now
    # Restoring a setting makes `sync` read the hosts, which the location now starts to store.
    await mark_unconfirmed(session, location.id, GatewaySetting.TIME_ZONE)


def _classify_failure(error: GatewayError) -> WifiChangeFailure:
    if isinstance(error, GatewayOfflineError):
        return WifiChangeFailure.GATEWAY_OFFLINE
    if isinstance(error, GatewayTimeoutError):
        return WifiChangeFailure.GATEWAY_TIMEOUT
    return WifiChangeFailure.GATEWAY_REFUSED
