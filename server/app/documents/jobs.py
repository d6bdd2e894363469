from datetime import timedelta

from sqlalchemy import Text, any_, cast, delete, exists, func, select

from app.content.models import ContentFileReference
from app.database import SessionFactory
from app.documents.extraction import extract_pending_files
from app.documents.models import PDF_MEDIA_TYPE, Document, StoredFile
from app.organizations.changes import begin_change, record_deletions
from app.organizations.models import Organization
from app.revisions.models import PendingChange, Revision
from app.scheduler import Job

# Long enough for the form that uploaded an image to be saved.
UNUSED_IMAGE_RETENTION = timedelta(days=7)


async def delete_unused_images(session_factory: SessionFactory) -> None:
    """Delete the images that no item or pending change shows; no screen lists them."""
    is_unused = (
        Document.file.has(StoredFile.media_type != PDF_MEDIA_TYPE)
        & (Document.updated_at < func.now() - UNUSED_IMAGE_RETENTION)
        & ~exists().where(ContentFileReference.document_id == Document.id)
        & ~exists().where(
            PendingChange.org_id == Document.org_id,
            cast(PendingChange.snapshot, Text).contains(cast(Document.id, Text)),
        )
    )
    async with session_factory() as session:
        org_ids = (await session.scalars(select(Document.org_id).where(is_unused).distinct())).all()

    for org_id in org_ids:
        async with session_factory.begin() as session:
            changed_at = await begin_change(session, org_id)
            deleted_ids = await session.scalars(
                delete(Document).where(Document.org_id == org_id, is_unused).returning(Document.id)
            )
            await record_deletions(session, org_id, deleted_ids.all(), changed_at)


async def delete_unused_files(session_factory: SessionFactory) -> None:
    """Delete the stored files, with their chunks, that no document or revision names."""
    is_unused = ~exists().where(
        Document.org_id == StoredFile.org_id, Document.sha256 == StoredFile.sha256
    ) & ~exists().where(
        Revision.org_id == StoredFile.org_id, StoredFile.sha256 == any_(Revision.file_sha256s)
    )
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
    Job(delete_unused_images, interval_seconds=3600),
    Job(delete_unused_files, interval_seconds=3600),
]
