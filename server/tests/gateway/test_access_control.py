from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from dev.simulator import CapabilitySet
from tests.gateway.results import HOST_MAC
from tests.support.homes import for_each_capability_set
from trellis.gateway.access_control import apply_access_policy
from trellis.gateway.access_policy import DENIED, AccessRule, AllowedWindow
from trellis.gateway.errors import UnsupportedOperationError
from trellis.gateway.time_zone import apply_time_zone

OTHER_MAC = "00:00:5E:00:53:BB"
MONDAY_09_00 = datetime(2027, 1, 11, 9, tzinfo=UTC)
MONDAY_15_00 = datetime(2027, 1, 11, 15, tzinfo=UTC)
MONDAY_21_00 = datetime(2027, 1, 11, 21, tzinfo=UTC)
MORNINGS = AccessRule(frozenset(AllowedWindow(day, 8 * 60, 12 * 60) for day in (1, 2)))
AFTERNOONS = AccessRule(frozenset(AllowedWindow(day, 12 * 60, 18 * 60) for day in (1, 2)))

for_each_schedule_form = pytest.mark.parametrize(
    "capability_set", [CapabilitySet.ALL_CAPABILITIES, CapabilitySet.RETIRED_NAMES]
)


@pytest.fixture
async def apply_policy(usp_client, capabilities, gateway, clock):
    await apply_time_zone(usp_client, capabilities, ZoneInfo("UTC"), clock.now())
    gateway.writes.clear()
    return lambda policy: apply_access_policy(usp_client, capabilities, policy)


@pytest.fixture
def list_access(gateway, clock):
    """Return the host's access on a Monday at 09:00, 15:00 and 21:00."""

    def list_access():
        now = clock.now()
        access = []
        for timestamp in (MONDAY_09_00, MONDAY_15_00, MONDAY_21_00):
            clock.set(timestamp)
            access.append(gateway.has_internet_access(HOST_MAC))
        clock.set(now)
        return access

    return list_access


async def add_foreign_row(usp_client, access_policy):
    parameters = {"PhysAddress": HOST_MAC.lower(), "Enable": "true", "AccessPolicy": access_policy}
    await usp_client.add([("Device.Hosts.AccessControl.", parameters)])


@for_each_capability_set
async def test_denies_only_the_listed_host_with_one_write(apply_policy, gateway):
    await apply_policy({HOST_MAC: DENIED})

    assert not gateway.has_internet_access(HOST_MAC)
    assert gateway.has_internet_access(OTHER_MAC)
    assert len(gateway.writes) == 1


@for_each_capability_set
async def test_host_that_leaves_the_policy_is_unrestricted(apply_policy, gateway):
    await apply_policy({HOST_MAC: DENIED, OTHER_MAC: DENIED})

    await apply_policy({OTHER_MAC: DENIED})

    assert gateway.has_internet_access(HOST_MAC)
    assert not gateway.has_internet_access(OTHER_MAC)


@for_each_schedule_form
@pytest.mark.parametrize(
    ("old_rule", "new_rule", "expected"),
    [
        (None, MORNINGS, [True, False, False]),
        (DENIED, MORNINGS, [True, False, False]),
        (MORNINGS, AFTERNOONS, [False, True, False]),
        (MORNINGS, DENIED, [False, False, False]),
        (MORNINGS, None, [True, True, True]),
    ],
)
async def test_access_changes_directly_from_the_old_rule_to_the_new(
    apply_policy, list_access, usp_client, monkeypatch, old_rule, new_rule, expected
):
    await apply_policy({HOST_MAC: old_rule} if old_rule else {})
    old_access = list_access()
    observed = []

    def observe(write):
        async def write_and_observe(argument):
            result = await write(argument)
            observed.append(list_access())
            return result

        return write_and_observe

    for name in ("add", "set", "delete"):
        monkeypatch.setattr(usp_client, name, observe(getattr(usp_client, name)))

    await apply_policy({HOST_MAC: new_rule} if new_rule else {})

    assert observed[-1] == expected
    assert all(access in (old_access, expected) for access in observed)


@for_each_schedule_form
async def test_unchanged_policy_writes_nothing(apply_policy, gateway):
    policy = {HOST_MAC: MORNINGS, OTHER_MAC: DENIED}
    await apply_policy(policy)
    gateway.writes.clear()

    await apply_policy(policy)

    assert gateway.writes == []


async def test_hosts_with_one_rule_share_its_schedule_rows(apply_policy, gateway):
    await apply_policy({HOST_MAC: MORNINGS, OTHER_MAC: MORNINGS})

    assert list(gateway.get_values("Device.Schedules.Schedule.*.Day").values()) == [
        "Monday,Tuesday"
    ]


async def test_unused_schedule_rows_are_deleted(apply_policy, gateway):
    await apply_policy({HOST_MAC: MORNINGS})

    await apply_policy({})

    assert gateway.get_values("Device.Schedules.Schedule.*.Day") == {}


async def test_schedules_are_switched_on_when_needed(apply_policy, list_access, gateway):
    gateway.set_value("Device.Schedules.Enable", "false")

    await apply_policy({HOST_MAC: MORNINGS})

    assert list_access() == [True, False, False]


async def test_foreign_row_that_allows_access_does_not_prevent_a_pause(
    apply_policy, usp_client, gateway
):
    await add_foreign_row(usp_client, "Allow")

    await apply_policy({HOST_MAC: DENIED})

    assert not gateway.has_internet_access(HOST_MAC)


async def test_foreign_row_that_denies_access_does_not_prevent_a_resume(
    apply_policy, usp_client, gateway
):
    await add_foreign_row(usp_client, "Deny")

    await apply_policy({HOST_MAC: DENIED})
    await apply_policy({})

    assert gateway.has_internet_access(HOST_MAC)


async def test_foreign_row_of_a_host_outside_the_policy_stays(apply_policy, usp_client, gateway):
    await add_foreign_row(usp_client, "Deny")

    await apply_policy({OTHER_MAC: DENIED})

    assert not gateway.has_internet_access(HOST_MAC)


@pytest.mark.parametrize("capability_set", [CapabilitySet.GATEWAY_ONLY])
async def test_windows_are_refused_without_schedule_support(apply_policy, gateway):
    with pytest.raises(UnsupportedOperationError):
        await apply_policy({HOST_MAC: MORNINGS})

    assert gateway.writes == []


async def test_foreign_schedule_stays(apply_policy, usp_client, gateway):
    await usp_client.add([("Device.Schedules.Schedule.", {"Day": "Sunday"})])

    await apply_policy({HOST_MAC: DENIED})

    assert list(gateway.get_values("Device.Schedules.Schedule.*.Day").values()) == ["Sunday"]


async def test_disabled_rule_is_enabled_again(apply_policy, gateway):
    await apply_policy({HOST_MAC: DENIED})
    [enable_path] = gateway.get_values("Device.Hosts.AccessControl.*.Enable")
    gateway.set_value(enable_path, "false")

    await apply_policy({HOST_MAC: DENIED})

    assert not gateway.has_internet_access(HOST_MAC)
