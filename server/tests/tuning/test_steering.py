import pytest

from dev.simulator import CommandOutcome
from tests.gateway.results import EXTENDER_MAC, HOST_MAC
from tests.support.sync import run_poll


async def add_host(mesh, signal_dbm=-82, extender_signal_dbm=-55):
    await mesh.home.add_client(HOST_MAC, host_name="Tablet", signal_dbm=signal_dbm)
    host = mesh.gateway.home.get_client(HOST_MAC)
    host.signal_dbm_by_node = {EXTENDER_MAC.lower(): extender_signal_dbm}
    return host


async def test_weak_host_is_moved_to_the_better_node(mesh):
    host = await add_host(mesh)
    await mesh.run_review()

    await mesh.run_due_reviews(seconds=31)

    [change] = await mesh.list_changes()
    expected = {"deviceName": "Tablet", "valueBefore": -82, "valueAfter": -55}
    assert change.items() >= (expected | {"outcome": "improved", "qualityBefore": "weak"}).items()
    assert host.node_mac == EXTENDER_MAC.lower()


async def test_host_that_stays_weak_is_moved_unprompted(mesh):
    host = await add_host(mesh)
    for _ in range(2):
        await run_poll(mesh.gateway)
    await mesh.run_due_reviews()
    assert host.node_mac == EXTENDER_MAC.lower()


@pytest.mark.parametrize(
    ("signal_dbm", "extender_signal_dbm"),
    [
        pytest.param(-70, -45, id="not weak"),
        pytest.param(-77, -69, id="small gain"),
        pytest.param(-88, -74, id="target is nearly weak"),
    ],
)
async def test_host_stays(mesh, signal_dbm, extender_signal_dbm):
    await add_host(mesh, signal_dbm, extender_signal_dbm)

    await mesh.run_review()

    assert mesh.count_commands("ClientSteer") == 0


async def test_extender_with_a_weak_link_takes_no_host(mesh):
    mesh.gateway.home.set_link_signal(EXTENDER_MAC, -80)
    await add_host(mesh)

    await mesh.run_review()

    assert mesh.count_commands("ClientSteer") == 0


@pytest.mark.parametrize(
    ("behavior", "expected"),
    [(CommandOutcome.REFUSE, "refused"), (CommandOutcome.IGNORE, "not_applied")],
)
async def test_failed_steering_is_recorded_and_not_repeated(mesh, behavior, expected):
    mesh.gateway.behavior.steering = behavior
    await add_host(mesh)
    await mesh.run_review()

    await mesh.run_due_reviews(seconds=31)
    await mesh.run_review()

    assert (await mesh.list_outcomes(), mesh.count_commands("ClientSteer")) == ([expected], 1)
