"""Enforcement of Device.Hosts.AccessControl and its schedules, which are allowed time.

This shares no code with the server's schedules, so that it can expose their mistakes.
"""

from datetime import datetime, time

from dev.simulator.device import Device
from dev.simulator.local_time import get_local_time
from dev.simulator.settings import AccessRule, Schedule, Settings, split_list

DAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
SCHEDULE_TABLE_PATH = "Device.Schedules.Schedule."
DAY_SECONDS = 86_400
WEEK_SECONDS = 7 * DAY_SECONDS


def is_access_allowed(device: Device, mac: str) -> bool:
    settings = device.settings
    rule = next((row for row in settings.access_rules.values() if row.mac.lower() == mac), None)
    if rule is None or not rule.is_enabled:
        return True
    if rule.policy == "Deny":
        return False
    schedules = [*list_referenced_schedules(settings, rule).values(), *rule.schedules.values()]
    return not schedules or any(is_schedule_in_effect(device, row) for row in schedules)


def is_schedule_in_effect(device: Device, schedule: Schedule) -> bool:
    if not (device.settings.is_scheduling_enabled and schedule.is_enabled and schedule.start_time):
        return False
    return _is_inside_window(schedule, get_local_time(device)) != schedule.is_inverse


def list_referenced_schedules(settings: Settings, rule: AccessRule) -> dict[str, Schedule]:
    """A reference to a deleted row drops out of the list, as TR-181's strong references do."""
    return {
        reference: schedule
        for reference in split_list(rule.schedule_references)
        if (schedule := find_schedule(settings, reference))
    }


def find_schedule(settings: Settings, reference: str) -> Schedule | None:
    number = reference.removeprefix(SCHEDULE_TABLE_PATH).removesuffix(".")
    if not (reference.startswith(SCHEDULE_TABLE_PATH) and number.isdecimal()):
        return None
    return settings.schedules.get(int(number))


def _is_inside_window(schedule: Schedule, local_time: datetime) -> bool:
    """Durations are read on the wall clock, and continue past midnight into the next day."""
    position = _count_week_seconds(local_time.weekday(), local_time.time())
    start_time = time.fromisoformat(schedule.start_time)
    starts = (
        _count_week_seconds(DAY_NAMES.index(day), start_time) for day in split_list(schedule.days)
    )
    return any((position - start) % WEEK_SECONDS < schedule.duration_seconds for start in starts)


def _count_week_seconds(day_index: int, clock_time: time) -> int:
    return (
        day_index * DAY_SECONDS
        + clock_time.hour * 3600
        + clock_time.minute * 60
        + clock_time.second
    )
