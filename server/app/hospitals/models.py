from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class Hospital(Base):
    __tablename__ = "hospitals"
    __table_args__ = (Index(None, "org_id", "updated_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    name: Mapped[str]
    phones: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    lat: Mapped[float | None] = mapped_column(Numeric(asdecimal=False))
    lng: Mapped[float | None] = mapped_column(Numeric(asdecimal=False))
    address_text: Mapped[str]
    capabilities: Mapped[list[str]] = mapped_column(ARRAY(Text))
    door_codes: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    notes: Mapped[str]
    version: Mapped[int]
    updated_at: Mapped[datetime]
