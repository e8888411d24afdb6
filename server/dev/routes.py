"""Routes that expose the stand-ins to debug builds and end-to-end tests."""

from http import HTTPStatus

from fastapi import APIRouter
from pydantic import Field

from dev.identity_issuer import IdentityIssuer, build_claims
from dev.smtp_server import Inbox
from fanfare.accounts.models import AuthProvider
from fanfare.api.errors import ApiError, ErrorCode
from fanfare.api.schemas import ApiModel
from fanfare.context import Context
from fanfare.email_auth.schemas import EmailAddress
from fanfare.email_auth.service import delete_email_records
from fanfare.platform_auth.schemas import PlatformProviderName


class IdentityTokenRequest(ApiModel):
    provider: PlatformProviderName
    subject: str = Field(pattern=r"^[ -~]{1,255}$")
    email: EmailAddress | None = None
    nonce: str | None = Field(default=None, max_length=256)


def create_dev_router(inbox: Inbox, issuer: IdentityIssuer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.post("/identity-token")
    async def create_identity_token(body: IdentityTokenRequest) -> dict[str, str]:
        claims = build_claims(AuthProvider(body.provider), body.subject, body.email, body.nonce)
        return {"identityToken": issuer.sign_token(claims)}

    @router.get("/sign-in-code")
    async def get_sign_in_code(email: EmailAddress) -> dict[str, str]:
        code = inbox.get_latest_code(email)
        if code is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"No code was sent to {email}.")
        return {"code": code}

    @router.delete("/rate-limits", status_code=HTTPStatus.NO_CONTENT)
    async def delete_rate_limits(email: EmailAddress, context: Context) -> None:
        async with context.database.begin_transaction() as transaction:
            await delete_email_records(transaction, context.hasher, email)

    return router
