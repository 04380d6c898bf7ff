from datetime import timedelta
from uuid import UUID

import pytest

from dev.polling import wait_until
from dev.simulator import CapabilitySet, CommandOutcome
from tests.gateway.results import EXTENDER_MAC
from tests.support.sync import wait_for_sync
from tests.support.tuning import build_change
from tests.sync.rows import reconnect_gateway
from trellis.locations.gateway_writes import mark_unconfirmed
from trellis.locations.models import GatewaySetting
from trellis.tuning.context import store_change
from trellis.tuning.models import TuningOutcome
from trellis.tuning.tasks import delete_expired_tuning_changes

OFF = {"isEnabled": False}


async def add_change(home, age, outcome=TuningOutcome.IMPROVED):
    created_at = home.runtime.clock.now() - age
    change = build_change(0, outcome, location_id=UUID(home.location_id), created_at=created_at)
    await store_change(home.runtime, change)
    return str(change.id)


async def put_tuning(home, body):
    response = await home.client.put(f"{home.path}/tuning", json=body)
    return response.status_code, response.json().get("code")


async def test_tuning_is_on_by_default(home):
    assert (await home.send("GET", "/tuning"))["isEnabled"]


async def test_turning_off_restores_automatic_channels(tuned):
    tuned.add_neighbor(6)
    await tuned.run_review()
    assert not tuned.get_radio().is_auto_channel

    await tuned.home.send("PUT", "/tuning", OFF)

    assert tuned.get_radio().is_auto_channel


async def test_nothing_is_scanned_or_changed_while_off(tuned):
    await tuned.home.send("PUT", "/tuning", {"isEnabled": True})
    await tuned.home.send("PUT", "/tuning", OFF)
    tuned.gateway.writes.clear()
    tuned.add_neighbor(6)

    await tuned.run_review()

    assert tuned.gateway.writes == []


async def test_turning_on_tunes_at_once(tuned):
    await tuned.home.send("PUT", "/tuning", OFF)
    tuned.add_neighbor(6)

    await tuned.home.send("PUT", "/tuning", {"isEnabled": True})
    await tuned.run_due_reviews()

    assert tuned.get_radio().channel != 6


async def test_extender_that_returns_later_gets_automatic_channels(mesh, runtime):
    mesh.add_neighbor(6)
    await mesh.run_review()
    mesh.gateway.home.unplug_extender(EXTENDER_MAC)
    await mesh.home.send("PUT", "/tuning", OFF)
    assert not mesh.get_radio(EXTENDER_MAC).is_auto_channel

    mesh.gateway.home.plug_in_extender(EXTENDER_MAC)
    await reconnect_gateway(runtime, mesh.gateway, mesh.gateway.drop_connection)

    assert await wait_until(lambda: mesh.get_radio(EXTENDER_MAC).is_auto_channel)


async def test_switch_is_read_only_while_the_gateway_is_disconnected(tuned):
    tuned.gateway.set_controller_reachable(False)
    await wait_for_sync()

    assert await put_tuning(tuned.home, OFF) == (409, "gateway_offline")


async def test_gateway_that_returns_gets_an_unconfirmed_restore(tuned, runtime):
    await tuned.home.send("PUT", "/tuning", OFF)
    tuned.gateway.set_controller_reachable(False)
    await wait_for_sync()
    tuned.get_radio().is_auto_channel = False
    async with runtime.database.transaction() as session:
        await mark_unconfirmed(session, UUID(tuned.home.location_id), GatewaySetting.CHANNELS)

    tuned.gateway.set_controller_reachable(True)

    assert await wait_until(lambda: tuned.get_radio().is_auto_channel)


async def test_refusal_leaves_tuning_on(home):
    home.gateway.behavior.channel_selection = CommandOutcome.REFUSE

    assert await put_tuning(home, OFF) == (502, "gateway_refused")
    assert (await home.send("GET", "/tuning"))["isEnabled"]


@pytest.mark.parametrize("capability_set", [CapabilitySet.GATEWAY_ONLY])
async def test_gateway_without_the_capability_has_no_switch(home):
    status = await home.send("GET", "/tuning")

    assert (status["canTuneChannels"], status["canSteerDevices"]) == (False, False)
    assert await put_tuning(home, OFF) == (409, "tuning_unsupported")


async def test_changes_are_paged_newest_first(home):
    ids = [await add_change(home, timedelta(hours=hours)) for hours in range(23)]

    first_page = await home.send("GET", "/tuning/changes")
    second_page = await home.send("GET", f"/tuning/changes?cursor={first_page['nextCursor']}")

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == ids
    assert second_page["nextCursor"] is None


async def test_status_counts_the_applied_changes_of_a_week(home):
    await add_change(home, timedelta(days=6))
    await add_change(home, timedelta(days=8))
    await add_change(home, timedelta(days=1), TuningOutcome.REFUSED)

    assert (await home.send("GET", "/tuning"))["recentChangeCount"] == 1


async def test_dashboard_shows_the_latest_change(home):
    latest_id = await add_change(home, timedelta(hours=1))
    await add_change(home, timedelta(hours=2))

    assert (await home.send("GET", "/dashboard"))["latestTuningChange"]["id"] == latest_id


@pytest.mark.parametrize(("age_days", "is_kept"), [(89, True), (91, False)])
async def test_changes_are_kept_for_90_days(tuned, jobs, age_days, is_kept):
    await add_change(tuned.home, timedelta(days=age_days))

    await jobs.run(delete_expired_tuning_changes)

    assert bool(await tuned.list_changes()) is is_kept
    assert bool((await tuned.home.send("GET", "/dashboard"))["latestTuningChange"]) is is_kept


async def test_release_restores_automatic_channels(tuned):
    tuned.add_neighbor(6)
    await tuned.run_review()

    await tuned.home.send("DELETE", "")
    await wait_for_sync()

    assert tuned.get_radio().is_auto_channel
