import pytest
from pydantic import ValidationError

from trellis.wifi.schemas import WifiChangeCreate


def parse_change(ssid="Home", password="maple1234"):
    return WifiChangeCreate(ssid=ssid, password=password)


@pytest.mark.parametrize("ssid", ["🏠" * 8, " Home ", "Home;Net", "a"])
def test_ssid_is_kept_exactly(ssid):
    assert parse_change(ssid=ssid).ssid == ssid


@pytest.mark.parametrize(
    ("ssid", "cause"),
    [
        ("🏠" * 8 + "a", "32 UTF-8 bytes, but is 33"),
        ("Net\nx=1", "control characters"),
        ("Net\0", "control characters"),
        ("", "at least 1 character"),
    ],
)
def test_refused_ssid_names_the_cause(ssid, cause):
    with pytest.raises(ValidationError, match=cause):
        parse_change(ssid=ssid)


@pytest.mark.parametrize("password", ["it's2good4", "two words 2", "~!maple1", "a" * 62 + "1"])
def test_password_is_kept_exactly(password):
    assert parse_change(password=password).password == password


@pytest.mark.parametrize(
    ("password", "cause"),
    [
        ("crème2048", "contains 'è'"),
        ("it’s2good4", "contains '’'"),
        ("maple12\x7f", "printable ASCII"),
        ("maple12 ", "start or end with a space"),
        (" maple12", "start or end with a space"),
        ("maple12", "at least 8 characters"),
        ("a" * 63 + "1", "at most 63 characters"),
        ("onlyletters", "one digit"),
        ("12345678", "one letter"),
    ],
)
def test_refused_password_names_the_cause(password, cause):
    with pytest.raises(ValidationError, match=cause):
        parse_change(password=password)
