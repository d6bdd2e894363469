from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated, Any, ClassVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic_core import from_json
from sqlalchemy import URL, DateTime, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

from app.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 14
POOL_RECYCLE_SECONDS = 1800

# A machine that loses power closes no socket. Without these settings PostgreSQL would keep its
# transaction, and the organization's lock, for hours, while other writes filled the pools.
SESSION_TIMEOUTS = {"idle_in_transaction_session_timeout": "60s", "lock_timeout": "14s"}
CONNECTION_OPTIONS: dict[str, str | int] = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    # Detect a database host that vanished within 30 seconds, whether idle or mid-statement.
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    url = build_engine_url(settings.database_url)
    # The URL's own options come last, so that they take precedence.
    server_options = [
        *(f"-c {name}={value}" for name, value in SESSION_TIMEOUTS.items()),
        *url.normalized_query.get("options", ()),
    ]
    return create_async_engine(
        url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_recycle=POOL_RECYCLE_SECONDS,
        # Statement parameters include door codes and must stay out of exception messages.
        hide_parameters=True,
        # Parsing stored JSON is a large part of a full sync, and this parser is the faster one.
        json_deserializer=from_json,
        connect_args=CONNECTION_OPTIONS | {"options": " ".join(server_options)},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def open_request_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns; roll back when it raises."""
    async with connection.app.state.session_factory() as session:
        yield session
        await session.commit()


async def open_reserved_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Like `open_request_session`, but keep one connection for all of the transactions."""
    state = connection.app.state
    async with state.engine.connect() as reserved, state.session_factory(bind=reserved) as session:
        yield session
        await session.commit()


async def release_connection(session: AsyncSession) -> None:
    """End the current transaction and return its connection to the pool.

    Call this before slow work: a transfer, a password hash, an extraction, SMTP. Loaded objects
    stay usable, and the next statement begins a new transaction.
    """
    await session.commit()


# The "function" scope commits before the response is sent, so a failed commit yields a 5xx.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]

# For a request of several transactions and no slow work. In a burst it queues for the pool once,
# instead of holding its results in memory while it queues again.
ReservedDatabaseSession = Annotated[AsyncSession, Depends(open_reserved_session, scope="function")]

# For work that outlives the request's transaction: streamed responses and background tasks.
DatabaseSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
