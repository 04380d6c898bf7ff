import pytest
from pydantic import HttpUrl

from dev.demo.loading import create_demo_home
from dev.embedded_server import serve_app
from dev.listeners import create_listener, get_loopback_url
from dev.settings import RAISED_RATE_LIMIT
from tests.support.wifi import run_change
from trellis.core.settings import Settings
from trellis.speed_tests.transfer_app import create_transfer_app


@pytest.fixture
async def create_filled_home(runtime, override_settings, exit_stack, sign_in, create_gateway):
    """Return a demo home, and the id of one of its objects for each id parameter's name."""
    listener = create_listener()
    await exit_stack.enter_async_context(serve_app(create_transfer_app(runtime.settings), listener))
    override_settings(
        transfer_base_url=HttpUrl(get_loopback_url(listener)),
        speed_test_max_bytes=100_000,
        **{name: RAISED_RATE_LIMIT for name in Settings.model_fields if "rate_limit" in name},
    )

    async def create_home_and_ids():
        home = await create_demo_home(runtime, await sign_in(), await create_gateway())
        admin = await sign_in()
        await home.add_admin(admin)
        change = await run_change(home, "guest-changes", regeneratePassword=True)
        [merge, *_] = await home.send("GET", "/devices/merge-suggestions")
        profile = next(entry for entry in await home.send("GET", "/profiles") if entry["schedules"])
        ids = {
            "locationId": home.location_id,
            "alertId": (await home.send("GET", "/alerts?status=open"))["items"][0]["id"],
            "changeId": change["id"],
            "code": "AAAA-AAAA-AAAA",
            "deviceId": merge["deviceId"],
            "previousDeviceId": merge["previousDeviceId"],
            "inviteId": (await home.send("GET", "/admins"))["invites"][0]["id"],
            "nodeId": (await home.send("GET", "/nodes"))[-1]["id"],
            "profileId": profile["id"],
            "scheduleId": profile["schedules"][0]["id"],
            "testId": (await home.send("GET", "/speed-tests?kind=internet"))["items"][0]["id"],
            "userId": str(admin.user_id),
        }
        await home.wait_until_synchronized()
        return home, ids

    return create_home_and_ids
