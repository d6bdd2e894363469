"""Writes and reads the published versions of items."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.file_references import collect_document_ids
from app.content.models import ContentItem
from app.content.schemas import ContentSnapshot
from app.content.snapshots import Edit, NewVersion
from app.documents.models import Document
from app.documents.visibility import get_documents_by_id
from app.errors import ApiError
from app.revisions.models import Revision
from app.revisions.schemas import DeletedItemResponse, RevisionFile, RevisionSnapshot


def match_revisions(org_id: UUID, item_ids: Collection[UUID]) -> ColumnElement[bool]:
    return and_(Revision.org_id == org_id, Revision.content_item_id.in_(item_ids))


async def get_last_versions(
    session: AsyncSession, org_id: UUID, item_ids: Collection[UUID]
) -> dict[UUID, int]:
    """Map each of `item_ids` that has ever been published to its last published version."""
    rows = await session.execute(
        select(Revision.content_item_id, func.max(Revision.version))
        .where(match_revisions(org_id, item_ids))
        .group_by(Revision.content_item_id)
    )
    return dict(rows.all())


async def get_revision(
    session: AsyncSession, org_id: UUID, item_id: UUID, version: int
) -> Revision:
    revision = await session.get(Revision, (org_id, item_id, version))
    if revision is None:
        raise ApiError(404, "not_found", f"Item {item_id} has no published version {version}")
    return revision


async def list_revisions(session: AsyncSession, org_id: UUID, item_id: UUID) -> Sequence[Revision]:
    query = select(Revision).where(match_revisions(org_id, [item_id]))
    return (await session.scalars(query.order_by(Revision.version.desc()))).all()


async def list_deleted_items(session: AsyncSession, org_id: UUID) -> list[DeletedItemResponse]:
    """List the last published version of each deleted item, most recently withdrawn first."""
    revisions = await session.scalars(
        select(Revision)
        .where(
            Revision.org_id == org_id, ~exists().where(ContentItem.id == Revision.content_item_id)
        )
        .order_by(Revision.version)
    )
    last_revisions = {revision.content_item_id: revision for revision in revisions}
    deleted_items = [
        DeletedItemResponse.model_validate(revision.snapshot | {"endedAt": revision.ended_at})
        for revision in last_revisions.values()
    ]
    return sorted(deleted_items, key=lambda item: item.ended_at, reverse=True)


async def end_revisions(session: AsyncSession, item_ids: Collection[UUID], edit: Edit) -> None:
    if item_ids:
        await session.execute(
            update(Revision)
            .where(match_revisions(edit.org_id, item_ids), Revision.ended_at.is_(None))
            .values(ended_at=edit.changed_at)
        )


async def record_revisions(
    session: AsyncSession, versions: Sequence[NewVersion], edit: Edit
) -> None:
    """Add a revision for each of `versions`, which have been assigned to their items."""
    if not versions:
        return
    document_ids = collect_document_ids(version.snapshot for version in versions)
    documents = await get_documents_by_id(session, edit.org_id, document_ids)
    item_ids = [version.item.id for version in versions]
    last_versions = await get_last_versions(session, edit.org_id, item_ids)
    for item, snapshot, publication in versions:
        files = _list_files(snapshot, documents)
        revision_snapshot = RevisionSnapshot(
            **item.snapshot,
            id=item.id,
            version=item.version,
            files=files,
            removed_medication_links=item.removed_medication_links,
        )
        session.add(
            Revision(
                org_id=edit.org_id,
                content_item_id=item.id,
                version=item.version,
                previous_version=last_versions.get(item.id),
                snapshot=revision_snapshot.model_dump(mode="json"),
                file_sha256s=[file.sha256 for file in files],
                note=publication.change_note,
                requires_acknowledgement=publication.requires_acknowledgement,
                author_id=edit.author_id,
                published_at=edit.changed_at,
            )
        )


def _list_files(
    snapshot: ContentSnapshot, documents: Mapping[UUID, Document]
) -> list[RevisionFile]:
    document_ids = sorted(collect_document_ids([snapshot]))
    return [
        RevisionFile(
            document_id=document.id,
            sha256=document.sha256,
            title=document.title,
            file_name=document.file_name,
            media_type=document.media_type,
            page_count=document.page_count,
        )
        for document in (documents[document_id] for document_id in document_ids)
    ]
