"""Edits that wait beside the live item until an admin or their effective time publishes them."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.models import ContentItem
from app.content.queries import get_item
from app.content.schemas import ContentSnapshot, Publication
from app.content.service import begin_edit, build_version
from app.content.snapshots import Edit, NewVersion
from app.content.validation import validate_versions
from app.content.versions import save_versions
from app.errors import ApiError, build_validation_error
from app.organizations.changes import begin_change
from app.organizations.models import Member
from app.revisions.models import PendingChange
from app.revisions.schemas import PendingChangeRequest, PublishPendingChangeRequest
from app.versioning import check_version

# Date pickers choose whole minutes, and a review takes a moment.
PAST_TIME_TOLERANCE = timedelta(minutes=5)
MAX_SCHEDULE_DELAY = timedelta(days=5 * 365)


async def save_pending_change(
    session: AsyncSession, member: Member, item_id: UUID, request: PendingChangeRequest
) -> None:
    edit = await begin_edit(session, member)
    item = await get_item(session, member, item_id)
    check_version(item.version, request.version)
    existing = await session.get(PendingChange, item.id)
    saved_at = existing.saved_at if existing else None
    if "replaces_saved_at" in request.model_fields_set and request.replaces_saved_at != saved_at:
        raise _build_conflict_error(item_id)
    if request.effective_at:
        _check_delay(request.effective_at - edit.changed_at)
    version = build_version(item, request, request.publication)
    await store_pending_changes(session, [version], edit, request.effective_at)


async def load_pending_changes(
    session: AsyncSession, item_ids: Collection[UUID]
) -> dict[UUID, PendingChange]:
    query = select(PendingChange).where(PendingChange.content_item_id.in_(item_ids))
    return {change.content_item_id: change for change in await session.scalars(query)}


async def store_pending_changes(
    session: AsyncSession,
    versions: Sequence[NewVersion],
    edit: Edit,
    effective_at: datetime | None = None,
) -> None:
    """Validate `versions` and make each the pending change of its item, replacing any other."""
    await validate_versions(session, edit.org_id, versions)
    existing = await load_pending_changes(session, [version.item.id for version in versions])
    for item, snapshot, publication in versions:
        change = existing.get(item.id) or PendingChange(content_item_id=item.id, org_id=edit.org_id)
        change.snapshot = snapshot.model_dump(mode="json") | {"status": "published"}
        change.publication = publication.model_dump(mode="json")
        change.base_version = item.version
        change.status = "scheduled" if effective_at else "draft"
        change.hold_reason = None
        change.effective_at = effective_at
        change.author_id = edit.author_id
        change.saved_at = item.admin_updated_at = edit.changed_at
        session.add(change)


async def discard_pending_change(
    session: AsyncSession, member: Member, item_id: UUID, saved_at: datetime | None
) -> None:
    changed_at = await begin_change(session, member.org_id)
    item = await get_item(session, member, item_id)
    # The change may have been published or replaced a moment ago.
    await session.delete(check_reviewed(item, await session.get(PendingChange, item.id), saved_at))
    item.admin_updated_at = changed_at


async def publish_pending_change(
    session: AsyncSession, member: Member, item_id: UUID, request: PublishPendingChangeRequest
) -> None:
    edit = await begin_edit(session, member)
    item = await get_item(session, member, item_id)
    change = check_reviewed(item, await session.get(PendingChange, item.id), request.saved_at)
    await apply_pending_changes(session, [(item, change)], edit, request.publication)


def check_reviewed(
    item: ContentItem, change: PendingChange | None, reviewed_saved_at: datetime | None
) -> PendingChange:
    """Raise 409 unless `change` exists and is the one that the admin reviewed."""
    if change is None or reviewed_saved_at not in (None, change.saved_at):
        raise _build_conflict_error(item.id)
    return change


async def apply_pending_changes(
    session: AsyncSession,
    changes: Sequence[tuple[ContentItem, PendingChange]],
    edit: Edit,
    publication: Publication | None = None,
) -> None:
    """Publish `changes`, or raise ApiError (409 or 422) before changing anything."""
    versions = []
    for item, change in changes:
        check_version(item.version, change.base_version)
        snapshot = ContentSnapshot.model_validate(change.snapshot)
        own_publication = Publication.model_validate(change.publication)
        versions.append(NewVersion(item, snapshot, publication or own_publication))
    await validate_versions(session, edit.org_id, versions)
    for item, change in changes:
        await session.delete(change)
        item.removed_medication_links = []
    await save_versions(session, versions, edit)


def _check_delay(delay: timedelta) -> None:
    if delay < -PAST_TIME_TOLERANCE:
        raise build_validation_error({"effectiveAt": "This time has passed. Choose a later one."})
    if delay > MAX_SCHEDULE_DELAY:
        raise build_validation_error({"effectiveAt": "Choose a time within five years."})


def _build_conflict_error(item_id: UUID) -> ApiError:
    message = f"The pending change of item {item_id} was replaced, published or discarded"
    return ApiError(409, "version_conflict", message)
