"""Drives a gateway through a test's three phases, and stores each result as it arrives."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import UUID

import structlog

from trellis.core.events import Topic
from trellis.gateway import diagnostics, link_diagnostics
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.errors import HostNotAssociatedError
from trellis.gateway.link_diagnostics import LinkDirection
from trellis.locations.gateway_writes import get_connected_gateway
from trellis.locations.service import lock_location_if_present
from trellis.runtime import Runtime
from trellis.speed_tests import lifecycle
from trellis.speed_tests.models import (
    SpeedTest,
    SpeedTestFailure,
    SpeedTestKind,
    SpeedTestPhase,
    SpeedTestStatus,
)
from trellis.speed_tests.transfers import Grant, TransferDirection
from trellis.usp.client import UspClient
from trellis.usp.errors import GatewayError, GatewayOfflineError, GatewayTimeoutError

FAILURES_BY_ERROR_TYPE = {
    GatewayOfflineError: SpeedTestFailure.GATEWAY_OFFLINE,
    GatewayTimeoutError: SpeedTestFailure.TIMEOUT,
    HostNotAssociatedError: SpeedTestFailure.PHONE_DISCONNECTED,
}

# An upload can be faster than the download that was measured on the same line.
UPLOAD_RATE_MARGIN = 2

logger = structlog.get_logger()


class SpeedTestEndedError(Exception):
    """The test passed its deadline, was preempted, or lost its location while it ran."""


@dataclass(frozen=True)
class Measurement:
    runtime: Runtime
    test: SpeedTest
    client: UspClient
    capabilities: Capabilities

    async def store_values(self, **values: object) -> None:
        async with self.runtime.database.transaction() as session:
            location = await lock_location_if_present(session, self.test.location_id)
            now = self.runtime.clock.now()
            test = await lifecycle.update_running_test(session, self.test.id, now, **values)
            if location is None or test is None:
                raise SpeedTestEndedError
            if test.status is SpeedTestStatus.DONE and test.kind is SpeedTestKind.INTERNET:
                lifecycle.store_latest_speed(location, test)
                location.next_alert_check_at = now

    async def issue_url(self, direction: TransferDirection) -> str:
        settings = self.runtime.settings
        grant = Grant(
            test_id=self.test.id, direction=direction, max_bytes=settings.speed_test_max_bytes
        )
        store = lifecycle.create_transfer_store(self.runtime)
        token = await store.issue_token(grant, lifecycle.TEST_TIMEOUT)
        return f"{str(settings.transfer_base_url).rstrip('/')}/transfers/{token}"


async def run_test(
    runtime: Runtime, test_id: UUID, measure: Callable[[Measurement], Awaitable[None]]
) -> None:
    async with runtime.database.transaction() as session:
        # Only one delivery of the job finds the test queued.
        test = await lifecycle.update_running_test(
            session,
            test_id,
            runtime.clock.now(),
            SpeedTest.phase == SpeedTestPhase.QUEUED,
            phase=SpeedTestPhase.LATENCY,
        )
    if test is None:
        return
    try:
        await measure(await _prepare_measurement(runtime, test))
    except GatewayError as error:
        await _fail_test(runtime, test, error)
    except SpeedTestEndedError:
        logger.info("Speed test ended before its result", test_id=str(test_id))
    await runtime.events.publish(test.location_id, Topic.SPEED_TESTS, Topic.LOCATION)
    await lifecycle.create_transfer_store(runtime).revoke_grants(test_id)


async def measure_internet(measurement: Measurement) -> None:
    client, settings = measurement.client, measurement.runtime.settings
    duration_seconds = settings.speed_test_duration_seconds
    # Issued before the phases check that the test still runs, so a preemption revokes both.
    download_url = await measurement.issue_url(TransferDirection.DOWNLOAD)
    upload_url = await measurement.issue_url(TransferDirection.UPLOAD)

    host = str(settings.transfer_base_url.host).strip("[]")
    latency_ms = await diagnostics.measure_latency(client, host)
    await measurement.store_values(latency_ms=latency_ms, phase=SpeedTestPhase.DOWNLOAD)

    download = await diagnostics.measure_download(
        client, download_url, duration_seconds=duration_seconds
    )
    await measurement.store_values(down_mbps=download.rate_mbps, phase=SpeedTestPhase.UPLOAD)

    max_bytes = settings.speed_test_max_bytes
    upload_seconds = min(duration_seconds, _compute_max_upload_seconds(max_bytes, download))
    upload = await diagnostics.measure_upload(
        client, upload_url, max_bytes, duration_seconds=upload_seconds
    )
    await measurement.store_values(up_mbps=upload.rate_mbps, status=SpeedTestStatus.DONE)


async def measure_wifi(measurement: Measurement, mac: str, lan_address: str) -> None:
    link = (measurement.client, measurement.capabilities, mac)
    duration_seconds = measurement.runtime.settings.speed_test_duration_seconds

    latency_ms = await link_diagnostics.measure_link_latency(*link, lan_address)
    await measurement.store_values(latency_ms=latency_ms, phase=SpeedTestPhase.DOWNLOAD)

    download = await link_diagnostics.measure_link_speed(
        *link, LinkDirection.DOWNLOAD, duration_seconds
    )
    await measurement.store_values(
        down_mbps=download.rate_mbps, is_estimate=download.is_estimate, phase=SpeedTestPhase.UPLOAD
    )

    upload = await link_diagnostics.measure_link_speed(
        *link, LinkDirection.UPLOAD, duration_seconds
    )
    await measurement.store_values(
        up_mbps=upload.rate_mbps,
        is_estimate=download.is_estimate or upload.is_estimate,
        status=SpeedTestStatus.DONE,
    )


def _compute_max_upload_seconds(max_bytes: int, download: diagnostics.Transfer) -> int:
    """A timed upload ignores `max_bytes`, and the transfer app fails one that exceeds it."""
    bytes_per_second = download.byte_count / download.duration.total_seconds()
    return max(1, int(max_bytes / (UPLOAD_RATE_MARGIN * bytes_per_second)))


async def _prepare_measurement(runtime: Runtime, test: SpeedTest) -> Measurement:
    async with runtime.database.read() as session:
        gateway = await get_connected_gateway(session, test.location_id)
    timeout_seconds = (test.deadline_at - runtime.clock.now()).total_seconds()
    client = runtime.usp.create_client(str(gateway.endpoint_id), timeout_seconds)
    return Measurement(runtime, test, client, Capabilities.model_validate(gateway.capabilities))


async def _fail_test(runtime: Runtime, test: SpeedTest, error: GatewayError) -> None:
    logger.info("Speed test failed", test_id=str(test.id), error=str(error))
    failure = FAILURES_BY_ERROR_TYPE.get(type(error), SpeedTestFailure.MEASUREMENT_FAILED)
    async with runtime.database.transaction() as session:
        await lifecycle.update_running_test(
            session, test.id, runtime.clock.now(), status=SpeedTestStatus.FAILED, failure=failure
        )
