"""Events that cross workers by LISTEN/NOTIFY. PostgreSQL delivers them at commit."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "live_events"


class ChangedEvent(BaseModel):
    type: Literal["changed"] = "changed"
    org_id: UUID
    owner_user_id: UUID | None


class NotificationEvent(BaseModel):
    """Carries ids only, because a NOTIFY payload is limited to 8,000 bytes."""

    type: Literal["notification"] = "notification"
    org_id: UUID
    notification_id: UUID


class MemberRemovedEvent(BaseModel):
    type: Literal["member_removed"] = "member_removed"
    org_id: UUID
    user_id: UUID


class SignInRevokedEvent(BaseModel):
    type: Literal["sign_in_revoked"] = "sign_in_revoked"
    sign_in_id: UUID


Event = ChangedEvent | NotificationEvent | MemberRemovedEvent | SignInRevokedEvent
EVENT_ADAPTER: TypeAdapter[Event] = TypeAdapter(Annotated[Event, Field(discriminator="type")])


async def publish_event(session: AsyncSession, event: Event) -> None:
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
