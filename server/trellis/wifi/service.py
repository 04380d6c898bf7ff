"""Validating the changes that admins request after setup."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.errors import ApiError, ErrorCode
from trellis.locations.access import Access
from trellis.locations.models import Location
from trellis.runtime import Runtime
from trellis.wifi.changes import build_primary_change, start_change
from trellis.wifi.guest_defaults import generate_guest_password
from trellis.wifi.models import GuestNetwork, NetworkKind, WifiChange
from trellis.wifi.networks import get_networks
from trellis.wifi.schemas import GuestChangeCreate, WifiChangeCreate, WifiChangeResponse


async def request_primary_change(
    runtime: Runtime, access: Access, request: WifiChangeCreate
) -> WifiChangeResponse:
    async def build_change(session: AsyncSession, _location: Location) -> WifiChange:
        networks = await get_networks(session, access.location.id)
        if networks.guest:
            _require_different_ssids(request.ssid, networks.guest.ssid)
        return build_primary_change(runtime, request)

    return await start_change(runtime, access, request, build_change)


async def request_guest_change(
    runtime: Runtime, access: Access, request: GuestChangeCreate
) -> WifiChangeResponse:
    async def build_change(session: AsyncSession, _location: Location) -> WifiChange:
        networks = await get_networks(session, access.location.id)
        if not networks.is_guest_supported:
            raise ApiError(ErrorCode.GUEST_NETWORK_UNSUPPORTED, "The gateway has no guest network")
        ssid = request.ssid or networks.guest_ssid
        _require_different_ssids(networks.primary.ssid, ssid)

        guest = networks.guest
        is_enabled = request.is_enabled
        if is_enabled is None:
            is_enabled = guest is not None and guest.is_enabled
        return WifiChange(
            network=NetworkKind.GUEST,
            ssid=ssid,
            encrypted_password=(
                guest.encrypted_password
                if guest and not request.regenerate_password
                else runtime.cipher.encrypt(generate_guest_password())
            ),
            is_enabled=is_enabled,
            ends_at=_resolve_end_time(request, guest, runtime.clock.now()) if is_enabled else None,
        )

    return await start_change(runtime, access, request, build_change)


def _resolve_end_time(
    request: GuestChangeCreate, guest: GuestNetwork | None, now: datetime
) -> datetime | None:
    if "ends_at" not in request.model_fields_set:
        return guest.ends_at if guest else None
    if request.ends_at and request.ends_at <= now:
        raise ApiError(ErrorCode.END_TIME_PASSED, f"endsAt must be after {now.isoformat()}")
    return request.ends_at


def _require_different_ssids(primary_ssid: str, guest_ssid: str) -> None:
    if primary_ssid == guest_ssid:
        raise ApiError(ErrorCode.SSID_IN_USE, "The primary and the guest ssid must differ")
