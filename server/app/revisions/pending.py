"""Edits that wait beside the live item until an admin or their effective time publishes them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.content.models import ContentItem
from app.content.queries import get_item
from app.content.schemas import ContentSnapshot, Publication
from app.content.service import begin_edit, prepare_update
from app.content.versions import Edit, save_version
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
) -> PendingChange:
    edit = await begin_edit(session, member)
    item = await get_item(session, member, item_id)
    check_version(item.version, request.version)
    existing = await session.get(PendingChange, item.id)
    saved_at = existing.saved_at if existing else None
    if "replaces_saved_at" in request.model_fields_set and request.replaces_saved_at != saved_at:
        raise _build_conflict_error(item_id)
    if request.effective_at:
        _check_delay(request.effective_at - edit.changed_at)
    snapshot = await prepare_update(session, item, request)
    snapshot.status = "published"

    item.admin_updated_at = edit.changed_at
    return await session.merge(
        PendingChange(
            content_item_id=item.id,
            org_id=item.org_id,
            snapshot=snapshot.model_dump(mode="json"),
            publication=(request.publication or Publication()).model_dump(mode="json"),
            base_version=item.version,
            status="scheduled" if request.effective_at else "draft",
            hold_reason=None,
            effective_at=request.effective_at,
            author_id=edit.author_id,
            saved_at=edit.changed_at,
        )
    )


async def discard_pending_change(session: AsyncSession, member: Member, item_id: UUID) -> None:
    changed_at = await begin_change(session, member.org_id)
    item = await get_item(session, member, item_id)
    pending_change = await session.get(PendingChange, item.id)
    # The change may have been published a moment ago, which must not look like a discard.
    if pending_change is None:
        raise _build_conflict_error(item_id)
    await session.delete(pending_change)
    item.admin_updated_at = changed_at


async def publish_pending_change(
    session: AsyncSession, member: Member, item_id: UUID, request: PublishPendingChangeRequest
) -> None:
    edit = await begin_edit(session, member)
    item = await get_item(session, member, item_id)
    pending_change = await session.get(PendingChange, item.id)
    if pending_change is None or request.saved_at not in (None, pending_change.saved_at):
        raise _build_conflict_error(item_id)
    await apply_pending_change(session, item, pending_change, edit, request.publication)


async def apply_pending_change(
    session: AsyncSession,
    item: ContentItem,
    pending_change: PendingChange,
    edit: Edit,
    publication: Publication | None = None,
) -> None:
    """Publish `pending_change`, or raise ApiError (409 or 422) before changing anything."""
    check_version(item.version, pending_change.base_version)
    snapshot = ContentSnapshot.model_validate(pending_change.snapshot)
    snapshot = await prepare_update(session, item, snapshot)
    publication = publication or Publication.model_validate(pending_change.publication)
    await session.delete(pending_change)
    item.removed_medication_links = []
    await save_version(session, item, snapshot, edit, publication)


def _check_delay(delay: timedelta) -> None:
    if delay < -PAST_TIME_TOLERANCE:
        raise build_validation_error({"effectiveAt": "This time has passed. Choose a later one."})
    if delay > MAX_SCHEDULE_DELAY:
        raise build_validation_error({"effectiveAt": "Choose a time within five years."})


def _build_conflict_error(item_id: UUID) -> ApiError:
    message = f"The pending change of item {item_id} was replaced, published or discarded"
    return ApiError(409, "version_conflict", message)
