"""Runs the production commands as an operator does, with settings from the environment only."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx
from cryptography.fernet import Fernet
from prometheus_client.parser import text_string_to_metric_families

from dev.api_client import ApiClient
from dev.listeners import LOOPBACK_HOST, create_listener, get_port
from dev.polling import wait_until

# After a first `poetry -C server install`, the script's shebang is a relative path.
COMMAND = [sys.executable, Path(sys.executable).with_name("trellis")]
STARTUP_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 20


def reserve_port():
    """Leave a port in TIME_WAIT: a server can bind it, but no other test's port 0 gets it."""
    with create_listener() as listener, socket.create_connection(listener.getsockname()):
        listener.accept()[0].close()
        return get_port(listener)


def get_url(port):
    return f"http://{LOOPBACK_HOST}:{port}"


@dataclass
class Deployment:
    environment: dict[str, str]
    log_directory: Path
    metrics_ports: dict[str, int]

    @property
    def api_url(self):
        return self.environment["PUBLIC_URL"]

    async def run_command(self, *arguments):
        """Return the command's standard output."""
        command = [*COMMAND, *arguments]
        return await asyncio.to_thread(
            subprocess.check_output, command, env=self.environment, text=True
        )

    async def wait_until_ready(self):
        async def is_ready():
            with suppress(httpx.TransportError):
                async with ApiClient(self.api_url) as client:
                    await client.get(f"{self.environment['TRANSFER_BASE_URL']}/health")
                    return (await client.get("/health")).is_success
            return False

        await wait_until(is_ready, STARTUP_TIMEOUT_SECONDS)

    async def sum_metric(self, process_name, sample_name, **labels):
        async with ApiClient(get_url(self.metrics_ports[process_name])) as client:
            text = (await client.get("/metrics")).text
        return sum(
            sample.value
            for family in text_string_to_metric_families(text)
            for sample in family.samples
            if sample.name == sample_name and labels.items() <= sample.labels.items()
        )

    def read_logs(self):
        return {path.stem: path.read_text() for path in self.log_directory.glob("*.log")}


@contextmanager
def run_process(deployment, name, arguments):
    environment = deployment.environment | {"METRICS_PORT": str(deployment.metrics_ports[name])}
    with (deployment.log_directory / f"{name}.log").open("w") as log_file:
        command = [*COMMAND, *arguments]
        process = subprocess.Popen(command, env=environment, stdout=log_file, stderr=log_file)
    try:
        yield
    finally:
        process.kill()
        process.wait(STOP_TIMEOUT_SECONDS)


@contextmanager
def run_deployment(settings, smtp_port, log_directory):
    arguments = {
        "api": ["api"],
        "transfers": ["transfers"],
        "default-worker": ["worker"],
        "slow-worker": ["worker", "--queue", "slow"],
        "beat": ["beat"],
    }
    ports = {name: reserve_port() for name in (*arguments, "public-api", "public-transfers")}
    for name in ("api", "transfers"):
        arguments[name] += ["--port", str(ports[f"public-{name}"])]
    environment = {
        "PATH": os.environ["PATH"],
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": "4",
        "REDIS_URL": settings.redis_url,
        "REDIS_PREFIX": settings.redis_prefix,
        "ENCRYPTION_KEY": Fernet.generate_key().decode(),
        "PUBLIC_URL": get_url(ports["public-api"]),
        "TRANSFER_BASE_URL": get_url(ports["public-transfers"]),
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "trellis@example.com",
        "SPEED_TEST_DURATION_SECONDS": "1",
        "MAX_CONCURRENT_NIGHTLY_TESTS": "0",
    }
    deployment = Deployment(environment, log_directory, ports)
    with ExitStack() as processes:
        for name in arguments:
            processes.enter_context(run_process(deployment, name, arguments[name]))
        yield deployment
