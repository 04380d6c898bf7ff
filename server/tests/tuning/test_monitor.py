from dataclasses import replace
from uuid import uuid4

import pytest

from tests.support.tuning import NOW
from trellis.gateway.state import Extender, Host, NetworkState
from trellis.tuning.monitor import AirtimeMonitor
from trellis.tuning.watch import TuningWatch

WEAK_STATE = NetworkState(extenders=(Extender("E"),), hosts=(Host("H", signal_dbm=-80),))


@pytest.mark.parametrize(
    ("readings", "expected_indexes"),
    [
        pytest.param([0.7] * 8, [2], id="lasting interference is reported once"),
        pytest.param([0.7, 0.7, 0.1, 0.7, 0.7], [], id="bursts are ignored"),
        pytest.param([0.15] * 5, [], id="light interference is ignored"),
        pytest.param([0.3] * 3 + [0.35] * 3, [2], id="a small rise is ignored"),
        pytest.param([0.3] * 3 + [0.6] * 3, [2, 5], id="a further rise is reported"),
        pytest.param([0.7] * 3 + [0.1] * 3, [2, 3], id="a recovery is reported once"),
    ],
)
def test_monitor_requests_reviews(readings, expected_indexes):
    monitor = AirtimeMonitor()

    reports = [monitor.record_reading({"a": airtime}) for airtime in readings]

    assert [index for index, is_reported in enumerate(reports) if is_reported] == expected_indexes


def test_monitor_reads_sooner_while_it_confirms_a_rise():
    monitor = AirtimeMonitor()
    monitor.record_reading({"a": 0.7})

    assert monitor.get_delay_seconds(25) == 10


def test_host_that_stays_weak_requests_one_review():
    watch = TuningWatch(uuid4(), None)

    assert [watch.record_state(WEAK_STATE, NOW) for _ in range(3)] == [False, True, False]


def test_weak_host_without_another_node_requests_no_review():
    watch = TuningWatch(uuid4(), None)

    assert not any(watch.record_state(replace(WEAK_STATE, extenders=()), NOW) for _ in range(3))
