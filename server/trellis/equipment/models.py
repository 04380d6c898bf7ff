from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from trellis.core.database import Base
from trellis.gateway.state import LedState


class NodeRole(StrEnum):
    GATEWAY = "gateway"
    EXTENDER = "extender"


class Equipment(Base):
    """A unit in the provider's registry. It outlives the locations that claim it."""

    __tablename__ = "equipment"
    __table_args__ = (
        Index(
            "uq_equipment_location_gateway",
            "location_id",
            unique=True,
            postgresql_where=text("role = 'gateway'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    serial: Mapped[str] = mapped_column(unique=True)
    mac: Mapped[str] = mapped_column(unique=True)
    role: Mapped[NodeRole]

    # Only a gateway connects to the controller, so these stay empty for an extender.
    endpoint_id: Mapped[str | None] = mapped_column(unique=True)
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    capabilities: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Identifies the open socket, so that the late close of an older one is ignored.
    connection_id: Mapped[UUID | None]
    # The API process that holds the socket.
    process_id: Mapped[UUID | None] = mapped_column(index=True)
    connected_at: Mapped[datetime | None]
    disconnected_at: Mapped[datetime | None]
    # When a disconnected gateway starts to count as offline.
    offline_due_at: Mapped[datetime | None] = mapped_column(index=True)
    software_version: Mapped[str | None]
    public_ip: Mapped[str | None]
    # The gateway can evaluate schedules only while both of these hold.
    is_clock_synchronized: Mapped[bool] = mapped_column(default=False)
    is_time_zone_applied: Mapped[bool] = mapped_column(default=False)
    # Set while the gateway has a fixed offset because it refused the time zone's rule.
    fixed_utc_offset_minutes: Mapped[int | None]
    # The latest restart that an admin requested.
    restarted_at: Mapped[datetime | None]

    location_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("locations.id", ondelete="SET NULL"), index=True
    )
    claimed_at: Mapped[datetime | None]
    # The gateway still holds the settings of a location that no longer claims it.
    is_release_pending: Mapped[bool] = mapped_column(default=False)
    # Not every firmware labels its guest network, so the release needs the name.
    released_guest_ssid: Mapped[str | None]


class Node(Base):
    """A gateway or an extender in a location's mesh. An extender need not be claimed."""

    __tablename__ = "nodes"
    __table_args__ = (UniqueConstraint("location_id", "mac"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id", ondelete="CASCADE"))
    mac: Mapped[str]
    serial: Mapped[str | None]
    role: Mapped[NodeRole]
    name: Mapped[str]
    created_at: Mapped[datetime]

    online: Mapped[bool] = mapped_column(default=False)
    offline_since: Mapped[datetime | None]
    led_state: Mapped[LedState | None]

    # The link to the parent node.
    parent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("nodes.id", ondelete="SET NULL"), index=True
    )
    is_wired: Mapped[bool] = mapped_column(default=False)
    signal_dbm: Mapped[int | None]
