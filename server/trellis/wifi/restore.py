"""Writing the primary network's name and password to the gateway."""

from uuid import UUID

from sqlalchemy import select

from trellis.gateway.wifi import WifiCredentials, apply_wifi_credentials
from trellis.locations.gateway_writes import Lease, hold_lease
from trellis.locations.models import GatewaySetting
from trellis.runtime import Runtime
from trellis.wifi.changes import CHANGE_TIMEOUT
from trellis.wifi.models import WifiChange, WifiChangeStatus, WifiConfig


async def restore_wifi(runtime: Runtime, location_id: UUID) -> None:
    """Rewrite the stored credentials, which disconnects every wireless client."""
    async with hold_lease(
        runtime, location_id, GatewaySetting.WIFI, timeout_seconds=CHANGE_TIMEOUT.total_seconds()
    ) as lease:
        async with runtime.database.read() as session:
            config = await session.get(WifiConfig, location_id)
        # A change that held the lease meanwhile may have confirmed the credentials.
        if config and GatewaySetting.WIFI in lease.earlier_marks:
            password = runtime.cipher.decrypt(config.encrypted_password)
            await write_credentials(runtime, lease, WifiCredentials(config.ssid, password))
        async with lease.commit():
            pass


async def write_credentials(runtime: Runtime, lease: Lease, credentials: WifiCredentials) -> None:
    obsolete_ssids = await _list_possible_ssids(runtime, lease.location.id)
    await apply_wifi_credentials(
        lease.start_write(),
        lease.capabilities,
        credentials,
        obsolete_ssids=obsolete_ssids - {credentials.ssid},
    )


async def _list_possible_ssids(runtime: Runtime, location_id: UUID) -> set[str]:
    """Return the stored name, and the names that an interrupted change may have left behind."""
    query = select(WifiChange.ssid).where(
        WifiChange.location_id == location_id, WifiChange.status != WifiChangeStatus.APPLIED
    )
    async with runtime.database.read() as session:
        config = await session.get(WifiConfig, location_id)
        if config is None:
            return set(await session.scalars(query))
        recent_ssids = await session.scalars(
            query.where(WifiChange.created_at >= config.updated_at)
        )
        return {config.ssid, *recent_ssids}
