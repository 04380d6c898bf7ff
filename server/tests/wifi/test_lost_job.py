import kombu.exceptions

from trellis.wifi.tasks import REQUEUE_INTERVAL, requeue_wifi_changes

CREDENTIALS = {"ssid": "Renamed", "password": "new-password-1"}


async def test_change_whose_enqueue_failed_is_applied_by_the_sweep(home, jobs, clock, monkeypatch):
    async def refuse_job(*_, **__):
        raise kombu.exceptions.OperationalError

    with monkeypatch.context() as patch:
        patch.setattr(jobs, "enqueue", refuse_job)
        change = await home.send("POST", "/wifi/changes", CREDENTIALS)
    clock.advance(REQUEUE_INTERVAL)
    await jobs.run(requeue_wifi_changes)
    await jobs.wait_until_idle()

    assert (await home.send("GET", f"/wifi/changes/{change['id']}"))["status"] == "applied"
    assert home.gateway.ssid == CREDENTIALS["ssid"]
