"""Finds the pages of a new edition that correspond to page ranges of the current one."""

import re
from collections import Counter, defaultdict

from app.documents.manuals.heading_text import PAGE_COUNTER, normalize_title
from app.documents.manuals.proposal import propose_ranges
from app.documents.manuals.schemas import PageRange, ProposedRange
from app.documents.pdf.results import PdfText

SHINGLE_WORD_COUNT = 3
# A phrase on more pages than this is a header or boilerplate.
MAX_SHINGLE_PAGE_COUNT = 8
MIN_SHARED_SHINGLE_RATIO = 0.5


class EditionMatcher:
    def __init__(self, current: PdfText, replacement: PdfText) -> None:
        self.current = current
        self.replacement = replacement
        self.current_sections = propose_ranges(current, "").ranges
        self.replacement_sections = propose_ranges(replacement, "").ranges
        self.pages_by_shingle: defaultdict[int, list[int]] = defaultdict(list)
        for page, text in enumerate(replacement.page_texts, start=1):
            for shingle in _build_shingles(text):
                self.pages_by_shingle[shingle].append(page)

    def match_range(self, pages: PageRange) -> PageRange | None:
        return self._match_by_heading(pages) or self._match_by_text(pages)

    def is_text_identical(self, pages: PageRange, matched: PageRange) -> bool:
        """Return False too when a page has no text to compare, such as a scanned one."""
        texts = _get_comparable_texts(self.current, pages)
        return texts is not None and texts == _get_comparable_texts(self.replacement, matched)

    def _match_by_heading(self, pages: PageRange) -> PageRange | None:
        """Follow whole sections, so that the range grows with a section that gained pages."""
        first = self._find_section(
            [entry for entry in self.current_sections if entry.first_page == pages.first_page],
            pages,
        )
        last = self._find_section(
            [entry for entry in self.current_sections if entry.last_page == pages.last_page], pages
        )
        if first is None or last is None or last.last_page < first.first_page:
            return None
        return PageRange(first_page=first.first_page, last_page=last.last_page)

    def _find_section(
        self, sections: list[ProposedRange], pages: PageRange
    ) -> ProposedRange | None:
        keys = [
            _build_section_key(section)
            for section in sections
            if pages.first_page <= section.first_page and section.last_page <= pages.last_page
        ]
        matches = [
            entry for entry in self.replacement_sections if _build_section_key(entry) in keys
        ]
        return matches[0] if len(keys) == len(matches) == 1 else None

    def _match_by_text(self, pages: PageRange) -> PageRange | None:
        first_page = self._match_page(pages.first_page)
        if first_page is None:
            return None
        last_page = self._match_page(pages.last_page) or 0
        page_span = pages.last_page - pages.first_page
        if not first_page <= last_page <= first_page + 2 * page_span + 1:
            last_page = min(first_page + page_span, self.replacement.page_count)
        return PageRange(first_page=first_page, last_page=last_page)

    def _match_page(self, page: int) -> int | None:
        if page > len(self.current.page_texts):
            return None
        page_lists = [
            pages
            for shingle in _build_shingles(self.current.page_texts[page - 1])
            if len(pages := self.pages_by_shingle.get(shingle, [])) <= MAX_SHINGLE_PAGE_COUNT
        ]
        ranking = Counter(match for pages in page_lists for match in pages).most_common(2)
        # A tie, as between an adult and a pediatric copy of one page, is for the admin to settle.
        if not ranking or (len(ranking) > 1 and ranking[0][1] == ranking[1][1]):
            return None
        best_page, shared_count = ranking[0]
        return best_page if shared_count >= MIN_SHARED_SHINGLE_RATIO * len(page_lists) else None


def _build_section_key(section: ProposedRange) -> tuple[str, str | None]:
    return normalize_title(section.title), section.reference_code


def _build_shingles(text: str) -> set[int]:
    words = re.findall(r"\w+", PAGE_COUNTER.sub("", text).casefold())
    start_indexes = range(len(words) - SHINGLE_WORD_COUNT + 1)
    return {hash(tuple(words[index : index + SHINGLE_WORD_COUNT])) for index in start_indexes}


def _get_comparable_texts(pdf: PdfText, pages: PageRange) -> list[list[str]] | None:
    texts = pdf.page_texts[pages.first_page - 1 : pages.last_page]
    if not texts or any(
        pages.first_page <= entry.page <= pages.last_page for entry in pdf.unsearchable_pages
    ):
        return None
    return [PAGE_COUNTER.sub("", text).split() for text in texts]
