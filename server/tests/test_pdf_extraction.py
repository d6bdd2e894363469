import io
from collections.abc import Callable
from pathlib import Path

import pytest
from PIL import Image
from pypdf import PdfWriter
from reportlab.lib.pdfencrypt import StandardEncryption
from reportlab.lib.utils import ImageReader

from app.documents.limits import MAX_PAGE_COUNT, FileRejectedError
from app.documents.pdf.characters import clean_text
from app.documents.pdf.page_content import PageContent, TextFragment
from app.documents.pdf.page_text import build_page_text
from app.documents.pdf.reader import extract_pdf
from app.documents.pdf.results import PdfText
from tests.document_builders import build_pdf, create_canvas

Extract = Callable[[bytes], PdfText]


@pytest.fixture
def extract(tmp_path: Path) -> Extract:
    def extract_bytes(data: bytes) -> PdfText:
        path = tmp_path / "manual.pdf"
        path.write_bytes(data)
        return extract_pdf(path, lambda _page_count: None)

    return extract_bytes


def build_image_pdf(height: int, header: str = "") -> bytes:
    canvas = create_canvas()
    canvas.drawString(72, 750, header)
    canvas.drawImage(ImageReader(Image.new("L", (8, 8))), 0, 0, width=612, height=height)
    return canvas.getpdfdata()


def build_blank_pdf(page_count: int) -> bytes:
    writer, output = PdfWriter(), io.BytesIO()
    for _ in range(page_count):
        writer.add_blank_page(612, 792)
    writer.write(output)
    return output.getvalue()


def build_content(**text_by_font: str) -> PageContent:
    fragments = [TextFragment(text, font, 10, 0, 0, True) for font, text in text_by_font.items()]
    return PageContent(height=792, fragments=fragments)


def test_extracts_the_text_of_each_page(extract: Extract) -> None:
    assert extract(build_pdf("Seizure", "Chest pain")).page_texts == ["Seizure", "Chest pain"]


def test_extracts_the_text_of_a_form_object_once(extract: Extract) -> None:
    canvas = create_canvas()
    canvas.beginForm("dose")
    canvas.drawString(72, 600, "Give 5 mg")
    canvas.endForm()
    canvas.doForm("dose")

    assert extract(canvas.getpdfdata()).page_texts == ["Give 5 mg"]


def test_reads_the_outline_with_page_numbers_and_depths(extract: Extract) -> None:
    canvas = create_canvas()
    for depth, title in enumerate(["Cardiac", "Bradycardia"]):
        canvas.bookmarkPage(title)
        canvas.addOutlineEntry(title, title, level=depth)
        canvas.showPage()

    assert [entry.model_dump() for entry in extract(canvas.getpdfdata()).outline] == [
        {"title": "Cardiac", "page": 1, "depth": 0},
        {"title": "Bradycardia", "page": 2, "depth": 1},
    ]


def test_opens_a_pdf_that_has_only_an_owner_password(extract: Extract) -> None:
    data = build_pdf("Seizure", encrypt=StandardEncryption("", ownerPassword="owner"))

    assert extract(data).page_texts == ["Seizure"]


@pytest.mark.parametrize(
    ("build_file", "code"),
    [
        (lambda: b"Name,Address", "not_a_pdf"),
        (lambda: b"", "not_a_pdf"),
        (lambda: build_pdf()[:-200], "pdf_damaged"),
        (lambda: b"%PDF-1.7\nnothing\n%%EOF", "pdf_damaged"),
        (lambda: build_pdf(encrypt="secret"), "pdf_password_required"),
        (lambda: build_blank_pdf(MAX_PAGE_COUNT + 1), "pdf_too_many_pages"),
    ],
)
def test_names_why_a_file_is_rejected(
    extract: Extract, build_file: Callable[[], bytes], code: str
) -> None:
    with pytest.raises(FileRejectedError) as error:
        extract(build_file())

    assert error.value.code == code


def test_classes_a_full_page_image_as_scanned(extract: Extract) -> None:
    assert extract(build_image_pdf(792)).unsearchable_pages[0].reason == "scanned"


def test_classes_an_image_under_a_header_as_a_picture(extract: Extract) -> None:
    assert extract(build_image_pdf(500, "Trauma triage")).unsearchable_pages[0].reason == "picture"


def test_does_not_report_a_blank_page(extract: Extract) -> None:
    assert extract(build_blank_pdf(1)).unsearchable_pages == []


def test_classes_glyph_codes_as_garbled() -> None:
    page = build_page_text(build_content(Subset="\x02\x03\x04 25 \x05\x06\x07\x08"))

    assert page.unsearchable_reason == "garbled"


def test_drops_the_digits_of_a_garbled_font() -> None:
    page = build_page_text(build_content(Arial="Epinephrine", Subset="\x02\x0325\x05"))

    assert page.text == "Epinephrine"


def test_keeps_a_page_whose_bullets_are_nul_searchable() -> None:
    page = build_page_text(build_content(SymbolMT="\x00", Arial="Complete the course"))

    assert (page.text, page.unsearchable_reason) == ("Complete the course", None)


@pytest.mark.parametrize(
    ("text", "font_name", "expected"),
    [
        ("age \uf0b3 5", "/SymbolMT", "age ≥ 5"),
        ("10 \uf06dg", "/ABCDEF+Symbol", "10 μg"),
        ("\uf0b3 Airway", "/Wingdings-Regular", "• Airway"),
        ("age \uf0b3 5", "/Unknown", "age \ufffd 5"),
        ("a\x00b\ud800", "/Arial", "a b\ufffd"),
        ("3¼ inches, 10³, SpO₂", "/Arial", "3¼ inches, 10³, SpO₂"),
    ],
)
def test_converts_characters_by_their_font(text: str, font_name: str, expected: str) -> None:
    assert clean_text(text, font_name) == expected
