from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import SignIn, User
from app.auth.passwords import hash_password, verify_password
from app.auth.schemas import LoginRequest, RegisterRequest, TokenResponse
from app.auth.tokens import (
    build_token_invalid_error,
    encode_session_token,
    generate_random_token,
    hash_token,
)
from app.database import release_connection
from app.errors import ApiError
from app.live.events import SignInRevokedEvent, publish_event
from app.settings import Settings

REFRESH_TOKEN_LIFETIME = timedelta(days=180)


def build_token_response(sign_in: SignIn, refresh_token: str, settings: Settings) -> TokenResponse:
    return TokenResponse(
        session_token=encode_session_token(sign_in, settings),
        refresh_token=refresh_token,
        user_id=sign_in.user_id,
    )


async def create_sign_in(
    session: AsyncSession,
    user_id: UUID,
    settings: Settings,
    *,
    password_reset_expires_at: datetime | None = None,
) -> TokenResponse:
    refresh_token = generate_random_token()
    sign_in = SignIn(
        user_id=user_id,
        refresh_token_hash=hash_token(refresh_token),
        password_reset_expires_at=password_reset_expires_at,
    )
    session.add(sign_in)
    await session.flush()
    return build_token_response(sign_in, refresh_token, settings)


async def register_user(
    session: AsyncSession, request: RegisterRequest, settings: Settings
) -> TokenResponse:
    password_hash = await hash_password(request.password, settings)
    user_id = await session.scalar(
        insert(User)
        .values(email=request.email, display_name=request.display_name, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(User.id)
    )
    if user_id is None:
        raise ApiError(
            409,
            "email_taken",
            "An account with this email exists",
            {"email": "This address already has an account. Sign in instead."},
        )
    return await create_sign_in(session, user_id, settings)


async def find_user(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))


async def lock_user_with_password(session: AsyncSession, user: User) -> bool:
    """Lock the row of `user`; return False when its password changed since it was loaded."""
    locked_user_id = await session.scalar(
        select(User.id)
        .where(User.id == user.id, User.password_hash == user.password_hash)
        .with_for_update(key_share=True)
    )
    return locked_user_id is not None


async def sign_in_with_password(
    session: AsyncSession, request: LoginRequest, settings: Settings
) -> TokenResponse:
    user = await find_user(session, request.email)
    await release_connection(session)
    password_hash = user.password_hash if user else None
    is_match = await verify_password(request.password, password_hash, settings)
    if not (user and is_match and await lock_user_with_password(session, user)):
        raise ApiError(401, "credentials_invalid", "The email or password is incorrect")
    return await create_sign_in(session, user.id, settings)


async def refresh_sign_in(
    session: AsyncSession, refresh_token: str, settings: Settings
) -> TokenResponse:
    """Issue a session token. `refresh_token` does not rotate, so a lost reply costs nothing."""
    sign_in = await session.scalar(
        update(SignIn)
        .where(
            SignIn.refresh_token_hash == hash_token(refresh_token),
            SignIn.last_used_at > func.now() - REFRESH_TOKEN_LIFETIME,
        )
        .values(last_used_at=func.now())
        .returning(SignIn)
    )
    if sign_in is None:
        raise build_token_invalid_error("The refresh token is unknown, revoked or expired")
    return build_token_response(sign_in, refresh_token, settings)


async def revoke_sign_ins(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching sign-ins with their push tokens, and close their sockets."""
    sign_in_ids = await session.scalars(delete(SignIn).where(*conditions).returning(SignIn.id))
    for sign_in_id in sign_in_ids.all():
        await publish_event(session, SignInRevokedEvent(sign_in_id=sign_in_id))


async def sign_out(session: AsyncSession, refresh_token: str) -> None:
    await revoke_sign_ins(session, SignIn.refresh_token_hash == hash_token(refresh_token))
