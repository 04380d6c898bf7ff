"""The internet access that a gateway should grant to each host."""

from collections.abc import Mapping
from dataclasses import dataclass

MINUTES_PER_DAY = 24 * 60


@dataclass(frozen=True, slots=True, order=True)
class AllowedWindow:
    """The weekly interval [start_minute, end_minute) on the gateway's wall clock.

    Day 0 is Sunday. A window cannot pass midnight, because TR-181 leaves that undefined.
    """

    day: int
    start_minute: int
    end_minute: int

    def __post_init__(self) -> None:
        if not (0 <= self.day <= 6 and 0 <= self.start_minute < self.end_minute <= MINUTES_PER_DAY):
            raise ValueError(f"{self} is not a non-empty interval within one day")


@dataclass(frozen=True, slots=True)
class AccessRule:
    """A host has internet access only inside `allowed_windows`."""

    allowed_windows: frozenset[AllowedWindow] = frozenset()


DENIED = AccessRule()

# Keyed by upper-case MAC address. A host without a rule is unrestricted.
AccessPolicy = Mapping[str, AccessRule]
