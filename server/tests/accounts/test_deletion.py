import socket
from unittest.mock import Mock

import psycopg
import pytest
from celery.contrib.testing.worker import start_worker

from dev.sample_records import build_record
from nozzlebook.database import db
from nozzlebook.errors import ApiError
from tests.support.backend import EMAIL, create_s3_storage
from tests.support.helpers import (
    JPEG,
    PHOTO_PATH,
    WAIT_TIMEOUT_SECONDS,
    count_rows,
    get_error,
    list_object_keys,
    wait_until,
)


def upload_and_delete_account(device):
    device.send_request("PUT", PHOTO_PATH, JPEG).raise_for_status()
    device.send_request("DELETE", "/account").raise_for_status()


@pytest.mark.parametrize("table_name", ["accounts", "records", "purchases", "device_sessions"])
def test_deletion_removes_the_rows(device, database, table_name):
    device.push_records(build_record())

    device.send_request("DELETE", "/account")

    assert count_rows(database, table_name) == 0


def test_deletion_signs_out_the_other_devices(device, other_device):
    device.send_request("DELETE", "/account")

    assert get_error(other_device.send_pull()) == (401, "unauthorized")


def test_a_worker_removes_the_media(backend, device, database, s3_storage):
    upload_and_delete_account(device)

    celery_app = backend.app.extensions["celery"]
    with start_worker(celery_app, perform_ping_check=False, shutdown_timeout=WAIT_TIMEOUT_SECONDS):
        wait_until(lambda: count_rows(database, "media_files") == 0)

    assert list_object_keys(s3_storage) == []


def test_the_schedule_removes_the_media_after_a_redis_outage(
    start_backend, closed_port, s3_storage
):
    backend = start_backend(redis_url=f"redis://127.0.0.1:{closed_port}")
    upload_and_delete_account(backend.create_pro_device())

    backend.run_scheduled_tasks()

    assert list_object_keys(s3_storage) == []


def test_deletion_succeeds_while_redis_is_unresponsive(start_backend):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        backend = start_backend(redis_url=f"redis://127.0.0.1:{listener.getsockname()[1]}")

        assert backend.create_pro_device().send_request("DELETE", "/account").status_code == 204


def test_the_schedule_removes_the_media_after_an_s3_outage(
    start_backend, device, closed_port, s3_storage
):
    upload_and_delete_account(device)
    with pytest.raises(ApiError):
        start_backend(media_storage=create_s3_storage(closed_port)).run_scheduled_tasks()

    start_backend().run_scheduled_tasks()

    assert list_object_keys(s3_storage) == []


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
def test_an_account_that_never_had_pro_is_deleted_after_a_day(
    backend, database, advance_clock, age_hours, expected_count
):
    backend.sign_in()
    advance_clock(hours=age_hours)

    backend.run_scheduled_tasks()

    assert count_rows(database, "accounts") == expected_count


def test_the_schedule_deletes_media_outside_a_transaction(start_backend, device):
    upload_and_delete_account(device)
    transaction_states = []
    storage = Mock(
        delete_account_files=lambda _id: transaction_states.append(db.session().in_transaction())
    )

    start_backend(media_storage=storage).run_scheduled_tasks()

    assert transaction_states == [False]


def test_an_account_is_kept_while_a_claim_locks_it(advance_clock, backend, database, database_url):
    backend.sign_in()
    advance_clock(days=2)

    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM accounts FOR NO KEY UPDATE")
        backend.run_scheduled_tasks()

    assert count_rows(database, "accounts") == 1


def test_an_account_whose_pro_was_revoked_is_kept(advance_clock, backend, device, database):
    backend.run_command("pro", "revoke", EMAIL)
    advance_clock(days=2)

    backend.run_scheduled_tasks()

    assert count_rows(database, "accounts") == 1
