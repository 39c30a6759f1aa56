import pytest

from dev.sample_records import build_record, build_records
from tests.support.helpers import build_tombstone, call_repeatedly, get_error, revise_record


def get_progress(response):
    page = response.json()
    return len(page["records"]), page["cursor"], page["hasMore"], page["remainingCount"]


def test_an_empty_account_returns_an_empty_page(advance_clock, device):
    assert device.send_pull().json() == {
        "records": [],
        "cursor": 0,
        "hasMore": False,
        "remainingCount": 0,
        "serverTime": "2026-06-01T12:00:00.000Z",
    }


def test_the_cursor_ignores_the_clocks_of_devices(device):
    device.push_records(revise_record(build_record(), day=20))
    device.pull_records()
    earlier_record = build_record()

    device.push_records(earlier_record)

    assert device.pull_records() == [earlier_record]


def test_a_tombstone_is_returned_with_its_content(device):
    tombstone = build_tombstone(build_record(), day=2)

    device.push_records(tombstone)

    assert device.pull_records() == [tombstone]


@pytest.mark.parametrize(
    ("since", "expected_progress"), [(0, (1000, 1000, True, 200)), (200, (1000, 1200, False, 0))]
)
def test_a_page_holds_1000_records(device, since, expected_progress):
    call_repeatedly(3, lambda: device.push_records(*build_records(400)))

    assert get_progress(device.send_pull(since)) == expected_progress


def test_a_page_of_large_records_ends_at_five_mebibytes(device):
    ids = [build_record()["id"]] * 1600
    call_repeatedly(
        90, lambda: device.push_records(build_record("spoolAdjustment", includedPrintJobIds=ids))
    )

    assert get_progress(device.send_pull()) == (83, 83, True, 7)


@pytest.mark.parametrize("since", ["-1", "2026-01-01", "", str(2**64)])
def test_an_invalid_cursor_is_refused(device, since):
    assert get_error(device.send_pull(since)) == (422, "invalid_request")
