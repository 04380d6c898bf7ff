"""Chooses channels for the radios of one band, as pure functions."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from math import prod

from trellis.gateway.bands import is_dfs_channel
from trellis.gateway.channel_scan import ChannelScan
from trellis.gateway.radios import Radio
from trellis.gateway.state import Band

# The hysteresis: the fraction of airtime that a move must free, for its radio and for the mesh.
MIN_AIRTIME_GAIN = 0.08

NON_OVERLAPPING_CHANNELS_2_4_GHZ = (1, 6, 11)
OVERLAP_DISTANCE_2_4_GHZ = 5
# Keeps a saturated reading from dividing by zero.
MAX_FRACTION = 0.95

Assignment = Mapping[str, int]
"""Channels by radio ID."""


@dataclass(frozen=True)
class BandModel:
    """Predicts free airtime, assuming that transmitters are independent and nodes in range."""

    band: Band
    # By radio ID: the fraction of its available airtime that the radio uses.
    loads: Mapping[str, float]

    def calculate_mesh_factor(self, radio_id: str, channel: int, assignment: Assignment) -> float:
        """Return the fraction of `channel` that the mesh's other radios leave free."""
        return prod(
            1 - self.loads[other_id] * calculate_overlap(self.band, channel, other_channel)
            for other_id, other_channel in assignment.items()
            if other_id != radio_id
        )


def choose_channels(
    radios: Sequence[Radio], scans: Mapping[str, Collection[ChannelScan]]
) -> dict[str, int]:
    """Return the new channels by radio ID. A radio moves only to a channel in its `scans`.

    Each step takes the move that frees the most airtime across `radios`, which share one band.
    """
    model = BandModel(radios[0].band, {radio.id: estimate_load(radio) for radio in radios})
    current = {radio.id: radio.channel for radio in radios}
    external_free = {
        radio.id: _estimate_external_free(model, radio, scans.get(radio.id, ()), current)
        for radio in radios
    }

    def predict_free_airtimes(assignment: Assignment) -> dict[str, float]:
        return {
            radio_id: external_free[radio_id][channel]
            * model.calculate_mesh_factor(radio_id, channel, assignment)
            for radio_id, channel in assignment.items()
        }

    moves: dict[str, int] = {}
    while True:
        before = predict_free_airtimes(current | moves)
        gains = {}
        for radio_id in current.keys() - moves.keys():
            for channel in external_free[radio_id]:
                after = predict_free_airtimes(current | moves | {radio_id: channel})
                mesh_gain = sum(after.values()) - sum(before.values())
                if min(mesh_gain, after[radio_id] - before[radio_id]) >= MIN_AIRTIME_GAIN:
                    gains[radio_id, channel] = mesh_gain
        if not gains:
            return moves
        radio_id, channel = max(sorted(gains), key=gains.__getitem__)
        moves[radio_id] = channel


def is_candidate_channel(band: Band, channel: int) -> bool:
    if band is Band.GHZ_2_4:
        return channel in NON_OVERLAPPING_CHANNELS_2_4_GHZ
    if band is Band.GHZ_6:
        # Clients look for networks only on the preferred scanning channels: 5, 21, 37 and so on.
        return channel % 16 == 5
    # Entering a DFS channel silences the radio for at least a minute.
    return not is_dfs_channel(band, channel)


def calculate_overlap(band: Band, channel: int, other_channel: int) -> float:
    distance = OVERLAP_DISTANCE_2_4_GHZ if band is Band.GHZ_2_4 else 1
    return max(0.0, 1 - abs(channel - other_channel) / distance)


def estimate_load(radio: Radio) -> float:
    foreign_airtime = min(radio.foreign_airtime or 0, MAX_FRACTION)
    own_airtime = max((radio.busy_airtime or 0) - foreign_airtime, 0)
    return min(own_airtime / (1 - foreign_airtime), MAX_FRACTION)


def _estimate_external_free(
    model: BandModel, radio: Radio, scans: Collection[ChannelScan], assignment: Assignment
) -> dict[int, float]:
    """Return the airtime that each channel would have free without the mesh's own traffic."""
    busy_airtimes = {
        scan.channel: scan.busy_airtime
        for scan in scans
        if is_candidate_channel(radio.band, scan.channel)
    }
    busy_airtimes[radio.channel] = radio.foreign_airtime or 0
    return {
        channel: min(1, (1 - busy) / model.calculate_mesh_factor(radio.id, channel, assignment))
        for channel, busy in busy_airtimes.items()
    }
