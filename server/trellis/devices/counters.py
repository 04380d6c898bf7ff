"""Computes data use from a gateway's cumulative byte counters."""

from datetime import timedelta

# 2.5 Gbit/s, which is more than a home's line carries.
MAX_BYTES_PER_SECOND = 312_500_000


def count_new_bytes(
    previous: int | None, current: int | None, elapsed: timedelta, is_same_link: bool = True
) -> int:
    """Return the bytes transferred between two readings that are `elapsed` apart.

    A counter that fell has reset or wrapped around. The two cannot be told apart, so only the
    bytes since zero count. A counter that rose on another link may be another counter.
    """
    if previous is None or current is None:
        return 0
    if current < previous:
        byte_count = current
    elif is_same_link:
        byte_count = current - previous
    else:
        return 0
    return byte_count if byte_count <= MAX_BYTES_PER_SECOND * elapsed.total_seconds() else 0


def select_baseline(previous: int | None, current: int | None) -> int | None:
    """Return the value to compare the next reading with.

    Zero does not replace `previous`. If the zero was a gap in the gateway's statistics, the
    counter's whole value would count again; if it was a reset, the next reading shows that too.
    """
    return current if current or previous is None else previous
