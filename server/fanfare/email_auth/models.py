"""Email and IP addresses appear in these tables only as keyed digests."""

from uuid import UUID, uuid4

from sqlmodel import Field

from fanfare.database import ExpiringModel


class SignInCode(ExpiringModel, table=True):
    """The latest code sent to an email address."""

    __tablename__ = "sign_in_codes"

    email_digest: bytes = Field(primary_key=True)
    code_digest: bytes
    failed_attempt_count: int


class RateLimitEvent(ExpiringModel, table=True):
    """An action that counts against a rate limit until `expires_at`."""

    __tablename__ = "rate_limit_events"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    limit_name: str
    key_digest: bytes = Field(index=True)
