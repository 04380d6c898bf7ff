"""Refusals that this package detects itself. Callers may treat each as GatewayRefusedError."""

from trellis.usp.errors import GatewayRefusedError


class UnsupportedOperationError(GatewayRefusedError):
    """The gateway lacks the objects that the operation needs."""


class SsidInUseError(GatewayRefusedError):
    """The requested SSID belongs to another of the gateway's networks."""


class HostNotAssociatedError(GatewayRefusedError):
    """No node reports a Wi-Fi association with the host."""


class CommandFailedError(GatewayRefusedError):
    """A command finished without a usable result."""
