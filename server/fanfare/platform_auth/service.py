from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from fanfare.accounts.models import AuthProvider
from fanfare.api.errors import ApiError, ErrorCode
from fanfare.context import AppContext
from fanfare.platform_auth.models import UsedIdentityToken
from fanfare.platform_auth.providers import PROVIDER_CONFIGS
from fanfare.sessions.schemas import SignInResponse
from fanfare.sessions.service import create_session


async def exchange_identity_token(
    context: AppContext, provider: AuthProvider, identity_token: str, nonce: str | None
) -> SignInResponse:
    verified = await context.identity_verifier.verify_token(provider, identity_token, nonce)
    async with context.database.begin_transaction() as transaction:
        if PROVIDER_CONFIGS[provider].requires_nonce:
            # One signature has several Base64 encodings, so only the signed part is compared.
            signed_part = identity_token.rpartition(".")[0]
            token_digest = context.hasher.compute_digest("identity_token", signed_part)
            inserted = await transaction.exec(
                insert(UsedIdentityToken)
                .values(token_digest=token_digest, expires_at=verified.accepted_until)
                .on_conflict_do_nothing()
                .returning(col(UsedIdentityToken.token_digest))
            )
            if inserted.first() is None:
                raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, "identityToken was already used.")
        return await create_session(transaction, verified.identity, context.settings.session_secret)
