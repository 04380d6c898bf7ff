from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.polling import wait_until
from dev.simulator import CapabilitySet, Fault, FaultKind
from tests.support.homes import for_each_capability_set
from tests.support.responses import get_error
from tests.support.wifi import (
    change_guest_network,
    get_guest_network,
    list_guest_credentials,
    run_change,
)
from tests.sync.rows import reconnect_gateway
from trellis.equipment.models import Equipment
from trellis.wifi.changes import CHANGE_TIMEOUT
from trellis.wifi.tasks import end_guest_networks


@pytest.fixture
async def guest(home):
    return await change_guest_network(home, isEnabled=True, ssid="Visitors")


@pytest.fixture
def end_time(clock):
    return (clock.now() + timedelta(hours=2)).isoformat()


async def send_guest_change(home, **fields):
    return await home.client.post(f"{home.path}/wifi/guest-changes", json=fields)


async def test_starts_off_with_a_suggested_name(home):
    guest = await get_guest_network(home)
    assert (guest["isEnabled"], guest["ssid"]) == (False, f"{home.ssid} Guest")


@for_each_capability_set
async def test_turning_on_broadcasts_a_generated_password(home, guest):
    assert list_guest_credentials(home) == [("Visitors", guest["password"])]
    assert home.ssid in [network.ssid for network in home.gateway.get_networks()]


@for_each_capability_set
async def test_turning_off_stops_the_network(home, guest):
    await change_guest_network(home, isEnabled=False)
    assert list_guest_credentials(home) == []


async def test_details_are_kept_while_it_is_off(home, guest):
    await change_guest_network(home, isEnabled=False)
    assert await change_guest_network(home, isEnabled=True) == guest


@for_each_capability_set
async def test_rename_leaves_one_guest_network(home, guest):
    await change_guest_network(home, ssid="Friends")
    assert list_guest_credentials(home) == [("Friends", guest["password"])]


async def test_rename_while_off_writes_nothing(home):
    guest = await change_guest_network(home, ssid="Friends")
    assert (guest["ssid"], home.gateway.writes) == ("Friends", [])


async def test_regenerated_password_replaces_the_old_one(home, guest):
    password = (await change_guest_network(home, regeneratePassword=True))["password"]
    assert password != guest["password"]
    assert list_guest_credentials(home) == [("Visitors", password)]


async def test_is_isolated_when_the_gateway_confirms_it(guest):
    assert guest["isIsolated"] is True


async def test_is_not_isolated_when_the_gateway_refuses_isolation(home):
    home.gateway.behavior.isolates_guests = False
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, match="IsolationEnable", writes_only=True))
    assert (await change_guest_network(home, isEnabled=True))["isIsolated"] is False


async def test_guest_cannot_take_the_primary_name(home):
    assert get_error(await send_guest_change(home, ssid=home.ssid)) == (409, "ssid_in_use")


async def test_primary_cannot_take_the_guest_name(home, guest):
    body = {"ssid": guest["ssid"], "password": home.password}
    response = await home.client.post(f"{home.path}/wifi/changes", json=body)
    assert get_error(response) == (409, "ssid_in_use")


@for_each_capability_set
async def test_primary_rename_leaves_the_guest_network_alone(home, guest):
    await run_change(home, "changes", ssid="Renamed", password=home.password)
    home.ssid = "Renamed"
    assert list_guest_credentials(home) == [("Visitors", guest["password"])]


async def test_gateway_without_support_has_no_guest_network(runtime, home):
    async with runtime.database.transaction() as session:
        await session.execute(update(Equipment).values(capabilities={"has_guest_network": False}))
    assert await get_guest_network(home) is None
    response = await send_guest_change(home, isEnabled=True)
    assert get_error(response) == (409, "guest_network_unsupported")


async def test_turning_off_spares_a_primary_network_with_the_name_of_a_failed_change(
    create_home, jobs, clock
):
    # This firmware gives its networks no type, so only the name tells them apart.
    home = await create_home(capability_set=CapabilitySet.RETIRED_NAMES)
    await change_guest_network(home, isEnabled=True, ssid="Visitors")
    jobs.is_paused = True
    await send_guest_change(home, ssid="Friends")
    clock.advance(CHANGE_TIMEOUT)
    jobs.is_paused = False
    await run_change(home, "changes", ssid="Friends", password=home.password)

    await change_guest_network(home, isEnabled=False)

    assert "Friends" in [network.ssid for network in home.gateway.get_networks()]


