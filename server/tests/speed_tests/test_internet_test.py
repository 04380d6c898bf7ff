import asyncio
from datetime import timedelta
from uuid import UUID

import httpx
import pytest
from pydantic import HttpUrl
from redis import RedisError

from dev.polling import wait_until
from dev.simulator import Fault, FaultKind
from dev.speed_tests import get_speed_test, run_speed_test, start_speed_test, wait_for_result
from tests.support.homes import for_each_capability_set
from tests.support.responses import get_error
from tests.support.sync import wait_for_sync
from trellis.locations.gateway_writes import get_connected_gateway
from trellis.speed_tests.lifecycle import TEST_TIMEOUT
from trellis.speed_tests.tasks import expire_speed_tests, run_internet_test


def post_test(home):
    return home.client.post(f"{home.path}/speed-tests", json={"kind": "internet"})


def count_commands(home, name):
    return sum(name in write.path for write in home.gateway.writes)


async def get_latest_speed(home):
    return (await home.send("GET", "/dashboard"))["location"]["latestSpeed"]


async def disconnect_gateway(home):
    home.gateway.power_off()
    await wait_for_sync()


@for_each_capability_set
async def test_result_has_download_upload_and_latency(home):
    home.gateway.behavior.latency_ms = 23
    result = await run_speed_test(home)
    assert (result["status"], result["latencyMs"], result["isEstimate"]) == ("done", 23, False)
    assert min(result["downMbps"], result["upMbps"]) > 0


async def test_dashboard_and_location_list_show_the_result(home):
    result = await run_speed_test(home)
    expected = {name: result[name] for name in ("at", "downMbps", "upMbps", "latencyMs")}
    [location] = (await home.client.get("/locations")).json()
    assert await get_latest_speed(home) == location["latestSpeed"] == expected


@pytest.mark.parametrize("phase", ["download", "upload"])
async def test_running_transfer_reports_a_live_rate(home, override_settings, phase):
    override_settings(speed_test_duration_seconds=20)
    command = f"{phase.title()}Diagnostics"
    home.gateway.inject_fault(Fault(FaultKind.DELAY, match=command))
    test = await start_speed_test(home)
    await wait_until(lambda: count_commands(home, command))
    # Only this phase runs for its whole duration.
    home.gateway.behavior.max_test_seconds = None
    home.gateway.clear_faults()

    async def get_live_rate():
        progress = await get_speed_test(home, test)
        return progress["phase"] == phase and progress["liveMbps"]

    assert await wait_until(get_live_rate) > 0


async def test_only_one_of_concurrent_requests_starts_a_test(home, jobs):
    jobs.is_paused = True
    responses = await asyncio.gather(*(post_test(home) for _ in range(5)))
    refusals = [response for response in responses if response.status_code != 202]
    assert [get_error(response) for response in refusals] == [(409, "speed_test_running")] * 4
    assert "test already running" in refusals[0].json()["message"]


async def test_cap_holds_across_locations(home, create_home, jobs, override_settings):
    other_home = await create_home()
    override_settings(max_concurrent_speed_tests=1)
    jobs.is_paused = True
    responses = await asyncio.gather(post_test(home), post_test(other_home))
    [refusal] = [response for response in responses if response.status_code != 202]
    assert get_error(refusal) == (429, "speed_test_capacity_reached")


@pytest.mark.parametrize(
    ("seconds", "expected"), [(59, ("running", None)), (60, ("failed", "timeout"))]
)
async def test_deadline_is_60_seconds_even_without_a_worker(home, jobs, clock, seconds, expected):
    jobs.is_paused = True
    test = await start_speed_test(home)

    clock.advance(timedelta(seconds=seconds))

    result = await get_speed_test(home, test)
    assert (result["status"], result["failure"]) == expected


async def test_next_test_starts_after_the_deadline_without_a_sweep(home, jobs, clock):
    jobs.is_paused = True
    await start_speed_test(home)
    clock.advance(TEST_TIMEOUT)
    jobs.is_paused = False
    assert (await run_speed_test(home))["status"] == "done"


