"""Records signal samples and data use from the hosts that a gateway reports."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.devices.counters import count_new_bytes, select_baseline
from trellis.devices.history_models import DailyUsage, LatestReading, SignalSample, get_sample_time
from trellis.devices.models import Device
from trellis.gateway.state import Host
from trellis.locations.models import Location
from trellis.pauses.subjects import AnyRow

# Below the poll interval, so that every poll is recorded but a burst of notifications is not.
MIN_READING_INTERVAL = timedelta(seconds=30)

SELECT_DUE_DEVICES = (
    select(
        Device.id,
        Device.mac,
        LatestReading.read_at,
        LatestReading.link_key,
        LatestReading.download_counter,
        LatestReading.upload_counter,
    )
    .outerjoin(LatestReading)
    .where(
        Device.location_id == bindparam("location_id"),
        Device.online,
        or_(LatestReading.read_at.is_(None), LatestReading.read_at <= bindparam("due_at")),
    )
)

# "raw" skips the ORM's handling of each row, which every poll would pay for.
_insert_reading = insert(LatestReading).execution_options(dml_strategy="raw")
REPLACE_READING = _insert_reading.on_conflict_do_update(
    index_elements=[LatestReading.device_id], set_=dict(_insert_reading.excluded)
)

_insert_usage = insert(DailyUsage).execution_options(dml_strategy="raw")
ADD_USAGE = _insert_usage.on_conflict_do_update(
    index_elements=[DailyUsage.device_id, DailyUsage.day],
    set_={
        "downloaded_bytes": DailyUsage.downloaded_bytes + _insert_usage.excluded.downloaded_bytes,
        "uploaded_bytes": DailyUsage.uploaded_bytes + _insert_usage.excluded.uploaded_bytes,
    },
)

INSERT_SAMPLE = insert(SignalSample).execution_options(dml_strategy="raw").on_conflict_do_nothing()


async def record_history(
    session: AsyncSession, location: Location, hosts: Sequence[Host], now: datetime
) -> None:
    """Record `hosts`, which are already stored as devices. The caller locks `location`."""
    hosts_by_mac = {host.mac: host for host in hosts}
    sample_time = get_sample_time(now)
    day = now.astimezone(ZoneInfo(location.time_zone)).date()
    readings, samples, usage = [], [], []

    parameters = {"location_id": location.id, "due_at": now - MIN_READING_INTERVAL}
    for previous in await session.execute(SELECT_DUE_DEVICES, parameters):
        host = hosts_by_mac.get(previous.mac)
        if host is None:
            continue
        readings.append(_build_reading(previous, host, now))
        if host.signal_dbm is not None and not host.is_wired:
            samples.append(
                {"device_id": previous.id, "sampled_at": sample_time, "signal_dbm": host.signal_dbm}
            )
        byte_counts = _count_usage(previous, host, now)
        if any(byte_counts.values()):
            usage.append({"device_id": previous.id, "day": day, **byte_counts})

    if readings:
        await session.execute(REPLACE_READING, readings)
    if samples:
        await session.execute(INSERT_SAMPLE, samples)
    if usage:
        await session.execute(ADD_USAGE, usage)


def _build_reading(previous: AnyRow, host: Host, now: datetime) -> dict[str, Any]:
    has_counters = bool(host.downloaded_bytes or host.uploaded_bytes)
    return {
        "device_id": previous.id,
        "read_at": now,
        # Counters that are kept from an earlier reading still belong to its link.
        "link_key": (not has_counters and previous.link_key) or _get_link_key(host),
        "download_counter": select_baseline(
            _to_int(previous.download_counter), host.downloaded_bytes
        ),
        "upload_counter": select_baseline(_to_int(previous.upload_counter), host.uploaded_bytes),
    }


def _count_usage(previous: AnyRow, host: Host, now: datetime) -> dict[str, int]:
    elapsed = now - (previous.read_at or now)
    is_same_link = previous.link_key == _get_link_key(host)
    return {
        "downloaded_bytes": count_new_bytes(
            _to_int(previous.download_counter), host.downloaded_bytes, elapsed, is_same_link
        ),
        "uploaded_bytes": count_new_bytes(
            _to_int(previous.upload_counter), host.uploaded_bytes, elapsed, is_same_link
        ),
    }


def _get_link_key(host: Host) -> str:
    return f"{host.extender_mac or 'gateway'}/{host.band or 'none'}"


def _to_int(counter: Decimal | None) -> int | None:
    return None if counter is None else int(counter)
