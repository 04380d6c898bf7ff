"""Locations that have finished setup."""

import pytest

from dev.homes import Home, set_up_home
from dev.simulator import CapabilitySet
from tests.support.sync import wait_for_sync

for_each_capability_set = pytest.mark.parametrize("capability_set", list(CapabilitySet))


class InProcessHome(Home):
    """Its waits also cover the sync steps that follow the awaited change."""

    async def wait_for_devices(self, macs):
        await wait_for_sync()
        await super().wait_for_devices(macs)

    async def wait_until_synchronized(self):
        await wait_for_sync()
        await super().wait_until_synchronized()
        await wait_for_sync()


@pytest.fixture
def create_home(runtime, sign_in, create_gateway, capability_set):
    async def create_finished_home(
        owner=None, capability_set=capability_set, server=None, **options
    ):
        gateway = await create_gateway(capability_set, server)
        owner = owner or await sign_in()
        home = await set_up_home(runtime, owner, gateway, run_sweep=wait_for_sync, **options)
        gateway.writes.clear()
        return InProcessHome(**vars(home))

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
