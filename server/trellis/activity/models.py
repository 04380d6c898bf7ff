from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from trellis.core.database import Base


class ActivityAction(StrEnum):
    """`subject` is the name of what was changed. A comment gives the meaning of `detail`."""

    SETUP_STARTED = auto()
    GATEWAY_CLAIMED = auto()
    SETUP_COMPLETED = auto()
    LOCATION_RENAMED = auto()  # The new name.
    LAYOUT_CHANGED = auto()
    TIME_ZONE_CHANGED = auto()  # The IANA name.

    EXTENDER_ADDED = auto()
    EXTENDER_REMOVED = auto()
    NODE_RENAMED = auto()  # The new name.
    GATEWAY_RESTARTED = auto()
    GATEWAY_REPLACED = auto()

    DEVICE_RENAMED = auto()  # The new name.
    DEVICE_TYPE_CHANGED = auto()  # A DeviceType.
    DEVICE_ASSIGNED = auto()  # The profile's name, or null for no profile.
    DEVICE_APPROVED = auto()
    DEVICE_REMOVED = auto()
    DEVICES_MERGED = auto()
    MERGE_DISMISSED = auto()  # The previous device's name.
    NEW_DEVICE_POLICY_CHANGED = auto()  # A NewDevicePolicy. The subject is its profile.

    # The subject of these four is a device or a profile.
    PAUSED = auto()  # A PauseDuration.
    RESUMED = auto()
    ALLOWANCE_STARTED = auto()  # The number of minutes.
    ALLOWANCE_ENDED = auto()

    PROFILE_CREATED = auto()
    PROFILE_RENAMED = auto()  # The new name.
    PROFILE_DEVICES_CHANGED = auto()
    PROFILE_DELETED = auto()

    # The subject of these five is the profile, and the detail is the schedule's optional name.
    SCHEDULE_CREATED = auto()
    SCHEDULE_CHANGED = auto()
    SCHEDULE_ENABLED = auto()
    SCHEDULE_DISABLED = auto()
    SCHEDULE_DELETED = auto()

    WIFI_RENAMED = auto()  # The new name.
    WIFI_PASSWORD_CHANGED = auto()
    GUEST_NETWORK_ENABLED = auto()
    GUEST_NETWORK_DISABLED = auto()
    GUEST_NETWORK_RENAMED = auto()  # The new name.
    GUEST_PASSWORD_CHANGED = auto()
    GUEST_END_TIME_CHANGED = auto()

    SPEED_TEST_STARTED = auto()  # A SpeedTestKind.
    PLAN_SPEED_CHANGED = auto()  # The rate in Mbps, or null for no plan.
    NIGHTLY_TEST_ENABLED = auto()
    NIGHTLY_TEST_DISABLED = auto()
    TUNING_ENABLED = auto()
    TUNING_DISABLED = auto()

    # The subject of these two is the alert's title.
    ALERT_RESOLVED = auto()
    ALERT_FIXED = auto()

    INVITE_SENT = auto()
    INVITE_REVOKED = auto()
    INVITE_ACCEPTED = auto()
    ADMIN_REMOVED = auto()
    ADMIN_LEFT = auto()
    OWNERSHIP_TRANSFERRED = auto()


class ActivityEntry(Base):
    """People are referred to by id only, so that deleting an account removes its name here too."""

    __tablename__ = "activity_entries"
    __table_args__ = (Index("ix_activity_entries_history", "location_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id", ondelete="CASCADE"))
    created_at: Mapped[datetime] = mapped_column(index=True)
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    action: Mapped[ActivityAction]
    # The name at that time, since the entry outlives a rename or a deletion.
    subject: Mapped[str | None]
    detail: Mapped[str | None]

    # One of these replaces `subject` when that is a person.
    subject_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    subject_invite_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("invites.id", ondelete="SET NULL"), index=True
    )
