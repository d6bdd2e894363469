from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.live.events import NotificationEvent, publish_event
from app.notifications.models import Notification
from app.organizations.changes import begin_change
from app.organizations.models import Member


def select_visible_notifications(member: Member) -> Select[Notification]:
    return select(Notification).where(
        Notification.org_id == member.org_id,
        or_(
            Notification.recipient_user_ids.is_(None),
            Notification.recipient_user_ids.contains([member.user_id]),
        ),
    )


async def create_notification(
    session: AsyncSession,
    org_id: UUID,
    *,
    title: str,
    body: str,
    target_item_id: UUID | None = None,
    sender: Member | None = None,
    recipient_user_ids: Iterable[UUID] | None = None,
) -> Notification:
    """Store a notification for `recipient_user_ids`, or for everybody, and push it at commit."""
    notification = Notification(
        org_id=org_id,
        title=title,
        body=body,
        target_item_id=target_item_id,
        sent_at=await begin_change(session, org_id),
        sender=sender,
        recipient_user_ids=None if recipient_user_ids is None else list(recipient_user_ids),
    )
    session.add(notification)
    await session.flush()
    await publish_event(session, NotificationEvent(org_id=org_id, notification_id=notification.id))
    return notification
