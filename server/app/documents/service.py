"""Creates, edits and deletes documents. Every write here runs under the organization's lock."""

import re
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content import service as content_service
from app.content.models import ContentFileReference
from app.documents.models import PDF_MEDIA_TYPE, Document, StoredFile, TextStatus
from app.documents.schemas import DocumentUpdate, DocumentUpload
from app.documents.storage import CheckedFile, store_file
from app.documents.visibility import refresh_visibility, select_visible_documents
from app.errors import ApiError, build_not_found_error
from app.organizations.changes import begin_change, record_deletions
from app.organizations.models import Member
from app.pins.service import delete_pins_of_targets
from app.schemas import MAX_TITLE_LENGTH
from app.versioning import check_version


async def get_document(session: AsyncSession, member: Member, document_id: UUID) -> Document:
    document = await session.scalar(
        select_visible_documents(member).where(Document.id == document_id)
    )
    if document is None:
        raise build_not_found_error("document", document_id)
    return document


async def get_pdf(session: AsyncSession, member: Member, document_id: UUID) -> Document:
    document = await get_document(session, member, document_id)
    if document.media_type != PDF_MEDIA_TYPE:
        raise build_not_found_error("PDF", document_id)
    return document


async def get_downloadable_file(
    session: AsyncSession, member: Member, document_id: UUID, sha256: str | None
) -> StoredFile:
    """Return the document's file. An admin may name the `sha256` of one that a revision keeps."""
    file: StoredFile | None
    if sha256 is not None and member.is_admin:
        file = await session.get(StoredFile, (member.org_id, sha256))
    else:
        file = (await get_document(session, member, document_id)).file
    if file is None or sha256 not in (None, file.sha256):
        raise build_not_found_error("file", sha256)
    return file


async def create_document(
    session: AsyncSession, admin: Member, form: DocumentUpload, upload: CheckedFile
) -> Document:
    changed_at = await begin_change(session, admin.org_id)
    if form.replaces_document_id is not None:
        replaced = await get_pdf(session, admin, form.replaces_document_id)
        await delete_replacements(session, admin, replaced.id)
        form = DocumentUpload.model_validate(
            {"replaces_document_id": replaced.id, "mode": replaced.mode}
        )
    document = Document(
        org_id=admin.org_id,
        title=form.title or derive_title(upload.name),
        mode=form.mode or "medical",
        status=form.status or "draft",
        replaces_document_id=form.replaces_document_id,
    )
    assign_file(document, await store_file(session, admin.org_id, upload), upload.name, changed_at)
    session.add(document)
    await session.flush()
    await link_document(session, admin, document, form.content_item_id)
    return document


async def update_document(
    session: AsyncSession,
    admin: Member,
    document_id: UUID,
    form: DocumentUpdate,
    upload: CheckedFile | None,
) -> Document:
    changed_at = await begin_change(session, admin.org_id)
    document = await get_pdf(session, admin, document_id)
    check_version(document.version, form.version)
    if document.replaces_document_id is not None:
        raise build_review_required_error(document.replaces_document_id)

    is_file_replaced = upload is not None and upload.sha256 != document.sha256
    if is_file_replaced and await is_referenced(session, document.id, ["range"]):
        raise build_review_required_error(document.id)
    if upload is not None:
        file = await store_file(session, admin.org_id, upload)
        assign_file(document, file, upload.name, changed_at)
    document.title = form.title or document.title
    document.mode = form.mode or document.mode
    document.status = form.status or document.status
    document.version += 1
    document.updated_at = changed_at
    await session.flush()

    if is_file_replaced:
        await content_service.record_file_replacement(session, admin, document.id)
    await link_document(session, admin, document, form.content_item_id)
    return document


async def delete_document(session: AsyncSession, admin: Member, document_id: UUID) -> None:
    """Delete the document. Its bytes stay until the clean-up finds that no revision names them."""
    changed_at = await begin_change(session, admin.org_id)
    document = await get_document(session, admin, document_id)
    if await is_referenced(session, document.id, ["range", "image"]):
        raise ApiError(409, "document_in_use", f"A content item refers to document {document.id}")
    await content_service.detach_document(session, admin, document.id)
    await delete_replacements(session, admin, document.id)
    await delete_pins_of_targets(session, admin.org_id, [document.id], changed_at)
    await session.delete(document)
    await record_deletions(session, admin.org_id, [document.id], changed_at)


async def copy_retained_file(
    session: AsyncSession, admin: Member, *, sha256: str, file_name: str, title: str, mode: str
) -> Document:
    """Create a draft document from the bytes that a revision keeps."""
    changed_at = await begin_change(session, admin.org_id)
    file = await session.get(StoredFile, (admin.org_id, sha256))
    if file is None:
        raise build_not_found_error("file", sha256)
    document = Document(org_id=admin.org_id, title=title, mode=mode, status="draft")
    assign_file(document, file, file_name, changed_at)
    session.add(document)
    await session.flush()
    return document


async def delete_replacements(session: AsyncSession, admin: Member, document_id: UUID) -> None:
    replacement_ids = await session.scalars(
        select(Document.id).where(Document.replaces_document_id == document_id)
    )
    for replacement_id in replacement_ids.all():
        await delete_document(session, admin, replacement_id)


async def link_document(
    session: AsyncSession, admin: Member, document: Document, content_item_id: UUID | None
) -> None:
    if content_item_id is not None:
        await content_service.attach_document(session, admin, content_item_id, document.id)
    await refresh_visibility(session, admin.org_id, [document.id], document.updated_at)


def assign_file(document: Document, file: StoredFile, file_name: str, changed_at: datetime) -> None:
    document.file = file
    document.sha256 = file.sha256
    document.file_name = file_name
    document.updated_at = document.text_changed_at = changed_at
    # Uploading the same bytes again is how an admin retries a failed extraction.
    if file.text_status == TextStatus.FAILED:
        file.text_status = TextStatus.PENDING
        file.text_failure_reason = None
        file.extraction_attempt_count = 0


async def is_referenced(session: AsyncSession, document_id: UUID, kinds: list[str]) -> bool:
    reference_exists = exists().where(
        ContentFileReference.document_id == document_id, ContentFileReference.kind.in_(kinds)
    )
    return bool(await session.scalar(select(reference_exists)))


def build_review_required_error(document_id: UUID) -> ApiError:
    return ApiError(
        409,
        "ranges_review_required",
        f"Document {document_id} is replaced through an upload with replacesDocumentId",
    )


def derive_title(file_name: str) -> str:
    stem = file_name.rpartition(".")[0] or file_name
    # Hyphens stand for spaces only in a name that has none, such as "als-protocols.pdf".
    separators = "_" if " " in stem else r"_|(?<=[a-z])-"
    title = " ".join(re.sub(separators, " ", stem).split()) or file_name
    return (title[0].upper() + title[1:])[:MAX_TITLE_LENGTH]
