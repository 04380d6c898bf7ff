import pytest

from tests.gateway.results import HOST_MAC, NETWORK, RecordingClient, build_mesh, build_station
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.diagnostics import parse_latency, parse_transfer
from trellis.gateway.errors import CommandFailedError
from trellis.gateway.link_diagnostics import LinkDirection, measure_link_speed

TRANSFER = {
    "TestBytesReceived": "625000000",
    "BOMTime": "2027-01-11T12:00:00.250000Z",
    "EOMTime": "2027-01-11T12:00:10.250000Z",
}


def test_rate_is_the_test_bytes_over_the_transfer_time():
    assert parse_transfer(TRANSFER, "TestBytesReceived").rate_mbps == 500


@pytest.mark.parametrize(
    "override", [{"EOMTime": TRANSFER["BOMTime"]}, {"BOMTime": ""}, {"TestBytesReceived": "0"}]
)
def test_transfer_without_bytes_or_duration_fails(override):
    with pytest.raises(CommandFailedError):
        parse_transfer(TRANSFER | override, "TestBytesReceived")


def test_latency_prefers_the_microsecond_value():
    outputs = {"SuccessCount": "5", "AverageResponseTime": "14"}

    assert parse_latency(outputs | {"AverageResponseTimeDetailed": "14250"}) == 14.25


def test_latency_falls_back_to_the_millisecond_value():
    assert parse_latency({"SuccessCount": "5", "AverageResponseTime": "14"}) == 14


def test_ping_without_any_response_fails():
    with pytest.raises(CommandFailedError):
        parse_latency({"SuccessCount": "0", "AverageResponseTime": "0"})


async def test_link_test_result_of_another_host_is_refused():
    result = {"ClientMAC": "00:00:5E:00:53:BB", "DownlinkSpeed": "500000"}
    client = RecordingClient(
        build_mesh(),
        build_station(1),
        {f"{NETWORK}Device.1.Radio.1.BSS.1.ThroughputTestResult.": result},
    )
    capabilities = Capabilities(has_mesh=True, has_throughput_test=True)

    with pytest.raises(CommandFailedError, match="another host"):
        await measure_link_speed(client, capabilities, HOST_MAC, LinkDirection.DOWNLOAD, 1)
