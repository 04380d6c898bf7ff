from tests.support.sync import wait_for_sync
from tests.sync.rows import wait_for_equipment


async def crowd_every_channel(tuned, load=0.7):
    for channel in (1, 6, 11):
        tuned.add_neighbor(channel, load)
    await tuned.run_review()


async def test_interference_on_every_channel_opens_an_alert(tuned):
    await crowd_every_channel(tuned)

    assert len(await tuned.list_interference_alerts()) == 1


async def test_fixed_interference_opens_no_alert(tuned):
    tuned.add_neighbor(6)
    await tuned.run_review()
    await tuned.run_due_reviews(seconds=31)

    assert await tuned.list_interference_alerts() == []


async def test_alert_resolves_when_the_neighbors_leave(tuned):
    await crowd_every_channel(tuned)
    tuned.gateway.home.neighbors.clear()

    await tuned.run_due_reviews(minutes=16)

    assert await tuned.list_interference_alerts() == []


async def test_alert_resolves_when_tuning_is_turned_off(tuned):
    await crowd_every_channel(tuned)

    await tuned.home.send("PUT", "/tuning", {"isEnabled": False})

    assert await tuned.list_interference_alerts() == []


async def test_moderate_interference_opens_no_alert(tuned):
    await crowd_every_channel(tuned, load=0.45)

    assert await tuned.list_interference_alerts() == []


async def test_interference_that_hovers_at_the_threshold_keeps_its_alert(tuned):
    await crowd_every_channel(tuned, load=0.52)

    await crowd_every_channel(tuned, load=0.48)

    assert len(await tuned.list_interference_alerts()) == 1


async def test_move_that_helps_too_little_keeps_the_alert(tuned):
    await crowd_every_channel(tuned, load=0.8)
    tuned.add_neighbor(11, load=0.6)
    await tuned.run_review()

    await tuned.run_due_reviews(seconds=31)

    assert await tuned.list_outcomes() == ["improved"]
    assert len(await tuned.list_interference_alerts()) == 1


async def test_alert_resolves_when_the_neighbors_left_during_an_outage(tuned, runtime):
    await crowd_every_channel(tuned)
    tuned.gateway.set_controller_reachable(False)
    await wait_for_sync()
    await tuned.run_due_reviews(minutes=16)
    tuned.gateway.home.neighbors.clear()
    tuned.gateway.set_controller_reachable(True)
    await wait_for_equipment(runtime, tuned.gateway, lambda row: row.connection_id is not None)

    await tuned.run_due_reviews(minutes=16)

    assert await tuned.list_interference_alerts() == []
