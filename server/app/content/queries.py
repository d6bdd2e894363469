"""Reads of content, always scoped to what a member may see."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.file_references import FileReferenceKind
from app.content.models import ContentFileReference, ContentItem
from app.errors import build_not_found_error
from app.organizations.models import Member


def match_visible_items(member: Member, since: datetime | None = None) -> ColumnElement[bool]:
    """Match the items that `member` may see and, given `since`, that changed after it."""
    conditions = [ContentItem.org_id == member.org_id]
    if since is not None:
        conditions.append(ContentItem.admin_updated_at > since)
    if not member.is_admin:
        conditions.append(ContentItem.status == "published")
        if since is not None:
            conditions.append(ContentItem.updated_at > since)
    return and_(*conditions)


async def find_item(session: AsyncSession, member: Member, item_id: UUID) -> ContentItem | None:
    return await session.scalar(
        select(ContentItem)
        .where(match_visible_items(member), ContentItem.id == item_id)
        .execution_options(populate_existing=True)
    )


async def get_item(session: AsyncSession, member: Member, item_id: UUID) -> ContentItem:
    item = await find_item(session, member, item_id)
    if item is None:
        raise build_not_found_error("content item", item_id)
    return item


async def list_referring_items(
    session: AsyncSession, member: Member, document_id: UUID, kind: FileReferenceKind
) -> list[ContentItem]:
    item_ids = select(ContentFileReference.content_item_id).where(
        ContentFileReference.document_id == document_id, ContentFileReference.kind == kind
    )
    query = select(ContentItem).where(match_visible_items(member), ContentItem.id.in_(item_ids))
    return list(await session.scalars(query))
