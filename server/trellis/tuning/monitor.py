"""Decides from successive airtime readings when a review is needed. It performs no I/O."""

from collections.abc import Mapping

# Fractions of a radio's airtime that other networks hold.
CONGESTED_AIRTIME = 0.2
MIN_AIRTIME_RISE = 0.1
# From here on, interference that tuning cannot fix is an alert.
SEVERE_AIRTIME = 0.5
RECOVERED_AIRTIME = SEVERE_AIRTIME - MIN_AIRTIME_RISE

# Interference is lasting once this many consecutive readings show it.
CONFIRMATION_READING_COUNT = 3
# The delay before a confirming reading, as a fraction of the usual interval.
CONFIRMATION_DELAY_FACTOR = 0.4


class AirtimeMonitor:
    """Reports each lasting rise once. The reviews follow up on congestion that remains."""

    def __init__(self) -> None:
        # By radio ID: the lowest reading since the last report.
        self._baselines: dict[str, float] = {}
        self._elevated_counts: dict[str, int] = {}

    def record_reading(self, foreign_airtimes: Mapping[str, float]) -> bool:
        """Return whether `foreign_airtimes`, by radio ID, confirm a rise on any radio.

        The end of severe interference counts too, so that its alert is resolved promptly.
        """
        baselines, elevated_counts = {}, {}
        is_confirmed = False
        for radio_id, airtime in foreign_airtimes.items():
            previous_baseline = self._baselines.get(radio_id, 0)
            baseline = baselines[radio_id] = min(previous_baseline, airtime)
            is_confirmed |= airtime < RECOVERED_AIRTIME <= previous_baseline
            if airtime < max(CONGESTED_AIRTIME, baseline + MIN_AIRTIME_RISE):
                continue
            elevated_count = self._elevated_counts.get(radio_id, 0) + 1
            if elevated_count < CONFIRMATION_READING_COUNT:
                elevated_counts[radio_id] = elevated_count
            else:
                baselines[radio_id] = airtime
                is_confirmed = True
        self._baselines, self._elevated_counts = baselines, elevated_counts
        return is_confirmed

    def get_delay_seconds(self, interval_seconds: float) -> float:
        """Return the delay before the next reading."""
        return interval_seconds * (CONFIRMATION_DELAY_FACTOR if self._elevated_counts else 1)
