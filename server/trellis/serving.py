"""The uvicorn configuration that production, development and tests share."""

import uvicorn
from fastapi import FastAPI

from trellis.core.websocket_protocol import FrameLimitedProtocol
from trellis.usp.records import MAX_RECORD_BYTES


def create_server(app: FastAPI, host: str, port: int) -> uvicorn.Server:
    return uvicorn.Server(
        uvicorn.Config(
            app,
            host=host,
            port=port,
            log_config=None,
            # The applications log their requests, and the API applies TRUSTED_PROXIES itself.
            access_log=False,
            proxy_headers=False,
            # A phone's HTTP cache is an unencrypted file that outlasts a sign-out.
            headers=[("Cache-Control", "no-store")],
            ws=FrameLimitedProtocol,
            ws_max_size=MAX_RECORD_BYTES,
            # Compression doubles a socket's memory, and hides the header in which Agents before
            # USP 1.3 send their endpoint ID.
            ws_per_message_deflate=False,
            timeout_graceful_shutdown=15,
        )
    )
