from uuid import UUID, uuid4

from sqlmodel import Field

from fanfare.database import ExpiringModel


class UserSession(ExpiringModel, table=True):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
