import pytest

from dev.simulator import Fault, FaultKind, LedState
from dev.simulator.agent.connection import calculate_backoff_range
from tests.simulator.controller import build_get, build_set

pytestmark = pytest.mark.usefixtures("gateway")

SET_TIME_ZONE = build_set({"Device.Time.": {"LocalTimeZone": "EST5"}})
ABNORMAL_CLOSURE = 1006


async def test_the_handshake_percent_encodes_the_endpoint_id(controller):
    request = await controller.handshakes.get()
    assert request.path == "/usp/token?eid=os%3A%3AA41162-TG%25211"


@pytest.mark.parametrize(
    ("attempt", "expected_range"), [(1, (5, 10)), (2, (10, 20)), (11, (2560, 5120))]
)
async def test_the_backoff_follows_the_standard(attempt, expected_range):
    assert calculate_backoff_range(attempt, 5, 2000) == expected_range


async def test_a_dropped_connection_has_no_close_frame(controller, gateway):
    gateway.drop_connection()
    assert await controller.close_codes.get() == ABNORMAL_CLOSURE


async def test_a_refused_gateway_keeps_retrying(controller, gateway):
    await controller.handshakes.get()
    controller.is_accepting = False
    gateway.drop_connection()
    await controller.handshakes.get()
    controller.is_accepting = True
    assert (await controller.connections.get()).record_type == "websocket_connect"


async def test_the_gateway_returns_with_the_coax_cable(controller, gateway):
    gateway.set_coax(False)
    await controller.close_codes.get()
    assert (gateway.is_connected, gateway.led_state) == (False, LedState.AMBER)
    gateway.set_coax(True)
    await gateway.wait_until_connected()
    assert (gateway.connection_count, gateway.led_state) == (2, LedState.WHITE)


async def test_a_new_path_makes_the_gateway_reconnect(controller):
    await controller.handshakes.get()
    await controller.set_values("Device.LocalAgent.Controller.*.MTP.*.WebSocket.", Path="/usp/new")
    assert (await controller.handshakes.get()).path.startswith("/usp/new?")


async def test_a_record_for_another_agent_is_dropped(controller, gateway):
    reply = await controller.start_request(SET_TIME_ZONE, to_id="os::other")
    await controller.complete_round_trip()
    assert (reply.done(), gateway.time_zone) == (False, "UTC0")


@pytest.mark.parametrize(
    ("kind", "is_answered", "expected_time_zone"),
    [
        (FaultKind.REFUSE, True, "UTC0"),
        (FaultKind.IGNORE, False, "UTC0"),
        (FaultKind.DROP_RESPONSE, False, "EST5"),
        (FaultKind.DELAY_RESPONSE, False, "EST5"),
        (FaultKind.REORDER, False, "UTC0"),
    ],
)
async def test_a_fault_affects_the_write_and_not_the_next_read(
    controller, gateway, kind, is_answered, expected_time_zone
):
    gateway.inject_fault(Fault(kind, writes_only=True))
    reply = await controller.start_request(SET_TIME_ZONE)
    await controller.complete_round_trip()
    assert (reply.done(), gateway.time_zone) == (is_answered, expected_time_zone)


async def test_a_read_waits_behind_a_delayed_write(controller, gateway):
    gateway.inject_fault(Fault(FaultKind.DELAY, writes_only=True, delay_seconds=0.05))
    await controller.start_request(SET_TIME_ZONE)
    assert await controller.get_values("Device.Time.LocalTimeZone") == ["EST5"]


async def test_clearing_the_faults_applies_a_held_write(controller, gateway):
    gateway.inject_fault(Fault(FaultKind.REORDER, writes_only=True))
    reply = await controller.start_request(SET_TIME_ZONE)
    await controller.complete_round_trip()
    gateway.clear_faults()
    await reply
    assert gateway.time_zone == "EST5"


async def test_a_fault_affects_only_the_next_matching_requests(controller, gateway):
    gateway.inject_fault(Fault(FaultKind.REFUSE, match="Hosts", count=1))
    paths = ["Device.Time.", "Device.Hosts.", "Device.Hosts."]
    bodies = [await controller.send_request(build_get(path)) for path in paths]
    assert [body.error.err_code for body in bodies] == [0, 7002, 0]
