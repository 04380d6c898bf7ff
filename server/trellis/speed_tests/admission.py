"""Starts the test that a user asks for."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.activity.models import ActivityAction
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.devices.models import Device
from trellis.devices.phone import find_phone_device_id
from trellis.gateway.capabilities import Capabilities
from trellis.locations.access import Access
from trellis.locations.gateway_writes import get_connected_gateway
from trellis.locations.models import Location, LocationStatus
from trellis.locations.service import lock_location, lock_location_if_present
from trellis.runtime import Runtime
from trellis.speed_tests import lifecycle
from trellis.speed_tests.models import SpeedTest, SpeedTestKind
from trellis.speed_tests.schemas import SpeedTestCreate
from trellis.speed_tests.tasks import run_internet_test, run_wifi_test
from trellis.usp.errors import GatewayOfflineError


async def start_test(
    runtime: Runtime, access: Access, request: SpeedTestCreate, request_address: str
) -> SpeedTest:
    location = access.location
    await _require_capable_gateway(runtime, location, request.kind)
    if request.kind is SpeedTestKind.WIFI:
        job = run_wifi_test
        arguments = await _identify_phone(runtime, location.id, request, request_address)
    else:
        job, arguments = run_internet_test, {}

    test = await _admit_test(runtime, access, request.kind)
    try:
        await runtime.jobs.enqueue(job.name, test_id=str(test.id), **arguments)
    except Exception:
        # Without a job, the row would block the next attempt until its deadline.
        async with runtime.database.transaction() as session:
            await session.execute(delete(SpeedTest).where(SpeedTest.id == test.id))
        raise
    await runtime.events.publish(location.id, Topic.SPEED_TESTS)
    return test


async def _require_capable_gateway(
    runtime: Runtime, location: Location, kind: SpeedTestKind
) -> None:
    if location.status is not LocationStatus.ONLINE:
        raise GatewayOfflineError(f"Location {location.id} has the status {location.status}")
    async with runtime.database.read() as session:
        gateway = await get_connected_gateway(session, location.id)
    capabilities = Capabilities.model_validate(gateway.capabilities)
    if kind is SpeedTestKind.INTERNET and not capabilities.has_internet_speed_test:
        raise ApiError(ErrorCode.SPEED_TEST_UNSUPPORTED, "The gateway lacks the TR-143 diagnostics")


async def _identify_phone(
    runtime: Runtime, location_id: UUID, request: SpeedTestCreate, request_address: str
) -> dict[str, str]:
    """Return the arguments of `run_wifi_test` that name the phone."""
    if request.lan_address:
        lan_address = str(request.lan_address)
        device_id = await find_phone_device_id(runtime, location_id, lan_address, request_address)
        async with runtime.database.read() as session:
            mac = await session.scalar(select(Device.mac).where(Device.id == device_id))
        if mac:
            return {"mac": mac, "lan_address": lan_address}
    raise ApiError(
        ErrorCode.PHONE_NOT_ON_WIFI,
        f"lanAddress {request.lan_address} is not a wireless device of location {location_id}",
    )


async def _admit_test(runtime: Runtime, access: Access, kind: SpeedTestKind) -> SpeedTest:
    location_id = access.location.id
    async with runtime.database.transaction() as session:
        await lifecycle.lock_admission(session)
        await lock_location(session, location_id)
        now = runtime.clock.now()
        await lifecycle.fail_overdue_tests(session, now, SpeedTest.location_id == location_id)
        running_tests = await lifecycle.list_running_tests(session)
        preempted_test = _choose_preempted_test(
            [test for test in running_tests if test.deadline_at > now],
            location_id,
            kind,
            runtime.settings.max_concurrent_speed_tests,
        )
        if preempted_test:
            await _postpone_nightly_test(session, preempted_test)
        test = lifecycle.build_test(location_id, kind, now)
        session.add(test)
        access.activity.record(session, ActivityAction.SPEED_TEST_STARTED, detail=kind)
    if preempted_test:
        await lifecycle.create_transfer_store(runtime).revoke_grants(preempted_test.id)
    return test


def _choose_preempted_test(
    running_tests: list[SpeedTest], location_id: UUID, kind: SpeedTestKind, capacity: int
) -> SpeedTest | None:
    """Return the nightly test that must yield, if any. Raise if only users' tests conflict."""
    for test in running_tests:
        if test.location_id == location_id:
            if test.is_nightly:
                return test
            raise ApiError(ErrorCode.SPEED_TEST_RUNNING, f"test already running: {test.id}")

    internet_tests = [test for test in running_tests if test.kind is SpeedTestKind.INTERNET]
    if kind is SpeedTestKind.WIFI or len(internet_tests) < capacity:
        return None
    for test in internet_tests:
        if test.is_nightly:
            return test
    raise ApiError(
        ErrorCode.SPEED_TEST_CAPACITY_REACHED, f"{len(internet_tests)} internet tests are running"
    )


async def _postpone_nightly_test(session: AsyncSession, test: SpeedTest) -> None:
    location = await lock_location_if_present(session, test.location_id)
    deleted_id = await session.scalar(
        delete(SpeedTest)
        .where(SpeedTest.id == test.id, lifecycle.IS_RUNNING)
        .returning(SpeedTest.id)
    )
    if location and deleted_id:
        location.next_nightly_test_at = test.started_at