async def test_sweep_stores_the_failure(home, jobs, clock):
    jobs.is_paused = True
    test = await start_speed_test(home)
    clock.advance(TEST_TIMEOUT)
    await jobs.run(expire_speed_tests)
    clock.advance(-TEST_TIMEOUT)
    assert (await get_speed_test(home, test))["status"] == "failed"


async def test_late_result_does_not_revive_a_failed_test(home, jobs, clock):
    home.gateway.inject_fault(Fault(FaultKind.DELAY, match="UploadDiagnostics"))
    test = await start_speed_test(home)
    await wait_until(lambda: count_commands(home, "UploadDiagnostics"))
    clock.advance(TEST_TIMEOUT)
    home.gateway.clear_faults()
    await jobs.wait_until_idle()
    assert (await get_speed_test(home, test))["status"] == "failed"
    assert await get_latest_speed(home) is None


async def test_second_delivery_of_the_job_measures_nothing(home, jobs):
    test = await start_speed_test(home)
    await jobs.run(run_internet_test, test_id=test["id"])
    await wait_for_result(home, test)
    assert count_commands(home, "DownloadDiagnostics") == 1


async def test_failed_transfer_fails_the_test_and_keeps_the_last_result(
    home, server, override_settings
):
    previous_result = await run_speed_test(home)
    override_settings(transfer_base_url=HttpUrl(server.url))
    assert (await run_speed_test(home))["failure"] == "measurement_failed"
    assert (await get_latest_speed(home))["at"] == previous_result["at"]


async def test_disconnected_gateway_starts_no_test(home):
    await disconnect_gateway(home)
    assert get_error(await post_test(home)) == (409, "gateway_offline")


async def test_broker_failure_leaves_no_running_test(home, jobs, monkeypatch):
    async def refuse_job(*_, **__):
        raise RedisError

    monkeypatch.setattr(jobs, "enqueue", refuse_job)
    assert get_error(await post_test(home)) == (503, "service_unavailable")
    assert (await home.send("GET", "/speed-tests?kind=internet"))["items"] == []


async def test_test_of_another_location_is_not_found(home, create_home):
    test = await run_speed_test(home)
    other_home = await create_home()
    response = await other_home.client.get(f"{other_home.path}/speed-tests/{test['id']}")
    assert get_error(response) == (404, "not_found")


async def test_gateway_without_diagnostics_starts_no_test(home, runtime):
    async with runtime.database.transaction() as session:
        gateway = await get_connected_gateway(session, UUID(home.location_id))
        gateway.capabilities = {**gateway.capabilities, "has_upload_test": False}
    assert get_error(await post_test(home)) == (409, "speed_test_unsupported")


async def test_line_that_outruns_the_size_cap_gets_a_result(home, override_settings):
    # An upload of the whole duration would send 4 MB.
    override_settings(speed_test_max_bytes=1_250_000, speed_test_duration_seconds=4)
    behavior = home.gateway.behavior
    behavior.max_test_seconds, behavior.download_mbps, behavior.upload_mbps = None, 8, 8
    assert (await run_speed_test(home))["status"] == "done"


async def test_gateway_that_disconnects_before_the_job_fails_the_test(home, jobs):
    jobs.is_paused = True
    test = await start_speed_test(home)
    await disconnect_gateway(home)
    await jobs.run(run_internet_test, test_id=test["id"])
    assert (await get_speed_test(home, test))["failure"] == "gateway_offline"


async def test_failed_test_revokes_its_unused_urls(home, jobs):
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, match="DownloadDiagnostics"))
    await start_speed_test(home)
    await jobs.wait_until_idle()
    [url] = [
        write.values["DownloadURL"] for write in home.gateway.writes if "Download" in write.path
    ]
    async with httpx.AsyncClient(trust_env=False) as client, client.stream("GET", url) as response:
        assert response.status_code == 410
