from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fanfare.api.errors import ApiError, ErrorCode

MAX_BODY_BYTES = 64 * 1024
ERROR_MESSAGE = f"The request body exceeds {MAX_BODY_BYTES} bytes."


class BodyLimitMiddleware:
    """Rejects large bodies with an `ErrorResponse`; FastAPI's `max_body_size` sends plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        if int(Headers(scope=scope).get("content-length", 0)) > MAX_BODY_BYTES:
            response = ApiError(ErrorCode.BODY_TOO_LARGE, ERROR_MESSAGE).build_response()
            await response(scope, receive, send)
            return

        byte_count = 0

        # A chunked body has no Content-Length, so it is counted as it arrives.
        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                # FastAPI's body parser turns any other exception class into a 400.
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, ERROR_MESSAGE)
            return message

        await self._app(scope, receive_within_limit, send)
