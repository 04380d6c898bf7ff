"""Sign-in with a one-time code. No reply reveals whether an account exists."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from trellis.auth.models import SignInCode
from trellis.auth.sessions import SessionStrategy, delete_session
from trellis.auth.users import UserManager
from trellis.core.encryption import hash_token
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.rate_limits import Quota
from trellis.runtime import Runtime

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 3


async def send_code(runtime: Runtime, email: str, client_network: str) -> int:
    """Mail a new code, which voids the previous one; return the seconds until another may be."""
    settings = runtime.settings
    quotas = (
        Quota(settings.sign_in_rate_limit_per_pair, f"sign-in:{email}:{client_network}"),
        Quota(settings.sign_in_rate_limit_per_email, f"sign-in:{email}"),
        Quota(settings.sign_in_rate_limit_per_ip, f"sign-in:{client_network}"),
    )
    code = f"{secrets.randbelow(1_000_000):06d}"
    async with runtime.rate_limiter.count_success(*quotas):
        # The mail goes first, so that an SMTP failure leaves the previous code valid.
        await runtime.mailer.send_mail(
            email,
            f"{code} is your Trellis code",
            "sign_in_code",
            code=code,
            lifetime_minutes=CODE_LIFETIME_MINUTES,
        )
        await store_code(runtime, email, code)
    return await runtime.rate_limiter.get_wait_seconds(*quotas)


async def store_code(runtime: Runtime, email: str, code: str) -> None:
    values = {
        "code_hash": runtime.cipher.hash_code(code),
        "attempts_left": MAX_ATTEMPT_COUNT,
        "expires_at": runtime.clock.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    async with runtime.database.transaction() as session:
        await session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )


async def consume_code(runtime: Runtime, email: str, code: str, client_network: str) -> None:
    await runtime.rate_limiter.count_attempt(
        Quota(runtime.settings.verification_rate_limit, f"verification:{email}:{client_network}")
    )
    async with runtime.database.transaction() as session:
        stored = await session.get(SignInCode, email, with_for_update=True)
        if stored is None or stored.attempts_left == 0 or stored.expires_at <= runtime.clock.now():
            raise ApiError(ErrorCode.CODE_EXPIRED, "email has no valid code; request a new one")
        if hmac.compare_digest(stored.code_hash, runtime.cipher.hash_code(code)):
            await session.execute(delete(SignInCode).where(SignInCode.email == email))
            return
        stored.attempts_left -= 1
    raise ApiError(
        ErrorCode.CODE_INCORRECT, "code does not match", attempts_left=stored.attempts_left
    )


async def create_session(runtime: Runtime, email: str) -> str:
    """Return a new session token for `email`, creating its account on the first sign-in."""
    user = await UserManager(runtime).get_or_create_user(email)
    return await SessionStrategy(runtime).write_token(user)


async def revoke_session(runtime: Runtime, token_hash: str, client_network: str) -> None:
    await runtime.rate_limiter.count_attempt(
        Quota(runtime.settings.revocation_rate_limit, f"revocation:{client_network}")
    )
    await delete_session(runtime, hash_token(token_hash))
