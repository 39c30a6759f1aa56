import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import create_temporary_database
from nozzlebook.database import db


def test_the_migrations_match_the_models(backend):
    with backend.app.app_context(), db.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), db.metadata)

    assert differences == []


def test_a_full_downgrade_drops_every_table(start_backend):
    with (
        create_temporary_database() as database_url,
        start_backend(database_url=database_url).app.app_context(),
    ):
        flask_migrate.upgrade()

        flask_migrate.downgrade(revision="base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]
