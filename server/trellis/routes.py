"""Every router of the API."""

from trellis.accounts.router import router as accounts_router
from trellis.auth.router import router as auth_router
from trellis.health.router import router as health_router
from trellis.live_events.router import router as live_events_router

ROUTERS = [
    health_router,
    auth_router,
    accounts_router,
    live_events_router,
]
