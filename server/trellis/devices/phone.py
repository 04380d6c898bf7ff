"""Recognizes the phone that sent a request among a location's devices."""

from ipaddress import IPv4Address, IPv6Address
from uuid import UUID

from sqlalchemy import and_, select

from trellis.core.client_address import get_subscriber_network, parse_address
from trellis.devices.models import Device
from trellis.equipment.models import Equipment, NodeRole
from trellis.runtime import Runtime


async def find_phone_device_id(
    runtime: Runtime, location_id: UUID, lan_address: str, request_address: str
) -> UUID | None:
    """Return the phone's device, or None unless the phone is on this location's Wi-Fi.

    `lan_address` is the address that the phone reports while it is on Wi-Fi, and
    `request_address` is the address from which its request arrived.
    """
    is_gateway = and_(Equipment.location_id == location_id, Equipment.role == NodeRole.GATEWAY)
    query = (
        select(Device.id, Equipment.public_ip)
        .join(Equipment, is_gateway)
        .where(Device.location_id == location_id, Device.ip == lan_address)
        .where(Device.online, ~Device.is_wired)
        .order_by(Device.last_seen.desc())
        .limit(1)
    )
    async with runtime.database.read() as session:
        row = (await session.execute(query)).first()
    if row is None or is_other_network(request_address, row.public_ip):
        return None
    device_id: UUID = row.id
    return device_id


def is_other_network(request_address: str, gateway_address: str | None) -> bool:
    """Return True only if both addresses are public, of one IP version, and of different homes."""
    request_ip = _parse_public_address(request_address)
    gateway_ip = _parse_public_address(gateway_address or "")
    if request_ip is None or gateway_ip is None or request_ip.version != gateway_ip.version:
        return False
    return request_ip not in get_subscriber_network(gateway_ip)


def _parse_public_address(text: str) -> IPv4Address | IPv6Address | None:
    address = parse_address(text)
    return address if address and address.is_global else None
