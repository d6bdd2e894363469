from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import Select, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import SignIn
from app.content.models import ContentItem
from app.errors import ApiError, build_not_found_error
from app.live.events import NotificationEvent, publish_event
from app.notifications.door_codes import contains_any_code, load_door_codes
from app.notifications.models import Notification, PushToken
from app.notifications.schemas import NotificationRequest, PushTokenRequest
from app.organizations.changes import begin_change
from app.organizations.models import Member

DOOR_CODE_FIELD_TEXT = "This contains a hospital door code. Remove it; codes are never sent."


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
    notification_id: UUID | None = None,
    title: str,
    body: str,
    target_item_id: UUID | None = None,
    sender: Member | None = None,
    recipient_user_ids: Iterable[UUID] | None = None,
) -> Notification:
    """Store a notification for `recipient_user_ids`, or for everybody, and push it at commit."""
    notification = Notification(
        id=notification_id or uuid4(),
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


async def check_target(session: AsyncSession, org_id: UUID, target_item_id: UUID) -> None:
    status = await session.scalar(
        select(ContentItem.status).where(
            ContentItem.org_id == org_id, ContentItem.id == target_item_id
        )
    )
    if status is None:
        raise ApiError(
            422,
            "target_not_found",
            f"No content item with id {target_item_id}",
            {"targetItemId": "This item was removed. Choose another."},
        )
    if status != "published":
        raise ApiError(
            422,
            "target_not_published",
            f"Content item {target_item_id} is a draft",
            {"targetItemId": "This item is a draft, so members can’t open it. Publish it first."},
        )


async def check_door_codes(session: AsyncSession, org_id: UUID, texts: dict[str, str]) -> None:
    """Refuse `texts`, keyed by field path, when one contains a door code of the organization."""
    codes = await load_door_codes(session, org_id)
    fields = {
        path: DOOR_CODE_FIELD_TEXT for path, text in texts.items() if contains_any_code(text, codes)
    }
    if fields:
        raise ApiError(422, "door_code_included", f"Door code in {', '.join(fields)}", fields)


async def send_notification(
    session: AsyncSession, admin: Member, request: NotificationRequest
) -> Notification:
    await begin_change(session, admin.org_id)
    if stored := await session.get(Notification, request.id):
        if stored.org_id != admin.org_id:
            raise build_not_found_error("notification", request.id)
        return stored
    await check_door_codes(session, admin.org_id, {"title": request.title, "body": request.body})
    if request.target_item_id is not None:
        await check_target(session, admin.org_id, request.target_item_id)
    return await create_notification(
        session,
        admin.org_id,
        notification_id=request.id,
        title=request.title,
        body=request.body,
        target_item_id=request.target_item_id,
        sender=admin,
    )


async def store_push_token(
    session: AsyncSession, sign_in: SignIn, request: PushTokenRequest
) -> None:
    values = {"token": request.token, "platform": request.platform, "updated_at": func.now()}
    await session.execute(
        insert(PushToken)
        .values(sign_in_id=sign_in.id, user_id=sign_in.user_id, **values)
        .on_conflict_do_update(index_elements=[PushToken.sign_in_id], set_=values)
    )
