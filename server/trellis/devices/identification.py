"""Guesses a device's type and name from its host name, DHCP vendor class and MAC vendor."""

import re

from trellis.core.schemas import MAX_NAME_LENGTH
from trellis.devices.models import DeviceType

LOCALLY_ADMINISTERED_BIT = 0x02

# The first match wins, so "Galaxy Tab" and "Android TV" precede "Galaxy" and "Android".
HOST_PATTERNS = {
    DeviceType.TV: (
        r"\btv\b|(apple|android|fire|google|smart|samsung|lg)tv|webos|roku|chromecast|bravia"
        r"|\bshield\b|tivo\b|vizio"
    ),
    DeviceType.CONSOLE: r"xbox|playstation|\bps ?[345]\b|nintendo|steam ?deck|\bswitch$",
    DeviceType.IOT: (
        r"\b(esp|plug|bulb|light|lamp|ring|nest|echo|hue|lock|watch|hub|speaker)\b|\bcam$|camera"
        r"|doorbell|thermostat|sonos|homepod|google home|alexa|roomba|vacuum|shelly|tasmota"
        r"|wyze|ecobee|sensor"
    ),
    DeviceType.OTHER: r"printer|laserjet|officejet|deskjet|\bepson|\bnas\b|diskstation",
    DeviceType.TABLET: r"ipad|tablet|\btab\b|kindle|\bsm [tx] \d",
    DeviceType.LAPTOP: (
        r"laptop|macbook|\bmb[ap]\b|(note|chrome|zen|elite|pro|galaxy ?|pixel)book"
        r"|(think|idea)pad|surface|\bxps\b|latitude"
    ),
    DeviceType.DESKTOP: r"desktop|\bimac|\bmac ?(mini|studio|pro)\b|\bpc\b|workstation|^msft\b",
    DeviceType.PHONE: r"phone|pixel|galaxy|android|oneplus|redmi|\bmoto\b|xperia|\bsm [agnsf] \d",
}

# Makers of many kinds of device, such as Apple and Samsung, say nothing about the type.
VENDOR_PATTERNS = {
    DeviceType.TV: r"roku|vizio|hisense|tivo\b",
    DeviceType.CONSOLE: r"nintendo|sony interactive|valve corp",
    DeviceType.IOT: (
        r"espressif|tuya|sonos|\bnest\b|\bring\b|ecobee|wyze|irobot|signify|philips lighting"
        r"|arlo|shelly|lifx"
    ),
    DeviceType.PHONE: r"oneplus|motorola mobility|\boppo\b|vivo mobile",
}

PLACEHOLDER_HOST_NAMES = frozenset({"", "*", "unknown", "localhost", "(none)", "(null)"})
VENDOR_SUFFIX_PATTERN = re.compile(
    r",.*|\s+(inc|co|corp|corporat\w+|company|ltd|limited|llc|gmbh|electronics|technolog\w+)\b.*",
    re.IGNORECASE,
)


def is_private_address(mac: str) -> bool:
    return bool(int(mac[:2], 16) & LOCALLY_ADMINISTERED_BIT)


def guess_device_type(
    host_name: str | None, vendor_class: str | None, vendor: str | None
) -> DeviceType:
    sources = ((host_name, HOST_PATTERNS), (vendor_class, HOST_PATTERNS), (vendor, VENDOR_PATTERNS))
    for text, patterns in sources:
        # Separating letters from digits makes "ESP32_CAM" match the words "esp" and "cam".
        words = " ".join(re.findall(r"[a-z]+|[0-9]+", (text or "").lower()))
        for device_type, pattern in patterns.items():
            if re.search(pattern, words):
                return device_type
    return DeviceType.OTHER


def guess_device_name(mac: str, host_name: str | None, vendor: str | None) -> str:
    # A host name cannot hold spaces, so devices replace them with hyphens or underscores.
    name = " ".join(re.sub(r"\.(local|lan|home)$|[-_]", " ", host_name or "").split())
    if name.lower() not in PLACEHOLDER_HOST_NAMES:
        return name[:MAX_NAME_LENGTH].rstrip()
    suffix = f" {mac[-5:].replace(':', '')}"
    maker = VENDOR_SUFFIX_PATTERN.sub("", vendor or "") or "Device"
    return maker[: MAX_NAME_LENGTH - len(suffix)].rstrip() + suffix
