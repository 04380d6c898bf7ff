"""The TR-143 tests of the internet connection. None of them reports progress."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta

from trellis.gateway.commands import run_diagnostic
from trellis.gateway.errors import CommandFailedError
from trellis.gateway.values import parse_counter, parse_timestamp, parse_unsigned
from trellis.usp.client import UspClient

_DIAGNOSTICS = "Device.IP.Diagnostics."

PING_INPUTS = {"NumberOfRepetitions": "5", "Timeout": "1000", "DataBlockSize": "64"}


@dataclass(frozen=True, slots=True)
class Transfer:
    byte_count: int
    duration: timedelta

    @property
    def rate_mbps(self) -> float:
        return 8 * self.byte_count / (self.duration / timedelta(microseconds=1))


async def measure_latency(client: UspClient, host: str) -> float:
    """Return the average round-trip time from the gateway to `host`, in milliseconds."""
    inputs = {"Host": host, "ProtocolVersion": "Any", **PING_INPUTS}
    return parse_latency(await run_diagnostic(client, f"{_DIAGNOSTICS}IPPing()", inputs))


async def measure_download(
    client: UspClient, url: str, *, duration_seconds: int | None = None
) -> Transfer:
    """Download all of `url`, or stop after `duration_seconds`."""
    inputs = {"DownloadURL": url, **_build_duration_input(duration_seconds)}
    outputs = await run_diagnostic(client, f"{_DIAGNOSTICS}DownloadDiagnostics()", inputs)
    return parse_transfer(outputs, "TestBytesReceived")


async def measure_upload(
    client: UspClient, url: str, byte_count: int, *, duration_seconds: int | None = None
) -> Transfer:
    """Upload `byte_count` bytes to `url`. A gateway may ignore that count in a timed test."""
    inputs = {
        "UploadURL": url,
        "TestFileLength": str(byte_count),
        **_build_duration_input(duration_seconds),
    }
    outputs = await run_diagnostic(client, f"{_DIAGNOSTICS}UploadDiagnostics()", inputs)
    return parse_transfer(outputs, "TestBytesSent")


def parse_latency(outputs: Mapping[str, str]) -> float:
    microseconds = parse_unsigned(outputs.get("AverageResponseTimeDetailed", ""))
    milliseconds = parse_unsigned(outputs.get("AverageResponseTime", ""))
    latency_ms = microseconds / 1000 if microseconds else milliseconds
    if latency_ms is None or not parse_unsigned(outputs.get("SuccessCount", "")):
        raise CommandFailedError("IPPing() received no response")
    return latency_ms


def parse_transfer(outputs: Mapping[str, str], byte_count_name: str) -> Transfer:
    byte_count = parse_counter(outputs.get(byte_count_name, ""))
    start = parse_timestamp(outputs.get("BOMTime", ""))
    end = parse_timestamp(outputs.get("EOMTime", ""))
    if not (byte_count and start and end and start < end):
        raise CommandFailedError(f"The test has no valid {byte_count_name}, BOMTime and EOMTime")
    return Transfer(byte_count, end - start)


def _build_duration_input(duration_seconds: int | None) -> dict[str, str]:
    return {"TimeBasedTestDuration": str(duration_seconds)} if duration_seconds else {}
