from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from app.schemas import ApiModel, ResponseModel, Timestamp, Title

MAXIMUM_BODY_LENGTH = 2000


class NotificationRequest(ApiModel):
    title: Title
    body: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=MAXIMUM_BODY_LENGTH)
    ] = ""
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
