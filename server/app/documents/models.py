from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.database import Base

PDF_MEDIA_TYPE = "application/pdf"


class TextStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class StoredFile(Base):
    """Immutable bytes and the text extracted from them. Documents and revisions name its sha256."""

    __tablename__ = "stored_files"
    __table_args__ = (Index(None, "text_status", postgresql_where=text("text_status = 'pending'")),)

    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    sha256: Mapped[str] = mapped_column(primary_key=True)
    media_type: Mapped[str]
    size_bytes: Mapped[int]
    page_count: Mapped[int]

    text_status: Mapped[str]
    text_failure_reason: Mapped[str | None]
    outline: Mapped[list[Any]] = mapped_column(JSONB, default=list)
    unsearchable_pages: Mapped[list[Any]] = mapped_column(JSONB, default=list)
    page_texts: Mapped[list[str]] = mapped_column(JSONB, default=list, deferred_raiseload=True)
    page_layouts: Mapped[list[Any]] = mapped_column(JSONB, default=list, deferred_raiseload=True)

    extracted_page_count: Mapped[int] = mapped_column(default=0)
    extraction_attempt_count: Mapped[int] = mapped_column(default=0)
    # The worker that extracts the file renews this lease; once it expires, any worker may retry.
    lease_expires_at: Mapped[datetime | None]


class FileChunk(Base):
    __tablename__ = "file_chunks"
    __table_args__ = (
        ForeignKeyConstraint(
            ["org_id", "sha256"], ["stored_files.org_id", "stored_files.sha256"], ondelete="CASCADE"
        ),
    )

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    sha256: Mapped[str] = mapped_column(primary_key=True)
    index: Mapped[int] = mapped_column(primary_key=True)
    data: Mapped[bytes]


class Document(Base):
    """A PDF or an image. Replacing the file changes `sha256` and keeps `id`, and so the pins."""

    __tablename__ = "documents"
    __table_args__ = (
        ForeignKeyConstraint(
            ["org_id", "sha256"], ["stored_files.org_id", "stored_files.sha256"], ondelete="CASCADE"
        ),
        Index(None, "org_id", "updated_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID]
    sha256: Mapped[str]
    file_name: Mapped[str]
    title: Mapped[str]
    mode: Mapped[str]
    status: Mapped[str]
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]
    # Set on a new edition of a split manual while it waits for the review of its page ranges.
    replaces_document_id: Mapped[UUID | None] = mapped_column(index=True)

    # `refresh_visibility` derives these three from `status` and the items' file references.
    content_item_id: Mapped[UUID | None]
    is_visible_to_members: Mapped[bool] = mapped_column(default=False)
    visibility_changed_at: Mapped[datetime | None]
    # A sync resends the page texts only when this is after its cursor.
    text_changed_at: Mapped[datetime]

    file: Mapped[StoredFile] = relationship(lazy="joined", innerjoin=True)

    @property
    def media_type(self) -> str:
        return self.file.media_type

    @property
    def page_count(self) -> int:
        return self.file.page_count

    @property
    def size_bytes(self) -> int:
        return self.file.size_bytes
