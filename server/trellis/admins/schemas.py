from datetime import datetime
from uuid import UUID

from pydantic import Field

from trellis.core.schemas import ApiModel, EmailAddress
from trellis.locations.models import AdminRole


class Admin(ApiModel):
    user_id: UUID
    email: str
    display_name: str | None
    phone_number: str | None
    role: AdminRole
    added_at: datetime
    is_current_user: bool


class PendingInvite(ApiModel):
    id: UUID
    email: str
    expires_at: datetime


class AdminList(ApiModel):
    admins: list[Admin] = Field(description="The owner is first.")
    invites: list[PendingInvite]
    max_admin_count: int = Field(description="Pending invites count toward it.")


class InviteCreate(ApiModel):
    email: EmailAddress


class InvitePreview(ApiModel):
    location_name: str
    inviter_email: str
    inviter_name: str | None
    expires_at: datetime


class OwnerUpdate(ApiModel):
    user_id: UUID
