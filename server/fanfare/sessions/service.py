from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanfare.accounts.models import Identity
from fanfare.accounts.schemas import UserResponse
from fanfare.accounts.service import upsert_user
from fanfare.database import Database
from fanfare.entitlements.notifications import notify_account_changed
from fanfare.sessions.models import UserSession
from fanfare.sessions.schemas import SignInResponse
from fanfare.sessions.tokens import SessionClaims, encode_session_token

SESSION_LIFETIME = timedelta(days=180)


async def create_session(
    transaction: AsyncSession, identity: Identity, secret: SecretStr
) -> SignInResponse:
    user = await upsert_user(transaction, identity)
    session = UserSession(user_id=user.id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    transaction.add(session)
    claims = SessionClaims(session.id, user.id, session.expires_at)
    return SignInResponse(
        session_token=encode_session_token(claims, secret),
        user=UserResponse.model_validate(user, from_attributes=True),
    )


async def revoke_session(database: Database, claims: SessionClaims) -> None:
    async with database.begin_transaction() as transaction:
        await transaction.exec(delete(UserSession).where(col(UserSession.id) == claims.session_id))
        await notify_account_changed(transaction, claims.user_id)


async def is_session_revoked(database: Database, claims: SessionClaims) -> bool:
    statement = select(UserSession.id).where(UserSession.id == claims.session_id)
    async with database.open_connection() as connection:
        return await connection.scalar(statement) is None
