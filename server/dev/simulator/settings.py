"""The configuration that survives a reboot and that a factory reset discards.

Tables are dictionaries by instance number. Defaults of rows are those of TR-181.
"""

from dataclasses import dataclass, field
from enum import StrEnum, auto

from dev.simulator.airtime import Band
from dev.simulator.config import CapabilitySet, GatewayConfig

FACTORY_PASSPHRASE = "factory-key-1"


class NetworkRole(StrEnum):
    PRIMARY = auto()
    GUEST = auto()
    BACKHAUL = auto()


@dataclass(kw_only=True)
class AccessPoint:
    """One network on one band. Every mesh node repeats the gateway's access points."""

    instance_number: int
    band: Band
    role: NetworkRole
    ssid: str
    key_passphrase: str
    sae_passphrase: str
    # The free text that SetSSID() received as Type.
    type_label: str
    is_ssid_enabled: bool = True
    is_access_point_enabled: bool = True
    is_isolated: bool = False
    security_mode: str = "WPA2-Personal"
    encryption_mode: str = "AES"
    is_wps_enabled: bool = True
    wps_methods: str = "PushButton"

    @property
    def is_enabled(self) -> bool:
        return self.is_ssid_enabled and self.is_access_point_enabled

    @property
    def passphrase(self) -> str:
        return self.sae_passphrase if self.security_mode == "WPA3-Personal" else self.key_passphrase


@dataclass(kw_only=True)
class Schedule:
    alias: str
    is_enabled: bool = False
    days: str = ""
    start_time: str = ""
    duration_seconds: int = 1
    is_inverse: bool = False


@dataclass(kw_only=True)
class AccessRule:
    alias: str
    mac: str = ""
    is_enabled: bool = False
    policy: str = "Allow"
    schedule_references: str = ""
    # The child table that Device:2.18 replaced with ScheduleRef.
    schedules: dict[int, Schedule] = field(default_factory=dict)


@dataclass(kw_only=True)
class Subscription:
    alias: str
    subscription_id: str = ""
    is_enabled: bool = False
    notification_type: str = ""
    references: str = ""
    is_persistent: bool = False
    is_retried: bool = False
    expiration_seconds: int = 0


@dataclass(kw_only=True)
class PortMapping:
    alias: str
    is_enabled: bool = False
    external_port: int = 0
    internal_client: str = ""
    origin: str = "Controller"


@dataclass(kw_only=True)
class Settings:
    last_instance_number: int = 0
    is_onboarded: bool = False
    time_zone: str = "UTC0"
    # Overrides the path of GatewayConfig.url.
    websocket_path: str | None = None
    keep_alive_seconds: int = 30
    retry_minimum_seconds: int = 5
    retry_multiplier: int = 2000
    is_scheduling_enabled: bool = True
    is_upnp_enabled: bool = True
    is_upnp_igd_enabled: bool = False
    is_remote_access_enabled: bool = False
    is_local_access_enabled: bool = True
    is_firewall_enabled: bool = True
    access_points: dict[int, AccessPoint] = field(default_factory=dict)
    access_rules: dict[int, AccessRule] = field(default_factory=dict)
    schedules: dict[int, Schedule] = field(default_factory=dict)
    subscriptions: dict[int, Subscription] = field(default_factory=dict)
    port_mappings: dict[int, PortMapping] = field(default_factory=dict)

    def allocate_instance_number(self) -> int:
        """All tables share one sequence, so that each of them has gaps."""
        self.last_instance_number += 1
        return self.last_instance_number

    def add_network(
        self, ssid: str, passphrase: str, role: NetworkRole, bands: list[Band], type_label: str
    ) -> list[AccessPoint]:
        access_points = [
            AccessPoint(
                instance_number=self.allocate_instance_number(),
                band=band,
                role=role,
                ssid=ssid,
                key_passphrase=passphrase,
                sae_passphrase=passphrase,
                type_label=type_label,
            )
            for band in bands
        ]
        self.access_points.update({row.instance_number: row for row in access_points})
        return access_points

    def find_access_point(self, band: Band, role: NetworkRole) -> AccessPoint | None:
        for row in self.access_points.values():
            if row.band is band and row.role is role and row.is_enabled:
                return row
        return None


def create_factory_settings(config: GatewayConfig) -> Settings:
    settings = Settings()
    ssid = f"Trellis-{config.mac.replace(':', '')[-4:].upper()}"
    settings.add_network(ssid, FACTORY_PASSPHRASE, NetworkRole.PRIMARY, list(Band), "Primary")
    if config.capability_set is CapabilitySet.GATEWAY_ONLY:
        # Without SetSSID(), a guest network needs rows that the operator provisioned.
        for row in settings.add_network(
            f"{ssid}-Guest", FACTORY_PASSPHRASE, NetworkRole.GUEST, list(Band), "Guest"
        ):
            row.is_ssid_enabled = row.is_access_point_enabled = False
            row.is_isolated = True
    else:
        settings.add_network(
            f"{ssid}-Backhaul", FACTORY_PASSPHRASE, NetworkRole.BACKHAUL, [Band.GHZ_5], "Backhaul"
        )
    return settings


def split_list(value: str) -> list[str]:
    return [item.strip() for item in value.split(",") if item.strip()]
