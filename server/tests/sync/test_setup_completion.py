import asyncio

from dev.api_client import check_response
from dev.polling import wait_until
from tests.support.setup import get_setup, reach_wifi_step
from trellis.sync import state_steps


async def test_stores_devices_if_setup_ends_between_a_reading_and_its_restore(
    server, user, gateway, monkeypatch
):
    has_read, can_continue = asyncio.Event(), asyncio.Event()

    async def hold_reading(*_):
        has_read.set()
        await can_continue.wait()

    monkeypatch.setattr(state_steps, "STATE_HANDLERS", (*state_steps.STATE_HANDLERS, hold_reading))
    gateway.home.add_client("00:00:5E:00:53:77")
    setup_path = await reach_wifi_step(user, gateway.config)
    await server.app.state.sync.run_sweep()
    await has_read.wait()
    body = {"ssid": "Studio", "password": "garden-gate-42"}
    check_response(await user.post(f"{setup_path}/wifi", json=body))

    async def is_setup_complete():
        return (await get_setup(user, setup_path))["isComplete"]

    async def list_devices():
        return check_response(await user.get(setup_path.replace("/setup", "/devices"))).json()

    await wait_until(is_setup_complete)
    can_continue.set()

    assert [device["mac"] for device in await wait_until(list_devices)] == ["00:00:5E:00:53:77"]
