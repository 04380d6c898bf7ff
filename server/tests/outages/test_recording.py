from datetime import datetime, timedelta

import pytest

from dev.equipment import connect_gateway
from tests.support.equipment import build_label
from tests.support.heartbeats import expire_heartbeats
from tests.support.homes import for_each_capability_set
from tests.support.server import run_api_server
from tests.support.sync import suspend_sync, wait_for_sync
from tests.sync.rows import wait_for_equipment, wait_for_location

ONE_HOUR = timedelta(hours=1)


async def list_outages(home):
    return (await home.send("GET", "/outages"))["items"]


def get_minutes(outage):
    started_at, ended_at = (datetime.fromisoformat(outage[key]) for key in ("startedAt", "endedAt"))
    return round((ended_at - started_at) / timedelta(minutes=1))


async def wait_for_connection(home):
    await wait_for_equipment(home.runtime, home.gateway, lambda row: row.connection_id)


async def wait_for_ended_outage(home):
    await wait_for_location(home.runtime, home, lambda location: location.status == "online")
    [outage] = await list_outages(home)
    return outage


@pytest.fixture
def advance_disconnected(clock, server):
    async def wait_and_advance(home, duration=ONE_HOUR):
        await wait_for_sync()
        clock.advance(duration)
        await server.app.state.sync.run_sweep()

    return wait_and_advance


@pytest.fixture
def simulate_downtime(runtime, clock, server):
    async def backdate_heartbeats(duration):
        async with suspend_sync():
            await expire_heartbeats(runtime, duration)
            clock.advance(duration)
        await server.app.state.sync.run_sweep()

    return backdate_heartbeats


@for_each_capability_set
async def test_power_cut_is_recorded_with_its_length(home, advance_disconnected):
    home.gateway.power_off()
    await advance_disconnected(home)
    home.gateway.power_on()
    outage = await wait_for_ended_outage(home)
    assert (outage["cause"], get_minutes(outage)) == ("power", 60)


async def test_line_fault_is_attributed_to_the_provider(home, clock, advance_disconnected):
    clock.advance(ONE_HOUR)
    home.gateway.set_coax(False)
    await advance_disconnected(home, timedelta(minutes=3))
    home.gateway.set_coax(True)
    assert (await wait_for_ended_outage(home))["cause"] == "provider"


async def test_restart_from_the_app_is_not_a_power_cut(home, advance_disconnected):
    await home.send("POST", "/gateway/restart")
    home.gateway.power_off()
    await advance_disconnected(home, timedelta(minutes=2))
    home.gateway.power_on()
    assert (await wait_for_ended_outage(home))["cause"] == "restart"


async def test_ongoing_outage_has_no_end(home, advance_disconnected):
    home.gateway.power_off()
    await advance_disconnected(home)
    assert [outage["endedAt"] for outage in await list_outages(home)] == [None]


async def test_replacement_ends_the_outage_without_a_cause(
    home, advance_disconnected, create_gateway
):
    home.gateway.power_off()
    await advance_disconnected(home)
    replacement = await create_gateway()
    await home.send("PUT", "/gateway", build_label(replacement.config))
    await connect_gateway(home.runtime, replacement)
    assert (await wait_for_ended_outage(home))["cause"] == "unknown"


async def test_short_disconnection_is_no_outage(home, advance_disconnected):
    home.gateway.power_off()
    await advance_disconnected(home, timedelta(seconds=10))
    home.gateway.power_on()
    await wait_for_connection(home)
    assert await list_outages(home) == []


async def test_server_restart_is_no_outage(
    settings, clock, server, create_home, advance_disconnected
):
    async with run_api_server(settings, clock) as stopping_server:
        home = await create_home(server=stopping_server)
    await advance_disconnected(home, timedelta(seconds=90))
    home.gateway.set_url(
        home.gateway.config.url.replace(stopping_server.websocket_url, server.websocket_url)
    )
    await wait_for_connection(home)
    assert await list_outages(home) == []


async def test_server_downtime_is_no_outage(home, simulate_downtime):
    home.gateway.set_controller_reachable(False)
    await wait_for_sync()
    await simulate_downtime(ONE_HOUR)
    home.gateway.set_controller_reachable(True)
    await wait_for_connection(home)
    assert await list_outages(home) == []


async def test_server_downtime_does_not_lengthen_an_outage(
    home, advance_disconnected, simulate_downtime
):
    home.gateway.set_coax(False)
    await advance_disconnected(home)
    await simulate_downtime(5 * ONE_HOUR)
    home.gateway.set_coax(True)
    assert get_minutes(await wait_for_ended_outage(home)) == 60


async def test_outage_includes_server_downtime_that_it_outlasts(
    home, advance_disconnected, simulate_downtime
):
    home.gateway.set_coax(False)
    await advance_disconnected(home)
    await simulate_downtime(ONE_HOUR)
    await advance_disconnected(home)
    home.gateway.set_coax(True)

    assert get_minutes(await wait_for_ended_outage(home)) == 180
