"""The one path by which an item gets a new version, with everything that follows from it.

Callers hold the organization's lock (`begin_change`) and have validated the snapshot.
"""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.file_references import list_file_references
from app.content.models import (
    ChecklistItem,
    ContentFileReference,
    ContentItem,
    DoseRow,
    ProcedureStep,
    ProtocolMedLink,
)
from app.content.schemas import (
    ContentSnapshot,
    MedicationLinkFields,
    Publication,
    RemovedMedicationLink,
)
from app.database import Base
from app.documents.visibility import refresh_visibility
from app.organizations.changes import record_deletion
from app.revisions.announcements import announce_publication, hold_pending_change
from app.revisions.history import end_revision, record_revision
from app.revisions.models import PendingChange
from app.schemas import ApiModel

Row = TypeVar("Row", bound=Base)


class Edit(NamedTuple):
    """Who makes a change, and the timestamp that `begin_change` gave it."""

    author_id: UUID
    changed_at: datetime


async def save_version(
    session: AsyncSession,
    item: ContentItem,
    snapshot: ContentSnapshot,
    edit: Edit,
    publication: Publication | None,
) -> None:
    publication = publication or Publication()
    was_published = item.is_published
    previous_document_ids = item.referenced_document_ids
    await unlink_dose_rows(
        session,
        item,
        {row.id for row in item.dose_rows} - {row.id for row in snapshot.dose_rows},
        edit,
    )

    assign_next_version(item, snapshot, edit)
    session.add(item)
    await session.flush()

    document_ids = previous_document_ids | item.referenced_document_ids
    await refresh_visibility(session, item.org_id, document_ids, edit.changed_at)
    if was_published:
        await end_revision(session, item, edit.changed_at)
    if item.is_published:
        await record_revision(session, item, publication)
        if publication.notify_members:
            await announce_publication(session, item, publication, is_new=not was_published)
    elif was_published:
        # Admins receive the draft as a change, which takes precedence over this tombstone.
        await record_deletion(session, item.org_id, item.id, edit.changed_at)

    pending_change = await session.get(PendingChange, item.id)
    if pending_change and pending_change.status != "held":
        await hold_pending_change(session, item, pending_change, "itemChanged")


async def unlink_dose_rows(
    session: AsyncSession, medication: ContentItem, dose_row_ids: set[UUID], edit: Edit
) -> None:
    """Replace each link to `dose_row_ids` with a marker, as a new version of its protocol."""
    if not dose_row_ids:
        return
    protocol_ids = select(ProtocolMedLink.protocol_id).where(
        ProtocolMedLink.medication_id == medication.id,
        ProtocolMedLink.dose_row_id.in_(dose_row_ids),
    )
    protocols = await session.scalars(select(ContentItem).where(ContentItem.id.in_(protocol_ids)))
    # Members must not learn the title of a draft.
    title = medication.title if medication.is_published else None
    note = f"A dose of {title or 'a medication'} was deleted and no longer appears here."
    for protocol in protocols.all():
        snapshot = ContentSnapshot.model_validate(protocol)
        removed_links = [
            link
            for link in snapshot.medication_links
            if link.medication_id == medication.id and link.dose_row_id in dose_row_ids
        ]
        remove_links(protocol, snapshot, removed_links, {medication.id: title})
        await save_version(session, protocol, snapshot, edit, Publication(change_note=note))


def remove_links(
    protocol: ContentItem,
    snapshot: ContentSnapshot,
    links: Sequence[MedicationLinkFields],
    medication_titles: Mapping[UUID, str | None],
) -> None:
    """Take `links` out of `snapshot` and leave a marker for each on `protocol`."""
    snapshot.medication_links = [link for link in snapshot.medication_links if link not in links]
    protocol.removed_medication_links = protocol.removed_medication_links + [
        RemovedMedicationLink(
            medication_title=medication_titles.get(link.medication_id),
            section_id=link.section_id,
            note=link.note,
        ).model_dump(mode="json")
        for link in links
    ]


def assign_next_version(item: ContentItem, snapshot: ContentSnapshot, edit: Edit) -> None:
    item.version += 1
    item.updated_at = item.admin_updated_at = edit.changed_at
    item.updated_by = edit.author_id
    item.snapshot = snapshot.model_dump(mode="json", include=set(ContentSnapshot.model_fields))
    if snapshot.type == "checklist" and snapshot.body.format is None:
        item.snapshot["body"]["format"] = "standard"
    item.type = snapshot.type
    item.mode = snapshot.mode
    item.status = snapshot.status
    item.title = snapshot.title
    item.tags = snapshot.tags
    item.body = item.snapshot["body"]
    item.dose_rows = _build_rows(DoseRow, snapshot.dose_rows)
    item.medication_links = _build_rows(ProtocolMedLink, snapshot.medication_links)
    item.steps = _build_rows(ProcedureStep, snapshot.steps)
    item.checklist_items = _build_rows(ChecklistItem, snapshot.checklist_items)
    item.file_references = [
        ContentFileReference(index=index, kind=reference.kind, document_id=reference.document_id)
        for index, reference in enumerate(list_file_references(snapshot))
    ]


def _build_rows(model: type[Row], children: Sequence[ApiModel]) -> list[Row]:
    return [model(index=index, **dict(child)) for index, child in enumerate(children)]
