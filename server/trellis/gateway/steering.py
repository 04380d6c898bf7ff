"""Moving a wireless host to another radio."""

from dataclasses import dataclass

from trellis.gateway.associations import read_association
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.commands import poll_until, run_mesh_command
from trellis.gateway.data_model import read_data_model
from trellis.gateway.errors import HostNotAssociatedError, UnsupportedOperationError
from trellis.gateway.radios import Radio
from trellis.usp.client import UspClient


@dataclass(frozen=True, slots=True)
class SignalReport:
    """The signal that `radio` receives from a host that is associated elsewhere."""

    mac: str
    radio: Radio
    signal_dbm: int


async def read_signal_reports(client: UspClient, radios: list[Radio]) -> list[SignalReport]:
    """Return nothing for firmware that does not measure unassociated stations."""
    if not radios:
        return []
    paths = [f"{radio.handle.path}UnassociatedSTA.*." for radio in radios]
    model = await read_data_model(client, paths)
    return [
        SignalReport(mac, radio, signal_dbm)
        for radio in radios
        for row in model.get_rows(f"{radio.handle.path}UnassociatedSTA.")
        if (mac := row.get_mac("MACAddress"))
        and (signal_dbm := row.get_signal_dbm("SignalStrength"))
    ]


async def steer_host(
    client: UspClient,
    capabilities: Capabilities,
    mac: str,
    radio: Radio,
    *,
    confirmation_seconds: int = 5,
) -> bool:
    """Ask the host to move to `radio`, and return whether it did within `confirmation_seconds`."""
    association = await read_association(client, capabilities, mac)
    if not capabilities.has_steering or association.bss is None:
        raise UnsupportedOperationError("The gateway does not support ClientSteer()")
    bssid = await _read_bssid(client, radio, association.ssid)
    inputs = {"TargetBSSID": bssid, "RequestMode": "Steering_Mandate"}
    if operating_class := radio.handle.operating_classes.get(radio.channel):
        inputs["TargetBSSOperatingClass"] = str(operating_class)
        inputs["TargetBSSChannel"] = str(radio.channel)
    await run_mesh_command(client, f"{association.station.path}ClientSteer()", inputs)

    async def is_on_target() -> bool:
        try:
            bss = (await read_association(client, capabilities, mac)).bss
        except HostNotAssociatedError:
            return False
        return bss is not None and bss.get_mac("BSSID") == bssid

    return await poll_until(is_on_target, confirmation_seconds)


async def _read_bssid(client: UspClient, radio: Radio, ssid: str | None) -> str:
    model = await read_data_model(client, [f"{radio.handle.path}BSS.*."])
    for bss in model.get_rows(f"{radio.handle.path}BSS."):
        bssid = bss.get_mac("BSSID")
        if bssid and bss.get_raw("SSID") == ssid and bss.get_boolean("Enabled") is not False:
            return bssid
    raise UnsupportedOperationError("radio does not broadcast the host's network")
