import pytest

from dev.households import BASIC_CLIENTS
from dev.simulator import CapabilitySet
from dev.speed_tests import get_speed_test, run_speed_test, start_speed_test
from tests.support.responses import get_error
from trellis.speed_tests.tasks import run_wifi_test

PHONE_MAC = BASIC_CLIENTS[0].mac


@pytest.fixture
async def request_body(home):
    return {"kind": "wifi", "lanAddress": (await home.get_device(PHONE_MAC))["ip"]}


@pytest.mark.parametrize(
    ("capability_set", "is_estimate"),
    [
        (CapabilitySet.ALL_CAPABILITIES, False),
        (CapabilitySet.RETIRED_NAMES, True),
        (CapabilitySet.GATEWAY_ONLY, True),
    ],
)
async def test_result_is_an_estimate_without_a_throughput_test(home, request_body, is_estimate):
    result = await run_speed_test(home, **request_body)
    assert (result["status"], result["isEstimate"]) == ("done", is_estimate)
    assert min(result["downMbps"], result["upMbps"], result["latencyMs"]) > 0


async def test_result_is_not_the_locations_internet_speed(home, request_body):
    await run_speed_test(home, **request_body)
    assert (await home.send("GET", ""))["latestSpeed"] is None


@pytest.mark.parametrize("lan_address", [None, "192.168.77.7"])
async def test_phone_on_another_network_is_refused(home, lan_address):
    body = {"kind": "wifi", "lanAddress": lan_address}
    response = await home.client.post(f"{home.path}/speed-tests", json=body)
    assert get_error(response) == (409, "phone_not_on_wifi")


async def test_phone_that_leaves_fails_the_test(home, request_body, jobs):
    jobs.is_paused = True
    test = await start_speed_test(home, **request_body)
    _, arguments = jobs.enqueued[-1]
    home.gateway.home.disconnect_client(PHONE_MAC)
    await jobs.run(run_wifi_test, **arguments)
    assert (await get_speed_test(home, test))["failure"] == "phone_disconnected"


async def test_running_internet_test_blocks_an_in_home_test(home, request_body, jobs):
    jobs.is_paused = True
    await start_speed_test(home)
    response = await home.client.post(f"{home.path}/speed-tests", json=request_body)
    assert get_error(response) == (409, "speed_test_running")


async def test_cap_on_internet_tests_does_not_apply(
    home, create_home, request_body, jobs, override_settings
):
    other_home = await create_home()
    override_settings(max_concurrent_speed_tests=1)
    jobs.is_paused = True
    await start_speed_test(other_home)
    assert (await start_speed_test(home, **request_body))["status"] == "running"
