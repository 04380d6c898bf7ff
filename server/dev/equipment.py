"""Registers made-up equipment, and configures simulated gateways for it."""

import secrets
from dataclasses import dataclass

from sqlalchemy import select

from dev.polling import wait_until
from dev.simulator import CapabilitySet, GatewayConfig, SimulatedGateway
from trellis.core.schemas import ApiModel
from trellis.core.settings import Settings
from trellis.equipment.csv_import import EquipmentEntry
from trellis.equipment.models import Equipment, NodeRole
from trellis.equipment.registry import add_equipment
from trellis.runtime import Runtime

VENDOR_PREFIX = "A4:11:62"
SERIAL_PREFIXES = {NodeRole.GATEWAY: "TG", NodeRole.EXTENDER: "TE"}


class Label(ApiModel):
    mac: str
    serial: str
    role: NodeRole


@dataclass(frozen=True)
class RegisteredUnit:
    mac: str
    serial: str
    role: NodeRole
    endpoint_id: str | None
    token: str | None


def generate_label(role: NodeRole) -> Label:
    return Label(
        mac=f"{VENDOR_PREFIX}:{secrets.token_bytes(3).hex(':').upper()}",
        serial=f"{SERIAL_PREFIXES[role]}{secrets.randbelow(10**10):010d}",
        role=role,
    )


async def register_unit(runtime: Runtime, label: Label) -> RegisteredUnit:
    endpoint_id = None
    if label.role is NodeRole.GATEWAY:
        endpoint_id = f"os::{VENDOR_PREFIX.replace(':', '')}-{label.serial}"
    entry = EquipmentEntry(label.serial, label.mac, label.role, endpoint_id)
    async with runtime.database.transaction() as session:
        token = add_equipment(session, entry)
    return RegisteredUnit(label.mac, label.serial, label.role, endpoint_id, token)


async def list_unclaimed_labels(runtime: Runtime) -> list[Label]:
    """Return the gateways first."""
    statement = (
        select(Equipment.mac, Equipment.serial, Equipment.role)
        .where(Equipment.location_id.is_(None))
        .order_by(Equipment.role.desc(), Equipment.serial)
    )
    async with runtime.database.read() as session:
        return [Label.model_validate(row) for row in await session.execute(statement)]


def build_gateway_config(
    unit: RegisteredUnit,
    settings: Settings,
    api_url: str,
    capability_set: CapabilitySet = CapabilitySet.ALL_CAPABILITIES,
    backoff_scale: float = 1.0,
) -> GatewayConfig:
    if unit.endpoint_id is None:
        raise ValueError(f"unit {unit.serial} has role {unit.role}, not gateway")
    return GatewayConfig(
        serial=unit.serial,
        mac=unit.mac,
        endpoint_id=unit.endpoint_id,
        url=f"{api_url.replace('http', 'ws', 1)}/usp/{unit.token}",
        controller_endpoint_id=settings.controller_endpoint_id,
        capability_set=capability_set,
        backoff_scale=backoff_scale,
    )


async def connect_gateway(runtime: Runtime, gateway: SimulatedGateway) -> None:
    """Power `gateway` on, and wait until the server has discovered it and subscribed to it."""
    statement = select(Equipment.id).where(
        Equipment.mac == gateway.config.mac,
        Equipment.connection_id.is_not(None),
        Equipment.capabilities.is_not(None),
    )

    async def is_gateway_discovered() -> bool:
        async with runtime.database.read() as session:
            return await session.scalar(statement) is not None

    gateway.power_on()
    await wait_until(is_gateway_discovered)
    await wait_until(lambda: gateway.get_values("Device.LocalAgent.Subscription.*.ID"))
