from datetime import datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.accounts.models import User
from trellis.activity.models import ActivityAction
from trellis.activity.recording import ActivityRecorder
from trellis.core.errors import ApiError, ErrorCode
from trellis.devices.models import Device
from trellis.locations.access import Access
from trellis.locations.layout import Layout
from trellis.locations.models import AdminMembership, AdminRole, Location, LocationStatus
from trellis.locations.schemas import LocationCreate, LocationResponse
from trellis.locations.utc_offsets import list_utc_offset_periods
from trellis.runtime import Runtime
from trellis.usp.errors import GatewayOfflineError

MAX_LOCATIONS_PER_USER = 50

DEVICE_COUNTS = (
    select(
        func.count().label("device_count"),
        func.count().filter(Device.online).label("online_device_count"),
    )
    .where(Device.location_id == Location.id)
    .lateral()
)
LOCATIONS_QUERY = (
    select(
        Location,
        AdminMembership.role,
        DEVICE_COUNTS.c.device_count,
        DEVICE_COUNTS.c.online_device_count,
    )
    .join(AdminMembership, AdminMembership.location_id == Location.id)
    .join(DEVICE_COUNTS, true())
    .order_by(AdminMembership.added_at, Location.id)
)


async def list_locations(runtime: Runtime, user_id: UUID) -> list[LocationResponse]:
    async with runtime.database.read() as session:
        rows = await session.execute(LOCATIONS_QUERY.where(AdminMembership.user_id == user_id))
    now = runtime.clock.now()
    return [build_location_response(*row, now) for row in rows]


async def get_location(runtime: Runtime, user_id: UUID, location_id: UUID) -> LocationResponse:
    query = LOCATIONS_QUERY.where(AdminMembership.user_id == user_id, Location.id == location_id)
    async with runtime.database.read() as session:
        row = (await session.execute(query)).one_or_none()
    if row is None:
        raise create_not_found_error(location_id)
    return build_location_response(*row, runtime.clock.now())


async def create_location(
    runtime: Runtime, user_id: UUID, request: LocationCreate
) -> LocationResponse:
    location_id = request.id or uuid4()
    now = runtime.clock.now()
    values = {"name": request.name, "time_zone": request.time_zone}
    async with runtime.database.transaction() as session:
        await require_location_capacity(session, user_id, location_id)
        # The user may have corrected the name before retrying a request whose answer was lost.
        stored_id = await session.scalar(
            insert(Location)
            .values(id=location_id, owner_id=user_id, created_at=now, **values)
            .on_conflict_do_update(
                index_elements=[Location.id],
                set_=values,
                where=(Location.owner_id == user_id) & (Location.status == LocationStatus.SETUP),
            )
            .returning(Location.id)
        )
        if stored_id is None:
            raise ApiError(ErrorCode.ID_CONFLICT, f"id {location_id} is already in use")
        new_owner_id = await session.scalar(
            insert(AdminMembership)
            .values(location_id=location_id, user_id=user_id, role=AdminRole.OWNER, added_at=now)
            .on_conflict_do_nothing()
            .returning(AdminMembership.user_id)
        )
        if new_owner_id:
            activity = ActivityRecorder(location_id, user_id, runtime.clock)
            activity.record(session, ActivityAction.SETUP_STARTED)
    await runtime.events.publish_access_change(user_id)
    return await get_location(runtime, user_id, location_id)


async def require_location_capacity(
    session: AsyncSession, user_id: UUID, location_id: UUID
) -> None:
    """Check that the user can join `location_id`. The user's row stays locked until the commit."""
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
    other_count = await session.scalar(
        select(func.count()).where(
            AdminMembership.user_id == user_id, AdminMembership.location_id != location_id
        )
    )
    if (other_count or 0) >= MAX_LOCATIONS_PER_USER:
        raise ApiError(
            ErrorCode.LOCATION_LIMIT_REACHED,
            f"A user can have at most {MAX_LOCATIONS_PER_USER} locations",
        )


async def lock_location_if_present(session: AsyncSession, location_id: UUID) -> Location | None:
    """Serialize a transaction with the location's others. Lock this row before any other."""
    # FOR NO KEY UPDATE, which does not block the insertion of rows that refer to the location.
    return await session.get(Location, location_id, with_for_update={"key_share": True})


async def lock_location(session: AsyncSession, location_id: UUID) -> Location:
    location = await lock_location_if_present(session, location_id)
    if location is None:
        raise create_not_found_error(location_id)
    return location


async def lock_owned_location(session: AsyncSession, access: Access) -> Location:
    """Check the owner under the lock, since a transfer may have completed after `access`."""
    location = await lock_location(session, access.location.id)
    if location.owner_id != access.user_id:
        raise ApiError(ErrorCode.OWNER_ONLY, f"User {access.user_id} does not own the location")
    return location


def require_setup_complete(location: Location) -> None:
    if location.status is LocationStatus.SETUP:
        raise ApiError(ErrorCode.SETUP_STEP_SKIPPED, f"Location {location.id} is still in setup")


def require_not_offline(location: Location) -> None:
    """Keep an offline location read-only, also for changes that need no gateway."""
    if location.status is LocationStatus.OFFLINE:
        raise GatewayOfflineError(f"Location {location.id} is offline")


def build_location_response(
    location: Location, role: AdminRole, device_count: int, online_device_count: int, now: datetime
) -> LocationResponse:
    return LocationResponse(
        id=location.id,
        name=location.name,
        owner_id=location.owner_id,
        role=role,
        status=location.status,
        offline_since=location.offline_since,
        setup_step=location.setup_step,
        layout=parse_layout(location),
        time_zone=location.time_zone,
        utc_offset_periods=list_utc_offset_periods(ZoneInfo(location.time_zone), now.year),
        device_count=device_count,
        online_device_count=online_device_count,
        latest_speed=location.latest_speed,
        created_at=location.created_at,
    )


def parse_layout(location: Location) -> Layout | None:
    return Layout.model_validate(location.layout) if location.layout else None


def create_not_found_error(location_id: UUID) -> ApiError:
    return ApiError(ErrorCode.LOCATION_NOT_FOUND, f"No location has locationId {location_id}")
