"""Tests of the Wi-Fi link between a node and one host."""

from dataclasses import dataclass
from enum import StrEnum

from trellis.gateway.associations import read_association
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.commands import run_mesh_command
from trellis.gateway.data_model import DataObject, read_data_model
from trellis.gateway.diagnostics import PING_INPUTS, measure_latency
from trellis.gateway.errors import CommandFailedError
from trellis.usp.client import UspClient


class LinkDirection(StrEnum):
    DOWNLOAD = "Downlink"
    UPLOAD = "Uplink"


@dataclass(frozen=True, slots=True)
class LinkSpeed:
    rate_mbps: float
    # True for a link rate that the node reports, as opposed to measured throughput.
    is_estimate: bool


async def measure_link_speed(
    client: UspClient,
    capabilities: Capabilities,
    mac: str,
    direction: LinkDirection,
    duration_seconds: int,
) -> LinkSpeed:
    association = await read_association(client, capabilities, mac)
    if not capabilities.has_throughput_test or association.bss is None:
        return _estimate_link_speed(association.station, direction)
    inputs = {"TestDuration": str(duration_seconds * 1000), "TestDirection": direction.value}
    result = await _run_bss_test(client, association.bss, "ThroughputTest", mac, inputs)
    rate_kbps = result.get_unsigned(f"{direction}Speed")
    if not rate_kbps:
        raise CommandFailedError(f"ThroughputTestResult has no {direction}Speed")
    return LinkSpeed(rate_kbps / 1000, is_estimate=False)


async def measure_link_latency(
    client: UspClient, capabilities: Capabilities, mac: str, ip_address: str
) -> float:
    """Return the average round-trip time to the host, in milliseconds."""
    association = await read_association(client, capabilities, mac)
    if not capabilities.has_latency_test or association.bss is None:
        return await measure_latency(client, ip_address)
    result = await _run_bss_test(client, association.bss, "LatencyTest", mac, PING_INPUTS)
    latency_ms = result.get_unsigned("AverageResponseTime")
    if latency_ms is None or not result.get_unsigned("SuccessCount"):
        raise CommandFailedError("LatencyTest() received no response")
    return latency_ms


async def _run_bss_test(
    client: UspClient, bss: DataObject, name: str, mac: str, inputs: dict[str, str]
) -> DataObject:
    await run_mesh_command(client, f"{bss.path}{name}()", {"STAMACAddress": mac, **inputs})
    result_path = f"{bss.path}{name}Result."
    result = (await read_data_model(client, [result_path])).get_object(result_path)
    # A BSS keeps only its latest result.
    if result.get_mac("ClientMAC") != mac:
        raise CommandFailedError(f"{name}Result belongs to another host")
    return result


def _estimate_link_speed(station: DataObject, direction: LinkDirection) -> LinkSpeed:
    rate_mbps = (
        station.get_unsigned(f"EstMACDataRate{direction}")
        or (station.get_unsigned(f"LastData{direction}Rate") or 0) / 1000
    )
    if not rate_mbps:
        raise CommandFailedError(f"The node reports no {direction} rate for the host")
    return LinkSpeed(rate_mbps, is_estimate=True)
