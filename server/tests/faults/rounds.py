"""A round: overlapping operations in several homes, a fault in their middle, and the checks."""

import asyncio
import time
from collections import Counter
from contextlib import suppress
from dataclasses import dataclass, field
from itertools import cycle

from dev.polling import wait_until
from dev.simulator import CapabilitySet, Fault, FaultKind
from tests.faults import consistency
from tests.faults.operations import MAX_START_DELAY_SECONDS, plan_operations
from tests.faults.stack import API_NAMES


@dataclass
class RoundReport:
    name: str
    # The calls that were unanswered, and the jobs that were unfinished, when the fault began.
    interrupted_count: int = 0
    outcomes: Counter = field(default_factory=Counter)
    status_codes: Counter = field(default_factory=Counter)
    health_seconds: list = field(default_factory=list)
    refusal_seconds: list = field(default_factory=list)
    recovery_seconds: float = 0

    def __str__(self):
        return (
            f"{self.name}: {self.interrupted_count} interrupted, "
            f"slowest 503 {max(self.refusal_seconds, default=0):.2f} s, "
            f"slowest /health {max(self.health_seconds, default=0):.2f} s, "
            f"recovered in {self.recovery_seconds:.0f} s\n"
            f"  {dict(self.outcomes)}, statuses {dict(self.status_codes)}"
        )


async def create_homes(stack, home_count):
    """Spread the homes over the capability sets and the API processes."""
    choices = zip(range(home_count), cycle(CapabilitySet), cycle(API_NAMES))
    homes = await asyncio.gather(*(stack.create_home(*choice) for _, *choice in choices))
    for home in homes:
        # Slow answers widen the window in which a change is on the gateway alone.
        home.gateway.inject_fault(
            Fault(FaultKind.DELAY_RESPONSE, writes_only=True, delay_seconds=0.15)
        )
        home.gateway.behavior.ssid_apply_seconds = 0.2
        behavior = home.gateway.behavior
        behavior.max_test_seconds, behavior.download_mbps, behavior.upload_mbps = 0.3, 10, 5
    return homes


async def plan_round(homes, random):
    return [operation for home in homes for operation in await plan_operations(home, random)]


async def run_disrupted_operations(stack, disruption, operations, random, report):
    gateways = {operation.home.gateway for operation in operations}
    for gateway in gateways:
        gateway.writes.clear()
    trigger_count = random.randint(len(operations) // 3, len(operations))
    duration_seconds = MAX_START_DELAY_SECONDS * random.uniform(0.5, 2)

    async with asyncio.TaskGroup() as tasks:
        for operation in operations:
            tasks.create_task(operation.send(stack, random))
        # Counting writes puts the fault among them however fast the machine is.
        # Calls that follow an earlier fault can be refused, and then cause fewer writes.
        with suppress(TimeoutError):
            await wait_until(lambda: count_writes(gateways) >= trigger_count, timeout_seconds=5)
        report.interrupted_count = sum(
            operation.is_sent and operation.duration_seconds is None for operation in operations
        ) + await count_unfinished_jobs(stack)
        async with disruption.apply(stack, random, report):
            await asyncio.sleep(duration_seconds)
        restore_time = time.monotonic()
    await stack.wait_until_healthy()
    return restore_time


def count_writes(gateways):
    return sum(len(gateway.writes) for gateway in gateways)


async def count_unfinished_jobs(stack):
    work = await consistency.list_unfinished_work(stack)
    return sum(item.startswith(("pending Wi-Fi change", "running speed test")) for item in work)


async def check_round(stack, operations, report):
    stuck_work = await consistency.wait_for_recovery(stack)
    assert not stuck_work, f"{report.name}: {stuck_work}"
    differences = await wait_for_agreement(stack)
    assert not differences, f"{report.name}: {differences}"
    for operation in operations:
        report.outcomes[await consistency.check_outcome(operation)] += 1
        report.status_codes[operation.status_code] += 1
    exited_names = [name for name, process in stack.processes.items() if not process.is_alive()]
    assert not exited_names, f"{report.name}: {exited_names} exited"


async def wait_for_agreement(stack):
    """Return the differences that last. A reconnecting gateway's restore can still be running."""

    async def list_differences():
        results = await asyncio.gather(*map(consistency.list_gateway_differences, stack.homes))
        return [difference for result in results for difference in result]

    async def do_gateways_agree():
        return not await list_differences()

    with suppress(TimeoutError):
        await wait_until(do_gateways_agree, timeout_seconds=10)
    return await list_differences()


async def check_service(stack, homes, random):
    """Assert that every kind of operation succeeds again in each of `homes`."""
    operations = await plan_round(homes, random)
    await asyncio.gather(*(operation.send(stack, random) for operation in operations))
    report = RoundReport("no fault")
    await check_round(stack, operations, report)
    assert report.outcomes == {"applied": len(operations)}, report.status_codes
