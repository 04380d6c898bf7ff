from datetime import timedelta

from sqlalchemy import delete

from trellis.auth.models import SignInCode, UserSession
from trellis.auth.sessions import SESSION_IDLE_TIMEOUT
from trellis.jobs import define_job
from trellis.runtime import Runtime


@define_job(interval=timedelta(hours=1))
async def delete_expired_credentials(runtime: Runtime) -> None:
    now = runtime.clock.now()
    async with runtime.database.transaction() as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        await session.execute(
            delete(UserSession).where(UserSession.last_used_at <= now - SESSION_IDLE_TIMEOUT)
        )
