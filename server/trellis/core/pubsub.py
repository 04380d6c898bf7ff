"""Redis publish and subscribe, over one subscriber connection per process."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, nullcontext, suppress
from dataclasses import dataclass, field
from typing import Any, Self

import structlog
from redis import RedisError
from redis.asyncio import Redis

from trellis.core.cancellation import cancel_tasks
from trellis.core.redis_pool import discard_idle_connections

RECONNECT_DELAY_SECONDS = 0.5
SUBSCRIBE_TIMEOUT_SECONDS = 2
# A connection that is silent this long is probed, and replaced after as long again.
IDLE_TIMEOUT_SECONDS = 3

MessageHandler = Callable[[bytes], None]
# What a command raises when it and the reader both reopen a connection that has just been lost.
ConcurrentReconnectError = RuntimeError

logger = structlog.get_logger()


@dataclass
class Subscription:
    handlers: list[MessageHandler] = field(default_factory=list)
    confirmed: asyncio.Event = field(default_factory=asyncio.Event)


class PubSub:
    def __init__(self, redis: Redis, prefix: str) -> None:
        self._redis = redis
        self._prefix = prefix
        self._probe_channel = f"{prefix}:probe"
        self._subscriber = redis.pubsub()
        self._subscriptions: dict[str, Subscription] = {}
        self._disconnect_callbacks: set[Callable[[], None]] = set()
        self._is_connected = asyncio.Event()

    async def __aenter__(self) -> Self:
        self._reader = asyncio.create_task(self._read_forever())
        return self

    async def __aexit__(self, *_: object) -> None:
        await cancel_tasks(self._reader)

    async def publish(self, channel: str, payload: bytes) -> int:
        """Publish `payload` and return the number of processes that received it."""
        return await self._redis.publish(f"{self._prefix}:{channel}", payload)

    @asynccontextmanager
    async def subscribe(
        self, channel: str, handler: MessageHandler, *, is_required: bool = True
    ) -> AsyncIterator[None]:
        """Call `handler`, which must not block, for each message. Enters once Redis confirms.

        Without a confirmation it raises RedisError if `is_required`, and otherwise enters and
        subscribes at the next connection.
        """
        key = f"{self._prefix}:{channel}"
        subscription = self._subscriptions.setdefault(key, Subscription())
        subscription.handlers.append(handler)
        try:
            with nullcontext() if is_required else suppress(RedisError):
                await self._confirm_subscription(key, subscription)
            yield
        finally:
            subscription.handlers.remove(handler)
            if not subscription.handlers:
                del self._subscriptions[key]
                await self._unsubscribe(key)

    def is_subscribed(self, channel: str) -> bool:
        subscription = self._subscriptions.get(f"{self._prefix}:{channel}")
        return subscription is not None and subscription.confirmed.is_set()

    def on_disconnect(self, callback: Callable[[], None]) -> Callable[[], None]:
        """Register `callback` for the start of a gap in the messages; return its remover."""
        self._disconnect_callbacks.add(callback)
        return lambda: self._disconnect_callbacks.discard(callback)

    async def _confirm_subscription(self, key: str, subscription: Subscription) -> None:
        if subscription.confirmed.is_set():
            return
        try:
            async with asyncio.timeout(SUBSCRIBE_TIMEOUT_SECONDS):
                await self._is_connected.wait()
                await self._subscriber.subscribe(key)
                await subscription.confirmed.wait()
        except (TimeoutError, ConcurrentReconnectError) as error:
            raise RedisError(f"Redis did not confirm the subscription to {key}") from error

    async def _unsubscribe(self, key: str) -> None:
        # A lost connection has dropped the subscription already.
        if self._is_connected.is_set():
            with suppress(RedisError, ConcurrentReconnectError):
                await self._subscriber.unsubscribe(key)

    async def _read_forever(self) -> None:
        while True:
            try:
                await self._read_until_disconnected()
            except RedisError as error:
                logger.warning("Redis subscriber disconnected", error=str(error))
            except Exception:
                logger.exception("Redis subscriber failed")
            await discard_idle_connections(self._redis)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _read_until_disconnected(self) -> None:
        async with self._redis.pubsub() as self._subscriber:
            await self._subscriber.subscribe(self._probe_channel, *self._subscriptions)
            self._is_connected.set()
            try:
                while True:
                    message = await self._receive_message()
                    self._dispatch_message(message["type"], message["channel"], message["data"])
            finally:
                self._handle_disconnection()

    async def _receive_message(self) -> dict[str, Any]:
        message: dict[str, Any] | None
        message = await self._subscriber.get_message(timeout=IDLE_TIMEOUT_SECONDS)
        if message is None:
            # A connection that hangs raises no error. Redis confirms even a repeated subscription.
            await self._subscriber.subscribe(self._probe_channel)
            message = await self._subscriber.get_message(timeout=IDLE_TIMEOUT_SECONDS)
        if message is None:
            raise RedisError(f"Redis did not answer a probe within {IDLE_TIMEOUT_SECONDS} s")
        return message

    def _handle_disconnection(self) -> None:
        self._is_connected.clear()
        for subscription in self._subscriptions.values():
            subscription.confirmed.clear()
        for callback in list(self._disconnect_callbacks):
            callback()

    def _dispatch_message(self, message_type: str, channel: bytes, payload: bytes) -> None:
        subscription = self._subscriptions.get(channel.decode())
        if subscription is None:
            return
        if message_type == "subscribe":
            subscription.confirmed.set()
        elif message_type == "message":
            for handler in list(subscription.handlers):
                try:
                    handler(payload)
                except Exception:
                    logger.exception("Message handler failed", channel=channel.decode())
