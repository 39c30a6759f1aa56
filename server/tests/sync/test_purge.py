import pytest

from dev.sample_records import build_record, build_records
from tests.support.helpers import build_tombstone, get_statuses, revise_record

PURGE_TIME = "2026-07-01T12:00:00.000Z"
SPOOL = build_record("spool")
ADJUSTMENT = build_record("spoolAdjustment", spoolId=SPOOL["id"])
SPOOL_TOMBSTONE = build_tombstone(SPOOL, day=5)
PURGED_SPOOL = {**SPOOL_TOMBSTONE, "data": None}
PURGED_ADJUSTMENT = {**ADJUSTMENT, "deletedAt": PURGE_TIME, "data": None}


@pytest.fixture
def purge_after(advance_clock, backend):
    def run_purge(days):
        advance_clock(days=days)
        backend.run_scheduled_tasks()

    return run_purge


@pytest.fixture
def purged_device(purge_after, device):
    """A device that has pulled SPOOL and ADJUSTMENT as purged tombstones."""
    device.push_records(SPOOL_TOMBSTONE, ADJUSTMENT)
    purge_after(days=30)
    device.pull_records()
    return device


@pytest.mark.parametrize(("days", "expected_record"), [(29, SPOOL_TOMBSTONE), (30, PURGED_SPOOL)])
def test_a_tombstone_loses_its_content_30_days_after_its_arrival(
    purge_after, device, days, expected_record
):
    device.push_records(SPOOL_TOMBSTONE)

    purge_after(days)

    assert device.pull_records() == [expected_record]


def test_undo_cancels_the_purge(purge_after, device):
    restored_spool = revise_record(SPOOL, day=6)
    device.push_records(SPOOL_TOMBSTONE)
    device.push_records(restored_spool)

    purge_after(days=30)

    assert device.pull_records() == [restored_spool]


@pytest.mark.parametrize(
    ("parent_type", "child_type", "parent_id_field"),
    [
        ("printJob", "photo", "printJobId"),
        ("spool", "spoolAdjustment", "spoolId"),
        ("printer", "maintenance", "printerId"),
    ],
)
def test_devices_pull_the_purge_of_a_child(
    purge_after, device, parent_type, child_type, parent_id_field
):
    parent = build_record(parent_type)
    child = build_record(child_type, **{parent_id_field: parent["id"]})
    device.push_records(build_tombstone(parent, day=2), child)
    device.pull_records()

    purge_after(days=30)

    assert device.pull_records() == [{**child, "deletedAt": PURGE_TIME, "data": None}]


def test_a_link_does_not_make_a_record_a_child(purge_after, device):
    todo = build_record("todo", spoolId=SPOOL["id"])
    device.push_records(SPOOL_TOMBSTONE, todo)

    purge_after(days=30)

    assert device.pull_records() == [PURGED_SPOOL, todo]


def test_a_purge_continues_after_a_full_batch(purge_after, device, monkeypatch):
    monkeypatch.setattr("nozzlebook.sync.tasks.PURGE_BATCH_SIZE", 2)
    device.push_records(*[build_tombstone(record, day=2) for record in build_records(5)])

    purge_after(days=30)

    assert [record["data"] for record in device.pull_records()] == [None] * 5


def test_a_purge_releases_the_quota(purged_device, database):
    stored_bytes, document_bytes = database.execute(
        "SELECT stored_bytes, (SELECT sum(octet_length(document)) FROM records) FROM accounts"
    ).fetchone()

    assert stored_bytes == document_bytes


@pytest.mark.parametrize(
    ("record", "expected_status"),
    [(revise_record(SPOOL, day=4), "superseded"), (SPOOL_TOMBSTONE, "accepted")],
    ids=["earlier edit", "replayed tombstone"],
)
def test_a_purged_record_keeps_its_version(purged_device, record, expected_status):
    assert get_statuses(purged_device.push_records(record)) == [expected_status]


def test_an_edit_before_the_deletion_does_not_revive_a_purged_record(purged_device):
    purged_device.push_records(revise_record(SPOOL, day=4))

    assert purged_device.pull_records() == [PURGED_SPOOL]


def test_a_replayed_tombstone_does_not_restore_the_content(purged_device):
    purged_device.push_records(SPOOL_TOMBSTONE)

    assert purged_device.pull_records() == []


def test_an_edit_after_the_deletion_revives_a_purged_record(purged_device):
    edited_spool = revise_record(SPOOL, day=6)

    purged_device.push_records(edited_spool)

    assert purged_device.pull_records() == [edited_spool, PURGED_ADJUSTMENT]


def test_a_device_restores_the_child_of_a_revived_parent(purged_device, purge_after):
    edited_spool = revise_record(SPOOL, day=6)

    purged_device.push_records(edited_spool, ADJUSTMENT)
    purge_after(days=1)

    assert purged_device.pull_records() == [edited_spool, ADJUSTMENT]


def test_a_late_child_of_a_purged_parent_is_purged(purged_device, purge_after):
    late_child = build_record("spoolAdjustment", spoolId=SPOOL["id"])
    purged_device.push_records(late_child)

    purge_after(days=0)

    assert purged_device.pull_records() == [{**late_child, "deletedAt": PURGE_TIME, "data": None}]


def test_a_device_that_purged_a_since_edited_parent_pulls_its_children_again(device):
    edited_spool = revise_record(SPOOL, day=6)
    device.push_records(edited_spool, ADJUSTMENT)
    device.pull_records()

    device.push_records(PURGED_SPOOL)

    assert device.pull_records() == [edited_spool, ADJUSTMENT]


def test_a_purged_child_does_not_replace_the_live_copy_of_its_version(device):
    device.push_records(ADJUSTMENT)
    device.pull_records()

    device.push_records(PURGED_ADJUSTMENT)

    assert device.pull_records() == [ADJUSTMENT]


def test_a_device_may_push_a_purged_tombstone(device):
    device.push_records(PURGED_SPOOL)

    assert device.pull_records() == [PURGED_SPOOL]