async def test_refused_change_changes_nothing(home, guest):
    home.gateway.behavior.failing_ssid_step = "Add"
    assert (await run_change(home, "guest-changes", ssid="Friends"))["status"] == "failed"
    await home.wait_until_synchronized()
    assert await get_guest_network(home) == guest
    assert list_guest_credentials(home) == [("Visitors", guest["password"])]


@for_each_capability_set
async def test_network_that_started_after_the_deadline_is_stopped(home, clock, jobs):
    home.gateway.inject_fault(Fault(FaultKind.DELAY, writes_only=True))
    await send_guest_change(home, isEnabled=True)
    await wait_until(lambda: home.gateway.writes)
    clock.advance(timedelta(seconds=60))
    home.gateway.clear_faults()
    await jobs.wait_until_idle()
    await home.wait_until_synchronized()
    assert list_guest_credentials(home) == []


async def test_end_time_in_the_past_is_refused(home, guest, clock):
    response = await send_guest_change(home, endsAt=clock.now().isoformat())
    assert get_error(response) == (422, "end_time_passed")


async def test_setting_an_end_time_disconnects_no_guest(home, guest, end_time):
    home.gateway.writes.clear()
    await change_guest_network(home, endsAt=end_time)
    assert home.gateway.writes == []


async def test_rename_keeps_the_end_time(home, end_time):
    guest = await change_guest_network(home, isEnabled=True, endsAt=end_time)
    assert (await change_guest_network(home, ssid="Friends"))["endsAt"] == guest["endsAt"]


async def test_turning_off_clears_the_end_time(home, end_time):
    await change_guest_network(home, isEnabled=True, endsAt=end_time)
    assert (await change_guest_network(home, isEnabled=False))["endsAt"] is None


async def test_end_time_can_be_removed(home, end_time):
    await change_guest_network(home, isEnabled=True, endsAt=end_time)
    assert (await change_guest_network(home, endsAt=None))["endsAt"] is None


@pytest.mark.parametrize(("elapsed_minutes", "is_enabled"), [(119, True), (120, False)])
async def test_turns_off_at_its_end_time(home, end_time, clock, jobs, elapsed_minutes, is_enabled):
    await change_guest_network(home, isEnabled=True, endsAt=end_time)
    clock.advance(timedelta(minutes=elapsed_minutes))
    await jobs.run(end_guest_networks)
    await home.wait_until_synchronized()
    assert (await get_guest_network(home))["isEnabled"] is is_enabled
    assert bool(list_guest_credentials(home)) is is_enabled


async def test_end_time_that_passed_while_offline_applies_on_return(home, end_time, clock, jobs):
    await change_guest_network(home, isEnabled=True, endsAt=end_time)
    home.gateway.power_off()
    clock.advance(timedelta(hours=3))
    await jobs.run(end_guest_networks)
    home.gateway.power_on()
    await home.wait_until_synchronized()
    assert list_guest_credentials(home) == []


@for_each_capability_set
async def test_is_restored_after_a_factory_reset(runtime, home, guest):
    await reconnect_gateway(runtime, home.gateway, home.gateway.factory_reset)
    await home.wait_until_synchronized()
    assert list_guest_credentials(home) == [("Visitors", guest["password"])]


async def test_reboot_does_not_rewrite_the_password(runtime, home, guest):
    home.gateway.writes.clear()
    await reconnect_gateway(runtime, home.gateway, home.gateway.reboot)
    await home.wait_until_synchronized()
    assert guest["password"] not in str(home.gateway.writes)


@for_each_capability_set
async def test_moves_to_a_replacement_gateway(home, guest, gateway):
    await home.send("PUT", "/gateway", {"mac": gateway.config.mac, "serial": gateway.config.serial})
    await home.wait_until_synchronized()
    await wait_until(lambda: not list_guest_credentials(home))
    assert list_guest_credentials(home, gateway) == [("Visitors", guest["password"])]


@for_each_capability_set
async def test_is_removed_when_the_location_is_deleted(home, guest):
    await home.send("DELETE", "")
    assert await wait_until(lambda: list_guest_credentials(home) == [])
