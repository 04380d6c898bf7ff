from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trellis.core.database import Base


class InviteStatus(StrEnum):
    """Expiry is not a stored status: it follows from `expires_at`."""

    SENDING = "sending"
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"


OPEN_STATUSES = (InviteStatus.SENDING, InviteStatus.PENDING)


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    location_id: Mapped[UUID] = mapped_column(
        ForeignKey("locations.id", ondelete="CASCADE"), index=True
    )
    inviter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    status: Mapped[InviteStatus]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
