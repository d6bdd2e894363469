from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic import BeforeValidator
from pydantic_core import to_json

from app.auth.dependencies import SignInId
from app.database import ReservedDatabaseSession
from app.schemas import Timestamp
from app.sync import service
from app.sync.schemas import SyncResponse

router = APIRouter(tags=["sync"])

Cursor = Annotated[
    Timestamp | None,
    BeforeValidator(lambda value: value or None),
    Query(description="syncedAt of the previous response. Absent or empty for a full sync."),
]


@router.get("/sync", response_model=SyncResponse)
async def get_changes(
    sign_in_id: SignInId, session: ReservedDatabaseSession, since: Cursor = None
) -> Response:
    changes = await service.get_changes(session, sign_in_id, since)
    # Returning a Response skips the validation of the stored snapshots.
    return Response(to_json(changes), media_type="application/json")
