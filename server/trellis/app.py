"""The FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

import trellis.job_registry  # noqa: F401
from trellis.core.body_limit import BodyLimitMiddleware
from trellis.core.clock import Clock
from trellis.core.errors import ErrorBody
from trellis.core.request_telemetry import RequestTelemetryMiddleware
from trellis.core.request_time import ArrivalTimeMiddleware
from trellis.core.settings import Settings
from trellis.diagnostics.router import MAX_UPLOAD_BYTES, UPLOAD_PATH
from trellis.error_handlers import add_error_handlers
from trellis.routes import ROUTERS
from trellis.runtime import open_runtime
from trellis.sync.lifecycle import run_sync


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with open_runtime(app.state.settings, app.state.clock) as runtime:
        app.state.runtime = runtime
        async with run_sync(runtime) as app.state.sync:
            yield


def build_api() -> FastAPI:
    """Return the routes without settings, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Trellis",
        version=version("trellis"),
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        # The interactive pages load their scripts from third parties.
        docs=None,
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, clock: Clock) -> FastAPI:
    app = build_api()
    app.state.settings = settings
    app.state.clock = clock
    app.add_middleware(ArrivalTimeMiddleware)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path={UPLOAD_PATH: MAX_UPLOAD_BYTES})
    app.add_middleware(RequestTelemetryMiddleware)
    if settings.trusted_proxies:
        networks = [str(network) for network in settings.trusted_proxies]
        app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=networks)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After"],
        )
    return app
