import pytest

from dev.api_client import ApiClient, check_response
from dev.control.app import create_control_app
from dev.control.dependencies import StandIns
from dev.embedded_server import serve_app
from dev.listeners import create_listener, get_loopback_url

CLIENT_MAC = "F0:18:98:00:00:01"
EXTENDER_MAC = "A4:11:62:00:00:02"


@pytest.fixture
async def control(fleet, mailbox, clock):
    listener = create_listener()
    async with (
        serve_app(create_control_app(StandIns(fleet, mailbox, clock)), listener),
        ApiClient(get_loopback_url(listener)) as client,
    ):
        yield client


async def test_sets_the_clock_of_the_api(control, runtime):
    check_response(await control.put("/clock", json={"timestamp": "2031-03-04T22:00:00Z"}))

    assert runtime.clock.now().year == 2031


async def test_roams_a_client_to_an_extender(control, fleet):
    gateway = await fleet.create_gateway()
    path = f"/gateways/{gateway.config.mac}"
    await control.post(f"{path}/extenders", json={"mac": EXTENDER_MAC, "serial": "TE1"})
    await control.post(f"{path}/clients", json={"mac": CLIENT_MAC})

    await control.patch(f"{path}/clients/{CLIENT_MAC}", json={"nodeMac": EXTENDER_MAC})

    assert gateway.home.get_client(CLIENT_MAC).node_mac == EXTENDER_MAC.lower()


async def test_host_name_may_contain_nul(control, fleet):
    gateway = await fleet.create_gateway()
    body = {"mac": CLIENT_MAC, "hostName": "tv\0"}

    response = await control.post(f"/gateways/{gateway.config.mac}/clients", json=body)

    assert response.status_code == 204


async def test_adds_interference(control, fleet):
    gateway = await fleet.create_gateway()
    bssid = "02:00:00:00:00:01"

    await control.put(
        f"/gateways/{gateway.config.mac}/neighbors/{bssid}", json={"channel": 6, "load": 0.7}
    )

    assert gateway.home.neighbors[bssid].load == 0.7


async def test_an_unknown_gateway_is_not_found(control):
    assert (await control.get("/gateways/00:00:00:00:00:00")).status_code == 404


async def test_refuses_a_foreign_host_header(control):
    assert (await control.get("/mail", headers={"Host": "example.com"})).status_code == 400
