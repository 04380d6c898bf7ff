from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from trellis.core.database import Base
from trellis.gateway.state import Band


class TuningKind(StrEnum):
    CHANNEL = "channel"
    # A return to the previous channel after the outcome `worse`.
    UNDO = "undo"
    STEERING = "steering"


class TuningOutcome(StrEnum):
    CHECKING = "checking"
    IMPROVED = "improved"
    UNCHANGED = "unchanged"
    WORSE = "worse"
    REFUSED = "refused"
    # The gateway accepted the request, but the radio or the device did not move.
    NOT_APPLIED = "not_applied"
    # The radio or the device could not be measured afterwards.
    UNKNOWN = "unknown"


class TuningChange(Base):
    """A requested change. The row is stored before the request is sent."""

    __tablename__ = "tuning_changes"
    __table_args__ = (Index("ix_tuning_changes_history", "location_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id", ondelete="CASCADE"))
    created_at: Mapped[datetime] = mapped_column(index=True)
    kind: Mapped[TuningKind]
    outcome: Mapped[TuningOutcome]

    # The radio that changes its channel, or that receives the device.
    radio_id: Mapped[str]
    band: Mapped[Band]
    node_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("nodes.id", ondelete="SET NULL"), index=True
    )
    # Foreign airtime in percent, or for `steering` the device's signal in dBm.
    value_before: Mapped[int]
    value_after: Mapped[int | None]

    previous_channel: Mapped[int | None]
    channel: Mapped[int | None]

    device_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("devices.id", ondelete="SET NULL"), index=True
    )
    previous_node_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("nodes.id", ondelete="SET NULL"), index=True
    )


class TuningReview(Base):
    """When the worker next examines a location's radios, and which job is doing so."""

    __tablename__ = "tuning_reviews"

    location_id: Mapped[UUID] = mapped_column(
        ForeignKey("locations.id", ondelete="CASCADE"), primary_key=True
    )
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    claim_id: Mapped[UUID | None]
    claim_expires_at: Mapped[datetime | None] = mapped_column(index=True)
