"""Connects to both WebSocket endpoints as someone who must not reach a location."""

import json
from urllib.parse import quote
from uuid import UUID

import pytest
from websockets import InvalidStatus
from websockets.asyncio.client import connect

from trellis.core.events import Topic
from trellis.live_events import router as events_router


def get_gateway_token(home):
    return home.gateway.config.url.rpartition("/")[2]


async def connect_as_gateway(server, token, home):
    url = f"{server.websocket_url}/usp/{token}?eid={quote(home.gateway.config.endpoint_id)}"
    async with connect(url, subprotocols=["v1.usp"], proxy=None) as socket:
        return socket.subprotocol


async def get_first_event_location_id(runtime, events, *homes):
    for home in homes:
        await runtime.events.publish(UUID(home.location_id), Topic.DEVICES)
    return (await events.receive())["locationId"]


async def test_events_socket_is_closed_when_no_token_arrives(server, monkeypatch):
    monkeypatch.setattr(events_router, "TOKEN_TIMEOUT_SECONDS", 0.01)

    async with connect(f"{server.websocket_url}/events", proxy=None) as socket:
        await socket.wait_closed()

    assert socket.close_code == 1008


async def test_events_socket_refuses_a_gateway_token(server, home):
    async with connect(f"{server.websocket_url}/events", proxy=None) as socket:
        await socket.send(json.dumps({"token": get_gateway_token(home)}))
        await socket.wait_closed()

    assert socket.close_code == 4401


async def test_stranger_gets_no_events(runtime, home, create_home, listen_to_events):
    own_home = await create_home()
    events = await listen_to_events(own_home.client)

    location_id = await get_first_event_location_id(runtime, events, home, own_home)

    assert location_id == own_home.location_id


async def test_removed_admin_gets_no_events_after_reconnecting(
    runtime, home, create_home, listen_to_events
):
    own_home = await create_home()
    await home.add_admin(own_home.client)
    previous_events = await listen_to_events(own_home.client)
    await home.send("DELETE", f"/admins/{own_home.client.user_id}")
    assert await previous_events.wait_for_close() == 4403
    events = await listen_to_events(own_home.client)

    location_id = await get_first_event_location_id(runtime, events, home, own_home)

    assert location_id == own_home.location_id


async def test_gateway_socket_accepts_the_gateways_own_token(server, home):
    assert await connect_as_gateway(server, get_gateway_token(home), home) == "v1.usp"


async def test_gateway_socket_refuses_a_missing_token(server, home):
    with pytest.raises(InvalidStatus, match="403"):
        await connect_as_gateway(server, "", home)


async def test_gateway_socket_refuses_the_owners_session_token(server, home):
    with pytest.raises(InvalidStatus, match="403"):
        await connect_as_gateway(server, home.client.token, home)


async def test_gateway_socket_refuses_the_token_of_another_location(server, home, create_home):
    other_token = get_gateway_token(await create_home())

    with pytest.raises(InvalidStatus, match="403"):
        await connect_as_gateway(server, other_token, home)
