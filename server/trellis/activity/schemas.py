from datetime import datetime
from uuid import UUID

from pydantic import Field

from trellis.activity.models import ActivityAction
from trellis.core.schemas import ApiModel


class ActivityEntryResponse(ApiModel):
    id: UUID
    created_at: datetime
    actor_name: str | None = Field(description="Null if the account was deleted.")
    is_current_user: bool
    action: ActivityAction
    subject: str | None = Field(description="The name of what was changed.")
    detail: str | None = Field(description="The new value, for an action that has one.")


class ActivityPage(ApiModel):
    items: list[ActivityEntryResponse]
    next_cursor: UUID | None
