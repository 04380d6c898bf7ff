"""Writing an access policy as the difference from the rows that the gateway has.

A host's access changes in one atomic message, from its old rule directly to its new one.
Schedules are added before that message and deleted after it. An interrupted call can leave
unused schedules, which the next call deletes.
"""

from trellis.gateway.access_policy import AccessPolicy, AccessRule
from trellis.gateway.capabilities import Capabilities, ScheduleForm
from trellis.gateway.data_model import DataModel, DataObject, read_data_model
from trellis.gateway.errors import UnsupportedOperationError
from trellis.gateway.schedules import (
    Schedule,
    build_schedules,
    create_alias,
    is_own_row,
    parse_schedule,
)
from trellis.gateway.values import parse_references
from trellis.usp.client import UspClient

_RULES = "Device.Hosts.AccessControl."
_SCHEDULE_SETTINGS = "Device.Schedules."
_SHARED_SCHEDULES = "Device.Schedules.Schedule."

_PATHS_BY_SCHEDULE_FORM = {
    None: [f"{_RULES}*."],
    ScheduleForm.SHARED: [f"{_RULES}*.", f"{_SCHEDULE_SETTINGS}Enable", f"{_SHARED_SCHEDULES}*."],
    ScheduleForm.CHILD: [f"{_RULES}*.", f"{_RULES}*.Schedule.*."],
}

_Updates = dict[str, dict[str, str]]


async def apply_access_policy(
    client: UspClient, capabilities: Capabilities, policy: AccessPolicy
) -> None:
    """Make the gateway enforce `policy`. Pausing or resuming a host takes two round trips."""
    _check_support(capabilities, policy)
    if not capabilities.has_access_control:
        return
    model = await read_data_model(client, _PATHS_BY_SCHEDULE_FORM[capabilities.schedule_form])
    await client.delete(_list_conflicting_rows(model, policy))

    rows: dict[str, DataObject] = {}
    obsolete_paths = []
    for row in filter(is_own_row, model.get_rows(_RULES)):
        mac = row.get_mac("PhysAddress")
        if mac and mac in policy and mac not in rows:
            rows[mac] = row
        else:
            obsolete_paths.append(row.path)

    if capabilities.schedule_form is ScheduleForm.CHILD:
        obsolete_paths += await _write_with_child_schedules(client, model, rows, policy)
    else:
        obsolete_paths += await _write_with_shared_schedules(client, model, rows, policy)
    await client.delete(obsolete_paths)


def _check_support(capabilities: Capabilities, policy: AccessPolicy) -> None:
    if policy and not capabilities.has_access_control:
        raise UnsupportedOperationError(f"The gateway does not support {_RULES}")
    if not capabilities.has_schedules and any(rule.allowed_windows for rule in policy.values()):
        raise UnsupportedOperationError("policy has allowed_windows; the gateway has no schedules")


def _list_conflicting_rows(model: DataModel, policy: AccessPolicy) -> list[str]:
    """Return the paths of the rows that other managers have for the hosts in `policy`.

    The table has one row for each MAC address, and an Alias cannot be changed. Even a row that
    denies access is replaced, because it would outlast the pause and make a resume ineffective.
    """
    return [
        row.path
        for row in model.get_rows(_RULES)
        if row.get_mac("PhysAddress") in policy and not is_own_row(row)
    ]


