"""Stores file bytes in PostgreSQL and reads them back, one chunk in memory at a time."""

import asyncio
import math
from collections.abc import AsyncIterator
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

import anyio
from sqlalchemy import bindparam, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import SessionFactory
from app.documents.models import PDF_MEDIA_TYPE, FileChunk, StoredFile, TextStatus

CHUNK_BYTES = 256 * 1024
MAX_CONCURRENT_READ_COUNT = 3

# The pool is not fair: a download that returns a connection can take it again ahead of a waiting
# request. This semaphore is first in, first out, and leaves the rest of the pool to other requests.
read_semaphore = asyncio.Semaphore(MAX_CONCURRENT_READ_COUNT)

CHUNK_QUERY = select(FileChunk.data).where(
    FileChunk.org_id == bindparam("org_id"),
    FileChunk.sha256 == bindparam("sha256"),
    FileChunk.index == bindparam("index"),
)


@dataclass(frozen=True)
class CheckedFile:
    """An upload that the subprocess has opened."""

    name: str
    path: Path
    sha256: str
    media_type: str
    page_count: int


async def store_file(session: AsyncSession, org_id: UUID, upload: CheckedFile) -> StoredFile:
    """Store `upload` unless the organization has its bytes. The caller holds the change lock."""
    file = await session.get(StoredFile, (org_id, upload.sha256))
    if file is not None:
        return file

    path = anyio.Path(upload.path)
    file = StoredFile(
        org_id=org_id,
        sha256=upload.sha256,
        media_type=upload.media_type,
        size_bytes=(await path.stat()).st_size,
        page_count=upload.page_count,
        text_status=TextStatus.PENDING if upload.media_type == PDF_MEDIA_TYPE else TextStatus.READY,
    )
    session.add(file)
    await session.flush()
    async with await path.open("rb") as source:
        for index in range(count_chunks(file)):
            data = await source.read(CHUNK_BYTES)
            await session.execute(
                insert(FileChunk).values(org_id=org_id, sha256=file.sha256, index=index, data=data)
            )
    return file


async def read_chunks(session_factory: SessionFactory, file: StoredFile) -> AsyncIterator[bytes]:
    """Yield the bytes of `file`, holding no connection while the consumer handles a chunk."""
    for index in range(count_chunks(file)):
        parameters = {"org_id": file.org_id, "sha256": file.sha256, "index": index}
        # A client that disconnects cancels the stream; a cancelled query would cost the connection.
        with anyio.CancelScope(shield=True):
            async with read_semaphore, session_factory() as session:
                data = (await session.execute(CHUNK_QUERY, parameters)).scalar_one()
        yield data


def count_chunks(file: StoredFile) -> int:
    return math.ceil(file.size_bytes / CHUNK_BYTES)
