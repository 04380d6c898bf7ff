"""Allowed windows as TR-181 schedule rows."""

import secrets
from collections import defaultdict
from dataclasses import dataclass

from trellis.gateway.access_policy import AccessRule
from trellis.gateway.data_model import DataObject

_DAY_NAMES = ("Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday")
_ALIAS_PREFIX = "trellis-"


@dataclass(frozen=True, slots=True)
class Schedule:
    day_names: frozenset[str]
    start_time: str
    duration_seconds: int | None

    def build_parameters(self) -> dict[str, str]:
        return {
            "Day": ",".join(name for name in _DAY_NAMES if name in self.day_names),
            "StartTime": self.start_time,
            "Duration": str(self.duration_seconds),
        }


def build_schedules(rule: AccessRule) -> list[Schedule]:
    """Return one schedule for all the days that share a start and an end."""
    day_names: defaultdict[tuple[int, int], set[str]] = defaultdict(set)
    for window in sorted(rule.allowed_windows):
        day_names[window.start_minute, window.end_minute].add(_DAY_NAMES[window.day])
    return [
        Schedule(frozenset(names), f"{start // 60:02}:{start % 60:02}", (end - start) * 60)
        for (start, end), names in day_names.items()
    ]


def parse_schedule(row: DataObject) -> Schedule | None:
    """Return None for a row that does not grant its interval."""
    if not row.get_boolean("Enable") or row.get_boolean("InverseMode"):
        return None
    day_names = frozenset(row.get_list("Day"))
    return Schedule(day_names, row.get_raw("StartTime"), row.get_unsigned("Duration"))


def create_alias() -> str:
    return _ALIAS_PREFIX + secrets.token_hex(8)


def is_own_row(row: DataObject) -> bool:
    return row.get_raw("Alias").startswith(_ALIAS_PREFIX)
