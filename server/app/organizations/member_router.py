from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentAdmin, CurrentMember
from app.auth.rate_limits import ADDRESS_ATTEMPT_LIMIT, RequestRateLimiter
from app.auth.schemas import EmailRequest
from app.database import DatabaseSession
from app.mail import AppMailer
from app.organizations import member_service
from app.organizations.schemas import DeletesOrganization, RoleChangeRequest, RosterEntryResponse
from app.schemas import AcceptedResponse
from app.settings import AppSettings

router = APIRouter(tags=["members"])


@router.get("/members")
async def list_members(admin: CurrentAdmin, session: DatabaseSession) -> list[RosterEntryResponse]:
    members = await member_service.list_members(session, admin.org_id)
    return [RosterEntryResponse.model_validate(member) for member in members]


@router.post("/members", status_code=202)
async def invite_member(
    request: EmailRequest,
    admin: CurrentAdmin,
    session: DatabaseSession,
    mailer: AppMailer,
    settings: AppSettings,
    rate_limiter: RequestRateLimiter,
) -> AcceptedResponse:
    """E-mail the current invite code."""
    await rate_limiter.count_attempt("invite", admin.org_id, account_limit=ADDRESS_ATTEMPT_LIMIT)
    await member_service.invite_member(session, admin, request.email, mailer, settings)
    return AcceptedResponse()


@router.put("/members/{member_id}")
async def change_role(
    member_id: UUID, request: RoleChangeRequest, admin: CurrentAdmin, session: DatabaseSession
) -> RosterEntryResponse:
    member = await member_service.change_role(session, admin, member_id, request.role)
    return RosterEntryResponse.model_validate(member)


@router.delete("/members/{member_id}", status_code=204)
async def remove_member(member_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    """Remove the member, close their sockets and rotate the invite code."""
    await member_service.remove_member(session, admin, member_id)


@router.post("/leave", status_code=204)
async def leave_organization(
    member: CurrentMember,
    session: DatabaseSession,
    deletes_organization: DeletesOrganization = False,
) -> None:
    await member_service.leave_organization(
        session, member, deletes_organization=deletes_organization
    )
