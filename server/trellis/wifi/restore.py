"""Writing the primary network's name and password to the gateway."""

from uuid import UUID

from trellis.gateway.wifi import WifiCredentials, apply_wifi_credentials
from trellis.locations.gateway_writes import Lease, hold_lease
from trellis.locations.models import GatewaySetting
from trellis.runtime import Runtime
from trellis.wifi.changes import CHANGE_TIMEOUT, list_possible_ssids
from trellis.wifi.models import GuestNetwork, NetworkKind, WifiConfig
from trellis.wifi.networks import decrypt_credentials


async def restore_wifi(runtime: Runtime, location_id: UUID) -> None:
    """Rewrite the stored credentials, which disconnects every wireless client."""
    async with hold_lease(
        runtime, location_id, GatewaySetting.WIFI, timeout_seconds=CHANGE_TIMEOUT.total_seconds()
    ) as lease:
        async with runtime.database.read() as session:
            config = await session.get(WifiConfig, location_id)
        # A change that held the lease meanwhile may have confirmed the credentials.
        if config and GatewaySetting.WIFI in lease.earlier_marks:
            await write_credentials(runtime, lease, decrypt_credentials(runtime.cipher, config))
        async with lease.commit():
            pass


async def write_credentials(runtime: Runtime, lease: Lease, credentials: WifiCredentials) -> None:
    location_id = lease.location.id
    async with runtime.database.read() as session:
        config = await session.get(WifiConfig, location_id)
        guest = await session.get(GuestNetwork, location_id)
        ssids = await list_possible_ssids(session, location_id, NetworkKind.PRIMARY, config)
    await apply_wifi_credentials(
        lease.start_write(),
        lease.capabilities,
        credentials,
        guest_ssid=guest.ssid if guest else None,
        obsolete_ssids=ssids - {credentials.ssid},
    )
