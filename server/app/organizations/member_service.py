from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.dependencies import check_active, check_admin
from app.database import release_connection
from app.errors import ApiError, build_not_found_error
from app.landing import build_landing_url
from app.live.events import MemberRemovedEvent, publish_event
from app.mail import Mail, Mailer
from app.organizations.changes import begin_change
from app.organizations.models import Member, MemberRole, MemberStatus, Organization
from app.organizations.service import rotate_invite_code
from app.settings import Settings


def select_active_members(org_id: UUID) -> Select[Member]:
    return select(Member).where(Member.org_id == org_id, Member.status == MemberStatus.ACTIVE)


async def find_active_member(session: AsyncSession, user_id: UUID) -> Member | None:
    return await session.scalar(
        select(Member).where(Member.user_id == user_id, Member.status == MemberStatus.ACTIVE)
    )


async def list_members(session: AsyncSession, org_id: UUID) -> Sequence[Member]:
    query = select_active_members(org_id).order_by(func.lower(Member.display_name), Member.email)
    return (await session.scalars(query)).all()


async def invite_member(
    session: AsyncSession, admin: Member, email: str, mailer: Mailer, settings: Settings
) -> None:
    if await session.scalar(select_active_members(admin.org_id).where(Member.email == email)):
        raise ApiError(
            409, "already_member", "email belongs to a member", {"email": "Already a member."}
        )
    await release_connection(session)
    organization = admin.organization
    mail = Mail(
        recipient=email,
        subject=f"Join {organization.name} on Jumpbag",
        introduction=(
            f"{admin.display_name} invited you to {organization.name} on Jumpbag, the app that "
            "keeps your protocols on your phone. Install it, create an account, and enter the "
            f"invite code {organization.invite_code}."
        ),
        link_label="Join on Jumpbag",
        link_url=build_landing_url(settings, code=organization.invite_code),
        closing="If the code no longer works, ask your admin for the current one.",
    )
    await mailer.send_mails([mail])


async def begin_authorized_change(session: AsyncSession, actor: Member) -> datetime:
    """Lock the organization and reload `actor`, whom another admin may just have changed."""
    changed_at = await begin_change(session, actor.org_id)
    await session.refresh(actor, ["role", "status"])
    check_active(actor)
    return changed_at


async def load_managed_member(session: AsyncSession, admin: Member, member_id: UUID) -> Member:
    check_admin(admin)
    member = await session.scalar(select_active_members(admin.org_id).where(Member.id == member_id))
    if member is None:
        raise build_not_found_error("member", member_id)
    return member


def select_other_members(member: Member) -> Select[Member]:
    return select_active_members(member.org_id).where(Member.id != member.id).limit(1)


async def check_not_last_admin(session: AsyncSession, member: Member) -> None:
    other_admins = select_other_members(member).where(Member.role == MemberRole.ADMIN)
    if member.is_admin and await session.scalar(other_admins) is None:
        raise ApiError(409, "last_admin", f"Member {member.id} is the organization's last admin")


async def change_role(
    session: AsyncSession, admin: Member, member_id: UUID, role: MemberRole
) -> Member:
    changed_at = await begin_authorized_change(session, admin)
    member = await load_managed_member(session, admin, member_id)
    if member.role != role:
        await check_not_last_admin(session, member)
        member.role = role
        member.access_changed_at = changed_at
    return member


async def deactivate_member(session: AsyncSession, member: Member) -> None:
    member.status = MemberStatus.REMOVED
    await publish_event(session, MemberRemovedEvent(org_id=member.org_id, user_id=member.user_id))


async def remove_member(session: AsyncSession, admin: Member, member_id: UUID) -> None:
    await begin_authorized_change(session, admin)
    member = await load_managed_member(session, admin, member_id)
    await check_not_last_admin(session, member)
    await deactivate_member(session, member)
    await rotate_invite_code(session, admin.organization)


async def leave_organization(
    session: AsyncSession, member: Member, *, deletes_organization: bool
) -> None:
    """End the caller's membership. The only member must confirm with `deletes_organization`."""
    await begin_authorized_change(session, member)
    is_only_member = await session.scalar(select_other_members(member)) is None
    if is_only_member and not deletes_organization:
        raise ApiError(
            409, "only_member", "Leaving deletes the organization; set deletesOrganization=true"
        )
    if not is_only_member:
        await check_not_last_admin(session, member)
    await deactivate_member(session, member)
    if is_only_member:
        await session.execute(delete(Organization).where(Organization.id == member.org_id))
