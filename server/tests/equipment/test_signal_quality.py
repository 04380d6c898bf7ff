import pytest

from trellis.equipment.signal_quality import WEAK_DEVICE_SIGNAL_DBM, classify_signal


@pytest.mark.parametrize(
    ("weakest_dbm", "quality", "next_quality"),
    [(-55, "excellent", "good"), (-67, "good", "fair"), (-75, "fair", "weak")],
)
def test_quality_changes_just_below_its_threshold(weakest_dbm, quality, next_quality):
    assert classify_signal(weakest_dbm, WEAK_DEVICE_SIGNAL_DBM) == quality
    assert classify_signal(weakest_dbm - 1, WEAK_DEVICE_SIGNAL_DBM) == next_quality
