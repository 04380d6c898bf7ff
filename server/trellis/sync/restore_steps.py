"""Steps that write the stored settings back to a gateway."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, select, text, union

from trellis.equipment.models import Equipment
from trellis.equipment.release import complete_release
from trellis.gateway import written_paths
from trellis.locations.gateway_writes import is_lease_free, mark_unconfirmed
from trellis.locations.models import GatewaySetting, Location
from trellis.locations.time_zone import restore_time_zone
from trellis.pauses.enforcement import restore_access
from trellis.runtime import Runtime
from trellis.sync.context import SyncContext
from trellis.tuning.switch import restore_channels
from trellis.usp.errors import GatewayRefusedError
from trellis.wifi.guest import restore_guest_network
from trellis.wifi.restore import restore_wifi


@dataclass(frozen=True)
class Restorer:
    # Takes the location's lease, writes the stored value and clears the unconfirmed marker.
    restore: Callable[[Runtime, UUID], Awaitable[None]]
    owns_path: Callable[[str], bool]


# In order of restoration: schedules are in local time, and clients rejoin to the right policy.
RESTORERS = {
    GatewaySetting.TIME_ZONE: Restorer(restore_time_zone, written_paths.is_time_zone_path),
    GatewaySetting.ACCESS: Restorer(restore_access, written_paths.is_access_path),
    GatewaySetting.WIFI: Restorer(restore_wifi, written_paths.is_wifi_credentials_path),
    GatewaySetting.GUEST_NETWORK: Restorer(
        restore_guest_network, written_paths.is_guest_network_path
    ),
    GatewaySetting.CHANNELS: Restorer(restore_channels, written_paths.is_channel_path),
}

# While the lease is held, the markers may belong to a write that is still in progress.
NEEDS_RESTORE = and_(
    # A literal, so that the planner can use the partial index.
    Location.unconfirmed_settings != text("'{}'"),
    is_lease_free(bindparam("now")),
)
UNCONFIRMED_SETTINGS_QUERY = select(Location.unconfirmed_settings).where(
    Location.id == bindparam("location_id"), NEEDS_RESTORE
)


def find_written_settings(paths: Iterable[str]) -> set[GatewaySetting]:
    return {
        setting
        for path in paths
        for setting, restorer in RESTORERS.items()
        if restorer.owns_path(path)
    }


async def list_gateways_to_restore(runtime: Runtime, process_id: UUID) -> list[UUID]:
    """Return the IDs of the process's gateways that have unconfirmed settings or a release."""
    gateways = select(Equipment.id).where(Equipment.process_id == process_id)
    query = union(
        gateways.join(Location).where(NEEDS_RESTORE),
        gateways.where(Equipment.is_release_pending),
    )
    async with runtime.database.read() as session:
        return list(await session.scalars(query, {"now": runtime.clock.now()}))


async def restore_unconfirmed_settings(context: SyncContext) -> None:
    """Restore every setting that the gateway accepts, then raise the first refusal."""
    runtime, location_id = context.runtime, context.location_id
    if context.is_release_pending:
        await complete_release(runtime, context.gateway.equipment_id)
    if location_id is None:
        return
    refusals = []
    unconfirmed_settings = await _load_unconfirmed_settings(runtime, location_id)
    for setting, restorer in RESTORERS.items():
        if setting in unconfirmed_settings:
            try:
                await restorer.restore(runtime, location_id)
            except GatewayRefusedError as error:
                refusals.append(error)
            # Restoring one setting can confirm another.
            unconfirmed_settings = await _load_unconfirmed_settings(runtime, location_id)
    if refusals:
        raise refusals[0]


async def mark_late_writes(context: SyncContext) -> None:
    """A write that was applied after its call failed may have overwritten the restored value."""
    settings = set(context.gateway.late_written_settings)
    await context.mark_for_restore(*settings)
    context.gateway.late_written_settings -= settings


async def mark_gateway_settings(
    runtime: Runtime, equipment_id: UUID, settings: Iterable[GatewaySetting]
) -> None:
    """Mark `settings` as unconfirmed at the gateway's location, if it has one."""
    query = select(Equipment.location_id).where(Equipment.id == equipment_id)
    async with runtime.database.transaction() as session:
        if location_id := await session.scalar(query):
            await mark_unconfirmed(session, location_id, *settings)


async def _load_unconfirmed_settings(runtime: Runtime, location_id: UUID) -> list[str]:
    parameters = {"location_id": location_id, "now": runtime.clock.now()}
    async with runtime.database.read_columns() as connection:
        return await connection.scalar(UNCONFIRMED_SETTINGS_QUERY, parameters) or []
