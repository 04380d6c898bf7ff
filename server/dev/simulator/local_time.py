"""The gateway's wall clock, which follows a POSIX TZ string."""

import re
import struct
from datetime import UTC, datetime
from functools import cache
from io import BytesIO
from zoneinfo import ZoneInfo

from dev.simulator.device import Device

_NAME = r"([A-Za-z]{3,}|<[A-Za-z0-9+-]{3,}>)"
# The reference Agent rejects hours above 24, which RFC 8536 allows in transition times.
_TIME = r"[+-]?(2[0-4]|[01]?\d)(:[0-5]\d){0,2}"
_TRANSITION = rf",(M(1[0-2]|[1-9])\.[1-5]\.[0-6]|J?\d{{1,3}})(/{_TIME})?"
POSIX_TIME_ZONE_PATTERN = rf"{_NAME}{_TIME}({_NAME}({_TIME})?{_TRANSITION}{_TRANSITION})?"


def is_posix_time_zone(text: str) -> bool:
    if not re.fullmatch(POSIX_TIME_ZONE_PATTERN, text):
        return False
    try:
        load_posix_time_zone(text)
    except ValueError:
        return False
    return True


@cache
def load_posix_time_zone(text: str) -> ZoneInfo:
    """Wrap `text` in a TZif file with no transitions, whose footer then governs every instant."""
    # RFC 8536: a header that counts one local time type and four designation bytes, then those.
    block = struct.pack(">4sc15x6l", b"TZif", b"2", 0, 0, 0, 0, 1, 4) + bytes(6) + b"UTC\0"
    return ZoneInfo.from_file(BytesIO(block + block + f"\n{text}\n".encode()))


def get_local_time(device: Device) -> datetime:
    """An unsynchronized gateway counts from the Unix epoch, starting at its boot."""
    if device.behavior.is_clock_synchronized:
        now = device.clock.now()
    else:
        now = datetime.fromtimestamp(device.count_seconds_since(device.booted_at), UTC)
    return now.astimezone(load_posix_time_zone(device.settings.time_zone))
