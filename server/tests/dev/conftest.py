import pytest

from dev.fleet import open_fleet


@pytest.fixture
async def fleet(server, exit_stack):
    fleet = await exit_stack.enter_async_context(open_fleet(server.runtime, server.url))
    yield fleet
    await fleet.remove_gateways()
