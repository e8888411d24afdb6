from fastapi import APIRouter

from fanfare.accounts.models import AuthProvider
from fanfare.api.errors import ErrorCode, describe_errors
from fanfare.context import Context
from fanfare.platform_auth.schemas import PlatformSignInRequest
from fanfare.platform_auth.service import exchange_identity_token
from fanfare.sessions.schemas import SignInResponse

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/platform",
    responses=describe_errors(
        ErrorCode.INVALID_REQUEST,
        ErrorCode.INVALID_IDENTITY_TOKEN,
        ErrorCode.PROVIDER_NOT_CONFIGURED,
        ErrorCode.PROVIDER_UNAVAILABLE,
    ),
)
async def sign_in_with_platform(body: PlatformSignInRequest, context: Context) -> SignInResponse:
    """Exchanges an identity token for a session token. An Apple token is accepted once."""
    provider = AuthProvider(body.provider)
    return await exchange_identity_token(context, provider, body.identity_token, body.nonce)
