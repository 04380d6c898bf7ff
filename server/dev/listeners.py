"""Listening sockets. They are bound before any server starts, so port 0 has no race."""

import socket

LOOPBACK_HOST = "127.0.0.1"


class PortError(Exception):
    """A port cannot be bound. The message is one line that names it."""


def create_listener(port: int = 0, host: str = LOOPBACK_HOST) -> socket.socket:
    try:
        listener = socket.create_server((host, port))
    except OSError as error:
        raise PortError(f"Cannot listen on port {port}: {error.strerror}") from error
    # Accepted sockets inherit the option. asyncio sets it only on sockets that it created, and
    # without it a response in two writes waits 40 ms for a delayed acknowledgement.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def get_port(listener: socket.socket) -> int:
    return int(listener.getsockname()[1])


def get_loopback_url(listener: socket.socket) -> str:
    return f"http://{LOOPBACK_HOST}:{get_port(listener)}"
