"""Relays the events that any worker commits to this worker's sockets."""

import asyncio
import logging
from typing import Literal

import psycopg
from psycopg import sql

from app.database import CONNECTION_OPTIONS, SessionFactory, build_engine_url
from app.live.events import (
    EVENT_ADAPTER,
    EVENT_CHANNEL,
    ChangedEvent,
    Event,
    MemberRemovedEvent,
    NotificationEvent,
    SignInRevokedEvent,
)
from app.live.hub import CHANGED_MESSAGE, CloseCode, LiveHub
from app.logs import summarize_exception
from app.notifications.models import Notification
from app.notifications.schemas import NotificationResponse
from app.schemas import ResponseModel

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class NotificationMessage(ResponseModel):
    type: Literal["notification"] = "notification"
    notification: NotificationResponse


async def relay_notification(
    event: NotificationEvent, hub: LiveHub, session_factory: SessionFactory
) -> None:
    if not hub.list_subscribers(event.org_id):
        return
    async with session_factory() as session:
        notification = await session.get(Notification, event.notification_id)
    if notification is None:
        return
    response = NotificationResponse.model_validate(notification)
    message = NotificationMessage(notification=response).model_dump_json()
    for subscriber in hub.list_subscribers(event.org_id, notification.recipient_user_ids):
        subscriber.enqueue_message(message)


async def relay_event(event: Event, hub: LiveHub, session_factory: SessionFactory) -> None:
    match event:
        case ChangedEvent():
            user_ids = [event.owner_user_id] if event.owner_user_id else None
            for subscriber in hub.list_subscribers(event.org_id, user_ids):
                subscriber.enqueue_message(CHANGED_MESSAGE)
        case NotificationEvent():
            await relay_notification(event, hub, session_factory)
        case MemberRemovedEvent():
            for subscriber in hub.list_subscribers(event.org_id, [event.user_id]):
                subscriber.enqueue_close(CloseCode.MEMBERSHIP_ENDED)
        case SignInRevokedEvent():
            for subscriber in hub.list_all_subscribers():
                if subscriber.sign_in_id == event.sign_in_id:
                    subscriber.enqueue_close(CloseCode.TOKEN_INVALID)


async def relay_events(database_url: str, hub: LiveHub, session_factory: SessionFactory) -> None:
    url = build_engine_url(database_url).set(drivername="postgresql")
    connection_string = psycopg.conninfo.make_conninfo(
        url.render_as_string(hide_password=False),
        application_name="jumpbag_listener",
        **CONNECTION_OPTIONS,
    )
    async with await psycopg.AsyncConnection.connect(
        connection_string, autocommit=True
    ) as connection:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(EVENT_CHANNEL)))
        hub.listening.set()
        async for notify in connection.notifies():
            await relay_event(EVENT_ADAPTER.validate_json(notify.payload), hub, session_factory)


async def run_listener(database_url: str, hub: LiveHub, session_factory: SessionFactory) -> None:
    """Relay events until cancelled, and reconnect after any fault."""
    while True:
        try:
            await relay_events(database_url, hub, session_factory)
        except Exception as error:
            logger.error("Event listener disconnected: %s", summarize_exception(error))
        # The gap may hide a change or a removal, so every client authenticates and syncs again.
        hub.listening.clear()
        for subscriber in hub.list_all_subscribers():
            subscriber.enqueue_close(CloseCode.TRY_AGAIN_LATER)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
