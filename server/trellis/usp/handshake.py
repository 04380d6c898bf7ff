"""What an Agent states in its WebSocket upgrade request."""

import re

from starlette.websockets import WebSocket

from trellis.usp.records import USP_SUBPROTOCOL

_EXTENSION_PATTERN = re.compile(r'bbf-usp-protocol\s*;\s*eid="?([^",;\s]+)')


def offers_usp_subprotocol(websocket: WebSocket) -> bool:
    return USP_SUBPROTOCOL in websocket.scope["subprotocols"]


def get_claimed_endpoint_id(websocket: WebSocket) -> str | None:
    """Read the `eid` query parameter, or the header that Agents before USP 1.3 send instead."""
    if "eid" in websocket.query_params:
        return websocket.query_params["eid"]
    extensions = ",".join(websocket.headers.getlist("sec-websocket-extensions"))
    match = _EXTENSION_PATTERN.search(extensions)
    return match[1] if match else None
