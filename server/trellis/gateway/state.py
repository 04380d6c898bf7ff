"""What a gateway reports about its network. MAC addresses are upper case with colons."""

from dataclasses import dataclass
from enum import StrEnum


class Band(StrEnum):
    GHZ_2_4 = "2.4"
    GHZ_5 = "5"
    GHZ_6 = "6"


class LinkType(StrEnum):
    WIFI = "wifi"
    WIRED = "wired"


class LedState(StrEnum):
    WHITE = "white"
    AMBER = "amber"
    RED = "red"
    OFF = "off"


@dataclass(frozen=True, slots=True)
class Extender:
    mac: str
    is_online: bool = True
    serial: str | None = None
    # None when the parent is the gateway. Following parent_mac always ends at the gateway.
    parent_mac: str | None = None
    link_type: LinkType | None = None
    signal_dbm: int | None = None


@dataclass(frozen=True, slots=True)
class Host:
    """A client device that is connected now.

    A wireless host has no `band` while no node reports its association, as during a roam.
    """

    mac: str
    host_name: str | None = None
    vendor_class: str | None = None
    ip_address: str | None = None
    is_wired: bool = False
    # None when the host is connected to the gateway itself.
    extender_mac: str | None = None
    band: Band | None = None
    signal_dbm: int | None = None
    # Cumulative counters, which reset and wrap around.
    downloaded_bytes: int | None = None
    uploaded_bytes: int | None = None


@dataclass(frozen=True, slots=True)
class NetworkState:
    extenders: tuple[Extender, ...] = ()
    hosts: tuple[Host, ...] = ()
    # The names of all enabled networks, including guest and backhaul networks.
    ssids: frozenset[str] = frozenset()
    led_state: LedState | None = None
    is_clock_synchronized: bool = False
