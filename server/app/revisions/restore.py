"""Publishes an earlier revision as the item's next version."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.models import ContentItem
from app.content.queries import find_item
from app.content.schemas import ContentSnapshot, Publication
from app.content.service import begin_edit, build_item
from app.content.snapshots import NewVersion, remove_links
from app.content.validation import find_missing_links
from app.content.versions import save_versions
from app.documents.service import copy_retained_file
from app.documents.visibility import get_documents_by_id
from app.organizations.models import Member
from app.revisions.history import get_revision, match_revisions
from app.revisions.models import Revision
from app.revisions.schemas import RestoreRequest, RevisionSnapshot
from app.versioning import check_version


async def restore_revision(
    session: AsyncSession, member: Member, item_id: UUID, version: int, request: RestoreRequest
) -> None:
    edit = await begin_edit(session, member)
    revision = await get_revision(session, member.org_id, item_id, version)
    item = await find_item(session, member, item_id)
    if item:
        check_version(item.version, request.version)
    else:
        item = await build_item(session, member.org_id, item_id)

    snapshot = RevisionSnapshot.model_validate(revision.snapshot)
    await _restore_files(session, member, snapshot)
    item.removed_medication_links = revision.snapshot["removedMedicationLinks"]
    await _remove_missing_links(session, item, snapshot)

    publication = request.publication or Publication()
    publication.change_note = publication.change_note or f"Restored version {version}."
    await save_versions(session, [NewVersion(item, snapshot, publication)], edit)


async def _restore_files(session: AsyncSession, member: Member, snapshot: RevisionSnapshot) -> None:
    """Point `snapshot` at a new document for each file that was replaced or deleted since."""
    documents = await get_documents_by_id(
        session, member.org_id, {file.document_id for file in snapshot.files}
    )
    new_ids: dict[UUID, UUID] = {}
    for file in snapshot.files:
        document = documents.get(file.document_id)
        if document is None or document.sha256 != file.sha256:
            copy = await copy_retained_file(
                session,
                member,
                sha256=file.sha256,
                file_name=file.file_name,
                title=file.title,
                mode=snapshot.mode,
            )
            new_ids[file.document_id] = copy.id

    def get_new_id(document_id: UUID) -> UUID:
        return new_ids.get(document_id, document_id)

    snapshot.document_ids = [get_new_id(document_id) for document_id in snapshot.document_ids]
    for page_range in snapshot.body.document_ranges:
        page_range.document_id = get_new_id(page_range.document_id)
    for section in snapshot.body.sections:
        section.image_doc_id = section.image_doc_id and get_new_id(section.image_doc_id)
    for step in snapshot.steps:
        step.image_doc_id = step.image_doc_id and get_new_id(step.image_doc_id)


async def _remove_missing_links(
    session: AsyncSession, item: ContentItem, snapshot: ContentSnapshot
) -> None:
    links = await find_missing_links(session, item.org_id, snapshot.medication_links)
    if not links:
        return
    rows = await session.execute(
        select(Revision.content_item_id, Revision.snapshot["title"].astext)
        .where(match_revisions(item.org_id, {link.medication_id for link in links}))
        .order_by(Revision.version)
    )
    remove_links(item, snapshot, links, dict(rows.all()))
