from uuid import UUID

from app.schemas import ResponseModel, Timestamp


class NotificationResponse(ResponseModel):
    id: UUID
    title: str
    body: str
    target_item_id: UUID | None
    sent_at: Timestamp
    sent_by_name: str | None
