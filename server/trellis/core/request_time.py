"""The arrival time of the current HTTP request, from which its gateway timeout counts."""

import time
from contextvars import ContextVar

from starlette.types import ASGIApp, Receive, Scope, Send

_arrival_time: ContextVar[float | None] = ContextVar("arrival_time", default=None)


def is_in_request() -> bool:
    return _arrival_time.get() is not None


def get_request_age_seconds() -> float:
    """Return the time since the current request arrived, or 0 outside a request."""
    arrival_time = _arrival_time.get()
    return 0 if arrival_time is None else time.monotonic() - arrival_time


class ArrivalTimeMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        token = _arrival_time.set(time.monotonic() if scope["type"] == "http" else None)
        try:
            await self._app(scope, receive, send)
        finally:
            _arrival_time.reset(token)
