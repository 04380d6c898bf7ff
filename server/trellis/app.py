"""The FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

import trellis.job_registry  # noqa: F401
from trellis.core.clock import Clock
from trellis.core.errors import ErrorBody
from trellis.core.request_time import ArrivalTimeMiddleware
from trellis.core.settings import Settings
from trellis.error_handlers import add_error_handlers
from trellis.routes import ROUTERS
from trellis.runtime import open_runtime
from trellis.sync.lifecycle import run_sync

MAX_BODY_BYTES = 64 * 1024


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
        max_body_size=MAX_BODY_BYTES,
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
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After"],
        )
    return app
