from fastapi import APIRouter, status

from trellis.auth import service
from trellis.auth.dependencies import CurrentUserAndToken
from trellis.auth.schemas import (
    CodeRequest,
    CodeSent,
    CodeVerification,
    SessionRevocation,
    SessionToken,
)
from trellis.auth.sessions import SessionStrategy
from trellis.core.client_address import ClientNetwork
from trellis.runtime import RuntimeDependency

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code")
async def request_code(
    body: CodeRequest, client_network: ClientNetwork, runtime: RuntimeDependency
) -> CodeSent:
    wait_seconds = await service.send_code(runtime, body.email, client_network)
    return CodeSent(resend_after_seconds=wait_seconds)


@router.post("/verify")
async def verify_code(
    body: CodeVerification, client_network: ClientNetwork, runtime: RuntimeDependency
) -> SessionToken:
    await service.consume_code(runtime, body.email, body.code, client_network)
    return SessionToken(token=await service.create_session(runtime, body.email))


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(user_and_token: CurrentUserAndToken, runtime: RuntimeDependency) -> None:
    user, token = user_and_token
    await SessionStrategy(runtime).destroy_token(token, user)


@router.post("/revoke", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_session(
    body: SessionRevocation, client_network: ClientNetwork, runtime: RuntimeDependency
) -> None:
    """Complete a sign-out that was made offline, after which the phone has only the token's hash.

    An unknown `tokenHash` also gets 204.
    """
    await service.revoke_session(runtime, body.token_hash, client_network)
