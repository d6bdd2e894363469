"""The /live WebSocket.

The client's first message is `{"sessionToken": …}`. The server answers `ready`, then sends
`changed` and `notification` messages, and answers any further message with `pong`.
"""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from app.auth.dependencies import load_member
from app.auth.schemas import Token
from app.auth.tokens import decode_sign_in_id
from app.database import DatabaseSessionFactory, SessionFactory
from app.errors import ApiError
from app.live.hub import PONG_MESSAGE, READY_MESSAGE, CloseCode, LiveHub, Subscriber
from app.middleware import DATABASE_UNAVAILABLE_ERRORS
from app.schemas import ApiModel
from app.settings import AppSettings, Settings

HANDSHAKE_TIMEOUT_SECONDS = 10

router = APIRouter()


class AuthenticationMessage(ApiModel):
    session_token: Token


async def receive_sign_in_id(websocket: WebSocket, settings: Settings) -> UUID:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    authentication = AuthenticationMessage.model_validate_json(message.get("text") or "")
    return decode_sign_in_id(authentication.session_token, settings)


async def load_subscriber(session_factory: SessionFactory, sign_in_id: UUID) -> Subscriber:
    async with session_factory() as session:
        member = await load_member(session, sign_in_id)
    return Subscriber(org_id=member.org_id, user_id=member.user_id, sign_in_id=sign_in_id)


async def answer_pings(websocket: WebSocket, subscriber: Subscriber) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        subscriber.enqueue_message(PONG_MESSAGE)
    subscriber.enqueue_close(CloseCode.NORMAL)


async def send_queued_messages(websocket: WebSocket, subscriber: Subscriber) -> CloseCode:
    receiver = asyncio.create_task(answer_pings(websocket, subscriber))
    try:
        while isinstance(message := await subscriber.queue.get(), str):
            await websocket.send_text(message)
        return message
    finally:
        receiver.cancel()


async def serve_socket(
    websocket: WebSocket, settings: Settings, session_factory: SessionFactory
) -> CloseCode:
    hub: LiveHub = websocket.app.state.live_hub
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        sign_in_id = await receive_sign_in_id(websocket, settings)
    subscriber = await load_subscriber(session_factory, sign_in_id)
    with hub.register_subscriber(subscriber):
        await asyncio.wait_for(hub.listening.wait(), HANDSHAKE_TIMEOUT_SECONDS)
        # A removal committed before the registration has sent its event already, so check again.
        if (await load_subscriber(session_factory, sign_in_id)).org_id != subscriber.org_id:
            return CloseCode.MEMBERSHIP_ENDED
        await websocket.send_text(READY_MESSAGE)
        return await send_queued_messages(websocket, subscriber)


@router.websocket("/live")
async def stream_live_events(
    websocket: WebSocket, settings: AppSettings, session_factory: DatabaseSessionFactory
) -> None:
    await websocket.accept()
    try:
        close_code = await serve_socket(websocket, settings, session_factory)
    except WebSocketDisconnect:
        return
    except ValidationError:
        close_code = CloseCode.TOKEN_INVALID
    except ApiError as error:
        is_unauthenticated = error.status_code == 401
        close_code = CloseCode.TOKEN_INVALID if is_unauthenticated else CloseCode.MEMBERSHIP_ENDED
    except (TimeoutError, *DATABASE_UNAVAILABLE_ERRORS):
        close_code = CloseCode.TRY_AGAIN_LATER
    # Either error means that the client has disconnected already.
    with suppress(WebSocketDisconnect, RuntimeError):
        await websocket.close(close_code)
