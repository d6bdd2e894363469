"""Finds where sections start from the headings of a manual's pages."""

import math
import re
import statistics
from collections import Counter, defaultdict
from dataclasses import replace

from app.documents.manuals.heading_text import normalize_title
from app.documents.manuals.headings import HEADER_ZONE_RATIO, LARGE_FONT_RATIO, Heading, ManualPages
from app.documents.manuals.section_start import SectionStart

CHAPTER_NUMBER = re.compile(r"^(?:section|chapter|part) (?:\d+|[IVX]+)\W+(?=\w)", re.I)
MIN_SECTION_COUNT = 3
MAX_MEAN_SECTION_PAGE_COUNT = 12
FONT_SIZE_TOLERANCE = 0.3
POSITION_TOLERANCE = 0.015
MAX_TITLE_FONT_RATIO = 4
MIN_SHRUNK_TITLE_RATIO = 0.7
MIN_DISPLAY_FONT_RATIO = 1.6


def find_starts_from_headings(pages: ManualPages) -> list[SectionStart]:
    headings = {
        page: heading for page in pages.page_numbers if (heading := pages.find_heading(page))
    }
    expected_count = max(MIN_SECTION_COUNT, pages.pdf.page_count / MAX_MEAN_SECTION_PAGE_COUNT)
    coded_headings = {heading.code: heading for heading in headings.values() if heading.code}
    if len(coded_headings) >= expected_count:
        styles = Counter(_get_style(heading) for heading in coded_headings.values())
        starts = _find_coded_starts(pages, headings, *styles.most_common(1)[0][0])
    else:
        starts = _find_uncoded_starts(pages, headings, expected_count)
    return _assign_categories(starts)


def _get_style(heading: Heading) -> tuple[float, float]:
    return heading.font_size, round(heading.top_ratio, 2)


def _find_coded_starts(
    pages: ManualPages, headings: dict[int, Heading], title_font_size: float, title_top: float
) -> list[SectionStart]:
    """Split a manual whose sections carry a code: a section ends where the code changes."""
    starts: list[SectionStart] = []
    for page, heading in headings.items():
        is_divider = heading.code is None and pages.is_nearly_empty(page)
        if heading.code is None:
            is_inside_section = bool(starts and starts[-1].code)
            # Inside a coded section, the titles' font in another position marks a subheading.
            needs_larger_font = (
                is_inside_section and abs(heading.top_ratio - title_top) > POSITION_TOLERANCE
            )
            margin = FONT_SIZE_TOLERANCE if needs_larger_font else -FONT_SIZE_TOLERANCE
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


def _find_title_font_size(pages: ManualPages, expected_count: float) -> float | None:
    """Return the largest font with enough different headings, preferring one that tops pages."""
    tops_by_font_size: defaultdict[float, dict[str, float]] = defaultdict(dict)
    for page in pages.page_numbers:
        for heading in pages.find_large_headings(page, LARGE_FONT_RATIO * pages.body_font_size):
            tops_by_font_size[heading.font_size].setdefault(heading.title, heading.top_ratio)
    ranking = [
        (statistics.quantiles(tops.values())[-1] <= HEADER_ZONE_RATIO, font_size)
        for font_size, tops in tops_by_font_size.items()
        if len(tops) >= expected_count
    ]
    return max(ranking)[1] if ranking else None


def _find_uncoded_starts(
    pages: ManualPages, headings: dict[int, Heading], expected_count: float
) -> list[SectionStart]:
    """Split wherever a new heading is set in the titles' font."""
    title_font_size = _find_title_font_size(pages, expected_count)
    starts: list[SectionStart] = []
    for page in pages.page_numbers:
        if pages.is_later_page_of_section(page):
            continue
        page_headings = _select_headings(pages, page, headings.get(page), title_font_size)
        for index, heading in enumerate(page_headings):
            if starts and normalize_title(heading.title) == normalize_title(starts[-1].title):
                continue
            is_divider = heading.font_size > (
                title_font_size or math.inf
            ) and pages.is_nearly_empty(page)
            is_mid_page = not is_divider and (
                index > 0 or pages.has_body_text_above(page, heading.top_ratio)
            )
            starts.append(
                SectionStart(
                    page,
                    heading.title,
                    heading.code,
                    is_mid_page=is_mid_page,
                    is_divider=is_divider,
                )
            )
    return starts


def _select_headings(
    pages: ManualPages, page: int, top_heading: Heading | None, title_font_size: float | None
) -> list[Heading]:
    if title_font_size is None:
        return [top_heading] if top_heading else []
    headings = pages.find_large_headings(page, title_font_size - FONT_SIZE_TOLERANCE)
    # A long display title is often shrunk to fit its box.
    is_shrunk_title = top_heading is not None and top_heading.font_size >= max(
        MIN_SHRUNK_TITLE_RATIO * title_font_size, MIN_DISPLAY_FONT_RATIO * pages.body_font_size
    )
    return [top_heading] if top_heading and is_shrunk_title and not headings else headings


def _assign_categories(starts: list[SectionStart]) -> list[SectionStart]:
    """File each section under the divider before it. The first page is the manual's cover."""
    category = None
    categorized_starts = []
    for start in starts:
        if start.is_divider and start.page > 1:
            category = CHAPTER_NUMBER.sub("", start.title)
        categorized_starts.append(replace(start, category=category))
    return categorized_starts
