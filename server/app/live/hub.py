import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

# A client this far behind is disconnected, and catches up by syncing.
MAX_QUEUED_MESSAGES = 256

READY_MESSAGE = '{"type":"ready"}'
CHANGED_MESSAGE = '{"type":"changed"}'
PONG_MESSAGE = '{"type":"pong"}'


class CloseCode(IntEnum):
    NORMAL = 1000
    TRY_AGAIN_LATER = 1013
    TOKEN_INVALID = 4401
    MEMBERSHIP_ENDED = 4403


@dataclass(eq=False)
class Subscriber:
    """One authenticated socket. Its own task drains `queue`, so a slow client delays no other."""

    org_id: UUID
    user_id: UUID
    sign_in_id: UUID
    queue: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)

    def enqueue_message(self, message: str) -> None:
        if self.queue.qsize() < MAX_QUEUED_MESSAGES:
            self.queue.put_nowait(message)
        elif self.queue.qsize() == MAX_QUEUED_MESSAGES:
            self.enqueue_close(CloseCode.TRY_AGAIN_LATER)

    def enqueue_close(self, close_code: CloseCode) -> None:
        self.queue.put_nowait(close_code)


class LiveHub:
    """The sockets of one worker."""

    def __init__(self) -> None:
        self.subscribers_by_org_id: defaultdict[UUID, set[Subscriber]] = defaultdict(set)
        # Set while this worker receives events from PostgreSQL.
        self.listening = asyncio.Event()

    @contextmanager
    def register_subscriber(self, subscriber: Subscriber) -> Iterator[None]:
        subscribers = self.subscribers_by_org_id[subscriber.org_id]
        subscribers.add(subscriber)
        try:
            yield
        finally:
            subscribers.remove(subscriber)
            if not subscribers:
                del self.subscribers_by_org_id[subscriber.org_id]

    def list_subscribers(
        self, org_id: UUID, user_ids: list[UUID] | None = None
    ) -> list[Subscriber]:
        subscribers = self.subscribers_by_org_id.get(org_id, set())
        if user_ids is None:
            return list(subscribers)
        user_id_set = set(user_ids)
        return [subscriber for subscriber in subscribers if subscriber.user_id in user_id_set]

    def list_all_subscribers(self) -> list[Subscriber]:
        return [subscriber for group in self.subscribers_by_org_id.values() for subscriber in group]
