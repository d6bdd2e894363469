"""Builders that generate protocol manuals."""

from dataclasses import dataclass
from pathlib import Path

from app.documents.pdf.reader import extract_pdf
from app.documents.pdf.results import PdfText
from tests.document_builders import create_canvas

BODY_LINE_COUNT = 12


@dataclass(frozen=True)
class Page:
    """`topic` varies the body text; a page without one is a divider."""

    title: str = ""
    code: str = ""
    topic: str = "care"
    bookmarks: tuple[tuple[int, str], ...] = ()
    lower_title: str = ""


def build_manual(*pages: Page) -> bytes:
    """Draw `pages` under a running header that is larger than their titles."""
    canvas = create_canvas()
    for number, page in enumerate(pages, start=1):
        canvas.setFont("Helvetica-Bold", 18)
        canvas.drawString(72, 760, "Cedar Valley EMS Agency")
        canvas.setFont("Helvetica-Bold", 14 if page.topic else 28)
        canvas.drawString(72, 720 if page.topic else 400, page.title)
        canvas.drawString(480, 720, page.code)
        canvas.drawString(72, 400, page.lower_title)
        canvas.setFont("Helvetica", 10)
        for index in range(BODY_LINE_COUNT if page.topic else 0):
            text = f"Step {index} of the {page.topic} plan is to reassess {page.topic} signs."
            canvas.drawString(72, 690 - 14 * index, text)
        canvas.drawString(72, 30, f"Page {number} of {len(pages)}")
        for depth, title in page.bookmarks:
            canvas.bookmarkPage(title)
            canvas.addOutlineEntry(title, title, level=depth)
        canvas.showPage()
    return canvas.getpdfdata()


def extract_manual(directory: Path, *pages: Page) -> PdfText:
    path = directory / "manual.pdf"
    path.write_bytes(build_manual(*pages))
    return extract_pdf(path, lambda _page_count: None)
