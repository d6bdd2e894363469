from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentAdmin, CurrentMember
from app.content import service
from app.content.responses import ContentResponse, load_response
from app.content.schemas import ContentCreate, ContentUpdate
from app.database import DatabaseSession
from app.sync.snapshot import begin_snapshot

router = APIRouter(prefix="/content", tags=["content"])


@router.post("", status_code=201)
async def create_content_item(
    request: ContentCreate, admin: CurrentAdmin, session: DatabaseSession
) -> ContentResponse:
    item = await service.create_item(session, admin, request)
    return await load_response(session, admin, item.id)


@router.get("/{item_id}")
async def get_content_item(
    item_id: UUID, member: CurrentMember, session: DatabaseSession
) -> ContentResponse:
    await begin_snapshot(session)
    return await load_response(session, member, item_id)


@router.put("/{item_id}")
async def update_content_item(
    item_id: UUID, request: ContentUpdate, admin: CurrentAdmin, session: DatabaseSession
) -> ContentResponse:
    await service.update_item(session, admin, item_id, request)
    return await load_response(session, admin, item_id)


@router.delete("/{item_id}", status_code=204)
async def delete_content_item(item_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    await service.delete_item(session, admin, item_id)
