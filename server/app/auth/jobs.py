from datetime import timedelta

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from app.auth.models import MagicLink, RateLimitCounter, SignIn
from app.auth.service import REFRESH_TOKEN_LIFETIME
from app.database import SessionFactory
from app.scheduler import Job

# Within this period an old link is reported as expired or used instead of invalid.
MAGIC_LINK_RETENTION = timedelta(days=7)


async def delete_unlocked_rows(
    session: AsyncSession,
    primary_key: InstrumentedAttribute[object],
    condition: ColumnElement[bool],
) -> None:
    claimed_keys = select(primary_key).where(condition).with_for_update(skip_locked=True)
    await session.execute(delete(primary_key.class_).where(primary_key.in_(claimed_keys)))


async def delete_expired_credentials(session_factory: SessionFactory) -> None:
    now = func.now()
    async with session_factory.begin() as session:
        await delete_unlocked_rows(
            session, SignIn.id, SignIn.last_used_at < now - REFRESH_TOKEN_LIFETIME
        )
        await delete_unlocked_rows(
            session, MagicLink.token_hash, MagicLink.expires_at < now - MAGIC_LINK_RETENTION
        )
        await delete_unlocked_rows(session, RateLimitCounter.key, RateLimitCounter.expires_at < now)


JOBS = [Job(delete_expired_credentials, interval_seconds=3600)]
