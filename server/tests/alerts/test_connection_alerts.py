import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import func, select, text

from dev.polling import wait_until
from tests.support.alerts import AlertDriver
from tests.support.equipment import build_label
from tests.support.heartbeats import expire_heartbeats
from tests.support.server import run_api_server
from tests.support.sync import suspend_sync
from tests.sync.rows import wait_for_equipment
from trellis.alerts.evaluation import evaluate_due_locations, evaluate_location
from trellis.alerts.models import Disconnection
from trellis.locations.service import lock_location_if_present
from trellis.sync.tasks import evaluate_alert_rules

IS_BLOCKING_QUERY = text(
    "SELECT true FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
async def offline_driver(driver):
    await driver.power_off()
    await driver.advance(minutes=2)
    return driver


async def test_no_alert_before_two_minutes_offline(driver):
    await driver.power_off()
    await driver.advance(seconds=119)
    assert await driver.list_alerts() == []


async def test_gateway_offline_for_two_minutes_opens_a_critical_alert(driver):
    await driver.power_off()
    await driver.advance(seconds=60)
    await driver.advance(seconds=60)
    [alert] = await driver.list_alerts()
    assert (alert["rule"], alert["severity"]) == ("gateway_offline", "critical")


async def test_offline_alert_resolves_when_the_gateway_returns(offline_driver):
    await offline_driver.power_on()
    assert await offline_driver.list_rules("resolved") == ["gateway_offline"]


async def test_long_outage_sends_one_mail(offline_driver, mailbox):
    await offline_driver.advance(hours=5)
    assert [mail.subject for mail in mailbox.messages] == ["Maple Street: Your gateway is offline"]


async def test_concurrent_evaluations_open_one_alert(runtime, server, clock, driver, mailbox):
    await driver.power_off()
    clock.advance(timedelta(minutes=2))
    await server.app.state.sync.run_sweep()
    location_id = UUID(driver.home.location_id)
    await asyncio.gather(*(evaluate_location(runtime, location_id) for _ in range(6)))
    await asyncio.gather(*(driver.advance() for _ in range(3)))
    assert (len(await driver.list_alerts()), len(mailbox.messages)) == (1, 1)


async def test_due_check_of_a_locked_location_runs_once_the_lock_is_released(
    runtime, server, clock, driver
):
    await driver.power_off()
    clock.advance(timedelta(minutes=2))
    await server.app.state.sync.run_sweep()
    async with runtime.database.transaction() as session:
        await lock_location_if_present(session, UUID(driver.home.location_id))
        evaluation = asyncio.create_task(evaluate_due_locations(runtime))
        await wait_until(lambda: session.scalar(IS_BLOCKING_QUERY))
    await evaluation
    assert await driver.list_rules() == ["gateway_offline"]


async def test_four_disconnections_open_no_alert(driver):
    await driver.flap(4)
    assert await driver.list_alerts() == []


@pytest.mark.parametrize(
    ("interval_seconds", "expected_rules"), [(149, ["gateway_unstable"]), (151, [])]
)
async def test_five_disconnections_count_only_within_ten_minutes(
    driver, interval_seconds, expected_rules
):
    await driver.flap(5, interval_seconds)

    assert await driver.list_rules() == expected_rules


async def test_further_flaps_give_one_alert_and_one_mail(driver, mailbox):
    await driver.flap(12, interval_seconds=60)
    assert await driver.list_rules() == ["gateway_unstable"]
    assert await driver.list_rules("resolved") == []
    assert len(mailbox.messages) == 1


async def test_flap_alert_charts_the_disconnections(driver):
    await driver.flap(5)
    points = (await driver.get_detail())["evidence"]["points"]
    assert sum(point["value"] for point in points) == 5


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, "open"), (600, "resolved")])
async def test_flap_alert_resolves_after_ten_stable_minutes(driver, seconds, expected_status):
    await driver.flap(5, interval_seconds=0)

    await driver.advance(seconds=seconds)

    assert await driver.list_rules(expected_status) == ["gateway_unstable"]


async def test_outage_followed_by_flaps_is_one_alert_and_one_mail(offline_driver, mailbox):
    await offline_driver.power_on()
    await offline_driver.flap(6)
    assert await offline_driver.list_rules() == ["gateway_unstable"]
    assert await offline_driver.list_rules("resolved") == []
    assert len(mailbox.messages) == 1


async def test_flaps_that_end_in_an_outage_stay_one_alert(driver):
    await driver.flap(5)
    await driver.power_off()
    await driver.advance(minutes=15)
    assert await driver.list_rules() == ["gateway_offline"]
    assert await driver.list_rules("resolved") == []


async def test_server_restart_gives_no_alert(runtime, settings, clock, server, create_home):
    async with run_api_server(settings, clock) as stopping_server:
        home = await create_home(server=stopping_server)
    home.client.base_url = server.url
    driver = AlertDriver(home, server, clock)
    await driver.advance(seconds=100)
    home.gateway.set_url(
        home.gateway.config.url.replace(stopping_server.websocket_url, server.websocket_url)
    )
    await wait_for_equipment(runtime, home.gateway, lambda row: row.connection_id is not None)
    await driver.advance(minutes=5)
    assert await driver.list_alerts() == await driver.list_alerts("resolved") == []
    async with runtime.database.read() as session:
        assert await session.scalar(select(func.count()).select_from(Disconnection)) == 0


async def test_time_of_the_servers_downtime_opens_no_alert(runtime, clock, driver):
    await driver.power_off()
    await driver.advance(seconds=40)
    async with suspend_sync():
        await expire_heartbeats(runtime)
        clock.advance(timedelta(minutes=30))
        await evaluate_alert_rules.run(runtime)
    await driver.advance()
    await driver.advance(seconds=100)
    assert await driver.list_alerts() == []


async def test_disconnections_during_the_servers_downtime_do_not_count(runtime, driver):
    await driver.flap(4, interval_seconds=0)
    async with suspend_sync():
        await expire_heartbeats(runtime)
    await driver.advance()
    await driver.flap(1, interval_seconds=150)
    assert await driver.list_alerts() == []


async def test_outage_after_a_marked_flap_alert_is_announced(driver, mailbox):
    await driver.flap(5)
    await driver.mark_resolved()
    await driver.power_off()
    await driver.advance(minutes=2)
    assert await driver.list_rules() == ["gateway_offline"]
    assert mailbox.messages[0].subject == "Maple Street: Your gateway is offline"


async def test_marked_flap_alert_stays_resolved_through_further_flaps(driver):
    await driver.flap(5)
    await driver.mark_resolved()
    await driver.flap(2)
    assert await driver.list_alerts() == []


async def test_outage_that_recurs_at_once_is_unread_again_without_a_mail(offline_driver, mailbox):
    alert = await offline_driver.get_detail()
    await offline_driver.home.send("POST", f"/alerts/{alert['id']}/read")
    await offline_driver.power_on()
    await offline_driver.power_off()
    await offline_driver.advance(minutes=2)
    [reopened] = await offline_driver.list_alerts()
    assert (reopened["id"], reopened["isRead"], len(mailbox.messages)) == (alert["id"], False, 1)


async def test_connected_replacement_resolves_the_offline_alert(offline_driver, home, gateway):
    await home.send("PUT", "/gateway", build_label(gateway.config))
    await offline_driver.advance()
    assert await offline_driver.list_alerts() == []
