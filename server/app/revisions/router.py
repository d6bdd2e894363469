from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from app.auth.dependencies import CurrentAdmin, CurrentMember
from app.content.queries import get_item
from app.content.responses import ContentResponse, load_response
from app.content.schemas import MAX_INTEGER
from app.csv_export import CsvResponse
from app.database import DatabaseSession
from app.revisions import acknowledgements, history, pending, restore
from app.revisions.schemas import (
    AcknowledgementResponse,
    DeletedItemResponse,
    PendingChangeRequest,
    PublishPendingChangeRequest,
    ReadReport,
    ReminderResponse,
    RestoreRequest,
    RevisionResponse,
)
from app.schemas import Timestamp

router = APIRouter(prefix="/content", tags=["revisions"])

Version = Annotated[int, Path(ge=1, le=MAX_INTEGER)]


@router.get("/deleted")
async def list_deleted_items(
    admin: CurrentAdmin, session: DatabaseSession
) -> list[DeletedItemResponse]:
    return await history.list_deleted_items(session, admin.org_id)


@router.get("/{item_id}/revisions")
async def list_revisions(
    item_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> list[RevisionResponse]:
    revisions = await history.list_revisions(session, admin.org_id, item_id)
    if not revisions:
        # Raises 404 unless the item is a draft that has never been published.
        await get_item(session, admin, item_id)
    return [RevisionResponse.model_validate(revision) for revision in revisions]


@router.post("/{item_id}/revisions/{version}/restore")
async def restore_revision(
    item_id: UUID,
    version: Version,
    request: RestoreRequest,
    admin: CurrentAdmin,
    session: DatabaseSession,
) -> ContentResponse:
    await restore.restore_revision(session, admin, item_id, version, request)
    return await load_response(session, admin, item_id)


@router.put("/{item_id}/pending-change")
async def save_pending_change(
    item_id: UUID, request: PendingChangeRequest, admin: CurrentAdmin, session: DatabaseSession
) -> ContentResponse:
    await pending.save_pending_change(session, admin, item_id, request)
    return await load_response(session, admin, item_id)


@router.delete("/{item_id}/pending-change", status_code=204)
async def discard_pending_change(
    item_id: UUID,
    admin: CurrentAdmin,
    session: DatabaseSession,
    saved_at: Annotated[Timestamp | None, Query(alias="savedAt")] = None,
) -> None:
    await pending.discard_pending_change(session, admin, item_id, saved_at)


@router.post("/{item_id}/pending-change/publish")
async def publish_pending_change(
    item_id: UUID,
    admin: CurrentAdmin,
    session: DatabaseSession,
    request: PublishPendingChangeRequest | None = None,
) -> ContentResponse:
    request = request or PublishPendingChangeRequest()
    await pending.publish_pending_change(session, admin, item_id, request)
    return await load_response(session, admin, item_id)


@router.put("/{item_id}/acknowledgements/{version}")
async def acknowledge_version(
    item_id: UUID, version: Version, member: CurrentMember, session: DatabaseSession
) -> AcknowledgementResponse:
    acknowledgement = await acknowledgements.acknowledge_version(session, member, item_id, version)
    return AcknowledgementResponse.model_validate(acknowledgement)


@router.get("/{item_id}/acknowledgements/{version}")
async def get_read_report(
    item_id: UUID, version: Version, admin: CurrentAdmin, session: DatabaseSession
) -> ReadReport:
    return await acknowledgements.build_read_report(session, admin, item_id, version)


@router.get("/{item_id}/acknowledgements/{version}/csv", response_class=CsvResponse)
async def export_read_report(
    item_id: UUID, version: Version, admin: CurrentAdmin, session: DatabaseSession
) -> str:
    report = await acknowledgements.build_read_report(session, admin, item_id, version)
    return acknowledgements.format_report_csv(report)


@router.post("/{item_id}/acknowledgements/{version}/reminders")
async def send_reminders(
    item_id: UUID, version: Version, admin: CurrentAdmin, session: DatabaseSession
) -> ReminderResponse:
    reminded_count = await acknowledgements.send_reminders(session, admin, item_id, version)
    return ReminderResponse(reminded_count=reminded_count)
