from datetime import datetime

import pytest

from dev.simulator import CapabilitySet
from tests.simulator.controller import ACCESS_CONTROL, CLIENT_MAC


async def add_rule(controller, **values):
    return await controller.add_row(ACCESS_CONTROL, PhysAddress=CLIENT_MAC.upper(), **values)


async def allow_only(controller, day, start_time, duration_seconds, **values):
    path = await controller.add_row(
        "Device.Schedules.Schedule.",
        Enable="true",
        Day=day,
        StartTime=start_time,
        Duration=str(duration_seconds),
        **values,
    )
    await add_rule(controller, Enable="true", ScheduleRef=path)


async def test_a_deny_rule_blocks_the_client(controller, gateway):
    await add_rule(controller, Enable="true", AccessPolicy="Deny")
    assert not gateway.has_internet_access(CLIENT_MAC)


async def test_a_rule_is_disabled_by_default(controller, gateway):
    await add_rule(controller, AccessPolicy="Deny")
    assert gateway.has_internet_access(CLIENT_MAC)


async def test_nothing_has_access_without_the_coax_cable(gateway):
    gateway.set_coax(False)
    assert not gateway.has_internet_access(CLIENT_MAC)


@pytest.mark.parametrize(
    ("timestamp", "is_allowed"),
    [
        ("2027-01-10T22:59:59Z", False),
        ("2027-01-10T23:00:00Z", True),
        ("2027-01-11T00:59:59Z", True),
        ("2027-01-11T01:00:00Z", False),
    ],
)
async def test_a_schedule_is_allowed_time_without_the_controller(
    controller, gateway, clock, timestamp, is_allowed
):
    await allow_only(controller, "Sunday", "23:00", 7200)
    gateway.set_controller_reachable(False)
    clock.timestamp = datetime.fromisoformat(timestamp)
    assert gateway.has_internet_access(CLIENT_MAC) is is_allowed


@pytest.mark.parametrize(
    ("time_zone", "timestamp", "is_allowed"),
    [
        ("CST6CDT,M3.2.0,M11.1.0", "2027-11-07T06:45Z", True),
        ("CST6CDT,M3.2.0,M11.1.0", "2027-11-07T07:15Z", False),
        ("CST6CDT,M3.2.0,M11.1.0", "2027-11-07T07:45Z", True),
        ("<+0545>-5:45", "2027-11-06T19:45Z", True),
    ],
)
async def test_a_schedule_follows_the_wall_clock(
    controller, gateway, clock, time_zone, timestamp, is_allowed
):
    await controller.set_values("Device.Time.", LocalTimeZone=time_zone)
    await allow_only(controller, "Sunday", "01:30", 3600)
    clock.timestamp = datetime.fromisoformat(timestamp)
    assert gateway.has_internet_access(CLIENT_MAC) is is_allowed


async def test_an_inverse_schedule_is_blocked_time(controller, gateway):
    await allow_only(controller, "Monday", "00:00", 86400, InverseMode="true")
    assert not gateway.has_internet_access(CLIENT_MAC)


async def test_an_unsynchronized_clock_misplaces_schedules(controller, gateway):
    await allow_only(controller, "Monday", "00:00", 86400)
    gateway.behavior.is_clock_synchronized = False
    assert not gateway.has_internet_access(CLIENT_MAC)


@pytest.mark.parametrize("capability_set", [CapabilitySet.RETIRED_NAMES])
async def test_child_schedules_of_older_firmware_are_enforced(controller, gateway):
    path = await add_rule(controller, Enable="true")
    await controller.add_row(
        f"{path}Schedule.", Enable="true", Day="Friday", StartTime="00:00", Duration="60"
    )
    assert not gateway.has_internet_access(CLIENT_MAC)


async def test_a_factory_reset_discards_the_rules(controller, gateway):
    await add_rule(controller, Enable="true", AccessPolicy="Deny")
    gateway.factory_reset()
    assert gateway.has_internet_access(CLIENT_MAC)
