"""The `/events` WebSocket.

The client sends {"token": ...}. The server answers {"type": "ready"}, and then sends
{"type": "changed", "topic": ...} for each change that the user may read.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from karvan.auth.sessions import Caller, authenticate_token
from karvan.errors import UnauthorizedError

CLOSE_CODE_UNAUTHENTICATED = 4401
TOKEN_TIMEOUT_SECONDS = 10.0
IDLE_TOKEN_CHECK_SECONDS = 60.0

router = APIRouter(tags=["events"])


class TokenMessage(BaseModel):
    token: str


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await _receive_token(websocket)
            await _send_events_until_disconnect(websocket, token)
        except UnauthorizedError:
            await websocket.close(CLOSE_CODE_UNAUTHENTICATED)
        except OperationalError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        return TokenMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise UnauthorizedError("unauthenticated", "the first message has no token") from error


async def _send_events_until_disconnect(websocket: WebSocket, token: str) -> None:
    account = (await _authenticate(websocket, token)).account
    with websocket.app.state.event_hub.subscribe(account) as subscription:
        disconnect = asyncio.create_task(_wait_for_disconnect(websocket))
        # Wakes the loop below.
        disconnect.add_done_callback(lambda _: subscription.add_topics([]))
        try:
            await websocket.send_json({"type": "ready"})
            while True:
                topics = await subscription.wait_for_topics(timeout_seconds=IDLE_TOKEN_CHECK_SECONDS)
                if disconnect.done():
                    return
                # Checked before every event, since a sign-out or revocation may have ended the token.
                await _authenticate(websocket, token)
                for topic in topics:
                    await websocket.send_json({"type": "changed", "topic": topic})
        finally:
            disconnect.cancel()


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _authenticate(websocket: WebSocket, token: str) -> Caller:
    state = websocket.app.state

    def authenticate_in_new_session() -> Caller:
        with Session(state.engine, expire_on_commit=False) as session:
            jwt_secret = state.settings.jwt_secret.get_secret_value()
            return authenticate_token(session, token=token, jwt_secret=jwt_secret)

    async with state.session_semaphore:
        return await run_in_threadpool(authenticate_in_new_session)
