import logging

import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from dev.simulator import Fault, FaultKind
from tests.support.wifi import change_guest_network, run_change
from trellis.models import metadata

PASSWORD = "unique-secret-77"


async def exercise_passwords(home):
    """Run an invalid, a refused and two applied changes. Return every password involved."""
    await home.client.post(f"{home.path}/wifi/changes", json={"ssid": "", "password": PASSWORD})
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, match=PASSWORD, count=1))
    await run_change(home, "changes", ssid=home.ssid, password=PASSWORD)
    await run_change(home, "changes", ssid=home.ssid, password=PASSWORD)
    guest = await change_guest_network(home, isEnabled=True)
    return [home.password, PASSWORD, guest["password"]]


def find_leaks(passwords, output):
    return [password for password in passwords if password in str(output)]


async def test_no_log_holds_a_password(home, caplog):
    with caplog.at_level(logging.INFO), capture_logs() as entries:
        passwords = await exercise_passwords(home)
    assert caplog.records
    assert find_leaks(passwords, [caplog.text, entries]) == []


async def test_no_event_holds_a_password(home, listen_to_events):
    events = await listen_to_events(home.client)
    passwords = await exercise_passwords(home)
    # This event marks the end of those that the changes caused.
    await home.send("POST", "/profiles", {"name": "Kids"})
    messages = [await events.receive()]
    while "profiles" not in messages[-1]["topics"]:
        messages.append(await events.receive())
    assert "wifi" in str(messages)
    assert find_leaks(passwords, messages) == []


async def test_no_job_argument_holds_a_password(home, jobs):
    assert find_leaks(await exercise_passwords(home), jobs.enqueued) == []


@pytest.mark.parametrize("is_pending", [False, True])
async def test_no_column_holds_a_password(runtime, home, jobs, is_pending):
    passwords = await exercise_passwords(home)
    if is_pending:
        jobs.is_paused = True
        await home.send("POST", "/wifi/changes", {"ssid": "Renamed", "password": PASSWORD})
    async with runtime.database.read() as session:
        rows = [
            list(map(tuple, await session.execute(select(table))))
            for table in metadata.tables.values()
        ]
    assert home.ssid in str(rows)
    assert find_leaks(passwords, rows) == []
