from sqlmodel import Field

from fanfare.database import ExpiringModel


class UsedIdentityToken(ExpiringModel, table=True):
    """The digest of an accepted identity token, kept to reject a replay. It names no user."""

    __tablename__ = "used_identity_tokens"

    token_digest: bytes = Field(primary_key=True)
