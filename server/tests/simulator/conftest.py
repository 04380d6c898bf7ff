import pytest
from websockets.asyncio.server import serve

from dev.simulator import CapabilitySet, GatewayConfig, SimulatedGateway
from tests.simulator.controller import AGENT_ID, CONTROLLER_ID, GATEWAY_MAC, Controller, ManualClock
from trellis.usp.generated.usp_msg_pb2 import Body, NotifyResp, Response


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def capability_set():
    return CapabilitySet.ALL_CAPABILITIES


@pytest.fixture
async def controller():
    controller = Controller()
    async with serve(
        controller.handle_connection,
        "127.0.0.1",
        0,
        subprotocols=["v1.usp"],
        process_request=controller.inspect_handshake,
    ) as server:
        controller.url = f"ws://127.0.0.1:{server.sockets[0].getsockname()[1]}/usp/token"
        yield controller


@pytest.fixture
async def gateway(controller, clock, capability_set):
    """A connected gateway whose OnBoardRequest has been acknowledged."""
    config = GatewayConfig(
        serial="TG!1",
        mac=GATEWAY_MAC,
        endpoint_id=AGENT_ID,
        url=controller.url,
        controller_endpoint_id=CONTROLLER_ID,
        capability_set=capability_set,
        backoff_scale=0.002,
    )
    async with SimulatedGateway(config, clock) as gateway:
        gateway.power_on()
        await controller.connections.get()
        message = await controller.notifications.get()
        await controller.send_message(
            message.header.msg_id, Body(response=Response(notify_resp=NotifyResp()))
        )
        await controller.complete_round_trip()
        while not controller.notifications.empty():
            controller.notifications.get_nowait()
        yield gateway
