from sqlalchemy import func, update

from trellis.sync.heartbeat import HEARTBEAT_TIMEOUT
from trellis.sync.models import ApiProcess


async def expire_heartbeats(runtime, age=2 * HEARTBEAT_TIMEOUT):
    """Call it under `suspend_sync`, or a running sweep overwrites the heartbeat unnoticed."""
    async with runtime.database.transaction() as session:
        await session.execute(update(ApiProcess).values(heartbeat_at=func.now() - age))
