"""What happens in the home: extenders are placed and unplugged, clients join, roam and leave."""

from ipaddress import IPv4Address

from dev.simulator.airtime import Band, NeighborNetwork
from dev.simulator.config import CapabilitySet
from dev.simulator.device import Device
from dev.simulator.mesh import MeshNode, SimulatedClient, create_radios, normalize_mac
from dev.simulator.wireless import Bss, find_client_bss

DHCP_POOL_START = IPv4Address("192.168.1.9")
ASSOCIATED_EVENT = ("Device.WiFi.DataElements.AssociationEvent.", "Associated!")
DISASSOCIATED_EVENT = ("Device.WiFi.DataElements.DisassociationEvent.", "Disassociated!")


class Home:
    """A `node_mac` or `parent_mac` of None means the gateway."""

    def __init__(self, device: Device) -> None:
        self._device = device
        self.nodes: dict[str, MeshNode] = device.state.nodes
        self.clients: dict[str, SimulatedClient] = device.state.clients
        self.neighbors: dict[str, NeighborNetwork] = device.state.neighbors

    def get_node(self, mac: str | None = None) -> MeshNode:
        return self.nodes[normalize_mac(mac or self._device.mac)]

    def get_client(self, mac: str) -> SimulatedClient:
        return self.clients[normalize_mac(mac)]

    def add_extender(
        self,
        mac: str,
        serial: str,
        parent_mac: str | None = None,
        signal_dbm: int = -55,
        is_wired: bool = False,
    ) -> MeshNode:
        mac = self._require_unused_mac(mac)
        self.nodes[mac] = MeshNode(
            instance_number=len(self.nodes) + 1,
            mac=mac,
            serial=serial,
            radios=create_radios(mac),
            parent_mac=self.get_node(parent_mac).mac,
            signal_dbm=signal_dbm,
            is_wired=is_wired,
        )
        self._update_reachability()
        return self.nodes[mac]

    def move_extender(self, mac: str, parent_mac: str | None = None, signal_dbm: int = -55) -> None:
        extender, parent = self._get_extender(mac), self.get_node(parent_mac)
        if any(node is extender for node in self._list_path_to_gateway(parent)):
            raise ValueError(f"parent_mac {parent_mac} is in the subtree of extender {mac}")
        extender.parent_mac, extender.signal_dbm = parent.mac, signal_dbm
        self._update_reachability()

    def set_link_signal(self, mac: str, signal_dbm: int) -> None:
        self._get_extender(mac).signal_dbm = signal_dbm

    def unplug_extender(self, mac: str, keep_row: bool = False) -> None:
        """With `keep_row`, the node stays in the topology with a stale LastContactTime."""
        extender = self._get_extender(mac)
        extender.is_plugged_in, extender.keeps_row_when_offline = False, keep_row
        self._update_reachability()

    def plug_in_extender(self, mac: str) -> None:
        self._get_extender(mac).is_plugged_in = True
        self._update_reachability()

    def add_client(
        self,
        mac: str,
        host_name: str = "",
        node_mac: str | None = None,
        band: Band = Band.GHZ_5,
        signal_dbm: int = -55,
        is_wired: bool = False,
        is_guest: bool = False,
        vendor_class: str = "",
        ip_address: str | None = None,
    ) -> SimulatedClient:
        mac = self._require_unused_mac(mac)
        node = self._find_online_node(self.get_node(node_mac))
        state, now = self._device.state, self._device.clock.now()
        state.last_client_number += 1
        client = self.clients[mac] = SimulatedClient(
            instance_number=state.last_client_number,
            mac=mac,
            host_name=host_name,
            ip_address=ip_address or str(DHCP_POOL_START + state.last_client_number),
            vendor_class=vendor_class,
            node_mac=node.mac,
            band=Band(band),
            signal_dbm=signal_dbm,
            is_wired=is_wired,
            is_guest=is_guest,
            active_changed_at=now,
            associated_at=now,
        )
        self._report_event(ASSOCIATED_EVENT, client, find_client_bss(self._device, client))
        return client

    def disconnect_client(self, mac: str) -> None:
        self._set_active(self.get_client(mac), is_active=False)

    def reconnect_client(self, mac: str) -> None:
        self._set_active(self.get_client(mac), is_active=True)

    def remove_client(self, mac: str) -> None:
        self.disconnect_client(mac)
        del self.clients[normalize_mac(mac)]
        self._device.report_change()

    def rename_client(self, mac: str, host_name: str) -> None:
        self.get_client(mac).host_name = host_name
        self._device.report_change()

    def roam_client(
        self,
        mac: str,
        node_mac: str | None,
        band: Band | None = None,
        signal_dbm: int | None = None,
    ) -> None:
        client, node = self.get_client(mac), self._find_online_node(self.get_node(node_mac))
        previous_bss = find_client_bss(self._device, client)
        client.signal_dbm_by_node[client.node_mac] = client.signal_dbm
        if signal_dbm is None:
            signal_dbm = client.signal_dbm_by_node.get(node.mac, client.signal_dbm)
        client.node_mac, client.signal_dbm = node.mac, signal_dbm
        client.band = Band(band or client.band)
        client.associated_at = self._device.clock.now()
        bss = find_client_bss(self._device, client)
        if client.is_active and bss != previous_bss:
            # The previous node notices the departure only after the new association.
            self._report_event(ASSOCIATED_EVENT, client, bss)
            self._report_event(DISASSOCIATED_EVENT, client, previous_bss)

    def set_client_signal(self, mac: str, signal_dbm: int) -> None:
        self.get_client(mac).signal_dbm = signal_dbm

    def add_traffic(self, mac: str, download_bytes: int, upload_bytes: int) -> None:
        client = self.get_client(mac)
        client.download_bytes += download_bytes
        client.upload_bytes += upload_bytes

    def disconnect_guests_without_network(self) -> None:
        for client in self.clients.values():
            if client.is_guest and find_client_bss(self._device, client) is None:
                self._set_active(client, is_active=False)

    def _set_active(self, client: SimulatedClient, *, is_active: bool) -> None:
        if client.is_active == is_active:
            return
        client.is_active = is_active
        client.active_changed_at = client.associated_at = self._device.clock.now()
        event = ASSOCIATED_EVENT if is_active else DISASSOCIATED_EVENT
        self._report_event(event, client, find_client_bss(self._device, client))

    def _report_event(
        self, event: tuple[str, str], client: SimulatedClient, bss: Bss | None
    ) -> None:
        listener = self._device.listener
        has_events = self._device.config.capability_set is not CapabilitySet.GATEWAY_ONLY
        if listener and bss and has_events:
            listener.report_event(*event, {"MACAddress": client.mac, "BSSID": bss.bssid})
        self._device.report_change()

    def _update_reachability(self) -> None:
        for node in self.nodes.values():
            if all(hop.is_plugged_in for hop in self._list_path_to_gateway(node)):
                node.offline_since = None
            elif node.is_online:
                node.offline_since = self._device.clock.now()
        for client in self.clients.values():
            if not self.nodes[client.node_mac].is_online:
                self.roam_client(client.mac, client.node_mac)
        self._device.report_change()

    def _list_path_to_gateway(self, node: MeshNode) -> list[MeshNode]:
        if node.parent_mac is None:
            return [node]
        return [node, *self._list_path_to_gateway(self.nodes[node.parent_mac])]

    def _find_online_node(self, node: MeshNode) -> MeshNode:
        """Return `node`, or its nearest online ancestor if it is offline."""
        return next(hop for hop in self._list_path_to_gateway(node) if hop.is_online)

    def _get_extender(self, mac: str) -> MeshNode:
        node = self.get_node(mac)
        if node.parent_mac is None:
            raise ValueError(f"mac {mac} is the gateway, not an extender")
        return node

    def _require_unused_mac(self, mac: str) -> str:
        mac = normalize_mac(mac)
        if mac in self.nodes or mac in self.clients:
            raise ValueError(f"mac {mac} is already in this home")
        return mac
