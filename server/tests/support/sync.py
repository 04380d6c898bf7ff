"""Orders a test with the sync steps and sweeps that the in-process servers run in the background.

A committed row does not mean that its step has ended: the step can still hold row locks, write
other rows, or store an older reading. This module is the only one that uses sync's private state.
"""

import time
from contextlib import AsyncExitStack, asynccontextmanager

from dev.polling import wait_until
from trellis.usp.errors import GatewayError
from trellis.usp.messages import FLUSH_REQUEST

FLUSH_TIMEOUT_SECONDS = 20

running_services = []


async def wait_for_sync():
    """Return once all that the gateways have sent is handled, including their disconnections.

    A step that waits for its retry counts as ended. No request may be held by a DELAY fault.
    """
    await wait_until(_are_sessions_flushed)
    for service in running_services:
        await service.run_sweep()
    await wait_until(_are_sessions_flushed)


@asynccontextmanager
async def suspend_sync():
    """Wait for the running steps and sweeps to end, and start no other during the block."""
    async with AsyncExitStack() as locks:
        for service in running_services:
            await locks.enter_async_context(service._sweep_lock)
        # A closing session never releases its lock, so waiting on the lock itself could hang.
        await wait_until(lambda: all(map(_is_idle, list_sessions())))
        for session in list_sessions():
            await locks.enter_async_context(session._step_lock)
        yield


def fire_poll_timer(gateway):
    session = get_session(gateway)
    session._poll_timer.cancel()
    session._request_poll()


async def run_poll(gateway):
    await wait_for_sync()
    fire_poll_timer(gateway)
    await wait_for_sync()


async def run_step(gateway, step):
    await wait_for_sync()
    get_session(gateway).request_steps([step])
    await wait_for_sync()


def list_sessions():
    return [session for service in running_services for session in service.sessions.values()]


def get_session(gateway):
    [session] = (
        session
        for session in list_sessions()
        if session.gateway.connection.endpoint_id == gateway.config.endpoint_id
    )
    return session


def _is_idle(session):
    is_busy = session._step_lock.locked() or session.gateway.connection.is_closed
    return not is_busy and session._due_steps <= session._retry_timers.keys()


async def _are_sessions_flushed():
    for session in list_sessions():
        if not _is_idle(session):
            return False
        try:
            # A gateway answers after the notifications that it has queued.
            deadline = time.time() + FLUSH_TIMEOUT_SECONDS
            await session.gateway.connection.send_request(FLUSH_REQUEST, deadline)
        except GatewayError:
            return False
    return all(map(_is_idle, list_sessions()))
