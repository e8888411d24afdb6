from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanfare.accounts.models import Identity, User
from fanfare.database import Database
from fanfare.entitlements.models import Entitlement
from fanfare.entitlements.notifications import notify_account_changed


async def upsert_user(transaction: AsyncSession, identity: Identity) -> User:
    """Return the user with `identity`, created with a free entitlement at the first sign-in."""
    result = await transaction.exec(
        insert(User)
        .values(id=uuid4(), created_at=datetime.now(UTC), **identity.model_dump())
        .on_conflict_do_update(
            index_elements=["provider", "auth_id"],
            set_={"email": func.coalesce(identity.email, User.email)},
        )
        .returning(User)
    )
    user: User = result.scalar_one()
    await transaction.exec(insert(Entitlement).values(user_id=user.id).on_conflict_do_nothing())
    return user


async def delete_user(transaction: AsyncSession, user_id: UUID) -> None:
    """Delete the user. The deletion cascades to its sessions and entitlement."""
    await transaction.exec(delete(User).where(col(User.id) == user_id))
    await notify_account_changed(transaction, user_id)


async def is_user_deleted(database: Database, user_id: UUID) -> bool:
    async with database.open_connection() as connection:
        return await connection.scalar(select(User.id).where(User.id == user_id)) is None
