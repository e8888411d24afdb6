"""A local issuer that stands in for Apple and Google."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from dev.settings import DEV_CLIENT_ID
from fanfare.accounts.models import AuthProvider
from fanfare.platform_auth.providers import PROVIDER_CONFIGS, SIGNING_ALGORITHM, hash_nonce

KEY_ID = "dev"
TOKEN_LIFETIME = timedelta(minutes=10)


def build_claims(
    provider: AuthProvider, subject: str, email: str | None = None, nonce: str | None = None
) -> dict[str, Any]:
    now = datetime.now(UTC)
    claims: dict[str, Any] = {
        "iss": PROVIDER_CONFIGS[provider].issuers[0],
        "aud": DEV_CLIENT_ID,
        "sub": subject,
        "iat": now,
        "exp": now + TOKEN_LIFETIME,
        "jti": str(uuid4()),
    }
    if email:
        claims |= {"email": email, "email_verified": True}
    if nonce:
        claims["nonce"] = hash_nonce(nonce)
    return claims


class StaticJwksClient(jwt.PyJWKClient):
    """Returns `jwks` instead of downloading `jwks_url`."""

    def __init__(self, jwks_url: str, jwks: dict[str, Any]) -> None:
        super().__init__(jwks_url)
        self._jwks = jwks

    def fetch_data(self) -> dict[str, Any]:
        return self._jwks


class IdentityIssuer:
    def __init__(self) -> None:
        private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self._signing_key = jwt.Key.load(private_key, SIGNING_ALGORITHM)
        public_jwk = RSAAlgorithm.to_jwk(private_key.public_key(), as_dict=True)
        self.jwks = {"keys": [{**public_jwk, "kid": KEY_ID, "alg": SIGNING_ALGORITHM}]}

    def sign_token(self, claims: dict[str, Any]) -> str:
        return jwt.encode(claims, self._signing_key, headers={"kid": KEY_ID})

    def create_jwks_client(self, jwks_url: str) -> jwt.PyJWKClient:
        return StaticJwksClient(jwks_url, self.jwks)
