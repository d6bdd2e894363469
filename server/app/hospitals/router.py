from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentAdmin
from app.database import DatabaseSession
from app.hospitals import service
from app.hospitals.schemas import HospitalCreate, HospitalResponse, HospitalUpdate

router = APIRouter(prefix="/hospitals", tags=["hospitals"])


@router.post("", status_code=201)
async def create_hospital(
    request: HospitalCreate, admin: CurrentAdmin, session: DatabaseSession
) -> HospitalResponse:
    return HospitalResponse.model_validate(await service.create_hospital(session, admin, request))


@router.put("/{hospital_id}")
async def update_hospital(
    hospital_id: UUID, request: HospitalUpdate, admin: CurrentAdmin, session: DatabaseSession
) -> HospitalResponse:
    hospital = await service.update_hospital(session, admin, hospital_id, request)
    return HospitalResponse.model_validate(hospital)


@router.delete("/{hospital_id}", status_code=204)
async def delete_hospital(hospital_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    await service.delete_hospital(session, admin, hospital_id)
