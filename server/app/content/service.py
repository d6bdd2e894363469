"""Admin writes of content. Each may be called many times in one transaction."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.models import ContentFileReference, ContentItem
from app.content.queries import get_item
from app.content.schemas import (
    MAX_ATTACHMENT_COUNT,
    ContentBody,
    ContentCreate,
    ContentSnapshot,
    ContentUpdate,
    Publication,
)
from app.content.validation import validate_snapshot
from app.content.versions import Edit, assign_next_version, save_version, unlink_dose_rows
from app.documents.visibility import refresh_visibility
from app.errors import ApiError, build_validation_error
from app.organizations.changes import begin_change, record_deletion
from app.organizations.models import Member
from app.pins.service import delete_pins_of_target
from app.revisions.history import end_revision, get_last_version
from app.revisions.models import PendingChange
from app.versioning import check_version


async def begin_edit(session: AsyncSession, member: Member) -> Edit:
    return Edit(member.id, await begin_change(session, member.org_id))


async def build_item(session: AsyncSession, org_id: UUID, item_id: UUID) -> ContentItem:
    """Build an unsaved item whose versions continue the history of a deleted `item_id`."""
    if await session.scalar(select(exists().where(ContentItem.id == item_id))):
        raise ApiError(409, "version_conflict", f"Content item {item_id} already exists")
    version = await get_last_version(session, org_id, item_id) or 0
    return ContentItem(id=item_id, org_id=org_id, version=version, removed_medication_links=[])


async def create_item(session: AsyncSession, member: Member, request: ContentCreate) -> ContentItem:
    edit = await begin_edit(session, member)
    item = await build_item(session, member.org_id, request.id)
    await validate_snapshot(session, member.org_id, request)
    await save_version(session, item, request, edit, request.publication)
    return item


async def create_drafts(
    session: AsyncSession, member: Member, snapshots: Sequence[ContentSnapshot]
) -> list[ContentItem]:
    """Insert validated `snapshots` as new drafts, without a statement for each item."""
    edit = await begin_edit(session, member)
    items = []
    for snapshot in snapshots:
        item = ContentItem(id=uuid4(), org_id=member.org_id, version=0, removed_medication_links=[])
        assign_next_version(item, snapshot.model_copy(update={"status": "draft"}), edit)
        items.append(item)
    session.add_all(items)
    await session.flush()
    document_ids = {document_id for item in items for document_id in item.referenced_document_ids}
    await refresh_visibility(session, member.org_id, document_ids, edit.changed_at)
    return items


async def update_item(
    session: AsyncSession,
    member: Member,
    item_id: UUID,
    request: ContentUpdate,
    *,
    clears_removed_links: bool = False,
) -> ContentItem:
    """Save a new version. Set `clears_removed_links` when the admin has seen the whole item."""
    edit = await begin_edit(session, member)
    item = await get_item(session, member, item_id)
    check_version(item.version, request.version)
    snapshot = await prepare_update(session, item, request)
    if request.discards_pending_change:
        await session.execute(delete(PendingChange).where(PendingChange.content_item_id == item.id))
    if clears_removed_links:
        item.removed_medication_links = []
    await save_version(session, item, snapshot, edit, request.publication)
    return item


async def prepare_update(
    session: AsyncSession, item: ContentItem, request: ContentSnapshot
) -> ContentSnapshot:
    """Validate `request` as the next version of `item` and return its complete snapshot."""
    if request.type != item.type:
        raise build_validation_error({"type": "An item cannot change its type."})
    snapshot = ContentSnapshot(**dict(request))
    if "document_ids" not in request.model_fields_set:
        snapshot.document_ids = item.document_ids
    existing_ranges = ContentBody.model_validate(item.body).document_ranges
    await validate_snapshot(session, item.org_id, snapshot, existing_ranges)
    return snapshot


async def delete_item(session: AsyncSession, member: Member, item_id: UUID) -> None:
    edit = await begin_edit(session, member)
    item = await get_item(session, member, item_id)
    document_ids = item.referenced_document_ids
    await unlink_dose_rows(session, item, {row.id for row in item.dose_rows}, edit)
    await delete_pins_of_target(session, item.org_id, item.id, edit.changed_at)
    await end_revision(session, item, edit.changed_at)
    await record_deletion(session, item.org_id, item.id, edit.changed_at)
    await session.delete(item)
    await session.flush()
    await refresh_visibility(session, member.org_id, document_ids, edit.changed_at)


async def attach_document(
    session: AsyncSession, member: Member, item_id: UUID, document_id: UUID
) -> None:
    edit = await begin_edit(session, member)
    item = await get_item(session, member, item_id)
    if document_id in item.document_ids:
        return
    if len(item.document_ids) >= MAX_ATTACHMENT_COUNT:
        text = f"An item can have at most {MAX_ATTACHMENT_COUNT} PDFs."
        raise build_validation_error({"contentItemId": text})
    snapshot = ContentSnapshot.model_validate(item)
    snapshot.document_ids.append(document_id)
    snapshot = await prepare_update(session, item, snapshot)
    await save_version(
        session, item, snapshot, edit, Publication(change_note="A PDF was attached.")
    )


async def detach_document(session: AsyncSession, member: Member, document_id: UUID) -> None:
    """Give each item that attaches `document_id` a new version without it."""
    edit = await begin_edit(session, member)
    for item in await _list_attaching_items(session, member, document_id):
        snapshot = ContentSnapshot.model_validate(item)
        snapshot.document_ids.remove(document_id)
        publication = Publication(change_note="An attached PDF was removed.")
        await save_version(session, item, snapshot, edit, publication)


async def record_file_replacement(session: AsyncSession, member: Member, document_id: UUID) -> None:
    """Give each item that attaches `document_id` a new version, so that history has both files."""
    edit = await begin_edit(session, member)
    for item in await _list_attaching_items(session, member, document_id):
        publication = Publication(change_note="An attached PDF was replaced.")
        await save_version(session, item, ContentSnapshot.model_validate(item), edit, publication)


async def _list_attaching_items(
    session: AsyncSession, member: Member, document_id: UUID
) -> list[ContentItem]:
    item_ids = select(ContentFileReference.content_item_id).where(
        ContentFileReference.document_id == document_id, ContentFileReference.kind == "attachment"
    )
    query = select(ContentItem).where(
        ContentItem.org_id == member.org_id, ContentItem.id.in_(item_ids)
    )
    return list(await session.scalars(query))
