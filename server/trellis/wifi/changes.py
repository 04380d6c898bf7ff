"""Requesting a Wi-Fi change, and reading its status."""

from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.dependency_errors import DEPENDENCY_ERRORS
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.locations.access import Access
from trellis.locations.gateway_writes import get_connected_gateway
from trellis.locations.models import Location
from trellis.locations.service import lock_location
from trellis.runtime import Runtime
from trellis.wifi.models import (
    GuestNetwork,
    NetworkKind,
    WifiChange,
    WifiChangeFailure,
    WifiChangeStatus,
    WifiConfig,
)
from trellis.wifi.schemas import GuestChangeCreate, WifiChangeCreate, WifiChangeResponse

CHANGE_TIMEOUT = timedelta(seconds=60)
APPLY_JOB_NAME = "apply_wifi_change"

IS_PENDING = WifiChange.status == WifiChangeStatus.PENDING


async def request_setup_change(
    runtime: Runtime,
    access: Access,
    request: WifiChangeCreate,
    check_location: Callable[[Location], None],
) -> WifiChangeResponse:
    """Start setup's last step. `check_location` raises unless the location is at that step."""

    async def build_change(_session: AsyncSession, location: Location) -> WifiChange:
        check_location(location)
        return build_primary_change(runtime, request)

    return await start_change(runtime, access, request, build_change)


def build_primary_change(runtime: Runtime, request: WifiChangeCreate) -> WifiChange:
    return WifiChange(
        network=NetworkKind.PRIMARY,
        ssid=request.ssid,
        encrypted_password=runtime.cipher.encrypt(request.password),
    )


async def start_change(
    runtime: Runtime,
    access: Access,
    request: WifiChangeCreate | GuestChangeCreate,
    build_change: Callable[[AsyncSession, Location], Awaitable[WifiChange]],
) -> WifiChangeResponse:
    """Store a change and enqueue it. `build_change` validates it under the location's lock."""
    location_id, now = access.location.id, runtime.clock.now()
    # No job can run without Redis, so its outage refuses the change before anything is stored.
    await runtime.redis.ping()
    async with runtime.database.transaction() as session:
        location = await lock_location(session, location_id)
        if request.id and (earlier_change := await session.get(WifiChange, request.id)):
            is_same_ssid = request.ssid in (None, earlier_change.ssid)
            if earlier_change.location_id != location_id or not is_same_ssid:
                raise ApiError(ErrorCode.ID_CONFLICT, f"id {request.id} is already in use")
            return build_change_response(earlier_change, now)

        change = await build_change(session, location)
        await get_connected_gateway(session, location_id)
        is_own_change = WifiChange.location_id == location_id
        await fail_changes(
            session, WifiChangeFailure.GATEWAY_TIMEOUT, is_own_change, WifiChange.deadline_at <= now
        )
        if await session.scalar(select(WifiChange.id).where(is_own_change, IS_PENDING)):
            raise ApiError(ErrorCode.WIFI_CHANGE_PENDING, "Another Wi-Fi change is pending")

        change.id = request.id or uuid4()
        change.location_id = location_id
        change.requester_id = access.user_id
        change.created_at = now
        change.deadline_at = now + CHANGE_TIMEOUT
        session.add(change)
    # The commit has accepted the change, and `requeue_wifi_changes` makes up for a lost job.
    with suppress(*DEPENDENCY_ERRORS):
        await runtime.jobs.enqueue(APPLY_JOB_NAME, change_id=str(change.id))
    await runtime.events.publish(location_id, Topic.WIFI, Topic.SETUP)
    return build_change_response(change, now)


async def get_change(runtime: Runtime, location_id: UUID, change_id: UUID) -> WifiChangeResponse:
    async with runtime.database.read() as session:
        change = await session.get(WifiChange, change_id)
    if change is None or change.location_id != location_id:
        raise ApiError(ErrorCode.WIFI_CHANGE_NOT_FOUND, f"The location has no change {change_id}")
    return build_change_response(change, runtime.clock.now())


async def find_latest_change(
    session: AsyncSession, location_id: UUID, now: datetime
) -> WifiChangeResponse | None:
    change = await session.scalar(
        select(WifiChange)
        .where(WifiChange.location_id == location_id, WifiChange.network == NetworkKind.PRIMARY)
        .order_by(WifiChange.created_at.desc())
        .limit(1)
    )
    return build_change_response(change, now) if change else None


async def list_possible_ssids(
    session: AsyncSession,
    location_id: UUID,
    network: NetworkKind,
    stored: WifiConfig | GuestNetwork | None,
) -> set[str]:
    """Return the stored name, and the names that an interrupted change may have left behind."""
    query = select(WifiChange.ssid).where(
        WifiChange.location_id == location_id,
        WifiChange.network == network,
        WifiChange.status != WifiChangeStatus.APPLIED,
    )
    if stored is None:
        return set(await session.scalars(query))
    recent_ssids = await session.scalars(query.where(WifiChange.created_at >= stored.updated_at))
    return {stored.ssid, *recent_ssids}


async def fail_changes(
    session: AsyncSession, failure: WifiChangeFailure, *conditions: ColumnElement[bool]
) -> list[UUID]:
    """Fail the pending changes that meet `conditions`, and return their locations' ids."""
    location_ids = await session.scalars(
        update(WifiChange)
        .where(IS_PENDING, *conditions)
        .values(status=WifiChangeStatus.FAILED, failure=failure, encrypted_password=None)
        .returning(WifiChange.location_id)
    )
    return list(location_ids)


def build_change_response(change: WifiChange, now: datetime) -> WifiChangeResponse:
    response = WifiChangeResponse.model_validate(change)
    # The deadline holds even while no worker runs to record it.
    if change.status is WifiChangeStatus.PENDING and change.deadline_at <= now:
        response.status = WifiChangeStatus.FAILED
        response.failure = WifiChangeFailure.GATEWAY_TIMEOUT
    return response
