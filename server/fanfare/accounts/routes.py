from http import HTTPStatus

from fastapi import APIRouter

from fanfare.accounts.models import AuthProvider, User
from fanfare.accounts.service import delete_user
from fanfare.api.errors import ErrorCode, describe_errors
from fanfare.context import Context
from fanfare.email_auth.service import delete_email_records
from fanfare.sessions.dependencies import ActiveSession

router = APIRouter(tags=["account"])


@router.delete(
    "/account",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(ErrorCode.UNAUTHORIZED),
)
async def delete_account(claims: ActiveSession, context: Context) -> None:
    """Deletes every row about the user, which revokes all of the user's tokens."""
    async with context.database.begin_transaction() as transaction:
        user = await transaction.get(User, claims.user_id)
        # Sign-in locks the email address before the user row; the same order avoids a deadlock.
        if user is not None and user.provider is AuthProvider.EMAIL:
            await delete_email_records(transaction, context.hasher, user.auth_id)
        await delete_user(transaction, claims.user_id)
