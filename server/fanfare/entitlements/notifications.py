"""Announces account changes to every worker through LISTEN/NOTIFY.

A notification carries only a user ID. Subscribers then read the current state, so notifications
can be merged or repeated without harm.
"""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanfare.database import Database

logger = logging.getLogger(__name__)

CHANNEL = "account_changed"
RECONNECT_DELAY_SEC = 1


async def notify_account_changed(transaction: AsyncSession, user_id: UUID) -> None:
    """Queue a notification that PostgreSQL delivers when `transaction` commits."""
    await transaction.exec(select(func.pg_notify(CHANNEL, str(user_id))))


class AccountChangeListener:
    """Shares one LISTEN connection among all WebSockets of a worker."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._events_by_user_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_to_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account of `user_id` may have changed."""
        change_event = asyncio.Event()
        events = self._events_by_user_id.setdefault(str(user_id), set())
        events.add(change_event)
        try:
            yield change_event
        finally:
            events.remove(change_event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            task = task_group.create_task(self._listen_with_reconnect())
            yield
            task.cancel()

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._dispatch_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed: %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SEC)

    async def _dispatch_notifications(self) -> None:
        async with await self._database.open_listener_connection() as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while there was no connection are lost.
            for user_id in self._events_by_user_id:
                self._signal_subscribers(user_id)
            async for notification in connection.notifies():
                self._signal_subscribers(notification.payload)

    def _signal_subscribers(self, user_id: str) -> None:
        for change_event in self._events_by_user_id.get(user_id, ()):
            change_event.set()
