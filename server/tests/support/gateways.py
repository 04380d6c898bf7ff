"""Registered equipment and its simulated gateways."""

import pytest

from dev.equipment import build_gateway_config, connect_gateway, generate_label, register_unit
from dev.simulator import CapabilitySet, SimulatedGateway
from tests.support.sync import wait_for_sync
from trellis.equipment.models import NodeRole

BACKOFF_SCALE = 0.01


@pytest.fixture
def capability_set():
    """The default for a test's gateways, which `for_each_capability_set` replaces."""
    return CapabilitySet.ALL_CAPABILITIES


@pytest.fixture
def register_equipment(runtime):
    async def register_new_unit(role=NodeRole.GATEWAY):
        return await register_unit(runtime, generate_label(role))

    return register_new_unit


@pytest.fixture
def create_gateway(server, clock, capability_set, register_equipment, exit_stack):
    first_server = server

    async def create_unpowered_gateway(capability_set=capability_set, server=None):
        server = server or first_server
        config = build_gateway_config(
            await register_equipment(),
            server.runtime.settings,
            server.url,
            capability_set,
            BACKOFF_SCALE,
        )
        return await exit_stack.enter_async_context(SimulatedGateway(config, clock))

    return create_unpowered_gateway


@pytest.fixture
async def gateway(runtime, create_gateway):
    gateway = await create_gateway()
    await connect_gateway(runtime, gateway)
    await wait_for_sync()
    return gateway
