from datetime import UTC, datetime
from uuid import UUID

from sqlmodel import bindparam, col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanfare.api.errors import UnauthorizedError
from fanfare.database import Database
from fanfare.entitlements.models import Entitlement
from fanfare.entitlements.notifications import notify_account_changed
from fanfare.entitlements.schemas import EntitlementResponse
from fanfare.entitlements.tiers import Subscription, apply_expiry, merge_subscriptions
from fanfare.sessions.models import UserSession

# The most frequent query: built once, and the join also checks that the session is not revoked.
SELECT_BY_SESSION_ID = (
    select(Entitlement.tier, Entitlement.expires_at, Entitlement.trial_game_used)
    .join(UserSession, col(UserSession.user_id) == Entitlement.user_id)
    .where(UserSession.id == bindparam("session_id"))
)


async def read_entitlement(database: Database, session_id: UUID) -> EntitlementResponse:
    """Return the entitlement of the session's user. Raise `UnauthorizedError` if it is revoked."""
    async with database.open_connection() as connection:
        result = await connection.execute(SELECT_BY_SESSION_ID, {"session_id": session_id})
    row = result.first()
    if row is None:
        raise UnauthorizedError
    return _build_response(Subscription(row.tier, row.expires_at), row.trial_game_used)


async def merge_entitlement(
    database: Database, user_id: UUID, purchased: Subscription | None, trial_game_used: bool
) -> EntitlementResponse:
    """Store a verified purchase and the trial flag, without lowering the tier or the flag."""
    async with database.begin_transaction() as transaction:
        entitlement = await transaction.get(Entitlement, user_id, with_for_update=True)
        if entitlement is None:
            raise UnauthorizedError
        subscription = Subscription(entitlement.tier, entitlement.expires_at)
        if purchased is not None:
            subscription = merge_subscriptions(subscription, purchased, datetime.now(UTC))
        entitlement.tier = subscription.tier
        entitlement.expires_at = subscription.expires_at
        entitlement.trial_game_used |= trial_game_used
        if transaction.is_modified(entitlement):
            await notify_account_changed(transaction, user_id)
    return _build_response(subscription, entitlement.trial_game_used)


async def set_subscription(
    transaction: AsyncSession, user_id: UUID, subscription: Subscription
) -> None:
    """Replace the stored subscription, even with a lower one."""
    await transaction.exec(
        update(Entitlement)
        .where(col(Entitlement.user_id) == user_id)
        .values(tier=subscription.tier, expires_at=subscription.expires_at)
    )
    await notify_account_changed(transaction, user_id)


def _build_response(stored: Subscription, trial_game_used: bool) -> EntitlementResponse:
    now = datetime.now(UTC)
    current = apply_expiry(stored, now)
    return EntitlementResponse(
        tier=current.tier,
        trial_game_used=trial_game_used,
        expires_at=current.expires_at,
        checked_at=now,
    )
