import asyncio
from urllib.parse import quote

import pytest
from websockets.asyncio.client import connect

from tests.usp.scripted_agent import TIMEOUT_SECONDS, ScriptedAgent


@pytest.fixture
def open_socket(server, exit_stack):
    async def open_gateway_socket(token, endpoint_id=None, server=server, **options):
        query = f"?eid={quote(endpoint_id, safe='')}" if endpoint_id else ""
        options = {"subprotocols": ["v1.usp"], "compression": None, "proxy": None, **options}
        url = f"{server.websocket_url}/usp/{token}{query}"
        return await exit_stack.enter_async_context(connect(url, **options))

    return open_gateway_socket


@pytest.fixture
def connect_agent(server, settings, register_equipment, open_socket, exit_stack):
    async def connect_scripted_agent(unit=None, server=server):
        unit = unit or await register_equipment()
        websocket = await open_socket(unit.token, unit.endpoint_id, server)
        agent = ScriptedAgent(websocket, unit, settings.controller_endpoint_id)
        exit_stack.callback(asyncio.create_task(agent.read_until_closed()).cancel)
        await asyncio.wait_for(agent.is_contacted.wait(), TIMEOUT_SECONDS)
        return agent

    return connect_scripted_agent


@pytest.fixture
async def agent(connect_agent):
    return await connect_agent()


@pytest.fixture(params=["same_process", "other_process"])
def calling_server(request):
    return request.getfixturevalue("server" if request.param == "same_process" else "second_server")


@pytest.fixture
def usp_client(calling_server, agent):
    return calling_server.runtime.usp.create_client(agent.endpoint_id, TIMEOUT_SECONDS)
