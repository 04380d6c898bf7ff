"""Locations that have finished setup."""

import pytest

from dev.homes import set_up_home
from dev.simulator import CapabilitySet

for_each_capability_set = pytest.mark.parametrize("capability_set", list(CapabilitySet))


@pytest.fixture
def create_home(server, runtime, sign_in, create_gateway, capability_set):
    first_server = server

    async def create_finished_home(
        owner=None, capability_set=capability_set, server=None, **options
    ):
        gateway = await create_gateway(capability_set, server)
        run_sweep = (server or first_server).app.state.sync.run_sweep
        owner = owner or await sign_in()
        home = await set_up_home(runtime, owner, gateway, run_sweep=run_sweep, **options)
        gateway.writes.clear()
        return home

    return create_finished_home


@pytest.fixture
async def home(create_home):
    return await create_home()


@pytest.fixture
def add_admin(sign_in):
    async def add_new_admin(home):
        client = await sign_in()
        await home.add_admin(client)
        return client

    return add_new_admin
