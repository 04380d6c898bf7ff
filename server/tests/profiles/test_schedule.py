from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from trellis.profiles.schedule import (
    PauseWindow,
    find_next_schedule_change,
    is_schedule_active,
    merge_windows,
    split_at_midnight,
)

CHICAGO = ZoneInfo("America/Chicago")
STEP = timedelta(minutes=15)


def create_window(days, start, end):
    return PauseWindow(frozenset(days), time.fromisoformat(start), time.fromisoformat(end))


SCHOOL_NIGHTS = create_window([1, 2, 3, 4, 5], "21:00", "07:00")


@pytest.mark.parametrize(
    ("window", "timestamp", "expected"),
    [
        pytest.param(SCHOOL_NIGHTS, "2027-01-16T06:59-06", True, id="Saturday before the end"),
        pytest.param(SCHOOL_NIGHTS, "2027-01-16T07:00-06", False, id="Saturday at the end"),
        pytest.param(SCHOOL_NIGHTS, "2027-01-18T02:00-06", False, id="Monday morning"),
        pytest.param(SCHOOL_NIGHTS, "2027-01-18T21:00-06", True, id="Monday at the start"),
        (create_window([0], "09:00", "10:00"), "2027-01-17T09:30-06", True),
        (create_window([0], "09:00", "10:00"), "2027-01-18T09:30-06", False),
        (create_window([0], "21:00", "07:00"), "2027-11-08T02:30Z", False),
        (create_window([0], "21:00", "07:00"), "2027-11-08T03:00Z", True),
        (create_window([0], "01:30", "02:30"), "2027-11-07T06:45Z", True),
        (create_window([0], "01:30", "02:30"), "2027-11-07T07:15Z", False),
        (create_window([0], "01:30", "02:30"), "2027-11-07T07:45Z", True),
        (create_window([1], "22:00", "00:00"), "2027-01-18T23:59-06", True),
        (create_window([1], "22:00", "00:00"), "2027-01-19T00:00-06", False),
        (create_window([6], "22:00", "06:00"), "2027-01-17T05:00-06", True),
    ],
)
def test_window_follows_the_wall_clock(window, timestamp, expected):
    assert is_schedule_active([window], CHICAGO, datetime.fromisoformat(timestamp)) is expected


def test_overlapping_windows_merge_and_split_at_midnight():
    windows = (create_window([1], "20:00", "22:00"), create_window([1], "21:00", "07:00"))
    assert split_at_midnight(merge_windows(windows)) == [(1, 1200, 1440), (2, 0, 420)]


def test_windows_that_cover_the_week_never_change():
    windows = [create_window(range(7), "08:00", "20:00"), create_window(range(7), "20:00", "08:00")]
    assert find_next_schedule_change(windows, CHICAGO, datetime(2027, 1, 1, tzinfo=UTC)) is None


def test_window_in_the_skipped_hour_starts_a_week_later():
    windows = [create_window([0], "02:15", "02:45")]
    change = find_next_schedule_change(windows, CHICAGO, datetime(2027, 3, 13, tzinfo=UTC))
    assert change == datetime(2027, 3, 21, 2, 15, tzinfo=CHICAGO)


clock_times = st.builds(time, st.integers(0, 23), st.sampled_from([0, 15, 30, 45]))
windows = st.builds(
    PauseWindow, st.frozensets(st.integers(0, 6), min_size=1), clock_times, clock_times
).filter(lambda window: window.start != window.end)
transitions = st.sampled_from(
    [
        ("America/Chicago", datetime(2027, 3, 14, tzinfo=UTC)),
        ("America/Chicago", datetime(2027, 11, 7, tzinfo=UTC)),
        ("America/Santiago", datetime(2027, 4, 4, tzinfo=UTC)),
        ("Australia/Lord_Howe", datetime(2027, 10, 3, tzinfo=UTC)),
        ("Asia/Kathmandu", datetime(2027, 6, 1, tzinfo=UTC)),
    ]
)


@given(st.lists(windows, min_size=1, max_size=3), transitions, st.integers(-200, 100))
def test_next_change_equals_a_linear_search(windows, transition, step_count):
    time_zone, start = ZoneInfo(transition[0]), transition[1] + step_count * STEP
    was_active = is_schedule_active(windows, time_zone, start)
    instants = (start + index * STEP for index in range(timedelta(days=15) // STEP))
    changes = (
        item for item in instants if is_schedule_active(windows, time_zone, item) != was_active
    )
    assert find_next_schedule_change(windows, time_zone, start) == next(changes, None)
