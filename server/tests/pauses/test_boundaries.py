"""Pauses start and end on time, whether the gateway or the server keeps the time."""

from datetime import datetime, timedelta
from uuid import UUID

import pytest

from dev.polling import wait_until
from dev.simulator import CapabilitySet, Fault, FaultKind
from tests.support.homes import for_each_capability_set
from tests.support.profiles import CHICAGO, get_time
from tests.support.sync import wait_for_sync
from tests.sync.rows import (
    load_location,
    reconnect_gateway,
    wait_for_equipment,
)
from trellis.devices.models import Device

MARGIN = timedelta(seconds=1)


async def add_bedtime(family):
    await family.add_schedule()


async def pause_device_for_an_hour(family):
    await family.home.send("POST", f"{family.device_route}/pause", {"duration": "one_hour"})


async def pause_profile_until_morning(family):
    await family.home.send("POST", f"{family.profile_route}/pause", {"duration": "until_morning"})


async def allow_paused_device(family):
    await family.home.send("POST", f"{family.device_route}/pause", {})
    await family.home.send("POST", f"{family.device_route}/allowance", {"minutes": 15})


for_each_boundary = pytest.mark.parametrize(
    ("arrange", "boundary", "has_access_after"),
    [
        pytest.param(add_bedtime, get_time(hours=1), False, id="schedule starts"),
        pytest.param(add_bedtime, get_time(hours=11), True, id="schedule ends"),
        pytest.param(pause_device_for_an_hour, get_time(hours=1), True, id="timed pause ends"),
        pytest.param(pause_profile_until_morning, get_time(hours=10), True, id="morning comes"),
        pytest.param(allow_paused_device, get_time(minutes=15), False, id="allowance ends"),
    ],
)


async def disconnect_server(gateway):
    gateway.set_controller_reachable(False)
    await wait_for_sync()


@for_each_boundary
@pytest.mark.parametrize(
    "capability_set", [CapabilitySet.ALL_CAPABILITIES, CapabilitySet.RETIRED_NAMES]
)
async def test_gateway_keeps_time_without_the_server(
    family, clock, arrange, boundary, has_access_after
):
    await arrange(family)
    await disconnect_server(family.home.gateway)
    clock.set(boundary - MARGIN)
    assert family.has_access is not has_access_after
    clock.set(boundary)
    assert family.has_access is has_access_after


@for_each_boundary
@pytest.mark.parametrize("capability_set", [CapabilitySet.GATEWAY_ONLY])
async def test_server_switches_a_gateway_without_schedules(
    family, arrange, boundary, has_access_after
):
    await arrange(family)
    await family.run_beat_at(boundary - MARGIN)
    assert family.has_access is not has_access_after
    await family.run_beat_at(boundary)
    assert family.has_access is has_access_after


async def test_server_switches_a_gateway_whose_clock_is_unsynchronized(runtime, family):
    gateway = family.home.gateway
    await family.add_schedule()
    gateway.behavior.is_clock_synchronized = False
    await reconnect_gateway(runtime, gateway, gateway.reboot)
    await wait_for_equipment(runtime, gateway, lambda row: not row.is_clock_synchronized)
    await family.home.wait_until_synchronized()
    assert family.has_access
    await family.run_beat_at(get_time(hours=1))
    assert not family.has_access


async def test_gateway_with_a_fixed_utc_offset_gets_no_schedules(family):
    gateway = family.home.gateway
    gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True, match="M3.2.0"))
    await family.home.send("PUT", "/time-zone", {"timeZone": "America/Denver"})
    await family.add_schedule()
    assert gateway.get_values("Device.Schedules.Schedule.") == {}


async def test_gateway_with_an_unconfirmed_time_zone_gets_no_schedules(family):
    home = family.home
    home.gateway.set_value("Device.Time.LocalTimeZone", "UTC0")
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True, match="LocalTimeZone"))
    await home.client.put(f"{home.path}/time-zone", json={"timeZone": "Asia/Tokyo"})
    await family.add_schedule()
    assert home.gateway.get_values("Device.Schedules.Schedule.") == {}


async def test_server_switches_on_a_daylight_saving_day(family):
    await family.add_schedule(days=[0], start="01:30", end="02:30")
    access = []
    for timestamp in ("05:00", "06:45", "07:15", "07:45", "08:30"):
        await family.run_beat_at(datetime.fromisoformat(f"2027-11-07T{timestamp}Z"))
        access.append(family.has_access)
    assert access == [True, False, True, False, True]
    assert family.home.gateway.get_values("Device.Schedules.Schedule.") == {}


async def test_gateway_takes_over_after_a_daylight_saving_day(family, clock):
    await family.add_schedule()
    for day in (7, 8):
        await family.run_beat_at(datetime(2027, 11, day, tzinfo=CHICAGO))
    clock.set(datetime(2027, 11, 8, 21, tzinfo=CHICAGO))
    assert not family.has_access


async def test_ended_pause_is_removed_and_does_not_recur_a_week_later(runtime, family, clock):
    await pause_device_for_an_hour(family)
    await family.run_beat_at(get_time(hours=1))
    clock.set(get_time(hours=7 * 24, minutes=30))
    assert family.has_access
    assert (await load_location(runtime, family.home)).next_access_boundary_at is None


async def test_ended_pause_is_cleared_from_the_device(runtime, family):
    await pause_device_for_an_hour(family)
    await family.run_beat_at(get_time(hours=1))
    async with runtime.database.read() as session:
        assert not (await session.get_one(Device, UUID(family.device["id"]))).paused


async def test_phones_are_told_when_a_schedule_starts(family, listen_to_events):
    await family.add_schedule()
    events = await listen_to_events(family.home.client)
    await family.run_beat_at(get_time(hours=1))
    assert "devices" in (await events.wait_for_topic("profiles"))["topics"]


@pytest.mark.parametrize("capability_set", [CapabilitySet.GATEWAY_ONLY])
async def test_boundary_missed_while_disconnected_is_applied_on_return(runtime, family):
    gateway = family.home.gateway
    await family.add_schedule()
    await disconnect_server(gateway)
    await family.run_beat_at(get_time(hours=1))
    assert (await load_location(runtime, family.home)).next_access_boundary_at == get_time(hours=11)
    gateway.set_controller_reachable(True)
    await wait_until(lambda: not family.has_access)


@for_each_capability_set
async def test_schedule_follows_a_new_time_zone(family):
    await family.add_schedule()
    await family.home.send("PUT", "/time-zone", {"timeZone": "America/New_York"})
    assert (await family.get_pause_state())["reason"] == "schedule"
    assert not family.has_access


@pytest.mark.parametrize(
    ("duration", "expected_end"),
    [("until_morning", get_time(hours=11)), ("one_hour", get_time(hours=1))],
)
async def test_only_a_pause_until_morning_follows_a_new_time_zone(
    family, clock, duration, expected_end
):
    await family.home.send("POST", f"{family.profile_route}/pause", {"duration": duration})
    await family.home.send("PUT", "/time-zone", {"timeZone": "America/Denver"})
    clock.set(expected_end - MARGIN)
    assert not family.has_access
    clock.set(expected_end)
    assert family.has_access


async def test_schedule_survives_a_factory_reset(runtime, family, clock):
    gateway = family.home.gateway
    await family.add_schedule()
    await reconnect_gateway(runtime, gateway, gateway.factory_reset)
    await family.home.wait_until_synchronized()
    assert family.has_access
    clock.set(get_time(hours=1))
    assert not family.has_access
