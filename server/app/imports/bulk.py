"""Applies one action to many content items, all or nothing."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.models import ContentItem
from app.content.queries import match_visible_items
from app.content.schemas import ContentSnapshot, ContentUpdate, Publication
from app.content.service import delete_item, update_item
from app.errors import build_not_found_error
from app.imports.schemas import BulkItem, BulkRequest
from app.notifications.door_codes import contains_any_code, load_door_codes
from app.notifications.service import create_notification
from app.organizations.changes import begin_change
from app.organizations.models import Member
from app.revisions.pending import publish_pending_change
from app.revisions.schemas import PublishPendingChangeRequest
from app.versioning import check_version

CATEGORY_PUBLICATION = Publication(change_note="The category was changed.")


async def apply_bulk_action(session: AsyncSession, admin: Member, request: BulkRequest) -> int:
    """Return the number of items that changed."""
    await begin_change(session, admin.org_id)
    selected_by_id = {selected.id: selected for selected in request.items}
    items = await session.scalars(
        select(ContentItem).where(match_visible_items(admin), ContentItem.id.in_(selected_by_id))
    )
    items_by_id = {item.id: item for item in items}
    # Checked before any write, because deleting a medication gives its protocols new versions.
    for selected in request.items:
        if selected.id not in items_by_id:
            raise build_not_found_error("content item", selected.id)
        check_version(items_by_id[selected.id].version, selected.version)

    publication = request.publication or Publication()
    sends_summary = (
        request.action == "publish" and publication.notify_members and len(items_by_id) > 1
    )
    if sends_summary:
        publication = publication.model_copy(update={"notify_members": False})

    changed_count = 0
    for item in sorted(items_by_id.values(), key=lambda item: item.type == "medication"):
        selected = selected_by_id[item.id]
        changed_count += await apply_action(session, admin, request, item, selected, publication)
    if sends_summary and changed_count:
        await announce_batch(session, admin, changed_count, publication.change_note)
    return changed_count


async def apply_action(
    session: AsyncSession,
    admin: Member,
    request: BulkRequest,
    item: ContentItem,
    selected: BulkItem,
    publication: Publication,
) -> bool:
    if request.action == "delete":
        await delete_item(session, admin, item.id)
        return True
    if request.action == "publish" and selected.pending_change_saved_at:
        pending_request = PublishPendingChangeRequest(
            saved_at=selected.pending_change_saved_at, publication=publication
        )
        await publish_pending_change(session, admin, item.id, pending_request)
        return True

    current = ContentSnapshot.model_validate(item)
    snapshot = current.model_copy(deep=True)
    if request.action == "setCategory":
        snapshot.body.category = request.category or None
        publication = CATEGORY_PUBLICATION
    else:
        snapshot.status = "published" if request.action == "publish" else "draft"
    if snapshot.model_dump() == current.model_dump():
        return False
    update = ContentUpdate(**dict(snapshot), version=item.version, publication=publication)
    await update_item(session, admin, item.id, update)
    return True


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
