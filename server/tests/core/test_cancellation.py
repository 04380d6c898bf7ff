import asyncio
from contextlib import suppress

from trellis.core import cancellation


async def test_task_that_discards_a_cancellation_is_cancelled_again(monkeypatch):
    monkeypatch.setattr(cancellation, "RETRY_INTERVAL_SECONDS", 0.01)
    is_started = asyncio.Event()

    async def discard_first_cancellation():
        is_started.set()
        with suppress(asyncio.CancelledError):
            await asyncio.Future()
        await asyncio.Future()

    task = asyncio.create_task(discard_first_cancellation())
    await is_started.wait()

    await cancellation.cancel_tasks(task)

    assert task.cancelled()
