from http import HTTPStatus

from fastapi import APIRouter, Request, Response

from fanfare.api.errors import ErrorCode, describe_errors
from fanfare.context import Context
from fanfare.email_auth.schemas import EmailCodeRequest, EmailVerifyRequest
from fanfare.email_auth.service import send_sign_in_code, verify_sign_in_code
from fanfare.sessions.schemas import SignInResponse

router = APIRouter(prefix="/auth/email", tags=["auth"])

COMMON_ERROR_CODES = (ErrorCode.INVALID_REQUEST, ErrorCode.INVALID_EMAIL, ErrorCode.RATE_LIMITED)


@router.post(
    "/request",
    status_code=HTTPStatus.ACCEPTED,
    response_class=Response,
    responses=describe_errors(*COMMON_ERROR_CODES, ErrorCode.MAIL_UNAVAILABLE),
)
async def request_email_code(body: EmailCodeRequest, request: Request, context: Context) -> None:
    """Emails a code that replaces any earlier one. Another can be requested after 60 seconds."""
    await send_sign_in_code(context, body.email, request.client.host if request.client else "")


@router.post(
    "/verify",
    responses=describe_errors(
        *COMMON_ERROR_CODES,
        ErrorCode.CODE_INCORRECT,
        ErrorCode.CODE_EXPIRED,
        ErrorCode.CODE_ATTEMPTS_EXCEEDED,
    ),
)
async def verify_email_code(body: EmailVerifyRequest, context: Context) -> SignInResponse:
    """Exchanges a code for a session token, and creates the account at the first sign-in.

    After codeExpired or codeAttemptsExceeded only a new code works; Retry-After then gives the
    seconds until one can be requested.
    """
    return await verify_sign_in_code(context, body.email, body.code)
