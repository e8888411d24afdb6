"""Bearer authentication for routes."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fanfare.api.errors import UnauthorizedError
from fanfare.context import Context
from fanfare.sessions.service import is_session_revoked
from fanfare.sessions.tokens import SessionClaims, decode_session_token

bearer_scheme = HTTPBearer(scheme_name="sessionToken", auto_error=False)


async def decode_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    context: Context,
) -> SessionClaims:
    if credentials is None:
        raise UnauthorizedError
    return decode_session_token(credentials.credentials, context.settings.session_secret)


# Possibly revoked: only for a route whose own query joins `user_sessions`.
BearerClaims = Annotated[SessionClaims, Depends(decode_bearer_token)]


async def require_active_session(claims: BearerClaims, context: Context) -> SessionClaims:
    if await is_session_revoked(context.database, claims):
        raise UnauthorizedError
    return claims


ActiveSession = Annotated[SessionClaims, Depends(require_active_session)]
