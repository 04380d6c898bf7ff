"""A loopback TCP proxy that cuts one process off from PostgreSQL or Redis."""

import asyncio
from contextlib import asynccontextmanager, suppress
from urllib.parse import urlsplit

from dev.listeners import LOOPBACK_HOST

DEFAULT_PORTS = {"postgresql": 5432, "redis": 6379}


class TcpProxy:
    """Each kind of interruption applies to open and new connections until `allow_connections`."""

    def __init__(self, target_url):
        self.url = None
        self.refusal_count = 0
        self._target = urlsplit(target_url)
        self._writers = set()
        self._silenced_writers = set()
        self._is_cut = False
        self._is_silenced = False
        self._forwarding = asyncio.Event()
        self._forwarding.set()

    def cut_connections(self):
        """Reset the connections, as a crashed server does."""
        self._is_cut = True
        for writer in self._writers:
            writer.transport.abort()

    def stall_connections(self):
        """Hold the connections' data back and deliver it late, as a network partition does."""
        self._forwarding.clear()

    def silence_connections(self):
        """Leave the connections open but never forward on them again, as after a failover."""
        self._is_silenced = True
        self._silenced_writers |= self._writers

    def allow_connections(self):
        self._is_cut = self._is_silenced = False
        self._forwarding.set()

    @asynccontextmanager
    async def serve(self):
        async with await asyncio.start_server(self._forward_connection, LOOPBACK_HOST, 0) as server:
            credentials, separator, _ = self._target.netloc.rpartition("@")
            address = f"{LOOPBACK_HOST}:{server.sockets[0].getsockname()[1]}"
            self.url = self._target._replace(netloc=credentials + separator + address).geturl()
            try:
                yield self
            finally:
                self.allow_connections()
                self.cut_connections()

    async def _forward_connection(self, client_reader, client_writer):
        port = self._target.port or DEFAULT_PORTS[self._target.scheme]
        target_reader, target_writer = await asyncio.open_connection(self._target.hostname, port)
        writers = {client_writer, target_writer}
        self._writers |= writers
        if self._is_silenced:
            self._silenced_writers |= writers
        if self._is_cut:
            self.refusal_count += 1
            self.cut_connections()
        await asyncio.gather(
            self._copy_stream(client_reader, target_writer),
            self._copy_stream(target_reader, client_writer),
        )
        self._writers -= writers
        self._silenced_writers -= writers

    async def _copy_stream(self, reader, writer):
        with suppress(ConnectionError):
            while data := await reader.read(65536):
                await self._forwarding.wait()
                if writer not in self._silenced_writers and not writer.is_closing():
                    writer.write(data)
                    await writer.drain()
        writer.close()
