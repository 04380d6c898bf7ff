import pytest

from tests.support.tuning import NOW, build_change, build_radio
from trellis.gateway.state import Extender, Host, NetworkState
from trellis.gateway.steering import SignalReport
from trellis.tuning.models import TuningKind
from trellis.tuning.steering_policy import choose_steering_target

HOST = Host("H", signal_dbm=-82)
STATE = NetworkState(extenders=(Extender("E"),), hosts=(HOST,))


def is_host_steered(foreign_airtime=0.1, changes=()):
    radio = build_radio(extender_mac="E", foreign_airtime=foreign_airtime)
    report = SignalReport(HOST.mac, radio, -55)
    return choose_steering_target(HOST, [report], STATE, changes, NOW) is not None


@pytest.mark.parametrize(("foreign_airtime", "expected"), [(0.59, True), (0.6, False)])
def test_crowded_radio_takes_no_host(foreign_airtime, expected):
    assert is_host_steered(foreign_airtime) is expected


@pytest.mark.parametrize(("minutes_ago", "expected"), [(29, False), (30, True)])
def test_host_is_moved_once_in_thirty_minutes(minutes_ago, expected):
    changes = [build_change(minutes_ago, kind=TuningKind.STEERING)]

    assert is_host_steered(changes=changes) is expected


@pytest.mark.parametrize(
    ("signal_dbm", "target_dbm", "expected"),
    [(-76, -66, True), (-76, -67, False), (-90, -70, True), (-90, -71, False)],
)
def test_target_is_10_db_better_and_at_least_minus_70_dbm(signal_dbm, target_dbm, expected):
    host = Host(HOST.mac, signal_dbm=signal_dbm)
    report = SignalReport(host.mac, build_radio(extender_mac="E", foreign_airtime=0.1), target_dbm)

    assert bool(choose_steering_target(host, [report], STATE, (), NOW)) is expected
