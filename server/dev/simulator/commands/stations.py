"""Commands on one wireless client: link tests and steering. Their results are modeled."""

import asyncio

from dev.simulator.commands.arguments import INVALID_INPUT, OTHER_ERROR, SUCCESS, read_unsigned
from dev.simulator.config import CommandOutcome
from dev.simulator.data_model.schema import Arguments
from dev.simulator.device import Device
from dev.simulator.home import Home
from dev.simulator.mesh import LinkTestResult, SimulatedClient, estimate_link_rate_mbps
from dev.simulator.settings import NetworkRole
from dev.simulator.wireless import (
    Bss,
    get_client_radio,
    list_bsses,
    list_stations,
    measure_foreign_airtime,
)

# The share of the link rate that remains after preambles, contention and acknowledgments.
MAC_EFFICIENCY = 0.6
UPLINK_RATIO = 0.8
IDLE_LATENCY_MS = 3
SATURATION_LATENCY_MS = 40


def estimate_throughput_mbps(client: SimulatedClient) -> int:
    """Return the throughput that `client` reaches if all airtime is free."""
    return round(estimate_link_rate_mbps(client.band, client.signal_dbm) * MAC_EFFICIENCY)


def estimate_latency_ms(device: Device, client: SimulatedClient) -> int:
    busy_fraction = measure_foreign_airtime(device, get_client_radio(device, client))
    return IDLE_LATENCY_MS + round(SATURATION_LATENCY_MS * busy_fraction)


async def run_throughput_test(device: Device, bss: Bss, inputs: Arguments) -> Arguments:
    client = _find_station(device, bss, inputs)
    direction = inputs.get("TestDirection", "Roundtrip")
    duration_ms = read_unsigned(inputs, "TestDuration")
    if not client or direction not in ("Downlink", "Uplink", "Roundtrip") or duration_ms > 65535:
        return INVALID_INPUT
    await asyncio.sleep(device.behavior.limit_test_duration(duration_ms / 1000))
    free_fraction = 1 - measure_foreign_airtime(device, bss.radio)
    rate_kbps = estimate_throughput_mbps(client) * 1000 * free_fraction
    bss.radio.throughput_results[bss.bssid] = LinkTestResult(
        client_mac=client.mac,
        tested_at=device.clock.now(),
        downlink_kbps=0 if direction == "Uplink" else round(rate_kbps),
        uplink_kbps=0 if direction == "Downlink" else round(rate_kbps * UPLINK_RATIO),
    )
    return SUCCESS


async def run_latency_test(device: Device, bss: Bss, inputs: Arguments) -> Arguments:
    client = _find_station(device, bss, inputs)
    if client is None:
        return INVALID_INPUT
    bss.radio.latency_results[bss.bssid] = LinkTestResult(
        client_mac=client.mac,
        tested_at=device.clock.now(),
        latency_ms=estimate_latency_ms(device, client),
        reply_count=read_unsigned(inputs, "NumberOfRepetitions", 1),
    )
    return SUCCESS


async def steer_client(device: Device, client: SimulatedClient, inputs: Arguments) -> Arguments:
    role = NetworkRole.GUEST if client.is_guest else NetworkRole.PRIMARY
    radios_by_bssid = {
        bss.bssid: radio
        for node in device.state.nodes.values()
        for radio in node.radios.values()
        for bss in list_bsses(device, radio)
        if node.is_online and bss.access_point.role is role
    }
    radio = radios_by_bssid.get(inputs["TargetBSSID"].lower())
    if radio is None or inputs["RequestMode"] not in ("Steering_Opportunity", "Steering_Mandate"):
        return INVALID_INPUT
    if device.behavior.steering is CommandOutcome.REFUSE:
        return OTHER_ERROR
    if device.behavior.steering is CommandOutcome.APPLY:
        Home(device).roam_client(client.mac, radio.node_mac, radio.band)
    return SUCCESS


def _find_station(device: Device, bss: Bss, inputs: Arguments) -> SimulatedClient | None:
    client = device.state.clients.get(inputs["STAMACAddress"].lower())
    return client if client and client.instance_number in list_stations(device, bss) else None
