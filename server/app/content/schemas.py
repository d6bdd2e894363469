"""The editable fields of a content item. `validation.py` holds the cross-field rules."""

from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import ConfigDict, Field, StringConstraints

from app.schemas import ApiModel, Timestamp, Title

ContentType = Literal["protocol", "medication", "procedure", "checklist", "equipment", "sop"]
Mode = Literal["medical", "operations"]
PublicationStatus = Literal["draft", "published"]
DoseUnit = Literal["mg", "mcg", "g", "mEq", "units", "mL", "J"]

MAX_INTEGER = 2**31 - 1
MAX_ATTACHMENT_COUNT = 100

Label = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]
Paragraph = Annotated[str, StringConstraints(strip_whitespace=True, max_length=5000)]
RequiredParagraph = Annotated[Paragraph, StringConstraints(min_length=1)]
Sha256 = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
PositiveInteger = Annotated[int, Field(strict=True, ge=1, le=MAX_INTEGER)]
DoseAmount = Annotated[float, Field(strict=True, gt=0, le=10_000_000)]
WeightKg = Annotated[float, Field(strict=True, ge=0, le=300)]
AgeMonths = Annotated[float, Field(strict=True, ge=0, le=1440)]


class DoseRowFields(ApiModel):
    # An ignored key such as "maxDoseMg" would publish the dose without its limit.
    model_config = ConfigDict(extra="forbid")

    id: UUID = Field(default_factory=uuid4)
    population: Literal["adult", "pediatric"]
    route: Title
    unit: DoseUnit = "mg"
    dose_per_kg: DoseAmount | None = None
    fixed_dose: DoseAmount | None = None
    range_upper_bound: DoseAmount | None = None
    min_dose: DoseAmount | None = None
    max_dose: DoseAmount | None = None
    concentration_per_ml: DoseAmount | None = None
    is_per_minute: bool = Field(default=False, strict=True)
    min_weight_kg: WeightKg | None = None
    max_weight_kg: WeightKg | None = None
    min_age_months: AgeMonths | None = None
    max_age_months: AgeMonths | None = None
    indication: Label | None = ""
    note: Paragraph | None = ""


class MedicationLinkFields(ApiModel):
    medication_id: UUID
    dose_row_id: UUID
    section_id: UUID | None = None
    note: Paragraph = ""


class RemovedMedicationLink(ApiModel):
    """Marks where a protocol linked a dose that has been deleted since its last save."""

    medication_title: str | None
    section_id: UUID | None
    note: str


class StepFields(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    text: RequiredParagraph
    image_doc_id: UUID | None = None


class ChecklistItemFields(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    text: RequiredParagraph


class Section(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    heading: Label = ""
    markdown: str = Field(default="", max_length=200_000)
    provider_level: Label | None = None
    image_doc_id: UUID | None = None


class DocumentRange(ApiModel):
    document_id: UUID
    sha256: Sha256
    first_page: PositiveInteger
    last_page: PositiveInteger


class ContentBody(ApiModel):
    sections: list[Section] = Field(default_factory=list, max_length=200)
    category: Label | None = None
    reference_code: Label | None = None
    document_ranges: list[DocumentRange] = Field(default_factory=list, max_length=100)
    drug_class: Label | None = None
    indications: list[RequiredParagraph] = Field(default_factory=list, max_length=100)
    contraindications: list[RequiredParagraph] = Field(default_factory=list, max_length=100)
    format: Literal["sequential", "standard", "reference"] | None = None


class ContentSnapshot(ApiModel):
    """Every editable field of an item, with its children in display order."""

    type: ContentType
    mode: Mode
    status: PublicationStatus = "draft"
    title: Title
    tags: list[Title] = Field(default_factory=list, max_length=100)
    body: ContentBody = Field(default_factory=ContentBody)
    dose_rows: list[DoseRowFields] = Field(default_factory=list, max_length=200)
    medication_links: list[MedicationLinkFields] = Field(default_factory=list, max_length=500)
    steps: list[StepFields] = Field(default_factory=list, max_length=500)
    checklist_items: list[ChecklistItemFields] = Field(default_factory=list, max_length=2000)
    document_ids: list[UUID] = Field(
        default_factory=list,
        max_length=MAX_ATTACHMENT_COUNT,
        description="Attached PDFs. An update that omits this keeps the current attachments.",
    )


class Publication(ApiModel):
    """Applies when the saved version is published; ignored for a draft."""

    change_note: Paragraph = ""
    requires_acknowledgement: bool = False
    notify_members: bool = False


class ContentCreate(ContentSnapshot):
    id: UUID = Field(default_factory=uuid4)
    publication: Publication | None = None


class ContentUpdate(ContentSnapshot):
    version: PositiveInteger
    publication: Publication | None = None
    replaces_saved_at: Timestamp | None = Field(
        default=None, description="savedAt of the pending change that this save supersedes."
    )
