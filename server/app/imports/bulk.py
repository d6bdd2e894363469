"""Applies one action to many content items, all or nothing."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.models import ContentItem
from app.content.queries import match_visible_items
from app.content.schemas import Publication, PublicationStatus
from app.content.service import begin_edit, delete_items, save_items
from app.content.snapshots import NewVersion, read_snapshot
from app.errors import build_not_found_error
from app.imports.schemas import BulkItem, BulkRequest
from app.organizations.changes import begin_change
from app.organizations.models import Member
from app.revisions.announcements import announce_batch
from app.revisions.pending import apply_pending_changes, check_reviewed, load_pending_changes
from app.versioning import check_version

CATEGORY_PUBLICATION = Publication(change_note="The category was changed.")


async def apply_bulk_action(session: AsyncSession, admin: Member, request: BulkRequest) -> int:
    """Return the number of items that changed."""
    await begin_change(session, admin.org_id)
    items = await _load_selected_items(session, admin, request.items)
    match request.action:
        case "delete":
            await delete_items(session, admin, items)
            return len(items)
        case "publish":
            return await _publish_items(session, admin, items, request)
        case "unpublish":
            versions = _build_status_versions(items, "draft", Publication())
        case "setCategory":
            versions = _build_category_versions(items, request.category or None)
    await save_items(session, admin, versions)
    return len(versions)


async def _load_selected_items(
    session: AsyncSession, admin: Member, selection: Sequence[BulkItem]
) -> list[ContentItem]:
    is_selected = ContentItem.id.in_(selected.id for selected in selection)
    items = await session.scalars(
        select(ContentItem).where(match_visible_items(admin), is_selected)
    )
    items_by_id = {item.id: item for item in items}
    for selected in selection:
        if selected.id not in items_by_id:
            raise build_not_found_error("content item", selected.id)
        check_version(items_by_id[selected.id].version, selected.version)
    return list(items_by_id.values())


async def _publish_items(
    session: AsyncSession, admin: Member, items: Sequence[ContentItem], request: BulkRequest
) -> int:
    publication = request.publication or Publication()
    sends_summary = publication.notify_members and len(items) > 1
    if sends_summary:
        publication = publication.model_copy(update={"notify_members": False})

    reviewed_times = {
        selected.id: selected.pending_change_saved_at
        for selected in request.items
        if selected.pending_change_saved_at
    }
    stored_changes = await load_pending_changes(session, reviewed_times)
    changes = [
        (item, check_reviewed(item, stored_changes.get(item.id), reviewed_times[item.id]))
        for item in items
        if item.id in reviewed_times
    ]
    other_items = [item for item in items if item.id not in reviewed_times]
    versions = _build_status_versions(other_items, "published", publication)
    # Pending changes come last: one that deletes a dose row gives its protocols new versions.
    await save_items(session, admin, versions)
    await apply_pending_changes(session, changes, await begin_edit(session, admin), publication)

    changed_count = len(versions) + len(changes)
    if sends_summary and changed_count:
        await announce_batch(session, admin, changed_count, publication.change_note)
    return changed_count


def _build_status_versions(
    items: Sequence[ContentItem], status: PublicationStatus, publication: Publication
) -> list[NewVersion]:
    return [
        NewVersion(item, read_snapshot(item).model_copy(update={"status": status}), publication)
        for item in items
        if item.status != status
    ]


def _build_category_versions(
    items: Sequence[ContentItem], category: str | None
) -> list[NewVersion]:
    versions = []
    for item in items:
        snapshot = read_snapshot(item)
        if snapshot.body.category != category:
            snapshot.body.category = category
            versions.append(NewVersion(item, snapshot, CATEGORY_PUBLICATION))
    return versions
