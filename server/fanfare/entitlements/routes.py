from fastapi import APIRouter

from fanfare.api.errors import ErrorCode, describe_errors
from fanfare.context import Context
from fanfare.entitlements.schemas import EntitlementResponse, EntitlementSyncRequest
from fanfare.entitlements.service import merge_entitlement, read_entitlement
from fanfare.entitlements.tiers import Subscription
from fanfare.sessions.dependencies import ActiveSession, BearerClaims

router = APIRouter(tags=["entitlement"])


@router.get("/entitlement", responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def get_entitlement(claims: BearerClaims, context: Context) -> EntitlementResponse:
    """An expired tier reads as free."""
    return await read_entitlement(context.database, claims.session_id)


@router.post(
    "/entitlement/sync",
    responses=describe_errors(ErrorCode.UNAUTHORIZED, ErrorCode.INVALID_REQUEST),
)
async def sync_entitlement(
    body: EntitlementSyncRequest, claims: ActiveSession, context: Context
) -> EntitlementResponse:
    """Merges the app's state into the stored entitlement and returns the result.

    trialGameUsed never returns to false. The tier changes only for a purchase that the server can
    verify, and an unexpired tier is never lowered.
    """
    reported = Subscription(body.tier, body.expires_at)
    purchased = reported if await context.verify_purchase(claims.user_id, reported) else None
    return await merge_entitlement(
        context.database, claims.user_id, purchased, body.trial_game_used
    )
