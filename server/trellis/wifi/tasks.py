from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.events import Topic
from trellis.equipment.models import Equipment
from trellis.equipment.release import complete_release
from trellis.jobs import define_job
from trellis.locations.gateway_writes import (
    Lease,
    get_connected_gateway,
    hold_lease,
    is_lease_free,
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

CHANGE_RETENTION = timedelta(days=30)
REQUEUE_INTERVAL = timedelta(seconds=5)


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


@define_job(interval=REQUEUE_INTERVAL)
async def requeue_wifi_changes(runtime: Runtime) -> None:
    """Enqueue the pending changes that no job is applying: theirs was lost or interrupted."""
    now = runtime.clock.now()
    query = select(WifiChange.id).where(
        IS_PENDING,
        WifiChange.created_at <= now - REQUEUE_INTERVAL,
        WifiChange.deadline_at > now,
        WifiChange.location_id == Location.id,
        is_lease_free(now),
    )
    async with runtime.database.read() as session:
        change_ids = (await session.scalars(query)).all()
    for change_id in change_ids:
        await runtime.jobs.enqueue(apply_wifi_change.name, change_id=str(change_id))


@define_job(interval=timedelta(seconds=5))
async def expire_wifi_changes(runtime: Runtime) -> None:
    is_overdue = WifiChange.deadline_at <= runtime.clock.now()
    async with runtime.database.transaction() as session:
        location_ids = await fail_changes(session, WifiChangeFailure.GATEWAY_TIMEOUT, is_overdue)
    for location_id in location_ids:
        await runtime.events.publish(location_id, Topic.WIFI, Topic.SETUP)


@define_job(interval=timedelta(seconds=5))
async def end_guest_networks(runtime: Runtime) -> None:
    """Turn off the guest networks whose end time has come. `sync` writes that to the gateway."""
    is_due = GuestNetwork.ends_at <= runtime.clock.now()
    async with runtime.database.transaction() as session:
        result = await session.scalars(
            select(Location.id)
            .join(GuestNetwork)
            .where(is_due)
            .with_for_update(of=Location, key_share=True, skip_locked=True)
        )
        location_ids = result.all()
        for location_id in location_ids:
            await session.execute(
                update(GuestNetwork)
                .where(GuestNetwork.location_id == location_id, is_due)
                .values(is_enabled=False, is_isolated=False, ends_at=None)
            )
            await mark_unconfirmed(session, location_id, GatewaySetting.GUEST_NETWORK)
    for location_id in location_ids:
        await runtime.events.publish(location_id, Topic.WIFI)


@define_job(interval=timedelta(hours=1))
async def delete_old_wifi_changes(runtime: Runtime) -> None:
    async with runtime.database.transaction() as session:
        await session.execute(
            delete(WifiChange).where(
                WifiChange.created_at < runtime.clock.now() - CHANGE_RETENTION,
                WifiChange.location_id == Location.id,
                # A restore needs the names that interrupted changes may have left on the gateway.
                Location.unconfirmed_settings == [],
            )
        )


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
