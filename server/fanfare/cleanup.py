"""The scheduled job that deletes expired rows."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel import col, delete

from fanfare.database import Database
from fanfare.email_auth.models import RateLimitEvent, SignInCode
from fanfare.platform_auth.models import UsedIdentityToken
from fanfare.sessions.models import UserSession

CLEANUP_INTERVAL_SEC = 600
EXPIRING_MODELS = (SignInCode, RateLimitEvent, UsedIdentityToken, UserSession)


async def delete_expired_rows(database: Database) -> None:
    for model in EXPIRING_MODELS:
        async with database.begin_transaction() as transaction:
            await transaction.exec(delete(model).where(col(model.expires_at) <= datetime.now(UTC)))


@contextmanager
def schedule_cleanup(database: Database) -> Iterator[None]:
    """Run the job at startup and then periodically. It is idempotent, so every worker runs it."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        delete_expired_rows,
        "interval",
        args=[database],
        seconds=CLEANUP_INTERVAL_SEC,
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
