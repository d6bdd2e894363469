from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentMember
from app.database import DatabaseSession
from app.pins import service
from app.pins.schemas import PinFields, PinResponse

router = APIRouter(prefix="/pins", tags=["pins"])


@router.put("/{pin_id}")
async def save_pin(
    pin_id: UUID, request: PinFields, member: CurrentMember, session: DatabaseSession
) -> PinResponse:
    return PinResponse.model_validate(await service.save_pin(session, member, pin_id, request))


@router.delete("/{pin_id}", status_code=204)
async def delete_pin(pin_id: UUID, member: CurrentMember, session: DatabaseSession) -> None:
    await service.delete_pin(session, member, pin_id)
