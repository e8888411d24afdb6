"""The application factory."""

from collections.abc import AsyncIterator, Callable
from contextlib import aclosing, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from jwt import PyJWKClient
from pydantic.alias_generators import to_camel

from fanfare.accounts.routes import router as accounts_router
from fanfare.api.body_limit import BodyLimitMiddleware
from fanfare.api.exception_handlers import register_exception_handlers
from fanfare.cleanup import schedule_cleanup
from fanfare.context import AppContext
from fanfare.database import Database
from fanfare.email_auth.routes import router as email_auth_router
from fanfare.entitlements.notifications import AccountChangeListener
from fanfare.entitlements.purchases import PurchaseVerifier
from fanfare.entitlements.routes import router as entitlements_router
from fanfare.entitlements.websocket import router as websocket_router
from fanfare.hashing import KeyedHasher
from fanfare.health import router as health_router
from fanfare.platform_auth.routes import router as platform_auth_router
from fanfare.platform_auth.verifier import IdentityTokenVerifier
from fanfare.sessions.routes import router as sessions_router
from fanfare.settings import Settings

ROUTERS = (
    entitlements_router,
    websocket_router,
    email_auth_router,
    platform_auth_router,
    sessions_router,
    accounts_router,
    health_router,
)


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with aclosing(context.database), context.change_listener.run_in_background():
        with schedule_cleanup(context.database):
            yield


def create_api() -> FastAPI:
    """Return the routes without an `AppContext`, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Fanfare API",
        version=version("fanfare"),
        description="The WebSocket at /entitlement/updates is described in docs/server.md.",
        docs=None,
        lifespan=run_background_tasks,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    app.add_middleware(BodyLimitMiddleware)
    register_exception_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(
    settings: Settings,
    *,
    create_jwks_client: Callable[[str], PyJWKClient],
    verify_purchase: PurchaseVerifier,
) -> FastAPI:
    database = Database(settings.database_url)
    app = create_api()
    app.state.context = AppContext(
        settings=settings,
        database=database,
        hasher=KeyedHasher(settings.session_secret),
        change_listener=AccountChangeListener(database),
        identity_verifier=IdentityTokenVerifier(settings, create_jwks_client),
        verify_purchase=verify_purchase,
    )
    return app
