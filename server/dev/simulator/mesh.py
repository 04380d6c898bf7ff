"""The physical home: mesh nodes, their radios and the clients. All MACs are lower case."""

import re
import zlib
from dataclasses import dataclass, field
from datetime import datetime

from dev.simulator.airtime import Band, NeighborNetwork

MAC_PATTERN = re.compile(r"[0-9a-f]{2}(:[0-9a-f]{2}){5}", re.IGNORECASE)
DEFAULT_CHANNELS = {Band.GHZ_2_4: 6, Band.GHZ_5: 36}
MAX_LINK_RATE_MBPS = {Band.GHZ_2_4: 287, Band.GHZ_5: 1201}


@dataclass(kw_only=True)
class ChannelScan:
    channel: int
    scanned_at: datetime
    busy_fraction: float
    networks: list[NeighborNetwork]


@dataclass(kw_only=True)
class LinkTestResult:
    client_mac: str
    tested_at: datetime | None
    downlink_kbps: int = 0
    uplink_kbps: int = 0
    latency_ms: int = 0
    reply_count: int = 0


@dataclass(kw_only=True)
class Radio:
    node_mac: str
    band: Band
    channel: int
    is_auto_channel: bool = True
    # The fraction of time for which this radio and its clients hold the air.
    load: float = 0.08
    scans: list[ChannelScan] = field(default_factory=list)
    # The latest results, by BSSID.
    throughput_results: dict[str, LinkTestResult] = field(default_factory=dict)
    latency_results: dict[str, LinkTestResult] = field(default_factory=dict)


@dataclass(kw_only=True)
class MeshNode:
    instance_number: int
    mac: str
    serial: str
    radios: dict[Band, Radio]
    # None for the gateway.
    parent_mac: str | None = None
    signal_dbm: int = -55
    is_wired: bool = False
    is_plugged_in: bool = True
    # Set while the node or one of its ancestors is unplugged.
    offline_since: datetime | None = None
    keeps_row_when_offline: bool = False

    @property
    def is_online(self) -> bool:
        return self.offline_since is None


@dataclass(kw_only=True, slots=True)
class SimulatedClient:
    instance_number: int
    mac: str
    host_name: str
    ip_address: str
    vendor_class: str
    node_mac: str
    band: Band
    signal_dbm: int
    is_wired: bool
    is_guest: bool
    active_changed_at: datetime
    associated_at: datetime
    is_active: bool = True
    download_bytes: int = 0
    upload_bytes: int = 0
    # The signal that the client has after it moves to a node, by node MAC.
    signal_dbm_by_node: dict[str, int] = field(default_factory=dict)


def normalize_mac(mac: str) -> str:
    if not MAC_PATTERN.fullmatch(mac):
        raise ValueError(f"mac {mac!r} is not six colon-separated hexadecimal bytes")
    return mac.lower()


def derive_mac(node_mac: str, interface_name: str) -> str:
    """Return a stable, locally administered address for one interface of a node."""
    checksum = zlib.crc32(f"{node_mac} {interface_name}".encode())
    return f"02:{node_mac[-2:]}:{checksum.to_bytes(4).hex(':')}"


def create_radios(node_mac: str) -> dict[Band, Radio]:
    return {
        band: Radio(node_mac=node_mac, band=band, channel=channel)
        for band, channel in DEFAULT_CHANNELS.items()
    }


def estimate_link_rate_mbps(band: Band, signal_dbm: int) -> int:
    """Scale the band's highest rate linearly from -45 dBm down to 2% of it near -90 dBm."""
    return round(MAX_LINK_RATE_MBPS[band] * min(1.0, max(0.02, (signal_dbm + 90) / 45)))


def convert_to_rcpi(signal_dbm: int) -> int:
    return min(220, max(0, (signal_dbm + 110) * 2))
