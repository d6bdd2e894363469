"""Finds the heading of each page, ignoring the headers that repeat through a manual."""

import re
from collections import Counter, defaultdict
from dataclasses import dataclass, replace
from itertools import pairwise

from app.documents.manuals.heading_text import (
    PAGE_COUNTER,
    HeadingText,
    normalize_title,
    parse_heading,
)
from app.documents.pdf.results import PageLayout, PageLine, PdfText

HEADER_ZONE_RATIO = 0.2
FOOTER_ZONE_RATIO = 0.9
LARGE_FONT_RATIO = 1.08
MAX_LINE_SPACING_RATIO = 0.032
MAX_TITLE_LINE_COUNT = 3
MAX_CODE_LINE_WORD_COUNT = 12
MAX_DIVIDER_WORD_COUNT = 30
MIN_RUNNING_HEADER_PAGE_RATIO = 0.4
MIN_RUNNING_HEADER_PAGE_COUNT = 4
# Higher, because many pages cite the code of a general protocol.
MIN_RUNNING_CODE_PAGE_RATIO = 0.8
# A line above this many different codes names a chapter or a publisher, not one protocol.
MIN_CHAPTER_HEADER_CODE_COUNT = 3
# A line that comes and goes this often, such as "Special considerations", is a subheading.
MIN_SUBHEADING_RUN_COUNT = 4
CODE_LIKE_WORD = re.compile(r"\b(?:[A-Z]+-)?\d{3,}[\w.-]*\b")
CAPTION_START = re.compile(r"(?:table|figure|fig\.)\s*\d", re.I)
BODY_TEXT_START = re.compile(r"[•❖➢▪■●○*]|[a-z]{2}|(?:\d{1,2}|[A-Z]|[IVX]+)[.)]\s")


@dataclass(frozen=True)
class Line:
    layout: PageLine
    text: HeadingText
    key: str


@dataclass(frozen=True)
class Heading:
    title: str
    code: str | None
    font_size: float
    top_ratio: float


