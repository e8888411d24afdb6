"""`WS /entitlement/updates`. The protocol is described in docs/server.md."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime
from enum import IntEnum

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from fanfare.accounts.service import is_user_deleted
from fanfare.api.errors import UnauthorizedError
from fanfare.context import AppContext, Context
from fanfare.database import DATABASE_OUTAGE_ERRORS
from fanfare.entitlements.schemas import (
    AccountDeletedMessage,
    AuthenticateMessage,
    EntitlementMessage,
)
from fanfare.entitlements.service import read_entitlement
from fanfare.sessions.tokens import SessionClaims, decode_session_token

AUTHENTICATION_TIMEOUT_SEC = 10

router = APIRouter()


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    # Distinct from UNAUTHORIZED, so a stalled network does not sign the user out.
    AUTHENTICATION_TIMEOUT = 4408


@router.websocket("/entitlement/updates")
async def stream_updates(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        event = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SEC)
    except TimeoutError:
        await _close_websocket(websocket, CloseCode.AUTHENTICATION_TIMEOUT)
        return

    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(_serve_client(websocket, context, event.get("text") or ""))
        # Later messages are ignored; receiving is the only way to detect a disconnect.
        while event["type"] != "websocket.disconnect":
            event = await websocket.receive()
        task.cancel()


async def _serve_client(websocket: WebSocket, context: AppContext, first_message: str) -> None:
    try:
        session_token = AuthenticateMessage.model_validate_json(first_message).session_token
        claims = decode_session_token(session_token, context.settings.session_secret)
        with suppress(WebSocketDisconnect):
            await _send_updates(websocket, context, claims)
    except (ValidationError, UnauthorizedError):
        await _close_websocket(websocket, CloseCode.UNAUTHORIZED)
    except DATABASE_OUTAGE_ERRORS:
        await _close_websocket(websocket, CloseCode.TRY_AGAIN_LATER)


async def _send_updates(websocket: WebSocket, context: AppContext, claims: SessionClaims) -> None:
    """Send the entitlement and each change. Raise `UnauthorizedError` when the session ends."""
    sent_state = None
    # Subscribing before the first read leaves no gap in which a change is missed.
    with context.change_listener.subscribe_to_user(claims.user_id) as change_event:
        while datetime.now(UTC) < claims.expires_at:
            change_event.clear()
            try:
                entitlement = await read_entitlement(context.database, claims.session_id)
            except UnauthorizedError:
                if sent_state and await is_user_deleted(context.database, claims.user_id):
                    await websocket.send_text(AccountDeletedMessage().model_dump_json())
                raise
            state = entitlement.model_dump(exclude={"checked_at"})
            if state != sent_state:
                message = EntitlementMessage(entitlement=entitlement)
                await websocket.send_text(message.model_dump_json())
                sent_state = state
            # No notification announces the expiry of the tier or of the token.
            deadline = min(entitlement.expires_at or claims.expires_at, claims.expires_at)
            await _wait_for_event(change_event, deadline)
    raise UnauthorizedError


async def _wait_for_event(event: asyncio.Event, deadline: datetime) -> None:
    with suppress(TimeoutError):
        async with asyncio.timeout((deadline - datetime.now(UTC)).total_seconds()):
            await event.wait()


async def _close_websocket(websocket: WebSocket, close_code: CloseCode) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(close_code)
