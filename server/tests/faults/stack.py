"""Server processes that a test can kill, each behind its own PostgreSQL and Redis proxies."""

import asyncio
import multiprocessing
import os
import sys
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from functools import partial

import httpx
from pydantic import HttpUrl

from dev.api_client import ApiClient, create_user_client
from dev.equipment import build_gateway_config, generate_label, register_unit
from dev.homes import set_up_home
from dev.listeners import create_listener, get_loopback_url
from dev.polling import wait_until
from dev.processes import run_api, run_beat, run_child, run_transfer_app
from dev.simulator import SimulatedGateway
from tests.support.proxy import TcpProxy
from trellis.equipment.models import NodeRole
from trellis.runtime import open_runtime
from trellis.worker import run_worker

API_NAMES = ("api-1", "api-2")
WORKER_NAMES = ("default-worker", "slow-worker", "beat")
PROCESS_NAMES = (*API_NAMES, *WORKER_NAMES, "transfers")
DEPENDENCIES = ("database", "redis")
BACKOFF_SCALE = 0.05
RECOVERY_TIMEOUT_SECONDS = 100

# Forking the test's own process would copy its running event loop and its sockets.
PROCESS_CONTEXT = multiprocessing.get_context("forkserver")
PROCESS_CONTEXT.set_forkserver_preload(["dev.processes", "pytest"])


def run_with_log(target, log_path):
    with log_path.open("a") as log_file:
        os.dup2(log_file.fileno(), sys.__stderr__.fileno())
    run_child(target)


class Stack:
    """`runtime` belongs to the test, and reaches PostgreSQL and Redis without a proxy."""

    def __init__(self, runtime, log_directory, exit_stack):
        self.runtime = runtime
        self.clock = runtime.clock
        self.processes = {}
        self.proxies = {}
        self.homes = []
        self._log_directory = log_directory
        self._exit_stack = exit_stack
        self._listeners = {
            name: exit_stack.enter_context(create_listener()) for name in (*API_NAMES, "transfers")
        }

    def get_url(self, name):
        return get_loopback_url(self._listeners[name])

    def list_running_apis(self):
        return [name for name in API_NAMES if self.processes[name].is_alive()]

    def start_process(self, name):
        arguments = (self._build_target(name), self._log_directory / f"{name}.log")
        self.processes[name] = PROCESS_CONTEXT.Process(target=run_with_log, args=arguments)
        self.processes[name].start()

    def kill_processes(self, names):
        for name in names:
            self.processes[name].kill()
        for name in names:
            self.processes[name].join()

    def move_gateway(self, gateway, api_name):
        """Do what a load balancer does with the gateway's next connection."""
        token = gateway.config.url.rpartition("/")[2]
        gateway.set_url(f"{self.get_url(api_name).replace('http', 'ws', 1)}/usp/{token}")

    async def get_health(self, api_name):
        async with ApiClient(self.get_url(api_name)) as client:
            return await client.get("/health")

    async def wait_until_healthy(self):
        async def are_apis_healthy():
            with suppress(httpx.TransportError):
                responses = await asyncio.gather(*map(self.get_health, API_NAMES))
                return all(response.is_success for response in responses)
            return False

        await wait_until(are_apis_healthy, RECOVERY_TIMEOUT_SECONDS)

    async def create_home(self, capability_set, api_name=API_NAMES[0]):
        runtime, url = self.runtime, self.get_url(api_name)
        unit = await register_unit(runtime, generate_label(NodeRole.GATEWAY))
        config = build_gateway_config(unit, runtime.settings, url, capability_set, BACKOFF_SCALE)
        gateway = await self._exit_stack.enter_async_context(SimulatedGateway(config, self.clock))
        owner = await self._exit_stack.enter_async_context(await create_user_client(runtime, url))
        home = await set_up_home(runtime, owner, gateway)
        self.homes.append(home)
        return home

    def _build_target(self, name):
        urls = {f"{item}_url": self.proxies[item, name].url for item in DEPENDENCIES}
        transfer_base_url = HttpUrl(self.get_url("transfers"))
        settings = self.runtime.settings.model_copy(
            update=urls | {"transfer_base_url": transfer_base_url}
        )
        if name in API_NAMES:
            return partial(run_api, settings, self.clock, self._listeners[name])
        if name == "transfers":
            return partial(run_transfer_app, settings, self._listeners[name])
        if name == "beat":
            return partial(run_beat, settings, self.clock)
        return partial(run_worker, settings, self.clock, name.removesuffix("-worker"))


@asynccontextmanager
async def run_stack(settings, clock, log_directory):
    async with AsyncExitStack() as exit_stack:
        runtime = await exit_stack.enter_async_context(open_runtime(settings, clock))
        stack = Stack(runtime, log_directory, exit_stack)
        for name in PROCESS_NAMES:
            for dependency in DEPENDENCIES:
                proxy = TcpProxy(getattr(settings, f"{dependency}_url"))
                stack.proxies[dependency, name] = await exit_stack.enter_async_context(
                    proxy.serve()
                )
        exit_stack.callback(stack.kill_processes, stack.processes)
        for name in PROCESS_NAMES:
            stack.start_process(name)
        await stack.wait_until_healthy()
        yield stack
