"""The error codes of the API, and their OpenAPI description."""

from collections.abc import Mapping
from enum import StrEnum
from http import HTTPStatus
from typing import Any

from fastapi.responses import JSONResponse
from pydantic import Field

from fanfare.api.schemas import ApiModel


class ErrorCode(StrEnum):
    CODE_INCORRECT = "codeIncorrect"
    CODE_EXPIRED = "codeExpired"
    INVALID_IDENTITY_TOKEN = "invalidIdentityToken"
    PROVIDER_NOT_CONFIGURED = "providerNotConfigured"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "notFound"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    BODY_TOO_LARGE = "bodyTooLarge"
    INVALID_REQUEST = "invalidRequest"
    INVALID_EMAIL = "invalidEmail"
    CODE_ATTEMPTS_EXCEEDED = "codeAttemptsExceeded"
    RATE_LIMITED = "rateLimited"
    INTERNAL_ERROR = "internalError"
    DATABASE_UNAVAILABLE = "databaseUnavailable"
    MAIL_UNAVAILABLE = "mailUnavailable"
    PROVIDER_UNAVAILABLE = "providerUnavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.CODE_INCORRECT: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_EXPIRED: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_IDENTITY_TOKEN: HTTPStatus.BAD_REQUEST,
    ErrorCode.PROVIDER_NOT_CONFIGURED: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_EMAIL: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.CODE_ATTEMPTS_EXCEEDED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.PROVIDER_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}

RETRY_AFTER_HEADER = {
    "description": "Seconds until the limit allows another request.",
    "required": True,
    "schema": {"type": "integer", "minimum": 1},
}


class ErrorResponse(ApiModel):
    error_code: ErrorCode
    message: str = Field(description="The cause, for developers. Clients branch on errorCode.")


class ApiError(Exception):
    """A failure that is reported to the client as an `ErrorResponse`."""

    def __init__(
        self, error_code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.error_code = error_code
        self.headers = headers

    def build_response(self) -> JSONResponse:
        body = ErrorResponse(error_code=self.error_code, message=str(self))
        return JSONResponse(body.model_dump(), STATUS_BY_ERROR_CODE[self.error_code], self.headers)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.UNAUTHORIZED,
            "The bearer token is missing, expired or revoked.",
            {"WWW-Authenticate": "Bearer"},
        )


def describe_errors(*error_codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return a route's OpenAPI `responses`: `error_codes` and the errors of every route."""
    codes_by_status: dict[int, list[ErrorCode]] = {}
    for error_code in (*error_codes, ErrorCode.BODY_TOO_LARGE, ErrorCode.DATABASE_UNAVAILABLE):
        codes_by_status.setdefault(STATUS_BY_ERROR_CODE[error_code].value, []).append(error_code)

    responses: dict[int | str, dict[str, Any]] = {}
    for status, codes in sorted(codes_by_status.items()):
        responses[status] = {"model": ErrorResponse, "description": " or ".join(codes)}
        if status == HTTPStatus.TOO_MANY_REQUESTS:
            responses[status]["headers"] = {"Retry-After": RETRY_AFTER_HEADER}
    return responses
