"""Stopping of long-running asyncio tasks."""

import asyncio

RETRY_INTERVAL_SECONDS = 2.0


async def cancel_tasks(*tasks: asyncio.Task[None]) -> None:
    """Cancel `tasks` and wait until they end.

    One cancellation is not enough: on Python 3.11 `asyncio.wait_for`, with which redis-py sends
    every command, discards a cancellation that coincides with its result.
    """
    pending_tasks = set(tasks)
    while pending_tasks:
        for task in pending_tasks:
            task.cancel()
        _, pending_tasks = await asyncio.wait(pending_tasks, timeout=RETRY_INTERVAL_SECONDS)
