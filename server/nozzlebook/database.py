from datetime import datetime
from pathlib import Path

import psycopg
from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Connection, DateTime, MetaData, Text, event
from sqlalchemy.orm import DeclarativeBase

from nozzlebook.settings import Settings, parse_database_url

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
CONNECTION_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 5
# Below the idle timeouts of usual firewalls and load balancers.
MAX_CONNECTION_AGE_SECONDS = 240
# Below the app's 15 s timeout, so that a device receives the error.
LOCK_TIMEOUT_SECONDS = 10
# Releases the account's lock if a machine disappears during a push.
IDLE_TRANSACTION_TIMEOUT_SECONDS = 60


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True), str: Text()}  # noqa: RUF012


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def connect_with_autocommit() -> Connection:
    """Return a pooled connection for statements that need no transaction.

    It saves the round trips of BEGIN and COMMIT. `db.session` would also hold its connection until
    the request ends, for example while a slow client uploads its body.
    """
    return db.engine.connect().execution_options(isolation_level="AUTOCOMMIT")


def set_timeouts(connection: psycopg.Connection, _pool_entry: object) -> None:
    connection.execute(
        f"SET lock_timeout = '{LOCK_TIMEOUT_SECONDS}s';"
        f"SET idle_in_transaction_session_timeout = '{IDLE_TRANSACTION_TIMEOUT_SECONDS}s'"
    )
    connection.commit()


def configure_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(settings.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        # No pool_pre_ping, which costs a round trip per checkout. After a database restart, the
        # first failure replaces the whole pool, and the device retries its 503.
        "pool_recycle": MAX_CONNECTION_AGE_SECONDS,
        "connect_args": {"connect_timeout": CONNECTION_TIMEOUT_SECONDS},
        # Exception messages reach the log, and parameters hold addresses and payloads.
        "hide_parameters": True,
    }
    db.init_app(app)
    with app.app_context():
        event.listen(db.engine, "connect", set_timeouts)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
