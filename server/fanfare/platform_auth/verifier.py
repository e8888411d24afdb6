"""Verifies an identity token against its provider's published keys."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from json import JSONDecodeError
from typing import Any

import jwt
from fastapi.concurrency import run_in_threadpool

from fanfare.accounts.models import AuthProvider, Identity
from fanfare.api.errors import ApiError, ErrorCode
from fanfare.platform_auth.providers import PROVIDER_CONFIGS, SIGNING_ALGORITHM, hash_nonce
from fanfare.settings import Settings

logger = logging.getLogger(__name__)

CLOCK_SKEW = timedelta(seconds=30)
JWKS_CACHE_LIFETIME_SEC = 3600
JWKS_TIMEOUT_SEC = 5
JWKS_FETCH_ERRORS = (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, JSONDecodeError, OSError)


@dataclass(frozen=True)
class VerifiedToken:
    identity: Identity
    accepted_until: datetime


def create_remote_jwks_client(jwks_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(jwks_url, lifespan=JWKS_CACHE_LIFETIME_SEC, timeout=JWKS_TIMEOUT_SEC)


class IdentityTokenVerifier:
    def __init__(
        self, settings: Settings, create_jwks_client: Callable[[str], jwt.PyJWKClient]
    ) -> None:
        self._client_ids = {
            AuthProvider.APPLE: settings.apple_client_id,
            AuthProvider.GOOGLE: settings.google_client_id,
        }
        self._jwks_clients = {
            provider: create_jwks_client(config.jwks_url)
            for provider, config in PROVIDER_CONFIGS.items()
        }

    async def verify_token(
        self, provider: AuthProvider, identity_token: str, nonce: str | None
    ) -> VerifiedToken:
        # PyJWKClient blocks while it downloads the key set.
        claims = await run_in_threadpool(self._decode_token, provider, identity_token)
        has_matching_nonce = nonce and claims.get("nonce") == hash_nonce(nonce)
        if PROVIDER_CONFIGS[provider].requires_nonce and not has_matching_nonce:
            raise ApiError(
                ErrorCode.INVALID_IDENTITY_TOKEN,
                "nonce is missing or does not match identityToken.",
            )
        return VerifiedToken(
            Identity(provider=provider, auth_id=claims["sub"], email=_get_verified_email(claims)),
            accepted_until=datetime.fromtimestamp(claims["exp"], UTC) + CLOCK_SKEW,
        )

    def _decode_token(self, provider: AuthProvider, identity_token: str) -> dict[str, Any]:
        client_id = self._client_ids[provider]
        if client_id is None:
            raise ApiError(
                ErrorCode.PROVIDER_NOT_CONFIGURED, f"{provider.name}_CLIENT_ID is not set."
            )
        try:
            return jwt.decode(
                identity_token,
                self._jwks_clients[provider].get_signing_key_from_jwt(identity_token),
                algorithms=[SIGNING_ALGORITHM],
                audience=client_id,
                issuer=PROVIDER_CONFIGS[provider].issuers,
                leeway=CLOCK_SKEW,
                options={"require": ["exp", "sub"]},
            )
        except JWKS_FETCH_ERRORS as error:
            logger.error("JWKS request to %s failed: %s", provider, error)
            raise ApiError(
                ErrorCode.PROVIDER_UNAVAILABLE, f"The signing keys of {provider} are unavailable."
            ) from None
        except jwt.PyJWTError as error:
            raise ApiError(
                ErrorCode.INVALID_IDENTITY_TOKEN,
                f"identityToken failed verification: {type(error).__name__}.",
            ) from None


def _get_verified_email(claims: dict[str, Any]) -> str | None:
    email: str | None = claims.get("email")
    # Apple sends `email_verified` as either a boolean or a string.
    return email.lower() if email and claims.get("email_verified") in (True, "true") else None
