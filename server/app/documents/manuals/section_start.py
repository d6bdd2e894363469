from dataclasses import dataclass


@dataclass(frozen=True)
class SectionStart:
    page: int
    title: str
    code: str | None = None
    category: str | None = None
    # The previous section ends on this page too.
    is_mid_page: bool = False
    # A chapter's title page, which holds nothing to read.
    is_divider: bool = False
