import pytest

from dev.sample_records import build_record
from tests.support.helpers import count_rows, get_error


def test_a_pull_without_a_dataset_id_returns_the_current_one(device):
    response = device.send_request("GET", "/sync/pull?schemaVersion=1&since=0")

    assert (response.status_code, response.json()["datasetId"]) == (409, device.dataset_id)


def test_a_push_without_a_dataset_id_stores_nothing(device, database):
    device.dataset_id = None

    response = device.send_push([build_record()])

    assert (response.status_code, count_rows(database, "records")) == (409, 0)


def test_the_rotate_command_invalidates_the_dataset_id(backend, device):
    backend.run_command("datasets", "rotate")

    assert get_error(device.send_pull()) == (409, "dataset_mismatch")


def test_rotation_keeps_the_records(backend, device):
    record = build_record()
    device.push_records(record)

    backend.run_command("datasets", "rotate")
    device.dataset_id = device.send_pull().json()["datasetId"]

    assert device.pull_records() == [record]


def test_a_cursor_beyond_the_last_revision_resets_every_device(device, other_device):
    responses = [device.send_pull(since=1), other_device.send_pull(since=0)]

    assert [get_error(response) for response in responses] == [(409, "dataset_mismatch")] * 2


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/sync/pull?schemaVersion=2&since=0", None),
        ("POST", "/sync/push", {"schemaVersion": 2, "records": [{"type": "future"}]}),
    ],
)
def test_an_unsupported_schema_version_is_refused(device, method, path, body):
    assert get_error(device.send_request(method, path, body)) == (400, "unsupported_schema_version")
