"""Sliding-window rate limits, counted in PostgreSQL so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlmodel import BigInteger, col, func, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanfare.api.errors import ApiError, ErrorCode
from fanfare.email_auth.models import RateLimitEvent


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_event_count: int
    window: timedelta


RESEND_INTERVAL = RateLimit("resend_interval", 1, timedelta(seconds=60))
SENDS_PER_EMAIL = RateLimit("sends_per_email", 5, timedelta(hours=1))
SENDS_PER_IP = RateLimit("sends_per_ip", 100, timedelta(hours=1))
FAILURES_PER_EMAIL = RateLimit("failures_per_email", 20, timedelta(days=1))


@dataclass(frozen=True)
class RateCounter:
    """The events of one limit for one email or IP address."""

    limit: RateLimit
    key_digest: bytes

    def build_event(self) -> RateLimitEvent:
        return RateLimitEvent(
            limit_name=self.limit.name,
            key_digest=self.key_digest,
            expires_at=datetime.now(UTC) + self.limit.window,
        )


async def lock_key(transaction: AsyncSession, key_digest: bytes) -> None:
    """Serialize the transactions that use `key_digest`, which may have no row to lock yet."""
    lock_id = int.from_bytes(key_digest[:8], signed=True)
    await transaction.exec(select(func.pg_advisory_xact_lock(literal(lock_id, BigInteger))))


async def get_retry_after_sec(transaction: AsyncSession, counters: list[RateCounter]) -> int:
    """Return the seconds until every counter allows another event; 0 when all do now."""
    now = datetime.now(UTC)
    allowed_at = now
    for counter in counters:
        # A limit of n is reached until the nth newest event expires.
        expires_at = await transaction.scalar(
            select(RateLimitEvent.expires_at)
            .where(RateLimitEvent.key_digest == counter.key_digest)
            .where(RateLimitEvent.limit_name == counter.limit.name)
            .order_by(col(RateLimitEvent.expires_at).desc())
            .offset(counter.limit.max_event_count - 1)
            .limit(1)
        )
        allowed_at = max(allowed_at, expires_at or now)
    return math.ceil((allowed_at - now).total_seconds())


async def enforce_limits(transaction: AsyncSession, counters: list[RateCounter]) -> None:
    """Raise a 429 if a counter is at its limit. The caller holds `lock_key` for each counter."""
    if retry_after_sec := await get_retry_after_sec(transaction, counters):
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"Rate limit exceeded; retry after {retry_after_sec} s.",
            {"Retry-After": str(retry_after_sec)},
        )
