"""The state changes of a test. A test that has ended, or is past its deadline, never changes."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.locations.models import Location
from trellis.runtime import Runtime
from trellis.speed_tests.models import SpeedTest, SpeedTestFailure, SpeedTestKind, SpeedTestStatus
from trellis.speed_tests.schemas import SpeedSummary
from trellis.speed_tests.transfers import TransferStore

TEST_TIMEOUT = timedelta(seconds=60)
ADMISSION_LOCK_NAME = "speed_test_admission"

# The value is inlined, so that a prepared statement can use the partial index.
IS_RUNNING = SpeedTest.status == bindparam(
    "running_status", SpeedTestStatus.RUNNING, literal_execute=True
)


def create_transfer_store(runtime: Runtime) -> TransferStore:
    return TransferStore(runtime.redis, runtime.settings.redis_prefix)


def build_test(
    location_id: UUID, kind: SpeedTestKind, now: datetime, *, is_nightly: bool = False
) -> SpeedTest:
    return SpeedTest(
        location_id=location_id,
        kind=kind,
        is_nightly=is_nightly,
        started_at=now,
        deadline_at=now + TEST_TIMEOUT,
    )


async def lock_admission(session: AsyncSession) -> None:
    """Serialize the transactions that start tests. Take this lock before any location's."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(ADMISSION_LOCK_NAME))))


async def list_running_tests(session: AsyncSession) -> list[SpeedTest]:
    """Return the running tests of all locations, newest first."""
    query = select(SpeedTest).where(IS_RUNNING).order_by(SpeedTest.started_at.desc())
    return list(await session.scalars(query))


async def update_running_test(
    session: AsyncSession,
    test_id: UUID,
    now: datetime,
    *conditions: ColumnElement[bool],
    **values: object,
) -> SpeedTest | None:
    """Store `values` and return the test, or return None if it has ended or is overdue."""
    return await session.scalar(
        update(SpeedTest)
        .where(SpeedTest.id == test_id, IS_RUNNING, SpeedTest.deadline_at > now, *conditions)
        .values(**values)
        .returning(SpeedTest)
    )


async def fail_overdue_tests(
    session: AsyncSession, now: datetime, *conditions: ColumnElement[bool]
) -> list[UUID]:
    """Return the ids of the tests' locations."""
    location_ids = await session.scalars(
        update(SpeedTest)
        .where(IS_RUNNING, SpeedTest.deadline_at <= now, *conditions)
        .values(status=SpeedTestStatus.FAILED, failure=SpeedTestFailure.TIMEOUT)
        .returning(SpeedTest.location_id)
    )
    return list(location_ids)


def store_latest_speed(location: Location, test: SpeedTest) -> None:
    """Copy a finished internet test to its location, which every request reads anyway."""
    summary = SpeedSummary.model_validate(
        {
            "at": test.started_at,
            "latency_ms": test.latency_ms,
            "down_mbps": test.down_mbps,
            "up_mbps": test.up_mbps,
        }
    )
    location.latest_speed = summary.model_dump(mode="json")
