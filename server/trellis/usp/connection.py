"""The socket of one authenticated gateway."""

import asyncio
import time
from collections import deque
from collections.abc import Awaitable, Callable
from contextlib import suppress
from typing import Protocol

import structlog
from starlette import status
from starlette.websockets import WebSocket, WebSocketDisconnect

from trellis.usp.errors import GatewayOfflineError, GatewayTimeoutError, MalformedRecordError
from trellis.usp.generated.usp_msg_pb2 import Body, Msg, Notify, Request
from trellis.usp.messages import FLUSH_REQUEST, build_notify_response, build_request_message
from trellis.usp.records import MAX_RECORD_BYTES, decode_record, encode_record
from trellis.usp.throttle import Throttle
from trellis.usp.write_log import WriteLog

FLUSH_DELAY_SECONDS = 0.2
CLOSE_TIMEOUT_SECONDS = 1
MAX_PENDING_REQUESTS = 64
DUPLICATE_WINDOW_SIZE = 32
MAX_LOGGED_ID_LENGTH = 100
# A message that answers no request costs one token, plus one for each BYTES_PER_TOKEN.
UNSOLICITED_TOKENS_PER_SECOND = 500
BYTES_PER_TOKEN = 4096

logger = structlog.get_logger()


class ConnectionListener(Protocol):
    """Called from the receive loop, so its methods only take note of work to do."""

    def handle_notify(self, notify: Notify) -> None: ...

    def handle_late_write(self, paths: tuple[str, ...]) -> None:
        """The gateway has processed a write to `paths` after its deadline."""


