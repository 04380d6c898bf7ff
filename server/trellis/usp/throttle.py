import asyncio
import time


class Throttle:
    """A token bucket that delays its single consumer instead of refusing it."""

    def __init__(self, tokens_per_second: float, capacity: float) -> None:
        self._tokens_per_second = tokens_per_second
        self._capacity = capacity
        self._tokens = capacity
        self._updated_at = time.monotonic()

    async def consume(self, cost: float) -> None:
        """Take `cost` tokens. Always yields to the event loop, so that other tasks run."""
        self.charge(cost)
        await asyncio.sleep(max(0, -self._tokens / self._tokens_per_second))

    def charge(self, cost: float) -> None:
        """Take `cost` tokens without waiting. The next `consume` waits for any deficit."""
        now = time.monotonic()
        refill = (now - self._updated_at) * self._tokens_per_second
        self._tokens = min(self._capacity, self._tokens + refill) - cost
        self._updated_at = now
