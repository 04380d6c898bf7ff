"""Every router of the API."""

from trellis.accounts.router import router as accounts_router
from trellis.activity.router import router as activity_router
from trellis.admins.page_router import router as invite_page_router
from trellis.admins.router import router as admins_router
from trellis.alerts.page_router import router as alert_page_router
from trellis.alerts.push_router import router as push_router
from trellis.alerts.router import router as alerts_router
from trellis.auth.router import router as auth_router
from trellis.dashboard.router import router as dashboard_router
from trellis.devices.router import router as devices_router
from trellis.diagnostics.router import router as diagnostics_router
from trellis.equipment.router import router as equipment_router
from trellis.health.router import router as health_router
from trellis.live_events.router import router as live_events_router
from trellis.locations.router import router as locations_router
from trellis.locations.setup_router import router as setup_router
from trellis.outages.router import router as outages_router
from trellis.pauses.router import router as pauses_router
from trellis.profiles.router import router as profiles_router
from trellis.speed_tests.router import router as speed_tests_router
from trellis.sync.router import router as sync_router
from trellis.tuning.router import router as tuning_router
from trellis.wifi.router import router as wifi_router

ROUTERS = [
    health_router,
    auth_router,
    accounts_router,
    locations_router,
    setup_router,
    dashboard_router,
    equipment_router,
    devices_router,
    pauses_router,
    profiles_router,
    wifi_router,
    speed_tests_router,
    tuning_router,
    alerts_router,
    alert_page_router,
    push_router,
    outages_router,
    activity_router,
    admins_router,
    invite_page_router,
    diagnostics_router,
    live_events_router,
    sync_router,
]
