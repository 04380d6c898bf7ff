"""HTTP clients of the API, signed in without the mailed code."""

import secrets
from uuid import UUID

import httpx

from trellis.auth.sessions import SessionStrategy
from trellis.auth.users import UserManager
from trellis.runtime import Runtime

TIMEOUT_SECONDS = 60
# uvicorn closes a connection that is idle for 5 s, and a request sent just then is lost.
LIMITS = httpx.Limits(max_connections=100, max_keepalive_connections=20, keepalive_expiry=1)
# Building a TLS context takes longer than most requests, so all clients share one.
TLS_CONTEXT = httpx.create_ssl_context()


class ApiClient(httpx.AsyncClient):
    def __init__(self, api_url: str) -> None:
        super().__init__(
            base_url=api_url,
            timeout=TIMEOUT_SECONDS,
            limits=LIMITS,
            verify=TLS_CONTEXT,
            trust_env=False,
        )


class UserClient(ApiClient):
    def __init__(self, api_url: str, user_id: UUID, email: str, token: str) -> None:
        super().__init__(api_url)
        self.user_id = user_id
        self.email = email
        self.token = token
        self.headers["Authorization"] = f"Bearer {token}"


async def create_user_client(
    runtime: Runtime, api_url: str, email: str | None = None
) -> UserClient:
    """Start a session for `email`, or for a new account."""
    email = email.lower() if email else f"user-{secrets.token_hex(4)}@example.com"
    user = await UserManager(runtime).get_or_create_user(email)
    token = await SessionStrategy(runtime).write_token(user)
    return UserClient(api_url, user.id, email, token)


def check_response(response: httpx.Response) -> httpx.Response:
    """Like `raise_for_status`, but the error includes the body, which names the cause."""
    if response.is_error:
        request = response.request
        raise httpx.HTTPStatusError(
            f"{request.method} {request.url.path} returned {response.status_code}: {response.text}",
            request=request,
            response=response,
        )
    return response
