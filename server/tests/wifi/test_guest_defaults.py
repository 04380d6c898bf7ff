import pytest

from trellis.wifi.guest_defaults import generate_guest_password, suggest_guest_ssid
from trellis.wifi.schemas import validate_password


def test_generated_password_passes_validation():
    password = generate_guest_password()
    assert validate_password(password) == password


@pytest.mark.parametrize(
    ("primary_ssid", "expected"),
    [
        ("Home ", "Home Guest"),
        ("🏠" * 8, "🏠" * 6 + " Guest"),
        ("a" * 26 + " Guest", "a" * 23 + " Visitors"),
    ],
)
def test_suggested_name_fits_and_differs_from_the_primary_name(primary_ssid, expected):
    assert suggest_guest_ssid(primary_ssid) == expected
