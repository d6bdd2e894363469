from sqlalchemy import delete, exists, select

from app.database import SessionFactory
from app.documents.extraction import extract_pending_files
from app.documents.models import Document, StoredFile
from app.organizations.models import Organization
from app.revisions.files import select_retained_sha256s
from app.scheduler import Job


async def delete_unused_files(session_factory: SessionFactory) -> None:
    """Delete the stored files, with their chunks, that no document or revision names."""
    is_unused = ~exists().where(
        Document.org_id == StoredFile.org_id, Document.sha256 == StoredFile.sha256
    ) & StoredFile.sha256.not_in(select_retained_sha256s())
    async with session_factory() as session:
        org_ids = (
            await session.scalars(select(StoredFile.org_id).where(is_unused).distinct())
        ).all()

    for org_id in org_ids:
        async with session_factory.begin() as session:
            # The lock of `begin_change`, so that no upload starts to use a file meanwhile.
            await session.get(Organization, org_id, with_for_update={"key_share": True})
            await session.execute(delete(StoredFile).where(StoredFile.org_id == org_id, is_unused))


JOBS = [
    Job(extract_pending_files, interval_seconds=15),
    Job(delete_unused_files, interval_seconds=3600),
]
