"""Creates and drops PostgreSQL databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from nozzlebook.database import CONNECTION_TIMEOUT_SECONDS

MAINTENANCE_DATABASE = "postgres"
TEST_DATABASE_URL = os.environ.get("TEST_DATABASE_URL") or "postgresql://localhost/postgres"


def connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database=MAINTENANCE_DATABASE)
    return psycopg.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECTION_TIMEOUT_SECONDS,
    )


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("database_url names no database.")
    return name


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database on the server of TEST_DATABASE_URL."""
    url = make_url(TEST_DATABASE_URL).set(database=f"nozzlebook_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
