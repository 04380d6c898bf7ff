"""Reads tests, and edits a location's speed settings."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from trellis.activity.models import ActivityAction
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.core.pagination import select_page, split_page
from trellis.locations.access import Access
from trellis.locations.service import lock_location, require_not_offline
from trellis.runtime import Runtime
from trellis.speed_tests.lifecycle import IS_RUNNING, create_transfer_store
from trellis.speed_tests.models import (
    SpeedTest,
    SpeedTestFailure,
    SpeedTestKind,
    SpeedTestPhase,
    SpeedTestStatus,
)
from trellis.speed_tests.schemas import (
    SpeedSettings,
    SpeedSettingsUpdate,
    SpeedTestPage,
    SpeedTestResponse,
)
from trellis.speed_tests.transfers import TransferDirection

PAGE_SIZE = 30

NIGHTLY_TEST_ACTIONS = {
    True: ActivityAction.NIGHTLY_TEST_ENABLED,
    False: ActivityAction.NIGHTLY_TEST_DISABLED,
}
DIRECTIONS_BY_PHASE = {
    SpeedTestPhase.DOWNLOAD: TransferDirection.DOWNLOAD,
    SpeedTestPhase.UPLOAD: TransferDirection.UPLOAD,
}


async def get_test(runtime: Runtime, location_id: UUID, test_id: UUID) -> SpeedTestResponse:
    async with runtime.database.read() as session:
        test = await session.get(SpeedTest, test_id)
    if test is None or test.location_id != location_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"No speed test has testId {test_id}")
    response = build_test_response(test, runtime.clock.now())
    direction = DIRECTIONS_BY_PHASE.get(test.phase)
    if direction and response.status is SpeedTestStatus.RUNNING:
        response.live_mbps = await create_transfer_store(runtime).get_rate(test.id, direction)
    return response


async def list_tests(
    runtime: Runtime, location_id: UUID, kind: SpeedTestKind, cursor: UUID | None
) -> SpeedTestPage:
    # A running nightly test would look like an obstacle, although it yields to a user's.
    listed = select(SpeedTest).where(SpeedTest.kind == kind, ~(SpeedTest.is_nightly & IS_RUNNING))
    query = select_page(listed, SpeedTest.started_at, location_id, cursor, PAGE_SIZE)
    async with runtime.database.read() as session:
        tests = list(await session.scalars(query))
    now = runtime.clock.now()
    items, next_cursor = split_page([build_test_response(test, now) for test in tests], PAGE_SIZE)
    return SpeedTestPage(items=items, next_cursor=next_cursor)


async def update_settings(
    runtime: Runtime, access: Access, request: SpeedSettingsUpdate
) -> SpeedSettings:
    location_id = access.location.id
    async with runtime.database.transaction() as session:
        location = await lock_location(session, location_id)
        require_not_offline(location)
        for name in request.model_fields_set:
            setattr(location, name, getattr(request, name))
        if "plan_speed_mbps" in request.model_fields_set:
            access.activity.record(
                session, ActivityAction.PLAN_SPEED_CHANGED, detail=request.plan_speed_mbps
            )
        if "is_nightly_test_enabled" in request.model_fields_set:
            access.activity.record(session, NIGHTLY_TEST_ACTIONS[location.is_nightly_test_enabled])
        location.next_alert_check_at = runtime.clock.now()
    await runtime.events.publish(location_id, Topic.SPEED_TESTS)
    return SpeedSettings.model_validate(location)


def build_test_response(test: SpeedTest, now: datetime) -> SpeedTestResponse:
    """Apply the deadline, which the sweep may not have stored yet."""
    is_overdue = test.status is SpeedTestStatus.RUNNING and test.deadline_at <= now
    return SpeedTestResponse(
        id=test.id,
        location_id=test.location_id,
        kind=test.kind,
        at=test.started_at,
        is_nightly=test.is_nightly,
        status=SpeedTestStatus.FAILED if is_overdue else test.status,
        phase=test.phase,
        failure=SpeedTestFailure.TIMEOUT if is_overdue else test.failure,
        latency_ms=test.latency_ms,
        down_mbps=test.down_mbps,
        up_mbps=test.up_mbps,
        is_estimate=test.is_estimate,
        live_mbps=None,
    )
