"""Runs uvicorn as a task of the current event loop."""

import asyncio
import socket
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

import uvicorn
from fastapi import FastAPI

from dev.listeners import LOOPBACK_HOST, get_port
from dev.polling import wait_until
from trellis.serving import create_server


class EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        """Leave Ctrl-C to the program that embeds the server."""
        yield


@asynccontextmanager
async def serve_app(app: FastAPI, listener: socket.socket) -> AsyncIterator[None]:
    server = EmbeddedServer(create_server(app, LOOPBACK_HOST, get_port(listener)).config)
    task = asyncio.create_task(server.serve([listener]))
    try:
        await wait_until(lambda: server.started or task.done(), timeout_seconds=60)
        yield
    finally:
        server.should_exit = True
        await task
