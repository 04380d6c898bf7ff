"""The connections and clients that a process shares between its requests and jobs."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import BlockingConnectionPool, Redis

from trellis.core.clock import Clock
from trellis.core.database import Database
from trellis.core.encryption import Cipher
from trellis.core.events import EventPublisher
from trellis.core.mail import Mailer
from trellis.core.pubsub import PubSub
from trellis.core.rate_limits import RateLimiter
from trellis.core.settings import RedisSettings, Settings
from trellis.jobs import CeleryJobQueue, JobQueue, create_celery
from trellis.usp.router import UspRouter

REDIS_TIMEOUT_SECONDS = 2


@dataclass
class Runtime:
    settings: Settings
    clock: Clock
    database: Database
    redis: Redis
    pubsub: PubSub
    events: EventPublisher
    mailer: Mailer
    cipher: Cipher
    rate_limiter: RateLimiter
    jobs: JobQueue
    usp: UspRouter


def create_redis(settings: RedisSettings) -> Redis:
    # The pool's connections never retry a command, so no gateway write is published twice.
    return Redis.from_pool(
        BlockingConnectionPool.from_url(
            settings.redis_url,
            timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
    )


@asynccontextmanager
async def open_runtime(settings: Settings, clock: Clock) -> AsyncIterator[Runtime]:
    async with AsyncExitStack() as stack:
        database = Database(settings)
        stack.push_async_callback(database.close)
        redis = await stack.enter_async_context(create_redis(settings))
        pubsub = await stack.enter_async_context(PubSub(redis, settings.redis_prefix))
        yield Runtime(
            settings=settings,
            clock=clock,
            database=database,
            redis=redis,
            pubsub=pubsub,
            events=EventPublisher(pubsub),
            mailer=Mailer(settings),
            cipher=Cipher(settings),
            rate_limiter=RateLimiter(settings, redis),
            jobs=CeleryJobQueue(stack.enter_context(create_celery(settings))),
            usp=await stack.enter_async_context(UspRouter(settings, pubsub)),
        )


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]
