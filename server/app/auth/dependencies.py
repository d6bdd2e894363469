from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from app.auth.models import SignIn, User
from app.auth.tokens import build_token_invalid_error, decode_sign_in_id
from app.database import DatabaseSession
from app.errors import ApiError
from app.organizations.models import Member, MemberStatus

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]

# Built once, because it runs on every request. An active membership sorts before removed ones.
MEMBER_BY_SIGN_IN_QUERY = (
    select(SignIn.id, Member)
    .outerjoin(Member, Member.user_id == SignIn.user_id)
    .outerjoin(Member.organization)
    .options(contains_eager(Member.organization))
    .where(SignIn.id == bindparam("sign_in_id"))
    .order_by(Member.status != MemberStatus.ACTIVE)
    .limit(1)
)


def check_active(member: Member | None) -> Member:
    if member is None:
        raise ApiError(404, "membership_not_found", "The user belongs to no organization")
    if member.status != MemberStatus.ACTIVE:
        raise ApiError(403, "member_removed", f"Member {member.id} was removed")
    return member


def check_admin(member: Member) -> Member:
    if not member.is_admin:
        raise ApiError(403, "admin_required", f"Member {member.id} is not an admin")
    return member


async def load_member(session: AsyncSession, sign_in_id: UUID) -> Member:
    """Load the active member of `sign_in_id` with its organization, in one statement."""
    row = (await session.execute(MEMBER_BY_SIGN_IN_QUERY, {"sign_in_id": sign_in_id})).first()
    if row is None:
        raise build_token_invalid_error("The sign-in was revoked")
    return check_active(row.Member)


async def get_sign_in_id(request: Request, credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise build_token_invalid_error("The Authorization header has no bearer token")
    return decode_sign_in_id(credentials.credentials, request.app.state.settings)


SignInId = Annotated[UUID, Depends(get_sign_in_id)]


async def get_optional_sign_in_id(request: Request, credentials: BearerCredentials) -> UUID | None:
    return await get_sign_in_id(request, credentials) if credentials else None


# An expired token is still a 401, so that the app refreshes it instead of acting anonymously.
OptionalSignInId = Annotated[UUID | None, Depends(get_optional_sign_in_id)]


async def get_current_sign_in(sign_in_id: SignInId, session: DatabaseSession) -> SignIn:
    sign_in = await session.get(SignIn, sign_in_id, options=[joinedload(SignIn.user)])
    if sign_in is None:
        raise build_token_invalid_error("The sign-in was revoked")
    return sign_in


CurrentSignIn = Annotated[SignIn, Depends(get_current_sign_in)]


async def get_current_user(sign_in: CurrentSignIn) -> User:
    return sign_in.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_member(sign_in_id: SignInId, session: DatabaseSession) -> Member:
    return await load_member(session, sign_in_id)


CurrentMember = Annotated[Member, Depends(get_current_member)]


async def get_current_admin(member: CurrentMember) -> Member:
    return check_admin(member)


CurrentAdmin = Annotated[Member, Depends(get_current_admin)]
