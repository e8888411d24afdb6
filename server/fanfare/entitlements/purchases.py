"""The extension point for checking a purchase with a store."""

from collections.abc import Awaitable, Callable
from uuid import UUID

from fanfare.entitlements.tiers import Subscription

# Resolves to whether the user with this ID has paid for the subscription.
PurchaseVerifier = Callable[[UUID, Subscription], Awaitable[bool]]


async def reject_purchase(_user_id: UUID, _subscription: Subscription) -> bool:
    """The production verifier: without a billing vendor, no reported purchase can be confirmed."""
    return False
