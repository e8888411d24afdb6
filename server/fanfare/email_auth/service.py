"""Sends and verifies sign-in codes. Neither step reveals whether an address has an account."""

import hmac
from datetime import UTC, datetime

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanfare.accounts.models import AuthProvider, Identity
from fanfare.api.errors import ApiError, ErrorCode
from fanfare.context import AppContext
from fanfare.email_auth.addresses import normalize_client_host
from fanfare.email_auth.codes import CODE_LIFETIME, generate_code
from fanfare.email_auth.mail import send_code_email
from fanfare.email_auth.models import RateLimitEvent, SignInCode
from fanfare.email_auth.rate_limits import (
    FAILURES_PER_EMAIL,
    RESEND_INTERVAL,
    SENDS_PER_EMAIL,
    SENDS_PER_IP,
    RateCounter,
    enforce_limits,
    get_retry_after_sec,
    lock_key,
)
from fanfare.hashing import KeyedHasher
from fanfare.sessions.schemas import SignInResponse
from fanfare.sessions.service import create_session

MAX_FAILED_ATTEMPTS_PER_CODE = 5


async def send_sign_in_code(context: AppContext, email: str, client_host: str) -> None:
    email_digest = _hash_email(context.hasher, email)
    ip_digest = context.hasher.compute_digest("ip", normalize_client_host(client_host))
    counters = [*_get_send_counters(email_digest), RateCounter(SENDS_PER_IP, ip_digest)]

    # The send is counted first and refunded on failure, so no lock is held during SMTP.
    async with context.database.begin_transaction() as transaction:
        await lock_key(transaction, email_digest)
        await lock_key(transaction, ip_digest)
        await enforce_limits(transaction, counters)
        events = [counter.build_event() for counter in counters]
        transaction.add_all(events)

    code = generate_code()
    try:
        await send_code_email(context.settings, email, code)
    except ApiError:
        is_refunded = col(RateLimitEvent.id).in_([event.id for event in events])
        async with context.database.begin_transaction() as transaction:
            await transaction.exec(delete(RateLimitEvent).where(is_refunded))
        raise

    # The code is stored last, so a failed resend leaves the previous code valid.
    async with context.database.begin_transaction() as transaction:
        await lock_key(transaction, email_digest)
        await transaction.merge(
            SignInCode(
                email_digest=email_digest,
                code_digest=_hash_code(context.hasher, email, code),
                failed_attempt_count=0,
                expires_at=datetime.now(UTC) + CODE_LIFETIME,
            )
        )


async def verify_sign_in_code(context: AppContext, email: str, code: str) -> SignInResponse:
    email_digest = _hash_email(context.hasher, email)
    failure_counter = RateCounter(FAILURES_PER_EMAIL, email_digest)

    async with context.database.begin_transaction() as transaction:
        await lock_key(transaction, email_digest)
        await enforce_limits(transaction, [failure_counter])
        stored_code = await _get_usable_code(transaction, email_digest)
        if hmac.compare_digest(stored_code.code_digest, _hash_code(context.hasher, email, code)):
            await transaction.delete(stored_code)
            identity = Identity(provider=AuthProvider.EMAIL, auth_id=email, email=email)
            return await create_session(transaction, identity, context.settings.session_secret)
        stored_code.failed_attempt_count += 1
        transaction.add(failure_counter.build_event())

    # Raised after the commit, because a rollback would discard the failed attempt.
    raise ApiError(ErrorCode.CODE_INCORRECT, "code does not match the latest code sent to email.")


async def delete_email_records(transaction: AsyncSession, hasher: KeyedHasher, email: str) -> None:
    """Delete the pending code and the rate limit events of `email`."""
    digest = _hash_email(hasher, email)
    await lock_key(transaction, digest)
    await transaction.exec(delete(SignInCode).where(col(SignInCode.email_digest) == digest))
    await transaction.exec(delete(RateLimitEvent).where(col(RateLimitEvent.key_digest) == digest))


async def _get_usable_code(transaction: AsyncSession, email_digest: bytes) -> SignInCode:
    stored_code = await transaction.get(SignInCode, email_digest)
    if stored_code is None or stored_code.expires_at <= datetime.now(UTC):
        raise ApiError(
            ErrorCode.CODE_EXPIRED, "email has no unused, unexpired code; request a new one."
        )
    if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS_PER_CODE:
        resend_after_sec = await get_retry_after_sec(transaction, _get_send_counters(email_digest))
        raise ApiError(
            ErrorCode.CODE_ATTEMPTS_EXCEEDED,
            f"The code had {MAX_FAILED_ATTEMPTS_PER_CODE} failed attempts; request a new one.",
            {"Retry-After": str(max(resend_after_sec, 1))},
        )
    return stored_code


def _get_send_counters(email_digest: bytes) -> list[RateCounter]:
    return [RateCounter(RESEND_INTERVAL, email_digest), RateCounter(SENDS_PER_EMAIL, email_digest)]


def _hash_email(hasher: KeyedHasher, email: str) -> bytes:
    return hasher.compute_digest("email", email)


def _hash_code(hasher: KeyedHasher, email: str, code: str) -> bytes:
    return hasher.compute_digest("code", f"{email}:{code}")
