from datetime import timedelta

import pytest

from dev.homes import LAYOUT
from dev.polling import wait_until
from tests.support.responses import get_error
from tests.support.setup import get_setup, reach_wifi_step, send_claim, start_setup
from trellis.locations.tasks import expire_setup_claims


async def test_progress_is_saved(user, register_equipment):
    label = await register_equipment()
    setup_path = await start_setup(user)
    await send_claim(user, setup_path, label)
    await user.put(f"{setup_path}/layout", json=LAYOUT)
    setup = await get_setup(user, setup_path)
    assert (setup["step"], setup["layout"], setup["gateway"]["mac"]) == (5, LAYOUT, label.mac)


@pytest.mark.parametrize(
    ("method", "route", "body"),
    [
        ("PUT", "/layout", LAYOUT),
        ("PUT", "/step", {"step": 6}),
        ("POST", "/wifi", {"ssid": "Home", "password": "maple1234"}),
    ],
)
async def test_step_cannot_be_skipped(user, method, route, body):
    setup_path = await start_setup(user)
    response = await user.request(method, setup_path + route, json=body)
    assert get_error(response) == (409, "setup_step_skipped")
    assert (await get_setup(user, setup_path))["step"] == 2


async def test_repeating_earlier_steps_keeps_the_progress(user, register_equipment):
    label = await register_equipment()
    setup_path = await reach_wifi_step(user, label)
    await user.put(f"{setup_path}/name", json={"name": "Loft"})
    await send_claim(user, setup_path, label)
    await user.put(f"{setup_path}/layout", json={**LAYOUT, "floors": 3})
    setup = (await user.put(f"{setup_path}/step", json={"step": 6})).json()
    assert (setup["step"], setup["name"], setup["layout"]["floors"]) == (8, "Loft", 3)


async def test_poll_reports_the_gateway_once_it_connects(user, create_gateway):
    gateway = await create_gateway()
    setup_path = await reach_wifi_step(user, gateway.config)
    assert not (await get_setup(user, setup_path))["gateway"]["isConnected"]

    async def get_led_state():
        return (await get_setup(user, setup_path))["gateway"]["ledState"]

    gateway.power_on()
    assert await wait_until(get_led_state) == "white"


async def test_finished_setup_cannot_be_discarded(home):
    assert get_error(await home.client.delete(f"{home.path}/setup")) == (409, "setup_complete")


async def test_only_the_owner_may_request_discarding(home, add_admin):
    admin = await add_admin(home)
    assert get_error(await admin.delete(f"{home.path}/setup")) == (403, "owner_only")


async def test_discarding_deletes_the_location_and_frees_its_gateway(user, register_equipment):
    label = await register_equipment()
    await user.delete(await reach_wifi_step(user, label))
    assert (await user.get("/locations")).json() == []
    assert (await send_claim(user, await start_setup(user), label)).status_code == 200


@pytest.mark.parametrize(("early_seconds", "expected_step"), [(1, 8), (0, 2)])
async def test_unfinished_claim_expires_after_seven_days(
    user, register_equipment, clock, jobs, early_seconds, expected_step
):
    setup_path = await reach_wifi_step(user, await register_equipment())
    clock.advance(timedelta(days=7, seconds=-early_seconds))
    await jobs.run(expire_setup_claims)
    setup = await get_setup(user, setup_path)
    assert (setup["step"], setup["gateway"] is None) == (expected_step, expected_step == 2)


async def test_claim_of_a_finished_setup_does_not_expire(home, clock, jobs):
    clock.advance(timedelta(days=8))
    await jobs.run(expire_setup_claims)
    assert (await home.send("GET", "/setup"))["gateway"] is not None


async def test_wifi_step_requires_the_step_before_it(user, register_equipment):
    setup_path = await start_setup(user)
    await send_claim(user, setup_path, await register_equipment())
    await user.put(f"{setup_path}/layout", json=LAYOUT)
    for step in (6, 7):
        await user.put(f"{setup_path}/step", json={"step": step})

    response = await user.post(f"{setup_path}/wifi", json={"ssid": "Home", "password": "maple1234"})

    assert get_error(response) == (409, "setup_step_skipped")


async def test_disconnected_gateway_reports_no_light(user, create_gateway):
    gateway = await create_gateway()
    setup_path = await reach_wifi_step(user, gateway.config)

    async def get_gateway_field(name):
        return (await get_setup(user, setup_path))["gateway"][name]

    async def is_disconnected():
        return not await get_gateway_field("isConnected")

    gateway.power_on()
    await wait_until(lambda: get_gateway_field("ledState"))
    gateway.power_off()
    await wait_until(is_disconnected)

    assert await get_gateway_field("ledState") is None
