from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.models import ContentItem
from app.content.queries import match_visible_items
from app.documents.models import Document
from app.documents.visibility import select_visible_documents
from app.errors import build_not_found_error, build_validation_error
from app.hospitals.models import Hospital
from app.organizations.changes import begin_change
from app.organizations.models import Member
from app.pins.models import Pin
from app.pins.schemas import PinFields

MAX_PIN_COUNT = 500


def match_own_pins(member: Member) -> ColumnElement[bool]:
    return and_(Pin.org_id == member.org_id, Pin.user_id == member.user_id)


async def save_pin(session: AsyncSession, member: Member, pin_id: UUID, fields: PinFields) -> Pin:
    """Create or move a pin. It replaces a pin that another device made for the same target."""
    changed_at = await begin_change(session, member.org_id, owner_user_id=member.user_id)
    pin = await session.get(Pin, pin_id)
    if pin and (pin.org_id, pin.user_id) != (member.org_id, member.user_id):
        raise build_not_found_error("pin", pin_id)

    has_same_target = and_(
        match_own_pins(member),
        Pin.mode == fields.mode,
        Pin.target_type == fields.target_type,
        Pin.target_id == fields.target_id,
    )
    # An existing pin stays movable while its target is unpublished.
    if not await session.scalar(select(exists().where(has_same_target, ~Pin.is_deleted))):
        await _check_new_pin(session, member, fields)
    await _delete_pins(session, and_(has_same_target, Pin.id != pin_id), changed_at)

    return await session.merge(
        Pin(
            id=pin_id,
            org_id=member.org_id,
            user_id=member.user_id,
            is_deleted=False,
            updated_at=changed_at,
            **dict(fields),
        )
    )


async def delete_pin(session: AsyncSession, member: Member, pin_id: UUID) -> None:
    changed_at = await begin_change(session, member.org_id, owner_user_id=member.user_id)
    await _delete_pins(session, and_(match_own_pins(member), Pin.id == pin_id), changed_at)


async def delete_pins_of_targets(
    session: AsyncSession, org_id: UUID, target_ids: Iterable[UUID], changed_at: datetime
) -> None:
    has_target = Pin.target_id.in_([str(target_id) for target_id in target_ids])
    await _delete_pins(session, and_(Pin.org_id == org_id, has_target), changed_at)


async def _delete_pins(
    session: AsyncSession, condition: ColumnElement[bool], changed_at: datetime
) -> None:
    await session.execute(
        update(Pin).where(condition, ~Pin.is_deleted).values(is_deleted=True, updated_at=changed_at)
    )


async def _check_new_pin(session: AsyncSession, member: Member, fields: PinFields) -> None:
    pin_count = await session.scalar(
        select(func.count()).where(match_own_pins(member), ~Pin.is_deleted)
    )
    if (pin_count or 0) >= MAX_PIN_COUNT:
        raise build_validation_error({"targetId": f"You can pin at most {MAX_PIN_COUNT} items."})
    if fields.target_type == "tool":
        return
    target_id = UUID(fields.target_id)
    target_queries = {
        "content": exists().where(match_visible_items(member), ContentItem.id == target_id),
        "document": select_visible_documents(member).where(Document.id == target_id).exists(),
        "hospital": exists().where(Hospital.org_id == member.org_id, Hospital.id == target_id),
    }
    if not await session.scalar(select(target_queries[fields.target_type])):
        raise build_not_found_error(fields.target_type, target_id)
