"""Device.WiFi.DataElements: the mesh's nodes and networks."""

from dev.simulator.airtime import Band
from dev.simulator.commands.set_ssid import AKMS_BY_SECURITY_MODE, set_ssid, set_ssid_before_2_17
from dev.simulator.data_model.parameters import (
    Boolean,
    DateTime,
    String,
    UnsignedInt,
    return_constant,
)
from dev.simulator.data_model.radios import RADIO
from dev.simulator.data_model.schema import Command, Event, ObjectType, Table
from dev.simulator.data_model.system import GATEWAY_MODEL, MANUFACTURER, SOFTWARE_VERSION
from dev.simulator.device import Device
from dev.simulator.mesh import MeshNode, convert_to_rcpi, estimate_link_rate_mbps
from dev.simulator.settings import AccessPoint, NetworkRole, Settings

EXTENDER_MODEL = "TX-12"
NO_MEASUREMENT_RCPI = 255
ETHERNET_MBPS = 1000


def _list_nodes(device: Device, _: object) -> dict[int, MeshNode]:
    return {
        node.instance_number: node
        for node in device.state.nodes.values()
        if node.is_online or node.keeps_row_when_offline
    }


def _select_by_link(node: MeshNode, *, no_link: object, wired: object, wireless: object) -> object:
    if node.parent_mac is None:
        return no_link
    return wired if node.is_wired else wireless


def _get_link_signal(_: Device, node: MeshNode) -> object:
    rcpi = convert_to_rcpi(node.signal_dbm)
    return rcpi if node.parent_mac and not node.is_wired else NO_MEASUREMENT_RCPI


def _get_link_rate_mbps(node: MeshNode) -> int:
    if node.parent_mac is None:
        return 0
    return ETHERNET_MBPS if node.is_wired else estimate_link_rate_mbps(Band.GHZ_5, node.signal_dbm)


def _list_networks(_: Device, settings: Settings) -> dict[int, list[AccessPoint]]:
    rows_by_ssid: dict[str, list[AccessPoint]] = {}
    for row in settings.access_points.values():
        rows_by_ssid.setdefault(row.ssid, []).append(row)
    return {rows[0].instance_number: rows for rows in rows_by_ssid.values()}


PARENT_ID = String(lambda _, node: node.parent_mac or "")
BACKHAUL_RATE_KBPS = UnsignedInt(lambda _, node: _get_link_rate_mbps(node) * 1000)
RETIRED_LINK_TYPE = String(
    lambda _, node: _select_by_link(node, no_link="None", wired="Ethernet", wireless="Wi-Fi")
)
RETIRED_SET_SSID = Command(
    set_ssid_before_2_17,
    required_inputs=("SSID", "AddRemove"),
    optional_inputs=("PassPhrase", "Band"),
)

BACKHAUL = ObjectType(
    {
        "Stats": ObjectType(
            {
                "SignalStrength": UnsignedInt(_get_link_signal),
                "LastDataDownlinkRate": BACKHAUL_RATE_KBPS,
                "LastDataUplinkRate": BACKHAUL_RATE_KBPS,
            }
        ),
    }
)

NODE = Table(
    {
        "ID": String(lambda _, node: node.mac),
        "Manufacturer": String(return_constant(MANUFACTURER)),
        "ManufacturerModel": String(
            lambda _, node: EXTENDER_MODEL if node.parent_mac else GATEWAY_MODEL
        ),
        "SerialNumber": String("serial"),
        "SoftwareVersion": SOFTWARE_VERSION,
        "BackhaulALID": PARENT_ID,
        "BackhaulMediaType": String(
            lambda _, node: _select_by_link(
                node, no_link="", wired="IEEE 802.3ab", wireless="IEEE 802.11ax"
            )
        ),
        "BackhaulPHYRate": UnsignedInt(lambda _, node: _get_link_rate_mbps(node)),
        "MultiAPDevice": ObjectType(
            {
                "LastContactTime": DateTime(
                    lambda device, node: node.offline_since or device.clock.now()
                ),
                "Backhaul": BACKHAUL,
            }
        ),
        "Radio": RADIO,
    },
    list_rows=_list_nodes,
    unique_keys=("ID",),
)

NETWORK_SSID = Table(
    {
        "SSID": String(lambda _, rows: rows[0].ssid),
        "Band": String(lambda _, rows: ",".join(row.band for row in rows)),
        "Enable": Boolean(lambda _, rows: any(row.is_enabled for row in rows)),
        "HaulType": String(
            lambda _, rows: "Backhaul" if rows[0].role is NetworkRole.BACKHAUL else "Fronthaul"
        ),
        "AKMsAllowed": String(lambda _, rows: AKMS_BY_SECURITY_MODE.get(rows[0].security_mode, "")),
        "Type": String(lambda _, rows: rows[0].type_label),
    },
    list_rows=_list_networks,
    unique_keys=("SSID",),
)

DATA_ELEMENTS = ObjectType(
    {
        "Network": ObjectType(
            {
                "ControllerID": String(lambda device, _: device.mac),
                "ColocatedAgentID": String(lambda device, _: device.mac),
                "Device": NODE,
                "SSID": NETWORK_SSID,
                "SetSSID()": Command(
                    set_ssid,
                    required_inputs=("SSID", "AddRemoveChange"),
                    optional_inputs=(
                        "PassPhrase",
                        "Band",
                        "Enable",
                        "HaulType",
                        "AKMsAllowed",
                        "Type",
                    ),
                ),
            }
        ),
        "AssociationEvent": ObjectType({"Associated!": Event(("MACAddress", "BSSID"))}),
        "DisassociationEvent": ObjectType({"Disassociated!": Event(("MACAddress", "BSSID"))}),
    }
)
