"""The state of one simulated gateway, which the data model presents as `Device.`."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol
from urllib.parse import SplitResult, urlsplit

from dev.simulator.airtime import NeighborNetwork
from dev.simulator.config import Behavior, GatewayConfig, LedState
from dev.simulator.mesh import MeshNode, SimulatedClient, create_radios, normalize_mac
from dev.simulator.settings import Settings, create_factory_settings
from trellis.core.clock import Clock


@dataclass(kw_only=True)
class DeviceState:
    """Everything that outlasts a power cut."""

    settings: Settings
    nodes: dict[str, MeshNode]
    clients: dict[str, SimulatedClient] = field(default_factory=dict)
    neighbors: dict[str, NeighborNetwork] = field(default_factory=dict)
    behavior: Behavior = field(default_factory=Behavior)
    last_client_number: int = 0
    is_coax_connected: bool = True
    led_override: LedState | None = None


@dataclass(frozen=True)
class RunningCommand:
    path: str
    command_key: str


class DeviceListener(Protocol):
    """How changes of the state reach the Agent."""

    def report_change(self, scope: str) -> None:
        """Report that values or rows under the object path `scope` may have changed."""

    def report_event(self, object_path: str, name: str, arguments: dict[str, str]) -> None: ...

    def request_restart(self, *, is_factory_reset: bool) -> None: ...


@dataclass(kw_only=True)
class Device:
    config: GatewayConfig
    clock: Clock
    state: DeviceState
    booted_at: datetime
    # None while the gateway has no power.
    listener: DeviceListener | None = None
    running_commands: dict[int, RunningCommand] = field(default_factory=dict)

    @property
    def settings(self) -> Settings:
        return self.state.settings

    @property
    def behavior(self) -> Behavior:
        return self.state.behavior

    @property
    def mac(self) -> str:
        return self.config.mac.lower()

    @property
    def is_powered(self) -> bool:
        return self.listener is not None

    @property
    def controller_url(self) -> SplitResult:
        url = urlsplit(self.config.url)
        return url._replace(path=self.settings.websocket_path or url.path)

    @property
    def led_state(self) -> LedState:
        if not self.is_powered:
            return LedState.OFF
        default_state = LedState.WHITE if self.state.is_coax_connected else LedState.AMBER
        return self.state.led_override or default_state

    def count_seconds_since(self, timestamp: datetime) -> int:
        # A test may set the injected clock back.
        return max(0, int((self.clock.now() - timestamp).total_seconds()))

    def report_change(self, scope: str = "Device.") -> None:
        if self.listener:
            self.listener.report_change(scope)


def create_factory_state(config: GatewayConfig) -> DeviceState:
    mac = normalize_mac(config.mac)
    node = MeshNode(instance_number=1, mac=mac, serial=config.serial, radios=create_radios(mac))
    return DeviceState(settings=create_factory_settings(config), nodes={mac: node})
