"""The rules for expiring and combining subscriptions."""

from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum

# Python cannot convert a datetime near year 1 or 9999 between time zones.
MIN_EXPIRES_AT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_EXPIRES_AT = datetime(9999, 1, 1, tzinfo=UTC)


class Tier(StrEnum):
    """In ascending order."""

    FREE = "free"
    PRO = "pro"
    ALLSTAR = "allstar"


@dataclass(frozen=True)
class Subscription:
    """A tier that lasts until `expires_at`, or indefinitely when that is None."""

    tier: Tier
    expires_at: datetime | None


FREE_SUBSCRIPTION = Subscription(Tier.FREE, None)


def apply_expiry(subscription: Subscription, now: datetime) -> Subscription:
    """Return the subscription that is in effect at `now`."""
    is_expired = subscription.expires_at is not None and subscription.expires_at <= now
    return FREE_SUBSCRIPTION if is_expired or subscription.tier is Tier.FREE else subscription


def merge_subscriptions(
    stored: Subscription, purchased: Subscription, now: datetime
) -> Subscription:
    """Return the higher unexpired tier, and of equal tiers the one that expires later."""
    return max(apply_expiry(stored, now), apply_expiry(purchased, now), key=_get_sort_key)


def _get_sort_key(subscription: Subscription) -> tuple[int, datetime]:
    return list(Tier).index(subscription.tier), subscription.expires_at or MAX_EXPIRES_AT
