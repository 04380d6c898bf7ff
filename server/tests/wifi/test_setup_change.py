import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.simulator import Fault, FaultKind
from tests.support.homes import for_each_capability_set
from tests.support.responses import count_statuses, get_error
from tests.support.setup import get_setup, reach_wifi_step
from trellis.wifi.models import WifiConfig
from trellis.wifi.tasks import apply_wifi_change

CREDENTIALS = {"ssid": "Home;Net", "password": "maple1234"}


@pytest.fixture
async def setup_path(user, gateway):
    return await reach_wifi_step(user, gateway.config)


@pytest.fixture
def send_change(user, setup_path):
    return lambda **fields: user.post(f"{setup_path}/wifi", json={**CREDENTIALS, **fields})


@for_each_capability_set
async def test_applied_change_activates_the_location(user, gateway, setup_path, send_change, jobs):
    response = await send_change()
    assert (response.status_code, response.json()["status"]) == (202, "pending")
    await jobs.wait_until_idle()
    setup = await get_setup(user, setup_path)
    assert (setup["isComplete"], setup["wifiChange"]["status"]) == (True, "applied")
    assert (gateway.ssid, gateway.passphrase) == ("Home;Net", "maple1234")


async def test_change_can_be_polled_by_id(user, setup_path, send_change, jobs):
    change_id = (await send_change()).json()["id"]
    await jobs.wait_until_idle()
    response = await user.get(setup_path.replace("/setup", f"/wifi/changes/{change_id}"))
    assert response.json()["status"] == "applied"


async def test_password_is_stored_encrypted(runtime, home):
    async with runtime.database.read() as session:
        stored_value = await session.scalar(select(WifiConfig.encrypted_password))
    assert home.password not in stored_value
    assert runtime.cipher.decrypt(stored_value) == home.password


async def test_invalid_ssid_never_reaches_the_gateway(send_change, jobs):
    response = await send_change(ssid="Net\nx=1")
    assert (response.status_code, jobs.enqueued) == (422, [])


async def test_change_needs_a_connected_gateway(user, register_equipment):
    setup_path = await reach_wifi_step(user, await register_equipment())
    response = await user.post(f"{setup_path}/wifi", json=CREDENTIALS)
    assert get_error(response) == (409, "gateway_offline")


async def test_refused_change_stays_at_the_last_step(user, gateway, setup_path, send_change, jobs):
    gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True))
    await send_change()
    await jobs.wait_until_idle()
    setup = await get_setup(user, setup_path)
    assert (setup["step"], setup["isComplete"]) == (8, False)
    assert setup["wifiChange"]["failure"] == "gateway_refused"


async def test_new_attempt_succeeds_after_a_failure(gateway, send_change, jobs):
    gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True))
    await send_change()
    await jobs.wait_until_idle()
    gateway.clear_faults()
    await send_change(ssid="Second")
    await jobs.wait_until_idle()
    assert gateway.ssid == "Second"


async def test_change_fails_at_its_deadline_without_a_worker(
    user, setup_path, send_change, jobs, clock
):
    jobs.is_paused = True
    await send_change()
    clock.advance(timedelta(seconds=60))
    change = (await get_setup(user, setup_path))["wifiChange"]
    assert (change["status"], change["failure"]) == ("failed", "gateway_timeout")


async def test_job_delivered_after_the_deadline_writes_nothing(gateway, send_change, jobs, clock):
    jobs.is_paused = True
    change_id = (await send_change()).json()["id"]
    clock.advance(timedelta(seconds=60))
    await jobs.run(apply_wifi_change, change_id=change_id)
    assert gateway.ssid != CREDENTIALS["ssid"]


async def test_job_delivered_twice_writes_once(gateway, send_change, jobs):
    jobs.is_paused = True
    change_id = (await send_change()).json()["id"]
    await asyncio.gather(*(jobs.run(apply_wifi_change, change_id=change_id) for _ in range(2)))
    assert sum("maple1234" in str(write.values) for write in gateway.writes) == 1


async def test_only_one_change_is_pending(send_change, jobs):
    jobs.is_paused = True
    responses = await asyncio.gather(*(send_change() for _ in range(3)))
    assert count_statuses(responses, 202) == 1
    assert (409, "wifi_change_pending") in map(get_error, responses)


async def test_repeated_client_id_returns_the_finished_change(send_change, jobs):
    change_id = str(uuid4())
    await send_change(id=change_id)
    await jobs.wait_until_idle()
    assert (await send_change(id=change_id)).json()["status"] == "applied"
