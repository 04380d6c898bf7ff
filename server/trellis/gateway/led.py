"""The status LED. Names and colors are vendor-specific, so both are matched loosely."""

import re

from trellis.gateway.data_model import DataModel, DataObject
from trellis.gateway.state import LedState

_LEDS = "Device.LEDs.LED."
LED_PATHS = [f"{_LEDS}*.", f"{_LEDS}*.CurrentCycleElement.Color", f"{_LEDS}*.CycleElement.*.Color"]

_RGB = re.compile(r"[0-9A-Fa-f]{6}")


def parse_led_state(model: DataModel) -> LedState | None:
    """Return None when the gateway has no LED whose color can be read and classified."""
    leds = model.get_rows(_LEDS)
    if not leds:
        return None
    led = next((led for led in leds if "status" in led.get_raw("Name").lower()), leds[0])
    if led.get_raw("Status") == "Disabled":
        return LedState.OFF
    colors = _list_colors(led)
    if led.get_raw("Status") in ("Controlled", "Error") or not colors:
        return None
    # A blinking LED is dark during part of its cycle.
    lit_color = next((color for color in colors if any(color)), None)
    return _classify_color(*lit_color) if lit_color else LedState.OFF


def _list_colors(led: DataObject) -> list[bytes]:
    colors = [
        led.get_raw("CurrentCycleElement.Color"),
        *(element.get_raw("Color") for element in led.get_rows("CycleElement.")),
    ]
    return [bytes.fromhex(color) for color in colors if _RGB.fullmatch(color)]


def _classify_color(red: int, green: int, blue: int) -> LedState | None:
    if min(red, green, blue) >= max(red, green, blue) / 2:
        return LedState.WHITE
    if red >= green and red > blue:
        return LedState.AMBER if green - blue >= red / 4 else LedState.RED
    return None
