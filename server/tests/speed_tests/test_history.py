from dev.demo.speed_tests import add_speed_history
from dev.speed_tests import run_speed_test
from trellis.speed_tests.service import PAGE_SIZE
from trellis.speed_tests.tasks import RETENTION, delete_expired_speed_tests

HISTORY_ROUTE = "/speed-tests?kind=internet"


async def test_cursor_continues_after_a_new_test_is_added(home):
    await add_speed_history(home, PAGE_SIZE + 5)
    first_page = await home.send("GET", HISTORY_ROUTE)
    await run_speed_test(home)
    last_page = await home.send("GET", f"{HISTORY_ROUTE}&cursor={first_page['nextCursor']}")

    start_times = [test["at"] for test in first_page["items"] + last_page["items"]]
    assert start_times == sorted(set(start_times), reverse=True)
    assert (len(start_times), last_page["nextCursor"]) == (PAGE_SIZE + 5, None)


async def test_lists_only_the_requested_kind(home):
    await add_speed_history(home, 1)
    assert (await home.send("GET", "/speed-tests?kind=wifi"))["items"] == []


async def test_retention_deletes_only_expired_tests(home, jobs, clock):
    clock.advance(-RETENTION)
    await add_speed_history(home, 3)
    clock.advance(RETENTION)
    result = await run_speed_test(home)
    await jobs.run(delete_expired_speed_tests)
    assert (await home.send("GET", HISTORY_ROUTE))["items"] == [result]
