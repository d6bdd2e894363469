"""Content items and their children.

A child's primary key includes its parent's id, so that a client-made id can never
address a row of another item.
"""

from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, Numeric, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base

ParentId = Annotated[
    UUID, mapped_column(ForeignKey("content_items.id", ondelete="CASCADE"), primary_key=True)
]
Quantity = Annotated[float | None, mapped_column(Numeric(asdecimal=False))]


class DoseRow(Base):
    __tablename__ = "dose_rows"

    medication_id: Mapped[ParentId]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    index: Mapped[int]
    population: Mapped[str]
    route: Mapped[str]
    unit: Mapped[str]
    dose_per_kg: Mapped[Quantity]
    fixed_dose: Mapped[Quantity]
    range_upper_bound: Mapped[Quantity]
    min_dose: Mapped[Quantity]
    max_dose: Mapped[Quantity]
    concentration_per_ml: Mapped[Quantity]
    is_per_minute: Mapped[bool]
    min_weight_kg: Mapped[Quantity]
    max_weight_kg: Mapped[Quantity]
    min_age_months: Mapped[Quantity]
    max_age_months: Mapped[Quantity]
    indication: Mapped[str | None]
    note: Mapped[str | None]


class ProtocolMedLink(Base):
    __tablename__ = "protocol_med_links"
    __table_args__ = (
        # Deferred, because a save removes a dose row before it removes the links to it.
        ForeignKeyConstraint(
            ["medication_id", "dose_row_id"],
            ["dose_rows.medication_id", "dose_rows.id"],
            deferrable=True,
            initially="DEFERRED",
        ),
    )

    protocol_id: Mapped[ParentId]
    index: Mapped[int] = mapped_column(primary_key=True)
    medication_id: Mapped[UUID] = mapped_column(index=True)
    dose_row_id: Mapped[UUID]
    section_id: Mapped[UUID | None]
    note: Mapped[str]


class ProcedureStep(Base):
    __tablename__ = "procedure_steps"

    procedure_id: Mapped[ParentId]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    index: Mapped[int]
    text: Mapped[str]
    image_doc_id: Mapped[UUID | None]


class ChecklistItem(Base):
    __tablename__ = "checklist_items"

    checklist_id: Mapped[ParentId]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    index: Mapped[int]
    text: Mapped[str]


class ContentFileReference(Base):
    """A document that the live version of an item attaches or refers to."""

    __tablename__ = "content_file_references"

    content_item_id: Mapped[ParentId]
    index: Mapped[int] = mapped_column(primary_key=True)
    document_id: Mapped[UUID] = mapped_column(index=True)
    # "attachment", "range" or "image".
    kind: Mapped[str]


class ContentItem(Base):
    __tablename__ = "content_items"
    __table_args__ = (Index(None, "org_id", "admin_updated_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    type: Mapped[str]
    mode: Mapped[str]
    status: Mapped[str]
    title: Mapped[str]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    body: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The ContentSnapshot JSON of this row and its children, which spares /sync five joins.
    snapshot: Mapped[dict[str, Any]] = mapped_column(JSONB)
    removed_medication_links: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    version: Mapped[int]
    updated_at: Mapped[datetime]
    # Never before updated_at. It also advances with the pending change, which only admins see.
    admin_updated_at: Mapped[datetime]
    updated_by: Mapped[UUID]

    @property
    def is_published(self) -> bool:
        return self.status == "published"

    @property
    def has_dose_rows(self) -> bool:
        return bool(self.snapshot.get("doseRows"))
