from uuid import UUID

from app.content.schemas import Mode, PublicationStatus
from app.documents.models import Document, TextStatus
from app.documents.pdf.results import OutlineEntry, UnsearchablePage
from app.schemas import ApiModel, ResponseModel, Timestamp, Title


class ImageUpload(ApiModel):
    mode: Mode | None = None


class DocumentFields(ImageUpload):
    title: Title | None = None
    status: PublicationStatus | None = None
    content_item_id: UUID | None = None


class DocumentUpload(DocumentFields):
    replaces_document_id: UUID | None = None


class DocumentUpdate(DocumentFields):
    """Omitted fields keep their values."""

    version: int


class DocumentResponse(ResponseModel):
    id: UUID
    content_item_id: UUID | None
    replaces_document_id: UUID | None
    file_name: str
    title: str
    size_bytes: int
    sha256: str
    media_type: str
    mode: Mode
    status: PublicationStatus
    page_count: int
    outline: list[OutlineEntry]
    text_status: TextStatus
    text_failure_reason: str | None
    unsearchable_pages: list[UnsearchablePage]
    version: int
    updated_at: Timestamp


class DocumentDetail(DocumentResponse):
    extracted_page_count: int


class SyncedDocument(DocumentResponse):
    page_texts: list[str] | None
    """Null when the texts that the caller received earlier still apply."""


def collect_document_fields(document: Document) -> dict[str, object]:
    return {
        name: getattr(document if hasattr(Document, name) else document.file, name)
        for name in DocumentResponse.model_fields
    }


def build_document_detail(document: Document) -> DocumentDetail:
    progress = {"extracted_page_count": document.file.extracted_page_count}
    return DocumentDetail.model_validate(collect_document_fields(document) | progress)
