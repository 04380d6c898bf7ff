import pytest

from trellis.gateway.capabilities import discover_capabilities


@pytest.fixture
def usp_client(runtime, gateway):
    """A client of an unclaimed gateway, whose settings the server does not restore."""
    return runtime.usp.create_client(gateway.config.endpoint_id, 60)


@pytest.fixture
async def capabilities(usp_client):
    return await discover_capabilities(usp_client)
