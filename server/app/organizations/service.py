import secrets

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import User
from app.auth.tokens import build_token_invalid_error
from app.errors import ApiError
from app.organizations.arrest_references import check_arrest_references
from app.organizations.changes import begin_change
from app.organizations.models import Member, MemberRole, MemberStatus, Organization
from app.organizations.schemas import OrganizationUpdateRequest

# Omits 0, 1, I, L and O, which are confused when read from a whiteboard.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def build_invite_code_error() -> ApiError:
    return ApiError(
        422,
        "invite_code_invalid",
        "No organization has this inviteCode",
        {"inviteCode": "That code doesn’t work. Check it, or ask your admin for the current one."},
    )


async def add_member(
    session: AsyncSession, organization: Organization, user: User, role: MemberRole
) -> Member:
    """Create or reactivate the membership of `user`. Repeating it changes nothing."""
    changed_at = await begin_change(session, organization.id, owner_user_id=user.id)
    # The user's row lock serializes concurrent joins of different organizations.
    if not await session.scalar(
        select(User.id).where(User.id == user.id).with_for_update(key_share=True)
    ):
        raise build_token_invalid_error("The account was deleted")
    if await session.scalar(
        select(
            exists().where(
                Member.user_id == user.id,
                Member.status == MemberStatus.ACTIVE,
                Member.org_id != organization.id,
            )
        )
    ):
        raise ApiError(409, "already_member", f"User {user.id} belongs to another organization")

    member = await session.scalar(
        select(Member).where(Member.user_id == user.id, Member.org_id == organization.id)
    ) or Member(user_id=user.id)
    member.organization = organization
    if member.status != MemberStatus.ACTIVE:
        member.role = role
        member.status = MemberStatus.ACTIVE
        member.display_name = user.display_name
        member.email = user.email
        member.joined_at = member.access_changed_at = changed_at
        member.last_synced_at = None
    session.add(member)
    await session.flush()
    return member


async def create_organization(session: AsyncSession, user: User, name: str) -> Member:
    organization = Organization(name=name, invite_code=generate_invite_code())
    session.add(organization)
    await session.flush()
    return await add_member(session, organization, user, MemberRole.ADMIN)


async def join_organization(session: AsyncSession, user: User, invite_code: str) -> Member:
    # The row lock makes a concurrent rotation of the code either precede or follow this join.
    organization = await session.scalar(
        select(Organization)
        .where(Organization.invite_code == invite_code)
        .with_for_update(key_share=True)
    )
    if organization is None:
        raise build_invite_code_error()
    return await add_member(session, organization, user, MemberRole.MEMBER)


async def update_organization(
    session: AsyncSession, organization: Organization, request: OrganizationUpdateRequest
) -> None:
    await begin_change(session, organization.id)
    if request.name is not None:
        organization.name = request.name
    if request.settings is not None:
        if request.settings.arrest is not None:
            await check_arrest_references(session, organization, request.settings.arrest)
        sent_settings = request.settings.model_dump(
            mode="json", include=request.settings.model_fields_set
        )
        organization.settings = organization.settings | sent_settings


async def rotate_invite_code(session: AsyncSession, organization: Organization) -> None:
    await begin_change(session, organization.id)
    organization.invite_code = generate_invite_code()
