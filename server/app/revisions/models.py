from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, select
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column

from app.database import Base
from app.organizations.models import Member


def define_author_name(author_id: Mapped[UUID]) -> Mapped[str]:
    # Not a stored copy, because deleting an account anonymizes its member row.
    query = select(Member.display_name).where(Member.id == author_id)
    return column_property(query.correlate_except(Member).scalar_subquery())


class Revision(Base):
    """A published version of an item. Only `ended_at` changes after it is written."""

    __tablename__ = "revisions"

    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    # No foreign key: history outlives the item.
    content_item_id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    previous_version: Mapped[int | None]
    snapshot: Mapped[dict[str, Any]] = mapped_column(JSONB)
    file_sha256s: Mapped[list[str]] = mapped_column(ARRAY(Text))
    note: Mapped[str]
    requires_acknowledgement: Mapped[bool]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    author_name: Mapped[str] = define_author_name(author_id)
    published_at: Mapped[datetime]
    # When the version was superseded, unpublished or deleted.
    ended_at: Mapped[datetime | None]


class PendingChange(Base):
    __tablename__ = "pending_changes"
    __table_args__ = (Index(None, "status", "effective_at"),)

    content_item_id: Mapped[UUID] = mapped_column(
        ForeignKey("content_items.id", ondelete="CASCADE"), primary_key=True
    )
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    snapshot: Mapped[dict[str, Any]] = mapped_column(JSONB)
    publication: Mapped[dict[str, Any]] = mapped_column(JSONB)
    base_version: Mapped[int]
    status: Mapped[str]
    hold_reason: Mapped[str | None]
    effective_at: Mapped[datetime | None]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    author_name: Mapped[str] = define_author_name(author_id)
    saved_at: Mapped[datetime]


class Acknowledgement(Base):
    __tablename__ = "acknowledgements"
    __table_args__ = (
        UniqueConstraint("org_id", "content_item_id", "member_id", "version"),
        Index(None, "member_id", "acknowledged_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    content_item_id: Mapped[UUID]
    version: Mapped[int]
    acknowledged_at: Mapped[datetime]
