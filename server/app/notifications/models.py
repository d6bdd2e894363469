from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.database import Base
from app.organizations.models import Member


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "org_id", "sent_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    title: Mapped[str]
    body: Mapped[str]
    # No foreign key: the id outlives its item, so that a tap can say "Item removed".
    target_item_id: Mapped[UUID | None]
    # The change timestamp, which /sync compares with its cursor.
    sent_at: Mapped[datetime]
    sent_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    # NULL addresses the whole organization.
    recipient_user_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))

    sender: Mapped[Member | None] = relationship(lazy="joined")

    @property
    def sent_by_name(self) -> str | None:
        return self.sender.display_name if self.sender else None


class PushToken(Base):
    """A device's token. It is deleted with its sign-in, so sign-out drops it."""

    __tablename__ = "push_tokens"

    sign_in_id: Mapped[UUID] = mapped_column(
        ForeignKey("sign_ins.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token: Mapped[str]
    platform: Mapped[str]
    updated_at: Mapped[datetime]
