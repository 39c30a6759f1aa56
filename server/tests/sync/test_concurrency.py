from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx
import psycopg
import pytest

from dev.sample_records import build_record, build_records
from tests.support.helpers import UNLIMITED_RATE, call_repeatedly, wait_until


@pytest.fixture
def executor():
    with ThreadPoolExecutor(8) as thread_pool:
        yield thread_pool


@contextmanager
def pause_photo_pushes(database_url):
    """Block a push that has a photo after it has written its records, before it commits."""
    with psycopg.connect(database_url) as connection:
        connection.execute("LOCK TABLE media_files")
        yield


def count_blocked_statements(database):
    return database.execute(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    ).fetchone()[0]


def pull_until_done(device, futures):
    records = []
    while not all(future.done() for future in futures):
        records += device.pull_records()
    return records + device.pull_records()


def test_a_later_push_is_not_visible_before_an_earlier_one(
    device, other_device, database, database_url, executor
):
    first_record, second_record = build_record("photo"), build_record()

    with pause_photo_pushes(database_url):
        first_push = executor.submit(device.push_records, first_record)
        wait_until(lambda: count_blocked_statements(database) == 1)
        second_push = executor.submit(other_device.push_records, second_record)
        wait_until(lambda: second_push.done() or count_blocked_statements(database) == 2)
        pulled_records = device.pull_records()
    pulled_records += pull_until_done(device, [first_push, second_push])

    assert pulled_records == [first_record, second_record]


def test_concurrent_pushes_to_two_workers_never_make_a_pull_skip_a_record(
    backend, start_gunicorn, executor
):
    _, client = start_gunicorn(worker_count=2, REQUEST_RATE_PER_ACCOUNT=UNLIMITED_RATE)
    device = backend.create_pro_device(client=client)
    batches = call_repeatedly(60, lambda: build_records(5))

    pushes = [executor.submit(device.push_records, *batch) for batch in batches]
    pulled_records = pull_until_done(device, pushes)

    assert len({record["id"] for record in pulled_records}) == 300


@pytest.fixture
def interrupt_push(backend, start_gunicorn, database, database_url, executor):
    """Return a function that kills gunicorn during a push, and returns a device of a new one."""

    def push_and_kill(records):
        server, client = start_gunicorn()
        device = backend.create_pro_device(client=client)
        with pause_photo_pushes(database_url):
            push = executor.submit(device.push_records, *records)
            wait_until(lambda: count_blocked_statements(database) == 1)
            server.kill_processes()
        assert isinstance(push.exception(), httpx.TransportError)
        _, device.client = start_gunicorn()
        return device

    return push_and_kill


def test_a_push_interrupted_by_a_kill_changes_nothing(device, interrupt_push):
    committed_record = build_record()
    device.push_records(committed_record)

    restarted_device = interrupt_push([*build_records(499), build_record("photo")])

    assert restarted_device.pull_records() == [committed_record]


def test_a_push_interrupted_by_a_kill_can_be_repeated(interrupt_push):
    records = [*build_records(499), build_record("photo")]
    device = interrupt_push(records)

    device.push_records(*records)

    assert device.pull_records() == records
