"""Whether a change helped, and how long its radio or device is then left alone."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import takewhile

from trellis.tuning.models import TuningChange, TuningKind, TuningOutcome

# A node averages its airtime and signal readings, so they lag behind a change.
SETTLING_TIME = timedelta(seconds=30)
# A later reading says nothing about the change.
CHECK_TIMEOUT = timedelta(minutes=5)

MIN_CHANGE_INTERVAL = timedelta(minutes=10)
# After a change that did not help. It doubles with each further one.
INITIAL_BACKOFF = timedelta(minutes=30)
MAX_BACKOFF_EXPONENT = 5
# Longer than the back-offs of an entire sequence of failures.
HISTORY_WINDOW = timedelta(days=4)

# In percentage points of airtime, or in dB.
MIN_SIGNIFICANT_DIFFERENCE = 4


def classify_gain(gain: int) -> TuningOutcome:
    if abs(gain) < MIN_SIGNIFICANT_DIFFERENCE:
        return TuningOutcome.UNCHANGED
    return TuningOutcome.IMPROVED if gain > 0 else TuningOutcome.WORSE


def is_check_due(change: TuningChange, now: datetime) -> bool:
    return change.outcome is TuningOutcome.CHECKING and change.created_at + SETTLING_TIME <= now


def get_hold_end(changes: Sequence[TuningChange], min_interval: timedelta) -> datetime | None:
    """Return when the radio or device of `changes`, oldest first, may next be moved."""
    if not changes:
        return None
    attempts = [change for change in changes if change.kind is not TuningKind.UNDO]
    failure_count = len(list(takewhile(_is_failure, reversed(attempts))))
    if failure_count == 0:
        return changes[-1].created_at + min_interval
    backoff: timedelta = INITIAL_BACKOFF * 2 ** min(failure_count - 1, MAX_BACKOFF_EXPONENT)
    return changes[-1].created_at + max(min_interval, backoff)


def _is_failure(change: TuningChange) -> bool:
    return change.outcome not in (TuningOutcome.CHECKING, TuningOutcome.IMPROVED)
