"""One log line and one metric sample for each HTTP request.

Both name the route, never the path or the query, which can hold a token or an invite code.
"""

import time

import structlog
from prometheus_client import Histogram
from starlette import status
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_DURATION = Histogram(
    "trellis_http_request_duration_seconds",
    "Time to answer an HTTP request.",
    ["operation", "status"],
)

logger = structlog.get_logger()


class RequestTelemetryMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        # The response to an unhandled exception is sent outside of this middleware.
        status_code = status.HTTP_500_INTERNAL_SERVER_ERROR

        async def send_and_read_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        start_time = time.perf_counter()
        try:
            await self._app(scope, receive, send_and_read_status)
        finally:
            _record_request(scope, status_code, time.perf_counter() - start_time)


def _record_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    operation = scope["route"].name if "route" in scope else "unmatched"
    REQUEST_DURATION.labels(operation, status_code).observe(duration_seconds)
    logger.info(
        "Request",
        method=scope["method"],
        operation=operation,
        status=status_code,
        duration_ms=round(1000 * duration_seconds, 1),
        client=scope["client"] and scope["client"][0],
        location_id=scope.get("path_params", {}).get("locationId"),
    )
