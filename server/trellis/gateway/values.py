"""Parsers for TR-181 values. Each returns None for input that is malformed or out of range."""

import re
from datetime import UTC, datetime
from ipaddress import ip_address

MAX_TEXT_LENGTH = 64

_MAX_UNSIGNED = 2**31 - 1
_NO_COUNTER_DATA = 2**32 - 1
# Larger values, including the 64-bit marker for no data, do not fit a signed 64-bit column.
_MAX_COUNTER = 2**63 - 1
_MAX_RCPI = 220
_MIN_DBM = -110
_MIN_KNOWN_YEAR = 1970

_BOOLEANS = {"true": True, "1": True, "false": False, "0": False}
_INTEGER = re.compile(r"\s*[-+]?[0-9]{1,20}\s*", re.ASCII)
_MAC = re.compile(r"[0-9A-F]{2}(:[0-9A-F]{2}){5}")
_PLACEHOLDER_MACS = {"00:00:00:00:00:00", "FF:FF:FF:FF:FF:FF"}
_LINE_BREAKS = re.compile(r"[\t\n\r\u2028\u2029]+")
# C0 and C1 controls, and the bidirectional overrides that can disguise a name.
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def sanitize_text(value: str) -> str | None:
    text = _CONTROL_CHARACTERS.sub("", _LINE_BREAKS.sub(" ", value))
    return text.strip()[:MAX_TEXT_LENGTH] or None


def parse_ssid(value: str) -> str | None:
    """Unlike other text, an SSID keeps its leading and trailing spaces."""
    return value if 0 < len(value) <= MAX_TEXT_LENGTH and "\0" not in value else None


def parse_hex_text(value: str) -> str | None:
    try:
        return sanitize_text(bytes.fromhex(value).decode(errors="ignore"))
    except ValueError:
        return None


def parse_list(value: str) -> list[str]:
    return [stripped for item in value.split(",") if (stripped := item.strip())]


def parse_references(value: str) -> list[str]:
    """Return row paths with a final dot, which a reference may omit."""
    return [reference.removesuffix(".") + "." for reference in parse_list(value)]


def parse_boolean(value: str) -> bool | None:
    return _BOOLEANS.get(value.strip().lower())


def parse_integer(value: str, minimum: int, maximum: int) -> int | None:
    if _INTEGER.fullmatch(value) and minimum <= (number := int(value)) <= maximum:
        return number
    return None


def parse_unsigned(value: str) -> int | None:
    return parse_integer(value, 0, _MAX_UNSIGNED)


def parse_counter(value: str) -> int | None:
    count = parse_integer(value, 0, _MAX_COUNTER)
    return None if count == _NO_COUNTER_DATA else count


def parse_signal_dbm(value: str) -> int | None:
    """Read a positive value as RCPI and a negative one as dBm. Zero is an unset parameter."""
    signal = parse_integer(value, _MIN_DBM, _MAX_RCPI)
    if not signal:
        return None
    return signal if signal < 0 else signal // 2 + _MIN_DBM


def parse_airtime(value: str) -> float | None:
    """Convert the 0 to 255 scale to a fraction of the airtime."""
    airtime = parse_integer(value, 0, 255)
    return None if airtime is None else airtime / 255


def parse_mac(value: str) -> str | None:
    mac = value.strip().upper().replace("-", ":")
    return mac if _MAC.fullmatch(mac) and mac not in _PLACEHOLDER_MACS else None


def parse_ip_address(value: str) -> str | None:
    try:
        address = ip_address(value.strip().partition("%")[0])
    except ValueError:
        return None
    return None if address.is_unspecified else str(address)


def parse_timestamp(value: str) -> datetime | None:
    try:
        timestamp = datetime.fromisoformat(value.strip())
    except ValueError:
        return None
    # Year 1 means unknown, and the years after it count from the last boot.
    if timestamp.year < _MIN_KNOWN_YEAR:
        return None
    return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=UTC)
