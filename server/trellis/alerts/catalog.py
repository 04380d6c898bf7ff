"""The fixed properties of each rule."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from operator import attrgetter

from trellis.alerts.models import AlertRule
from trellis.gateway.capabilities import Capabilities


class AlertCategory(StrEnum):
    PERFORMANCE = "performance"
    SECURITY = "security"


class AlertSeverity(StrEnum):
    """In ascending order."""

    INFO = "info"
    WARNING = "warning"
    CRITICAL = "critical"


class AlertScreen(StrEnum):
    """The screen that an alert links to, for its node or device if it has one."""

    NODE = "node"
    PLACEMENT = "placement"
    DEVICE = "device"
    SPEED_TEST = "speed_test"
    TUNING = "tuning"
    WIFI = "wifi"


@dataclass(frozen=True)
class RuleDefinition:
    category: AlertCategory
    severity: AlertSeverity
    screen: AlertScreen
    is_supported: Callable[[Capabilities], bool] = lambda _: True

    @property
    def severity_rank(self) -> int:
        return list(AlertSeverity).index(self.severity)


PERFORMANCE, SECURITY = AlertCategory
INFO, WARNING, CRITICAL = AlertSeverity

RULES = {
    AlertRule.GATEWAY_OFFLINE: RuleDefinition(PERFORMANCE, CRITICAL, AlertScreen.NODE),
    AlertRule.GATEWAY_UNSTABLE: RuleDefinition(PERFORMANCE, CRITICAL, AlertScreen.NODE),
    AlertRule.EXTENDER_OFFLINE: RuleDefinition(
        PERFORMANCE, WARNING, AlertScreen.PLACEMENT, attrgetter("has_mesh")
    ),
    AlertRule.EXTENDER_WEAK_LINK: RuleDefinition(
        PERFORMANCE, WARNING, AlertScreen.PLACEMENT, attrgetter("has_mesh")
    ),
    AlertRule.DEVICE_WEAK_SIGNAL: RuleDefinition(PERFORMANCE, INFO, AlertScreen.DEVICE),
    AlertRule.SLOW_INTERNET: RuleDefinition(
        PERFORMANCE, WARNING, AlertScreen.SPEED_TEST, attrgetter("has_internet_speed_test")
    ),
    AlertRule.INTERFERENCE: RuleDefinition(
        PERFORMANCE, WARNING, AlertScreen.TUNING, attrgetter("has_channel_tuning")
    ),
    AlertRule.WEAK_ENCRYPTION: RuleDefinition(
        SECURITY, CRITICAL, AlertScreen.WIFI, attrgetter("has_security_modes")
    ),
    AlertRule.WPS_PIN: RuleDefinition(SECURITY, WARNING, AlertScreen.WIFI, attrgetter("has_wps")),
    AlertRule.REMOTE_ADMINISTRATION: RuleDefinition(
        SECURITY, WARNING, AlertScreen.NODE, attrgetter("has_remote_administration")
    ),
    AlertRule.UPNP_PORT: RuleDefinition(
        SECURITY, WARNING, AlertScreen.DEVICE, attrgetter("has_port_mapping_origin")
    ),
    AlertRule.NEW_DEVICE: RuleDefinition(SECURITY, INFO, AlertScreen.DEVICE),
    AlertRule.ADDRESS_CHANGE: RuleDefinition(SECURITY, WARNING, AlertScreen.DEVICE),
}
