"""Runs a speed test through the API, as the app does."""

from dev.homes import Home, JsonObject
from dev.polling import wait_until
from trellis.speed_tests.lifecycle import TEST_TIMEOUT


async def start_speed_test(home: Home, **body: object) -> JsonObject:
    test: JsonObject = await home.send("POST", "/speed-tests", {"kind": "internet", **body})
    return test


async def get_speed_test(home: Home, test: JsonObject) -> JsonObject:
    current_test: JsonObject = await home.send("GET", f"/speed-tests/{test['id']}")
    return current_test


async def wait_for_result(home: Home, test: JsonObject) -> JsonObject:
    async def has_ended() -> bool:
        return bool((await get_speed_test(home, test))["status"] != "running")

    await wait_until(has_ended, timeout_seconds=TEST_TIMEOUT.total_seconds() + 1)
    return await get_speed_test(home, test)


async def run_speed_test(home: Home, **body: object) -> JsonObject:
    return await wait_for_result(home, await start_speed_test(home, **body))
