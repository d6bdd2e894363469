"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from dotenv import dotenv_values
from psycopg import sql
from sqlalchemy import make_url

from app.database import Base

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/jumpbag"


def build_database_url(database_name: str) -> str:
    environment = dotenv_values(SERVER_DIRECTORY / ".env") | os.environ
    url = make_url(environment.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    url = url.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def execute_maintenance_statement(template: str, database_name: str) -> None:
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    database_name = f"jumpbag_test_{uuid4().hex}"
    execute_maintenance_statement("CREATE DATABASE {}", database_name)
    try:
        execute_maintenance_statement(
            "ALTER DATABASE {} SET synchronous_commit = off", database_name
        )
        database_url = build_database_url(database_name)
        command.upgrade(build_alembic_config(database_url), "head")
        yield database_url
    finally:
        execute_maintenance_statement("DROP DATABASE {} WITH (FORCE)", database_name)


def read_tables(database: psycopg.Connection[Any]) -> dict[str, set[str]]:
    """Return every row as text, except the rate limit counters, which count refusals too."""
    return {
        name: {
            row
            for (row,) in database.execute(
                sql.SQL("SELECT entry::text FROM {} entry").format(sql.Identifier(name))
            )
        }
        for name in Base.metadata.tables
        if name != "rate_limit_counters"
    }
