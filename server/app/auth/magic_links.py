from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import MagicLink, SignIn, User
from app.auth.schemas import TokenResponse
from app.auth.service import create_sign_in, find_user, revoke_sign_ins
from app.auth.tokens import generate_random_token, hash_token
from app.database import release_connection
from app.errors import ApiError
from app.landing import build_landing_url
from app.mail import Mail, Mailer
from app.settings import Settings

MAGIC_LINK_LIFETIME = timedelta(minutes=10)
PASSWORD_RESET_PERIOD = timedelta(minutes=30)


def build_sign_in_mail(email: str, token: str, settings: Settings) -> Mail:
    return Mail(
        recipient=email,
        subject="Your Jumpbag sign-in link",
        introduction="Open this link on your phone. It works once, for 10 minutes.",
        link_label="Sign in to Jumpbag",
        link_url=build_landing_url(settings, token=token),
        closing="If you didn’t ask for this link, ignore this message.",
    )


async def send_magic_link(
    session: AsyncSession, email: str, mailer: Mailer, settings: Settings
) -> None:
    mails = []
    if user := await find_user(session, email):
        token = generate_random_token()
        expires_at = datetime.now(UTC) + MAGIC_LINK_LIFETIME
        session.add(MagicLink(token_hash=hash_token(token), user_id=user.id, expires_at=expires_at))
        mails.append(build_sign_in_mail(email, token, settings))
    await release_connection(session)
    # Connects for an unknown address too, so an SMTP outage gives every address the same answer.
    await mailer.send_mails(mails)


async def consume_magic_link(session: AsyncSession, token: str) -> User:
    """Mark the link as used and return its user, whose row is then locked."""
    token_matches = MagicLink.token_hash == hash_token(token)
    user = await session.scalar(
        select(User).join(MagicLink).where(token_matches).with_for_update(of=User, key_share=True)
    )
    link = await session.scalar(select(MagicLink).where(token_matches))
    if user is None or link is None:
        raise ApiError(400, "magic_link_invalid", "No magic link has this token")
    if link.used_at is not None:
        raise ApiError(410, "magic_link_used", f"The magic link was used at {link.used_at}")
    if link.expires_at <= datetime.now(UTC):
        raise ApiError(410, "magic_link_expired", f"The magic link expired at {link.expires_at}")
    link.used_at = datetime.now(UTC)
    return user


async def sign_in_with_magic_link(
    session: AsyncSession, token: str, caller_sign_in_id: UUID | None, settings: Settings
) -> TokenResponse:
    user = await consume_magic_link(session, token)
    now = datetime.now(UTC)
    if user.email_verified_at is None:
        user.email_verified_at = now
        caller = await session.get(SignIn, caller_sign_in_id) if caller_sign_in_id else None
        if caller is None or caller.user_id != user.id:
            # Whoever registered this address may not be its owner, and must lose access.
            user.password_hash = None
            await revoke_sign_ins(session, SignIn.user_id == user.id)
    return await create_sign_in(
        session, user.id, settings, password_reset_expires_at=now + PASSWORD_RESET_PERIOD
    )
