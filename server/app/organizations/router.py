from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from app.auth.dependencies import CurrentAdmin, CurrentMember, CurrentUser
from app.auth.rate_limits import RequestRateLimiter
from app.database import DatabaseSession
from app.errors import build_not_found_error
from app.organizations import service
from app.organizations.models import Organization
from app.organizations.schemas import (
    JoinRequest,
    MembershipResponse,
    OrganizationCreateRequest,
    OrganizationResponse,
    OrganizationUpdateRequest,
    build_membership_response,
)

router = APIRouter(tags=["organizations"])


async def get_administered_organization(org_id: UUID, admin: CurrentAdmin) -> Organization:
    if org_id != admin.org_id:
        raise build_not_found_error("organization", org_id)
    return admin.organization


AdministeredOrganization = Annotated[Organization, Depends(get_administered_organization)]


@router.get("/me")
async def get_membership(member: CurrentMember) -> MembershipResponse:
    return build_membership_response(member)


@router.post("/organizations", status_code=201)
async def create_organization(
    request: OrganizationCreateRequest, user: CurrentUser, session: DatabaseSession
) -> MembershipResponse:
    return build_membership_response(await service.create_organization(session, user, request.name))


@router.put("/organizations/{org_id}")
async def update_organization(
    request: OrganizationUpdateRequest,
    organization: AdministeredOrganization,
    session: DatabaseSession,
) -> OrganizationResponse:
    await service.update_organization(session, organization, request)
    return OrganizationResponse.model_validate(organization)


@router.post("/organizations/{org_id}/invite-code")
async def rotate_invite_code(
    organization: AdministeredOrganization, session: DatabaseSession
) -> OrganizationResponse:
    await service.rotate_invite_code(session, organization)
    return OrganizationResponse.model_validate(organization)


@router.post("/join")
async def join_organization(
    request: JoinRequest,
    user: CurrentUser,
    session: DatabaseSession,
    rate_limiter: RequestRateLimiter,
) -> MembershipResponse:
    async with rate_limiter.limit_failures("join", user.id):
        member = await service.join_organization(session, user, request.invite_code)
    return build_membership_response(member)
