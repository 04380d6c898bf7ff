"""Writing the guest network to the gateway."""

from uuid import UUID

from trellis.core.events import Topic
from trellis.gateway.guest_network import disable_guest_network, enable_guest_network
from trellis.gateway.wifi import WifiCredentials
from trellis.locations.gateway_writes import Lease, hold_lease
from trellis.locations.models import GatewaySetting
from trellis.runtime import Runtime
from trellis.wifi.changes import CHANGE_TIMEOUT, list_possible_ssids
from trellis.wifi.models import GuestNetwork, NetworkKind, WifiChange
from trellis.wifi.networks import StoredNetworks, decrypt_credentials, find_networks, get_networks


async def restore_guest_network(runtime: Runtime, location_id: UUID) -> None:
    """Rewrite the stored guest network, or stop it if it is off."""
    async with hold_lease(
        runtime,
        location_id,
        GatewaySetting.GUEST_NETWORK,
        timeout_seconds=CHANGE_TIMEOUT.total_seconds(),
    ) as lease:
        async with runtime.database.read() as session:
            networks = await find_networks(session, location_id)
        guest = networks.guest if networks else None
        if networks and networks.is_guest_supported and _is_unconfirmed(lease):
            credentials = _get_broadcast_credentials(runtime, guest)
            is_isolated = await _write_guest_network(runtime, lease, networks, credentials)
            if guest:
                guest.is_isolated = is_isolated
        async with lease.commit() as session:
            if guest:
                session.add(guest)
    if guest:
        await runtime.events.publish(location_id, Topic.WIFI)


async def write_guest_change(runtime: Runtime, lease: Lease, change: WifiChange) -> bool:
    """Make the gateway match `change`, and return whether it confirms isolation."""
    async with runtime.database.read() as session:
        networks = await get_networks(session, change.location_id)
    guest = networks.guest
    credentials = _get_broadcast_credentials(runtime, change)
    # Writing a passphrase drops the guests, which a new end time must not do.
    is_unchanged = credentials == _get_broadcast_credentials(runtime, guest)
    if is_unchanged and not _is_unconfirmed(lease):
        return guest is not None and guest.is_isolated
    return await _write_guest_network(runtime, lease, networks, credentials)


def _is_unconfirmed(lease: Lease) -> bool:
    return GatewaySetting.GUEST_NETWORK in lease.earlier_marks


def _get_broadcast_credentials(
    runtime: Runtime, settings: GuestNetwork | WifiChange | None
) -> WifiCredentials | None:
    if settings is None or not settings.is_enabled:
        return None
    return decrypt_credentials(runtime.cipher, settings)


async def _write_guest_network(
    runtime: Runtime, lease: Lease, networks: StoredNetworks, credentials: WifiCredentials | None
) -> bool:
    """Broadcast `credentials`, or no guest network for None. Return whether it is isolated."""
    async with runtime.database.read() as session:
        ssids = await list_possible_ssids(
            session, lease.location.id, NetworkKind.GUEST, networks.guest
        )
    # The primary network may since have taken the name of a failed guest change.
    ssids.discard(networks.primary.ssid)
    if credentials is None:
        if ssids:
            await disable_guest_network(lease.start_write(), lease.capabilities, ssids)
        return False
    return await enable_guest_network(
        lease.start_write(),
        lease.capabilities,
        credentials,
        primary_ssid=networks.primary.ssid,
        obsolete_ssids=ssids - {credentials.ssid},
    )
