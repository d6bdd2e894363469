"""Splits a manual into content items that open at its pages."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.concurrency import run_in_threadpool

from app.content.models import ContentItem
from app.content.queries import list_referring_items
from app.content.schemas import ContentBody, ContentSnapshot, DocumentRange
from app.content.service import create_drafts
from app.content.validation import find_page_errors
from app.database import release_connection
from app.documents.manuals.proposal import propose_ranges
from app.documents.manuals.schemas import PageRange, SplitProposal, SplitRequest, SplitResult
from app.documents.models import Document, TextStatus
from app.documents.pdf.results import PdfText
from app.documents.service import build_review_required_error, get_pdf
from app.errors import ApiError, build_validation_error
from app.organizations.changes import begin_change
from app.organizations.models import Member


async def propose_split(session: AsyncSession, admin: Member, document_id: UUID) -> SplitProposal:
    document = await get_pdf(session, admin, document_id)
    pdf = await load_pdf_text(session, document)
    await release_connection(session)
    return await run_in_threadpool(propose_ranges, pdf, document.title)


async def split_manual(
    session: AsyncSession, admin: Member, document_id: UUID, request: SplitRequest
) -> SplitResult:
    """Create a draft for each range that no item has yet, so that a retry adds no duplicates."""
    await begin_change(session, admin.org_id)
    document = await get_pdf(session, admin, document_id)
    if document.replaces_document_id is not None:
        raise build_review_required_error(document.replaces_document_id)
    if request.sha256 != document.sha256:
        raise ApiError(409, "version_conflict", f"sha256 {request.sha256} has been replaced")
    check_page_ranges(
        document, {f"ranges.{index}": pages for index, pages in enumerate(request.ranges)}
    )

    existing_keys = {
        (item.title, pages.first_page, pages.last_page)
        for item in await list_referring_items(session, admin, document.id, "range")
        for _, pages in enumerate_ranges(item, document)
    }
    snapshots = [
        ContentSnapshot(
            type=request.type,
            mode="medical" if request.type == "protocol" else "operations",
            title=section.title,
            body=ContentBody(
                category=section.category or None,
                reference_code=section.reference_code or None,
                document_ranges=[build_document_range(document, section)],
            ),
        )
        for section in request.ranges
        if (section.title, section.first_page, section.last_page) not in existing_keys
    ]
    items = await create_drafts(session, admin, snapshots)
    return SplitResult(
        created_item_ids=[item.id for item in items],
        existing_count=len(request.ranges) - len(items),
    )


async def load_pdf_text(session: AsyncSession, document: Document) -> PdfText:
    """Return the extracted text; after a failed extraction, pages without text."""
    file = document.file
    if file.text_status == TextStatus.PENDING:
        raise ApiError(409, "text_pending", f"Extraction of document {document.id} is in progress")
    await session.refresh(file, ["page_texts", "page_layouts"])
    return PdfText.model_validate(
        {
            "page_count": file.page_count,
            "outline": file.outline,
            "unsearchable_pages": file.unsearchable_pages,
            "page_texts": file.page_texts or [""] * file.page_count,
            "page_layouts": file.page_layouts
            or [{"body_font_size": 0, "lines": []}] * file.page_count,
        }
    )


def enumerate_ranges(item: ContentItem, document: Document) -> list[tuple[int, PageRange]]:
    """Return the item's ranges in `document`, each with its index in `body.documentRanges`."""
    return [
        (index, PageRange.model_validate(page_range))
        for index, page_range in enumerate(ContentBody.model_validate(item.body).document_ranges)
        if page_range.document_id == document.id
    ]


def build_document_range(document: Document, pages: PageRange) -> DocumentRange:
    return DocumentRange(
        document_id=document.id,
        sha256=document.sha256,
        first_page=pages.first_page,
        last_page=pages.last_page,
    )


def check_page_ranges(document: Document, pages_by_path: dict[str, PageRange]) -> None:
    errors: dict[str, str] = {}
    for path, pages in pages_by_path.items():
        errors |= find_page_errors(path, pages.first_page, pages.last_page, document.page_count)
    if errors:
        raise build_validation_error(errors)
