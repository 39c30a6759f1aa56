"""Tests need PostgreSQL (TEST_DATABASE_URL) and Redis (TEST_REDIS_URL), by default on localhost."""

from contextlib import ExitStack
from datetime import timedelta
from uuid import uuid4

import flask_migrate
import httpx
import psycopg
import pytest
import redis
from hypothesis import HealthCheck, settings
from moto.server import ThreadedMotoServer

from dev.app import create_dev_app
from dev.databases import DatabaseSetupError, create_temporary_database
from dev.gunicorn_server import (
    TEST_REDIS_URL,
    create_redis_key_prefix,
    reserve_closed_port,
    run_gunicorn,
)
from nozzlebook.database import db
from tests.support.backend import create_backend, create_s3_storage

settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def require_redis():
    try:
        with redis.Redis.from_url(TEST_REDIS_URL) as client:
            client.ping()
    except redis.RedisError as error:
        pytest.exit(f"Cannot use Redis ({error}). Start it, or set TEST_REDIS_URL.")


@pytest.fixture(scope="session")
def migrated_database_url():
    with ExitStack() as stack:
        try:
            database_url = stack.enter_context(create_temporary_database())
        except DatabaseSetupError as error:
            pytest.exit(str(error))
        with create_dev_app(database_url).app_context():
            flask_migrate.upgrade()
            db.engine.dispose()
        yield database_url


@pytest.fixture
def database_url(migrated_database_url):
    with psycopg.connect(migrated_database_url) as connection:
        for table in reversed(db.metadata.sorted_tables):
            connection.execute(f"DELETE FROM {table.name}")
    return migrated_database_url


@pytest.fixture
def database(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def redis_key_prefix():
    with create_redis_key_prefix() as prefix:
        yield prefix


@pytest.fixture
def closed_port():
    with reserve_closed_port() as port:
        yield port


@pytest.fixture(scope="session")
def s3_server_storage():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    storage = create_s3_storage(server.get_host_and_port()[1])
    # moto imports its S3 backend on the first request, which can exceed the storage's timeout.
    httpx.put(f"{storage.client.meta.endpoint_url}/warm-up", timeout=60).raise_for_status()
    yield storage
    server.stop()


@pytest.fixture
def s3_storage(s3_server_storage):
    s3_server_storage.bucket = f"test-{uuid4().hex}"
    s3_server_storage.client.create_bucket(Bucket=s3_server_storage.bucket)
    return s3_server_storage


@pytest.fixture
def start_backend(database_url, redis_key_prefix, s3_storage):
    """Return a function that creates the app, with overrides of its settings and services."""
    defaults = {
        "database_url": database_url,
        "redis_key_prefix": redis_key_prefix,
        "media_storage": s3_storage,
    }
    with ExitStack() as stack:
        yield lambda **overrides: stack.enter_context(create_backend(**defaults | overrides))


@pytest.fixture
def backend(start_backend):
    return start_backend()


@pytest.fixture
def device(backend):
    return backend.create_pro_device()


@pytest.fixture
def other_device(backend):
    """A second device of the same account as `device`."""
    return backend.create_pro_device()


@pytest.fixture
def start_gunicorn(database_url, redis_key_prefix):
    """Return a function that starts gunicorn and returns the server and a client for it."""
    with ExitStack() as stack:

        def start_server(**options):
            server = stack.enter_context(run_gunicorn(database_url, redis_key_prefix, **options))
            return server, stack.enter_context(httpx.Client(base_url=server.url, timeout=60))

        yield start_server


@pytest.fixture
def advance_clock(time_machine):
    time_machine.move_to("2026-06-01T12:00:00Z", tick=False)
    return lambda **duration: time_machine.shift(timedelta(**duration))
