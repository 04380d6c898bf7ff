"""The networks that all nodes of a mesh broadcast, and the SetSSID() command that edits them."""

from contextlib import suppress
from dataclasses import dataclass

from trellis.gateway.capabilities import Capabilities
from trellis.gateway.commands import run_mesh_command
from trellis.gateway.data_model import DATA_ELEMENTS_NETWORK, DataModel
from trellis.gateway.state import Band
from trellis.gateway.values import parse_ssid
from trellis.usp.client import UspClient
from trellis.usp.errors import GatewayRefusedError

MESH_SSIDS = f"{DATA_ELEMENTS_NETWORK}SSID."

_STRONG_KEY_MANAGEMENT = ("psk", "sae", "psk+sae")


@dataclass(frozen=True, slots=True)
class MeshSsid:
    ssid: str
    bands: frozenset[Band]
    is_enabled: bool
    # Free text in lower case, such as "primary" or "guest". Empty before Device:2.19.
    type: str
    haul_types: list[str]
    key_management: list[str]


def parse_mesh_ssids(model: DataModel) -> list[MeshSsid]:
    return [
        MeshSsid(
            ssid=ssid,
            bands=_parse_bands(row.get_list("Band")),
            is_enabled=row.get_boolean("Enable") is not False,
            type=row.get_raw("Type").lower(),
            haul_types=row.get_list("HaulType"),
            key_management=row.get_list("AKMsAllowed"),
        )
        for row in model.get_rows(MESH_SSIDS)
        if (ssid := parse_ssid(row.get_raw("SSID")))
    ]


def _parse_bands(names: list[str]) -> frozenset[Band]:
    # A name may have a suffix for a part of the band, as in `5_UNII_1`.
    bands = frozenset(band for band in Band if any(name.startswith(band) for name in names))
    return frozenset(Band) if "All" in names or not bands else bands


def build_network_inputs(password: str, template: MeshSsid | None) -> dict[str, str]:
    """Build SetSSID() inputs that keep the backhaul use and WPA version of `template`."""
    haul_types = template.haul_types if template else []
    key_management = template.key_management if template else []
    strong_key_management = [name for name in key_management if name in _STRONG_KEY_MANAGEMENT]
    return {
        "PassPhrase": password,
        "Band": "All",
        "Enable": "true",
        "HaulType": "Fronthaul,Backhaul" if "Backhaul" in haul_types else "Fronthaul",
        "AKMsAllowed": ",".join(strong_key_management) or "psk+sae",
    }


async def add_mesh_ssid(
    client: UspClient, capabilities: Capabilities, ssid: str, inputs: dict[str, str]
) -> None:
    try:
        await _set_ssid(client, capabilities, "Add", ssid, inputs)
    except GatewayRefusedError:
        # A command that failed on one node may have been applied on the others.
        with suppress(GatewayRefusedError):
            await remove_mesh_ssid(client, capabilities, ssid)
        raise


async def change_mesh_ssid(
    client: UspClient, capabilities: Capabilities, ssid: str, inputs: dict[str, str]
) -> None:
    await _set_ssid(client, capabilities, "Change", ssid, inputs)


async def remove_mesh_ssid(client: UspClient, capabilities: Capabilities, ssid: str) -> None:
    await _set_ssid(client, capabilities, "Remove", ssid, {})


async def withdraw_mesh_ssid(client: UspClient, capabilities: Capabilities, ssid: str) -> None:
    """Stop broadcasting `ssid`: remove it, or disable it on a gateway that refuses the removal."""
    try:
        await remove_mesh_ssid(client, capabilities, ssid)
    except GatewayRefusedError:
        if "Enable" not in capabilities.set_ssid_inputs:
            raise
        await change_mesh_ssid(client, capabilities, ssid, {"Enable": "false"})


async def _set_ssid(
    client: UspClient, capabilities: Capabilities, action: str, ssid: str, inputs: dict[str, str]
) -> None:
    if "AddRemoveChange" in capabilities.set_ssid_inputs:
        action_input = {"AddRemoveChange": action}
    else:
        action_input = {"AddRemove": "false" if action == "Remove" else "true"}
    supported = {name: inputs[name] for name in capabilities.set_ssid_inputs if name in inputs}
    command = f"{DATA_ELEMENTS_NETWORK}SetSSID()"
    await run_mesh_command(client, command, {"SSID": ssid, **action_input, **supported})
