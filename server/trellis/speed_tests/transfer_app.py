"""The ASGI app that gateways download from and upload to.

It runs apart from the API, so that a test's traffic does not delay other requests.
"""

import asyncio
import os
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from itertools import cycle
from typing import Annotated

from fastapi import APIRouter, FastAPI, Header, HTTPException, Request, Response, status
from fastapi.responses import JSONResponse, StreamingResponse
from redis import RedisError
from starlette.requests import ClientDisconnect

from trellis.core.redis_pool import discard_idle_connections
from trellis.core.request_telemetry import RequestTelemetryMiddleware
from trellis.core.settings import RedisSettings
from trellis.runtime import create_redis
from trellis.speed_tests.transfers import Grant, TransferDirection, TransferStore

CHUNK_BYTES = 64 * 1024
# The 8 MiB of random data exceed the window of any compression on the path.
CHUNK_COUNT = 128
REPORT_INTERVAL_SECONDS = 0.25
UPLOAD_TIMEOUT_SECONDS = 60

router = APIRouter()


class RateMeter:
    """Counts a transfer's bytes and reports their average rate."""

    def __init__(self, store: TransferStore, grant: Grant) -> None:
        self.byte_count = 0
        self._store = store
        self._grant = grant
        self._report_time = time.monotonic()
        self._baseline: tuple[float, int] | None = None

    async def add_bytes(self, byte_count: int) -> bool:
        """Return False once the grant has expired or was revoked."""
        self.byte_count += byte_count
        now = time.monotonic()
        if now - self._report_time < REPORT_INTERVAL_SECONDS:
            return True
        self._report_time = now
        # The first interval fills the socket buffers at memory speed, so the average omits it.
        if self._baseline is None:
            self._baseline = (now, self.byte_count)
            return True
        start_time, start_byte_count = self._baseline
        rate_mbps = 8 * (self.byte_count - start_byte_count) / (now - start_time) / 1_000_000
        return await self._store.report_rate(self._grant, rate_mbps)


@router.get("/health")
async def check_health(request: Request) -> dict[str, str]:
    await request.app.state.redis.ping()
    return {"status": "ok"}


@router.get("/transfers/{token}")
async def send_download(token: str, request: Request) -> Response:
    grant, meter = await _start_transfer(request, token, TransferDirection.DOWNLOAD)
    return StreamingResponse(
        _generate_download(request.app.state.chunks, grant.max_bytes, meter),
        media_type="application/octet-stream",
        headers={"Cache-Control": "no-transform"},
    )


@router.put("/transfers/{token}")
async def receive_upload(
    token: str, request: Request, content_length: Annotated[int, Header()] = 0
) -> Response:
    grant, meter = await _start_transfer(request, token, TransferDirection.UPLOAD)
    _require_size(content_length, grant)
    try:
        async with asyncio.timeout(UPLOAD_TIMEOUT_SECONDS):
            async for chunk in request.stream():
                if not await meter.add_bytes(len(chunk)):
                    raise _create_refusal(status.HTTP_410_GONE, "The transfer has ended")
                _require_size(meter.byte_count, grant)
    except TimeoutError as error:
        raise _create_refusal(status.HTTP_408_REQUEST_TIMEOUT, "The upload stalled") from error
    except ClientDisconnect:
        # A gateway may end a timed test by resetting the connection.
        pass
    return Response()


async def _start_transfer(
    request: Request, token: str, direction: TransferDirection
) -> tuple[Grant, RateMeter]:
    store: TransferStore = request.app.state.store
    grant = await store.redeem_token(token, direction)
    if grant is None:
        raise _create_refusal(
            status.HTTP_410_GONE, f"The URL is not valid for one more {direction}"
        )
    return grant, RateMeter(store, grant)


async def _generate_download(
    chunks: list[bytes], max_bytes: int, meter: RateMeter
) -> AsyncIterator[bytes]:
    for random_chunk in cycle(chunks):
        chunk = random_chunk[: max_bytes - meter.byte_count]
        yield chunk
        if not await meter.add_bytes(len(chunk)) or meter.byte_count == max_bytes:
            return
        # A write to a fast client never suspends, and would starve the other transfers.
        await asyncio.sleep(0)


def _require_size(byte_count: int, grant: Grant) -> None:
    if byte_count > grant.max_bytes:
        raise _create_refusal(
            status.HTTP_413_CONTENT_TOO_LARGE, f"The upload exceeds {grant.max_bytes} bytes"
        )


def _create_refusal(status_code: int, message: str) -> HTTPException:
    # On an open connection, the server would keep reading the refused body.
    return HTTPException(status_code, message, headers={"Connection": "close"})


async def _handle_redis_error(request: Request, _error: Exception) -> Response:
    await discard_idle_connections(request.app.state.redis)
    return JSONResponse(
        {"detail": "Redis is unavailable"},
        status.HTTP_503_SERVICE_UNAVAILABLE,
        headers={"Connection": "close"},
    )


def create_transfer_app(settings: RedisSettings) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with create_redis(settings) as app.state.redis:
            app.state.store = TransferStore(app.state.redis, settings.redis_prefix)
            app.state.chunks = [os.urandom(CHUNK_BYTES) for _ in range(CHUNK_COUNT)]
            yield

    app = FastAPI(lifespan=run_lifespan, openapi_url=None)
    app.add_middleware(RequestTelemetryMiddleware)
    app.add_exception_handler(RedisError, _handle_redis_error)
    app.include_router(router)
    return app
