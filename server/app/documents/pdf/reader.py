"""Opens a PDF and extracts its text. Runs only inside the capped subprocess."""

import io
import logging
import signal
from collections.abc import Callable, Iterator
from pathlib import Path
from typing import Any

from pypdf import PageObject, PdfReader

from app.documents.limits import MAX_PAGE_COUNT, FileRejectedError
from app.documents.pdf.characters import clean_text
from app.documents.pdf.page_content import read_page_content
from app.documents.pdf.page_text import UNREADABLE_PAGE, PageText, build_page_text
from app.documents.pdf.results import OutlineEntry, PdfSummary, PdfText, UnsearchablePage

HEADER_SEARCH_BYTES = 1024
TRAILER_SEARCH_BYTES = 4096
PAGE_CPU_TIMEOUT_SECONDS = 30
MAX_OUTLINE_ENTRY_COUNT = 2_000
MAX_OUTLINE_TITLE_LENGTH = 200
MAX_TOTAL_TEXT_LENGTH = 20_000_000

logger = logging.getLogger(__name__)


class PageTimeout(BaseException):
    """Derives from BaseException because pypdf catches Exception inside a page."""


def check_pdf(path: Path) -> PdfSummary:
    return PdfSummary(page_count=len(_open_pdf(path).pages))


def extract_pdf(path: Path, report_progress: Callable[[int], None]) -> PdfText:
    reader = _open_pdf(path)
    pages: list[PageText] = []
    total_text_length = 0
    for page in reader.pages:
        pages.append(_extract_page(page))
        total_text_length += len(pages[-1].text)
        if total_text_length > MAX_TOTAL_TEXT_LENGTH:
            raise FileRejectedError(
                "file_too_complex", f"text exceeds {MAX_TOTAL_TEXT_LENGTH} characters"
            )
        report_progress(len(pages))
    return PdfText(
        page_count=len(pages),
        outline=_read_outline(reader),
        page_texts=[page.text for page in pages],
        page_layouts=[page.layout for page in pages],
        unsearchable_pages=[
            UnsearchablePage(page=number, reason=page.unsearchable_reason)
            for number, page in enumerate(pages, start=1)
            if page.unsearchable_reason
        ],
    )


def _open_pdf(path: Path) -> PdfReader:
    data = path.read_bytes()
    if b"%PDF-" not in data[:HEADER_SEARCH_BYTES]:
        raise FileRejectedError("not_a_pdf", "file has no %PDF- header")
    # pypdf opens some truncated files, with pages missing.
    if b"%%EOF" not in data.rstrip(b"\x00\r\n ")[-TRAILER_SEARCH_BYTES:]:
        raise FileRejectedError("pdf_damaged", "file is truncated: it does not end with %%EOF")
    try:
        reader = PdfReader(io.BytesIO(data))
        needs_password = reader.is_encrypted and not reader.decrypt("")
        page_count = 0 if needs_password else len(reader.pages)
    except MemoryError:
        raise
    except Exception as error:  # pypdf raises built-in exceptions too for malformed input.
        raise FileRejectedError("pdf_damaged", f"file does not open: {error!r}") from error
    if needs_password:
        raise FileRejectedError("pdf_password_required", "file needs a password to open")
    if page_count == 0:
        raise FileRejectedError("pdf_damaged", "file has no pages")
    if page_count > MAX_PAGE_COUNT:
        raise FileRejectedError(
            "pdf_too_many_pages", f"file has {page_count} pages; the limit is {MAX_PAGE_COUNT}"
        )
    return reader


def _extract_page(page: PageObject) -> PageText:
    """Extract one page; a malformed or endless page costs only its own text."""
    signal.signal(signal.SIGVTALRM, _raise_page_timeout)
    signal.setitimer(signal.ITIMER_VIRTUAL, PAGE_CPU_TIMEOUT_SECONDS)
    try:
        return build_page_text(read_page_content(page))
    except (Exception, PageTimeout):
        logger.exception("text extraction failed for page index %s", page.page_number)
        return UNREADABLE_PAGE
    finally:
        signal.setitimer(signal.ITIMER_VIRTUAL, 0)


def _raise_page_timeout(*_arguments: object) -> None:
    raise PageTimeout


def _read_outline(reader: PdfReader) -> list[OutlineEntry]:
    try:
        return list(_flatten_outline(reader, reader.outline, 0))[:MAX_OUTLINE_ENTRY_COUNT]
    except Exception:
        logger.exception("outline is malformed and is ignored")
        return []


def _flatten_outline(reader: PdfReader, nodes: list[Any], depth: int) -> Iterator[OutlineEntry]:
    for node in nodes:
        if isinstance(node, list):
            yield from _flatten_outline(reader, node, depth + 1)
            continue
        page_index = reader.get_destination_page_number(node)
        title = " ".join(clean_text(str(node.title or "")).split())[:MAX_OUTLINE_TITLE_LENGTH]
        if page_index is not None and title:
            yield OutlineEntry(title=title, page=page_index + 1, depth=depth)
