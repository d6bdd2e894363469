"""Orders all writes of an organization's synced data, so that a sync cursor misses none."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import event, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, SessionTransaction

from app.errors import ApiError
from app.live.events import ChangedEvent, publish_event
from app.organizations.models import Change, Organization, Tombstone

TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)
OPEN_CHANGES_KEY = "open_changes"


@event.listens_for(Session, "after_transaction_end")
def clear_changes_at_transaction_end(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(OPEN_CHANGES_KEY, None)


async def advance_timestamp(session: AsyncSession, org_id: UUID) -> datetime:
    current_time = func.date_trunc("milliseconds", func.clock_timestamp())
    next_time = func.date_trunc("milliseconds", Organization.changed_at + TIMESTAMP_RESOLUTION)
    organization = await session.scalar(
        update(Organization)
        .where(Organization.id == org_id)
        .values(changed_at=func.greatest(current_time, next_time))
        .returning(Organization)
        .execution_options(populate_existing=True, synchronize_session=False)
    )
    if organization is None:
        raise ApiError(404, "membership_not_found", f"Organization {org_id} was deleted")
    await session.execute(insert(Change).values(org_id=org_id, changed_at=organization.changed_at))
    return organization.changed_at


async def begin_change(
    session: AsyncSession, org_id: UUID, *, owner_user_id: UUID | None = None
) -> datetime:
    """Lock the organization and return the `updated_at` of all that this transaction changes.

    Call it before any other lock, before checking a version, and outside a savepoint. Repeated
    calls in one transaction return the same timestamp. At commit the organization's sockets, or
    only those of `owner_user_id`, receive a "changed" event.
    """
    open_changes: dict[UUID, tuple[datetime, set[UUID | None]]]
    open_changes = session.info.setdefault(OPEN_CHANGES_KEY, {})
    if org_id not in open_changes:
        open_changes[org_id] = (await advance_timestamp(session, org_id), set())
    changed_at, notified_owner_ids = open_changes[org_id]
    if notified_owner_ids.isdisjoint({None, owner_user_id}):
        notified_owner_ids.add(owner_user_id)
        await publish_event(session, ChangedEvent(org_id=org_id, owner_user_id=owner_user_id))
    return changed_at


async def record_deletions(
    session: AsyncSession, org_id: UUID, record_ids: Collection[UUID], changed_at: datetime
) -> None:
    """Store the tombstones that put `record_ids` in the `deletedIds` of later syncs."""
    if record_ids:
        await session.execute(
            insert(Tombstone).on_conflict_do_update(
                index_elements=[Tombstone.org_id, Tombstone.record_id],
                set_={"deleted_at": changed_at},
            ),
            [
                {"org_id": org_id, "record_id": record_id, "deleted_at": changed_at}
                for record_id in record_ids
            ],
        )
