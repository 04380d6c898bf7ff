from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.events import Topic
from trellis.equipment.models import Equipment
from trellis.equipment.release import complete_release
from trellis.gateway.wifi import WifiCredentials
from trellis.jobs import define_job
from trellis.locations.gateway_writes import get_connected_gateway, hold_lease, mark_unconfirmed
from trellis.locations.models import GatewaySetting, Location, LocationStatus
from trellis.runtime import Runtime
from trellis.usp.errors import GatewayError, GatewayOfflineError, GatewayTimeoutError
from trellis.wifi.changes import IS_PENDING, fail_changes
from trellis.wifi.models import WifiChange, WifiChangeFailure, WifiChangeStatus, WifiConfig
from trellis.wifi.restore import write_credentials


@define_job(queue="slow")
async def apply_wifi_change(runtime: Runtime, change_id: str) -> None:
    change = await _find_pending_change(runtime, UUID(change_id))
    if change is None:
        return
    try:
        await _apply_change(runtime, change)
    except GatewayError as error:
        async with runtime.database.transaction() as session:
            await fail_changes(session, _classify_failure(error), WifiChange.id == change.id)
    await runtime.events.publish(change.location_id, Topic.WIFI, Topic.SETUP, Topic.LOCATION)


@define_job(interval=timedelta(seconds=5))
async def expire_wifi_changes(runtime: Runtime) -> None:
    is_overdue = WifiChange.deadline_at <= runtime.clock.now()
    async with runtime.database.transaction() as session:
        location_ids = await fail_changes(session, WifiChangeFailure.GATEWAY_TIMEOUT, is_overdue)
    for location_id in location_ids:
        await runtime.events.publish(location_id, Topic.WIFI, Topic.SETUP)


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

    timeout_seconds = (change.deadline_at - runtime.clock.now()).total_seconds()
    async with hold_lease(
        runtime, change.location_id, GatewaySetting.WIFI, timeout_seconds=timeout_seconds
    ) as lease:
        # A second delivery of this job may have finished while this one waited for the lease.
        if await _find_pending_change(runtime, change.id) is None:
            return
        password = runtime.cipher.decrypt(str(change.encrypted_password))
        await write_credentials(runtime, lease, WifiCredentials(change.ssid, password))
        async with lease.commit() as session:
            now = runtime.clock.now()
            await _store_applied_change(session, change, now)
            if lease.location.status is LocationStatus.SETUP:
                await _activate_location(session, lease.location, lease.gateway, now)


async def _store_applied_change(session: AsyncSession, change: WifiChange, now: datetime) -> None:
    config = WifiConfig(
        location_id=change.location_id,
        ssid=change.ssid,
        encrypted_password=change.encrypted_password,
        updated_at=now,
    )
    applied_id = await session.scalar(
        update(WifiChange)
        .where(WifiChange.id == change.id, IS_PENDING, WifiChange.deadline_at > now)
        .values(status=WifiChangeStatus.APPLIED, encrypted_password=None)
        .returning(WifiChange.id)
    )
    # The app has been told of the failure, so the previous credentials must be restored.
    if applied_id is None:
        raise GatewayTimeoutError(f"Wi-Fi change {change.id} was answered after its deadline")
    await session.merge(config)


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
