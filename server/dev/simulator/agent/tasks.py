import asyncio
import logging
from collections.abc import Coroutine

logger = logging.getLogger(__name__)


class TaskSet:
    """Background tasks that synchronous code starts, and that a power cut cancels together."""

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    def start(self, coroutine: Coroutine[None, None, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._handle_completion)

    def cancel(self) -> None:
        for task in self._tasks:
            task.cancel()

    async def wait_until_empty(self) -> None:
        await asyncio.gather(*self._tasks, return_exceptions=True)

    def _handle_completion(self, task: asyncio.Task[None]) -> None:
        self._tasks.discard(task)
        if not task.cancelled() and (error := task.exception()):
            logger.error("Simulator task failed", exc_info=error)