async def _write_with_shared_schedules(
    client: UspClient, model: DataModel, rows: dict[str, DataObject], policy: AccessPolicy
) -> list[str]:
    """Write `policy` in the form of Device:2.18, and return the paths of unused schedules."""
    schedules = {rule: build_schedules(rule) for rule in dict.fromkeys(policy.values())}
    own_rows = list(filter(is_own_row, model.get_rows(_SHARED_SCHEDULES)))
    paths = await _add_shared_schedules(
        client, own_rows, [item for items in schedules.values() for item in items]
    )
    if paths and model.get_object(_SCHEDULE_SETTINGS).get_boolean("Enable") is False:
        await client.set({_SCHEDULE_SETTINGS: {"Enable": "true"}})

    additions = []
    updates: _Updates = {}
    for mac, rule in policy.items():
        references = [paths[schedule] for schedule in schedules[rule]]
        row = rows.get(mac)
        old_references = parse_references(row.get_raw("ScheduleRef")) if row else []
        parameters = _build_rule_parameters(rule)
        has_same_schedules = set(references) == set(old_references)
        if not has_same_schedules:
            parameters["ScheduleRef"] = ",".join(path.removesuffix(".") for path in references)
        if row is None:
            additions.append((_RULES, _build_key_parameters(mac) | parameters))
        elif not (has_same_schedules and _has_rule_parameters(row, rule)):
            updates[row.path] = parameters
    await client.add(additions)
    await client.set(updates)
    used_paths = set(paths.values())
    return [row.path for row in own_rows if row.path not in used_paths]


async def _add_shared_schedules(
    client: UspClient, own_rows: list[DataObject], schedules: list[Schedule]
) -> dict[Schedule, str]:
    """Return the row path of each of `schedules`, adding the rows that are missing."""
    existing_paths = {parse_schedule(row): row.path for row in own_rows}
    paths = {item: existing_paths[item] for item in schedules if item in existing_paths}
    if missing := [item for item in dict.fromkeys(schedules) if item not in paths]:
        created_paths = await client.add(
            [
                (
                    _SHARED_SCHEDULES,
                    {"Alias": create_alias(), "Enable": "true"} | item.build_parameters(),
                )
                for item in missing
            ]
        )
        paths.update(zip(missing, created_paths, strict=True))
    return paths


async def _write_with_child_schedules(
    client: UspClient, model: DataModel, rows: dict[str, DataObject], policy: AccessPolicy
) -> list[str]:
    """Write `policy` in the form of Device:2.14 to 2.17, and return the paths of unused schedules.

    New schedules start disabled, so that one Set can switch from the old ones to them.
    """
    updates: _Updates = {
        row.path: _build_rule_parameters(policy[mac])
        for mac, row in rows.items()
        if not _has_rule_parameters(row, policy[mac])
    }
    if new_macs := [mac for mac in policy if mac not in rows]:
        additions = [(_RULES, _build_initial_parameters(mac, policy[mac])) for mac in new_macs]
        for mac, path in zip(new_macs, await client.add(additions), strict=True):
            rows[mac] = model.get_object(path)
            if policy[mac].allowed_windows:
                updates[path] = {"Enable": "true"}

    new_schedules = []
    obsolete_paths = []
    for mac, row in rows.items():
        missing = build_schedules(policy[mac])
        for child in row.get_rows("Schedule."):
            if (schedule := parse_schedule(child)) in missing:
                missing.remove(schedule)
            else:
                updates[child.path] = {"Enable": "false"}
                obsolete_paths.append(child.path)
        new_schedules += [
            (f"{row.path}Schedule.", item.build_parameters() | {"Enable": "false"})
            for item in missing
        ]
    updates |= {path: {"Enable": "true"} for path in await client.add(new_schedules)}
    await client.set(updates)
    return obsolete_paths


def _build_initial_parameters(mac: str, rule: AccessRule) -> dict[str, str]:
    """A row with allowed windows stays disabled until the Set that enables its schedules."""
    parameters = _build_key_parameters(mac) | _build_rule_parameters(rule)
    return parameters | {"Enable": "false" if rule.allowed_windows else "true"}


def _build_key_parameters(mac: str) -> dict[str, str]:
    return {"Alias": create_alias(), "PhysAddress": mac}


def _build_rule_parameters(rule: AccessRule) -> dict[str, str]:
    return {"Enable": "true", "AccessPolicy": "Allow" if rule.allowed_windows else "Deny"}


def _has_rule_parameters(row: DataObject, rule: AccessRule) -> bool:
    expected_policy = _build_rule_parameters(rule)["AccessPolicy"]
    return bool(row.get_boolean("Enable")) and row.get_raw("AccessPolicy") == expected_policy
