from datetime import datetime
from uuid import UUID

from trellis.core.schemas import ApiModel


class Account(ApiModel):
    id: UUID
    email: str
    display_name: str | None
    created_at: datetime
