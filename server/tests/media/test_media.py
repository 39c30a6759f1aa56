import httpx
import pytest

from dev.sample_records import build_record
from tests.support.backend import create_s3_storage
from tests.support.helpers import (
    JPEG,
    PHOTO_ID,
    PHOTO_PATH,
    build_tombstone,
    get_error,
    list_object_keys,
)

FIVE_MIB = 5 * 1024 * 1024
PHOTO = {**build_record("photo", remoteId=PHOTO_ID), "id": PHOTO_ID}


def upload_photo(device, content=JPEG, path=PHOTO_PATH):
    return device.send_request("PUT", path, content)


def test_the_remote_id_is_the_photo_id(device):
    assert upload_photo(device).json()["remoteId"] == PHOTO_ID


def test_another_device_downloads_the_photo(device, other_device):
    upload_photo(device)

    response = other_device.send_request("GET", PHOTO_PATH)

    assert (response.content, response.headers["Content-Type"]) == (JPEG, "image/jpeg")


def test_the_object_is_private(device, s3_storage):
    upload_photo(device)
    [key] = list_object_keys(s3_storage)

    response = httpx.get(f"{s3_storage.client.meta.endpoint_url}/{s3_storage.bucket}/{key}")

    assert response.status_code == 403


@pytest.mark.parametrize("content", [b"", b"\x89PNG\r\n\x1a\n", b"<html></html>"])
def test_only_jpeg_is_accepted(device, content):
    assert get_error(upload_photo(device, content)) == (415, "unsupported_media_type")


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(FIVE_MIB, 200), (FIVE_MIB + 1, 413), (FIVE_MIB + 2, 413)]
)
def test_a_photo_is_limited_to_five_mebibytes(device, size_bytes, expected_status):
    assert upload_photo(device, JPEG.ljust(size_bytes)).status_code == expected_status


def test_the_photo_id_must_be_a_uuid(device):
    assert get_error(upload_photo(device, path="/media/cover.jpg")) == (422, "invalid_request")


def test_an_upload_beyond_the_quota_is_refused(start_backend):
    device = start_backend(account_quota_bytes=100).create_pro_device()

    assert get_error(upload_photo(device, JPEG.ljust(101))) == (413, "quota_exceeded")


def test_a_repeated_upload_counts_once_against_the_quota(start_backend):
    device = start_backend(account_quota_bytes=100).create_pro_device()
    upload_photo(device, JPEG.ljust(100))

    assert upload_photo(device, JPEG.ljust(100)).status_code == 200


@pytest.mark.parametrize("method", ["PUT", "GET"])
def test_an_s3_outage_is_reported(start_backend, closed_port, method):
    device = start_backend(media_storage=create_s3_storage(closed_port)).create_pro_device()

    assert get_error(device.send_request(method, PHOTO_PATH, JPEG)) == (503, "storage_unavailable")


def test_a_push_reports_a_photo_whose_upload_failed(start_backend, closed_port):
    device = start_backend(media_storage=create_s3_storage(closed_port)).create_pro_device()
    upload_photo(device)

    [result] = device.push_records(PHOTO)

    assert (result["status"], result["isMediaMissing"]) == ("accepted", True)


def test_a_push_does_not_report_an_uploaded_photo(device):
    upload_photo(device)

    assert device.push_records(PHOTO)[0]["isMediaMissing"] is False


@pytest.mark.parametrize(
    ("records", "age_days", "expected_file_count"),
    [
        pytest.param([], 6, 1, id="unreferenced and recent"),
        pytest.param([], 8, 0, id="unreferenced and old"),
        pytest.param([PHOTO], 60, 1, id="live"),
        pytest.param([build_tombstone(PHOTO, day=2)], 29, 1, id="deleted"),
        pytest.param([build_tombstone(PHOTO, day=2)], 30, 0, id="purged"),
    ],
)
def test_the_schedule_deletes_only_unreferenced_files(
    advance_clock, backend, device, s3_storage, records, age_days, expected_file_count
):
    upload_photo(device)
    device.push_records(*records)
    advance_clock(days=age_days)

    backend.run_scheduled_tasks()

    assert len(list_object_keys(s3_storage)) == expected_file_count


def test_the_file_of_a_purged_print_is_deleted(advance_clock, backend, device, s3_storage):
    print_job = {**build_record("printJob"), "id": PHOTO["data"]["printJobId"]}
    upload_photo(device)
    device.push_records(PHOTO, build_tombstone(print_job, day=2))
    advance_clock(days=30)

    backend.run_scheduled_tasks()

    assert list_object_keys(s3_storage) == []


def test_a_deleted_file_releases_its_quota(advance_clock, start_backend):
    backend = start_backend(account_quota_bytes=100)
    device = backend.create_pro_device()
    upload_photo(device, JPEG.ljust(100), "/media/33333333-3333-4333-8333-333333333333")
    advance_clock(days=8)

    backend.run_scheduled_tasks()

    assert upload_photo(device, JPEG.ljust(100)).status_code == 200
