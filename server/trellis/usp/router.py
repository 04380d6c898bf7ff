"""Delivery of requests to the process that holds a gateway's socket."""

import asyncio
import time
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import AsyncExitStack, asynccontextmanager
from functools import partial
from typing import Any, Self
from uuid import uuid4

import structlog
from redis.exceptions import RedisError
from starlette import status
from starlette.websockets import WebSocket, WebSocketDisconnect

from trellis.core.pubsub import PubSub
from trellis.core.settings import Settings
from trellis.usp.client import UspClient
from trellis.usp.connection import GatewayConnection
from trellis.usp.errors import GatewayOfflineError, GatewayTimeoutError
from trellis.usp.generated.routing_pb2 import GatewayEnvelope, RoutedReply, RoutedRequest
from trellis.usp.generated.usp_msg_pb2 import Body, Notify, Request
from trellis.usp.metrics import CONNECTED_GATEWAYS
from trellis.usp.records import USP_SUBPROTOCOL

logger = structlog.get_logger()


def _get_gateway_channel(endpoint_id: str) -> str:
    return f"usp:gateway:{endpoint_id}"


def _get_command_channel(endpoint_id: str) -> str:
    return f"usp:commands:{endpoint_id}"


class UspRouter:
    """One per process. The holder of a socket subscribes to that gateway's Redis channel."""

    def __init__(self, settings: Settings, pubsub: PubSub) -> None:
        self._controller_id = settings.controller_endpoint_id
        self._pubsub = pubsub
        self._reply_channel = f"usp:replies:{uuid4().hex}"
        self._connections: dict[str, GatewayConnection] = {}
        # None in a queue means that the subscriber was disconnected, so the reply may be lost.
        self._replies: dict[str, asyncio.Queue[RoutedReply | None]] = {}
        self._tasks: set[asyncio.Task[None]] = set()
        self._exit_stack = AsyncExitStack()

    async def __aenter__(self) -> Self:
        # A process also starts while Redis is down, and routes requests once it is back.
        await self._exit_stack.enter_async_context(
            self._pubsub.subscribe(self._reply_channel, self._handle_reply, is_required=False)
        )
        self._exit_stack.callback(self._pubsub.on_disconnect(self._fail_routed_requests))
        return self

    async def __aexit__(self, *exception_info: object) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)
        await self._exit_stack.aclose()

    def create_client(self, endpoint_id: str, timeout_seconds: float) -> UspClient:
        return UspClient(self, endpoint_id, timeout_seconds)

    @asynccontextmanager
    async def accept_connection(
        self, websocket: WebSocket, endpoint_id: str
    ) -> AsyncIterator[GatewayConnection]:
        """Accept an authenticated gateway, replacing its older connection in any process."""
        try:
            await websocket.accept(subprotocol=USP_SUBPROTOCOL)
        except OSError as error:
            raise WebSocketDisconnect(status.WS_1006_ABNORMAL_CLOSURE) from error
        connection = GatewayConnection(
            websocket, endpoint_id, self._controller_id, self._publish_command_notify
        )
        channel = _get_gateway_channel(endpoint_id)
        announcement = GatewayEnvelope(connected_at=connection.connected_at)
        await self._pubsub.publish(channel, announcement.SerializeToString())
        if previous := self._connections.get(endpoint_id):
            previous.close()
        self._connections[endpoint_id] = connection
        try:
            async with self._pubsub.subscribe(channel, partial(self._handle_envelope, connection)):
                with CONNECTED_GATEWAYS.track_inprogress():
                    yield connection
        finally:
            connection.close()
            if self._connections.get(endpoint_id) is connection:
                del self._connections[endpoint_id]

    async def close_connection(self, endpoint_id: str) -> None:
        """Close the gateway's open socket, whichever process holds it."""
        announcement = GatewayEnvelope(connected_at=time.time())
        channel = _get_gateway_channel(endpoint_id)
        await self._pubsub.publish(channel, announcement.SerializeToString())

    async def send_request(self, endpoint_id: str, request: Request, deadline: float) -> Body:
        connection = self._connections.get(endpoint_id)
        if connection and not connection.is_closed:
            return await connection.send_request(request, deadline)
        routed_request = RoutedRequest(
            request_id=uuid4().hex,
            reply_channel=self._reply_channel,
            deadline=deadline,
            usp_request=request.SerializeToString(),
        )
        return await self._route_request(endpoint_id, routed_request)

    @asynccontextmanager
    async def watch_commands(
        self, endpoint_id: str, handler: Callable[[Notify], None]
    ) -> AsyncIterator[None]:
        # The result can arrive on a later connection, and so in any process.
        channel = _get_command_channel(endpoint_id)
        async with self._pubsub.subscribe(channel, lambda data: handler(Notify.FromString(data))):
            yield

    async def _route_request(self, endpoint_id: str, request: RoutedRequest) -> Body:
        if not self._pubsub.is_subscribed(self._reply_channel):
            raise RedisError(f"{self._reply_channel} is not subscribed")
        replies = self._replies[request.request_id] = asyncio.Queue[RoutedReply | None]()
        envelope = GatewayEnvelope(request=request).SerializeToString()
        try:
            receiver_count = await self._pubsub.publish(_get_gateway_channel(endpoint_id), envelope)
            # While a connection is being replaced, the closed one answers NOT_SENT as well.
            for _ in range(receiver_count):
                reply = await replies.get()
                if reply is None:
                    raise RedisError(f"The subscriber disconnected while awaiting {endpoint_id}")
                if reply.HasField("usp_body"):
                    return Body.FromString(reply.usp_body)
                if reply.failure == RoutedReply.OUTCOME_UNKNOWN:
                    raise GatewayTimeoutError(f"{endpoint_id} did not answer")
            raise GatewayOfflineError(f"{endpoint_id} is not connected")
        finally:
            del self._replies[request.request_id]

    def _handle_reply(self, data: bytes) -> None:
        reply = RoutedReply.FromString(data)
        if replies := self._replies.get(reply.request_id):
            replies.put_nowait(reply)

    def _fail_routed_requests(self) -> None:
        for replies in self._replies.values():
            replies.put_nowait(None)

    def _handle_envelope(self, connection: GatewayConnection, data: bytes) -> None:
        envelope = GatewayEnvelope.FromString(data)
        if envelope.HasField("request"):
            # Two connections of a gateway in this process count as one receiver in Redis.
            if self._connections.get(connection.endpoint_id, connection) is connection:
                self._start_task(self._relay_request(connection, envelope.request))
        elif envelope.connected_at > connection.connected_at:
            connection.close()

    async def _relay_request(self, connection: GatewayConnection, request: RoutedRequest) -> None:
        reply = RoutedReply(request_id=request.request_id)
        try:
            usp_request = Request.FromString(request.usp_request)
            body = await connection.send_request(usp_request, request.deadline)
            reply.usp_body = body.SerializeToString()
        except GatewayOfflineError:
            reply.failure = RoutedReply.NOT_SENT
        except GatewayTimeoutError:
            reply.failure = RoutedReply.OUTCOME_UNKNOWN
        await self._publish_result(request.reply_channel, reply.SerializeToString())

    async def _publish_command_notify(self, endpoint_id: str, notify: Notify) -> bool:
        channel = _get_command_channel(endpoint_id)
        return await self._publish_result(channel, notify.SerializeToString())

    async def _publish_result(self, channel: str, data: bytes) -> bool:
        """Return whether Redis accepted `data`."""
        try:
            await self._pubsub.publish(channel, data)
        except RedisError as error:
            # The waiting caller times out, and the gateway stays connected.
            logger.warning("Gateway result was not published", channel=channel, error=str(error))
            return False
        return True

    def _start_task(self, coroutine: Coroutine[Any, Any, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)
