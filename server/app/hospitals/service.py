"""Admin writes of hospitals. Each may be called many times in one transaction."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import ApiError, build_not_found_error, build_validation_error
from app.hospitals.models import Hospital
from app.hospitals.schemas import HospitalCreate, HospitalFields, HospitalUpdate
from app.organizations.changes import begin_change, record_deletions
from app.organizations.models import Member
from app.pins.service import delete_pins_of_targets
from app.versioning import check_version


def select_hospitals(member: Member) -> Select[Hospital]:
    return select(Hospital).where(Hospital.org_id == member.org_id)


def find_hospital_errors(fields: HospitalFields) -> dict[str, str]:
    if fields.lat is None and fields.lng is not None:
        return {"lat": "Enter the latitude too, or clear the longitude."}
    if fields.lng is None and fields.lat is not None:
        return {"lng": "Enter the longitude too, or clear the latitude."}
    return {}


async def get_hospital(session: AsyncSession, member: Member, hospital_id: UUID) -> Hospital:
    hospital = await session.scalar(
        select_hospitals(member)
        .where(Hospital.id == hospital_id)
        .execution_options(populate_existing=True)
    )
    if hospital is None:
        raise build_not_found_error("hospital", hospital_id)
    return hospital


async def create_hospital(
    session: AsyncSession, member: Member, request: HospitalCreate
) -> Hospital:
    changed_at = await begin_change(session, member.org_id)
    if await session.get(Hospital, request.id):
        raise ApiError(409, "version_conflict", f"Hospital {request.id} already exists")
    hospital = Hospital(id=request.id, org_id=member.org_id, version=0)
    _apply_fields(hospital, request, changed_at)
    session.add(hospital)
    return hospital


async def update_hospital(
    session: AsyncSession, member: Member, hospital_id: UUID, request: HospitalUpdate
) -> Hospital:
    changed_at = await begin_change(session, member.org_id)
    hospital = await get_hospital(session, member, hospital_id)
    check_version(hospital.version, request.version)
    _apply_fields(hospital, request, changed_at)
    return hospital


async def delete_hospital(session: AsyncSession, member: Member, hospital_id: UUID) -> None:
    changed_at = await begin_change(session, member.org_id)
    await session.delete(await get_hospital(session, member, hospital_id))
    await delete_pins_of_targets(session, member.org_id, [hospital_id], changed_at)
    await record_deletions(session, member.org_id, [hospital_id], changed_at)


def _apply_fields(hospital: Hospital, fields: HospitalFields, changed_at: datetime) -> None:
    if errors := find_hospital_errors(fields):
        raise build_validation_error(errors)
    hospital.name = fields.name
    hospital.phones = [phone.model_dump() for phone in fields.phones]
    hospital.lat = fields.lat
    hospital.lng = fields.lng
    hospital.address_text = fields.address_text
    hospital.capabilities = list(dict.fromkeys(fields.capabilities))
    hospital.door_codes = [door_code.model_dump() for door_code in fields.door_codes]
    hospital.notes = fields.notes
    hospital.version += 1
    hospital.updated_at = changed_at
