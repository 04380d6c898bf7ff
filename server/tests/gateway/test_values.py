import pytest

from trellis.gateway import values


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("cam\0", "cam"),
        ("a\n<b>x</b>", "a <b>x</b>"),
        ("tv\u202egpj", "tvgpj"),
        ("家🏠", "家🏠"),
        (" \x1b ", None),
        ("x" * 1000, "x" * 64),
    ],
)
def test_text_is_bounded_and_has_no_control_characters(value, expected):
    assert values.sanitize_text(value) == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [("100", -60), ("220", 0), ("-67", -67), ("0", None), ("255", None), ("strong", None)],
)
def test_signal_is_rcpi_unless_negative(value, expected):
    assert values.parse_signal_dbm(value) == expected


@pytest.mark.parametrize(
    ("value", "expected"), [("True", True), ("1", True), ("false", False), ("0", False), ("", None)]
)
def test_boolean_accepts_each_spelling(value, expected):
    assert values.parse_boolean(value) is expected


@pytest.mark.parametrize(
    "value", [str(2**32 - 1), str(2**64 - 1), "-1", "9" * 5000, "1_0", "\x1c1"]
)
def test_counter_without_valid_data_is_none(value):
    assert values.parse_counter(value) is None


@pytest.mark.parametrize("value", ["", "00:00:00:00:00:00", "00:00:5E:00:53", "not a mac"])
def test_malformed_or_placeholder_mac_is_none(value):
    assert values.parse_mac(value) is None


@pytest.mark.parametrize("value", ["0001-01-01T00:00:00Z", "0001-01-02T03:04:05Z", "yesterday"])
def test_unknown_timestamp_is_none(value):
    assert values.parse_timestamp(value) is None
