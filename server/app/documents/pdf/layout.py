"""Picks the lines of a page that may be headings, for splitting a manual."""

from collections import Counter
from dataclasses import replace

from app.documents.pdf.page_content import TextFragment
from app.documents.pdf.results import PageLayout, PageLine

TOP_LINE_COUNT = 14
MAX_LINE_COUNT = 24
MAX_LINE_LENGTH = 200
LARGE_FONT_RATIO = 1.15
# Upper bound of the mean glyph width, in units of the font size.
MAX_GLYPH_WIDTH = 0.75


def describe_layout(fragments: list[TextFragment], page_height: float) -> PageLayout:
    """Return the topmost lines and the lines in a large font, from top to bottom."""
    length_by_font_size: Counter[float] = Counter()
    for fragment in fragments:
        length_by_font_size[round(fragment.font_size, 1)] += len(fragment.text.strip())
    body_font_size = max(length_by_font_size, key=length_by_font_size.__getitem__, default=0)

    lines = sorted(_join_lines(fragments), key=lambda line: (round(line.top), line.left))
    candidates = [
        PageLine(
            text=" ".join(line.text.split())[:MAX_LINE_LENGTH],
            font_size=round(line.font_size, 1),
            top_ratio=round(line.top / page_height, 3),
            is_bold="bold" in line.font_name.lower() or "black" in line.font_name.lower(),
        )
        for index, line in enumerate(lines)
        if index < TOP_LINE_COUNT or line.font_size >= LARGE_FONT_RATIO * body_font_size
    ]
    return PageLayout(body_font_size=body_font_size, lines=candidates[:MAX_LINE_COUNT])


def _join_lines(fragments: list[TextFragment]) -> list[TextFragment]:
    lines: list[TextFragment] = []
    for fragment in fragments:
        if not fragment.is_horizontal:
            continue
        if lines and (not fragment.text.strip() or _continues_line(lines[-1], fragment)):
            lines[-1] = replace(lines[-1], text=lines[-1].text + fragment.text)
        elif fragment.text.strip():
            lines.append(fragment)
    return lines


def _continues_line(line: TextFragment, fragment: TextFragment) -> bool:
    max_width = (len(line.text) + 1) * MAX_GLYPH_WIDTH * line.font_size
    # Small capitals and superscripts change size inside a word; a table cell does so between words.
    is_next_cell = (
        abs(fragment.font_size - line.font_size) > 0.5
        and (line.text[-1].isspace() or fragment.text[0].isspace())
        and min(len(line.text.strip()), len(fragment.text.strip())) > 2
    )
    return (
        not is_next_cell
        and "\n" not in line.text
        and abs(fragment.top - line.top) < 0.5 * line.font_size
        and 0 <= fragment.left - line.left <= max_width
    )
