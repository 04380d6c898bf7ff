"""The Agent's WebSocket to the Controller, with the standard's reconnect back-off."""

import asyncio
import logging
import random
from collections.abc import Callable
from contextlib import suppress
from urllib.parse import quote

from websockets import ConnectionClosed, Subprotocol, WebSocketException
from websockets.asyncio.client import ClientConnection, connect

from dev.simulator.device import Device
from trellis.usp.errors import MalformedRecordError
from trellis.usp.generated.usp_msg_pb2 import Msg
from trellis.usp.generated.usp_record_pb2 import Record, WebSocketConnectRecord
from trellis.usp.records import USP_SUBPROTOCOL, USP_VERSION, decode_record, encode_record

logger = logging.getLogger(__name__)

# The fragment size and the message limit are those of the reference Agent.
FRAGMENT_BYTES = 2048
MAX_MESSAGE_BYTES = 5 * 1024 * 1024
MAX_BACKOFF_EXPONENT = 10
UNANSWERED_PING_LIMIT = 3


def encode_connect_record(*, from_id: str, to_id: str) -> bytes:
    """Encode the Record with which an Agent opens every connection."""
    record = Record(
        version=USP_VERSION,
        from_id=from_id,
        to_id=to_id,
        websocket_connect=WebSocketConnectRecord(),
    )
    return record.SerializeToString()


def calculate_backoff_range(
    attempt: int, minimum_seconds: int, multiplier: int
) -> tuple[float, float]:
    """Return the shortest and the longest wait before retry number `attempt`, counted from 1."""
    exponent, base = min(attempt, MAX_BACKOFF_EXPONENT), multiplier / 1000
    return minimum_seconds * base ** (exponent - 1), minimum_seconds * base**exponent


async def wait_for_retry(device: Device, attempt: int) -> None:
    settings = device.settings
    limits = calculate_backoff_range(
        attempt, settings.retry_minimum_seconds, settings.retry_multiplier
    )
    await asyncio.sleep(random.uniform(*limits) * device.config.backoff_scale)


class Connection:
    def __init__(self, device: Device) -> None:
        self._device = device
        self._websocket: ClientConnection | None = None
        self._outbox: asyncio.Queue[bytes] = asyncio.Queue()
        self._route_available = asyncio.Event()
        self._connected_path = ""
        self.opened = asyncio.Event()
        self.open_count = 0

    def set_route_available(self, is_available: bool) -> None:
        if is_available:
            self._route_available.set()
        else:
            self._route_available.clear()
            self.abort()

    async def run(self, on_open: Callable[[], None], on_message: Callable[[Msg], None]) -> None:
        attempt = 0
        while True:
            await self._route_available.wait()
            try:
                websocket = await self._open_websocket()
            except (OSError, WebSocketException) as error:
                logger.debug("%s cannot connect: %r", self._device.config.endpoint_id, error)
            else:
                attempt = 0
                await self._serve(websocket, on_open, on_message)
            # A route that returns, like a new Path, starts a connection without a wait.
            if self._route_available.is_set() and not self.is_path_stale:
                attempt += 1
                await wait_for_retry(self._device, attempt)

    @property
    def is_path_stale(self) -> bool:
        return self._connected_path != self._device.controller_url.path

    def send(self, message: Msg) -> None:
        """Queue `message`. It is lost if there is no connection."""
        if self._websocket:
            config = self._device.config
            self._outbox.put_nowait(
                encode_record(
                    message, from_id=config.endpoint_id, to_id=config.controller_endpoint_id
                )
            )

    async def close(self) -> None:
        """Send the queued messages, then a close frame."""
        if websocket := self._websocket:
            await self._outbox.join()
            await websocket.close()

    def abort(self) -> None:
        """Drop the TCP connection without a close frame."""
        if self._websocket:
            self._websocket.transport.abort()
            self._websocket = None
            self.opened.clear()

    async def _open_websocket(self) -> ClientConnection:
        url = self._device.controller_url
        keep_alive_seconds = self._device.settings.keep_alive_seconds
        self._connected_path = url.path
        return await connect(
            f"{url.geturl()}?eid={quote(self._device.config.endpoint_id, safe='')}",
            subprotocols=[Subprotocol(USP_SUBPROTOCOL)],
            compression=None,
            proxy=None,
            user_agent_header=None,
            max_size=MAX_MESSAGE_BYTES,
            ping_interval=keep_alive_seconds,
            ping_timeout=keep_alive_seconds * UNANSWERED_PING_LIMIT,
        )

    async def _serve(
        self,
        websocket: ClientConnection,
        on_open: Callable[[], None],
        on_message: Callable[[Msg], None],
    ) -> None:
        if websocket.subprotocol != USP_SUBPROTOCOL or not self._route_available.is_set():
            websocket.transport.abort()
            return
        config = self._device.config
        self._websocket, self._outbox = websocket, asyncio.Queue()
        self._outbox.put_nowait(
            encode_connect_record(from_id=config.endpoint_id, to_id=config.controller_endpoint_id)
        )
        writer = asyncio.create_task(_write_records(websocket, self._outbox))
        self.open_count += 1
        self.opened.set()
        try:
            on_open()
            with suppress(ConnectionClosed):
                async for data in websocket:
                    if isinstance(data, str):
                        await websocket.close(1007)
                    elif message := self._decode_message(data):
                        on_message(message)
        finally:
            writer.cancel()
            if self._websocket is websocket:
                self.abort()

    def _decode_message(self, data: bytes) -> Msg | None:
        """Malformed and misaddressed Records are dropped with no reply."""
        try:
            record = decode_record(data)
        except MalformedRecordError:
            return None
        config = self._device.config
        expected_ids = (config.controller_endpoint_id, config.endpoint_id)
        return record.message if (record.from_id, record.to_id) == expected_ids else None


async def _write_records(websocket: ClientConnection, outbox: asyncio.Queue[bytes]) -> None:
    while True:
        data = await outbox.get()
        fragments = [
            data[index : index + FRAGMENT_BYTES] for index in range(0, len(data), FRAGMENT_BYTES)
        ]
        with suppress(ConnectionClosed):
            await websocket.send(fragments if len(fragments) > 1 else data)
        outbox.task_done()
