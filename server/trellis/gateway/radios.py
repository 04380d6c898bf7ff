"""The radios of a mesh, with their channels and airtime."""

from dataclasses import dataclass, field

from trellis.gateway.bands import CHANNELS_BY_20_MHZ_CLASS, get_class_band, parse_band_name
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.data_model import MESH_RADIOS, DataModel, DataObject, read_data_model
from trellis.gateway.mesh import MAX_NODE_COUNT, MESH_NODE_PATHS, MeshNode, parse_mesh_nodes
from trellis.gateway.state import Band
from trellis.gateway.values import parse_airtime, parse_unsigned
from trellis.usp.client import UspClient

GATEWAY_RADIOS = "Device.WiFi.Radio."

_MAX_RADIOS_PER_NODE = 4
_RADIO_PATHS = [
    *MESH_NODE_PATHS,
    f"{MESH_RADIOS}*.",
    f"{MESH_RADIOS}*.CurrentOperatingClassProfile.*.",
    f"{MESH_RADIOS}*.Capabilities.CapableOperatingClassProfile.*.",
    f"{GATEWAY_RADIOS}*.",
]


@dataclass(frozen=True, slots=True)
class RadioHandle:
    """Where a radio is in the data model. Instance numbers change, so do not store it."""

    path: str = ""
    # The row in Device.WiFi.Radio, which only the gateway's own radios have.
    gateway_radio_path: str | None = None
    operating_classes: dict[int, int] = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class Radio:
    # Unique within the mesh and stable across restarts.
    id: str
    # None for a radio of the gateway.
    extender_mac: str | None
    band: Band
    # The primary 20 MHz channel.
    channel: int
    usable_channels: tuple[int, ...]
    can_change_channel: bool
    # Fractions of the airtime: in use by anyone, and in use by other networks.
    busy_airtime: float | None
    foreign_airtime: float | None
    handle: RadioHandle = field(default_factory=RadioHandle, compare=False, repr=False)


async def read_radios(client: UspClient, capabilities: Capabilities) -> list[Radio]:
    """Return the enabled radios of online nodes. A gateway without DataElements has none."""
    if not capabilities.has_mesh:
        return []
    return parse_radios(await read_data_model(client, _RADIO_PATHS), capabilities)


async def read_foreign_airtimes(client: UspClient) -> dict[str, float]:
    """Return the `foreign_airtime` of each radio by ID, from two parameters per radio."""
    model = await read_data_model(client, [f"{MESH_RADIOS}*.ID", f"{MESH_RADIOS}*.ReceiveOther"])
    return {
        radio_id: airtime
        for row in model.get_rows(MESH_RADIOS)[: MAX_NODE_COUNT * _MAX_RADIOS_PER_NODE]
        if (radio_id := row.get_text("ID"))
        and (airtime := parse_airtime(row.get_raw("ReceiveOther"))) is not None
    }


def parse_radios(model: DataModel, capabilities: Capabilities) -> list[Radio]:
    return [
        radio
        for node in parse_mesh_nodes(model)
        if node.is_online
        for row in node.row.get_rows("Radio.")[:_MAX_RADIOS_PER_NODE]
        if (radio := _parse_radio(capabilities, node, row))
    ]


def parse_primary_channel(row: DataObject) -> tuple[Band, int] | None:
    """The profiles of wider channels hold a center frequency, so use the 20 MHz profile."""
    for profile in row.get_rows("CurrentOperatingClassProfile."):
        operating_class = profile.get_unsigned("Class")
        band = get_class_band(operating_class)
        channel = profile.get_unsigned("Channel")
        if band and channel and operating_class in CHANNELS_BY_20_MHZ_CLASS:
            return band, channel
    return None


def _parse_radio(capabilities: Capabilities, node: MeshNode, row: DataObject) -> Radio | None:
    radio_id = row.get_text("ID")
    primary_channel = parse_primary_channel(row)
    if radio_id is None or primary_channel is None or row.get_boolean("Enabled") is False:
        return None
    band, channel = primary_channel
    operating_classes = _parse_operating_classes(row, band)
    gateway_radio_path = _find_gateway_radio(row.model, band, channel) if node.is_gateway else None
    return Radio(
        id=radio_id,
        extender_mac=node.extender_mac,
        band=band,
        channel=channel,
        usable_channels=tuple(sorted(operating_classes)),
        can_change_channel=capabilities.has_mesh_channel_selection or bool(gateway_radio_path),
        busy_airtime=parse_airtime(row.get_raw("Utilization")),
        foreign_airtime=parse_airtime(row.get_raw("ReceiveOther")),
        handle=RadioHandle(row.path, gateway_radio_path, operating_classes),
    )


def _parse_operating_classes(row: DataObject, band: Band) -> dict[int, int]:
    """Return the 20 MHz operating class of each usable channel."""
    operating_classes: dict[int, int] = {}
    for profile in row.get_rows("Capabilities.CapableOperatingClassProfile."):
        operating_class = profile.get_unsigned("Class")
        if operating_class is None or get_class_band(operating_class) is not band:
            continue
        unusable_channels = {parse_unsigned(item) for item in profile.get_list("NonOperable")}
        for channel in CHANNELS_BY_20_MHZ_CLASS.get(operating_class, ()):
            if channel not in unusable_channels:
                operating_classes.setdefault(channel, operating_class)
    return operating_classes


def _find_gateway_radio(model: DataModel, band: Band, channel: int) -> str | None:
    """No reference joins the two radio tables. The channel separates two radios of one band."""
    rows = [
        row
        for row in model.get_rows(GATEWAY_RADIOS)
        if parse_band_name(row.get_raw("OperatingFrequencyBand")) is band
    ]
    rows.sort(key=lambda row: row.get_unsigned("Channel") != channel)
    return rows[0].path if rows else None
