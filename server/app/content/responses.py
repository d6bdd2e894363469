"""Serializes items with their change information, in a constant number of statements."""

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
from app.schemas import Timestamp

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
        default=None, description="How this version was published; null for a draft."
    )
    earlier_unread_changes: list[ChangeResponse] = Field(
        default_factory=list,
        description="Earlier versions that the caller has yet to acknowledge, oldest first.",
    )
    pending_change: PendingChangeResponse | None = Field(
        default=None, description="Always null for members."
    )
    last_published_dose_rows: list[DoseRowFields] | None = Field(
        default=None, description="Set on a draft medication that has been published before."
    )


async def load_response(session: AsyncSession, member: Member, item_id: UUID) -> ContentResponse:
    condition = and_(match_visible_items(member), ContentItem.id == item_id)
    responses = await load_responses(session, member, condition)
    if not responses:
        raise build_not_found_error("content item", item_id)
    return responses[0]


async def load_responses(
    session: AsyncSession, member: Member, condition: ColumnElement[bool]
) -> list[ContentResponse]:
    """Load the items that match `condition`, which must include `match_visible_items`."""
    items = await session.scalars(select(ContentItem).where(condition))
    responses = {item.id: ContentResponse.model_validate(item) for item in items}
    if not responses:
        return []

    for item_id, change in await _load_changes(session, member, condition):
        response = responses[item_id]
        if change.version == response.version:
            response.change = change
        else:
            response.earlier_unread_changes.append(change)

    if member.is_admin:
        await _add_admin_fields(session, responses, condition)
    return list(responses.values())


async def _add_admin_fields(
    session: AsyncSession, responses: dict[UUID, ContentResponse], condition: ColumnElement[bool]
) -> None:
    for pending in await session.scalars(select(PendingChange).join(ContentItem).where(condition)):
        response = responses[pending.content_item_id]
        response.pending_change = PendingChangeResponse.model_validate(pending)

    published_dose_rows = await session.execute(
        select(Revision.content_item_id, Revision.snapshot["doseRows"])
        .join(ContentItem, IS_REVISION_OF_ITEM)
        .where(condition, ContentItem.status == "draft", ContentItem.type == "medication")
        .order_by(Revision.version)
    )
    last_rows_by_item_id: dict[UUID, list[object]] = dict(published_dose_rows.all())
    for item_id, rows in last_rows_by_item_id.items():
        responses[item_id].last_published_dose_rows = [
            DoseRowFields.model_validate(row) for row in rows
        ]


async def _load_changes(
    session: AsyncSession, member: Member, condition: ColumnElement[bool]
) -> list[tuple[UUID, ChangeResponse]]:
    previous = aliased(Revision)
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
            previous.snapshot.label("previous"),
        )
        .select_from(ContentItem)
        .join(Revision, IS_REVISION_OF_ITEM)
        .outerjoin(
            previous,
            and_(
                previous.org_id == Revision.org_id,
                previous.content_item_id == Revision.content_item_id,
                previous.version == Revision.previous_version,
            ),
        )
        .where(
            condition,
            ContentItem.status == "published",
            or_(
                Revision.version == ContentItem.version,
                and_(Revision.requires_acknowledgement, ~is_acknowledged),
            ),
        )
        .order_by(Revision.version)
    )
    return [(row.content_item_id, ChangeResponse.model_validate(row)) for row in rows]
