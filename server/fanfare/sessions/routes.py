from http import HTTPStatus

from fastapi import APIRouter

from fanfare.api.errors import ErrorCode, describe_errors
from fanfare.context import Context
from fanfare.sessions.dependencies import ActiveSession
from fanfare.sessions.service import revoke_session

router = APIRouter(tags=["auth"])


@router.delete(
    "/auth/session",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(ErrorCode.UNAUTHORIZED),
)
async def delete_session(claims: ActiveSession, context: Context) -> None:
    """Signs out: revokes the bearer token and closes its WebSockets."""
    await revoke_session(context.database, claims)
