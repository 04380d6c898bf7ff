from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, insert, update

from tests.support.heartbeats import expire_heartbeats
from tests.support.server import run_api_server
from tests.support.sync import suspend_sync, wait_for_sync
from tests.sync.rows import load_equipment, load_location, wait_for_equipment, wait_for_location
from trellis.equipment.models import Equipment
from trellis.sync.heartbeat import HEARTBEAT_TIMEOUT
from trellis.sync.models import ApiProcess
from trellis.sync.presence import record_disconnection, release_process_connections

STALE_HEARTBEAT = func.now() - 2 * HEARTBEAT_TIMEOUT


@pytest.fixture
async def disconnected_home(home):
    home.gateway.power_off()
    await wait_for_sync()
    return home


@pytest.fixture
def get_status_after(runtime, clock, sync_service):
    async def advance_and_sweep(home, seconds):
        clock.advance(timedelta(seconds=seconds))
        await sync_service.run_sweep()
        return (await load_location(runtime, home)).status

    return advance_and_sweep


async def test_location_stays_online_through_a_short_disconnection(
    disconnected_home, get_status_after
):
    assert await get_status_after(disconnected_home, 29) == "online"


async def test_location_is_offline_after_30_seconds(disconnected_home, get_status_after):
    assert await get_status_after(disconnected_home, 30) == "offline"


async def test_location_past_the_sweep_limit_is_left_to_the_next_sweep(
    disconnected_home, get_status_after, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr("trellis.sync.presence.MAX_GATEWAYS_PER_SWEEP", 0)
        first_status = await get_status_after(disconnected_home, 30)

    assert (first_status, await get_status_after(disconnected_home, 0)) == ("online", "offline")


async def test_location_is_offline_since_the_disconnection(
    runtime, disconnected_home, get_status_after
):
    await get_status_after(disconnected_home, 30)
    equipment = await load_equipment(runtime, disconnected_home.gateway)
    location = await load_location(runtime, disconnected_home)
    assert location.offline_since == equipment.disconnected_at


async def test_phones_learn_that_the_location_is_offline(
    disconnected_home, get_status_after, listen_to_events
):
    events = await listen_to_events(disconnected_home.client)
    await get_status_after(disconnected_home, 30)
    assert await events.wait_for_topic("location")


async def test_location_is_online_when_its_gateway_returns(
    runtime, disconnected_home, get_status_after
):
    await get_status_after(disconnected_home, 30)
    disconnected_home.gateway.power_on()
    await wait_for_location(runtime, disconnected_home, lambda row: row.status == "online")
    assert (await load_location(runtime, disconnected_home)).offline_since is None


async def test_ignores_the_late_close_of_a_replaced_connection(runtime, clock, gateway):
    equipment = await load_equipment(runtime, gateway)
    await record_disconnection(runtime, equipment.id, uuid4(), clock.now())
    assert (await load_equipment(runtime, gateway)).connection_id == equipment.connection_id


async def test_gap_in_all_heartbeats_gives_120_seconds(
    runtime, sync_service, disconnected_home, get_status_after
):
    async with suspend_sync():
        await expire_heartbeats(runtime)
    await sync_service.run_sweep()
    assert await get_status_after(disconnected_home, 119) == "online"
    assert await get_status_after(disconnected_home, 1) == "offline"


async def test_killed_process_gives_its_gateways_120_seconds(
    runtime, sync_service, disconnected_home, get_status_after
):
    process_id = uuid4()
    async with suspend_sync(), runtime.database.transaction() as session:
        await session.execute(
            insert(ApiProcess).values(id=process_id, heartbeat_at=STALE_HEARTBEAT)
        )
        await session.execute(
            update(Equipment).values(
                connection_id=uuid4(), process_id=process_id, offline_due_at=None
            )
        )
    await sync_service.run_sweep()
    assert await get_status_after(disconnected_home, 119) == "online"
    assert await get_status_after(disconnected_home, 1) == "offline"


async def test_stopped_process_gives_its_gateways_120_seconds(
    settings, clock, create_home, get_status_after
):
    async with run_api_server(settings, clock) as stopping_server:
        home = await create_home(server=stopping_server)
    assert await get_status_after(home, 119) == "online"
    assert await get_status_after(home, 1) == "offline"


async def test_process_taken_for_dead_records_its_connections_again(
    runtime, clock, sync_service, gateway
):
    connection_id = (await load_equipment(runtime, gateway)).connection_id
    async with suspend_sync(), runtime.database.transaction() as session:
        await session.delete(await session.get_one(ApiProcess, sync_service.process_id))
        await release_process_connections(session, sync_service.process_id, clock.now())
    await wait_for_equipment(runtime, gateway, lambda row: row.connection_id is not None)
    assert (await load_equipment(runtime, gateway)).connection_id == connection_id
