import pytest

from tests.gateway.results import parse_state
from trellis.gateway.state import LedState, NetworkState


def build_led(color, status="InUse"):
    return {
        "Device.LEDs.LED.1.": {"Name": "Status", "Status": status},
        "Device.LEDs.LED.1.CurrentCycleElement.": {"Color": color},
    }


def test_empty_result_is_an_empty_state():
    assert parse_state() == NetworkState()


@pytest.mark.parametrize(
    ("color", "expected"),
    [
        ("FFFFFF", LedState.WHITE),
        ("ffbf00", LedState.AMBER),
        ("FF0000", LedState.RED),
        ("000000", LedState.OFF),
        ("0000FF", None),
        ("bright", None),
    ],
)
def test_classifies_the_led_color(color, expected):
    assert parse_state(build_led(color)).led_state is expected


def test_blinking_led_keeps_its_color_while_dark():
    cycle = {"Device.LEDs.LED.1.CycleElement.2.": {"Color": "FFA500"}}

    assert parse_state(build_led("000000"), cycle).led_state is LedState.AMBER


def test_hardware_controlled_led_is_unknown():
    assert parse_state(build_led("FFFFFF", status="Controlled")).led_state is None
