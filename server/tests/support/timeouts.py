"""The timeouts that use real time. A busy machine can reach a short one without any fault."""

from contextlib import contextmanager

import pytest

RAISED_TIMEOUT_SECONDS = 30
TIMEOUT_NAMES = (
    "trellis.alerts.evaluation.EXTENDER_READING_TIMEOUT_SECONDS",
    "trellis.core.database.CONNECT_TIMEOUT_SECONDS",
    "trellis.core.database.POOL_TIMEOUT_SECONDS",
    "trellis.core.pubsub.IDLE_TIMEOUT_SECONDS",
    "trellis.core.pubsub.SUBSCRIBE_TIMEOUT_SECONDS",
    "trellis.core.rate_limits.LOCK_TIMEOUT_SECONDS",
    "trellis.health.router.CHECK_TIMEOUT_SECONDS",
    "trellis.runtime.REDIS_TIMEOUT_SECONDS",
)


@pytest.fixture(scope="session", autouse=True)
def raise_timeouts():
    """The child processes of tests/faults and tests/production keep the real values."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in TIMEOUT_NAMES:
            monkeypatch.setattr(name, RAISED_TIMEOUT_SECONDS)
        yield


@contextmanager
def time_out_writes(settings):
    """Shorten the gateway's timeout for the block alone, so the restore has the usual one."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(settings, "gateway_timeout_seconds", 1)
        yield
