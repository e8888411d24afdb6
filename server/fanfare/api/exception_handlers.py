"""Converts every exception to an `ErrorResponse`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from fanfare.api.errors import ApiError, ErrorCode
from fanfare.database import DATABASE_OUTAGE_ERRORS
from fanfare.validation import get_error_message

logger = logging.getLogger(__name__)

ERROR_CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}


async def handle_api_error(_request: Request, error: ApiError) -> Response:
    return error.build_response()


async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
    error_code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    return ApiError(error_code, error.detail, error.headers).build_response()


async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    details = error.errors()[0]
    # For a JSON syntax error, `loc` ends in a character offset.
    field_name = [part for part in details["loc"] if isinstance(part, str)][-1]
    error_code = ErrorCode.INVALID_EMAIL if field_name == "email" else ErrorCode.INVALID_REQUEST
    return ApiError(error_code, f"{field_name}: {get_error_message(details)}").build_response()


async def handle_database_outage(_request: Request, error: Exception) -> Response:
    logger.error("Database unavailable: %s", str(error).splitlines()[0])
    return ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.").build_response()


async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
    # Starlette raises the exception again after this response, and uvicorn logs it.
    return ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error.").build_response()


def register_exception_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_class)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
