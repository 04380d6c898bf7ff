from enum import StrEnum

EXCELLENT_SIGNAL_DBM = -55
GOOD_SIGNAL_DBM = -67
WEAK_DEVICE_SIGNAL_DBM = -75
# An extender's link carries all of its clients' traffic, so it needs more margin.
WEAK_LINK_SIGNAL_DBM = -72


class SignalQuality(StrEnum):
    EXCELLENT = "excellent"
    GOOD = "good"
    FAIR = "fair"
    WEAK = "weak"


def classify_signal(signal_dbm: int | None, weak_below_dbm: int) -> SignalQuality | None:
    if signal_dbm is None:
        return None
    if signal_dbm >= EXCELLENT_SIGNAL_DBM:
        return SignalQuality.EXCELLENT
    if signal_dbm >= GOOD_SIGNAL_DBM:
        return SignalQuality.GOOD
    return SignalQuality.FAIR if signal_dbm >= weak_below_dbm else SignalQuality.WEAK
