"""Reads the activity log."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from trellis.accounts.models import User
from trellis.activity.models import ActivityEntry
from trellis.activity.schemas import ActivityEntryResponse, ActivityPage
from trellis.admins.models import Invite
from trellis.core.pagination import select_page, split_page
from trellis.locations.access import Access
from trellis.runtime import Runtime

PAGE_SIZE = 30

ACTOR, SUBJECT_USER = aliased(User), aliased(User)
ENTRIES_QUERY = (
    select(
        *ActivityEntry.__table__.c["id", "created_at", "actor_id", "action", "detail"],
        func.coalesce(ACTOR.display_name, ACTOR.email).label("actor_name"),
        func.coalesce(
            ActivityEntry.subject, SUBJECT_USER.display_name, SUBJECT_USER.email, Invite.email
        ).label("subject"),
    )
    .select_from(ActivityEntry)
    .outerjoin(ACTOR, ACTOR.id == ActivityEntry.actor_id)
    .outerjoin(SUBJECT_USER, SUBJECT_USER.id == ActivityEntry.subject_user_id)
    .outerjoin(Invite, Invite.id == ActivityEntry.subject_invite_id)
)


async def list_entries(runtime: Runtime, access: Access, cursor: UUID | None) -> ActivityPage:
    location = access.location
    query = select_page(ENTRIES_QUERY, ActivityEntry.created_at, location.id, cursor, PAGE_SIZE)
    async with runtime.database.read() as session:
        rows = await session.execute(query)
    entries = [
        ActivityEntryResponse(**row._asdict(), is_current_user=row.actor_id == access.user_id)
        for row in rows
    ]
    items, next_cursor = split_page(entries, PAGE_SIZE)
    return ActivityPage(items=items, next_cursor=next_cursor)
