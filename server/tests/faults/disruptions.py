"""The faults. `apply` is a context manager that lasts as long as the fault."""

import asyncio
import time
from collections.abc import Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass

from tests.faults.stack import API_NAMES, DEPENDENCIES, PROCESS_NAMES, WORKER_NAMES
from tests.support.proxy import TcpProxy


@dataclass(frozen=True)
class Kill:
    """SIGKILL, and a restart as by a process supervisor."""

    name: str
    process_names: tuple[str, ...]

    @asynccontextmanager
    async def apply(self, stack, random, _report):
        stack.kill_processes(self.process_names)
        lost_urls = [
            stack.get_url(name).removeprefix("http") + "/"
            for name in API_NAMES
            if name in self.process_names
        ]
        for home in stack.homes:
            if any(url in home.gateway.config.url for url in lost_urls):
                stack.move_gateway(home.gateway, random.choice(API_NAMES))
        yield
        for name in self.process_names:
            stack.start_process(name)


@dataclass(frozen=True)
class Outage:
    name: str
    dependency: str
    interrupt_proxy: Callable[[TcpProxy], None]
    process_names: tuple[str, ...] = PROCESS_NAMES
    # These are killed and started again while the dependency is down.
    restarted_names: tuple[str, ...] = ()

    @asynccontextmanager
    async def apply(self, stack, _random, report):
        proxies = [stack.proxies[self.dependency, name] for name in self.process_names]
        for proxy in proxies:
            self.interrupt_proxy(proxy)
        stack.kill_processes(self.restarted_names)
        for name in self.restarted_names:
            stack.start_process(name)
        api_names = [name for name in API_NAMES if name in self.process_names]
        async with asyncio.TaskGroup() as tasks:
            for name in api_names:
                tasks.create_task(self._check_health(stack, name, report))
                tasks.create_task(self._check_refusal(stack, name, report))
            yield
        for proxy in proxies:
            proxy.allow_connections()

    async def _check_health(self, stack, api_name, report):
        start_time = time.monotonic()
        response = await stack.get_health(api_name)
        report.health_seconds.append(time.monotonic() - start_time)
        expected_body = {item: "down" if item == self.dependency else "up" for item in DEPENDENCIES}
        assert (response.status_code, response.json()) == (503, expected_body), self.name

    async def _check_refusal(self, stack, api_name, report):
        """A Wi-Fi change needs both dependencies."""
        home = stack.homes[0]
        url = f"{stack.get_url(api_name)}{home.path}/wifi/changes"
        start_time = time.monotonic()
        response = await home.client.post(
            url, json={"ssid": "Refused", "password": "refused-1"}, headers={"Connection": "close"}
        )
        report.refusal_seconds.append(time.monotonic() - start_time)
        assert response.status_code == 503, f"{self.name}: {response.text}"


CUT, STALL, SILENCE = (
    TcpProxy.cut_connections,
    TcpProxy.stall_connections,
    TcpProxy.silence_connections,
)

BASIC_DISRUPTIONS = (
    Outage("Redis reset", "redis", CUT),
    Outage("PostgreSQL reset", "database", CUT),
    Kill("workers and beat killed", WORKER_NAMES),
    Kill("API process killed", API_NAMES[:1]),
)

ALL_DISRUPTIONS = (
    *BASIC_DISRUPTIONS,
    Outage("Redis stalled", "redis", STALL),
    Outage("PostgreSQL stalled", "database", STALL),
    Outage("Redis silent", "redis", SILENCE),
    Outage("PostgreSQL silent", "database", SILENCE),
    Outage("Redis stalled for one API process", "redis", STALL, API_NAMES[1:]),
    Outage("Redis reset, workers restarted", "redis", CUT, restarted_names=WORKER_NAMES),
)
