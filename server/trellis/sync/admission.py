import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager


class AdmissionLimiter:
    """Bounds concurrency, first in, first out.

    A holder loses its slot after `max_hold_seconds` but continues, so that unresponsive gateways
    cannot block the queue for several timeouts. A shorter limit would admit work faster than an
    overloaded process finishes it.
    """

    def __init__(self, slot_count: int, max_hold_seconds: float = 10) -> None:
        self._semaphore = asyncio.Semaphore(slot_count)
        self._max_hold_seconds = max_hold_seconds

    @asynccontextmanager
    async def admit(self) -> AsyncIterator[None]:
        await self._semaphore.acquire()
        is_held = True

        def release_slot() -> None:
            nonlocal is_held
            if is_held:
                is_held = False
                self._semaphore.release()

        timer = asyncio.get_running_loop().call_later(self._max_hold_seconds, release_slot)
        try:
            yield
        finally:
            timer.cancel()
            release_slot()
