"""The notifications that change control sends."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.models import ContentItem
from app.content.schemas import Publication
from app.notifications.door_codes import contains_any_code, load_door_codes
from app.notifications.service import create_notification
from app.organizations.models import Member, MemberRole, MemberStatus
from app.revisions.models import PendingChange
from app.revisions.schemas import HoldReason

DEFAULT_BODY = "Tap to open it."
HOLD_EXPLANATIONS: dict[HoldReason, str] = {
    "itemChanged": "The item was edited after this change was saved.",
    "referenceMissing": "A dose or file that this change uses was removed or replaced.",
}


async def announce_publication(
    session: AsyncSession, item: ContentItem, publication: Publication, *, is_new: bool
) -> None:
    default_body = (
        "Please read it and confirm." if publication.requires_acknowledgement else DEFAULT_BODY
    )
    prefix = "New" if is_new else "Updated"
    await _notify(session, item, prefix, publication.change_note or default_body, None)


async def announce_batch(session: AsyncSession, admin: Member, item_count: int, note: str) -> None:
    """Send one notification in place of one for each item."""
    has_door_code = contains_any_code(note, await load_door_codes(session, admin.org_id))
    await create_notification(
        session,
        admin.org_id,
        title=f"Library updated: {item_count} {'item' if item_count == 1 else 'items'}",
        body=note if note and not has_door_code else "Open the library to read them.",
        sender=admin,
    )


async def remind_readers(
    session: AsyncSession, item: ContentItem, user_ids: Sequence[UUID]
) -> None:
    body = 'Open it, review what changed, and tap "I have read this".'
    await _notify(session, item, "Please read", body, user_ids)


async def hold_pending_change(
    session: AsyncSession, item: ContentItem, pending_change: PendingChange, reason: HoldReason
) -> None:
    """Stop `pending_change` from being published and tell the organization's admins."""
    pending_change.status = "held"
    pending_change.hold_reason = reason
    admin_user_ids = await session.scalars(
        select(Member.user_id).where(
            Member.org_id == item.org_id,
            Member.role == MemberRole.ADMIN,
            Member.status == MemberStatus.ACTIVE,
        )
    )
    body = f"{HOLD_EXPLANATIONS[reason]} It stays unpublished until an admin reviews it."
    await _notify(session, item, "Change on hold", body, admin_user_ids.all())


async def _notify(
    session: AsyncSession,
    item: ContentItem,
    prefix: str,
    body: str,
    recipient_user_ids: Sequence[UUID] | None,
) -> None:
    # A door code must not appear in a notification, and a scheduled job cannot ask for new text.
    door_codes = await load_door_codes(session, item.org_id)
    title = f"{prefix}: {item.title}"
    await create_notification(
        session,
        item.org_id,
        title=prefix if contains_any_code(title, door_codes) else title,
        body=DEFAULT_BODY if contains_any_code(body, door_codes) else body,
        target_item_id=item.id,
        recipient_user_ids=recipient_user_ids,
    )
