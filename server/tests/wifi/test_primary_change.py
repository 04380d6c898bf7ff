from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from dev.polling import wait_until
from dev.simulator import Fault, FaultKind
from tests.support.homes import for_each_capability_set
from tests.support.responses import get_error
from tests.support.setup import start_setup
from tests.support.wifi import run_change
from trellis.locations.gateway_writes import mark_unconfirmed
from trellis.locations.models import GatewaySetting
from trellis.wifi.models import WifiChange
from trellis.wifi.tasks import delete_old_wifi_changes

CREDENTIALS = {"ssid": "Home;Net", "password": "maple1234"}


async def get_stored_credentials(home):
    wifi = await home.send("GET", "/wifi")
    return wifi["ssid"], wifi["password"]


async def test_admin_reads_the_name_and_password(home, add_admin):
    wifi = (await (await add_admin(home)).get(f"{home.path}/wifi")).json()
    assert (wifi["ssid"], wifi["password"]) == (home.ssid, home.password)


async def test_response_with_passwords_is_not_cacheable(home):
    response = await home.client.get(f"{home.path}/wifi")
    assert response.headers["Cache-Control"] == "no-store"


async def test_location_in_setup_cannot_skip_to_a_change(user):
    path = (await start_setup(user)).replace("/setup", "/wifi/changes")
    assert get_error(await user.post(path, json=CREDENTIALS)) == (409, "setup_step_skipped")


@for_each_capability_set
@pytest.mark.parametrize("ssid", ["Maple Street Wi-Fi", "🏠" * 8, " Home "])
async def test_change_reaches_the_gateway_and_the_database(home, ssid):
    await run_change(home, "changes", ssid=ssid, password="it's2good4")
    assert (home.gateway.ssid, home.gateway.passphrase) == (ssid, "it's2good4")
    assert await get_stored_credentials(home) == (ssid, "it's2good4")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("ssid", "Net\nx=1"),
        ("password", "crème2048"),
    ],
)
async def test_invalid_input_never_reaches_the_gateway(home, field, value):
    body = CREDENTIALS | {field: value}
    response = await home.client.post(f"{home.path}/wifi/changes", json=body)
    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
    assert home.gateway.writes == []


async def test_mesh_that_answers_after_59_seconds_ends_on_the_new_details(
    home, clock, jobs, override_settings
):
    # A change that used the timeout of ordinary writes would fail at once.
    override_settings(gateway_timeout_seconds=0.001)
    home.gateway.inject_fault(Fault(FaultKind.DELAY, match="SetSSID", writes_only=True))
    await home.send("POST", "/wifi/changes", CREDENTIALS)
    await wait_until(lambda: home.gateway.writes)
    clock.advance(timedelta(seconds=59))
    home.gateway.clear_faults()
    await jobs.wait_until_idle()
    assert await get_stored_credentials(home) == ("Home;Net", "maple1234")
    assert (home.gateway.ssid, home.gateway.passphrase) == ("Home;Net", "maple1234")


@pytest.mark.parametrize("step", ["Add", "Remove"])
async def test_rename_that_fails_half_way_keeps_the_old_network(home, step):
    home.gateway.behavior.failing_ssid_step = step
    change = await run_change(home, "changes", **CREDENTIALS)
    assert (change["status"], change["failure"]) == ("failed", "gateway_refused")
    assert (home.gateway.ssid, home.gateway.passphrase) == (home.ssid, home.password)
    assert await get_stored_credentials(home) == (home.ssid, home.password)


async def test_change_answered_after_its_deadline_is_reverted(home, clock, jobs):
    home.gateway.inject_fault(Fault(FaultKind.DELAY, match="SetSSID", writes_only=True))
    await home.send("POST", "/wifi/changes", CREDENTIALS)
    await wait_until(lambda: home.gateway.writes)
    clock.advance(timedelta(seconds=60))
    home.gateway.clear_faults()
    await jobs.wait_until_idle()
    await home.wait_until_synchronized()
    assert (home.gateway.ssid, home.gateway.passphrase) == (home.ssid, home.password)


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (31, 404)])
async def test_finished_change_is_kept_for_30_days(home, clock, jobs, age_days, expected_status):
    change = await run_change(home, "changes", **CREDENTIALS)
    clock.advance(timedelta(days=age_days))
    await jobs.run(delete_old_wifi_changes)
    response = await home.client.get(f"{home.path}/wifi/changes/{change['id']}")
    assert response.status_code == expected_status


async def test_change_of_another_location_is_not_found(home, create_home):
    change = await run_change(home, "changes", **CREDENTIALS)
    other_home = await create_home()
    response = await other_home.client.get(f"{other_home.path}/wifi/changes/{change['id']}")
    assert get_error(response) == (404, "wifi_change_not_found")


async def test_id_of_a_different_change_is_refused(home):
    change = await run_change(home, "changes", **CREDENTIALS)
    body = CREDENTIALS | {"id": change["id"], "ssid": "Oak"}
    response = await home.client.post(f"{home.path}/wifi/changes", json=body)
    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize("failing_step", [None, "Add"])
async def test_finished_change_keeps_no_password(home, runtime, failing_step):
    home.gateway.behavior.failing_ssid_step = failing_step
    await run_change(home, "changes", **CREDENTIALS)
    async with runtime.database.read() as session:
        assert set(await session.scalars(select(WifiChange.encrypted_password))) == {None}


async def test_old_change_is_kept_while_a_restore_needs_its_name(home, runtime, clock, jobs):
    change = await run_change(home, "changes", **CREDENTIALS)
    home.gateway.power_off()
    async with runtime.database.transaction() as session:
        await mark_unconfirmed(session, UUID(home.location_id), GatewaySetting.WIFI)
    clock.advance(timedelta(days=31))
    await jobs.run(delete_old_wifi_changes)
    assert (await home.client.get(f"{home.path}/wifi/changes/{change['id']}")).status_code == 200