class ManualPages:
    """The pages of one manual. Methods take page numbers, which count from 1."""

    def __init__(self, pdf: PdfText) -> None:
        self.pdf = pdf
        self.page_numbers = range(1, pdf.page_count + 1)
        self.lines = {
            page: _parse_lines(layout) for page, layout in enumerate(pdf.page_layouts, start=1)
        }
        body_sizes = Counter(layout.body_font_size for layout in pdf.page_layouts)
        body_sizes.pop(0, None)
        self.body_font_size = max(body_sizes, key=body_sizes.__getitem__, default=0)

        keys_by_page = [{line.key for line in lines} for lines in self.lines.values()]
        self.page_count_by_key = Counter(key for keys in keys_by_page for key in keys)
        self.run_count_by_key = Counter(
            key for previous, keys in pairwise([set(), *keys_by_page]) for key in keys - previous
        )
        self.running_codes = self._find_running_codes()
        self.codes_by_key: defaultdict[str, set[str]] = defaultdict(set)
        for page in self.page_numbers:
            if code := self._find_header_code(page):
                for line in self.get_header_lines(page):
                    self.codes_by_key[line.key].add(code)

    def get_header_lines(self, page: int) -> list[Line]:
        return [line for line in self.lines[page] if line.layout.top_ratio <= HEADER_ZONE_RATIO]

    def find_heading(self, page: int) -> Heading | None:
        """Return the most prominent, least repeated line at the top of the page."""
        code = self._find_header_code(page)
        is_divider = code is None and self.is_nearly_empty(page)
        candidates = [
            line
            for line in (self.lines[page] if is_divider else self.get_header_lines(page))
            if self._may_be_title(line) and (code or self._is_prominent(line))
        ]
        if not candidates:
            return None
        header_lines = self.get_header_lines(page)
        code_top = next((line.layout.top_ratio for line in header_lines if line.text.code), 0)
        heading = self._join_title_lines(
            page, max(candidates, key=lambda line: self._rank_title(line, code_top))
        )
        return replace(heading, code=_choose_code(heading.code, code))

    def find_large_headings(self, page: int, min_font_size: float) -> list[Heading]:
        """Return the headings anywhere on the page, for manuals whose sections run on."""
        headings = [
            self._join_title_lines(page, line)
            for line in self.lines[page]
            if line.layout.font_size >= min_font_size
            and self._may_be_title(line)
            and not self._is_subheading(line)
        ]
        return list(dict.fromkeys(headings))

    def is_nearly_empty(self, page: int) -> bool:
        is_searchable = all(entry.page != page for entry in self.pdf.unsearchable_pages)
        own_word_count = len(self.pdf.page_texts[page - 1].split()) - sum(
            len(line.layout.text.split()) for line in self.lines[page] if self.is_repeated(line)
        )
        return is_searchable and own_word_count <= MAX_DIVIDER_WORD_COUNT

    def is_later_page_of_section(self, page: int) -> bool:
        """Return whether a counter such as "Page 2 of 3" numbers the page within its section."""
        return any(
            1 < int(number) <= int(total) < self.pdf.page_count / 2
            for match in PAGE_COUNTER.finditer(self.pdf.page_texts[page - 1])
            if match[1] and match[0].lower().startswith("page")
            for number, total in [match.groups()]
        )

    def has_body_text_above(self, page: int, top_ratio: float) -> bool:
        return top_ratio > HEADER_ZONE_RATIO or any(
            line.layout.top_ratio < top_ratio
            and line.text.title
            and not (line.text.code or self._is_prominent(line) or self.is_repeated(line))
            for line in self.lines[page]
        )

    def is_repeated(self, line: Line) -> bool:
        return self._is_running(self.page_count_by_key[line.key]) or self._is_chapter_header(line)

    def _find_running_codes(self) -> set[str]:
        """Return the codes that most pages print, such as the manual's own policy number."""
        page_counts = Counter(
            word for text in self.pdf.page_texts for word in set(CODE_LIKE_WORD.findall(text))
        )
        min_count = max(
            MIN_RUNNING_HEADER_PAGE_COUNT, MIN_RUNNING_CODE_PAGE_RATIO * self.pdf.page_count
        )
        return {word for word, page_count in page_counts.items() if page_count >= min_count}

    def _is_running(self, page_count: int) -> bool:
        return page_count >= max(
            MIN_RUNNING_HEADER_PAGE_COUNT, MIN_RUNNING_HEADER_PAGE_RATIO * self.pdf.page_count
        )

    def _is_chapter_header(self, line: Line) -> bool:
        return len(self.codes_by_key.get(line.key, ())) >= MIN_CHAPTER_HEADER_CODE_COUNT

    def _is_subheading(self, line: Line) -> bool:
        return self.run_count_by_key[line.key] >= MIN_SUBHEADING_RUN_COUNT

    def _is_prominent(self, line: Line) -> bool:
        return line.layout.is_bold or line.text.starts_with_code or self._is_large(line)

    def _is_large(self, line: Line) -> bool:
        return line.layout.font_size >= LARGE_FONT_RATIO * self.body_font_size

    def _may_be_title(self, line: Line) -> bool:
        return (
            bool(line.text.title)
            and not CAPTION_START.match(line.text.title)
            and line.layout.top_ratio < FOOTER_ZONE_RATIO
            and not self._is_running(self.page_count_by_key[line.key])
            and (self._is_large(line) or not BODY_TEXT_START.match(line.text.title))
        )

    def _rank_title(self, line: Line, code_top: float) -> tuple[object, ...]:
        return (
            line.text.has_title_label,
            self._is_prominent(line)
            and not (self._is_chapter_header(line) or self._is_subheading(line)),
            # "Bradycardia (106)" is a title even above a larger subheading.
            f"({line.text.code})" in line.layout.text,
            line.layout.font_size,
            line.layout.is_bold,
            -abs(line.layout.top_ratio - code_top),
        )

    def _find_header_code(self, page: int) -> str | None:
        # A code inside a sentence or a list is a cross-reference.
        codes = [
            line.text.code
            for line in self.get_header_lines(page)
            if line.text.code
            and line.text.code not in self.running_codes
            and (
                not line.text.title
                or self._is_prominent(line)
                or self._is_running(self.page_count_by_key[line.key])
            )
            and len(line.text.title.split()) <= MAX_CODE_LINE_WORD_COUNT
            and not BODY_TEXT_START.match(line.layout.text)
        ]
        # A table of contents has a code on every line.
        return codes[0] if 0 < len(set(codes)) < MIN_CHAPTER_HEADER_CODE_COUNT else None

    def _join_title_lines(self, page: int, line: Line) -> Heading:
        """Join `line` with the adjacent lines in its font, over which a long title wraps."""
        blocks: list[list[Line]] = []
        for other in self.lines[page]:
            is_same_font = abs(other.layout.font_size - line.layout.font_size) < 0.3 and (
                other.layout.is_bold == line.layout.is_bold
            )
            is_title_part = is_same_font and self._may_be_title(other) and self._is_prominent(other)
            is_header_above = (
                self.is_repeated(other) and other.layout.top_ratio < line.layout.top_ratio
            )
            if other is not line and (not is_title_part or is_header_above):
                continue
            spacing = other.layout.top_ratio - blocks[-1][-1].layout.top_ratio if blocks else 1
            if spacing > MAX_LINE_SPACING_RATIO * max(1, line.layout.font_size / 16):
                blocks.append([])
            blocks[-1].append(other)
        block = next(block for block in blocks if line in block)
        block = block[block.index(line) if line.text.has_title_label else 0 :][
            :MAX_TITLE_LINE_COUNT
        ]
        # "Subject: Treatment protocol" may stand above the title proper.
        if len(block) > 1 and line.text.has_title_label and self.is_repeated(line):
            block = block[1:]
        codes = (part.text.code for part in block if part.text.code not in self.running_codes)
        return Heading(
            title=" ".join(dict.fromkeys(part.text.title for part in block)),
            code=next(filter(None, codes), None),
            font_size=line.layout.font_size,
            top_ratio=block[0].layout.top_ratio,
        )


def _choose_code(title_code: str | None, header_code: str | None) -> str | None:
    """Prefer the title's code, unless it is the header's code with letters missing."""
    if title_code and header_code and title_code.split("-")[-1] == header_code.split("-")[-1]:
        return header_code
    return title_code or header_code


def _parse_lines(layout: PageLayout) -> list[Line]:
    texts = [parse_heading(line.text) for line in layout.lines]
    return [
        Line(line, text, normalize_title(text.title))
        for line, text in zip(layout.lines, texts, strict=True)
    ]
