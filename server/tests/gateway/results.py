"""Builders for literal Get results."""

from trellis.gateway.data_model import DataModel
from trellis.gateway.network import parse_network_state

NETWORK = "Device.WiFi.DataElements.Network."
GATEWAY_MAC = "00:00:5E:00:53:01"
EXTENDER_MAC = "00:00:5E:00:53:0A"
SECOND_EXTENDER_MAC = "00:00:5E:00:53:0B"
HOST_MAC = "00:00:5E:00:53:AA"


def build_node(number, mac, operating_class=115, **parameters):
    node = f"{NETWORK}Device.{number}."
    return {
        node: {"ID": mac.lower(), **parameters},
        f"{node}Radio.1.CurrentOperatingClassProfile.1.": {"Class": str(operating_class)},
        f"{node}Radio.1.BSS.1.": {"SSID": "Home", "BSSID": f"02:00:00:00:00:{number:02x}"},
    }


def build_mesh(**extender_parameters):
    return {
        NETWORK: {"ColocatedAgentID": GATEWAY_MAC},
        **build_node(1, GATEWAY_MAC),
        **build_node(2, EXTENDER_MAC, **{"BackhaulALID": GATEWAY_MAC, **extender_parameters}),
    }


def build_host(number=1, mac=HOST_MAC, **parameters):
    return {
        f"Device.Hosts.Host.{number}.": {"PhysAddress": mac.lower(), "Active": "1", **parameters}
    }


def build_station(node_number, mac=HOST_MAC, **parameters):
    path = f"{NETWORK}Device.{node_number}.Radio.1.BSS.1.STA.1."
    return {path: {"MACAddress": mac.lower(), **parameters}}


def build_access_point(number, ssid, band="5GHz", security=None, **parameters):
    return {
        f"Device.WiFi.Radio.{number}.": {"OperatingFrequencyBand": band},
        f"Device.WiFi.SSID.{number}.": {
            "SSID": ssid,
            "Enable": "1",
            "LowerLayers": f"Device.WiFi.Radio.{number}",
        },
        f"Device.WiFi.AccessPoint.{number}.": {
            "Enable": "1",
            "SSIDReference": f"Device.WiFi.SSID.{number}.",
            **parameters,
        },
        f"Device.WiFi.AccessPoint.{number}.Security.": security or {"ModeEnabled": "WPA2-Personal"},
    }


def merge_results(*results):
    return {path: parameters for result in results for path, parameters in result.items()}


def parse_state(*results):
    return parse_network_state(DataModel(merge_results(*results)))


class RecordingClient:
    """Answers every Get with the same literal result, and records the requests."""

    def __init__(self, *results):
        self.objects = merge_results(*results)
        self.requested_paths = []
        self.updates = {}
        self.command_inputs = []

    async def get(self, paths, max_depth=0):
        self.requested_paths += paths
        return self.objects

    async def set(self, updates):
        self.updates |= updates

    async def operate(self, command, inputs):
        self.command_inputs.append(inputs)
        return {"Status": "Success"}
