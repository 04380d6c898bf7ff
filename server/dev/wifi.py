from dev.homes import Home, JsonObject
from dev.polling import wait_until


async def wait_for_wifi_change(home: Home, change_id: str) -> JsonObject:
    """Return the change once its status is final."""

    async def get_change() -> JsonObject:
        change: JsonObject = await home.send("GET", f"/wifi/changes/{change_id}")
        return change

    async def is_finished() -> bool:
        return bool((await get_change())["status"] != "pending")

    await wait_until(is_finished, timeout_seconds=60)
    return await get_change()
