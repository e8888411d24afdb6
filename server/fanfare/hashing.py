import hmac

from pydantic import SecretStr


class KeyedHasher:
    """HMAC-SHA-256 under SESSION_SECRET, so stored digests cannot be brute-forced offline."""

    def __init__(self, secret: SecretStr) -> None:
        self._key = secret.get_secret_value().encode()

    def compute_digest(self, purpose: str, value: str) -> bytes:
        """Hash `value`. Equal values with a different `purpose` have unrelated digests."""
        return hmac.digest(self._key, f"{purpose}:{value}".encode(), "sha256")
