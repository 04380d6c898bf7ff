import asyncio

import pytest

from dev.simulator import CapabilitySet
from tests.gateway.results import HOST_MAC
from tests.support.homes import for_each_capability_set
from trellis.gateway.diagnostics import measure_download, measure_latency, measure_upload
from trellis.gateway.errors import CommandFailedError, HostNotAssociatedError
from trellis.gateway.link_diagnostics import LinkDirection, measure_link_latency, measure_link_speed

BYTE_COUNT = 50_000


@pytest.fixture
async def transfer_url():
    """An HTTP server that accepts and serves BYTE_COUNT bytes."""

    async def handle_request(reader, writer):
        is_upload = (await reader.readuntil(b"\r\n\r\n")).startswith(b"PUT")
        await reader.readexactly(BYTE_COUNT if is_upload else 0)
        body = bytes(0 if is_upload else BYTE_COUNT)
        writer.write(b"HTTP/1.1 200 OK\r\nContent-Length: %d\r\n\r\n%b" % (len(body), body))
        writer.close()

    async with await asyncio.start_server(handle_request, "127.0.0.1") as http_server:
        yield f"http://127.0.0.1:{http_server.sockets[0].getsockname()[1]}/"


@for_each_capability_set
async def test_download_reports_the_transferred_bytes(usp_client, transfer_url):
    assert (await measure_download(usp_client, transfer_url)).byte_count == BYTE_COUNT


@for_each_capability_set
async def test_upload_reports_the_transferred_bytes(usp_client, transfer_url):
    assert (await measure_upload(usp_client, transfer_url, BYTE_COUNT)).byte_count == BYTE_COUNT


async def test_download_of_a_missing_file_fails(usp_client, server):
    with pytest.raises(CommandFailedError):
        await measure_download(usp_client, f"{server.url}/missing")


@for_each_capability_set
async def test_measures_the_latency(usp_client, gateway):
    gateway.behavior.latency_ms = 23

    assert await measure_latency(usp_client, "127.0.0.1") == pytest.approx(23, abs=2)


@pytest.mark.parametrize("direction", list(LinkDirection))
@pytest.mark.parametrize(
    ("capability_set", "is_estimate"),
    [
        (CapabilitySet.ALL_CAPABILITIES, False),
        (CapabilitySet.RETIRED_NAMES, True),
        (CapabilitySet.GATEWAY_ONLY, True),
    ],
)
async def test_link_speed_is_an_estimate_without_a_throughput_test(
    usp_client, capabilities, gateway, direction, is_estimate
):
    gateway.behavior.max_test_seconds = 0.01
    gateway.home.add_client(HOST_MAC)

    speed = await measure_link_speed(usp_client, capabilities, HOST_MAC, direction, 5)

    assert speed.is_estimate is is_estimate
    assert 10 < speed.rate_mbps < 3000


@for_each_capability_set
async def test_measures_the_latency_to_a_host(usp_client, capabilities, gateway):
    host = gateway.home.add_client(HOST_MAC)

    assert 0 < await measure_link_latency(usp_client, capabilities, HOST_MAC, host.ip_address) < 100


async def test_wired_host_has_no_link_to_test(usp_client, capabilities, gateway):
    gateway.home.add_client(HOST_MAC, is_wired=True)

    with pytest.raises(HostNotAssociatedError):
        await measure_link_speed(usp_client, capabilities, HOST_MAC, LinkDirection.DOWNLOAD, 5)
