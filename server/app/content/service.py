"""Admin writes of content. Each may be called many times in one transaction."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.children import delete_file_references
from app.content.models import ContentItem
from app.content.queries import get_item, list_referring_items
from app.content.schemas import (
    MAX_ATTACHMENT_COUNT,
    ContentCreate,
    ContentSnapshot,
    ContentUpdate,
    Publication,
)
from app.content.snapshots import Edit, NewVersion, build_unsaved_item, read_snapshot
from app.content.validation import validate_versions
from app.content.versions import get_published_titles, save_versions, unlink_deleted_dose_rows
from app.documents.visibility import refresh_visibility
from app.errors import ApiError, build_validation_error
from app.organizations.changes import begin_change, record_deletions
from app.organizations.models import Member
from app.pins.service import delete_pins_of_targets
from app.revisions.history import end_revisions, get_last_versions
from app.revisions.models import PendingChange
from app.versioning import check_version


async def begin_edit(session: AsyncSession, member: Member) -> Edit:
    return Edit(member.org_id, member.id, await begin_change(session, member.org_id))


async def build_item(session: AsyncSession, org_id: UUID, item_id: UUID) -> ContentItem:
    """Build an unsaved item whose versions continue the history of a deleted `item_id`."""
    if await session.scalar(select(exists().where(ContentItem.id == item_id))):
        raise ApiError(409, "version_conflict", f"Content item {item_id} already exists")
    last_versions = await get_last_versions(session, org_id, [item_id])
    return build_unsaved_item(org_id, item_id, last_versions.get(item_id, 0))


def build_version(
    item: ContentItem, request: ContentSnapshot, publication: Publication | None
) -> NewVersion:
    """Return the version that `request` describes. Omitted `documentIds` keep the attachments."""
    snapshot = ContentSnapshot(**dict(request))
    if "document_ids" not in request.model_fields_set and item.snapshot:
        snapshot.document_ids = read_snapshot(item).document_ids
    return NewVersion(item, snapshot, publication or Publication())


async def save_items(session: AsyncSession, member: Member, versions: Sequence[NewVersion]) -> None:
    """Validate and save `versions`, whose items were loaded after `begin_change`."""
    edit = await begin_edit(session, member)
    await validate_versions(session, member.org_id, versions)
    await save_versions(session, versions, edit)


async def create_item(session: AsyncSession, member: Member, request: ContentCreate) -> ContentItem:
    await begin_change(session, member.org_id)
    item = await build_item(session, member.org_id, request.id)
    await save_items(session, member, [build_version(item, request, request.publication)])
    return item


async def create_drafts(
    session: AsyncSession, member: Member, snapshots: Sequence[ContentSnapshot]
) -> list[ContentItem]:
    versions = [
        NewVersion(
            build_unsaved_item(member.org_id, uuid4()),
            snapshot.model_copy(update={"status": "draft"}),
        )
        for snapshot in snapshots
    ]
    await save_items(session, member, versions)
    return [version.item for version in versions]


async def update_item(
    session: AsyncSession, member: Member, item_id: UUID, request: ContentUpdate
) -> None:
    await begin_change(session, member.org_id)
    item = await get_item(session, member, item_id)
    check_version(item.version, request.version)
    if request.replaces_saved_at:
        # A newer pending change does not match, and is held by the new version.
        await session.execute(
            delete(PendingChange).where(
                PendingChange.content_item_id == item.id,
                PendingChange.saved_at == request.replaces_saved_at,
            )
        )
    # The admin has seen the whole item, and so its markers.
    item.removed_medication_links = []
    await save_items(session, member, [build_version(item, request, request.publication)])


async def delete_item(session: AsyncSession, member: Member, item_id: UUID) -> None:
    await begin_change(session, member.org_id)
    await delete_items(session, member, [await get_item(session, member, item_id)])


async def delete_items(session: AsyncSession, member: Member, items: Sequence[ContentItem]) -> None:
    """Delete `items`, which were loaded after `begin_change`."""
    edit = await begin_edit(session, member)
    item_ids = [item.id for item in items]
    medication_titles = get_published_titles(item for item in items if item.has_dose_rows)
    document_ids = await delete_file_references(session, item_ids)
    await session.execute(delete(ContentItem).where(ContentItem.id.in_(item_ids)))
    await delete_pins_of_targets(session, edit.org_id, item_ids, edit.changed_at)
    await end_revisions(session, item_ids, edit)
    await record_deletions(session, edit.org_id, item_ids, edit.changed_at)
    await refresh_visibility(session, edit.org_id, document_ids, edit.changed_at)
    await unlink_deleted_dose_rows(session, medication_titles, edit)


async def attach_document(
    session: AsyncSession, member: Member, item_id: UUID, document_id: UUID
) -> None:
    await begin_change(session, member.org_id)
    item = await get_item(session, member, item_id)
    snapshot = read_snapshot(item)
    if document_id in snapshot.document_ids:
        return
    if len(snapshot.document_ids) >= MAX_ATTACHMENT_COUNT:
        text = f"An item can have at most {MAX_ATTACHMENT_COUNT} PDFs."
        raise build_validation_error({"contentItemId": text})
    snapshot.document_ids.append(document_id)
    publication = Publication(change_note="A PDF was attached.")
    await save_items(session, member, [NewVersion(item, snapshot, publication)])


async def detach_document(session: AsyncSession, member: Member, document_id: UUID) -> None:
    """Give each item that attaches `document_id` a new version without it."""
    edit = await begin_edit(session, member)
    publication = Publication(change_note="An attached PDF was removed.")
    versions = []
    for item in await list_referring_items(session, member, document_id, "attachment"):
        snapshot = read_snapshot(item)
        snapshot.document_ids.remove(document_id)
        versions.append(NewVersion(item, snapshot, publication))
    await save_versions(session, versions, edit)


async def record_file_replacement(session: AsyncSession, member: Member, document_id: UUID) -> None:
    """Give each item that attaches `document_id` a new version, so that history has both files."""
    edit = await begin_edit(session, member)
    publication = Publication(change_note="An attached PDF was replaced.")
    items = await list_referring_items(session, member, document_id, "attachment")
    versions = [NewVersion(item, read_snapshot(item), publication) for item in items]
    await save_versions(session, versions, edit)
