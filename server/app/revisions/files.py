"""What the file clean-up must keep for history and for pending changes."""

from uuid import UUID

from sqlalchemy import Select, func, select

from app.revisions.models import PendingChange, Revision


def select_retained_sha256s() -> Select[str]:
    """Select the sha256 of every file in a revision. Filter by `Revision.org_id` to scope it."""
    return select(func.unnest(Revision.file_sha256s))


def select_pending_document_ids() -> Select[UUID]:
    return select(func.unnest(PendingChange.document_ids))
