"""Storing the primary network's security protocols and bands, which My Wi-Fi shows."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from trellis.gateway.broadcast import Broadcast
from trellis.wifi.models import WifiConfig


async def store_broadcast(
    session: AsyncSession, location_id: UUID, broadcasts: Mapping[str, Broadcast]
) -> bool:
    """`broadcasts` is keyed by SSID. Return whether the stored values changed."""
    config = await session.get_one(WifiConfig, location_id)
    # The network may have been renamed since the reading.
    if broadcast := broadcasts.get(config.ssid):
        config.security_protocols = list(broadcast.protocols)
        config.bands = list(broadcast.bands)
    return session.is_modified(config)
