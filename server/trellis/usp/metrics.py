"""Metrics of the gateways' sockets and calls."""

import time
from collections.abc import Iterator
from contextlib import contextmanager

from prometheus_client import Gauge, Histogram

from trellis.usp.errors import GatewayOfflineError, GatewayRefusedError, GatewayTimeoutError

CONNECTED_GATEWAYS = Gauge("trellis_connected_gateways", "Gateway sockets that this process holds.")
CALL_DURATION = Histogram(
    "trellis_gateway_call_duration_seconds",
    "Time until the result of a USP request: success, offline, timeout, refused or aborted.",
    ["message_type", "result"],
    buckets=(0.01, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30, 60),
)


@contextmanager
def measure_call(message_type: str) -> Iterator[None]:
    start_time = time.perf_counter()
    # Remains for a cancellation and for a Redis failure.
    result = "aborted"
    try:
        yield
        result = "success"
    except GatewayOfflineError:
        result = "offline"
        raise
    except GatewayTimeoutError:
        result = "timeout"
        raise
    except GatewayRefusedError:
        result = "refused"
        raise
    finally:
        CALL_DURATION.labels(message_type, result).observe(time.perf_counter() - start_time)
