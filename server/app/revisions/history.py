"""Writes and reads the published versions of items."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.models import ContentItem
from app.content.schemas import Publication
from app.documents.visibility import get_documents_by_id
from app.errors import ApiError
from app.revisions.models import Revision
from app.revisions.schemas import DeletedItemResponse, RevisionFile, RevisionSnapshot


def match_revisions(org_id: UUID, item_id: UUID) -> ColumnElement[bool]:
    return and_(Revision.org_id == org_id, Revision.content_item_id == item_id)


async def get_last_version(session: AsyncSession, org_id: UUID, item_id: UUID) -> int | None:
    return await session.scalar(
        select(func.max(Revision.version)).where(match_revisions(org_id, item_id))
    )


async def get_revision(
    session: AsyncSession, org_id: UUID, item_id: UUID, version: int
) -> Revision:
    revision = await session.get(Revision, (org_id, item_id, version))
    if revision is None:
        raise ApiError(404, "not_found", f"Item {item_id} has no published version {version}")
    return revision


async def list_revisions(session: AsyncSession, org_id: UUID, item_id: UUID) -> Sequence[Revision]:
    query = select(Revision).where(match_revisions(org_id, item_id))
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


async def end_revision(session: AsyncSession, item: ContentItem, ended_at: datetime) -> None:
    await session.execute(
        update(Revision)
        .where(match_revisions(item.org_id, item.id), Revision.ended_at.is_(None))
        .values(ended_at=ended_at)
    )


async def record_revision(
    session: AsyncSession, item: ContentItem, publication: Publication
) -> None:
    files = await _list_files(session, item)
    snapshot = RevisionSnapshot(
        **item.snapshot,
        id=item.id,
        version=item.version,
        files=files,
        removed_medication_links=item.removed_medication_links,
    )
    session.add(
        Revision(
            org_id=item.org_id,
            content_item_id=item.id,
            version=item.version,
            previous_version=await get_last_version(session, item.org_id, item.id),
            snapshot=snapshot.model_dump(mode="json"),
            file_sha256s=[file.sha256 for file in files],
            note=publication.change_note,
            requires_acknowledgement=publication.requires_acknowledgement,
            author_id=item.updated_by,
            published_at=item.updated_at,
        )
    )


async def _list_files(session: AsyncSession, item: ContentItem) -> list[RevisionFile]:
    documents = await get_documents_by_id(session, item.org_id, item.referenced_document_ids)
    return [
        RevisionFile(
            document_id=document.id,
            sha256=document.sha256,
            title=document.title,
            file_name=document.file_name,
            media_type=document.media_type,
            page_count=document.page_count,
        )
        for document in documents.values()
    ]
