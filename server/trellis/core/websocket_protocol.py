"""Limits on the WebSocket frames that uvicorn handles without involving the application."""

import time

from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol
from websockets.frames import Frame
from websockets.http11 import Request

WINDOW_SECONDS = 10
MAX_SMALL_FRAMES_PER_WINDOW = 200
# OB-USP-A sends fragments of 2,048 bytes.
MIN_FRAGMENT_BYTES = 128
# A phone sends only its token.
MAX_PHONE_MESSAGE_BYTES = 1024


class FrameLimitedProtocol(WebSocketsSansIOProtocol):
    """Drops a peer that floods it with pings, pongs or tiny fragments.

    uvicorn stops reading only while a whole message waits for the application, so these frames
    would occupy the event loop. It also buffers a pong for each ping, even if the peer never reads.
    """

    _window_end = 0.0
    _small_frame_count = 0

    def handle_connect(self, event: Request) -> None:
        # uvicorn has one size limit for all paths, but /events is accepted before authentication.
        if not event.path.startswith("/usp/"):
            self.conn.max_message_size = MAX_PHONE_MESSAGE_BYTES
        super().handle_connect(event)

    def handle_ping(self) -> None:
        if self._admit_small_frame():
            super().handle_ping()

    def handle_pong(self, event: Frame) -> None:
        if self._admit_small_frame():
            super().handle_pong(event)

    def handle_cont(self, event: Frame) -> None:
        if event.fin or len(event.data) >= MIN_FRAGMENT_BYTES or self._admit_small_frame():
            super().handle_cont(event)

    def keepalive_timeout(self) -> None:
        super().keepalive_timeout()
        # uvicorn's close first flushes the write buffer, which a peer that never reads prevents.
        if self.transport.get_write_buffer_size():
            self.transport.abort()

    def _admit_small_frame(self) -> bool:
        now = time.monotonic()
        if now >= self._window_end:
            self._window_end, self._small_frame_count = now + WINDOW_SECONDS, 0
        self._small_frame_count += 1
        if self._small_frame_count > MAX_SMALL_FRAMES_PER_WINDOW:
            self.transport.abort()
        return not self.transport.is_closing()
