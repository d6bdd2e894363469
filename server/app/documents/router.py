from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query, Request
from fastapi.responses import StreamingResponse

from app.auth.dependencies import CurrentAdmin, CurrentMember
from app.database import DatabaseSession, DatabaseSessionFactory
from app.documents import service
from app.documents.extraction import extract_pending_files
from app.documents.limits import MAX_IMAGE_BYTES, MAX_PDF_BYTES
from app.documents.manuals.router import router as manuals_router
from app.documents.schemas import (
    DocumentDetail,
    DocumentUpdate,
    DocumentUpload,
    ImageUpload,
    build_document_detail,
)
from app.documents.storage import read_chunks
from app.documents.worker_client import check_pdf_upload, reencode_image_upload
from app.uploads import begin_change_after_upload, describe_upload, receive_upload, require_file

router = APIRouter(tags=["documents"])
router.include_router(manuals_router)

BINARY_CONTENT = {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}}


@router.post("/documents", status_code=201, openapi_extra=describe_upload(DocumentUpload))
async def upload_document(
    request: Request,
    admin: CurrentAdmin,
    session: DatabaseSession,
    session_factory: DatabaseSessionFactory,
    background_tasks: BackgroundTasks,
) -> DocumentDetail:
    async with receive_upload(request, session, DocumentUpload, MAX_PDF_BYTES) as (form, file):
        upload = await check_pdf_upload(require_file(file))
        await begin_change_after_upload(session, admin)
        document = await service.create_document(session, admin, form, upload)
    background_tasks.add_task(extract_pending_files, session_factory)
    return build_document_detail(document)


@router.post("/images", status_code=201, openapi_extra=describe_upload(ImageUpload))
async def upload_image(
    request: Request, admin: CurrentAdmin, session: DatabaseSession
) -> DocumentDetail:
    async with receive_upload(request, session, ImageUpload, MAX_IMAGE_BYTES) as (form, file):
        upload = await reencode_image_upload(require_file(file))
        await begin_change_after_upload(session, admin)
        fields = DocumentUpload(mode=form.mode)
        document = await service.create_document(session, admin, fields, upload)
    return build_document_detail(document)


@router.get("/documents/{document_id}")
async def get_document(
    document_id: UUID, member: CurrentMember, session: DatabaseSession
) -> DocumentDetail:
    return build_document_detail(await service.get_document(session, member, document_id))


@router.put(
    "/documents/{document_id}",
    openapi_extra=describe_upload(DocumentUpdate, is_file_required=False),
)
async def update_document(
    document_id: UUID,
    request: Request,
    admin: CurrentAdmin,
    session: DatabaseSession,
    session_factory: DatabaseSessionFactory,
    background_tasks: BackgroundTasks,
) -> DocumentDetail:
    async with receive_upload(request, session, DocumentUpdate, MAX_PDF_BYTES) as (form, file):
        upload = await check_pdf_upload(file) if file else None
        await begin_change_after_upload(session, admin)
        document = await service.update_document(session, admin, document_id, form, upload)
    background_tasks.add_task(extract_pending_files, session_factory)
    return build_document_detail(document)


@router.delete("/documents/{document_id}", status_code=204)
async def delete_document(document_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    await service.delete_document(session, admin, document_id)


@router.get(
    "/documents/{document_id}/file",
    response_class=StreamingResponse,
    responses={200: {"content": BINARY_CONTENT}},
)
async def download_file(
    document_id: UUID,
    member: CurrentMember,
    session: DatabaseSession,
    session_factory: DatabaseSessionFactory,
    sha256: Annotated[str | None, Query(pattern="^[0-9a-f]{64}$")] = None,
) -> StreamingResponse:
    file = await service.get_downloadable_file(session, member, document_id, sha256)
    return StreamingResponse(
        read_chunks(session_factory, file),
        media_type=file.media_type,
        headers={"Content-Length": str(file.size_bytes)},
    )
