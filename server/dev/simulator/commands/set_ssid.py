"""SetSSID(), which adds, changes or removes a network on every mesh node."""

import asyncio

from dev.simulator.airtime import Band
from dev.simulator.commands.arguments import INVALID_INPUT, OTHER_ERROR, SUCCESS
from dev.simulator.data_model.parameters import BOOLEAN_VALUES
from dev.simulator.data_model.schema import Arguments
from dev.simulator.device import Device
from dev.simulator.settings import AccessPoint, NetworkRole, split_list

AKMS_BY_SECURITY_MODE = {
    "WPA2-Personal": "psk",
    "WPA3-Personal": "sae",
    "WPA3-Personal-Transition": "psk+sae",
}
SECURITY_MODES_BY_AKMS = {akms: mode for mode, akms in AKMS_BY_SECURITY_MODE.items()}


def is_valid_ssid(ssid: str) -> bool:
    return 1 <= len(ssid.encode()) <= 32


def is_valid_passphrase(passphrase: str) -> bool:
    return 8 <= len(passphrase) <= 63 and passphrase.isascii() and passphrase.isprintable()


async def set_ssid(device: Device, _: object, inputs: Arguments) -> Arguments:
    await asyncio.sleep(device.behavior.ssid_apply_seconds)
    step, rows = inputs["AddRemoveChange"], _find_network(device, inputs["SSID"])
    if step == device.behavior.failing_ssid_step:
        return OTHER_ERROR
    if step not in (("Change", "Remove") if rows else ("Add",)) or not _are_valid(inputs):
        return INVALID_INPUT
    if step == "Remove":
        for row in rows:
            del device.settings.access_points[row.instance_number]
    else:
        for row in rows or _add_network(device, inputs):
            _update_access_point(row, inputs)
    return SUCCESS


async def set_ssid_before_2_17(device: Device, source: object, inputs: Arguments) -> Arguments:
    if not BOOLEAN_VALUES.get(inputs["AddRemove"].lower(), True):
        step = "Remove"
    else:
        step = "Change" if _find_network(device, inputs["SSID"]) else "Add"
    return await set_ssid(device, source, {**inputs, "AddRemoveChange": step})


def _find_network(device: Device, ssid: str) -> list[AccessPoint]:
    return [row for row in device.settings.access_points.values() if row.ssid == ssid]


def _parse_bands(inputs: Arguments) -> list[Band]:
    names = split_list(inputs.get("Band", "All"))
    return [band for band in Band if band in names or "All" in names]


def _parse_security_mode(inputs: Arguments) -> str | None:
    return SECURITY_MODES_BY_AKMS.get("+".join(sorted(split_list(inputs["AKMsAllowed"]))))


def _are_valid(inputs: Arguments) -> bool:
    return (
        is_valid_ssid(inputs["SSID"])
        and bool(_parse_bands(inputs))
        and ("PassPhrase" not in inputs or is_valid_passphrase(inputs["PassPhrase"]))
        and ("AKMsAllowed" not in inputs or _parse_security_mode(inputs) is not None)
        and inputs.get("Enable", "true").lower() in BOOLEAN_VALUES
    )


def _add_network(device: Device, inputs: Arguments) -> list[AccessPoint]:
    type_label = inputs.get("Type", "")
    if inputs.get("HaulType") == "Backhaul":
        role = NetworkRole.BACKHAUL
    else:
        role = NetworkRole.GUEST if type_label == "Guest" else NetworkRole.PRIMARY
    rows = device.settings.add_network(inputs["SSID"], "", role, _parse_bands(inputs), type_label)
    for row in rows:
        row.is_isolated = role is NetworkRole.GUEST and device.behavior.isolates_guests
        if "PassPhrase" not in inputs:
            row.security_mode = "None"
    return rows


def _update_access_point(row: AccessPoint, inputs: Arguments) -> None:
    if "PassPhrase" in inputs:
        row.key_passphrase = row.sae_passphrase = inputs["PassPhrase"]
    if "AKMsAllowed" in inputs and (security_mode := _parse_security_mode(inputs)):
        row.security_mode, row.encryption_mode = security_mode, "AES"
    if "Enable" in inputs:
        row.is_ssid_enabled = row.is_access_point_enabled = BOOLEAN_VALUES[inputs["Enable"].lower()]
