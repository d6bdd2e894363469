from datetime import UTC, datetime

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import MagicLink, SignIn, User
from app.auth.passwords import hash_password, verify_password
from app.auth.schemas import AccountResponse, PasswordChangeRequest
from app.auth.service import lock_user_with_password, revoke_sign_ins
from app.errors import ApiError
from app.organizations.changes import begin_change
from app.organizations.member_service import find_active_member, leave_organization
from app.organizations.models import Member, MemberStatus
from app.settings import Settings

DELETED_ACCOUNT_NAME = "Former member"


def requires_current_password(sign_in: SignIn) -> bool:
    reset_expires_at = sign_in.password_reset_expires_at
    can_reset = reset_expires_at is not None and reset_expires_at > datetime.now(UTC)
    return sign_in.user.password_hash is not None and not can_reset


def build_account_response(sign_in: SignIn) -> AccountResponse:
    return AccountResponse(
        id=sign_in.user.id,
        email=sign_in.user.email,
        display_name=sign_in.user.display_name,
        has_password=sign_in.user.password_hash is not None,
        requires_current_password=requires_current_password(sign_in),
    )


async def rename_user(session: AsyncSession, user: User, display_name: str) -> None:
    if member := await find_active_member(session, user.id):
        await begin_change(session, member.org_id, owner_user_id=user.id)
        member.display_name = display_name
    user.display_name = display_name


async def change_password(
    session: AsyncSession, sign_in: SignIn, request: PasswordChangeRequest, settings: Settings
) -> None:
    """Replace the password, and revoke the user's other sign-ins and unused magic links."""
    user = sign_in.user
    is_authorized = not requires_current_password(sign_in) or await verify_password(
        request.current_password, user.password_hash, settings
    )
    password_hash = await hash_password(request.new_password, settings) if is_authorized else None
    if password_hash is None or not await lock_user_with_password(session, user):
        raise ApiError(
            422,
            "password_incorrect",
            "currentPassword is incorrect",
            {"currentPassword": "That isn’t your current password."},
        )
    user.password_hash = password_hash
    sign_in.password_reset_expires_at = None
    await revoke_sign_ins(session, SignIn.user_id == user.id, SignIn.id != sign_in.id)
    await session.execute(
        delete(MagicLink).where(MagicLink.user_id == user.id, MagicLink.used_at.is_(None))
    )


async def delete_account(session: AsyncSession, user: User, *, deletes_organization: bool) -> None:
    """Delete the user with their pins and tokens, and anonymize their memberships."""
    if member := await find_active_member(session, user.id):
        await leave_organization(session, member, deletes_organization=deletes_organization)
    await revoke_sign_ins(session, SignIn.user_id == user.id)
    # This waits for a concurrent join, so the update that follows covers that membership too.
    await session.execute(delete(User).where(User.id == user.id))
    await session.execute(
        update(Member)
        .where(Member.user_id == user.id)
        .values(display_name=DELETED_ACCOUNT_NAME, email="", status=MemberStatus.REMOVED)
    )
