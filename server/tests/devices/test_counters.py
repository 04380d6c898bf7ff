from datetime import timedelta

import pytest

from trellis.devices.counters import count_new_bytes

MINUTE = timedelta(minutes=1)


@pytest.mark.parametrize(
    ("previous", "current", "expected"),
    [
        pytest.param(1000, 1500, 500, id="growth"),
        pytest.param(None, 9_000_000_000, 0, id="first reading"),
        pytest.param(1000, None, 0, id="missing reading"),
        pytest.param(9_000_000_000, 300, 300, id="reset"),
        pytest.param(2**32 - 100, 300, 300, id="32-bit wrap-around"),
        pytest.param(2**64 - 100, 300, 300, id="64-bit wrap-around"),
        pytest.param(1000, 2**63, 0, id="impossible jump"),
        pytest.param(2**63, 2**62, 0, id="impossible value after a fall"),
    ],
)
def test_new_bytes_are_never_negative_or_huge(previous, current, expected):
    assert count_new_bytes(previous, current, MINUTE) == expected


def test_higher_counter_of_another_link_is_not_usage():
    assert count_new_bytes(1000, 5_000_000_000, MINUTE, is_same_link=False) == 0
