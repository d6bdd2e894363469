from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.database import Base


class MemberRole(StrEnum):
    ADMIN = "admin"
    MEMBER = "member"


class MemberStatus(StrEnum):
    ACTIVE = "active"
    REMOVED = "removed"


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    invite_code: Mapped[str] = mapped_column(unique=True)
    # The camelCase JSON of OrganizationSettings; absent keys have their defaults.
    settings: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The timestamp of the latest change, and the cursor that /sync returns.
    changed_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Member(Base):
    """A membership. The row outlives removal and account deletion, because records cite it."""

    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("user_id", "org_id"),
        Index(
            "uq_members_active_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
        CheckConstraint("role IN ('admin', 'member')", name="role"),
        CheckConstraint("status IN ('active', 'removed')", name="status"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), index=True
    )
    # No foreign key: deleting an account anonymizes this row instead of deleting it.
    user_id: Mapped[UUID]
    role: Mapped[str] = mapped_column(Text)
    status: Mapped[str] = mapped_column(Text)
    display_name: Mapped[str]
    email: Mapped[str]
    joined_at: Mapped[datetime]
    # Set at join and at each role change. An older sync cursor forces a full sync.
    access_changed_at: Mapped[datetime]
    last_synced_at: Mapped[datetime | None]

    organization: Mapped[Organization] = relationship(lazy="raise")

    @property
    def is_admin(self) -> bool:
        return self.role == MemberRole.ADMIN


class Change(Base):
    """The change log. A sync cursor that is absent from it belongs to another database history."""

    __tablename__ = "changes"

    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    changed_at: Mapped[datetime] = mapped_column(primary_key=True)


class Tombstone(Base):
    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "org_id", "deleted_at"),)

    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    deleted_at: Mapped[datetime]
