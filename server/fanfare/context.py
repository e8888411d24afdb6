from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from fanfare.database import Database
from fanfare.entitlements.notifications import AccountChangeListener
from fanfare.entitlements.purchases import PurchaseVerifier
from fanfare.hashing import KeyedHasher
from fanfare.platform_auth.verifier import IdentityTokenVerifier
from fanfare.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The objects that all requests of one worker share."""

    settings: Settings
    database: Database
    hasher: KeyedHasher
    change_listener: AccountChangeListener
    identity_verifier: IdentityTokenVerifier
    verify_purchase: PurchaseVerifier


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
