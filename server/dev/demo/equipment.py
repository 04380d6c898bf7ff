from datetime import timedelta

from sqlalchemy import update

from dev.homes import Home
from dev.polling import wait_until
from trellis.equipment.models import Equipment

OUTAGE_DURATION = timedelta(hours=3)


async def unplug_gateway(home: Home) -> None:
    """Power the gateway off, and backdate that, so the server's next sweep finds it offline."""
    home.gateway.power_off()
    disconnected_at = home.runtime.clock.now() - OUTAGE_DURATION
    statement = (
        update(Equipment)
        .where(Equipment.mac == home.gateway.config.mac, Equipment.connection_id.is_(None))
        .values(disconnected_at=disconnected_at, offline_due_at=disconnected_at)
        .returning(Equipment.id)
    )

    async def backdate_disconnection() -> bool:
        async with home.runtime.database.transaction() as session:
            return await session.scalar(statement) is not None

    await wait_until(backdate_disconnection)
