"""The ways in which an exchange with a gateway fails."""


class GatewayError(Exception):
    """A request to a gateway did not succeed."""


class GatewayOfflineError(GatewayError):
    """The gateway is not connected. This request was not sent."""


class GatewayTimeoutError(GatewayError):
    """No answer arrived before the deadline or the loss of the connection.

    The outcome is unknown: the gateway may have applied the request, or may still apply it.
    """


class GatewayRefusedError(GatewayError):
    """The gateway answered with a failure.

    `message` never quotes the Agent's error text, which can echo a passphrase.
    """

    def __init__(self, message: str, error_code: int | None = None) -> None:
        super().__init__(message if error_code is None else f"{message} (USP error {error_code})")


class MalformedRecordError(ValueError):
    """A WebSocket message is not a decodable USP Record."""
