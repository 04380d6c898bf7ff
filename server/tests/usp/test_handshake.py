import pytest
from sqlalchemy import update
from websockets import InvalidStatus

from trellis.equipment.models import Equipment


@pytest.fixture
async def unit(register_equipment):
    return await register_equipment()


async def test_answers_with_the_usp_subprotocol(open_socket, unit):
    websocket = await open_socket(unit.token, unit.endpoint_id)
    assert websocket.subprotocol == "v1.usp"


async def test_accepts_the_endpoint_id_header_of_older_agents(open_socket, unit):
    headers = {"Sec-WebSocket-Extensions": f'bbf-usp-protocol; eid="{unit.endpoint_id}"'}
    websocket = await open_socket(unit.token, additional_headers=headers)
    assert websocket.subprotocol == "v1.usp"


async def test_percent_decodes_the_endpoint_id_once(runtime, open_socket, unit):
    async with runtime.database.transaction() as session:
        await session.execute(update(Equipment).values(endpoint_id="os::A41162-SN%21"))
    websocket = await open_socket(unit.token, "os::A41162-SN%21")
    assert websocket.subprotocol == "v1.usp"


async def test_refuses_an_unknown_token_before_accepting(open_socket, unit):
    with pytest.raises(InvalidStatus, match="403"):
        await open_socket("unknown", unit.endpoint_id)


@pytest.mark.parametrize("endpoint_id", [None, "os::A41162-OTHER", "os::\0"])
async def test_refuses_an_endpoint_id_that_is_not_the_tokens(open_socket, unit, endpoint_id):
    with pytest.raises(InvalidStatus, match="403"):
        await open_socket(unit.token, endpoint_id)


@pytest.mark.parametrize("subprotocols", [None, ["mqtt"]])
async def test_refuses_a_client_without_the_usp_subprotocol(open_socket, unit, subprotocols):
    with pytest.raises(InvalidStatus, match="403"):
        await open_socket(unit.token, unit.endpoint_id, subprotocols=subprotocols)


async def test_new_connection_closes_the_older_one(connect_agent, agent, calling_server):
    await connect_agent(agent.unit, calling_server)
    assert await agent.wait_for_close() == 1000


async def test_refuses_a_gateway_that_reconnects_too_often(
    agent, open_socket, connect_agent, override_settings
):
    override_settings(gateway_connection_rate_limit="1/hour")
    await open_socket(agent.unit.token, agent.endpoint_id)

    with pytest.raises(InvalidStatus, match="403"):
        await open_socket(agent.unit.token, agent.endpoint_id)
    assert await connect_agent()