class GatewayConnection:
    def __init__(
        self,
        websocket: WebSocket,
        endpoint_id: str,
        controller_id: str,
        publish_command_notify: Callable[[str, Notify], Awaitable[bool]],
    ) -> None:
        self.endpoint_id = endpoint_id
        self.connected_at = time.time()
        self.write_log = WriteLog()
        self.received_byte_count = 0
        self._websocket = websocket
        self._controller_id = controller_id
        self._publish_command_notify = publish_command_notify
        self._close_code: asyncio.Future[int] = asyncio.get_running_loop().create_future()
        # A result of None means that the connection closed first.
        self._pending: dict[str, asyncio.Future[Body | None]] = {}
        self._notify_hashes: deque[int] = deque(maxlen=DUPLICATE_WINDOW_SIZE)
        self._has_reported_other_controller = False
        self._throttle = Throttle(UNSOLICITED_TOKENS_PER_SECOND, UNSOLICITED_TOKENS_PER_SECOND)

    @property
    def is_closed(self) -> bool:
        return self._close_code.done()

    def close(self, code: int = status.WS_1000_NORMAL_CLOSURE) -> None:
        """Stop sending at once, fail the pending requests and make `serve` return."""
        if self.is_closed:
            return
        self._close_code.set_result(code)
        for future in self._pending.values():
            future.set_result(None)
        self._pending.clear()

    async def serve(self, listener: ConnectionListener) -> int:
        """Receive until either side closes the connection, and return the close code."""
        async with asyncio.TaskGroup() as tasks:
            receiver = tasks.create_task(self._receive_records(listener))
            code = await asyncio.shield(self._close_code)
            receiver.cancel()
        # Starlette and uvicorn raise RuntimeError for a socket that is already closed.
        with suppress(WebSocketDisconnect, RuntimeError, TimeoutError):
            async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                await self._websocket.close(code)
        return code

    async def send_request(self, request: Request, deadline: float) -> Body:
        """Send `request` once, unless the Unix time `deadline` has passed, and await its answer."""
        if self.is_closed:
            raise GatewayOfflineError(f"The connection of {self.endpoint_id} is closed")
        if time.time() >= deadline:
            raise GatewayTimeoutError(f"A request to {self.endpoint_id} expired before sending")
        if len(self._pending) >= MAX_PENDING_REQUESTS:
            raise GatewayTimeoutError(f"{self.endpoint_id} has too many unanswered requests")

        message = build_request_message(request)
        msg_id = message.header.msg_id
        future = self._pending[msg_id] = asyncio.Future[Body | None]()
        self.write_log.record_request(msg_id, request, deadline)
        try:
            async with asyncio.timeout(deadline - time.time()):
                await self._send_message(message)
                await self._wait_for_answer(future)
        except TimeoutError as error:
            raise GatewayTimeoutError(f"{self.endpoint_id} did not answer in time") from error
        finally:
            self._pending.pop(msg_id, None)
        body = future.result()
        if body is None:
            raise GatewayTimeoutError(f"{self.endpoint_id} disconnected before answering")
        return body

    async def _wait_for_answer(self, future: asyncio.Future[Body | None]) -> None:
        delay_seconds = FLUSH_DELAY_SECONDS
        while True:
            await asyncio.wait([future], timeout=delay_seconds)
            if future.done():
                return
            await self._send_message(build_request_message(FLUSH_REQUEST))
            delay_seconds *= 2

    async def _send_message(self, message: Msg) -> None:
        data = encode_record(message, from_id=self._controller_id, to_id=self.endpoint_id)
        # The receive loop learns of the closed socket too, along with its close code.
        with suppress(WebSocketDisconnect, RuntimeError):
            await self._websocket.send_bytes(data)

    async def _receive_records(self, listener: ConnectionListener) -> None:
        # uvicorn stops reading the socket while a message awaits this loop, which bounds memory.
        while not self.is_closed:
            await self._receive_record(listener)

    async def _receive_record(self, listener: ConnectionListener) -> None:
        event = await self._websocket.receive()
        if event["type"] == "websocket.disconnect":
            return self.close(event["code"])
        data: bytes | None = event.get("bytes")
        if data is None:
            return self._reject(status.WS_1003_UNSUPPORTED_DATA, "text frame")
        self.received_byte_count += len(data)
        if len(data) > MAX_RECORD_BYTES:
            return self._reject(status.WS_1009_MESSAGE_TOO_BIG, "oversized Record")
        try:
            record = decode_record(data)
        except MalformedRecordError:
            return self._reject(status.WS_1003_UNSUPPORTED_DATA, "undecodable Record")
        if record.from_id != self.endpoint_id:
            return self._reject(status.WS_1008_POLICY_VIOLATION, "from_id of another endpoint")
        if record.record_type == "disconnect":
            return self.close()

        if record.to_id != self._controller_id:
            self._report_other_controller(record.to_id)
        elif (message := record.message) is not None:
            if message.body.request.HasField("notify"):
                await self._handle_notify(message, listener)
            elif not message.body.HasField("request") and self._handle_answer(message, listener):
                return None
        return await self._throttle.consume(1 + len(data) / BYTES_PER_TOKEN)

    def _handle_answer(self, message: Msg, listener: ConnectionListener) -> bool:
        """Return whether a request was waiting for `message`."""
        if late_paths := self.write_log.record_answer(message.header.msg_id, message.body):
            listener.handle_late_write(late_paths)
        future = self._pending.pop(message.header.msg_id, None)
        if future is not None:
            future.set_result(message.body)
        return future is not None

    async def _handle_notify(self, message: Msg, listener: ConnectionListener) -> None:
        notify = message.body.request.notify
        # A retry repeats the msg_id and the content. It is acknowledged again but handled once.
        notify_hash = hash((message.header.msg_id, notify.SerializeToString(deterministic=True)))
        if notify_hash not in self._notify_hashes:
            if late_paths := self.write_log.record_completion(notify.oper_complete.command_key):
                listener.handle_late_write(late_paths)
            listener.handle_notify(notify)
            ends_command = notify.HasField("oper_complete") or notify.event.event_name == "Boot!"
            if ends_command and not await self._publish_command_notify(self.endpoint_id, notify):
                # The Agent repeats an unacknowledged Notify, so the result outlives the outage.
                return
            self._notify_hashes.append(notify_hash)
        if notify.send_resp or notify.HasField("on_board_req"):
            await self._send_message(build_notify_response(message))

    def _report_other_controller(self, to_id: str) -> None:
        """Such a gateway drops this Controller's requests, which shows only as timeouts."""
        if not self._has_reported_other_controller:
            self._has_reported_other_controller = True
            logger.warning(
                "Gateway addresses another CONTROLLER_ENDPOINT_ID",
                endpoint_id=self.endpoint_id,
                to_id=to_id[:MAX_LOGGED_ID_LENGTH],
            )

    def _reject(self, code: int, reason: str) -> None:
        logger.warning("Gateway message was rejected", endpoint_id=self.endpoint_id, reason=reason)
        self.close(code)
