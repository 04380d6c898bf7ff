"""Measuring how busy each of a radio's channels is."""

from dataclasses import dataclass
from datetime import UTC, datetime

from trellis.gateway.bands import get_class_band
from trellis.gateway.commands import run_mesh_command
from trellis.gateway.data_model import DataModel, DataObject, read_data_model
from trellis.gateway.radios import Radio
from trellis.gateway.values import parse_airtime
from trellis.usp.client import UspClient

_CLASS_SCANS = "ScanResult.*.OpClassScan."
_UNKNOWN_TIME = datetime.min.replace(tzinfo=UTC)


@dataclass(frozen=True, slots=True)
class ChannelScan:
    channel: int
    # The fraction of the airtime in use. It includes traffic of the mesh's other nodes.
    busy_airtime: float


async def scan_channels(client: UspClient, radio: Radio) -> list[ChannelScan]:
    """Scan the usable channels of `radio`, which interrupts its traffic briefly."""
    await run_mesh_command(client, f"{radio.handle.path}ChannelScanRequest()", {})
    class_scans = f"{radio.handle.path}{_CLASS_SCANS}*."
    paths = [class_scans, f"{class_scans}ChannelScan.*."]
    return parse_channel_scans(await read_data_model(client, paths), radio)


def parse_channel_scans(model: DataModel, radio: Radio) -> list[ChannelScan]:
    """Return the newest result for each usable channel. A radio also keeps earlier scans."""
    rows = [
        row
        for class_scan in model.get_rows(radio.handle.path + _CLASS_SCANS)
        if get_class_band(class_scan.get_unsigned("OperatingClass")) is radio.band
        for row in class_scan.get_rows("ChannelScan.")
    ]
    rows.sort(key=lambda row: row.get_timestamp("TimeStamp") or _UNKNOWN_TIME)
    scans = {scan.channel: scan for row in rows if (scan := _parse_scan(row))}
    return [scans[channel] for channel in radio.usable_channels if channel in scans]


def _parse_scan(row: DataObject) -> ChannelScan | None:
    channel = row.get_unsigned("Channel")
    busy_airtime = parse_airtime(row.get_raw("Utilization"))
    if channel is None or busy_airtime is None:
        return None
    return ChannelScan(channel, busy_airtime)
