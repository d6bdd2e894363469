"""Proposes the titled page ranges of a manual. Every page is in at least one range."""

import re

from app.documents.manuals.from_headings import find_starts_from_headings
from app.documents.manuals.from_outline import find_starts_from_outline
from app.documents.manuals.headings import ManualPages
from app.documents.manuals.schemas import ProposedRange, SplitProposal
from app.documents.manuals.section_start import SectionStart
from app.documents.pdf.results import PdfText
from app.schemas import MAX_TITLE_LENGTH

FRONT_MATTER_TITLE = "Opening pages"
MAX_FRONT_MATTER_PAGE_COUNT = 8
CONTENTS_TITLE = re.compile(r"(?:table of )?contents", re.I)
SKIPPED_TITLE = re.compile(
    r"(?:table of )?contents|index|reserved|(?:.* left )?blank\W*|cover(?: page)?", re.I
)
PEDIATRIC = re.compile(r"\b(?:pa?ediatrics?|peds)\b", re.I)
ADULT = re.compile(r"\badults?\b", re.I)


def propose_ranges(pdf: PdfText, document_title: str) -> SplitProposal:
    pages = ManualPages(pdf)
    outline_starts = find_starts_from_outline(pages)
    starts = outline_starts or find_starts_from_headings(pages)
    if not starts:
        whole = ProposedRange(title=document_title, first_page=1, last_page=pdf.page_count)
        return SplitProposal(source="none", ranges=[whole])

    starts = _drop_front_matter(pages, starts)
    if starts[0].page > 1:
        starts = [SectionStart(1, FRONT_MATTER_TITLE, is_divider=True), *starts]
    ranges = []
    for start, following in zip(starts, [*starts[1:], None], strict=True):
        last_page = pdf.page_count
        if following:
            last_page = max(start.page, following.page - (0 if following.is_mid_page else 1))
        is_title_page = start.is_divider and (
            start.title == FRONT_MATTER_TITLE
            or all(pages.is_nearly_empty(page) for page in range(start.page, last_page + 1))
        )
        ranges.append(
            ProposedRange(
                title=_qualify_title(pages, start)[:MAX_TITLE_LENGTH],
                reference_code=start.code,
                category=start.category,
                first_page=start.page,
                last_page=last_page,
                is_skipped=is_title_page or bool(SKIPPED_TITLE.fullmatch(start.title)),
            )
        )
    return SplitProposal(source="outline" if outline_starts else "headings", ranges=ranges)


def _drop_front_matter(pages: ManualPages, starts: list[SectionStart]) -> list[SectionStart]:
    """Drop the cover and the letters that come before an early table of contents."""
    for page in pages.page_numbers[:MAX_FRONT_MATTER_PAGE_COUNT]:
        if any(CONTENTS_TITLE.fullmatch(line.text.title) for line in pages.get_header_lines(page)):
            has_codes_before = any(start.code and start.page < page for start in starts)
            later_starts = [start for start in starts if start.page > page]
            return later_starts if later_starts and not has_codes_before else starts
    return starts


def _qualify_title(pages: ManualPages, start: SectionStart) -> str:
    """Mark a pediatric section, whose title is often the same as that of the adult one."""
    # Below the title, "Pediatric" heads one column of a protocol for all ages.
    heading = pages.find_heading(start.page)
    headers = [
        line
        for line in pages.get_header_lines(start.page)
        if heading and line.layout.top_ratio < heading.top_ratio and pages.is_repeated(line)
    ]
    context = " ".join([start.category or "", *(line.text.title for line in headers)])
    is_pediatric = PEDIATRIC.search(context) and not ADULT.search(f"{context} {start.title}")
    if (
        is_pediatric
        and not PEDIATRIC.search(start.title)
        and not SKIPPED_TITLE.fullmatch(start.title)
    ):
        return f"{start.title} (Pediatric)"
    return start.title
