"""An SMTP server that keeps the mail it receives instead of delivering it."""

import asyncio
import email
import email.policy
import re
import socket
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session

SIGN_IN_CODE_PATTERN = re.compile(r"\b\d{6}\b")


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str
    html: str


class Mailbox:
    """The aiosmtpd handler. `messages` is ordered newest first."""

    def __init__(self, on_mail: Callable[[Mail], None] | None = None) -> None:
        self.messages: list[Mail] = []
        self.is_refusing = False
        self._on_mail = on_mail

    def get_messages(self, recipient: str) -> list[Mail]:
        return [mail for mail in self.messages if mail.to.lower() == recipient.lower()]

    def get_sign_in_code(self, recipient: str) -> str:
        """Return the code in the newest message to `recipient` that has one."""
        for mail in self.get_messages(recipient):
            if match := SIGN_IN_CODE_PATTERN.search(mail.text):
                return match.group()
        raise LookupError(f"no message to {recipient} contains a sign-in code")

    def reset(self) -> None:
        self.messages.clear()
        self.is_refusing = False

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self.is_refusing:
            return "451 Requested action aborted: local error in processing"
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        for recipient in envelope.rcpt_tos:
            mail = Mail(
                to=recipient,
                subject=str(message["Subject"]),
                text=_read_body(message, "plain"),
                html=_read_body(message, "html"),
            )
            self.messages.insert(0, mail)
            if self._on_mail:
                self._on_mail(mail)
        return "250 OK"


def _read_body(message: EmailMessage, subtype: str) -> str:
    body = message.get_body(preferencelist=(subtype,))
    return "" if body is None else str(body.get_content())


@asynccontextmanager
async def run_smtp_catcher(mailbox: Mailbox, listener: socket.socket) -> AsyncIterator[None]:
    # Without a hostname, aiosmtpd makes a blocking DNS query for each connection.
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost", enable_SMTPUTF8=True), sock=listener
    )
    async with server:
        yield
