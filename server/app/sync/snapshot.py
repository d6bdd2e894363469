from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession


async def begin_snapshot(session: AsyncSession) -> None:
    """Start a transaction whose statements all read the same committed state."""
    await session.commit()
    session.expunge_all()
    await session.execute(text("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY"))
