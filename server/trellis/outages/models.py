from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from trellis.core.database import Base


class OutageCause(StrEnum):
    POWER = "power"
    PROVIDER = "provider"
    # An admin restarted the gateway from the app.
    RESTART = "restart"
    UNKNOWN = "unknown"


class Outage(Base):
    """A period in which a location was offline because its gateway was disconnected."""

    __tablename__ = "outages"
    __table_args__ = (
        Index("ix_outages_history", "location_id", "started_at"),
        Index(
            "uq_outages_ongoing",
            "location_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id", ondelete="CASCADE"))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None] = mapped_column(index=True)
    cause: Mapped[OutageCause]

    # The server's latest downtime during the outage, with the gateways' time to reconnect.
    unobserved_since: Mapped[datetime | None]
    unobserved_until: Mapped[datetime | None]
