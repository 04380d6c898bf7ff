"""The object through which tests and the control API drive one simulated gateway."""

from dataclasses import dataclass, replace
from typing import Self

from dev.simulator import insecure_settings
from dev.simulator.access_control import is_access_allowed
from dev.simulator.agent.connection import Connection
from dev.simulator.agent.faults import Fault, RequestMonitor, Write
from dev.simulator.agent.session import AgentSession
from dev.simulator.agent.tasks import TaskSet
from dev.simulator.agent.writes import handle_set
from dev.simulator.config import Behavior, GatewayConfig, LedState
from dev.simulator.data_model.paths import read_values, split_member
from dev.simulator.device import Device, create_factory_state
from dev.simulator.errors import UspError
from dev.simulator.home import Home
from dev.simulator.insecure_settings import InsecureSetting
from dev.simulator.mesh import create_radios, normalize_mac
from dev.simulator.settings import NetworkRole, create_factory_settings
from trellis.core.clock import Clock
from trellis.usp.generated.usp_msg_pb2 import Set


@dataclass(frozen=True)
class WifiNetwork:
    ssid: str
    passphrase: str
    role: NetworkRole
    is_isolated: bool


class SimulatedGateway:
    """Starts without power and with the coax cable attached. Use it from one event loop."""

    def __init__(self, config: GatewayConfig, clock: Clock) -> None:
        state = create_factory_state(config)
        self._device = Device(config=config, clock=clock, state=state, booted_at=clock.now())
        self._connection = Connection(self._device)
        self._monitor = RequestMonitor()
        self._tasks = TaskSet()
        self.home = Home(self._device)
        self.behavior: Behavior = state.behavior
        self.writes: list[Write] = self._monitor.writes
        self.set_controller_reachable(True)

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *_: object) -> None:
        await self.close()

    async def close(self) -> None:
        self.power_off()
        await self._tasks.wait_until_empty()

    @property
    def config(self) -> GatewayConfig:
        return self._device.config

    @property
    def is_powered(self) -> bool:
        return self._device.is_powered

    @property
    def is_connected(self) -> bool:
        return self._connection.opened.is_set()

    @property
    def connection_count(self) -> int:
        return self._connection.open_count

    @property
    def led_state(self) -> LedState:
        return self._device.led_state

    @property
    def time_zone(self) -> str:
        return self._device.settings.time_zone

    @property
    def ssid(self) -> str:
        return self._get_primary_network().ssid

    @property
    def passphrase(self) -> str:
        return self._get_primary_network().passphrase

    async def wait_until_connected(self) -> None:
        """Wait for the socket. The Controller may still be synchronizing afterwards."""
        await self._connection.opened.wait()

    def power_on(self) -> None:
        if not self.is_powered:
            self._boot("LocalReboot")

    def power_off(self) -> None:
        self._device.listener = None
        self._device.running_commands.clear()
        self._tasks.cancel()
        self._connection.abort()

    def reboot(self) -> None:
        self.power_off()
        self.power_on()

    def factory_reset(self) -> None:
        """Discard the settings, and reboot if the gateway has power."""
        was_powered = self.is_powered
        self.power_off()
        self._device.state.settings = create_factory_settings(self.config)
        for node in self.home.nodes.values():
            node.radios = create_radios(node.mac)
        self.home.disconnect_guests_without_network()
        if was_powered:
            self._boot("FactoryReset")

    def set_coax(self, is_connected: bool) -> None:
        self._device.state.is_coax_connected = is_connected
        self._update_route()

    def set_controller_reachable(self, is_reachable: bool) -> None:
        """Cut or restore only the route to the Controller. The home keeps its internet access."""
        self._is_controller_reachable = is_reachable
        self._update_route()

    def set_led(self, state: LedState | None) -> None:
        """With None, the LED follows the power and the coax cable."""
        self._device.state.led_override = state
        self._device.report_change("Device.LEDs.")

    def set_url(self, url: str) -> None:
        self._device.config = replace(self.config, url=url)
        self._device.settings.websocket_path = None
        self.drop_connection()

    def drop_connection(self) -> None:
        self._connection.abort()

    def inject_fault(self, fault: Fault) -> None:
        self._monitor.inject_fault(fault)

    def clear_faults(self) -> None:
        """Remove every fault, and release the requests that they delay."""
        self._monitor.clear_faults()

    def has_internet_access(self, mac: str) -> bool:
        """Return whether the gateway forwards traffic from `mac`, which need not be a client."""
        has_uplink = self.is_powered and self._device.state.is_coax_connected
        return has_uplink and is_access_allowed(self._device, normalize_mac(mac))

    def get_networks(self) -> list[WifiNetwork]:
        """Return the enabled networks. Bands whose details differ are separate networks."""
        networks = (
            WifiNetwork(row.ssid, row.passphrase, row.role, row.is_isolated)
            for row in self._device.settings.access_points.values()
            if row.is_enabled
        )
        return list(dict.fromkeys(networks))

    def get_values(self, path: str) -> dict[str, str]:
        """Return what a Get of `path` reads, by full parameter path."""
        try:
            return read_values(self._device, path)
        except UspError as error:
            raise ValueError(str(error)) from error

    def set_value(self, parameter_path: str, value: str) -> None:
        """Change a setting as the gateway's own administration page does."""
        object_path, name = split_member(parameter_path)
        request = Set()
        update = request.update_objs.add(obj_path=object_path)
        update.param_settings.add(param=name, value=value, required=True)
        try:
            handle_set(self._device, request)
        except UspError as error:
            raise ValueError(str(error)) from error

    def enable_insecure_setting(self, setting: InsecureSetting) -> None:
        insecure_settings.enable_insecure_setting(self._device.settings, setting)
        self._device.report_change()

    def has_insecure_setting(self, setting: InsecureSetting) -> bool:
        return insecure_settings.has_insecure_setting(self._device.settings, setting)

    def _boot(self, cause: str) -> None:
        device, settings = self._device, self._device.settings
        device.booted_at = device.clock.now()
        settings.subscriptions = {
            number: row for number, row in settings.subscriptions.items() if row.is_persistent
        }
        for client in self.home.clients.values():
            client.download_bytes = client.upload_bytes = 0
        session = AgentSession(
            device, self._connection, self._monitor, self._tasks, self._restart_remotely
        )
        device.listener = session
        session.start(cause)

    def _restart_remotely(self, is_factory_reset: bool) -> None:
        if is_factory_reset:
            self.factory_reset()
        else:
            self.power_off()
            self._boot("RemoteReboot")

    def _update_route(self) -> None:
        self._connection.set_route_available(
            self._device.state.is_coax_connected and self._is_controller_reachable
        )

    def _get_primary_network(self) -> WifiNetwork:
        networks = [row for row in self.get_networks() if row.role is NetworkRole.PRIMARY]
        if len(networks) != 1:
            raise ValueError(f"expected 1 primary network, found {[row.ssid for row in networks]}")
        return networks[0]
