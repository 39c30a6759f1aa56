import pytest

from dev.sample_records import build_record
from tests.support.backend import OTHER_EMAIL
from tests.support.helpers import JPEG, PHOTO_PATH, build_tombstone, get_error, revise_record


@pytest.fixture
def foreign_device(backend):
    return backend.create_pro_device(OTHER_EMAIL)


def test_a_pull_returns_no_record_of_another_account(device, foreign_device):
    device.push_records(build_record())

    assert foreign_device.pull_records() == []


def test_the_dataset_id_of_another_account_is_refused(device, foreign_device):
    foreign_device.dataset_id = device.dataset_id

    assert get_error(foreign_device.send_pull()) == (409, "dataset_mismatch")


def test_a_push_does_not_overwrite_the_record_of_another_account(device, foreign_device):
    record = build_record()
    device.push_records(record)

    foreign_device.push_records(revise_record(record, day=2, name="Foreign"))

    assert device.pull_records() == [record]


def test_a_purge_keeps_the_children_of_another_account(backend, device, foreign_device):
    spool = build_record("spool")
    adjustment = build_record("spoolAdjustment", spoolId=spool["id"])
    device.push_records(spool, adjustment)
    foreign_device.push_records({**build_tombstone(spool, day=2), "data": None})

    backend.run_scheduled_tasks()

    assert device.pull_records() == [spool, adjustment]


def test_the_photo_of_another_account_is_not_found(device, foreign_device):
    device.send_request("PUT", PHOTO_PATH, JPEG)

    assert get_error(foreign_device.send_request("GET", PHOTO_PATH)) == (404, "not_found")


def test_an_upload_does_not_overwrite_the_photo_of_another_account(device, foreign_device):
    device.send_request("PUT", PHOTO_PATH, JPEG)

    foreign_device.send_request("PUT", PHOTO_PATH, JPEG + b"foreign")

    assert device.send_request("GET", PHOTO_PATH).content == JPEG


def test_account_deletion_keeps_the_photo_of_another_account(backend, device, foreign_device):
    device.send_request("PUT", PHOTO_PATH, JPEG)
    foreign_device.send_request("PUT", PHOTO_PATH, JPEG)

    foreign_device.send_request("DELETE", "/account")
    backend.run_scheduled_tasks()

    assert device.send_request("GET", PHOTO_PATH).content == JPEG
