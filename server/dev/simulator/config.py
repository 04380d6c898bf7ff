"""What a simulated gateway is provisioned with, and the behavior that a test can vary."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Literal


class CapabilitySet(StrEnum):
    ALL_CAPABILITIES = auto()
    # No DataElements, DOCSIS, LEDs or schedules.
    GATEWAY_ONLY = auto()
    # Device:2.16, with the names that later versions replaced.
    RETIRED_NAMES = auto()


class LedState(StrEnum):
    WHITE = auto()
    AMBER = auto()
    RED = auto()
    OFF = auto()


class CommandOutcome(StrEnum):
    APPLY = auto()
    REFUSE = auto()
    # The command reports success and has no effect.
    IGNORE = auto()


@dataclass(frozen=True, kw_only=True)
class GatewayConfig:
    serial: str
    mac: str
    endpoint_id: str
    # The Controller's WebSocket URL, with the token in its path.
    url: str
    controller_endpoint_id: str
    capability_set: CapabilitySet = CapabilitySet.ALL_CAPABILITIES
    # Multiplies the waits before a reconnect and before a Notify retry.
    backoff_scale: float = 1.0
    boot_seconds: float = 0.0


@dataclass(kw_only=True)
class Behavior:
    """Durations are real seconds: they do not follow the injected clock."""

    duplicates_notifications: bool = False
    is_clock_synchronized: bool = True
    ssid_apply_seconds: float = 0.0
    failing_ssid_step: Literal["Add", "Change", "Remove"] | None = None
    isolates_guests: bool = True
    download_mbps: float = 100.0
    upload_mbps: float = 20.0
    latency_ms: float = 14.0
    # Ends a time-based speed test before the duration that the Controller requested.
    max_test_seconds: float | None = None
    scan_seconds: float = 0.0
    channel_selection: CommandOutcome = CommandOutcome.APPLY
    steering: CommandOutcome = CommandOutcome.APPLY

    def limit_test_duration(self, requested_seconds: float) -> float:
        if self.max_test_seconds is None:
            return requested_seconds
        return min(requested_seconds, self.max_test_seconds)
