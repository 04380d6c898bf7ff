from fastapi import FastAPI, Request
from fastapi.middleware.trustedhost import TrustedHostMiddleware
from fastapi.responses import JSONResponse

from dev import label_router
from dev.control import clock, gateways, households, lines, mail, provisioning
from dev.control.dependencies import StandIns
from dev.listeners import LOOPBACK_HOST

ROUTERS = (
    mail.router,
    clock.router,
    label_router.router,
    provisioning.router,
    gateways.router,
    households.router,
    lines.router,
)


async def report_argument_error(_request: Request, error: Exception) -> JSONResponse:
    status_code = 404 if isinstance(error, LookupError) else 400
    return JSONResponse({"detail": str(error)}, status_code)


def create_control_app(stand_ins: StandIns) -> FastAPI:
    app = FastAPI(title="Trellis control API")
    app.state.stand_ins = stand_ins
    app.state.runtime = stand_ins.fleet.runtime
    # The routes have no authentication, so a web page must not reach them by DNS rebinding.
    app.add_middleware(TrustedHostMiddleware, allowed_hosts=[LOOPBACK_HOST, "localhost"])
    app.add_exception_handler(LookupError, report_argument_error)
    app.add_exception_handler(ValueError, report_argument_error)
    for router in ROUTERS:
        app.include_router(router)
    return app
