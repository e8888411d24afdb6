"""The JWT format of a session token."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

import jwt
from pydantic import SecretStr

from fanfare.api.errors import UnauthorizedError

ALGORITHM = "HS256"


@dataclass(frozen=True)
class SessionClaims:
    session_id: UUID
    user_id: UUID
    expires_at: datetime


def encode_session_token(claims: SessionClaims, secret: SecretStr) -> str:
    payload = {"jti": str(claims.session_id), "sub": str(claims.user_id), "exp": claims.expires_at}
    return jwt.encode(payload, _load_key(secret))


def decode_session_token(session_token: str, secret: SecretStr) -> SessionClaims:
    """Check the signature and expiry of `session_token`, but not whether it is revoked."""
    try:
        payload = jwt.decode(
            session_token, _load_key(secret), options={"require": ["jti", "sub", "exp"]}
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    return SessionClaims(
        session_id=UUID(payload["jti"]),
        user_id=UUID(payload["sub"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def _load_key(secret: SecretStr) -> jwt.Key:
    """Return a key that signs with, and accepts, only ALGORITHM."""
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)
