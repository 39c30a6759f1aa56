"""Creates and drops PostgreSQL databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

import psycopg
from psycopg import pq, sql
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from nozzlebook.database import CONNECTION_TIMEOUT_SECONDS

MAINTENANCE_DATABASE = "postgres"
TEST_DATABASE_URL = os.environ.get("TEST_DATABASE_URL") or "postgresql://localhost/postgres"
# A cluster created in the C locale defaults to SQL_ASCII, which psycopg reads as bytes.
CREATE_DATABASE = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'")


class DatabaseSetupError(Exception):
    """The message is one line that names the cause and the remedy."""


def build_connection_url(database_url: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=MAINTENANCE_DATABASE)
    url = url.update_query_dict({"connect_timeout": str(CONNECTION_TIMEOUT_SECONDS)})
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(build_connection_url(database_url), autocommit=True)


def parse_database_name(database_url: str, variable_name: str) -> str:
    with suppress(ArgumentError, ValueError):
        if name := make_url(database_url).database:
            return name
    raise DatabaseSetupError(
        f"{variable_name} must have the form postgresql://USER:PASSWORD@HOST/DATABASE."
    )


def describe_setup_error(error: psycopg.Error, database_url: str, variable_name: str) -> str:
    # Without the database's name and the password.
    server = make_url(database_url).set(database="")
    if pq.PGconn.ping(build_connection_url(database_url).encode()) != pq.Ping.OK:
        return f"PostgreSQL does not answer at {server}. Start it, or set {variable_name}."
    reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
    return (
        f"PostgreSQL at {server} refused the role ({reason}). Create one, for example with "
        "`sudo -u postgres createuser --createdb --pwprompt nozzlebook`, and set "
        f"{variable_name}=postgresql://nozzlebook:PASSWORD@localhost/nozzlebook_dev."
    )


def create_database_if_missing(database_url: str, variable_name: str) -> None:
    """Raise DatabaseSetupError, naming `variable_name` as the source of `database_url`."""
    name = parse_database_name(database_url, variable_name)
    try:
        with connect_to_server(database_url) as connection:
            if not connection.execute(
                "SELECT FROM pg_database WHERE datname = %s", [name]
            ).rowcount:
                connection.execute(CREATE_DATABASE.format(sql.Identifier(name)))
    except psycopg.Error as error:
        raise DatabaseSetupError(describe_setup_error(error, database_url, variable_name)) from None


def drop_test_database(name: str) -> None:
    with connect_to_server(TEST_DATABASE_URL) as connection:
        # WITH (FORCE) would fail for a role that may not terminate a running autovacuum worker.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database on the server of TEST_DATABASE_URL."""
    name = f"nozzlebook_test_{uuid4().hex}"
    url = make_url(TEST_DATABASE_URL).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url, "TEST_DATABASE_URL")
    try:
        yield database_url
    finally:
        drop_test_database(name)
