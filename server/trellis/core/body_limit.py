"""Bounds request bodies. Starlette's own limit answers in plain text, not with an `ErrorBody`."""

from collections.abc import Mapping

from starlette import status
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Raises 413 when a route reads a body over its limit. Uvicorn discards the unread rest."""

    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self._app = app
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        max_bytes = self._max_bytes_by_path.get(scope["path"], MAX_BODY_BYTES)
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            _require_size(int(Headers(scope=scope).get("content-length", 0)), max_bytes)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            _require_size(received_byte_count, max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)


def _require_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        # FastAPI reports any other exception that occurs while it reads a body as 400.
        raise HTTPException(
            status.HTTP_413_CONTENT_TOO_LARGE, f"The request body exceeds {max_bytes} bytes"
        )
