from datetime import timedelta

from sqlalchemy import delete

from trellis.admins.models import Invite
from trellis.jobs import define_job
from trellis.runtime import Runtime

# Until then, an old link still says why it no longer works.
INVITE_RETENTION = timedelta(days=90)


@define_job(interval=timedelta(hours=1))
async def delete_old_invites(runtime: Runtime) -> None:
    cutoff = runtime.clock.now() - INVITE_RETENTION
    async with runtime.database.transaction() as session:
        await session.execute(delete(Invite).where(Invite.created_at <= cutoff))
