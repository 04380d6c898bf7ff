import pytest
from pydantic import HttpUrl

from dev.embedded_server import serve_app
from dev.listeners import create_listener, get_loopback_url
from trellis.speed_tests.transfer_app import create_transfer_app


@pytest.fixture(scope="session")
async def session_transfer_url(session_settings):
    listener = create_listener()
    async with serve_app(create_transfer_app(session_settings), listener):
        yield get_loopback_url(listener)


@pytest.fixture
def transfer_url(session_transfer_url, override_settings):
    override_settings(transfer_base_url=HttpUrl(session_transfer_url))
    return session_transfer_url


@pytest.fixture
def home(home, transfer_url):
    """A home whose tests reach the transfer app and end quickly."""
    home.gateway.behavior.max_test_seconds = 0.05
    return home
