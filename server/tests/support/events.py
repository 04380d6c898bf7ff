"""A phone's side of the /events socket."""

import asyncio
import json

import pytest
from websockets.asyncio.client import connect

TIMEOUT_SECONDS = 20


class EventListener:
    def __init__(self, websocket):
        self.websocket = websocket

    async def receive(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return json.loads(await self.websocket.recv())

    async def wait_for_topic(self, topic):
        """Skip messages until one names `topic`, and return it."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                message = await self.receive()
                if topic in message.get("topics", ()):
                    return message

    async def wait_for_close(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            await self.websocket.wait_closed()
        return self.websocket.close_code


@pytest.fixture
def listen_to_events(server, exit_stack):
    first_server = server

    async def open_listener(client, server=None):
        url = f"{(server or first_server).websocket_url}/events"
        websocket = await exit_stack.enter_async_context(connect(url, proxy=None, max_queue=None))
        await websocket.send(json.dumps({"token": client.token}))
        listener = EventListener(websocket)
        assert await listener.receive() == {"type": "ready"}
        return listener

    return open_listener
