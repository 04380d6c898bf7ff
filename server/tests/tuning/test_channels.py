import asyncio
from uuid import UUID

import pytest

from dev.polling import wait_until
from dev.simulator import CapabilitySet, CommandOutcome, Fault, FaultKind
from tests.gateway.results import EXTENDER_MAC
from tests.support.tuning import TunedHome
from tests.sync.rows import reconnect_gateway
from trellis.speed_tests.lifecycle import build_test
from trellis.speed_tests.models import SpeedTestKind
from trellis.tuning.tasks import run_tuning_review

SELECTION = "ChannelSelectionRequest"


async def test_lasting_interference_moves_the_radio_unprompted(
    create_home, override_settings, jobs, clock
):
    override_settings(airtime_interval_seconds=0.05)
    tuned = TunedHome(await create_home(), jobs, clock)
    tuned.add_neighbor(6)

    async def has_moved():
        await tuned.run_due_reviews()
        return tuned.get_radio().channel != 6

    assert await wait_until(has_moved)


@pytest.mark.parametrize(
    "capability_set", [CapabilitySet.ALL_CAPABILITIES, CapabilitySet.RETIRED_NAMES]
)
async def test_change_is_listed_with_its_values(tuned):
    tuned.add_neighbor(6, load=0.7)
    tuned.add_neighbor(1, load=0.4)
    tuned.add_neighbor(11, load=0.2)
    await tuned.run_review()

    await tuned.run_due_reviews(seconds=31)

    [change] = await tuned.list_changes()
    expected = {"previousChannel": 6, "channel": 11, "valueBefore": 70, "valueAfter": 20}
    assert change.items() >= (expected | {"outcome": "improved"}).items()


async def test_nodes_move_to_different_channels(mesh):
    mesh.add_neighbor(6)

    await mesh.run_review()

    assert {mesh.get_radio().channel, mesh.get_radio(EXTENDER_MAC).channel} == {1, 11}


@pytest.mark.parametrize("capability_set", [CapabilitySet.RETIRED_NAMES])
async def test_older_firmware_moves_only_the_gateway(mesh):
    mesh.add_neighbor(6)

    await mesh.run_review()

    assert (len(await mesh.list_changes()), mesh.get_radio(EXTENDER_MAC).channel) == (1, 6)


@pytest.mark.parametrize("capability_set", [CapabilitySet.GATEWAY_ONLY])
async def test_gateway_without_the_capability_is_left_alone(tuned):
    tuned.add_neighbor(6)

    await tuned.run_review()

    assert tuned.gateway.writes == []


async def test_worse_change_is_undone_after_the_minimum_interval(tuned):
    tuned.add_neighbor(6, load=0.4)
    await tuned.run_review()
    new_channel = tuned.get_radio().channel
    tuned.add_neighbor(new_channel, load=0.8)

    await tuned.run_due_reviews(seconds=31)
    await tuned.run_review()
    assert tuned.get_radio().channel == new_channel
    await tuned.run_due_reviews(minutes=10)

    assert tuned.get_radio().channel == 6
    changes = [(change["kind"], change["outcome"]) for change in await tuned.list_changes()]
    assert changes == [("undo", "checking"), ("channel", "worse")]


@pytest.mark.parametrize(
    ("behavior", "expected"),
    [(CommandOutcome.REFUSE, "refused"), (CommandOutcome.IGNORE, "not_applied")],
)
async def test_failed_change_is_recorded_and_not_repeated(tuned, behavior, expected):
    tuned.gateway.behavior.channel_selection = behavior
    tuned.add_neighbor(6)
    await tuned.run_review()

    for _ in range(5):
        await tuned.run_due_reviews(minutes=4)
        await tuned.run_review()

    assert (await tuned.list_outcomes(), tuned.count_commands(SELECTION)) == ([expected], 1)


async def test_change_without_an_answer_is_read_back(tuned, runtime):
    tuned.add_neighbor(6)
    tuned.gateway.inject_fault(Fault(FaultKind.IGNORE, match=SELECTION))
    review = asyncio.create_task(tuned.run_review())
    await wait_until(lambda: tuned.count_commands(SELECTION))
    await reconnect_gateway(runtime, tuned.gateway, tuned.gateway.drop_connection)
    await review
    await tuned.run_due_reviews(seconds=61)
    assert await tuned.list_outcomes() == ["not_applied"]


async def test_late_check_claims_no_result(tuned):
    tuned.add_neighbor(6)
    await tuned.run_review()

    await tuned.run_due_reviews(minutes=6)

    assert await tuned.list_outcomes() == ["unknown"]


async def test_review_waits_for_a_speed_test(tuned, runtime, clock):
    async with runtime.database.transaction() as session:
        session.add(build_test(UUID(tuned.home.location_id), SpeedTestKind.WIFI, clock.now()))
    tuned.add_neighbor(6)

    await tuned.run_review()
    assert tuned.gateway.writes == []
    await tuned.run_due_reviews(seconds=61)

    assert tuned.get_radio().channel != 6


async def test_review_of_a_dead_worker_runs_again(tuned, jobs):
    tuned.add_neighbor(6)
    jobs.is_paused = True
    await tuned.run_review()
    jobs.is_paused = False

    await tuned.run_review()
    assert tuned.gateway.writes == []
    await tuned.run_due_reviews(minutes=4)

    assert tuned.get_radio().channel != 6


async def test_reviews_beyond_the_concurrency_limit_wait(tuned, mesh, jobs, override_settings):
    override_settings(max_concurrent_tuning_reviews=1)
    jobs.is_paused = True

    await tuned.run_review()
    await mesh.run_review()

    assert [name for name, _ in jobs.enqueued].count(run_tuning_review.name) == 1
