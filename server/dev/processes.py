"""The processes of the dev entry. They run the production code, and share one clock."""

import asyncio
import logging
import signal
import socket
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from multiprocessing import Process
from typing import get_args

import structlog
from pydantic import HttpUrl

from dev.clock import AdjustableClock
from dev.label_router import router as label_router
from dev.listeners import LOOPBACK_HOST, create_listener, get_loopback_url, get_port
from dev.stand_ins import run_stand_ins
from trellis.app import create_app
from trellis.core.logging import configure_logging
from trellis.core.settings import Settings
from trellis.jobs import QueueName
from trellis.serving import create_server
from trellis.speed_tests.transfer_app import create_transfer_app
from trellis.worker import create_celery_app, run_worker


@dataclass(frozen=True)
class Listeners:
    api: socket.socket
    control: socket.socket
    smtp: socket.socket


def create_processes(
    settings: Settings, listeners: Listeners, *, has_demo_data: bool
) -> list[Process]:
    settings = settings.model_copy(update={"smtp_port": get_port(listeners.smtp)})
    settings.public_url = HttpUrl(get_loopback_url(listeners.api))
    transfer_process = create_transfer_process(settings)
    clock = AdjustableClock()
    targets = {
        "api": partial(run_api, settings, clock, listeners.api),
        **{
            f"{queue} worker": partial(run_worker, settings, clock, queue)
            for queue in get_args(QueueName)
        },
        "beat": partial(run_beat, settings, clock),
        "simulator": partial(run_simulator, settings, clock, listeners, has_demo_data),
    }
    return [transfer_process, *(create_process(name, target) for name, target in targets.items())]


def create_transfer_process(settings: Settings) -> Process:
    """Put the transfer app on a free loopback port, and store its address in `settings`."""
    listener = create_listener()
    settings.transfer_base_url = HttpUrl(get_loopback_url(listener))
    return create_process("transfers", partial(run_transfer_app, settings, listener))


def create_process(name: str, target: Callable[[], None]) -> Process:
    return Process(name=name, target=run_child, args=(target,))


def run_child(target: Callable[[], None]) -> None:
    # Ctrl-C reaches the whole process group. The parent handles it, and terminates its children.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    signal.signal(signal.SIGTERM, signal.SIG_DFL)
    configure_logging(structlog.dev.ConsoleRenderer(colors=False), logging.WARNING)
    target()


def run_api(settings: Settings, clock: AdjustableClock, listener: socket.socket) -> None:
    app = create_app(settings, clock)
    app.include_router(label_router, prefix="/dev")
    create_server(app, LOOPBACK_HOST, get_port(listener)).run([listener])


def run_transfer_app(settings: Settings, listener: socket.socket) -> None:
    create_server(create_transfer_app(settings), LOOPBACK_HOST, get_port(listener)).run([listener])


def run_beat(settings: Settings, clock: AdjustableClock) -> None:
    create_celery_app(settings, clock).start(["--quiet", "beat"])


def run_simulator(
    settings: Settings, clock: AdjustableClock, listeners: Listeners, has_demo_data: bool
) -> None:
    asyncio.run(
        run_stand_ins(
            settings,
            clock,
            api_url=get_loopback_url(listeners.api),
            control_listener=listeners.control,
            smtp_listener=listeners.smtp,
            has_demo_data=has_demo_data,
        )
    )
