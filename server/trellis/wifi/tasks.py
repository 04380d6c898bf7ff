from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from trellis.core.events import Topic
from trellis.jobs import define_job
from trellis.locations.gateway_writes import (
    is_lease_free,
    mark_unconfirmed,
)
from trellis.locations.models import GatewaySetting, Location
from trellis.runtime import Runtime
from trellis.wifi.changes import IS_PENDING, fail_changes
from trellis.wifi.execution import execute_change
from trellis.wifi.models import (
    GuestNetwork,
    WifiChange,
    WifiChangeFailure,
)

CHANGE_RETENTION = timedelta(days=30)
REQUEUE_INTERVAL = timedelta(seconds=5)


@define_job(queue="slow")
async def apply_wifi_change(runtime: Runtime, change_id: str) -> None:
    await execute_change(runtime, UUID(change_id))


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
