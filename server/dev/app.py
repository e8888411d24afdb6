from uuid import UUID

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.identity_issuer import IdentityIssuer
from dev.routes import create_dev_router
from dev.smtp_server import Inbox
from fanfare.app import create_app
from fanfare.entitlements.tiers import Subscription
from fanfare.settings import Settings

LOCALHOST_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


async def accept_purchase(_user_id: UUID, _subscription: Subscription) -> bool:
    """The app's FakeBilling issues no receipt, so every purchase that it reports is accepted."""
    return True


def create_dev_app(settings: Settings, inbox: Inbox, issuer: IdentityIssuer) -> FastAPI:
    app = create_app(
        settings, create_jwks_client=issuer.create_jwks_client, verify_purchase=accept_purchase
    )
    app.include_router(create_dev_router(inbox, issuer))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCALHOST_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
