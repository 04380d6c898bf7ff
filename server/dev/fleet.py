"""All simulated gateways of one dev entry."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass

from dev.equipment import Label, build_gateway_config, generate_label, register_unit
from dev.gateway_store import (
    GatewayRecord,
    create_gateway_table,
    delete_records,
    load_records,
    save_record,
)
from dev.households import add_client, add_extender, describe_clients, describe_extenders
from dev.simulator import CapabilitySet, SimulatedGateway
from trellis.equipment.models import NodeRole
from trellis.runtime import Runtime

# A developer should not wait the real seconds to minutes for a gateway to reconnect.
BACKOFF_SCALE = 0.1


@dataclass
class FleetMember:
    record: GatewayRecord
    gateway: SimulatedGateway


class Fleet:
    def __init__(self, runtime: Runtime, api_url: str) -> None:
        self.runtime = runtime
        self.api_url = api_url
        self.members: dict[str, FleetMember] = {}
        self._gateway_stack = AsyncExitStack()

    async def create_gateway(
        self,
        label: Label | None = None,
        capability_set: CapabilitySet = CapabilitySet.ALL_CAPABILITIES,
        *,
        powers_on_automatically: bool = False,
    ) -> SimulatedGateway:
        """Register a gateway, and return it unpowered."""
        record = GatewayRecord(
            unit=await register_unit(self.runtime, label or generate_label(NodeRole.GATEWAY)),
            capability_set=capability_set,
            powers_on_automatically=powers_on_automatically,
        )
        await save_record(self.runtime.database, record)
        return await self.start_gateway(record)

    async def start_gateway(self, record: GatewayRecord) -> SimulatedGateway:
        config = build_gateway_config(
            record.unit, self.runtime.settings, self.api_url, record.capability_set, BACKOFF_SCALE
        )
        gateway = await self._gateway_stack.enter_async_context(
            SimulatedGateway(config, self.runtime.clock)
        )
        self.members[record.unit.mac] = FleetMember(record, gateway)
        for extender in record.extenders:
            add_extender(gateway, extender)
        for client in record.clients:
            add_client(gateway, client)
        for mac in record.disconnected_client_macs:
            gateway.home.disconnect_client(mac)
        if record.is_powered:
            gateway.power_on()
        return gateway

    async def save_gateway(self, gateway: SimulatedGateway) -> None:
        record = self.members[gateway.config.mac].record
        record.is_powered = gateway.is_powered
        record.extenders = describe_extenders(gateway)
        record.clients = describe_clients(gateway)
        record.disconnected_client_macs = [
            mac for mac, client in gateway.home.clients.items() if not client.is_active
        ]
        await save_record(self.runtime.database, record)

    async def stop_gateways(self) -> None:
        self.members.clear()
        await self._gateway_stack.aclose()

    async def remove_gateways(self) -> None:
        await self.stop_gateways()
        await delete_records(self.runtime.database)


@asynccontextmanager
async def open_fleet(runtime: Runtime, api_url: str) -> AsyncIterator[Fleet]:
    """Start the gateways that an earlier run saved."""
    fleet = Fleet(runtime, api_url)
    await create_gateway_table(runtime.database)
    try:
        for record in await load_records(runtime.database):
            await fleet.start_gateway(record)
        yield fleet
    finally:
        await fleet.stop_gateways()
