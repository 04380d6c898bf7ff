from datetime import UTC, datetime, time, timedelta

import pytest

from tests.support.profiles import CHICAGO, get_time
from trellis.pauses.policy import build_scheduled_rule, find_next_boundary
from trellis.pauses.rules import (
    FOREVER,
    NamedWindow,
    PauseRules,
    compute_pause_end,
    compute_pause_state,
)
from trellis.pauses.schemas import PauseDuration
from trellis.profiles.schedule import PauseWindow

BEDTIME = (NamedWindow("Bedtime", PauseWindow(frozenset({1, 2, 3, 4, 5}), time(21), time(7))),)
EVENING, NIGHT, MORNING = get_time(), get_time(hours=2), get_time(hours=11)


def compute_state(now, **rules):
    return compute_pause_state(PauseRules(**rules), CHICAGO, now)


@pytest.mark.parametrize(
    ("causes", "expected_reason"),
    [
        (["approval_until", "device_until", "profile_until"], "approval"),
        (["device_until", "profile_until"], "device"),
        (["profile_until"], "profile"),
        ([], "schedule"),
    ],
)
def test_reason_is_the_first_that_applies(causes, expected_reason):
    state = compute_state(NIGHT, schedules=BEDTIME, **dict.fromkeys(causes, FOREVER))
    assert state.reason == expected_reason


def test_scheduled_pause_has_a_name_and_an_end():
    state = compute_state(NIGHT, schedules=BEDTIME)
    assert (state.schedule_name, state.resumes_at) == ("Bedtime", MORNING)


def test_scheduled_pause_is_named_after_the_active_schedule():
    homework = NamedWindow("Homework", PauseWindow(frozenset({2}), time(16), time(18)))
    assert compute_state(NIGHT, schedules=(homework, *BEDTIME)).schedule_name == "Bedtime"


def test_timed_pause_that_ends_inside_a_schedule_resumes_with_the_schedule():
    assert compute_state(EVENING, schedules=BEDTIME, device_until=NIGHT).resumes_at == MORNING


def test_any_pause_without_an_end_removes_the_resume_time():
    assert compute_state(EVENING, device_until=NIGHT, profile_until=FOREVER).resumes_at is None


@pytest.mark.parametrize("cause", ["device_until", "profile_until"])
def test_timed_pause_is_over_at_its_end(cause):
    assert not compute_state(NIGHT, **{cause: NIGHT}).is_paused


def test_allowance_is_over_at_its_end():
    assert compute_state(NIGHT, device_until=FOREVER, allowed_until=NIGHT).is_paused


def test_allowance_lifts_every_pause_until_its_end():
    state = compute_state(EVENING, approval_until=FOREVER, allowed_until=NIGHT)
    assert (state.is_paused, state.allowed_until, state.next_pause_at) == (False, NIGHT, NIGHT)


def test_next_pause_is_the_next_schedule_start():
    assert compute_state(EVENING, schedules=BEDTIME).next_pause_at == get_time(hours=1)


@pytest.mark.parametrize(
    ("now", "expected_end"),
    [
        ("2027-11-02T20:00-05", "2027-11-03T06:00-05"),
        ("2027-11-03T02:00-05", "2027-11-03T06:00-05"),
        ("2027-11-03T06:00-05", "2027-11-04T06:00-05"),
        ("2027-11-06T22:00-05", "2027-11-07T06:00-06"),
    ],
)
def test_morning_is_the_next_six_oclock_at_the_location(now, expected_end):
    end = compute_pause_end(PauseDuration.UNTIL_MORNING, CHICAGO, datetime.fromisoformat(now))
    assert end == datetime.fromisoformat(expected_end)


@pytest.mark.parametrize(
    ("duration", "minutes"), [(PauseDuration.THIRTY_MINUTES, 30), (PauseDuration.ONE_HOUR, 60)]
)
def test_timed_pause_lasts_its_duration(duration, minutes):
    assert compute_pause_end(duration, CHICAGO, EVENING) == get_time(minutes=minutes)


@pytest.mark.parametrize(("start_second", "end_minute"), [(29, 30), (30, 31)])
def test_timed_pause_ends_on_the_nearest_minute(start_second, end_minute):
    now = EVENING + timedelta(seconds=start_second)
    end = compute_pause_end(PauseDuration.THIRTY_MINUTES, CHICAGO, now)
    assert end == get_time(minutes=end_minute)


def test_timed_pause_is_backdated_for_a_slow_gateway_clock():
    rule = build_scheduled_rule(PauseRules(device_until=NIGHT), CHICAGO, EVENING)
    tuesday = sorted((w.start_minute, w.end_minute) for w in rule.allowed_windows if w.day == 2)
    assert tuesday == [(0, 19 * 60 + 55), (22 * 60, 24 * 60)]


def test_pause_without_an_end_has_no_boundary():
    assert find_next_boundary([PauseRules(device_until=FOREVER)], CHICAGO, EVENING) is None


def test_both_ends_of_a_daylight_saving_day_are_boundaries():
    rules = [PauseRules(schedules=BEDTIME)]
    saturday_noon = datetime(2027, 11, 6, 17, tzinfo=UTC)
    start = find_next_boundary(rules, CHICAGO, saturday_noon)
    assert start == datetime(2027, 11, 7, tzinfo=CHICAGO)
    assert find_next_boundary(rules, CHICAGO, start) == start + timedelta(hours=25)
