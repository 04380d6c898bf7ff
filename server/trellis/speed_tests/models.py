from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from trellis.core.database import Base


class SpeedTestKind(StrEnum):
    INTERNET = "internet"
    WIFI = "wifi"


class SpeedTestStatus(StrEnum):
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


class SpeedTestPhase(StrEnum):
    QUEUED = "queued"
    LATENCY = "latency"
    DOWNLOAD = "download"
    UPLOAD = "upload"


class SpeedTestFailure(StrEnum):
    TIMEOUT = "timeout"
    GATEWAY_OFFLINE = "gateway_offline"
    MEASUREMENT_FAILED = "measurement_failed"
    PHONE_DISCONNECTED = "phone_disconnected"


class SpeedTest(Base):
    """A test and its result. With the status `done`, all three measurements are set."""

    __tablename__ = "speed_tests"
    __table_args__ = (
        Index("ix_speed_tests_history", "location_id", "kind", "started_at"),
        Index(
            "uq_speed_tests_running",
            "location_id",
            unique=True,
            postgresql_where=text("status = 'running'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id", ondelete="CASCADE"))
    kind: Mapped[SpeedTestKind]
    is_nightly: Mapped[bool] = mapped_column(default=False)
    started_at: Mapped[datetime] = mapped_column(index=True)
    deadline_at: Mapped[datetime]

    status: Mapped[SpeedTestStatus] = mapped_column(default=SpeedTestStatus.RUNNING)
    # The last phase that was started.
    phase: Mapped[SpeedTestPhase] = mapped_column(default=SpeedTestPhase.QUEUED)
    failure: Mapped[SpeedTestFailure | None]

    latency_ms: Mapped[float | None]
    down_mbps: Mapped[float | None]
    up_mbps: Mapped[float | None]
    # True if the rates are the link rates that a node reports, as opposed to measured throughput.
    is_estimate: Mapped[bool] = mapped_column(default=False)
