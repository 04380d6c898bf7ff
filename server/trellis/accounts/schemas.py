from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from trellis.core.schemas import ApiModel, Name

# 7 to 15 digits (the maximum of E.164), stored with the separators that the user typed.
PhoneNumber = Annotated[
    str, StringConstraints(max_length=40, pattern=r"^\(?\+?([ ().-]*[0-9]){7,15}$")
]


class Account(ApiModel):
    id: UUID
    email: str
    display_name: str | None
    phone_number: str | None
    created_at: datetime


class AccountUpdate(ApiModel):
    """An omitted field is unchanged, and null clears it."""

    display_name: Name | None = None
    phone_number: PhoneNumber | None = None


class DeletionOutcome(StrEnum):
    DELETED = "deleted"
    LEFT = "left"
    BLOCKING = "blocking"


class AffectedLocation(ApiModel):
    id: UUID
    name: str
    other_admin_count: int
    outcome: DeletionOutcome
