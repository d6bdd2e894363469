"""Finds where sections start from the headings of a manual's pages."""

from collections import Counter, defaultdict
from dataclasses import replace

from app.documents.manuals.heading_text import normalize_title
from app.documents.manuals.headings import LARGE_FONT_RATIO, Heading, ManualPages
from app.documents.manuals.section_start import SectionStart

MIN_SECTION_COUNT = 3
MAX_MEAN_SECTION_PAGE_COUNT = 12
FONT_SIZE_TOLERANCE = 0.3
MAX_TITLE_FONT_RATIO = 4


def find_starts_from_headings(pages: ManualPages) -> list[SectionStart]:
    headings = {
        page: heading for page in pages.page_numbers if (heading := pages.find_heading(page))
    }
    expected_count = max(MIN_SECTION_COUNT, pages.pdf.page_count / MAX_MEAN_SECTION_PAGE_COUNT)
    coded_headings = {heading.code: heading for heading in headings.values() if heading.code}
    if len(coded_headings) >= expected_count:
        font_sizes = Counter(heading.font_size for heading in coded_headings.values())
        starts = _find_coded_starts(pages, headings, font_sizes.most_common(1)[0][0])
    else:
        starts = _find_uncoded_starts(pages, headings, expected_count)
    return _assign_categories(starts)


def _find_coded_starts(
    pages: ManualPages, headings: dict[int, Heading], title_font_size: float
) -> list[SectionStart]:
    """Split a manual whose sections carry a code: a section ends where the code changes."""
    starts: list[SectionStart] = []
    for page, heading in headings.items():
        is_divider = heading.code is None and pages.is_nearly_empty(page)
        if heading.code is None:
            # Inside a coded section, a heading in the titles' font is usually a subheading.
            is_inside_section = bool(starts and starts[-1].code)
            margin = FONT_SIZE_TOLERANCE if is_inside_section else -FONT_SIZE_TOLERANCE
            # A diagram's text is often scaled, and reported far larger than it is drawn.
            max_font_size = MAX_TITLE_FONT_RATIO * title_font_size
            if not title_font_size + margin <= heading.font_size <= max_font_size:
                continue
            if is_inside_section and not is_divider and _resumes(starts[-1], headings, page):
                continue
        if not _continues_section(starts, heading) and not pages.is_later_page_of_section(page):
            starts.append(SectionStart(page, heading.title, heading.code, is_divider=is_divider))
    return starts


def _resumes(start: SectionStart, headings: dict[int, Heading], page: int) -> bool:
    later_codes = (heading.code for later, heading in headings.items() if later > page)
    return next(filter(None, later_codes), None) == start.code


def _continues_section(starts: list[SectionStart], heading: Heading) -> bool:
    if not starts:
        return False
    key = normalize_title(heading.title)
    if heading.code is None:
        return key == normalize_title(starts[-1].title)
    # A code that comes back is a page with a header copied from an earlier section.
    return heading.code == starts[-1].code or any(
        start.code == heading.code
        and (
            normalize_title(start.title) == key or normalize_title(starts[-1].title).startswith(key)
        )
        for start in starts
    )


def _find_uncoded_starts(
    pages: ManualPages, headings: dict[int, Heading], expected_count: float
) -> list[SectionStart]:
    """Split at the largest font that is used for enough different headings."""
    large_font_size = LARGE_FONT_RATIO * pages.body_font_size
    titles_by_font_size: defaultdict[float, set[str]] = defaultdict(set)
    for page in pages.page_numbers:
        for heading in pages.find_large_headings(page, large_font_size):
            titles_by_font_size[heading.font_size].add(heading.title)
    title_font_size = max(
        (size for size, titles in titles_by_font_size.items() if len(titles) >= expected_count),
        default=None,
    )

    starts: list[SectionStart] = []
    for page in pages.page_numbers:
        if pages.is_later_page_of_section(page):
            continue
        if title_font_size is None:
            page_headings = [headings[page]] if page in headings else []
        else:
            page_headings = pages.find_large_headings(page, title_font_size - FONT_SIZE_TOLERANCE)
        for index, heading in enumerate(page_headings):
            if starts and normalize_title(heading.title) == normalize_title(starts[-1].title):
                continue
            is_divider = pages.is_nearly_empty(page) and heading.font_size > (
                title_font_size or float("inf")
            )
            is_mid_page = index > 0 or pages.has_body_text_above(page, heading.top_ratio)
            starts.append(
                SectionStart(
                    page,
                    heading.title,
                    heading.code,
                    is_mid_page=is_mid_page and not is_divider,
                    is_divider=is_divider,
                )
            )
    return starts


def _assign_categories(starts: list[SectionStart]) -> list[SectionStart]:
    """File each section under the divider before it. The first page is the manual's cover."""
    category = None
    categorized_starts = []
    for start in starts:
        if start.is_divider and start.page > 1:
            category = start.title
        categorized_starts.append(replace(start, category=category))
    return categorized_starts
