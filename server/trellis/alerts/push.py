"""Push without a vendor: a registered phone fetches its messages and shows them itself."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from trellis.alerts.models import Alert, AlertStatus, PushRegistration
from trellis.alerts.queries import IS_READ, NEWEST_FIRST
from trellis.alerts.schemas import PushMessage
from trellis.auth.sessions import hash_session_token
from trellis.locations.models import AdminMembership, Location
from trellis.runtime import Runtime

MAX_MESSAGE_COUNT = 20


async def store_registration(runtime: Runtime, token: str) -> None:
    async with runtime.database.transaction() as session:
        await session.execute(
            insert(PushRegistration)
            .values(token_hash=hash_session_token(token), registered_at=runtime.clock.now())
            .on_conflict_do_nothing()
        )


async def delete_registration(runtime: Runtime, token: str) -> None:
    async with runtime.database.transaction() as session:
        await session.execute(
            delete(PushRegistration).filter_by(token_hash=hash_session_token(token))
        )


async def list_messages(runtime: Runtime, user_id: UUID, token: str) -> list[PushMessage]:
    # Null for a phone that is not registered, which therefore gets no messages.
    registered_at = select(PushRegistration.registered_at).filter_by(
        token_hash=hash_session_token(token)
    )
    query = (
        select(
            Alert.id.label("alert_id"),
            Alert.location_id,
            Location.name.label("location_name"),
            Alert.title,
            Alert.summary,
            Alert.created_at,
        )
        .join(Location, Location.id == Alert.location_id)
        .join(AdminMembership, AdminMembership.location_id == Alert.location_id)
        .where(
            AdminMembership.user_id == user_id,
            Alert.status == AlertStatus.OPEN,
            Alert.created_at >= registered_at.scalar_subquery(),
            ~IS_READ,
        )
        .order_by(*NEWEST_FIRST)
        .limit(MAX_MESSAGE_COUNT)
    )
    async with runtime.database.read() as session:
        rows = await session.execute(query, {"user_id": user_id})
    return [PushMessage.model_validate(row) for row in rows]
