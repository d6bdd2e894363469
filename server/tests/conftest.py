"""Each pytest process has one database and one app. The tables are emptied after every test."""

import secrets
from collections.abc import Awaitable, Callable, Iterator
from typing import Any

import hypothesis
import psycopg
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import SessionFactory
from app.mail import Mail, Mailer
from app.main import create_app
from app.settings import Settings
from tests.builders import Account, create_admin, create_member
from tests.databases import create_temporary_database

hypothesis.settings.register_profile(
    "default",
    derandomize=True,
    max_examples=20,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.register_profile("exhaustive", max_examples=5000)


@pytest.fixture(scope="session")
def settings() -> Iterator[Settings]:
    with create_temporary_database() as database_url:
        yield Settings(
            _env_file=None,
            database_url=database_url,
            jwt_secret=secrets.token_hex(32),
            public_url="https://jumpbag.example.com",
            smtp_url="smtp://127.0.0.1:2525",
            mail_from="Jumpbag <jumpbag@example.com>",
            cors_origins=[],
            password_hash_rounds=4,
            scheduler_enabled=False,
        )


@pytest.fixture(scope="session")
def app(settings: Settings) -> FastAPI:
    return create_app(settings)


@pytest.fixture(scope="session")
def session_client(app: FastAPI) -> Iterator[TestClient]:
    with TestClient(app) as client:
        yield client


@pytest.fixture(scope="session")
def database(settings: Settings) -> Iterator[psycopg.Connection[Any]]:
    """An autocommit connection, for state that the API cannot arrange or show."""
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def client(session_client: TestClient, database: psycopg.Connection[Any]) -> Iterator[TestClient]:
    """An anonymous client. Threads may share it to send concurrent requests."""
    yield session_client
    database.execute(
        "DELETE FROM organizations; DELETE FROM users; DELETE FROM rate_limit_counters"
    )


@pytest.fixture
def admin(client: TestClient) -> Account:
    return create_admin(client)


@pytest.fixture
def member(admin: Account) -> Account:
    return create_member(admin)


@pytest.fixture
def other_admin(client: TestClient) -> Account:
    return create_admin(client, "Harbor Fire District")


@pytest.fixture
def run_job(app: FastAPI, client: TestClient) -> Callable[..., Any]:
    """Run `async function(session_factory)` on the app's event loop and return its result."""

    def call_function(function: Callable[[SessionFactory], Awaitable[Any]]) -> Any:
        return client.portal.call(function, app.state.session_factory)

    return call_function


@pytest.fixture
def run_in_transaction(run_job: Callable[..., Any]) -> Callable[..., Any]:
    """Run `async function(session)`, commit, and return its result."""

    def call_function(function: Callable[[AsyncSession], Awaitable[Any]]) -> Any:
        async def run_transaction(session_factory: SessionFactory) -> Any:
            async with session_factory.begin() as session:
                return await function(session)

        return run_job(run_transaction)

    return call_function


@pytest.fixture
def executed_statements(app: FastAPI, client: TestClient) -> Iterator[list[str]]:
    """The SQL that the app executes. Clear it before the request under test."""
    statements: list[str] = []

    def record_statement(statement: str, **_: Any) -> None:
        statements.append(statement)

    engine = app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture(autouse=True)
def sent_mails(monkeypatch: pytest.MonkeyPatch) -> list[Mail]:
    """Collects mail in place of SMTP. The app's acceptance tests cover real delivery."""
    mails: list[Mail] = []
    monkeypatch.setattr(Mailer, "send_mails_blocking", lambda _, batch: mails.extend(batch))
    return mails


@pytest.fixture
def skip_extraction(monkeypatch: pytest.MonkeyPatch) -> None:
    """Leave uploads pending, as a server that stops after answering does."""
    monkeypatch.setattr("app.documents.router.extract_pending_files", lambda _factory: None)
