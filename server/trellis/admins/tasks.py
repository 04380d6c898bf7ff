from datetime import timedelta

from trellis.admins.models import Invite
from trellis.core.retention import delete_in_batches
from trellis.jobs import define_job
from trellis.runtime import Runtime

# Until then, an old link still says why it no longer works.
INVITE_RETENTION = timedelta(days=90)


@define_job(interval=timedelta(hours=1))
async def delete_old_invites(runtime: Runtime) -> None:
    cutoff = runtime.clock.now() - INVITE_RETENTION
    await delete_in_batches(runtime.database, Invite, Invite.created_at <= cutoff)
