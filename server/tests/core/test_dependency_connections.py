"""Pooled and subscribed connections after an outage."""

import asyncio
from contextlib import AsyncExitStack, suppress

import pytest
from redis import RedisError
from sqlalchemy import select

from dev.api_client import ApiClient
from dev.embedded_server import serve_app
from dev.listeners import create_listener, get_loopback_url
from dev.polling import wait_until
from tests.support.proxy import TcpProxy
from trellis.core import pubsub
from trellis.core.database import Database
from trellis.runtime import open_runtime
from trellis.speed_tests.transfer_app import create_transfer_app

CONNECTION_COUNT = 3


@pytest.fixture
async def database_proxy(settings, exit_stack):
    return await exit_stack.enter_async_context(TcpProxy(settings.database_url).serve())


@pytest.fixture
async def redis_proxy(settings, exit_stack):
    return await exit_stack.enter_async_context(TcpProxy(settings.redis_url).serve())


@pytest.fixture
def timeout_seconds(settings):
    return settings.database_timeout_seconds


@pytest.fixture
async def database(settings, database_proxy, timeout_seconds, exit_stack):
    values = {"database_url": database_proxy.url, "database_timeout_seconds": timeout_seconds}
    database = Database(settings.model_copy(update=values))
    exit_stack.push_async_callback(database.close)
    return database


@pytest.fixture
async def pooled_connections(database):
    async with AsyncExitStack() as stack:
        connections = []
        for _ in range(CONNECTION_COUNT):
            connection = await stack.enter_async_context(database.engine.connect())
            connections.append((await connection.get_raw_connection()).driver_connection)
    return connections


@pytest.fixture
def open_proxied_runtime(settings, clock, redis_proxy, exit_stack):
    proxied_settings = settings.model_copy(update={"redis_url": redis_proxy.url})
    return lambda: exit_stack.enter_async_context(open_runtime(proxied_settings, clock))


async def select_one(database):
    async with database.read() as session:
        return await session.scalar(select(1))


async def test_first_query_after_a_reset_succeeds(database, database_proxy, pooled_connections):
    database_proxy.cut_connections()
    await wait_until(lambda: all(item.is_closed() for item in pooled_connections))
    database_proxy.allow_connections()

    assert await select_one(database) == 1


@pytest.mark.parametrize("timeout_seconds", [3])
@pytest.mark.usefixtures("pooled_connections")
async def test_one_timeout_replaces_every_silent_connection(database, database_proxy):
    database_proxy.silence_connections()
    database_proxy.allow_connections()
    with pytest.raises(TimeoutError):
        await select_one(database)

    assert [await select_one(database) for _ in range(CONNECTION_COUNT)] == [1] * CONNECTION_COUNT


async def test_silent_subscriber_is_replaced(
    runtime, redis_proxy, open_proxied_runtime, monkeypatch
):
    monkeypatch.setattr(pubsub, "IDLE_TIMEOUT_SECONDS", 1)
    subscriber, payloads = (await open_proxied_runtime()).pubsub, []

    async def is_delivered():
        await runtime.pubsub.publish("channel", b"payload")
        return bool(payloads)

    async with subscriber.subscribe("channel", payloads.append):
        redis_proxy.silence_connections()
        redis_proxy.allow_connections()
        assert await wait_until(is_delivered)


async def test_silent_subscriber_replaces_the_idle_pooled_connections(
    redis_proxy, open_proxied_runtime, monkeypatch
):
    monkeypatch.setattr(pubsub, "IDLE_TIMEOUT_SECONDS", 1)
    runtime, is_disconnected = await open_proxied_runtime(), asyncio.Event()
    await asyncio.gather(*(runtime.redis.ping() for _ in range(CONNECTION_COUNT)))
    runtime.pubsub.on_disconnect(is_disconnected.set)

    redis_proxy.silence_connections()
    redis_proxy.allow_connections()
    await is_disconnected.wait()

    async with runtime.pubsub.subscribe("channel", print):
        assert all(await asyncio.gather(*(runtime.redis.ping() for _ in range(CONNECTION_COUNT))))


async def test_idle_subscriber_stays_connected(open_proxied_runtime, monkeypatch):
    subscriber, is_disconnected = (await open_proxied_runtime()).pubsub, asyncio.Event()
    subscriber.on_disconnect(is_disconnected.set)
    get_message, reads = subscriber._subscriber.get_message, []

    async def time_out_every_other_read(**options):
        """Only the answer to a probe ends the reads in between."""
        reads.append(options)
        return None if len(reads) % 2 else await get_message(**options)

    monkeypatch.setattr(subscriber._subscriber, "get_message", time_out_every_other_read)
    async with subscriber.subscribe("channel", print):
        await wait_until(lambda: len(reads) > 6 or is_disconnected.is_set())
    assert not is_disconnected.is_set()


async def test_process_that_starts_without_redis_routes_requests_later(
    gateway, redis_proxy, open_proxied_runtime, monkeypatch
):
    monkeypatch.setattr(pubsub, "SUBSCRIBE_TIMEOUT_SECONDS", 0.05)
    redis_proxy.cut_connections()
    router = (await open_proxied_runtime()).usp
    redis_proxy.allow_connections()

    async def is_answered():
        with suppress(RedisError):
            client = router.create_client(gateway.config.endpoint_id, 20)
            return await client.get(["Device.DeviceInfo.SerialNumber"])

    assert await wait_until(is_answered)


async def test_transfer_app_answers_503_without_redis(settings, redis_proxy):
    app = create_transfer_app(settings.model_copy(update={"redis_url": redis_proxy.url}))
    listener = create_listener()
    redis_proxy.cut_connections()

    async with serve_app(app, listener), ApiClient(get_loopback_url(listener)) as client:
        assert (await client.get("/health")).status_code == 503
