"""Separates a heading line into its title and its reference code."""

import re
from dataclasses import dataclass

DATE = r"(?:\d{1,2}[/.-])?\d{1,2}[/.-]\d{2,4}\b|[A-Z][a-z]{2,8}\.? (?:\d{1,2}, )?\d{4}"
PAGE_COUNTER = re.compile(r"(?:\bpage:?\s*)?\b(\d+)\s+of\s+(\d+)\b|\bpage:?\s*\d+\b", re.I)
METADATA = re.compile(
    r"\b(?:(?:rev|revised|revision|reviewed|review|effective|updated|issued|approved|supersedes"
    rf"|date)\b[.:]?\s*)+(?:{DATE}|(?<=:)\s*$)|\b\d{{1,2}}/\d{{1,2}}/\d{{2,4}}\b"
    r"|^(?:date|page|number|no\.?):?$|\(?\b(?:cont\.|cont['’]d|continued)\)?",
    re.I,
)
TITLE_LABEL = re.compile(r"^(?:\w+ )?(?:subject|title)\s*:\s*", re.I)
LABELED_CODE = re.compile(
    r"\b(?:(?:policy|protocol|procedure|reference|ref|guideline|sog|sop|number|no)\b[.:#]?\s*#?\s*)+"
    r"((?:[A-Z]{1,5}-?)?\d[\dA-Z]*(?:[.-][\dA-Z]+)*)\b",
    re.I,
)
PREFIXED_CODE = r"[A-Z]{1,5}[- ]?\d{1,4}(?:\.\d+)?[A-Z]?"
NUMERIC_CODE = r"\d{3,5}(?:\.\d+)?[A-Z]?"
DISTINCTIVE_CODE = r"[A-Z]{1,4}(?:-[A-Z]{1,2})?-\d{1,4}[A-Z]?|\d{3,5}\.\d+"
# Without a label, a code stands alone, in parentheses, or at an end of the line.
UNLABELED_CODE = re.compile(
    rf"^({PREFIXED_CODE}|{NUMERIC_CODE})$|\(({PREFIXED_CODE}|{NUMERIC_CODE})\)+"
    rf"|\b({DISTINCTIVE_CODE})\)?$|^({DISTINCTIVE_CODE}|\d{{4}})\b(?=\W+[A-Z])"
)
TITLE_WORD = re.compile(r"[^\W\d_]{3,}")


@dataclass(frozen=True)
class HeadingText:
    title: str
    """Empty when the line holds only a code, a date or a page counter."""
    code: str | None
    starts_with_code: bool
    has_title_label: bool


def parse_heading(text: str) -> HeadingText:
    text = METADATA.sub(" ", PAGE_COUNTER.sub(" ", text)).strip()
    text, label_count = TITLE_LABEL.subn("", text)
    code = None
    if match := LABELED_CODE.search(text) or UNLABELED_CODE.search(text):
        code = next(group for group in match.groups() if group)
        text = f"{text[: match.start()]} {text[match.end() :]}"
    title = " ".join(text.split()).strip(" -–—:|,")
    return HeadingText(
        title if TITLE_WORD.search(title) else "",
        code,
        bool(match and match.start() == 0),
        label_count > 0,
    )


def normalize_title(text: str) -> str:
    """Return a key that ignores letter case, spacing and punctuation."""
    return re.sub(r"[\W_]+", "", text.casefold())
