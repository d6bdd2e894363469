"""The one path by which items get new versions, with everything that follows from it.

Callers hold the organization's lock (`begin_change`) and have validated the snapshots. The number
of statements does not depend on the number of items, apart from their notifications.
"""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.children import replace_children, replace_file_references
from app.content.models import ContentItem, DoseRow, ProtocolMedLink
from app.content.schemas import Publication
from app.content.snapshots import (
    Edit,
    NewVersion,
    assign_next_version,
    read_snapshot,
    remove_links,
)
from app.documents.visibility import refresh_visibility
from app.organizations.changes import record_deletions
from app.revisions.announcements import announce_publication, hold_pending_change
from app.revisions.history import end_revisions, record_revisions
from app.revisions.models import PendingChange


async def save_versions(session: AsyncSession, versions: Sequence[NewVersion], edit: Edit) -> None:
    """Save `versions`, of which no two may belong to the same item."""
    if not versions:
        return
    items = [version.item for version in versions]
    previous_snapshots = {item.id: item.snapshot for item in items}
    previously_published_ids = {item.id for item in items if item.is_published}
    medication_titles = get_published_titles(item for item in items if item.has_dose_rows)

    for item, snapshot, _ in versions:
        assign_next_version(item, snapshot, edit)
    session.add_all(items)
    await session.flush()
    await replace_children(session, versions, previous_snapshots)
    document_ids = await replace_file_references(session, versions)
    await refresh_visibility(session, edit.org_id, document_ids, edit.changed_at)

    await _record_publications(session, versions, previously_published_ids, edit)
    await _hold_pending_changes(session, [item for item in items if previous_snapshots[item.id]])
    await unlink_deleted_dose_rows(session, medication_titles, edit)


def get_published_titles(medications: Iterable[ContentItem]) -> dict[UUID, str | None]:
    """Map each id to its title, or to None for a draft, whose title members must not learn."""
    return {item.id: item.title if item.is_published else None for item in medications}


async def unlink_deleted_dose_rows(
    session: AsyncSession, medication_titles: Mapping[UUID, str | None], edit: Edit
) -> None:
    """Replace each link to a deleted dose row with a marker, as a new version of its protocol."""
    if not medication_titles:
        return
    has_dose_row = exists().where(
        DoseRow.medication_id == ProtocolMedLink.medication_id,
        DoseRow.id == ProtocolMedLink.dose_row_id,
    )
    rows = await session.execute(
        select(ContentItem, ProtocolMedLink.index)
        .join(ProtocolMedLink, ProtocolMedLink.protocol_id == ContentItem.id)
        .where(ProtocolMedLink.medication_id.in_(medication_titles), ~has_dose_row)
        .order_by(ProtocolMedLink.index)
    )
    link_indexes_by_protocol = defaultdict(list)
    for protocol, index in rows:
        link_indexes_by_protocol[protocol].append(index)

    versions = []
    for protocol, indexes in link_indexes_by_protocol.items():
        snapshot = read_snapshot(protocol)
        links = [snapshot.medication_links[index] for index in indexes]
        remove_links(protocol, snapshot, links, medication_titles)
        titles = [medication_titles[key] for key in {link.medication_id for link in links}]
        publication = Publication(change_note=_describe_deleted_doses(titles))
        versions.append(NewVersion(protocol, snapshot, publication))
    await save_versions(session, versions, edit)


def _describe_deleted_doses(titles: Sequence[str | None]) -> str:
    if len(titles) > 1:
        return f"Doses of {len(titles)} medications were deleted and no longer appear here."
    return f"A dose of {titles[0] or 'a medication'} was deleted and no longer appears here."


async def _record_publications(
    session: AsyncSession,
    versions: Sequence[NewVersion],
    previously_published_ids: set[UUID],
    edit: Edit,
) -> None:
    published_versions = [version for version in versions if version.item.is_published]
    await end_revisions(session, previously_published_ids, edit)
    await record_revisions(session, published_versions, edit)
    # Admins receive the draft as a change, which takes precedence over its tombstone.
    withdrawn_ids = previously_published_ids - {version.item.id for version in published_versions}
    await record_deletions(session, edit.org_id, withdrawn_ids, edit.changed_at)
    for item, _, publication in published_versions:
        if publication.notify_members:
            is_new = item.id not in previously_published_ids
            await announce_publication(session, item, publication, is_new=is_new)


async def _hold_pending_changes(session: AsyncSession, items: Sequence[ContentItem]) -> None:
    if not items:
        return
    items_by_id = {item.id: item for item in items}
    pending_changes = await session.scalars(
        select(PendingChange).where(
            PendingChange.content_item_id.in_(items_by_id), PendingChange.status != "held"
        )
    )
    for pending_change in pending_changes.all():
        item = items_by_id[pending_change.content_item_id]
        await hold_pending_change(session, item, pending_change, "itemChanged")
