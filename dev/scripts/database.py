"""Creates or drops the database that DATABASE_URL names: database.py create|drop."""

import os
import sys

import psycopg
from psycopg import sql
from sqlalchemy import URL, make_url

CONNECT_TIMEOUT_SECONDS = 10


def connect_to_database(url: URL) -> psycopg.Connection:
    conninfo = url.set(drivername="postgresql").render_as_string(hide_password=False)
    return psycopg.connect(conninfo, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)


def execute_for_database(statement: sql.SQL, url: URL) -> None:
    with connect_to_database(url.set(database="postgres")) as connection:
        connection.execute(statement.format(sql.Identifier(url.database or "")))


def create_missing_database(url: URL) -> None:
    # Connecting first lets a role without CREATEDB use a database that exists.
    try:
        connect_to_database(url).close()
    except psycopg.OperationalError:
        execute_for_database(sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0"), url)


def drop_database(url: URL) -> None:
    execute_for_database(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"), url)


COMMANDS = {"create": create_missing_database, "drop": drop_database}

if __name__ == "__main__":
    try:
        COMMANDS[sys.argv[1]](make_url(os.environ["DATABASE_URL"]))
    except psycopg.Error as error:
        sys.exit(str(error).splitlines()[0])
