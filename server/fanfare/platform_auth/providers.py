"""What differs between Apple's and Google's identity tokens."""

import hashlib
from dataclasses import dataclass

from fanfare.accounts.models import AuthProvider

SIGNING_ALGORITHM = "RS256"


@dataclass(frozen=True)
class ProviderConfig:
    jwks_url: str
    issuers: tuple[str, ...]
    # A token with a nonce belongs to one sign-in. Without one, a device may reuse a cached token.
    requires_nonce: bool


PROVIDER_CONFIGS = {
    AuthProvider.APPLE: ProviderConfig(
        jwks_url="https://appleid.apple.com/auth/keys",
        issuers=("https://appleid.apple.com",),
        requires_nonce=True,
    ),
    AuthProvider.GOOGLE: ProviderConfig(
        jwks_url="https://www.googleapis.com/oauth2/v3/certs",
        issuers=("https://accounts.google.com", "accounts.google.com"),
        requires_nonce=False,
    ),
}


def hash_nonce(nonce: str) -> str:
    """Return the `nonce` claim that corresponds to the raw nonce that the app sends."""
    return hashlib.sha256(nonce.encode()).hexdigest()
