from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, ForeignKey, UniqueConstraint, func
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from trellis.core.database import Base
from trellis.gateway.state import Band


class DeviceType(StrEnum):
    PHONE = "phone"
    TABLET = "tablet"
    DESKTOP = "desktop"
    LAPTOP = "laptop"
    TV = "tv"
    CONSOLE = "console"
    IOT = "iot"
    OTHER = "other"


class Device(Base):
    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("location_id", "mac"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id", ondelete="CASCADE"))
    mac: Mapped[str]
    host_name: Mapped[str | None]
    vendor_class: Mapped[str | None]
    is_private_address: Mapped[bool] = mapped_column(default=False)

    # The name and the type are guesses until the user sets them.
    name: Mapped[str]
    type: Mapped[DeviceType]
    is_name_edited: Mapped[bool] = mapped_column(default=False)
    is_type_edited: Mapped[bool] = mapped_column(default=False)

    online: Mapped[bool] = mapped_column(default=True)
    first_seen: Mapped[datetime]
    last_seen: Mapped[datetime]
    # When the device last changed to this address, if that was not at `first_seen`.
    rejoined_at: Mapped[datetime | None]
    # Set while an online device is missing from the gateway's reports.
    absent_since: Mapped[datetime | None] = mapped_column(index=True)
    node_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("nodes.id", ondelete="SET NULL"), index=True
    )
    is_wired: Mapped[bool] = mapped_column(default=False)
    band: Mapped[Band | None]
    signal_dbm: Mapped[int | None]
    ip: Mapped[str | None]

    profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    paused: Mapped[bool] = mapped_column(default=False)
    # The end of a timed pause; None while `paused` means until resumed.
    paused_until: Mapped[datetime | None]
    allowed_until: Mapped[datetime | None]
    is_awaiting_approval: Mapped[bool] = mapped_column(default=False)

    @hybrid_property
    def joined_at(self) -> datetime:
        """When the device began to use this address, for the first time or again."""
        return self.rejoined_at or self.first_seen

    @joined_at.inplace.expression
    @classmethod
    def _build_joined_at_expression(cls) -> ColumnElement[datetime]:
        return func.coalesce(cls.rejoined_at, cls.first_seen)


class MergeDismissal(Base):
    """A user's statement that two devices with one host name are different devices."""

    __tablename__ = "device_merge_dismissals"

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    previous_device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True, index=True
    )
