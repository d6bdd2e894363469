from typing import Literal
from uuid import UUID

from pydantic import Field

from app.content.schemas import Label, PositiveInteger, Sha256
from app.documents.limits import MAX_PAGE_COUNT
from app.schemas import ApiModel, ResponseModel, Title


class ProposedRange(ResponseModel):
    title: str
    reference_code: str | None = None
    category: str | None = None
    first_page: int
    last_page: int
    is_skipped: bool = Field(default=False, description="A cover, divider or blank page.")


class SplitProposal(ResponseModel):
    source: Literal["outline", "headings", "none"]
    ranges: list[ProposedRange]


class PageRange(ApiModel):
    first_page: PositiveInteger
    last_page: PositiveInteger


class TitledRange(PageRange):
    title: Title
    reference_code: Label | None = None
    category: Label | None = None


class SplitRequest(ApiModel):
    sha256: Sha256 = Field(description="The file whose pages the admin reviewed.")
    type: Literal["protocol", "sop"]
    ranges: list[TitledRange] = Field(min_length=1, max_length=MAX_PAGE_COUNT)


class SplitResult(ResponseModel):
    created_item_ids: list[UUID]
    existing_count: int = Field(description="Ranges that an item with that title already has.")


class RangeMatch(ResponseModel):
    content_item_id: UUID
    range_index: int
    title: str
    reference_code: str | None
    current_pages: PageRange
    proposed_pages: PageRange | None
    is_text_identical: bool


class ReplacementProposal(ResponseModel):
    ranges: list[RangeMatch]


class ReviewedRange(ApiModel):
    content_item_id: UUID
    range_index: int
    current_pages: PageRange
    pages: PageRange | None = Field(description="Null when the new file no longer has the section.")


class ReplacementRequest(ApiModel):
    version: PositiveInteger = Field(description="The version of the document that is replaced.")
    ranges: list[ReviewedRange] = Field(max_length=2 * MAX_PAGE_COUNT)
