from datetime import timedelta
from functools import partial
from uuid import UUID

from trellis.core.events import Topic
from trellis.core.retention import delete_in_batches
from trellis.jobs import define_job
from trellis.runtime import Runtime
from trellis.speed_tests.lifecycle import fail_overdue_tests
from trellis.speed_tests.measurement import measure_internet, measure_wifi, run_test
from trellis.speed_tests.models import SpeedTest
from trellis.speed_tests.nightly import admit_due_tests

RETENTION = timedelta(days=366)


@define_job(queue="slow")
async def run_internet_test(runtime: Runtime, test_id: str) -> None:
    await run_test(runtime, UUID(test_id), measure_internet)


@define_job(queue="slow")
async def run_wifi_test(runtime: Runtime, test_id: str, mac: str, lan_address: str) -> None:
    await run_test(runtime, UUID(test_id), partial(measure_wifi, mac=mac, lan_address=lan_address))


@define_job(interval=timedelta(seconds=5))
async def expire_speed_tests(runtime: Runtime) -> None:
    async with runtime.database.transaction() as session:
        location_ids = await fail_overdue_tests(session, runtime.clock.now())
    for location_id in location_ids:
        await runtime.events.publish(location_id, Topic.SPEED_TESTS)


@define_job(interval=timedelta(seconds=5))
async def start_nightly_tests(runtime: Runtime) -> None:
    for test in await admit_due_tests(runtime):
        await runtime.jobs.enqueue(run_internet_test.name, test_id=str(test.id))


@define_job(queue="slow", interval=timedelta(hours=1))
async def delete_expired_speed_tests(runtime: Runtime) -> None:
    is_expired = SpeedTest.started_at < runtime.clock.now() - RETENTION
    await delete_in_batches(runtime.database, SpeedTest, is_expired)
