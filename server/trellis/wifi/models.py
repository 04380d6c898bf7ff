from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, String, text, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from trellis.core.database import Base


class NetworkKind(StrEnum):
    PRIMARY = "primary"
    GUEST = "guest"


class WifiChangeStatus(StrEnum):
    PENDING = "pending"
    APPLIED = "applied"
    FAILED = "failed"


class WifiChangeFailure(StrEnum):
    GATEWAY_OFFLINE = "gateway_offline"
    GATEWAY_REFUSED = "gateway_refused"
    GATEWAY_TIMEOUT = "gateway_timeout"


class WifiConfig(Base):
    """The last name and password that the gateway confirmed."""

    __tablename__ = "wifi_configs"

    location_id: Mapped[UUID] = mapped_column(
        ForeignKey("locations.id", ondelete="CASCADE"), primary_key=True
    )
    ssid: Mapped[str]
    encrypted_password: Mapped[str]
    updated_at: Mapped[datetime]

    # The SecurityProtocol and Band values of the latest security check.
    security_protocols: Mapped[list[str]] = mapped_column(ARRAY(String), server_default="{}")
    bands: Mapped[list[str]] = mapped_column(ARRAY(String), server_default="{}")


class GuestNetwork(Base):
    """The guest network's settings. They are kept while it is off."""

    __tablename__ = "guest_networks"

    location_id: Mapped[UUID] = mapped_column(
        ForeignKey("locations.id", ondelete="CASCADE"), primary_key=True
    )
    ssid: Mapped[str]
    encrypted_password: Mapped[str]
    is_enabled: Mapped[bool]
    # True only while the network is on and the gateway has confirmed its isolation.
    is_isolated: Mapped[bool]
    ends_at: Mapped[datetime | None] = mapped_column(index=True)
    updated_at: Mapped[datetime]


class WifiChange(Base):
    """A requested change. It is a row because applying it disconnects the phone that asked."""

    __tablename__ = "wifi_changes"
    __table_args__ = (
        Index(
            "uq_wifi_changes_pending",
            "location_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    location_id: Mapped[UUID] = mapped_column(
        ForeignKey("locations.id", ondelete="CASCADE"), index=True
    )
    network: Mapped[NetworkKind] = mapped_column(server_default=NetworkKind.PRIMARY.value)
    ssid: Mapped[str]
    # Cleared when the change ends.
    encrypted_password: Mapped[str | None]
    # Only the guest network can be off or have an end time.
    is_enabled: Mapped[bool] = mapped_column(server_default=true())
    ends_at: Mapped[datetime | None]

    requester_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[WifiChangeStatus] = mapped_column(default=WifiChangeStatus.PENDING)
    failure: Mapped[WifiChangeFailure | None]
    created_at: Mapped[datetime]
    deadline_at: Mapped[datetime]
