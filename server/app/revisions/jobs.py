import logging
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.models import ContentItem
from app.content.snapshots import Edit
from app.database import SessionFactory
from app.errors import ApiError
from app.logs import format_exception
from app.organizations.changes import begin_change
from app.revisions.announcements import hold_pending_change
from app.revisions.models import PendingChange
from app.revisions.pending import apply_pending_changes
from app.scheduler import Job

logger = logging.getLogger(__name__)

IS_DUE = and_(PendingChange.status == "scheduled", PendingChange.effective_at <= func.now())


async def publish_due_changes(session_factory: SessionFactory) -> None:
    async with session_factory() as session:
        due_changes = await session.execute(
            select(PendingChange.org_id, PendingChange.content_item_id)
            .where(IS_DUE)
            .order_by(PendingChange.effective_at)
        )
    for org_id, item_id in due_changes:
        try:
            async with session_factory.begin() as session:
                await _publish_if_due(session, org_id, item_id)
        except Exception as error:
            # The next run retries this change; the others must not wait for it.
            logger.error("Publishing item %s failed: %s", item_id, format_exception(error))


async def _publish_if_due(session: AsyncSession, org_id: UUID, item_id: UUID) -> None:
    # The organization's lock is the claim: a worker that waited for it finds the change gone.
    changed_at = await begin_change(session, org_id)
    pending_change = await session.scalar(
        select(PendingChange).where(PendingChange.content_item_id == item_id, IS_DUE)
    )
    if pending_change is None:
        await session.rollback()
        return
    item = await session.get_one(ContentItem, item_id)
    edit = Edit(org_id, pending_change.author_id, changed_at)
    try:
        await apply_pending_changes(session, [(item, pending_change)], edit)
    except ApiError:
        # A newer live version holds the change when it is saved, so a reference is the cause.
        await hold_pending_change(session, item, pending_change, "referenceMissing")
        item.admin_updated_at = changed_at


JOBS = [Job(publish_due_changes, interval_seconds=5)]
