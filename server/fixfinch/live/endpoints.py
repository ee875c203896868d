"""The WebSocket that tells a device when to pull."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from fixfinch.api.routing import AppContext
from fixfinch.api.schemas import ApiModel
from fixfinch.auth.sessions import authenticate_token
from fixfinch.context import Context
from fixfinch.errors import UnauthorizedError

TOKEN_TIMEOUT_SECONDS = 10
MAX_TOKEN_MESSAGE_LENGTH = 4096

router = APIRouter()


class TokenMessage(ApiModel):
    token: str


async def receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        text = message.get("text") or ""
        return TokenMessage.model_validate_json(text[:MAX_TOKEN_MESSAGE_LENGTH]).token
    except (TimeoutError, ValidationError):
        raise UnauthorizedError from None


async def send_events(websocket: WebSocket, context: Context, token: str) -> None:
    session = await authenticate_token(context, token)
    async with context.change_listener.subscribe(session.account_id) as has_changed:
        await websocket.send_json({"event": "ready"})
        while True:
            await has_changed.wait()
            has_changed.clear()
            # The session can have been revoked since the socket opened.
            await authenticate_token(context, token)
            await websocket.send_json({"event": "changed"})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket, context: AppContext) -> None:
    """Closes with 1008 when the token is refused."""
    await websocket.accept()
    try:
        token = await receive_token(websocket)
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(send_events(websocket, context, token))
            task_group.create_task(wait_for_disconnect(websocket))
    except* WebSocketDisconnect:
        pass
    except* UnauthorizedError:
        with suppress(WebSocketDisconnect):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
