"""Composes the sign-in message and sends it by SMTP."""

import asyncio
import logging
from datetime import UTC, datetime, timedelta
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid

import aiosmtplib

from fanfare.api.errors import ApiError, ErrorCode
from fanfare.email_auth.codes import CODE_LIFETIME
from fanfare.settings import Settings

logger = logging.getLogger(__name__)

# Covers the whole SMTP exchange, and is below the app's 10 s request timeout.
SMTP_TIMEOUT_SEC = 8


def build_message(settings: Settings, email: str, code: str) -> EmailMessage:
    sender = Address(settings.mail_from.name, addr_spec=settings.mail_from.email)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email
    message["Subject"] = f"{code} is your Fanfare sign-in code"
    message["Date"] = datetime.now(UTC)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(
        f"Your Fanfare sign-in code is {code}\n\n"
        f"Enter it in the app within {CODE_LIFETIME // timedelta(minutes=1)} minutes. "
        "It works once.\n\n"
        "If you didn't ask for a code, you can ignore this email.\n"
    )
    return message


async def send_code_email(settings: Settings, email: str, code: str) -> None:
    password = settings.smtp_password
    try:
        async with asyncio.timeout(SMTP_TIMEOUT_SEC):
            await aiosmtplib.send(
                build_message(settings, email, code),
                recipients=[email],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                use_tls=settings.smtp_implicit_tls,
                start_tls=settings.smtp_starttls and not settings.smtp_implicit_tls,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        # An SMTP reply can quote the recipient, so only the exception class is logged.
        logger.error("SMTP delivery failed: %s", type(error).__name__)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery of the code failed.") from None
