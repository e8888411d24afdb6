from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, Field, StrictBool

from fanfare.api.schemas import ApiModel
from fanfare.entitlements.tiers import MAX_EXPIRES_AT, MIN_EXPIRES_AT, Tier


def normalize_expiry(expires_at: datetime) -> datetime:
    if not MIN_EXPIRES_AT <= expires_at < MAX_EXPIRES_AT:
        raise ValueError(f"must be from year {MIN_EXPIRES_AT.year} to {MAX_EXPIRES_AT.year - 1}")
    return expires_at.astimezone(UTC)


class EntitlementResponse(ApiModel):
    tier: Tier
    trial_game_used: bool
    expires_at: datetime | None = Field(
        description="Null for the free tier and for a tier that does not expire."
    )
    checked_at: datetime = Field(description="The server's time when it read the entitlement.")


class EntitlementSyncRequest(ApiModel):
    tier: Tier
    expires_at: Annotated[AwareDatetime, AfterValidator(normalize_expiry)] | None
    trial_game_used: StrictBool


class AuthenticateMessage(ApiModel):
    type: Literal["authenticate"]
    session_token: str = Field(max_length=1024)


class EntitlementMessage(ApiModel):
    type: Literal["entitlement"] = "entitlement"
    entitlement: EntitlementResponse


class AccountDeletedMessage(ApiModel):
    type: Literal["accountDeleted"] = "accountDeleted"
