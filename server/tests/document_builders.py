"""Builders that generate PDFs and upload them."""

import io
from typing import Any

from httpx2 import Response
from reportlab.lib.pagesizes import letter
from reportlab.pdfgen.canvas import Canvas

from tests.builders import Account, read_json


def create_canvas(**options: Any) -> Canvas:
    return Canvas(io.BytesIO(), pagesize=letter, invariant=True, **options)


def build_pdf(*page_texts: str, **canvas_options: Any) -> bytes:
    canvas = create_canvas(**canvas_options)
    for text in page_texts or ["Needle decompression"]:
        canvas.drawString(72, 700, text)
        canvas.showPage()
    return canvas.getpdfdata()


def post_pdf(admin: Account, data: bytes, file_name: str = "manual.pdf", **fields: str) -> Response:
    return admin.post("/documents", files={"file": (file_name, data)}, data=fields)


def upload_pdf(admin: Account, data: bytes | None = None, **fields: str) -> dict[str, Any]:
    """Upload a PDF. The test client returns after the extraction that follows the response."""
    return read_json(post_pdf(admin, data or build_pdf(), **fields))


def put_document(
    admin: Account, document: dict[str, Any], data: bytes | None = None, **fields: str
) -> Response:
    parts = {
        name: (None, str(value))
        for name, value in {"version": document["version"], **fields}.items()
    }
    file_part = {"file": ("replacement.pdf", data)} if data else {}
    return admin.put(f"/documents/{document['id']}", files=parts | file_part)
