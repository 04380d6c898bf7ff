"""The setup wizard's progress. Any reached step can be repeated; none can be skipped."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from enum import IntEnum
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.activity.models import ActivityAction
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.equipment.claims import (
    claim_equipment,
    count_claim_attempt,
    lock_claimable_equipment,
    release_equipment,
)
from trellis.equipment.models import Equipment, Node, NodeRole
from trellis.equipment.schemas import ClaimRequest
from trellis.locations.access import Access
from trellis.locations.deletion import delete_location, publish_deletion
from trellis.locations.editing import rename_location, set_layout
from trellis.locations.gateway_writes import IS_GATEWAY_READY, mark_unconfirmed
from trellis.locations.layout import Layout, compute_layout_advice
from trellis.locations.models import GatewaySetting, Location, LocationStatus
from trellis.locations.schemas import SetupGateway, SetupResponse
from trellis.locations.service import (
    create_not_found_error,
    lock_location,
    lock_owned_location,
    parse_layout,
)
from trellis.runtime import Runtime
from trellis.wifi.changes import find_latest_change, request_setup_change
from trellis.wifi.schemas import WifiChangeCreate, WifiChangeResponse


class SetupStep(IntEnum):
    NAME = 1
    SCAN = 2
    CLAIM = 3
    LAYOUT = 4
    COAX = 5
    POWER = 6
    LED = 7
    WIFI = 8


async def get_setup(runtime: Runtime, location_id: UUID) -> SetupResponse:
    async with runtime.database.read() as session:
        # Read first, so that an applied change is never shown beside an incomplete setup.
        wifi_change = await find_latest_change(session, location_id, runtime.clock.now())
        location = await session.get(Location, location_id)
        gateway = await _find_gateway(session, location_id)
    if location is None:
        raise create_not_found_error(location_id)
    layout = parse_layout(location)
    return SetupResponse(
        name=location.name,
        step=location.setup_step,
        is_complete=location.status is not LocationStatus.SETUP,
        gateway=gateway,
        layout=layout,
        advice=compute_layout_advice(layout) if layout else None,
        wifi_change=wifi_change,
    )


async def save_name(runtime: Runtime, access: Access, name: str) -> None:
    async with _complete_step(runtime, access.location.id, SetupStep.NAME) as (session, location):
        rename_location(session, access, location, name)


async def save_step(runtime: Runtime, location_id: UUID, reached_step: int) -> None:
    async with _complete_step(runtime, location_id, SetupStep(reached_step - 1)):
        pass


async def save_layout(runtime: Runtime, access: Access, layout: Layout) -> None:
    async with _complete_step(runtime, access.location.id, SetupStep.LAYOUT) as (session, location):
        set_layout(session, access, location, layout)


async def claim_gateway(runtime: Runtime, access: Access, label: ClaimRequest) -> None:
    await count_claim_attempt(runtime, access.user_id)
    # The scan stores nothing on the server, so a claim completes both it and its confirmation.
    async with _complete_step(runtime, access.location.id, SetupStep.SCAN) as (session, location):
        gateway = await lock_claimable_equipment(session, location.id, label, NodeRole.GATEWAY)
        if gateway.location_id is None:
            await reset_setup(session, location)
            now = runtime.clock.now()
            claim_equipment(gateway, location.id, now)
            session.add(
                Node(
                    location_id=location.id,
                    mac=gateway.mac,
                    serial=gateway.serial,
                    role=NodeRole.GATEWAY,
                    name="Gateway",
                    created_at=now,
                )
            )
            await mark_unconfirmed(session, location.id, GatewaySetting.TIME_ZONE)
            access.activity.record(session, ActivityAction.GATEWAY_CLAIMED)
        location.setup_step = max(location.setup_step, SetupStep.LAYOUT)


async def start_wifi_step(
    runtime: Runtime, access: Access, request: WifiChangeCreate
) -> WifiChangeResponse:
    return await request_setup_change(
        runtime, access, request, lambda location: _require_step(location, SetupStep.WIFI)
    )


async def discard_setup(runtime: Runtime, access: Access) -> None:
    async with runtime.database.transaction() as session:
        location = await lock_owned_location(session, access)
        _require_setup_incomplete(location)
        member_ids = await delete_location(session, location)
    await publish_deletion(runtime, location.id, member_ids)


async def reset_setup(session: AsyncSession, location: Location) -> None:
    """Release the location's equipment and return to the scan."""
    await release_equipment(session, location.id)
    await session.execute(delete(Node).where(Node.location_id == location.id))
    location.setup_step = SetupStep.SCAN


@asynccontextmanager
async def _complete_step(
    runtime: Runtime, location_id: UUID, step: SetupStep
) -> AsyncIterator[tuple[AsyncSession, Location]]:
    async with runtime.database.transaction() as session:
        location = await lock_location(session, location_id)
        _require_step(location, step)
        yield session, location
        location.setup_step = max(location.setup_step, step + 1)
    await runtime.events.publish(location_id, Topic.LOCATION, Topic.SETUP)


def _require_setup_incomplete(location: Location) -> None:
    if location.status is not LocationStatus.SETUP:
        raise ApiError(ErrorCode.SETUP_COMPLETE, f"Location {location.id} is already set up")


def _require_step(location: Location, step: SetupStep) -> None:
    _require_setup_incomplete(location)
    if location.setup_step < step:
        raise ApiError(
            ErrorCode.SETUP_STEP_SKIPPED,
            f"setupStep is {location.setup_step}, so step {step} cannot be completed yet",
        )


async def _find_gateway(session: AsyncSession, location_id: UUID) -> SetupGateway | None:
    result = await session.execute(
        select(Equipment.mac, Equipment.serial, IS_GATEWAY_READY, Node.led_state)
        .join(Node, (Node.location_id == Equipment.location_id) & (Node.role == Equipment.role))
        .where(Equipment.location_id == location_id, Equipment.role == NodeRole.GATEWAY)
    )
    if (row := result.one_or_none()) is None:
        return None
    mac, serial, is_connected, led_state = row
    return SetupGateway(
        mac=mac,
        serial=serial,
        is_connected=is_connected,
        led_state=led_state if is_connected else None,
    )
