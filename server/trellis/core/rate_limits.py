"""Rate limits that all API processes share through Redis."""

import math
import time
from collections.abc import AsyncIterator, Iterator, Sequence
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from typing import Any

import limits
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import Redis

from trellis.core.encryption import hash_token
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.settings import Settings

LOCK_EXPIRY_SECONDS = 30
LOCK_TIMEOUT_SECONDS = 4


@dataclass(frozen=True)
class Quota:
    """A `RateLimit` setting, applied to one subject such as `claim:<user id>`."""

    limit: str
    subject: str

    @property
    def key(self) -> str:
        # Subjects hold e-mail and IP addresses, which stay out of Redis.
        return hash_token(self.subject)


def iterate_windows(quotas: Sequence[Quota]) -> Iterator[tuple[limits.RateLimitItem, str]]:
    for quota in quotas:
        for window in limits.parse_many(quota.limit):
            yield window, quota.key


def create_rate_limit_error(retry_after_seconds: int) -> ApiError:
    return ApiError(
        ErrorCode.RATE_LIMITED,
        f"Rate limit exceeded; retry after {retry_after_seconds} s",
        headers={"Retry-After": str(retry_after_seconds)},
    )


class RateLimiter:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        self._redis = redis
        self._prefix = f"{settings.redis_prefix}:rate-limit"
        options: dict[str, Any] = {"connection_pool": redis.connection_pool}
        self._limiter = MovingWindowRateLimiter(
            RedisStorage(
                # The storage uses the given pool; it only parses this address, and requires a port.
                "async+redis://localhost:6379",
                implementation="redispy",
                key_prefix=self._prefix,
                **options,
            )
        )

    async def count_attempt(self, *quotas: Quota) -> None:
        """Count one attempt against `quotas`, or raise RATE_LIMITED."""
        for window, key in iterate_windows(quotas):
            if not await self._limiter.hit(window, key):
                raise create_rate_limit_error(max(1, await self.get_wait_seconds(*quotas)))

    @asynccontextmanager
    async def count_success(self, *quotas: Quota) -> AsyncIterator[None]:
        """Run the block if `quotas` allow it, and count it only if it does not raise."""
        async with AsyncExitStack() as locks:
            # Without the locks, concurrent requests would all pass before the first is counted.
            for key in sorted(quota.key for quota in quotas):
                await locks.enter_async_context(self._hold_lock(key))
            if wait_seconds := await self.get_wait_seconds(*quotas):
                raise create_rate_limit_error(wait_seconds)
            yield
            await self.count_attempt(*quotas)

    async def get_wait_seconds(self, *quotas: Quota) -> int:
        """Return the time until all of `quotas` allow another attempt; 0 if they do now."""
        wait_seconds = 0
        for window, key in iterate_windows(quotas):
            stats = await self._limiter.get_window_stats(window, key)
            if stats.remaining == 0:
                wait_seconds = max(wait_seconds, 1, math.ceil(stats.reset_time - time.time()))
        return wait_seconds

    @asynccontextmanager
    async def _hold_lock(self, key: str) -> AsyncIterator[None]:
        lock = self._redis.lock(f"{self._prefix}:lock:{key}", LOCK_EXPIRY_SECONDS, sleep=0.02)
        if not await lock.acquire(blocking_timeout=LOCK_TIMEOUT_SECONDS):
            raise create_rate_limit_error(LOCK_TIMEOUT_SECONDS)
        try:
            yield
        finally:
            await lock.release()
