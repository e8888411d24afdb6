"""A loopback SMTP server that stands in for the mail relay."""

import asyncio
import re
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.smtp import SMTP, Envelope, Session
from anyio.from_thread import start_blocking_portal

from dev.settings import LOOPBACK_HOST


class Inbox:
    """An aiosmtpd handler that keeps each recipient's latest message and prints its code."""

    def __init__(self) -> None:
        self.latest_messages: dict[str, EmailMessage] = {}

    def get_latest_code(self, email: str) -> str | None:
        message = self.latest_messages.get(email)
        match = re.search(r"\d{6}", message.get_content()) if message else None
        return match.group() if match else None

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for email in envelope.rcpt_tos:
            self.latest_messages[email] = message
            print(f"Sign-in code for {email}: {self.get_latest_code(email)}", flush=True)
        return "250 OK"


@contextmanager
def run_smtp_server(inbox: Inbox, **smtp_options: Any) -> Iterator[int]:
    """Serve in a background thread, and yield the ephemeral port."""

    @asynccontextmanager
    async def open_server() -> AsyncIterator[int]:
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(inbox, hostname="localhost", **smtp_options), LOOPBACK_HOST, 0
        )
        async with server:
            yield server.sockets[0].getsockname()[1]

    with (
        start_blocking_portal() as portal,
        portal.wrap_async_context_manager(open_server()) as port,
    ):
        yield port
