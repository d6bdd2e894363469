from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentAdmin
from app.database import DatabaseSession
from app.documents.manuals import replacement, service
from app.documents.manuals.schemas import (
    ReplacementProposal,
    ReplacementRequest,
    SplitProposal,
    SplitRequest,
    SplitResult,
)
from app.documents.schemas import DocumentDetail, build_document_detail

router = APIRouter(prefix="/documents/{document_id}")


@router.get("/split")
async def propose_split(
    document_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> SplitProposal:
    return await service.propose_split(session, admin, document_id)


@router.post("/split", status_code=201)
async def split_manual(
    document_id: UUID, request: SplitRequest, admin: CurrentAdmin, session: DatabaseSession
) -> SplitResult:
    return await service.split_manual(session, admin, document_id, request)


@router.get("/replacements/{replacement_id}")
async def propose_replacement(
    document_id: UUID, replacement_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> ReplacementProposal:
    return await replacement.propose_replacement(session, admin, document_id, replacement_id)


@router.post("/replacements/{replacement_id}")
async def apply_replacement(
    document_id: UUID,
    replacement_id: UUID,
    request: ReplacementRequest,
    admin: CurrentAdmin,
    session: DatabaseSession,
) -> DocumentDetail:
    return build_document_detail(
        await replacement.apply_replacement(session, admin, document_id, replacement_id, request)
    )
