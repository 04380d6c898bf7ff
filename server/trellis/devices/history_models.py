from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Numeric, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from trellis.core.database import Base

SIGNAL_SAMPLE_INTERVAL = timedelta(minutes=15)
SIGNAL_RETENTION = timedelta(hours=24)
USAGE_DAY_COUNT = 30


def get_sample_time(timestamp: datetime) -> datetime:
    """Return the start of the `SIGNAL_SAMPLE_INTERVAL` that contains `timestamp`."""
    seconds = timestamp.timestamp()
    interval_start = seconds - seconds % SIGNAL_SAMPLE_INTERVAL.total_seconds()
    return datetime.fromtimestamp(interval_start, timestamp.tzinfo)


class DeviceRecord(Base):
    __abstract__ = True

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class SignalSample(DeviceRecord):
    """The first signal reading of a `SIGNAL_SAMPLE_INTERVAL`."""

    __tablename__ = "device_signal_samples"

    sampled_at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    signal_dbm: Mapped[int] = mapped_column(SmallInteger)


class DailyUsage(DeviceRecord):
    __tablename__ = "device_daily_usage"

    # In the location's time zone.
    day: Mapped[date] = mapped_column(primary_key=True, index=True)
    downloaded_bytes: Mapped[int] = mapped_column(BigInteger)
    uploaded_bytes: Mapped[int] = mapped_column(BigInteger)


class LatestReading(DeviceRecord):
    """The counters from which the next reading's usage is computed."""

    __tablename__ = "device_latest_readings"

    read_at: Mapped[datetime]
    # Names the node and radio, each of which may keep its own counters.
    link_key: Mapped[str]
    # Unsigned 64-bit values, which BIGINT cannot hold.
    download_counter: Mapped[Decimal | None] = mapped_column(Numeric(20))
    upload_counter: Mapped[Decimal | None] = mapped_column(Numeric(20))
