"""The one membership check that every route under /locations/{locationId} passes."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy import and_, bindparam, select

from trellis.activity.recording import ActivityRecorder
from trellis.auth.dependencies import BearerToken
from trellis.auth.models import UserSession
from trellis.auth.sessions import IS_CURRENT_SESSION, build_session_parameters, record_session_use
from trellis.core.errors import ApiError, ErrorCode
from trellis.locations.models import AdminMembership, AdminRole, Location
from trellis.runtime import RuntimeDependency

LOCATION_COLUMNS = Location.__table__.columns

# One statement reads the session, the membership and the location. The joins are outer, so that
# an invalid token (no row) differs from a non-member (a row without a location).
SELECT_ACCESS = (
    select(UserSession.user_id, UserSession.last_used_at, AdminMembership.role, *LOCATION_COLUMNS)
    .select_from(UserSession)
    .outerjoin(
        AdminMembership,
        and_(
            AdminMembership.user_id == UserSession.user_id,
            AdminMembership.location_id == bindparam("location_id"),
        ),
    )
    .outerjoin(Location, Location.id == AdminMembership.location_id)
    .where(IS_CURRENT_SESSION)
)


@dataclass(frozen=True)
class Access:
    # A snapshot that belongs to no session. Changes go through `lock_location` or a lease.
    location: Location
    user_id: UUID
    role: AdminRole
    activity: ActivityRecorder

    def require_owner(self) -> None:
        if self.role is not AdminRole.OWNER:
            raise ApiError(ErrorCode.OWNER_ONLY, f"role is {self.role}; owner is required")


async def authorize_member(
    location_id: Annotated[UUID, Path(alias="locationId")],
    token: BearerToken,
    runtime: RuntimeDependency,
) -> Access:
    if token is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token is missing")
    parameters = build_session_parameters(token, runtime.clock.now())
    async with runtime.database.read_columns() as connection:
        result = await connection.execute(SELECT_ACCESS, {**parameters, "location_id": location_id})
        row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token is invalid or expired")
    user_id, last_used_at, role, *location_values = row
    await record_session_use(runtime, token, last_used_at)
    if role is None:
        raise ApiError(ErrorCode.LOCATION_NOT_FOUND, f"No location has locationId {location_id}")
    location = Location(**dict(zip(LOCATION_COLUMNS.keys(), location_values, strict=True)))
    return Access(location, user_id, role, ActivityRecorder(location_id, user_id, runtime.clock))


LocationAccess = Annotated[Access, Depends(authorize_member)]
