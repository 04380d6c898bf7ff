from uuid import UUID

from sqlalchemy import select

from trellis.accounts.models import User
from trellis.accounts.schemas import Account, AccountUpdate
from trellis.core.events import Topic
from trellis.locations.models import AdminMembership
from trellis.runtime import Runtime


async def update_account(runtime: Runtime, user_id: UUID, request: AccountUpdate) -> Account:
    async with runtime.database.transaction() as session:
        user = await session.get_one(User, user_id)
        for field_name in request.model_fields_set:
            setattr(user, field_name, getattr(request, field_name))
        location_ids = await session.scalars(
            select(AdminMembership.location_id).where(AdminMembership.user_id == user_id)
        )
    for location_id in location_ids:
        await runtime.events.publish(location_id, Topic.ADMINS)
    return Account.model_validate(user)
