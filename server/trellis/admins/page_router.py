"""The page that an invite mail links to. Mail clients do not open trellis:// links themselves."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from trellis.admins.acceptance import build_preview, find_open_invite
from trellis.admins.codes import format_code
from trellis.admins.invites import INVITE_LIFETIME
from trellis.core.client_address import ClientNetwork
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.templates import render_template
from trellis.runtime import RuntimeDependency

# The page's address holds the code, so it must stay out of indexes and referrers.
HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

REFUSAL_TEXTS = {
    ErrorCode.INVITE_EXPIRED: (
        "Invite expired",
        f"Invites work for {INVITE_LIFETIME.days} days. "
        "Ask the person who invited you to send a new one.",
    ),
    ErrorCode.INVITE_REVOKED: (
        "Invite revoked",
        "This invite no longer works. Ask an admin of the location to send a new one.",
    ),
    ErrorCode.INVITE_ACCEPTED: (
        "Invite already accepted",
        "Open the Trellis app and sign in with the invited address to find the location.",
    ),
    ErrorCode.INVITE_NOT_FOUND: (
        "Invite not found",
        "The link may be incomplete. In the Trellis app, tap “I have an invite” and enter the "
        "code from the e-mail.",
    ),
    ErrorCode.RATE_LIMITED: (
        "Too many tries",
        "Try the link again later, or enter the code from the e-mail in the Trellis app.",
    ),
}

router = APIRouter(include_in_schema=False)


@router.get("/invite/{code}")
async def get_invite_page(
    code: str, client_network: ClientNetwork, runtime: RuntimeDependency
) -> HTMLResponse:
    try:
        invite = await find_open_invite(runtime, code, client_network)
        preview = await build_preview(runtime, invite)
    except ApiError as error:
        title, message = REFUSAL_TEXTS[error.code]
        page = render_template("notice_page.html", title=title, message=message)
        return HTMLResponse(page, error.code.status, HEADERS | (error.headers or {}))
    page = render_template(
        "invite_page.html", title="Your Trellis invite", code=format_code(code), **dict(preview)
    )
    return HTMLResponse(page, headers=HEADERS)
