"""Decides which documents a member sees, and what a sync sends about them."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from app.content.models import ContentFileReference, ContentItem
from app.documents.models import Document, StoredFile
from app.documents.schemas import SyncedDocument, collect_document_fields
from app.organizations.models import Member


def select_visible_documents(member: Member) -> Select[Document]:
    query = select(Document).where(Document.org_id == member.org_id)
    return query if member.is_admin else query.where(Document.is_visible_to_members)


async def get_documents_by_id(
    session: AsyncSession, org_id: UUID, document_ids: Collection[UUID]
) -> dict[UUID, Document]:
    if not document_ids:
        return {}
    documents = await session.scalars(
        select(Document).where(Document.org_id == org_id, Document.id.in_(document_ids))
    )
    return {document.id: document for document in documents}


async def refresh_visibility(
    session: AsyncSession, org_id: UUID, document_ids: Collection[UUID], changed_at: datetime
) -> None:
    """Recompute the derived columns; only a document whose values change is synced again."""
    documents = await get_documents_by_id(session, org_id, document_ids)
    if not documents:
        return
    references = await session.execute(
        select(
            ContentFileReference.document_id,
            ContentFileReference.kind,
            ContentItem.id,
            ContentItem.status == "published",
        )
        .join(ContentItem, ContentItem.id == ContentFileReference.content_item_id)
        .where(ContentFileReference.document_id.in_(documents))
        .order_by(ContentItem.status != "published", ContentItem.id)
    )
    published_document_ids = set()
    attaching_item_ids: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for document_id, kind, item_id, is_item_published in references:
        if is_item_published:
            published_document_ids.add(document_id)
        if kind == "attachment":
            attaching_item_ids[document_id].append(item_id)

    for document in documents.values():
        is_visible = document.status == "published" or document.id in published_document_ids
        if is_visible != document.is_visible_to_members:
            document.is_visible_to_members = is_visible
            document.visibility_changed_at = document.updated_at = changed_at
        content_item_id = next(iter(attaching_item_ids[document.id]), None)
        if content_item_id != document.content_item_id:
            document.content_item_id = content_item_id
            document.updated_at = changed_at


async def get_document_changes(
    session: AsyncSession, member: Member, since: datetime | None
) -> tuple[list[SyncedDocument], list[UUID]]:
    """Return the documents changed after `since`, and the ids that `member` no longer sees."""
    query = select_visible_documents(member)
    needs_texts: ColumnElement[bool] = true()
    if since is not None:
        query = select(Document).where(
            Document.org_id == member.org_id, Document.updated_at > since
        )
        needs_texts = Document.text_changed_at > since
        if not member.is_admin:
            has_visibility_changed = Document.visibility_changed_at > since
            query = query.where(Document.is_visible_to_members | has_visibility_changed)
            needs_texts = Document.is_visible_to_members & (needs_texts | has_visibility_changed)

    rows = await session.execute(
        query.add_columns(case((needs_texts, StoredFile.page_texts)))
        .join(Document.file)
        .options(contains_eager(Document.file))
    )
    documents, hidden_ids = [], []
    for document, page_texts in rows:
        if member.is_admin or document.is_visible_to_members:
            fields = collect_document_fields(document) | {"page_texts": page_texts}
            documents.append(SyncedDocument.model_validate(fields))
        else:
            hidden_ids.append(document.id)
    return documents, hidden_ids
