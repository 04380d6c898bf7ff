"""Bands and the IEEE 802.11 global operating classes that DataElements uses in their place."""

from trellis.gateway.data_model import DataObject
from trellis.gateway.state import Band

_OPERATING_CLASSES = {
    Band.GHZ_2_4: range(81, 85),
    Band.GHZ_5: range(115, 131),
    Band.GHZ_6: range(131, 138),
}
_BANDS_BY_NAME = {f"{band}GHz": band for band in Band}

CHANNELS_BY_20_MHZ_CLASS = {
    81: range(1, 14),
    115: range(36, 49, 4),
    118: range(52, 65, 4),
    121: range(100, 145, 4),
    124: range(149, 162, 4),
    125: range(149, 178, 4),
    131: range(1, 234, 4),
}


def get_class_band(operating_class: int | None) -> Band | None:
    for band, operating_classes in _OPERATING_CLASSES.items():
        if operating_class in operating_classes:
            return band
    return None


def parse_band_name(name: str) -> Band | None:
    return _BANDS_BY_NAME.get(name)


def parse_mesh_radio_band(radio: DataObject) -> Band | None:
    for profile in radio.get_rows("CurrentOperatingClassProfile."):
        if band := get_class_band(profile.get_unsigned("Class")):
            return band
    return None


def is_dfs_channel(band: Band, channel: int) -> bool:
    """A radio on a DFS channel must listen for radar before it transmits, and yield to it."""
    return band is Band.GHZ_5 and 52 <= channel <= 144
