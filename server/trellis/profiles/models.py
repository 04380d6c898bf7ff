from datetime import datetime, time
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trellis.core.database import Base


class PauseSchedule(Base):
    __tablename__ = "pause_schedules"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str | None]
    # The days on which the window starts; 0 is Sunday.
    days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    start: Mapped[time]
    end: Mapped[time]
    enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]


class Profile(Base):
    __tablename__ = "profiles"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    location_id: Mapped[UUID] = mapped_column(
        ForeignKey("locations.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    created_at: Mapped[datetime]

    paused: Mapped[bool] = mapped_column(default=False)
    # The end of a timed pause; None while `paused` means until resumed.
    paused_until: Mapped[datetime | None]
    allowed_until: Mapped[datetime | None]

    schedules: Mapped[list[PauseSchedule]] = relationship(
        cascade="all, delete-orphan",
        lazy="raise",
        order_by=(PauseSchedule.created_at, PauseSchedule.id),
    )
