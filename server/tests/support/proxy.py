"""A loopback TCP proxy that cuts one server off from PostgreSQL or Redis."""

import asyncio
from contextlib import asynccontextmanager, suppress
from urllib.parse import urlsplit

from dev.listeners import LOOPBACK_HOST

DEFAULT_PORTS = {"postgresql": 5432, "redis": 6379}


class TcpProxy:
    def __init__(self, target_url):
        self.url = None
        self.refusal_count = 0
        self._target = urlsplit(target_url)
        self._writers = set()
        self._is_cut = False

    def cut_connections(self):
        """Reset the open connections, and every new one until `allow_connections`."""
        self._is_cut = True
        for writer in self._writers:
            writer.transport.abort()

    def allow_connections(self):
        self._is_cut = False

    @asynccontextmanager
    async def serve(self):
        async with await asyncio.start_server(self._forward_connection, LOOPBACK_HOST, 0) as server:
            credentials, separator, _ = self._target.netloc.rpartition("@")
            address = f"{LOOPBACK_HOST}:{server.sockets[0].getsockname()[1]}"
            self.url = self._target._replace(netloc=credentials + separator + address).geturl()
            try:
                yield self
            finally:
                self.cut_connections()

    async def _forward_connection(self, client_reader, client_writer):
        port = self._target.port or DEFAULT_PORTS[self._target.scheme]
        target_reader, target_writer = await asyncio.open_connection(self._target.hostname, port)
        writers = {client_writer, target_writer}
        self._writers |= writers
        if self._is_cut:
            self.refusal_count += 1
            self.cut_connections()
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )
        self._writers -= writers


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
            await writer.drain()
    writer.close()
