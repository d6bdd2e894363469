"""What the file clean-up must keep for history."""


from sqlalchemy import Select, func, select

from app.revisions.models import Revision


def select_retained_sha256s() -> Select[str]:
    """Select the sha256 of every file in a revision. Filter by `Revision.org_id` to scope it."""
    return select(func.unnest(Revision.file_sha256s))
