"""The caller's IP address. It comes from X-Forwarded-For only behind one of TRUSTED_PROXIES."""

from ipaddress import IPv4Address, IPv4Network, IPv6Address, IPv6Network, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request

# IPv6 has no NAT: a subscriber can use any address within the prefix that the provider assigns.
SUBSCRIBER_PREFIX_LENGTHS = {4: 32, 6: 56}


def parse_address(text: str) -> IPv4Address | IPv6Address | None:
    try:
        address = ip_address(text)
    except ValueError:
        return None
    if isinstance(address, IPv6Address) and address.ipv4_mapped:
        return address.ipv4_mapped
    return address


def get_subscriber_network(address: IPv4Address | IPv6Address) -> IPv4Network | IPv6Network:
    return ip_network((address, SUBSCRIBER_PREFIX_LENGTHS[address.version]), strict=False)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]


async def get_client_network(client_address: ClientAddress) -> str:
    address = parse_address(client_address)
    return str(get_subscriber_network(address)) if address else "unknown"


ClientNetwork = Annotated[str, Depends(get_client_network)]
"""The subject of a rate limit per IP address."""
