"""The messages that the PDF subprocess prints, one JSON object a line."""

from typing import Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

UnsearchableReason = Literal["scanned", "garbled", "picture"]


class PdfModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


class OutlineEntry(PdfModel):
    title: str
    page: int
    depth: int


class UnsearchablePage(PdfModel):
    page: int
    reason: UnsearchableReason


class PageLine(PdfModel):
    """A line that may be a heading. `top_ratio` is 0 at the top of the page and 1 at its bottom."""

    text: str
    font_size: float
    top_ratio: float
    is_bold: bool


class PageLayout(PdfModel):
    body_font_size: float
    lines: list[PageLine]


class PdfSummary(PdfModel):
    page_count: int


class PdfText(PdfSummary):
    outline: list[OutlineEntry]
    page_texts: list[str]
    page_layouts: list[PageLayout]
    unsearchable_pages: list[UnsearchablePage]
