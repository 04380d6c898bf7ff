from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, String, false, text, true
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from trellis.core.database import Base


class LocationStatus(StrEnum):
    SETUP = "setup"
    ONLINE = "online"
    OFFLINE = "offline"


class AdminRole(StrEnum):
    OWNER = "owner"
    ADMIN = "admin"


class NewDevicePolicy(StrEnum):
    ALLOW = "allow"
    ASSIGN = "assign"
    APPROVE = "approve"


class GatewaySetting(StrEnum):
    """A group of gateway parameters that is written, and restored, as a unit."""

    ACCESS = "access"
    TIME_ZONE = "time_zone"
    WIFI = "wifi"
    GUEST_NETWORK = "guest_network"
    CHANNELS = "channels"


class Location(Base):
    __tablename__ = "locations"
    __table_args__ = (
        Index(
            "ix_locations_unconfirmed", "id", postgresql_where=text("unconfirmed_settings <> '{}'")
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    time_zone: Mapped[str]
    layout: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[datetime]

    status: Mapped[LocationStatus] = mapped_column(default=LocationStatus.SETUP)
    # The first step that has not been completed.
    setup_step: Mapped[int] = mapped_column(default=2)
    activated_at: Mapped[datetime | None]
    offline_since: Mapped[datetime | None]
    is_extender_advice_dismissed: Mapped[bool] = mapped_column(
        default=False, server_default=false()
    )

    new_device_policy: Mapped[NewDevicePolicy] = mapped_column(default=NewDevicePolicy.ALLOW)
    new_device_profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL", use_alter=True), index=True
    )
    # When a pause next starts or ends, or the gateway's access policy has to be rewritten.
    next_access_boundary_at: Mapped[datetime | None] = mapped_column(index=True)

    plan_speed_mbps: Mapped[int | None]
    # A SpeedSummary of the latest finished internet test.
    latest_speed: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    is_nightly_test_enabled: Mapped[bool] = mapped_column(default=True, server_default=true())
    next_nightly_test_at: Mapped[datetime | None] = mapped_column(index=True)

    is_tuning_enabled: Mapped[bool] = mapped_column(default=True, server_default=true())
    # A TuningSummary of the newest change.
    latest_tuning_change: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # The extenders that have been offline since tuning was turned off.
    unrestored_extender_macs: Mapped[list[str]] = mapped_column(
        ARRAY(String), default=list, server_default="{}"
    )

    # When the alert rules are next evaluated. Set it to now after a change that they depend on.
    next_alert_check_at: Mapped[datetime | None] = mapped_column(index=True)
    security_checked_at: Mapped[datetime | None]

    lease_id: Mapped[UUID | None]
    lease_expires_at: Mapped[datetime | None]
    # The GatewaySetting values for which the gateway may differ from the database.
    unconfirmed_settings: Mapped[list[str]] = mapped_column(ARRAY(String), default=list)


class AdminMembership(Base):
    __tablename__ = "admin_memberships"

    location_id: Mapped[UUID] = mapped_column(
        ForeignKey("locations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[AdminRole]
    added_at: Mapped[datetime]
