from typing import Literal

from pydantic import Field

from fanfare.api.schemas import ApiModel

PlatformProviderName = Literal["apple", "google"]


class PlatformSignInRequest(ApiModel):
    provider: PlatformProviderName
    identity_token: str = Field(min_length=1, max_length=8192)
    nonce: str | None = Field(
        default=None,
        max_length=256,
        description="Required for Apple: the raw value whose SHA-256 is the token's nonce claim.",
    )
