import pytest
from sqlalchemy import update

from dev.polling import wait_until
from dev.simulator import Fault, FaultKind
from tests.support.homes import for_each_capability_set
from tests.support.sync import get_session, run_poll
from tests.support.timeouts import time_out_writes
from tests.sync.rows import (
    load_equipment,
    load_location,
    reconnect_gateway,
    wait_for_equipment,
)
from trellis.equipment.models import Equipment
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.state import NetworkState
from trellis.gateway.wifi import WifiCredentials, apply_wifi_credentials
from trellis.locations.gateway_writes import hold_lease
from trellis.locations.models import GatewaySetting
from trellis.sync.context import load_context
from trellis.sync.state_steps import detect_ssid_mismatch


async def request_pause(home, device):
    return await home.client.post(f"{home.path}/devices/{device['id']}/pause", json={})


def list_passphrase_writes(home):
    return [write for write in home.gateway.writes if home.password in str(write.values)]


@for_each_capability_set
async def test_factory_reset_restores_wifi_pauses_and_time_zone(runtime, home, paused_mac):
    gateway = home.gateway
    time_zone = gateway.time_zone
    await reconnect_gateway(runtime, gateway, gateway.factory_reset)
    await home.wait_until_synchronized()
    assert (gateway.ssid, gateway.passphrase) == (home.ssid, home.password)
    assert gateway.time_zone == time_zone
    assert not gateway.has_internet_access(paused_mac)


@for_each_capability_set
async def test_reboot_does_not_rewrite_the_passphrase(runtime, home):
    await reconnect_gateway(runtime, home.gateway, home.gateway.reboot)
    await home.wait_until_synchronized()
    assert list_passphrase_writes(home) == []


async def test_reconnect_restores_a_pause_lifted_on_the_gateway(runtime, home, paused_mac):
    for path in home.gateway.get_values("Device.Hosts.AccessControl.*.Enable"):
        home.gateway.set_value(path, "false")
    await reconnect_gateway(runtime, home.gateway, home.gateway.drop_connection)
    await home.wait_until_synchronized()
    assert not home.gateway.has_internet_access(paused_mac)


@for_each_capability_set
async def test_restores_an_ssid_changed_elsewhere(runtime, home):
    equipment = await load_equipment(runtime, home.gateway)
    await apply_wifi_credentials(
        runtime.usp.create_client(equipment.endpoint_id, 20),
        Capabilities.model_validate(equipment.capabilities),
        WifiCredentials("Renamed", "another password"),
    )
    await run_poll(home.gateway)
    await home.wait_until_synchronized()
    assert (home.gateway.ssid, home.gateway.passphrase) == (home.ssid, home.password)


@pytest.mark.parametrize("is_routed", [False, True])
async def test_reverts_a_pause_that_is_applied_after_the_restore(
    create_home, second_server, settings, is_routed
):
    home = await create_home(server=second_server if is_routed else None)
    home.gateway.inject_fault(Fault(FaultKind.REORDER, writes_only=True, count=1))
    with time_out_writes(settings):
        assert (await request_pause(home, home.devices[0])).status_code == 504
    await home.wait_until_synchronized()

    home.gateway.clear_faults()
    await home.wait_until_synchronized()
    assert home.gateway.has_internet_access(home.devices[0]["mac"])


async def test_refused_time_zone_does_not_block_the_access_policy(runtime, home, paused_mac):
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True, match="Device.Time."))
    await reconnect_gateway(runtime, home.gateway, home.gateway.factory_reset)
    assert await wait_until(lambda: not home.gateway.has_internet_access(paused_mac))


async def test_completes_the_pending_release_of_a_connected_gateway(runtime, home, paused_mac):
    async with runtime.database.transaction() as session:
        await session.execute(update(Equipment).values(location_id=None, is_release_pending=True))
    await wait_for_equipment(runtime, home.gateway, lambda row: not row.is_release_pending)
    assert home.gateway.has_internet_access(paused_mac)


async def test_reading_during_a_rename_does_not_schedule_a_restore(runtime, home):
    equipment = await load_equipment(runtime, home.gateway)
    context = await load_context(runtime, get_session(home.gateway).gateway)
    async with hold_lease(runtime, equipment.location_id, GatewaySetting.WIFI) as lease:
        state = NetworkState(ssids=frozenset({"Renamed"}))
        await detect_ssid_mismatch(context, equipment.location_id, state)
        async with lease.commit():
            pass
    assert (await load_location(runtime, home)).unconfirmed_settings == []
