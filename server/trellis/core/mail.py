"""Outgoing mail over SMTP."""

import asyncio

import structlog
from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from fastapi_mail.schemas import MultipartSubtypeEnum
from pydantic import NameEmail

from trellis.core.errors import ApiError, ErrorCode
from trellis.core.settings import Settings
from trellis.core.templates import render_template

# Below the app's 15 s timeout, so that the user sees the cause.
SEND_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class Mailer:
    def __init__(self, settings: Settings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Trellis",
                TIMEOUT=SEND_TIMEOUT_SECONDS,
            )
        )

    async def send_mail(
        self, recipient: str, subject: str, template_name: str, **context: object
    ) -> None:
        """Send `<template_name>.txt` with `<template_name>.html`, or raise MAIL_FAILED."""
        message = MessageSchema(
            recipients=[NameEmail("", recipient)],
            subject=subject,
            body=render_template(f"{template_name}.txt", **context),
            alternative_body=render_template(f"{template_name}.html", title=subject, **context),
            subtype=MessageType.plain,
            multipart_subtype=MultipartSubtypeEnum.alternative,
        )
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await self._client.send_message(message)
        except (ConnectionErrors, SMTPException, TimeoutError) as error:
            # The error's text can hold the recipient's address.
            logger.warning("SMTP delivery failed", error_type=type(error).__name__)
            raise ApiError(
                ErrorCode.MAIL_FAILED, "The SMTP server did not accept the mail"
            ) from error
