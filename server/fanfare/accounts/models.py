from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel, UniqueConstraint

from fanfare.database import create_enum_type


class AuthProvider(StrEnum):
    EMAIL = "email"
    APPLE = "apple"
    GOOGLE = "google"


class Identity(SQLModel):
    """The result of a sign-in. `provider` and `auth_id` identify the user; `email` does not."""

    provider: AuthProvider = Field(sa_type=create_enum_type(AuthProvider, "auth_provider"))
    auth_id: str
    email: str | None = Field(index=True)


class User(Identity, table=True):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("provider", "auth_id"),)

    id: UUID = Field(primary_key=True)
    created_at: datetime
