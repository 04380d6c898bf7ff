"""Pauses, Wi-Fi changes and speed tests, while processes die and dependencies disappear."""

import os
import time
from datetime import timedelta
from random import Random

import pytest

from tests.faults.disruptions import ALL_DISRUPTIONS, BASIC_DISRUPTIONS
from tests.faults.rounds import (
    RoundReport,
    check_round,
    check_service,
    create_homes,
    plan_round,
    run_disrupted_operations,
)
from trellis.locations.gateway_writes import LEASE_MARGIN
from trellis.wifi.changes import CHANGE_TIMEOUT

LONG_RUN_SEEDS = [int(seed) for seed in os.environ.get("FAULT_SEEDS", "1,2,3").split(",")]
LONG_RUN_HOME_COUNT = 8


async def test_recovers_from_consecutive_faults(stack):
    random = Random(0)
    # Each fault has homes of its own, so that a later write cannot repair what it left behind.
    fault_count = len(BASIC_DISRUPTIONS)
    homes = await create_homes(stack, 2 * fault_count)
    rounds = [
        await plan_round(homes[2 * index : 2 * index + 2], random) for index in range(fault_count)
    ]
    report = RoundReport("consecutive faults")
    for disruption, operations in zip(BASIC_DISRUPTIONS, rounds, strict=True):
        await run_disrupted_operations(stack, disruption, operations, random, report)

    # The long run waits for these deadlines in real time.
    stack.clock.advance(CHANGE_TIMEOUT + LEASE_MARGIN + timedelta(seconds=1))
    await check_round(stack, [item for operations in rounds for item in operations], report)
    await check_service(stack, homes, random)


@pytest.mark.long
@pytest.mark.timeout(1800)
@pytest.mark.parametrize("seed", LONG_RUN_SEEDS)
async def test_recovers_from_every_fault(stack, seed):
    random = Random(seed)
    homes = await create_homes(stack, LONG_RUN_HOME_COUNT)
    for disruption in random.sample(ALL_DISRUPTIONS, len(ALL_DISRUPTIONS)):
        report = RoundReport(disruption.name)
        operations = await plan_round(homes, random)
        restore_time = await run_disrupted_operations(stack, disruption, operations, random, report)
        await check_round(stack, operations, report)
        report.recovery_seconds = time.monotonic() - restore_time
        print(report, flush=True)
    await check_service(stack, homes, random)
