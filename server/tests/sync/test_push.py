import pytest

from dev.sample_records import build_record, build_records
from tests.support.helpers import build_tombstone, get_error, get_statuses, revise_record

LOW_WRITE_ID = "99999999-0000-4000-8000-000000000000"
HIGH_WRITE_ID = "aaaaaaaa-0000-4000-8000-000000000000"


def test_a_newer_version_replaces_the_stored_one(device):
    record = build_record()
    newer = revise_record(record, day=2, name="Newer")
    device.push_records(record)

    device.push_records(newer)

    assert device.pull_records() == [newer]


def test_an_older_version_is_superseded(device):
    record = build_record()
    device.push_records(revise_record(record, day=2))

    assert get_statuses(device.push_records(record)) == ["superseded"]


def test_the_next_pull_returns_the_winner_of_a_superseded_push(device):
    record = build_record()
    winner = revise_record(record, day=2)
    device.push_records(winner)
    device.pull_records()

    device.push_records(record)

    assert device.pull_records() == [winner]


@pytest.mark.parametrize(
    "write_ids", [(LOW_WRITE_ID, HIGH_WRITE_ID), (HIGH_WRITE_ID, LOW_WRITE_ID)]
)
def test_the_greater_write_id_wins_a_tie(device, write_ids):
    record = build_record()
    device.push_records({**record, "writeId": write_ids[0]})

    device.push_records({**record, "writeId": write_ids[1]})

    assert device.pull_records()[0]["writeId"] == HIGH_WRITE_ID


def test_a_replay_is_accepted(device):
    record = build_record()
    device.push_records(record)

    assert get_statuses(device.push_records(record)) == ["accepted"]


def test_a_replay_gets_no_new_revision(device):
    record = build_record()
    device.push_records(record)
    device.pull_records()

    device.push_records(record)

    assert device.pull_records() == []


def test_the_newest_duplicate_in_a_batch_wins(device):
    record = build_record()
    newest = revise_record(record, day=3)

    device.push_records(record, newest, revise_record(record, day=2))

    assert device.pull_records() == [newest]


def test_records_of_two_types_may_share_an_id(device):
    spool = build_record("spool")
    printer = {**build_record("printer"), "id": spool["id"]}

    device.push_records(spool, printer)

    assert device.pull_records() == [spool, printer]


def test_an_empty_batch_is_accepted(device):
    assert device.push_records() == []


@pytest.mark.parametrize(
    "value", [None, 1, "text", [], {}, {"type": []}, {"type": "\ud83d"}, build_record(name="")]
)
def test_an_invalid_record_rejects_only_itself(device, value):
    results = device.push_records(build_record(), value, build_record())

    assert get_statuses(results) == ["accepted", "rejected", "accepted"]


def test_a_rejection_names_the_record_and_the_field(device):
    record = build_record(rating=6)

    assert device.push_records(record) == [
        {
            "id": record["id"],
            "status": "rejected",
            "code": "invalid_record",
            "message": "printJob.data.rating: Input should be less than or equal to 5",
            "isMediaMissing": False,
        }
    ]


@pytest.mark.parametrize(
    ("updated_at", "expected_code"),
    [
        ("2026-06-02T12:00:00.000Z", None),
        ("2026-06-02T12:00:00.001Z", "future_timestamp"),
        ("9999-12-31T23:59:59.999Z", "future_timestamp"),
    ],
)
def test_a_version_may_be_at_most_a_day_ahead(advance_clock, device, updated_at, expected_code):
    [result] = device.push_records({**build_record(), "updatedAt": updated_at})

    assert result["code"] == expected_code


@pytest.mark.parametrize(("id_count", "expected_code"), [(1600, None), (1700, "record_too_large")])
def test_a_record_is_limited_to_64_kibibytes(device, id_count, expected_code):
    record = build_record("spoolAdjustment", includedPrintJobIds=[LOW_WRITE_ID] * id_count)

    assert device.push_records(record)[0]["code"] == expected_code


@pytest.mark.parametrize(("record_count", "expected_status"), [(500, 200), (501, 422)])
def test_a_batch_is_limited_to_500_records(device, record_count, expected_status):
    assert device.send_push(build_records(record_count)).status_code == expected_status


def test_a_batch_is_limited_to_five_mebibytes(device):
    assert get_error(device.send_push(["x" * 5 * 1024 * 1024])) == (413, "payload_too_large")


def test_a_record_beyond_the_quota_is_rejected(start_backend):
    device = start_backend(account_quota_bytes=1500).create_pro_device()

    results = device.push_records(build_record(), build_record())

    assert [result["code"] for result in results] == [None, "quota_exceeded"]


def test_a_full_account_can_delete_a_record(device, start_backend):
    record = build_record()
    device.push_records(record)
    full_device = start_backend(account_quota_bytes=1).create_pro_device()

    assert get_statuses(full_device.push_records(build_tombstone(record, day=2))) == ["accepted"]
