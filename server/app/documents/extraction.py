"""Extracts the text of stored PDFs. A lease in the database lets any worker resume the job."""

import asyncio
import logging
from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Any

from sqlalchemy import Update, func, select, update

from app.database import SessionFactory
from app.documents.limits import EXTRACTION_TIMEOUT_SECONDS, FileRejectedError
from app.documents.models import Document, StoredFile, TextStatus
from app.documents.storage import read_chunks
from app.documents.worker_client import WorkerCrashedError, run_worker
from app.organizations.changes import begin_change

LEASE_DURATION = timedelta(seconds=30)
LEASE_RENEWAL_SECONDS = 1
MAX_ATTEMPT_COUNT = 5
MAX_CONCURRENT_EXTRACTION_COUNT = 2

extraction_semaphore = asyncio.Semaphore(MAX_CONCURRENT_EXTRACTION_COUNT)
logger = logging.getLogger(__name__)


async def extract_pending_files(session_factory: SessionFactory) -> None:
    """Extract files until none is unclaimed. Runs after each upload, and on a schedule."""
    if extraction_semaphore.locked():
        return
    async with extraction_semaphore:
        while file := await claim_pending_file(session_factory):
            try:
                await extract_file(session_factory, file)
            except WorkerCrashedError as error:
                logger.warning("Extraction of %s will be retried: %s", file.sha256, error)


async def claim_pending_file(session_factory: SessionFactory) -> StoredFile | None:
    async with session_factory.begin() as session:
        file = await session.scalar(
            select(StoredFile)
            .where(
                StoredFile.text_status == TextStatus.PENDING,
                StoredFile.lease_expires_at.is_(None) | (StoredFile.lease_expires_at < func.now()),
            )
            .order_by(StoredFile.page_count)
            .limit(1)
            .with_for_update(skip_locked=True, key_share=True)
        )
        if file is not None:
            file.extraction_attempt_count += 1
            file.extracted_page_count = 0
            file.lease_expires_at = func.now() + LEASE_DURATION
        return file


async def extract_file(session_factory: SessionFactory, file: StoredFile) -> None:
    try:
        if file.extraction_attempt_count > MAX_ATTEMPT_COUNT:
            raise FileRejectedError("interrupted", f"{MAX_ATTEMPT_COUNT} attempts did not finish")
        result = await run_extraction(session_factory, file)
        values = {
            "text_status": TextStatus.READY,
            "extracted_page_count": result["pageCount"],
            "outline": result["outline"],
            "page_texts": result["pageTexts"],
            "page_layouts": result["pageLayouts"],
            "unsearchable_pages": result["unsearchablePages"],
        }
    except FileRejectedError as error:
        logger.warning("Extraction of %s failed: %s", file.sha256, error)
        values = {"text_status": TextStatus.FAILED, "text_failure_reason": error.code}
    await finish_extraction(session_factory, file, values)


async def run_extraction(session_factory: SessionFactory, file: StoredFile) -> dict[str, Any]:
    def record_progress(page_count: int) -> None:
        file.extracted_page_count = page_count

    with NamedTemporaryFile() as copy:
        async for chunk in read_chunks(session_factory, file):
            copy.write(chunk)
        copy.flush()
        worker_task = asyncio.create_task(
            run_worker("extract", Path(copy.name), EXTRACTION_TIMEOUT_SECONDS, record_progress)
        )
        try:
            while not (await asyncio.wait([worker_task], timeout=LEASE_RENEWAL_SECONDS))[0]:
                await renew_lease(session_factory, file)
            return worker_task.result()
        finally:
            worker_task.cancel()


def update_claimed_file(file: StoredFile) -> Update:
    """Match `file` only while no other worker has claimed it since."""
    return update(StoredFile).where(
        StoredFile.org_id == file.org_id,
        StoredFile.sha256 == file.sha256,
        StoredFile.extraction_attempt_count == file.extraction_attempt_count,
    )


async def renew_lease(session_factory: SessionFactory, file: StoredFile) -> None:
    async with session_factory.begin() as session:
        await session.execute(
            update_claimed_file(file).values(
                extracted_page_count=file.extracted_page_count,
                lease_expires_at=func.now() + LEASE_DURATION,
            )
        )


async def finish_extraction(
    session_factory: SessionFactory, file: StoredFile, values: Mapping[str, object]
) -> None:
    """Store the result as a synced write. Versions stay, so that an open form still saves."""
    async with session_factory.begin() as session:
        changed_at = await begin_change(session, file.org_id)
        await session.execute(update_claimed_file(file).values(lease_expires_at=None, **values))
        await session.execute(
            update(Document)
            .where(Document.org_id == file.org_id, Document.sha256 == file.sha256)
            .values(updated_at=changed_at, text_changed_at=changed_at)
        )
