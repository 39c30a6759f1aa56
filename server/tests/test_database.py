"""Statement counts, overload and lost connections."""

import psycopg
import pytest
from sqlalchemy import event, text

from dev.sample_records import build_record, build_records
from nozzlebook.database import connect_with_autocommit, db
from tests.support.helpers import get_error, get_statuses, wait_until

OTHER_CONNECTIONS = (
    "pg_stat_activity WHERE datname = current_database() AND usename = current_user"
    " AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
)


def count_statements(backend, send_request):
    statements = []
    with backend.app.app_context():
        event.listen(db.engine, "before_execute", lambda *arguments: statements.append(arguments))
    send_request().raise_for_status()
    return len(statements)


def terminate_other_connections(database):
    database.execute(f"SELECT pg_terminate_backend(pid) FROM {OTHER_CONNECTIONS}")
    wait_until(lambda: database.execute(f"SELECT FROM {OTHER_CONNECTIONS}").rowcount == 0)


@pytest.mark.parametrize("record_count", [1, 500])
def test_a_push_takes_six_statements_at_any_size(backend, device, record_count):
    assert count_statements(backend, lambda: device.send_push(build_records(record_count))) == 6


@pytest.mark.parametrize(("since", "expected_count"), [(0, 2), (1, 1)])
def test_a_pull_queries_the_records_only_if_it_is_behind(backend, device, since, expected_count):
    device.push_records(build_record())

    assert count_statements(backend, lambda: device.send_pull(since)) == expected_count


def test_autocommit_ends_when_the_connection_returns_to_the_pool(start_backend):
    with start_backend(database_pool_size=1).app.app_context():
        connect_with_autocommit().close()

        driver_connection = db.session.connection().connection.driver_connection

        assert driver_connection.autocommit is False


def test_an_exhausted_pool_asks_the_device_to_retry(start_backend, monkeypatch):
    monkeypatch.setattr("nozzlebook.database.POOL_TIMEOUT_SECONDS", 0.01)
    backend = start_backend(database_pool_size=1)
    device = backend.create_pro_device()

    with backend.app.app_context(), db.engine.connect():
        response = device.send_pull()

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


def test_a_push_times_out_while_its_account_stays_locked(start_backend, database_url, monkeypatch):
    monkeypatch.setattr("nozzlebook.database.LOCK_TIMEOUT_SECONDS", 0.01)
    device = start_backend().create_pro_device()

    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM accounts FOR UPDATE")
        response = device.send_push([build_record()])

    assert get_error(response) == (503, "service_unavailable")


def test_an_idle_transaction_is_limited_to_a_minute(backend):
    with backend.app.app_context():
        assert db.session.scalar(text("SHOW idle_in_transaction_session_timeout")) == "1min"


def test_a_lost_connection_is_reported_as_an_outage(device, database):
    terminate_other_connections(database)

    assert get_error(device.send_pull()) == (503, "service_unavailable")


def test_a_retry_succeeds_after_a_lost_connection(device, database):
    record = build_record()
    terminate_other_connections(database)
    device.send_push([record])

    assert get_statuses(device.push_records(record)) == ["accepted"]
