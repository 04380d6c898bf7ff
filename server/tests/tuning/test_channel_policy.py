from datetime import timedelta

import pytest

from tests.support.tuning import NOW, build_change, build_radio, build_scans
from trellis.gateway.state import Band
from trellis.tuning.channel_choice import choose_channels
from trellis.tuning.channel_policy import (
    evaluate_channel_change,
    get_next_review_time,
    list_unfixed_radios,
    plan_moves,
    select_radios_to_scan,
)
from trellis.tuning.models import TuningKind, TuningOutcome


def test_chooses_the_quietest_channel():
    assert choose_channels([build_radio()], {"a": build_scans({1: 0.4, 11: 0.1})}) == {"a": 11}


def test_stays_for_a_small_gain():
    assert choose_channels([build_radio()], {"a": build_scans({1: 0.65})}) == {}


def test_spreads_nodes_over_the_free_channels():
    radios = [build_radio("a", load=0.3), build_radio("b", load=0.3)]
    scans = build_scans({1: 0.0, 11: 0.1})

    assert sorted(choose_channels(radios, {"a": scans, "b": scans}).values()) == [1, 11]


def test_does_not_move_at_a_greater_cost_to_another_node():
    radios = [build_radio("a", 6, 0.3, load=0.5), build_radio("b", 1, 0.0, load=0.05)]

    assert choose_channels(radios, {"a": build_scans({1: 0.05})}) == {}


@pytest.mark.parametrize(
    ("band", "current_channel", "free_channel"),
    [(Band.GHZ_2_4, 6, 3), (Band.GHZ_5, 36, 100), (Band.GHZ_6, 5, 9)],
)
def test_avoids_overlapping_dfs_and_unscanned_channels(band, current_channel, free_channel):
    radio = build_radio(channel=current_channel, band=band)

    assert choose_channels([radio], {"a": build_scans({free_channel: 0.0})}) == {}


def test_quiet_radio_is_not_scanned():
    assert select_radios_to_scan([build_radio(foreign_airtime=0.1)], [], NOW) == []


@pytest.mark.parametrize(
    ("history", "is_scanned"),
    [
        ([build_change(9.9)], False),
        ([build_change(10)], True),
        ([build_change(29, TuningOutcome.REFUSED)], False),
        ([build_change(30, TuningOutcome.REFUSED)], True),
        ([build_change(99, TuningOutcome.REFUSED), build_change(59, TuningOutcome.REFUSED)], False),
        ([build_change(99, TuningOutcome.REFUSED), build_change(10)], True),
        ([build_change(1, kind=TuningKind.STEERING)], True),
    ],
)
def test_radio_is_held_after_a_change(history, is_scanned):
    assert bool(select_radios_to_scan([build_radio()], history, NOW)) is is_scanned


def test_channel_that_did_not_help_is_not_tried_again():
    history = [build_change(120, TuningOutcome.UNCHANGED, channel=11)]

    moves = plan_moves([build_radio()], {"a": build_scans({1: 0.3, 11: 0.0})}, history, NOW)

    assert [move.channel for move in moves] == [1]


def test_change_is_not_undone_once_its_channel_has_recovered():
    history = [build_change(10, TuningOutcome.WORSE)]

    assert plan_moves([build_radio(foreign_airtime=0.1)], {}, history, NOW) == []


def test_undo_is_never_undone():
    history = [build_change(10, TuningOutcome.WORSE, kind=TuningKind.UNDO)]

    assert plan_moves([build_radio()], {}, history, NOW) == []


def test_held_radio_is_reviewed_when_its_hold_ends():
    review_time = get_next_review_time([build_radio()], [build_change(7)], NOW)

    assert review_time == NOW + timedelta(minutes=3)


def test_quiet_mesh_needs_no_further_review():
    assert get_next_review_time([build_radio(foreign_airtime=0.1)], [build_change(7)], NOW) is None


@pytest.mark.parametrize(("minutes_ago", "is_unfixed"), [(9, False), (10, True)])
def test_radio_that_waits_for_its_next_move_is_not_unfixed(minutes_ago, is_unfixed):
    history = [build_change(minutes_ago)]

    assert bool(list_unfixed_radios([build_radio()], [], history, NOW)) is is_unfixed


@pytest.mark.parametrize(
    ("foreign_airtime", "expected"),
    [(0.36, "improved"), (0.37, "unchanged"), (0.43, "unchanged"), (0.44, "worse")],
)
def test_outcome_needs_a_difference_of_four_points(foreign_airtime, expected):
    change = build_change(1, value_before=40)

    outcome, _ = evaluate_channel_change(change, [build_radio(foreign_airtime=foreign_airtime)])

    assert outcome == expected
