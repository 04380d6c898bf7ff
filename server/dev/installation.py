"""Does what the user of the setup wizard would do with the hardware, so no other tool is needed."""

from uuid import UUID

from sqlalchemy import select

from dev.equipment import generate_label, list_unclaimed_labels, register_unit
from dev.fleet import Fleet, FleetMember
from dev.households import (
    BASIC_CLIENTS,
    add_client,
    add_extender,
    describe_clients,
    describe_extenders,
)
from trellis.devices.models import Device
from trellis.equipment.models import Equipment, NodeRole
from trellis.locations.models import Location
from trellis.locations.setup import SetupStep

SELECT_INSTALLABLE_EQUIPMENT = (
    select(Equipment).join(Location).where(Location.setup_step >= SetupStep.POWER)
)


async def install_claimed_equipment(fleet: Fleet) -> None:
    """Power on the gateways whose setup has reached the power step, and add claimed extenders."""
    async with fleet.runtime.database.read() as session:
        units = (await session.scalars(SELECT_INSTALLABLE_EQUIPMENT)).all()
    members = {
        unit.location_id: fleet.members[unit.mac] for unit in units if unit.mac in fleet.members
    }
    for location_id, member in members.items():
        if member.record.powers_on_automatically:
            if replaced := await _find_replaced_gateway(fleet, location_id):
                await _move_household(fleet, replaced, member)
            await _power_on_once(fleet, member)
    for unit in units:
        if unit.role is NodeRole.EXTENDER and unit.location_id in members:
            await _join_extender(fleet, members[unit.location_id], unit)


async def _find_replaced_gateway(fleet: Fleet, location_id: UUID | None) -> FleetMember | None:
    """Return the running, unclaimed gateway that still serves the location's devices."""
    async with fleet.runtime.database.read() as session:
        macs = await session.scalars(select(Device.mac).where(Device.location_id == location_id))
    device_macs = {mac.lower() for mac in macs}
    for label in await list_unclaimed_labels(fleet.runtime):
        member = fleet.members.get(label.mac)
        if (
            member
            and member.gateway.is_powered
            and device_macs & member.gateway.home.clients.keys()
        ):
            return member
    return None


async def _move_household(fleet: Fleet, source: FleetMember, target: FleetMember) -> None:
    for extender in describe_extenders(source.gateway):
        add_extender(target.gateway, extender)
    for client in describe_clients(source.gateway):
        if source.gateway.home.get_client(client.mac).is_active:
            add_client(target.gateway, client)
        source.gateway.home.remove_client(client.mac)
    source.gateway.power_off()
    source.record.powers_on_automatically = True
    await fleet.save_gateway(source.gateway)


async def _power_on_once(fleet: Fleet, member: FleetMember) -> None:
    member.record.powers_on_automatically = False
    if not member.gateway.home.clients:
        for client in BASIC_CLIENTS:
            add_client(member.gateway, client)
    member.gateway.power_on()
    await fleet.save_gateway(member.gateway)


async def _join_extender(fleet: Fleet, member: FleetMember, extender: Equipment) -> None:
    if extender.mac.lower() not in member.gateway.home.nodes:
        member.gateway.home.add_extender(extender.mac, extender.serial)
        await fleet.save_gateway(member.gateway)


async def replenish_unclaimed_equipment(fleet: Fleet) -> None:
    """Keep a gateway and an extender available to the stand-in scanner."""
    roles = {label.role for label in await list_unclaimed_labels(fleet.runtime)}
    if NodeRole.GATEWAY not in roles:
        await fleet.create_gateway(powers_on_automatically=True)
    if NodeRole.EXTENDER not in roles:
        await register_unit(fleet.runtime, generate_label(NodeRole.EXTENDER))
