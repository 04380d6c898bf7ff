"""The TR-143 commands. Download and upload really transfer, paced to the simulated line's rate."""

import asyncio
import os
import time
from collections.abc import AsyncIterator
from datetime import timedelta
from functools import cache

import httpx

from dev.simulator.commands.arguments import read_unsigned
from dev.simulator.commands.stations import estimate_latency_ms
from dev.simulator.data_model.parameters import format_timestamp
from dev.simulator.data_model.schema import Arguments
from dev.simulator.device import Device
from dev.simulator.errors import ErrorCode, UspError

UPLOAD_CHUNK = os.urandom(64 * 1024)
IDLE_TIMEOUT_SECONDS = 30
MAX_DURATION_SECONDS = 999

# Loading the trust store blocks the event loop, which other gateways share.
_get_ssl_context = cache(httpx.create_ssl_context)


class PacedTransfer:
    """Counts the bytes of one transfer and delays them to a rate."""

    def __init__(self, device: Device, inputs: Arguments, rate_mbps: float) -> None:
        if read_unsigned(inputs, "NumberOfConnections", 1) != 1:
            raise UspError(ErrorCode.BAD_COMMAND_ARGUMENTS, "NumberOfConnections must be 1")
        duration_seconds = read_unsigned(inputs, "TimeBasedTestDuration")
        if duration_seconds > MAX_DURATION_SECONDS:
            raise UspError(ErrorCode.BAD_COMMAND_ARGUMENTS, "TimeBasedTestDuration exceeds 999")
        # 0 transfers the whole file.
        self.duration_seconds = device.behavior.limit_test_duration(duration_seconds)
        self.byte_count = 0
        self._bytes_per_second = rate_mbps * 1_000_000 / 8
        self._requested_at = device.clock.now()
        self._request_time = self._start_time = time.monotonic()

    @property
    def is_expired(self) -> bool:
        return 0 < self.duration_seconds <= time.monotonic() - self._start_time

    def start(self) -> None:
        self._start_time = time.monotonic()

    async def pass_bytes(self, byte_count: int) -> None:
        self.byte_count += byte_count
        # The deadline is absolute, so a late wake-up is made up for by the following chunks.
        deadline = self._start_time + self.byte_count / self._bytes_per_second
        await asyncio.sleep(deadline - time.monotonic())

    def build_outputs(self, direction: str) -> Arguments:
        # The injected clock may stand still, so it only anchors the measured intervals.
        started_at = self._requested_at + timedelta(seconds=self._start_time - self._request_time)
        period = timedelta(seconds=time.monotonic() - self._start_time)
        return {
            "Status": "Complete",
            "ROMTime": format_timestamp(self._requested_at),
            "BOMTime": format_timestamp(started_at),
            "EOMTime": format_timestamp(started_at + period),
            "PeriodOfFullLoading": str(period // timedelta(microseconds=1)),
            f"TestBytes{direction}": str(self.byte_count),
            f"TotalBytes{direction}": str(self.byte_count),
            f"TestBytes{direction}UnderFullLoading": str(self.byte_count),
        }


async def run_download(device: Device, _: object, inputs: Arguments) -> Arguments:
    transfer = PacedTransfer(device, inputs, device.behavior.download_mbps)
    try:
        async with (
            _create_client() as client,
            client.stream("GET", inputs["DownloadURL"]) as response,
        ):
            response.raise_for_status()
            transfer.start()
            async for chunk in response.aiter_raw():
                await transfer.pass_bytes(len(chunk))
                if transfer.is_expired:
                    break
            return transfer.build_outputs("Received")
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        return _describe_failure(error)


async def run_upload(device: Device, _: object, inputs: Arguments) -> Arguments:
    transfer = PacedTransfer(device, inputs, device.behavior.upload_mbps)
    file_length = 0 if transfer.duration_seconds else read_unsigned(inputs, "TestFileLength")
    if not (transfer.duration_seconds or file_length):
        raise UspError(
            ErrorCode.BAD_COMMAND_ARGUMENTS, "TestFileLength or TimeBasedTestDuration is required"
        )
    headers = {"Content-Length": str(file_length)} if file_length else {}
    try:
        async with _create_client() as client:
            content = _generate_upload(transfer, file_length)
            response = await client.put(inputs["UploadURL"], content=content, headers=headers)
            response.raise_for_status()
            return transfer.build_outputs("Sent")
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        return _describe_failure(error)


async def run_ping(device: Device, _: object, inputs: Arguments) -> Arguments:
    """Report a modeled round-trip time: ICMP needs privileges, and loopback has no latency."""
    repetition_count = read_unsigned(inputs, "NumberOfRepetitions")
    clients = device.state.clients.values()
    client = next((row for row in clients if row.ip_address == inputs["Host"]), None)
    latency_ms = estimate_latency_ms(device, client) if client else device.behavior.latency_ms
    is_answered = latency_ms <= read_unsigned(inputs, "Timeout") and (
        not client or client.is_active
    )
    await asyncio.sleep(device.behavior.limit_test_duration(repetition_count * latency_ms / 1000))
    reported_ms = latency_ms if is_answered else 0
    return {
        "Status": "Complete",
        "SuccessCount": str(repetition_count if is_answered else 0),
        "FailureCount": str(0 if is_answered else repetition_count),
        "AverageResponseTime": str(round(reported_ms)),
        "MinimumResponseTime": str(round(reported_ms)),
        "MaximumResponseTime": str(round(reported_ms)),
        "AverageResponseTimeDetailed": str(round(reported_ms * 1000)),
    }


def _create_client() -> httpx.AsyncClient:
    return httpx.AsyncClient(
        verify=_get_ssl_context(), trust_env=False, timeout=IDLE_TIMEOUT_SECONDS
    )


async def _generate_upload(transfer: PacedTransfer, file_length: int) -> AsyncIterator[bytes]:
    """Yield `file_length` bytes, or bytes until `transfer` expires if it is 0."""
    transfer.start()
    while transfer.byte_count < file_length if file_length else not transfer.is_expired:
        chunk = UPLOAD_CHUNK[: file_length - transfer.byte_count] if file_length else UPLOAD_CHUNK
        yield chunk
        await transfer.pass_bytes(len(chunk))


def _describe_failure(error: Exception) -> Arguments:
    match error:
        case httpx.ConnectError():
            return {"Status": "Error_InitConnectionFailed"}
        case httpx.TimeoutException():
            return {"Status": "Error_Timeout"}
        case _:
            return {"Status": "Error_TransferFailed"}
