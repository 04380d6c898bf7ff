import pytest
from limits import parse_many

from trellis.core.settings import Settings

HOUR, DAY = 3600, 86_400


@pytest.mark.parametrize(
    ("name", "expected_counts_by_seconds"),
    [
        ("sign_in_rate_limit_per_pair", {30: 1, HOUR: 5, DAY: 10}),
        ("sign_in_rate_limit_per_email", {DAY: 30}),
        ("sign_in_rate_limit_per_ip", {HOUR: 100}),
        ("invite_rate_limit", {DAY: 20}),
    ],
)
def test_default_rate_limit_has_its_documented_windows(name, expected_counts_by_seconds):
    windows = parse_many(Settings.model_fields[name].default)

    assert {item.get_expiry(): item.amount for item in windows} == expected_counts_by_seconds
