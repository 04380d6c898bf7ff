"""One run of the production processes, and what it leaves in their logs and metrics."""

import json
import re
from contextlib import AsyncExitStack

import pytest

from dev.listeners import create_listener, get_port
from dev.polling import wait_until
from dev.settings import DevelopmentSettings
from dev.smtp_catcher import Mailbox, run_smtp_catcher
from dev.storage import open_temporary_storage
from tests.production.processes import run_deployment
from tests.production.scenario import INVITEE_EMAIL, OWNER_EMAIL, Scenario

# The digits of a sign-in code can also occur in a timestamp, a duration or an id.
NUMERIC_VALUE_PATTERN = re.compile(r"\d\.\d+|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


@pytest.fixture(scope="module")
def storage_settings():
    with open_temporary_storage(DevelopmentSettings()) as settings:
        yield settings


@pytest.fixture(scope="module")
async def scenario(storage_settings, tmp_path_factory):
    mailbox, smtp_listener = Mailbox(), create_listener()
    async with run_smtp_catcher(mailbox, smtp_listener), AsyncExitStack() as exit_stack:
        deployment = exit_stack.enter_context(
            run_deployment(
                storage_settings, get_port(smtp_listener), tmp_path_factory.mktemp("deployment")
            )
        )
        scenario = Scenario(deployment, mailbox, exit_stack)
        await scenario.run_steps()
        yield scenario


@pytest.fixture
def deployment(scenario):
    return scenario.deployment


def test_pause_reaches_the_gateway(scenario):
    assert not scenario.home.gateway.has_internet_access(scenario.home.devices[0]["mac"])


def test_no_log_holds_a_secret_or_an_email_address(scenario, deployment):
    secrets = scenario.secrets | {"key": deployment.environment["ENCRYPTION_KEY"]}
    logs = {
        name: NUMERIC_VALUE_PATTERN.sub("", log) for name, log in deployment.read_logs().items()
    }

    leaks = [
        (process_name, line)
        for process_name, log in logs.items()
        for line in log.splitlines()
        if any(secret in line for secret in (*secrets.values(), OWNER_EMAIL, INVITEE_EMAIL))
    ]

    assert {"DownloadURL", "UploadURL"} <= secrets.keys()
    assert leaks == []


def test_every_log_line_is_structured(deployment):
    lines = [line for log in deployment.read_logs().values() for line in log.splitlines()]

    assert all({"event", "level", "timestamp"} <= json.loads(line).keys() for line in lines)


def test_request_is_logged_with_its_operation_and_location(scenario, deployment):
    entries = map(json.loads, deployment.read_logs()["api"].splitlines())

    [entry] = (entry for entry in entries if entry.get("operation") == "pause_device")

    assert (entry["status"], entry["location_id"]) == (200, scenario.home.location_id)


@pytest.mark.parametrize(
    ("process_name", "sample_name", "labels"),
    [
        ("api", "http_request_duration_seconds_count", {"operation": "pause_device"}),
        ("api", "connected_gateways", {}),
        ("api", "gateway_call_duration_seconds_count", {"result": "success"}),
        ("transfers", "http_request_duration_seconds_count", {"operation": "send_download"}),
        ("slow-worker", "gateway_call_duration_seconds_count", {"result": "refused"}),
        ("slow-worker", "job_delay_seconds_count", {}),
        ("default-worker", "job_delay_seconds_count", {"job_name": "enforce_pause_boundaries"}),
        ("default-worker", "jobs_total", {"result": "success"}),
    ],
)
async def test_process_serves_its_metrics(deployment, process_name, sample_name, labels):
    assert await wait_until(
        lambda: deployment.sum_metric(process_name, f"trellis_{sample_name}", **labels)
    )


async def test_public_port_serves_no_metrics(scenario):
    assert (await scenario.home.client.get("/metrics")).status_code == 404
