"""Reading a location's stored networks."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.encryption import Cipher
from trellis.core.errors import ApiError, ErrorCode
from trellis.equipment.models import Equipment, NodeRole
from trellis.gateway.broadcast import SecurityProtocol
from trellis.gateway.state import Band
from trellis.gateway.wifi import WifiCredentials
from trellis.runtime import Runtime
from trellis.wifi.guest_defaults import suggest_guest_ssid
from trellis.wifi.models import GuestNetwork, WifiChange, WifiConfig
from trellis.wifi.schemas import GuestNetworkResponse, WifiResponse


@dataclass(frozen=True)
class StoredNetworks:
    primary: WifiConfig
    # None until the guest network is first changed.
    guest: GuestNetwork | None
    is_guest_supported: bool

    @property
    def guest_ssid(self) -> str:
        return self.guest.ssid if self.guest else suggest_guest_ssid(self.primary.ssid)


async def find_networks(session: AsyncSession, location_id: UUID) -> StoredNetworks | None:
    """Return None while the location is in setup."""
    result = await session.execute(
        select(WifiConfig, GuestNetwork, Equipment.capabilities["has_guest_network"].as_boolean())
        .outerjoin(GuestNetwork, GuestNetwork.location_id == WifiConfig.location_id)
        .outerjoin(
            Equipment,
            (Equipment.location_id == WifiConfig.location_id)
            & (Equipment.role == NodeRole.GATEWAY),
        )
        .where(WifiConfig.location_id == location_id)
    )
    row = result.one_or_none()
    if row is None:
        return None
    primary, guest, has_guest_network = row
    # A replacement gateway has no capabilities before its first connection.
    return StoredNetworks(primary, guest, is_guest_supported=has_guest_network is not False)


async def get_networks(session: AsyncSession, location_id: UUID) -> StoredNetworks:
    networks = await find_networks(session, location_id)
    if networks is None:
        raise ApiError(ErrorCode.SETUP_STEP_SKIPPED, f"Location {location_id} is still in setup")
    return networks


def decrypt_credentials(
    cipher: Cipher, row: WifiConfig | GuestNetwork | WifiChange
) -> WifiCredentials:
    return WifiCredentials(row.ssid, cipher.decrypt(str(row.encrypted_password)))


async def read_credentials(runtime: Runtime, location_id: UUID) -> list[WifiCredentials]:
    """Return the credentials of the primary network, and of the guest network while it is on."""
    async with runtime.database.read() as session:
        networks = await get_networks(session, location_id)
    credentials = [decrypt_credentials(runtime.cipher, networks.primary)]
    if networks.guest and networks.guest.is_enabled:
        credentials.append(decrypt_credentials(runtime.cipher, networks.guest))
    return credentials


async def get_wifi(runtime: Runtime, location_id: UUID) -> WifiResponse:
    async with runtime.database.read() as session:
        networks = await get_networks(session, location_id)
    primary = networks.primary
    return WifiResponse(
        ssid=primary.ssid,
        password=runtime.cipher.decrypt(primary.encrypted_password),
        updated_at=primary.updated_at,
        security_protocols=[SecurityProtocol(value) for value in primary.security_protocols],
        bands=[Band(value) for value in primary.bands],
        guest=_build_guest_response(runtime.cipher, networks),
    )


def _build_guest_response(cipher: Cipher, networks: StoredNetworks) -> GuestNetworkResponse | None:
    if not networks.is_guest_supported:
        return None
    guest = networks.guest
    if guest is None:
        return GuestNetworkResponse(
            ssid=networks.guest_ssid,
            password=None,
            is_enabled=False,
            is_isolated=False,
            ends_at=None,
        )
    return GuestNetworkResponse(
        ssid=guest.ssid,
        password=cipher.decrypt(guest.encrypted_password),
        is_enabled=guest.is_enabled,
        is_isolated=guest.is_isolated,
        ends_at=guest.ends_at,
    )
