from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from fanfare.database import create_enum_type
from fanfare.entitlements.tiers import Tier


class Entitlement(SQLModel, table=True):
    """`tier` stays stored after `expires_at`, so readers pass it through `apply_expiry`."""

    __tablename__ = "entitlements"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    tier: Tier = Field(default=Tier.FREE, sa_type=create_enum_type(Tier, "tier"))
    expires_at: datetime | None = None
    trial_game_used: bool = False
