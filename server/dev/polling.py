"""Waiting for a condition without a fixed sleep."""

import asyncio
import inspect
import time
from collections.abc import Awaitable, Callable
from typing import TypeVar, overload

Result = TypeVar("Result")

FIRST_INTERVAL_SECONDS = 0.005
MAX_INTERVAL_SECONDS = 0.1


@overload
async def wait_until(
    condition: Callable[[], Awaitable[Result]], timeout_seconds: float = ...
) -> Result: ...


@overload
async def wait_until(condition: Callable[[], Result], timeout_seconds: float = ...) -> Result: ...


async def wait_until(condition: Callable[[], object], timeout_seconds: float = 20) -> object:
    """Call `condition`, synchronous or not, until its result is truthy, and return that result."""
    deadline = time.monotonic() + timeout_seconds
    interval_seconds = FIRST_INTERVAL_SECONDS
    while True:
        outcome = condition()
        result = await outcome if inspect.isawaitable(outcome) else outcome
        if result:
            return result
        if time.monotonic() > deadline:
            raise TimeoutError(
                f"{condition.__qualname__} still returned {result!r} after {timeout_seconds} s"
            )
        await asyncio.sleep(interval_seconds)
        interval_seconds = min(interval_seconds * 1.5, MAX_INTERVAL_SECONDS)
