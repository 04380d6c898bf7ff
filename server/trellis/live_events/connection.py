"""One phone's subscription to the events of its locations."""

import asyncio
from collections import defaultdict
from contextlib import AsyncExitStack
from functools import partial
from uuid import UUID

from fastapi import WebSocket, WebSocketException, status
from sqlalchemy import select

from trellis.auth.sessions import find_session_user
from trellis.core.events import Topic, decode_topics, get_location_channel, get_user_channel
from trellis.locations.models import AdminMembership
from trellis.runtime import Runtime

CLOSE_SESSION_ENDED = 4401
CLOSE_MEMBERSHIP_ENDED = 4403


class EventConnection:
    def __init__(self, runtime: Runtime, websocket: WebSocket, token: str) -> None:
        self._runtime = runtime
        self._websocket = websocket
        self._token = token
        self._subscriptions = AsyncExitStack()
        self._location_ids: set[UUID] = set()
        # Events merge here instead of queueing, so a phone that stops reading costs no memory.
        self._pending_topics: defaultdict[UUID, set[str]] = defaultdict(set)
        self._is_access_stale = False
        self._has_lost_events = False
        self._has_work = asyncio.Event()

    async def send_events(self) -> None:
        """Send events until cancelled, or raise WebSocketException with the close code."""
        pubsub = self._runtime.pubsub
        async with self._subscriptions:
            user_id = await self._authenticate_user()
            self._subscriptions.callback(pubsub.on_disconnect(self._handle_lost_events))
            await self._subscriptions.enter_async_context(
                pubsub.subscribe(get_user_channel(user_id), self._handle_access_change)
            )
            await self._subscribe_to_locations()
            await self._websocket.send_json({"type": "ready"})
            while True:
                await self._has_work.wait()
                self._has_work.clear()
                await self._process_pending_work()

    async def _process_pending_work(self) -> None:
        if self._has_lost_events:
            raise WebSocketException(status.WS_1012_SERVICE_RESTART, "Events were lost; refetch")
        if self._is_access_stale:
            self._is_access_stale = False
            for location_id in await self._subscribe_to_locations():
                self._pending_topics[location_id].add(Topic.LOCATION)
        pending_topics, self._pending_topics = self._pending_topics, defaultdict(set)
        for location_id, topics in pending_topics.items():
            await self._websocket.send_json(
                {"type": "changed", "locationId": str(location_id), "topics": sorted(topics)}
            )

    async def _authenticate_user(self) -> UUID:
        user = await find_session_user(self._runtime, self._token)
        if user is None:
            raise WebSocketException(CLOSE_SESSION_ENDED, "The token is invalid or expired")
        return user.id

    async def _subscribe_to_locations(self) -> set[UUID]:
        """Check the session and its memberships; subscribe to and return the new location ids."""
        user_id = await self._authenticate_user()
        statement = select(AdminMembership.location_id).where(AdminMembership.user_id == user_id)
        async with self._runtime.database.read() as session:
            location_ids = set(await session.scalars(statement))
        if self._location_ids - location_ids:
            raise WebSocketException(CLOSE_MEMBERSHIP_ENDED, "A membership ended; refetch")
        added_ids = location_ids - self._location_ids
        self._location_ids = location_ids
        for location_id in added_ids:
            await self._subscriptions.enter_async_context(
                self._runtime.pubsub.subscribe(
                    get_location_channel(location_id), partial(self._handle_event, location_id)
                )
            )
        return added_ids

    def _handle_event(self, location_id: UUID, payload: bytes) -> None:
        self._pending_topics[location_id].update(decode_topics(payload))
        self._has_work.set()

    def _handle_access_change(self, _payload: bytes) -> None:
        self._is_access_stale = True
        self._has_work.set()

    def _handle_lost_events(self) -> None:
        self._has_lost_events = True
        self._has_work.set()
