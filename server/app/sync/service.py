"""Builds /sync responses.

`begin_change` serializes an organization's writes and stamps them in commit order. So a snapshot
that reads `Organization.changed_at` also reads every write stamped at or before that time, and
the value is a cursor that can miss no later write.
"""

from datetime import UTC, datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from app.auth.dependencies import load_member
from app.content.queries import match_visible_items
from app.content.responses import JsonObject, serialize_items
from app.documents.visibility import get_document_changes
from app.hospitals.models import Hospital
from app.hospitals.schemas import HospitalResponse
from app.hospitals.service import select_hospitals
from app.notifications.models import Notification
from app.notifications.schemas import NotificationResponse
from app.notifications.service import select_visible_notifications
from app.organizations.models import Change, Member, Tombstone
from app.organizations.schemas import build_membership_response
from app.pins.models import Pin
from app.pins.schemas import PinResponse
from app.pins.service import match_own_pins
from app.revisions.models import Acknowledgement
from app.revisions.schemas import AcknowledgementResponse
from app.schemas import format_timestamp
from app.sync.snapshot import begin_snapshot

Record = TypeVar("Record")

# A sync without changes rewrites Member.last_synced_at only when it is at least this old.
LAST_SYNC_RESOLUTION = timedelta(minutes=1)


async def get_changes(
    session: AsyncSession, sign_in_id: UUID, since: datetime | None
) -> JsonObject:
    """Return the fields of a SyncResponse, keyed by their JSON names."""
    now = datetime.now(UTC)
    # Reads the member and the organization in one statement, hence one snapshot.
    member = await load_member(session, sign_in_id)
    if since == member.organization.changed_at:
        response = _build_empty_response(member)
        if member.last_synced_at and now - member.last_synced_at < LAST_SYNC_RESOLUTION:
            return response
    else:
        await begin_snapshot(session)
        member = await load_member(session, sign_in_id)
        cursor = since if await _is_valid_cursor(session, member, since) else None
        response = await _read_changes(session, member, cursor)
        await session.commit()

    await session.execute(update(Member).where(Member.id == member.id).values(last_synced_at=now))
    return response


async def _is_valid_cursor(session: AsyncSession, member: Member, since: datetime | None) -> bool:
    if since is None or since < member.access_changed_at:
        return False
    return await session.get(Change, (member.org_id, since)) is not None


def _build_empty_response(member: Member) -> JsonObject:
    return {
        **dict(build_membership_response(member)),
        "syncedAt": format_timestamp(member.organization.changed_at),
        "isFullSync": False,
        "content": [],
        "documents": [],
        "hospitals": [],
        "pins": [],
        "notifications": [],
        "acknowledgements": [],
        "deletedIds": [],
    }


async def _read_changes(
    session: AsyncSession, member: Member, since: datetime | None
) -> JsonObject:
    async def load_changed(
        query: Select[Record], timestamp_column: InstrumentedAttribute[datetime]
    ) -> list[Record]:
        if since is not None:
            query = query.where(timestamp_column > since)
        return list(await session.scalars(query.order_by(timestamp_column)))

    content = await serialize_items(session, member, match_visible_items(member, since))
    documents, hidden_document_ids = await get_document_changes(session, member, since)
    hospitals = await load_changed(select_hospitals(member), Hospital.updated_at)
    pins = await load_changed(select(Pin).where(match_own_pins(member)), Pin.updated_at)
    notifications = await load_changed(select_visible_notifications(member), Notification.sent_at)
    acknowledgements = await load_changed(
        select(Acknowledgement).where(Acknowledgement.member_id == member.id),
        Acknowledgement.acknowledged_at,
    )

    deleted_ids: set[UUID] = set()
    if since is not None:
        deleted_ids.update(await session.scalars(_select_tombstone_ids(member, since)))
        deleted_ids.update(hidden_document_ids, (pin.id for pin in pins if pin.is_deleted))
        # A record that was republished or restored still has its earlier tombstone.
        deleted_ids.difference_update(
            content, (row.id for row in documents), (row.id for row in hospitals)
        )

    return _build_empty_response(member) | {
        "isFullSync": since is None,
        "content": list(content.values()),
        "documents": documents,
        "hospitals": [HospitalResponse.model_validate(row) for row in hospitals],
        "pins": [PinResponse.model_validate(row) for row in pins if not row.is_deleted],
        "notifications": [NotificationResponse.model_validate(row) for row in notifications],
        "acknowledgements": [
            AcknowledgementResponse.model_validate(row) for row in acknowledgements
        ],
        "deletedIds": sorted(deleted_ids),
    }


def _select_tombstone_ids(member: Member, since: datetime) -> Select[UUID]:
    return select(Tombstone.record_id).where(
        Tombstone.org_id == member.org_id,
        Tombstone.deleted_at > since,
    )
