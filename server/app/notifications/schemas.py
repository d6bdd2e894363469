from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from app.schemas import ApiModel, ResponseModel, Timestamp, Title

MAX_BODY_LENGTH = 2000


class NotificationRequest(ApiModel):
    id: UUID = Field(
        default_factory=uuid4,
        description="A repeated id returns the stored notification and sends nothing.",
    )
    title: Title
    body: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_BODY_LENGTH)] = ""
    target_item_id: UUID | None = None


class PushTokenRequest(ApiModel):
    token: Annotated[str, StringConstraints(min_length=1, max_length=4096)]
    platform: Annotated[str, StringConstraints(min_length=1, max_length=40)]


class NotificationResponse(ResponseModel):
    id: UUID
    title: str
    body: str
    target_item_id: UUID | None
    sent_at: Timestamp
    sent_by_name: str | None
