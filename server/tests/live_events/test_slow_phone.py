import asyncio
from uuid import UUID

from dev.polling import wait_until
from trellis.core.events import Topic, get_location_channel
from trellis.live_events.connection import EventConnection


class BlockedSocket:
    """Accepts "ready", then blocks like the socket of a phone that has stopped reading."""

    def __init__(self):
        self.messages = []
        self.is_reading = asyncio.Event()

    async def send_json(self, message):
        self.messages.append(message)
        if message["type"] != "ready":
            await self.is_reading.wait()


async def test_events_for_a_phone_that_stops_reading_are_merged(runtime, user, exit_stack):
    response = await user.post("/locations", json={"name": "Home", "timeZone": "UTC"})
    location_id, socket, payloads = UUID(response.json()["id"]), BlockedSocket(), []
    sender = asyncio.create_task(EventConnection(runtime, socket, user.token).send_events())
    exit_stack.callback(sender.cancel)
    await wait_until(lambda: socket.messages)
    await runtime.events.publish(location_id, Topic.NODES)
    await wait_until(lambda: len(socket.messages) == 2)

    async with runtime.pubsub.subscribe(get_location_channel(location_id), payloads.append):
        for topic in (Topic.DEVICES, Topic.WIFI) * 250:
            await runtime.events.publish(location_id, topic)
        await wait_until(lambda: len(payloads) == 500)
    socket.is_reading.set()
    await runtime.events.publish(location_id, Topic.ADMINS)
    await wait_until(lambda: "admins" in socket.messages[-1]["topics"])

    topics = [topic for message in socket.messages[2:] for topic in message["topics"]]
    assert sorted(topics) == ["admins", "devices", "wifi"]
