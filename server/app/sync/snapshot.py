from sqlalchemy.ext.asyncio import AsyncSession

from app.database import release_connection


async def begin_snapshot(session: AsyncSession) -> None:
    """Start a transaction whose statements all read the same committed state."""
    await release_connection(session)
    session.expunge_all()
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
