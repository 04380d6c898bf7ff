import json
from uuid import UUID

import pytest
from sqlalchemy import delete
from websockets.asyncio.client import connect

from trellis.core.events import Topic
from trellis.locations.models import AdminMembership


async def create_location(user):
    response = await user.post("/locations", json={"name": "Home", "timeZone": "UTC"})
    return UUID(response.json()["id"])


@pytest.mark.parametrize(
    ("first_message", "expected_code"),
    [(json.dumps({"token": "unknown"}), 4401), ("not JSON", 1008), (b"binary", 1008)],
)
async def test_socket_without_a_valid_token_is_closed(server, first_message, expected_code):
    async with connect(f"{server.websocket_url}/events") as socket:
        await socket.send(first_message)
        await socket.wait_closed()

    assert socket.close_code == expected_code


async def test_event_crosses_api_processes(user, runtime, second_server, listen_to_events):
    location_id = await create_location(user)
    events = await listen_to_events(user, server=second_server)

    await runtime.events.publish(location_id, Topic.DEVICES)

    assert await events.receive() == {
        "type": "changed",
        "locationId": str(location_id),
        "topics": ["devices"],
    }


async def test_events_of_another_account_are_not_sent(user, sign_in, runtime, listen_to_events):
    other_id = await create_location(await sign_in())
    own_id = await create_location(user)
    events = await listen_to_events(user)

    await runtime.events.publish(other_id, Topic.DEVICES)
    await runtime.events.publish(own_id, Topic.DEVICES)

    assert (await events.receive())["locationId"] == str(own_id)


async def test_new_location_is_announced_on_an_open_socket(user, listen_to_events):
    events = await listen_to_events(user)

    location_id = await create_location(user)

    assert (await events.wait_for_topic("location"))["locationId"] == str(location_id)


async def test_sign_out_closes_the_socket(user, listen_to_events):
    events = await listen_to_events(user)

    await user.post("/auth/sign-out")

    assert await events.wait_for_close() == 4401


async def test_ended_membership_closes_the_socket(user, runtime, listen_to_events):
    await create_location(user)
    events = await listen_to_events(user)

    async with runtime.database.transaction() as session:
        await session.execute(delete(AdminMembership))
    await runtime.events.publish_access_change(user.user_id)

    assert await events.wait_for_close() == 4403
