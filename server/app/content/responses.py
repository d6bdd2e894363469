"""Serializes items with their change information, in a constant number of statements.

The snapshots were validated and serialized when they were saved. They pass through as JSON
objects, because rebuilding a model for each child row would dominate the cost of a full sync.
`ContentResponse` describes the result.
"""

from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from app.content.models import ContentItem
from app.content.queries import match_visible_items
from app.content.schemas import ContentSnapshot, DoseRowFields, RemovedMedicationLink
from app.errors import build_not_found_error
from app.organizations.models import Member
from app.revisions.models import Acknowledgement, PendingChange, Revision
from app.revisions.schemas import ChangeResponse, PendingChangeResponse
from app.schemas import Timestamp, format_timestamp

JsonObject = dict[str, Any]

RECENT_DOSE_CHANGE_PERIOD = timedelta(days=30)

IS_REVISION_OF_ITEM = and_(
    Revision.org_id == ContentItem.org_id, Revision.content_item_id == ContentItem.id
)


class ContentResponse(ContentSnapshot):
    id: UUID
    version: int
    updated_at: Timestamp
    updated_by: UUID
    removed_medication_links: list[RemovedMedicationLink]
    change: ChangeResponse | None = Field(
        description="How this version was published; null for a draft."
    )
    earlier_unread_changes: list[ChangeResponse] = Field(
        description="Earlier versions that require acknowledgement or recently changed a dose, "
        "and that the caller has not acknowledged; oldest first."
    )
    pending_change: PendingChangeResponse | None = Field(description="Always null for members.")
    last_published_dose_rows: list[DoseRowFields] | None = Field(
        description="Set on a draft medication that has been published before."
    )


async def load_response(session: AsyncSession, member: Member, item_id: UUID) -> ContentResponse:
    condition = and_(match_visible_items(member), ContentItem.id == item_id)
    items = await serialize_items(session, member, condition)
    if not items:
        raise build_not_found_error("content item", item_id)
    return ContentResponse.model_validate(items[item_id])


async def serialize_items(
    session: AsyncSession, member: Member, condition: ColumnElement[bool]
) -> dict[UUID, JsonObject]:
    """Serialize the items that match `condition`, which must include `match_visible_items`."""
    rows = await session.execute(
        select(
            ContentItem.id,
            ContentItem.snapshot,
            ContentItem.version,
            ContentItem.updated_at,
            ContentItem.updated_by,
            ContentItem.removed_medication_links,
        ).where(condition)
    )
    items = {
        row.id: {
            **row.snapshot,
            "id": row.id,
            "version": row.version,
            "updatedAt": format_timestamp(row.updated_at),
            "updatedBy": row.updated_by,
            "removedMedicationLinks": row.removed_medication_links,
            "change": None,
            "earlierUnreadChanges": [],
            "pendingChange": None,
            "lastPublishedDoseRows": None,
        }
        for row in rows
    }
    if items:
        await _add_changes(session, items, member, condition)
    if items and member.is_admin:
        await _add_admin_fields(session, items, condition)
    return items


async def _add_changes(
    session: AsyncSession,
    items: dict[UUID, JsonObject],
    member: Member,
    condition: ColumnElement[bool],
) -> None:
    previous = aliased(Revision)
    previous_snapshot = select(previous.snapshot).where(
        previous.org_id == Revision.org_id,
        previous.content_item_id == Revision.content_item_id,
        previous.version == Revision.previous_version,
    )
    # A correction of a typo must not hide the dose change that came just before it.
    is_recent_dose_change = and_(
        Revision.published_at > ContentItem.updated_at - RECENT_DOSE_CHANGE_PERIOD,
        previous_snapshot.where(
            previous.snapshot["doseRows"] != Revision.snapshot["doseRows"]
        ).exists(),
    )
    is_acknowledged = exists().where(
        Acknowledgement.org_id == Revision.org_id,
        Acknowledgement.content_item_id == Revision.content_item_id,
        Acknowledgement.member_id == member.id,
        Acknowledgement.version >= Revision.version,
    )
    rows = await session.execute(
        select(
            Revision.content_item_id,
            Revision.version,
            Revision.note,
            Revision.published_at,
            Revision.author_name,
            Revision.requires_acknowledgement,
            previous_snapshot.scalar_subquery().label("previous"),
        )
        .join(ContentItem, IS_REVISION_OF_ITEM)
        .where(
            condition,
            ContentItem.status == "published",
            or_(
                Revision.version == ContentItem.version,
                and_(Revision.requires_acknowledgement | is_recent_dose_change, ~is_acknowledged),
            ),
        )
        .order_by(Revision.version)
    )
    for row in rows:
        item = items[row.content_item_id]
        change = {
            "version": row.version,
            "note": row.note,
            "publishedAt": format_timestamp(row.published_at),
            "authorName": row.author_name,
            "requiresAcknowledgement": row.requires_acknowledgement,
            "previous": row.previous,
        }
        if row.version == item["version"]:
            item["change"] = change
        else:
            item["earlierUnreadChanges"].append(change)


async def _add_admin_fields(
    session: AsyncSession, items: dict[UUID, JsonObject], condition: ColumnElement[bool]
) -> None:
    for pending in await session.scalars(select(PendingChange).join(ContentItem).where(condition)):
        response = PendingChangeResponse.model_validate(pending)
        items[pending.content_item_id]["pendingChange"] = response.model_dump(mode="json")

    rows = await session.execute(
        select(Revision.content_item_id, Revision.snapshot["doseRows"].label("dose_rows"))
        .join(ContentItem, IS_REVISION_OF_ITEM)
        .where(condition, ContentItem.status == "draft", ContentItem.type == "medication")
        .order_by(Revision.version)
    )
    for row in rows:
        items[row.content_item_id]["lastPublishedDoseRows"] = row.dose_rows
