from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class Pin(Base):
    __tablename__ = "pins"
    __table_args__ = (
        Index(
            "uq_pins_target",
            *("org_id", "target_id", "user_id", "mode", "target_type"),
            unique=True,
            postgresql_where=text("NOT is_deleted"),
        ),
        Index(None, "user_id", "updated_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    mode: Mapped[str]
    target_type: Mapped[str]
    # A UUID, or the name of a tool.
    target_id: Mapped[str]
    position: Mapped[int]
    # A pin is its own tombstone. Members choose pin ids, so a pin must not be able to
    # overwrite the shared tombstone of another record.
    is_deleted: Mapped[bool]
    updated_at: Mapped[datetime]
