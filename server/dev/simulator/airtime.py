"""A model of airtime on 20 MHz channels, as pure functions.

Each transmitter holds the air for a fraction of the time, independently of the others. A radio
loses that fraction in proportion to how far their channels overlap and how well it hears the
transmitter. Wider channels, hidden nodes, radar and interference other than Wi-Fi are not modeled.
"""

from collections.abc import Iterable
from dataclasses import dataclass, field
from enum import StrEnum


class Band(StrEnum):
    GHZ_2_4 = "2.4"
    GHZ_5 = "5"


CHANNELS_BY_OPERATING_CLASS: dict[Band, dict[int, tuple[int, ...]]] = {
    Band.GHZ_2_4: {81: tuple(range(1, 12))},
    Band.GHZ_5: {115: (36, 40, 44, 48), 125: (149, 153, 157, 161, 165)},
}
INAUDIBLE_DBM = -92
# From this level upward, clear channel assessment defers to every frame.
FULLY_AUDIBLE_DBM = -82
NON_OVERLAPPING_DISTANCE_2_4_GHZ = 5


@dataclass(frozen=True, kw_only=True)
class Transmitter:
    """Another radio, as heard at one position."""

    band: Band
    channel: int
    # The fraction of time, 0 to 1, for which it holds the air.
    load: float
    signal_dbm: int = -60


@dataclass(frozen=True, kw_only=True)
class NeighborNetwork(Transmitter):
    bssid: str
    ssid: str
    # Overrides signal_dbm at single nodes, by lower-case node MAC.
    signal_dbm_by_node: dict[str, int] = field(default_factory=dict)


def list_channels(band: Band) -> list[int]:
    return [channel for group in CHANNELS_BY_OPERATING_CLASS[band].values() for channel in group]


def get_operating_class(band: Band, channel: int) -> int:
    for operating_class, channels in CHANNELS_BY_OPERATING_CLASS[band].items():
        if channel in channels:
            return operating_class
    raise ValueError(f"channel {channel} is not in the {band} GHz band")


def calculate_overlap(band: Band, channel: int, other_channel: int) -> float:
    if band is Band.GHZ_2_4:
        return max(0.0, 1 - abs(channel - other_channel) / NON_OVERLAPPING_DISTANCE_2_4_GHZ)
    return float(channel == other_channel)


def calculate_audibility(signal_dbm: int) -> float:
    return min(1.0, max(0.0, (signal_dbm - INAUDIBLE_DBM) / (FULLY_AUDIBLE_DBM - INAUDIBLE_DBM)))


def calculate_busy_fraction(band: Band, channel: int, transmitters: Iterable[Transmitter]) -> float:
    """Return the fraction of time, 0 to 1, for which `transmitters` hold `channel`."""
    free_fraction = 1.0
    for transmitter in transmitters:
        if transmitter.band is band:
            overlap = calculate_overlap(band, channel, transmitter.channel)
            audibility = calculate_audibility(transmitter.signal_dbm)
            free_fraction *= 1 - transmitter.load * overlap * audibility
    return 1 - free_fraction
