from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trellis.core.database import Base


class AlertRule(StrEnum):
    GATEWAY_OFFLINE = "gateway_offline"
    GATEWAY_UNSTABLE = "gateway_unstable"
    EXTENDER_OFFLINE = "extender_offline"
    EXTENDER_WEAK_LINK = "extender_weak_link"
    DEVICE_WEAK_SIGNAL = "device_weak_signal"
    SLOW_INTERNET = "slow_internet"
    INTERFERENCE = "interference"
    WEAK_ENCRYPTION = "weak_encryption"
    WPS_PIN = "wps_pin"
    REMOTE_ADMINISTRATION = "remote_administration"
    UPNP_PORT = "upnp_port"
    NEW_DEVICE = "new_device"
    ADDRESS_CHANGE = "address_change"


class AlertStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class AlertResolution(StrEnum):
    # The cause is gone.
    CLEARED = "cleared"
    # An admin marked the alert resolved.
    MARKED = "marked"


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        Index("ix_alerts_history", "location_id", "status", "created_at"),
        Index(
            "uq_alerts_open",
            "location_id",
            "subject",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id", ondelete="CASCADE"))
    rule: Mapped[AlertRule]
    subject: Mapped[str]
    node_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("nodes.id", ondelete="SET NULL"), index=True
    )
    device_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("devices.id", ondelete="SET NULL"), index=True
    )

    title: Mapped[str]
    summary: Mapped[str]
    steps: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The limit that the evidence chart draws, in the chart's unit.
    threshold: Mapped[float | None]

    # When the cause began, which can be long before the alert opens.
    started_at: Mapped[datetime]
    created_at: Mapped[datetime]
    status: Mapped[AlertStatus] = mapped_column(default=AlertStatus.OPEN)
    resolution: Mapped[AlertResolution | None]
    resolved_at: Mapped[datetime | None] = mapped_column(index=True)


class AlertCondition(Base):
    """A cause that is present now. It opens one alert at most, however long it lasts."""

    __tablename__ = "alert_conditions"

    location_id: Mapped[UUID] = mapped_column(
        ForeignKey("locations.id", ondelete="CASCADE"), primary_key=True
    )
    subject: Mapped[str] = mapped_column(primary_key=True)
    rule: Mapped[AlertRule]
    started_at: Mapped[datetime]
    # None until the cause has lasted for its rule's delay.
    alert_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("alerts.id", ondelete="CASCADE"), index=True
    )
    alert: Mapped[Alert | None] = relationship(lazy="joined")


class AlertUserRecord(Base):
    __abstract__ = True

    alert_id: Mapped[UUID] = mapped_column(
        ForeignKey("alerts.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True, sort_order=-1
    )


class AlertRead(AlertUserRecord):
    __tablename__ = "alert_reads"


class AlertMail(AlertUserRecord):
    """A mail that has yet to be accepted by the SMTP server."""

    __tablename__ = "alert_mails"

    due_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(server_default="0")


class Disconnection(Base):
    """A gateway's loss of its connection. The server's own downtime is not recorded."""

    __tablename__ = "gateway_disconnections"

    location_id: Mapped[UUID] = mapped_column(
        ForeignKey("locations.id", ondelete="CASCADE"), primary_key=True
    )
    started_at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    ended_at: Mapped[datetime | None]


class LinkSample(Base):
    """The last reading of an extender's link in a `SIGNAL_SAMPLE_INTERVAL`."""

    __tablename__ = "node_link_samples"

    node_id: Mapped[UUID] = mapped_column(
        ForeignKey("nodes.id", ondelete="CASCADE"), primary_key=True
    )
    sampled_at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    signal_dbm: Mapped[int] = mapped_column(SmallInteger)


class PushRegistration(Base):
    """A phone that shows notifications. It ends with the phone's session."""

    __tablename__ = "push_registrations"

    token_hash: Mapped[str] = mapped_column(
        ForeignKey("user_sessions.token_hash", ondelete="CASCADE"), primary_key=True
    )
    registered_at: Mapped[datetime]
