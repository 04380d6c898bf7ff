"""The API under test: one per pytest process, reset after each test that uses it."""

from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass

import pytest
from fastapi import FastAPI

from dev.embedded_server import serve_app
from dev.listeners import create_listener, get_loopback_url, get_port
from dev.polling import wait_until
from dev.settings import DevelopmentSettings
from dev.smtp_catcher import Mailbox, run_smtp_catcher
from dev.storage import (
    StorageError,
    delete_prefixed_keys,
    disable_synchronous_commit,
    open_temporary_storage,
)
from tests.support.jobs import InProcessJobQueue
from tests.support.statements import RequestMarker
from tests.support.sync import list_sessions, running_services
from trellis.app import create_app
from trellis.models import metadata
from trellis.runtime import Runtime
from trellis.sync.models import ApiProcess


@dataclass
class ApiServer:
    url: str
    app: FastAPI
    runtime: Runtime

    @property
    def websocket_url(self):
        return self.url.replace("http", "ws", 1)


@asynccontextmanager
async def run_api_server(settings, clock):
    app = create_app(settings, clock)
    app.add_middleware(RequestMarker)
    listener = create_listener()
    async with serve_app(app, listener):
        running_services.append(app.state.sync)
        try:
            yield ApiServer(get_loopback_url(listener), app, app.state.runtime)
        finally:
            running_services.remove(app.state.sync)


async def empty_tables(runtime):
    # On tables this small, DELETE is much faster than TRUNCATE. One transaction per table cannot
    # deadlock with a sweep that records the disconnections of the test's gateways.
    async with runtime.database.read() as session:
        for table in reversed(metadata.sorted_tables):
            # The heartbeat belongs to the running server, not to a test.
            if table is not ApiProcess.__table__:
                await session.execute(table.delete())


@pytest.fixture(scope="session")
def session_settings():
    base_settings = DevelopmentSettings(
        cors_origins=[],
        # A test that moves the clock into the night must not start speed tests.
        max_concurrent_nightly_tests=0,
        # These timers use real time, and must not fire just because a test ran slowly.
        gateway_poll_interval_seconds=3600,
        airtime_interval_seconds=3600,
    )
    try:
        with open_temporary_storage(base_settings) as settings:
            disable_synchronous_commit(settings)
            yield settings
    except StorageError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
async def session_mailbox(session_settings):
    mailbox = Mailbox()
    listener = create_listener()
    session_settings.smtp_port = get_port(listener)
    async with run_smtp_catcher(mailbox, listener):
        yield mailbox


@pytest.fixture(scope="session")
async def session_server(session_settings, session_clock, session_mailbox):
    async with run_api_server(session_settings, session_clock) as server:
        yield server


@pytest.fixture
async def server(session_server, session_mailbox, clock):
    runtime = session_server.runtime
    jobs = runtime.jobs = InProcessJobQueue(runtime)
    yield session_server
    await jobs.cancel_all()
    await wait_until(lambda: not list_sessions())
    await empty_tables(runtime)
    await delete_prefixed_keys(runtime.redis, runtime.settings.redis_prefix)
    session_mailbox.reset()
    jobs.raise_first_error()


@pytest.fixture
async def exit_stack(server):
    """Closes what a test opens, before the server's state is reset."""
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
async def second_server(server, clock, exit_stack):
    other_server = await exit_stack.enter_async_context(
        run_api_server(server.runtime.settings, clock)
    )
    other_server.runtime.jobs = server.runtime.jobs
    return other_server


@pytest.fixture
def runtime(server):
    return server.runtime


@pytest.fixture
def settings(server):
    return server.runtime.settings


@pytest.fixture
def override_settings(settings, monkeypatch):
    def set_values(**values):
        for name, value in values.items():
            monkeypatch.setattr(settings, name, value)

    return set_values


@pytest.fixture
def mailbox(server, session_mailbox):
    return session_mailbox
