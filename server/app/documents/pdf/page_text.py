"""Turns one page's content into its text, and says why a page cannot be searched."""

import re
from collections import defaultdict
from dataclasses import dataclass, replace

from app.documents.pdf.characters import clean_text, is_garbled
from app.documents.pdf.layout import describe_layout
from app.documents.pdf.page_content import PageContent
from app.documents.pdf.results import PageLayout, UnsearchableReason

MAX_PAGE_TEXT_LENGTH = 50_000
WORD = re.compile(r"[^\W\d_]{2,}")
# A page with fewer words than this holds no more than a header, a footer and a caption.
MIN_BODY_WORD_COUNT = 60
MIN_PICTURE_AREA_RATIO = 0.25
MIN_SCAN_AREA_RATIO = 0.7
# Text converted to outlines takes about ten curves a letter.
MIN_OUTLINED_TEXT_CURVE_COUNT = 2_000
MAX_GARBLED_TEXT_RATIO = 0.25


@dataclass(frozen=True)
class PageText:
    text: str
    layout: PageLayout
    unsearchable_reason: UnsearchableReason | None


UNREADABLE_PAGE = PageText("", PageLayout(body_font_size=0, lines=[]), "garbled")


def build_page_text(content: PageContent) -> PageText:
    """Drop the text of garbled fonts, whose stray digits would read as wrong numbers."""
    text_by_font: defaultdict[str, str] = defaultdict(str)
    for fragment in content.fragments:
        text_by_font[fragment.font_name] += fragment.text
    garbled_fonts = {name for name, text in text_by_font.items() if is_garbled(text)}
    garbled_length = sum(len(text_by_font[name].strip()) for name in garbled_fonts)

    fragments = [
        replace(
            fragment,
            text=" "
            if fragment.font_name in garbled_fonts
            else clean_text(fragment.text, fragment.font_name),
        )
        for fragment in content.fragments
        if fragment.text
    ]
    text = _collapse_whitespace("".join(fragment.text for fragment in fragments))
    return PageText(
        text=text[:MAX_PAGE_TEXT_LENGTH],
        layout=describe_layout(fragments, content.height),
        unsearchable_reason=_get_unsearchable_reason(content, text, garbled_length),
    )


def _collapse_whitespace(text: str) -> str:
    lines = (" ".join(line.split()) for line in text.split("\n"))
    return "\n".join(line for line in lines if line)


def _get_unsearchable_reason(
    content: PageContent, text: str, garbled_length: int
) -> UnsearchableReason | None:
    if garbled_length > MAX_GARBLED_TEXT_RATIO * (garbled_length + len(text)):
        return "garbled"
    word_count = len(WORD.findall(text))
    if word_count >= MIN_BODY_WORD_COUNT:
        return None
    if word_count == 0 and content.image_area_ratio >= MIN_SCAN_AREA_RATIO:
        return "scanned"
    if (
        content.image_area_ratio >= MIN_PICTURE_AREA_RATIO
        or content.curve_count >= MIN_OUTLINED_TEXT_CURVE_COUNT
    ):
        return "picture"
    return None
