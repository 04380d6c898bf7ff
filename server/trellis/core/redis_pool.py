"""Recovery of a Redis connection pool after an outage."""

from contextlib import suppress

from redis import RedisError
from redis.asyncio import Redis


async def discard_idle_connections(redis: Redis) -> None:
    """After a failover they stay open but never answer, so each would fail one later call."""
    with suppress(RedisError):
        await redis.connection_pool.disconnect(inuse_connections=False)
