"""Finds where sections start from a manual's outline (its bookmarks)."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import pairwise

from app.documents.manuals.heading_text import TITLE_WORD, normalize_title, parse_heading
from app.documents.manuals.headings import ManualPages
from app.documents.manuals.section_start import SectionStart
from app.documents.pdf.results import OutlineEntry

MIN_CHAPTER_PAGE_COUNT = 4
MIN_DISTINCT_PAGE_RATIO = 0.8
MIN_COMMON_WORD_RATIO = 0.6
MIN_COMMON_WORD_COUNT = 3
MAX_SECTION_PAGE_RATIO = 0.5
MIN_LONG_SECTION_PAGE_COUNT = 20
FILE_NAME = re.compile(r"\.(?:pdf|docx?)$|_.*_", re.I)
EMBEDDED_CODE = re.compile(r"\b[A-Z]{1,5}-\d{1,4}[A-Z]?\b")


@dataclass
class Node:
    entry: OutlineEntry
    children: list["Node"] = field(default_factory=list)


def find_starts_from_outline(pages: ManualPages) -> list[SectionStart]:
    """Return no starts when the outline is absent or does not describe the manual's sections."""
    nodes = _build_tree(pages.pdf.outline)
    while len(nodes) == 1:
        nodes = nodes[0].children
    sections = sorted(
        _select_sections(pages, nodes, pages.pdf.page_count + 1, None),
        key=lambda section: section[0].page,
    )
    if not sections or _has_long_gap([entry.page for entry, _ in sections], pages.pdf.page_count):
        return []

    word_counts = Counter(word for entry, _ in sections for word in _get_words(entry.title))
    min_count = max(MIN_COMMON_WORD_COUNT, MIN_COMMON_WORD_RATIO * len(sections))
    common_words = {word for word, count in word_counts.items() if count >= min_count}
    is_descriptive = [
        bool(_get_words(entry.title) - common_words) and not FILE_NAME.search(entry.title)
        for entry, _ in sections
    ]
    # "Page 1", "Page 2" and so on.
    if not any(is_descriptive) and len(sections) == pages.pdf.page_count:
        return []
    return [
        _describe_start(pages, entry, category, has_title)
        for (entry, category), has_title in zip(sections, is_descriptive, strict=True)
    ]


def _build_tree(entries: list[OutlineEntry]) -> list[Node]:
    roots: list[Node] = []
    ancestors: list[Node] = []
    for entry in entries:
        while ancestors and ancestors[-1].entry.depth >= entry.depth:
            ancestors.pop()
        node = Node(entry)
        (ancestors[-1].children if ancestors else roots).append(node)
        ancestors.append(node)
    return roots


def _select_sections(
    pages: ManualPages, nodes: list[Node], end_page: int, category: str | None
) -> Iterator[tuple[OutlineEntry, str | None]]:
    for index, node in enumerate(nodes):
        next_page = nodes[index + 1].entry.page if index + 1 < len(nodes) else end_page
        if not _is_chapter(pages, node, next_page):
            yield node.entry, category
            continue
        if node.entry.page < node.children[0].entry.page:
            yield node.entry, node.entry.title
        yield from _select_sections(pages, node.children, next_page, node.entry.title)


def _is_chapter(pages: ManualPages, node: Node, next_page: int) -> bool:
    """Return whether the node's children are sections of their own, rather than subheadings."""
    children = node.children
    if len(children) < 2 or next_page - node.entry.page < min(
        MIN_CHAPTER_PAGE_COUNT, len(children)
    ):
        return False
    if len({child.entry.page for child in children}) < MIN_DISTINCT_PAGE_RATIO * len(children):
        return False
    section_count = sum(
        bool(child.children) or not _is_mid_page(pages, child.entry) for child in children
    )
    return section_count > len(children) / 2


def _has_long_gap(start_pages: list[int], page_count: int) -> bool:
    boundaries = [1, *start_pages, page_count + 1]
    longest = max(end - start for start, end in pairwise(boundaries))
    return longest > max(MIN_LONG_SECTION_PAGE_COUNT, MAX_SECTION_PAGE_RATIO * page_count)


def _describe_start(
    pages: ManualPages, entry: OutlineEntry, category: str | None, has_title: bool
) -> SectionStart:
    text = parse_heading(entry.title)
    heading = pages.find_heading(entry.page)
    if heading and not has_title:
        embedded_code = EMBEDDED_CODE.search(entry.title)
        code = embedded_code[0] if embedded_code else text.code or heading.code
        return SectionStart(entry.page, heading.title, code, category)
    is_mid_page = _is_mid_page(pages, entry)
    return SectionStart(
        entry.page,
        text.title or entry.title,
        text.code or (heading.code if heading and not is_mid_page else None),
        category,
        is_mid_page=is_mid_page,
        is_divider=entry.title == category and pages.is_nearly_empty(entry.page),
    )


def _is_mid_page(pages: ManualPages, entry: OutlineEntry) -> bool:
    key = normalize_title(parse_heading(entry.title).title or entry.title)
    for line in pages.lines[entry.page]:
        if line.key and key.startswith(line.key) and len(line.key) >= len(key) / 3:
            return not pages.is_nearly_empty(entry.page) and pages.has_body_text_above(
                entry.page, line.layout.top_ratio
            )
    # The layout holds the top lines, so a title that is only in the text is further down.
    return key in normalize_title(pages.pdf.page_texts[entry.page - 1])


def _get_words(title: str) -> set[str]:
    return set(TITLE_WORD.findall(title.casefold()))
